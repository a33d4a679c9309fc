import { useTranslation } from 'react-i18next';
import { Button, Notice, Section } from '../../../components';
import { WriteDialog } from '../../../forms';
import { useOnline, useWrite } from '../../../hooks';
import { useFormat } from '../../../utils/format';
import { useAnnounce, useDesk } from '../desk';

const useBlockUrl = (date) => `${useDesk().path}/blocked-dates/${date}`;

export function BlockDialog({ date, bookingCount, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const announce = useAnnounce();
  const url = useBlockUrl(date);
  const block = useWrite(() => ({ method: 'put', url }), {
    onSuccess() {
      onClose();
      announce(t('staff.block.done'));
    },
  });

  return (
    <WriteDialog
      write={block}
      icon="ban"
      title={t('staff.block.title', { day: format.day(date) })}
      text={t('staff.block.text')}
      confirmLabel={t('staff.block.confirm')}
      onClose={onClose}
    >
      {bookingCount > 0 && (
        <Notice tone="warning" text={t('staff.block.kept', { count: bookingCount })} />
      )}
    </WriteDialog>
  );
}

/** The day's heading, with the way to stop its bookings and to take them again. */
export function DayBlock({ date, day: { blocked, bookingCount }, onBlock }) {
  const { t } = useTranslation();
  const format = useFormat();
  const announce = useAnnounce();
  const url = useBlockUrl(date);
  const unblock = useWrite(() => ({ method: 'delete', url }), {
    toast: true,
    onSuccess: (_data, _input, { headers }) =>
      announce(t('staff.block.undone'), Number(headers['binjari-alerted'])),
  });

  const toggle = (
    <Button
      compact
      variant="outline"
      icon={blocked ? 'lock-open-outline' : 'ban'}
      label={t(blocked ? 'staff.block.unblock' : 'staff.block.block')}
      busy={unblock.busy}
      disabled={!useOnline()}
      onPress={() => (blocked ? unblock.run() : onBlock())}
    />
  );

  return (
    <Section title={format.day(date)} action={toggle}>
      {blocked && (
        <Notice
          tone="warning"
          icon="ban"
          title={t('staff.block.blocked')}
          text={
            bookingCount > 0
              ? t('staff.block.kept', { count: bookingCount })
              : t('staff.block.text')
          }
        />
      )}
    </Section>
  );
}
