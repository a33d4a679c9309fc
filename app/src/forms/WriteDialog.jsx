import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components';

/** Asks before running one `useWrite`, and stays open to show a refusal. */
export function WriteDialog({ write, onClose, ...dialog }) {
  const { t } = useTranslation();

  function close() {
    // Or the same refusal would greet whoever opens it next.
    if (write.error) write.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      cancelLabel={t('common.cancel')}
      busy={write.busy}
      disabled={write.disabled}
      error={write.errorText}
      onConfirm={() => write.run()}
      onClose={close}
      {...dialog}
    />
  );
}
