import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components';
import { Subject } from './Subject';
import { useLeave } from './useLeave';

export function BookingCancelledDialog({ notification, onClose }) {
  const { t } = useTranslation();
  const leave = useLeave(notification, onClose);
  return (
    <ConfirmDialog
      icon="close-circle"
      title={t('push.bookingCancelled.title')}
      cancelLabel={t('common.close')}
      confirmLabel={t('push.otherTimes')}
      onConfirm={leave.toOtherTimes}
      onClose={onClose}
    >
      <Subject notification={notification} />
    </ConfirmDialog>
  );
}
