import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Section } from '../../../components';
import { useOnline, useWrite } from '../../../hooks';
import { useFormat } from '../../../utils/format';
import { useAnnounce, useDesk } from '../desk';
import { WriteDialog } from '../parts/WriteDialog';

function BlockDialog({ url, date, kept, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const announce = useAnnounce();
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
      {kept ? <Notice tone="warning" text={kept} /> : null}
    </WriteDialog>
  );
}

/** The day's heading, with the way to stop its bookings and to take them again. */
export function DayBlock({ date, day: { blocked, bookingCount } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const announce = useAnnounce();
  const [asking, setAsking] = useState(false);
  const url = `${useDesk().path}/blocked-dates/${date}`;
  const unblock = useWrite(() => ({ method: 'delete', url }), {
    toast: true,
    onSuccess: (_data, _input, { headers }) =>
      announce(t('staff.block.undone'), Number(headers['binjari-alerted'])),
  });
  const kept = bookingCount > 0 ? t('staff.block.kept', { count: bookingCount }) : undefined;

  const toggle = (
    <Button
      compact
      variant="outline"
      icon={blocked ? 'lock-open-outline' : 'ban'}
      label={t(blocked ? 'staff.block.unblock' : 'staff.block.block')}
      busy={unblock.busy}
      disabled={!useOnline()}
      onPress={() => (blocked ? unblock.run() : setAsking(true))}
    />
  );

  return (
    <Section title={format.day(date)} action={toggle}>
      {blocked && (
        <Notice
          tone="warning"
          icon="ban"
          title={t('staff.block.blocked')}
          text={kept ?? t('staff.block.text')}
        />
      )}
      {asking && <BlockDialog url={url} date={date} kept={kept} onClose={() => setAsking(false)} />}
    </Section>
  );
}
