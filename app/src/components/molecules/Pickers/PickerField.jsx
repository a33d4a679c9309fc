import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../atoms/Field/Field';
import { Icon } from '../../atoms/Icon/Icon';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { styles } from './styles';

/** Looks like an input and opens a picker: `children` draws it, given the way to close it. */
export function PickerField({ label, icon, text, placeholder, error, hint, grow, children }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const shown = text || placeholder || t('common.choose');
  return (
    <Field label={label} error={error} hint={hint} style={grow && styles.grow}>
      <Touchable
        label={`${label}, ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.input, error && styles.invalid]}
      >
        <Icon name={icon} />
        <Text variant={text ? 'strong' : 'body'}>{shown}</Text>
      </Touchable>
      {open && children(() => setOpen(false))}
    </Field>
  );
}
