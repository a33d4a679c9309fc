import { useFormat } from '../../../utils/format';
import { CalendarSheet } from '../Calendar/CalendarSheet';
import { PickerField } from './PickerField';

export function DateField({ value, min, max, onChange, ...field }) {
  const format = useFormat();
  return (
    <PickerField icon="calendar-outline" text={value && format.day(value)} {...field}>
      {(close) => (
        <CalendarSheet title={field.label} onClose={close} {...{ value, min, max, onChange }} />
      )}
    </PickerField>
  );
}
