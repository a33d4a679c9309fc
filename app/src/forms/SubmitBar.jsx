import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../components';

/** A screen's pinned button. The field at fault may be out of sight, so this names it too. */
export function SubmitBar({ form, fields, disabled, onPress = form.submit, ...button }) {
  const { t } = useTranslation();
  const faults = fields
    .filter((name) => form.field(name).error)
    .map((name) => t(`editor.fields.${name}`));
  const text =
    faults.length > 0 ? t('editor.check', { fields: faults.join(', ') }) : form.errorText;
  return (
    <>
      {text ? <Notice tone="danger" text={text} style={{ width: '100%' }} /> : null}
      <Button
        grow
        busy={form.busy}
        disabled={form.disabled || disabled}
        onPress={onPress}
        {...button}
      />
    </>
  );
}
