import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../atoms/Button/Button';
import { Field } from '../../atoms/Field/Field';
import { ChoiceCell } from '../ChoiceCell/ChoiceCell';
import { Sheet } from '../Sheet/Sheet';
import { PickerField } from './PickerField';
import { styles } from './styles';

const twoDigits = (length, step) =>
  Array.from({ length }, (_, n) => String(n * step).padStart(2, '0'));

const HOURS = twoDigits(24, 1);
const MINUTES = twoDigits(12, 5);

function Dial({ label, options, value, onChange }) {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.dial}>
        {options.map((option) => (
          <View key={option} style={styles.number}>
            <ChoiceCell text={option} chosen={option === value} onPress={() => onChange(option)} />
          </View>
        ))}
      </View>
    </Field>
  );
}

function TimeSheet({ title, value, onChange, onClose }) {
  const { t } = useTranslation();
  const [time, setTime] = useState(value || '18:00');
  const [hour, minute] = time.split(':');
  const finish = () => {
    onClose();
    onChange(time);
  };
  return (
    <Sheet
      title={`${title} ${time}`}
      subtitle={t('common.koreaTime')}
      onClose={onClose}
      actions={<Button grow label={t('common.done')} onPress={finish} />}
    >
      <Dial
        label={t('common.hour')}
        options={HOURS}
        value={hour}
        onChange={(next) => setTime(`${next}:${minute}`)}
      />
      <Dial
        label={t('common.minute')}
        options={MINUTES}
        value={minute}
        onChange={(next) => setTime(`${hour}:${next}`)}
      />
    </Sheet>
  );
}

export function TimeField({ value, onChange, ...field }) {
  return (
    <PickerField icon="time-outline" text={value} {...field}>
      {(close) => (
        <TimeSheet title={field.label} value={value} onChange={onChange} onClose={close} />
      )}
    </PickerField>
  );
}
