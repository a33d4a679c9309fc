import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { WriteDialog } from '../../../forms';
import { useWrite } from '../../../hooks';
import { dotted, useFormat } from '../../../utils/format';
import { useAnnounce } from '../desk';

export function CancelDialog({ booking, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const announce = useAnnounce();
  const cancel = useWrite(() => ({ url: `/bookings/${booking.id}/cancel` }), {
    onSuccess({ alerted }) {
      onClose();
      announce(t('staff.bookings.cancelled'), alerted);
    },
  });

  return (
    <WriteDialog
      write={cancel}
      tone="danger"
      icon="close"
      title={t('staff.bookings.cancelTitle')}
      text={dotted(booking.nickname, format.seat(booking))}
      confirmLabel={t('staff.bookings.cancel')}
      cancelLabel={t('staff.bookings.keep')}
      onClose={onClose}
    >
      <Notice text={t('staff.bookings.cancelText')} />
    </WriteDialog>
  );
}
