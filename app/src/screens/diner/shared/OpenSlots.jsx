import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { koreaDate, toInstant } from '#rules/koreaTime.js';
import { Button, Notice, Section } from '../../../components';
import { dotted, useFormat } from '../../../utils/format';
import { useBookAndShow } from './requests';

/** Slots that seat the party now, each booked in one tap. One not on `date` names its day. */
export function OpenSlots({ title, slots, date, partySize, onBooked }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [tappedId, setTappedId] = useState(null);
  const book = useBookAndShow({ onSuccess: onBooked });

  const labelOf = ({ start, tableType }) =>
    dotted(
      t('book.bookAt', { time: format.time(start) }),
      koreaDate(toInstant(start)) !== date && format.day(start),
      format.tableType(tableType),
    );

  function take({ id }) {
    setTappedId(id);
    book.run({ slotId: id, partySize });
  }

  return (
    <>
      {book.errorText && <Notice tone="warning" text={book.errorText} />}
      {slots.length > 0 && (
        <Section title={title}>
          {slots.map((slot) => (
            <Button
              key={slot.id}
              variant="outline"
              icon="flash"
              label={labelOf(slot)}
              busy={book.busy && tappedId === slot.id}
              disabled={book.disabled}
              onPress={() => take(slot)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
