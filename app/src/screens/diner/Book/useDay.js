import { useTranslation } from 'react-i18next';
import { covers } from '#rules/alerts.js';
import { freeSeats, hasStarted, seatsParty } from '#rules/slots.js';
import { useSlots } from '../../../hooks';
import { useFormat } from '../../../utils/format';
import { useStanding } from '../shared/requests';

/** A day's slots as they look to this diner and party. */
export function useDay(restaurantId, date, partySize) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useSlots(restaurantId, date);
  const { now, bookingOf, activeAlerts } = useStanding();
  const alertOn = (slot) =>
    activeAlerts.find((alert) => alert.partySize === partySize && covers(alert, slot));

  function describe(slot) {
    if (bookingOf(slot)) return { look: 'booked', icon: 'checkmark', caption: t('book.yours') };
    const seats = format.seats(freeSeats(slot));
    if (seatsParty(slot, partySize)) return { look: 'available', caption: seats };
    if (alertOn(slot))
      return { look: 'watching', icon: 'notifications', caption: t('book.watching') };
    const caption = freeSeats(slot) > 0 ? t('book.only', { seats }) : t('book.full');
    return { look: 'full', icon: 'notifications-outline', caption };
  }

  const slots = query.data?.filter((slot) => !hasStarted(slot, now)) ?? [];
  const onTiles = slots.filter((slot) => describe(slot).look === 'watching').map(alertOn);
  const otherAlerts = activeAlerts.filter(
    (alert) =>
      alert.restaurantId === restaurantId && alert.date === date && !onTiles.includes(alert),
  );
  return { query, slots, describe, bookingOf, alertOn, otherAlerts };
}
