import { useTranslation } from 'react-i18next';
import { slotInput } from '#rules/inputs/booking.js';
import { koreaInstant } from '#rules/koreaTime.js';
import { TimeField } from '../../../components';
import { FormSheet } from '../../../forms';
import { useForm } from '../../../hooks';
import { useFormat } from '../../../utils/format';
import { useAnnounce, useDesk } from '../desk';
import { SeatingFields } from './SeatingFields';
import { useSmallHoursHint } from './useSmallHoursHint';

const iso = (instant) => new Date(instant).toISOString();

export function OneOffSheet({ date, tableType, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const announce = useAnnounce();
  const { path } = useDesk();
  const form = useForm(slotInput, {
    defaultValues: { start: iso(koreaInstant(date, '18:00')), capacitySeats: '', tableType },
    request: (slot) => ({ url: `${path}/slots`, data: { ...slot, start: iso(slot.start) } }),
    blame: { slot_started: 'start', slot_exists: 'start' },
    onSuccess({ alerted }) {
      onClose();
      announce(t('staff.slots.added', { count: 1 }), alerted);
    },
  });
  const start = form.field('start');
  const hint = useSmallHoursHint([format.time(start.value)]);

  return (
    <FormSheet
      form={form}
      title={t('staff.slots.newSlot')}
      subtitle={format.day(date)}
      submitLabel={t('staff.slots.add')}
      onClose={onClose}
    >
      <TimeField
        label={t('staff.slots.start')}
        value={format.time(start.value)}
        hint={hint}
        error={start.error}
        onChange={(time) => start.onChange(iso(koreaInstant(date, time)))}
      />
      <SeatingFields form={form} />
    </FormSheet>
  );
}
