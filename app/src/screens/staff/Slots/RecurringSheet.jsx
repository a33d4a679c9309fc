import { useTranslation } from 'react-i18next';
import { recurringSlotsInput } from '#rules/inputs/booking.js';
import { addDays, weekdayOf } from '#rules/koreaTime.js';
import { LIMITS } from '#rules/limits.js';
import { Columns, DateField, Field, PillStrip } from '../../../components';
import { FormSheet } from '../../../forms';
import { useForm } from '../../../hooks';
import { useFormat } from '../../../utils/format';
import { useAnnounce, useDesk } from '../desk';
import { SeatingFields } from './SeatingFields';
import { TimesField } from './TimesField';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
const FOUR_WEEKS_ON = 27;

export function RecurringSheet({ from, today, tableType, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const announce = useAnnounce();
  const { path } = useDesk();
  const range = { min: today, max: addDays(today, LIMITS.recurringDays) };
  const [until] = [addDays(from, FOUR_WEEKS_ON), range.max].sort();
  const weekdays = [weekdayOf(from)];

  const form = useForm(recurringSlotsInput, {
    defaultValues: { from, until, weekdays, times: [], capacitySeats: '', tableType },
    request: (data) => ({ url: `${path}/slots/recurring`, data }),
    blame: { too_far_ahead: 'until' },
    onSuccess({ created, skipped, alerted }) {
      onClose();
      const added = t('staff.slots.added', { count: created });
      announce(skipped ? `${added} ${t('staff.slots.skipped', { skipped })}` : added, alerted);
    },
  });
  const { error: weekdaysError, ...chosenWeekdays } = form.field('weekdays');

  return (
    <FormSheet
      form={form}
      title={t('staff.slots.weeklySlots')}
      subtitle={t('staff.slots.weeklyText')}
      submitLabel={t('staff.slots.addAll')}
      onClose={onClose}
    >
      <Field label={t('staff.slots.weekdays')} error={weekdaysError}>
        <PillStrip
          multiple
          wrap
          label={t('staff.slots.weekdays')}
          options={MONDAY_FIRST.map((value) => ({ value, label: format.weekday(value) }))}
          {...chosenWeekdays}
        />
      </Field>
      <TimesField {...form.field('times')} />
      <SeatingFields form={form} />
      <Columns>
        <DateField label={t('staff.slots.from')} {...range} {...form.field('from')} />
        <DateField label={t('staff.slots.until')} {...range} {...form.field('until')} />
      </Columns>
    </FormSheet>
  );
}
