import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { hasStarted, seatsParty } from '#rules/slots.js';
import { useBook, useNow, useSeat, useWatchAgain } from '../../hooks';

const SEAT_BY_REFUSAL = {
  just_taken: 'taken',
  slot_unavailable: 'taken',
  restaurant_unavailable: 'taken',
  not_found: 'taken',
  slot_started: 'started',
  already_booked: 'booked',
};

/** The state of an announced seat, and the two things that a diner can do about it. */
export function useOpenedSeat(notification, leave, onClose) {
  const { t } = useTranslation();
  const now = useNow();
  const { slotId, start, partySize, alertId, receivedAt } = notification;
  const [known, setKnown] = useState({ seat: notification.seat, at: receivedAt });
  const live = useSeat(
    { ...notification, slot: { id: slotId, start }, seat: known.seat },
    known.at,
  );

  const book = useBook({
    onSuccess: (booking) => leave.toBooking(booking.id),
    onError({ code }) {
      if (SEAT_BY_REFUSAL[code]) setKnown({ seat: SEAT_BY_REFUSAL[code], at: Date.now() });
    },
  });
  const watch = useWatchAgain({
    onSuccess({ openSlots }) {
      const stillOpen = openSlots.length > 0;
      Toast.show({
        type: 'success',
        text1: t(`push.${stillOpen ? 'watchingAndOpen' : 'watching'}`),
      });
      if (stillOpen) leave.toOtherTimes();
      else onClose();
    },
  });

  // The diner's own booking fills the slot too, and the feed may say so before the answer does.
  const mayBeOurs = book.busy || book.succeeded || book.error?.inconclusive;
  const seat = mayBeOurs ? 'free' : live.seat;
  const action = seat === 'free' ? book : watch;

  return {
    seat,
    busy: action.busy,
    offline: action.disabled,
    // A refusal that changed the seat's state is told by the dialog's title instead.
    errorText: action === book && SEAT_BY_REFUSAL[book.error?.code] ? undefined : action.errorText,
    book: () => book.run({ slotId, partySize }),
    watchAgain: () => watch.run(alertId),
    otherSlots: (live.slots ?? []).filter(
      (slot) => slot.id !== slotId && seatsParty(slot, partySize) && !hasStarted(slot, now),
    ),
  };
}
