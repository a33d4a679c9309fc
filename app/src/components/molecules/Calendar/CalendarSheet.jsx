import { Sheet } from '../Sheet/Sheet';
import { Calendar } from './Calendar';

export function CalendarSheet({ visible, title, onChange, onClose, ...calendar }) {
  const pick = (date) => {
    onClose();
    onChange(date);
  };
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <Calendar {...calendar} onChange={pick} />
    </Sheet>
  );
}
