import { useTranslation } from 'react-i18next';
import { TABLE_TYPES } from '#rules/vocabulary.js';
import { Field, PillStrip, TextField } from '../../../components';
import { useFormat } from '../../../utils/format';

/** The seats are typed here, since a whole room is many taps of a stepper away. */
export function SeatingFields({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t('staff.slots.tableType');
  const options = Object.keys(TABLE_TYPES).map((value) => ({
    value,
    label: format.tableType(value),
  }));

  return (
    <>
      <Field label={label}>
        <PillStrip wrap label={label} options={options} {...form.field('tableType')} />
      </Field>
      <TextField
        label={t('staff.slots.seats')}
        inputMode="numeric"
        onSubmitEditing={form.submit}
        {...form.text('capacitySeats')}
      />
    </>
  );
}
