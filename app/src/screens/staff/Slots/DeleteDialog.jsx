import { useTranslation } from 'react-i18next';
import { WriteDialog } from '../../../forms';
import { useWrite } from '../../../hooks';
import { useFormat } from '../../../utils/format';
import { useAnnounce } from '../desk';

export function DeleteDialog({ slot, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const announce = useAnnounce();
  const remove = useWrite(() => ({ method: 'delete', url: `/slots/${slot.id}` }), {
    onSuccess() {
      onClose();
      announce(t('staff.slots.deleted'));
    },
  });

  return (
    <WriteDialog
      write={remove}
      tone="danger"
      icon="trash"
      title={t('staff.slots.deleteTitle')}
      text={format.seat(slot)}
      confirmLabel={t('staff.slots.deleteSlot')}
      onClose={onClose}
    />
  );
}
