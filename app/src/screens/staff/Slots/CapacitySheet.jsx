import { useTranslation } from 'react-i18next';
import { slotChange } from '#rules/inputs/booking.js';
import { LIMITS } from '#rules/limits.js';
import { Field, Notice, Stepper } from '../../../components';
import { FormSheet } from '../../../forms';
import { useForm } from '../../../hooks';
import { useFormat } from '../../../utils/format';
import { useAnnounce } from '../desk';

export function CapacitySheet({ slot, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const announce = useAnnounce();
  const form = useForm(slotChange, {
    defaultValues: { capacitySeats: slot.capacitySeats },
    request: (data) => ({ method: 'patch', url: `/slots/${slot.id}`, data }),
    blame: { below_booked: 'capacitySeats' },
    onSuccess({ capacitySeats, alerted }) {
      onClose();
      announce(t('staff.slots.changed', { count: capacitySeats }), alerted);
    },
  });
  const { error, ...seats } = form.field('capacitySeats');

  return (
    <FormSheet
      form={form}
      title={t('staff.slots.change')}
      subtitle={format.seat(slot)}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <Field
        error={error}
        hint={t('staff.slots.booked', { booked: slot.bookedSeats, count: slot.capacitySeats })}
      >
        <Stepper
          label={t('staff.slots.seats')}
          min={Math.max(1, slot.bookedSeats)}
          max={LIMITS.slotSeats}
          {...seats}
        />
      </Field>
      {slot.watching > 0 && (
        <Notice icon="notifications" text={t('staff.slots.willAlert', { count: slot.watching })} />
      )}
    </FormSheet>
  );
}
