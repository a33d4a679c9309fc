import { addDays, HOUR, koreaDate, koreaInstant, koreaTime, toInstant } from './koreaTime.js';
import { hasStarted, seatsParty } from './slots.js';

/** The window holds both its ends. A `timeTo` before `timeFrom` ends the next day. */
export function windowOf({ date, timeFrom, timeTo }) {
  return {
    windowStart: koreaInstant(date, timeFrom),
    windowEnd: koreaInstant(timeTo < timeFrom ? addDays(date, 1) : date, timeTo),
  };
}

/** `covers` within one restaurant, for a window and a start that are instants already. */
export const watches = ({ windowStart, windowEnd, tableType }, slot) =>
  windowStart <= slot.start &&
  slot.start <= windowEnd &&
  (!tableType || tableType === slot.tableType);

/** Whether a slot, or a booking, lies inside what the alert watches. Free seats play no part. */
export const covers = (alert, slot) =>
  alert.restaurantId === slot.restaurantId &&
  watches({ ...alert, ...windowOf(alert) }, { ...slot, start: toInstant(slot.start) });

/** Expiry follows from the clock, so it never waits for a sweep. */
export const alertState = (alert, now) =>
  alert.state === 'active' && windowOf(alert).windowEnd < now ? 'expired' : alert.state;

/**
 * What became of the seat that an alert announced. `offered` says whether the slot is still on
 * the restaurant's grid, and `held` whether this diner has booked it.
 */
export function seatState({ slot, partySize, offered, held }, now) {
  if (held) return 'booked';
  if (hasStarted(slot, now)) return 'started';
  return offered && seatsParty(slot, partySize) ? 'free' : 'taken';
}

/** The window to suggest for a full slot: an hour either side, starting on the slot's own day. */
export function windowAround(start) {
  const instant = toInstant(start);
  const date = koreaDate(instant);
  return {
    date,
    timeFrom: koreaTime(Math.max(instant - HOUR, koreaInstant(date))),
    timeTo: koreaTime(instant + HOUR),
  };
}
