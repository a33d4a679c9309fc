import { useTranslation } from 'react-i18next';
import { Button } from '../../atoms/Button/Button';
import { Notice } from '../../atoms/Notice/Notice';
import { Dialog } from './Dialog';

export function ConfirmDialog({
  tone = 'warning',
  icon = 'help',
  confirmLabel,
  cancelLabel,
  busy,
  disabled,
  error,
  onConfirm,
  children,
  ...dialog
}) {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button
        grow
        variant="outline"
        label={cancelLabel ?? t('common.notNow')}
        onPress={dialog.onClose}
      />
      <Button
        grow
        variant={tone === 'danger' ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={busy}
        disabled={disabled}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Dialog tone={tone} icon={icon} actions={actions} {...dialog}>
      {children}
      {error ? <Notice tone="danger" text={error} /> : null}
    </Dialog>
  );
}
