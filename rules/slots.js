import { addDays, koreaDate, koreaInstant, toInstant, weekdayOf } from './koreaTime.js';

export const freeSeats = (slot) => slot.capacitySeats - slot.bookedSeats;

/** "Full" is relative to the party: one free seat is full for two. */
export const seatsParty = (slot, partySize) => freeSeats(slot) >= partySize;

export const hasStarted = (slot, now) => toInstant(slot.start) <= now;

/** Every start of weekdays × times from `from` to `until`, both included, that is after `now`. */
export function recurringStarts({ from, until, weekdays, times }, now) {
  const today = koreaDate(now);
  const starts = new Set();
  for (let date = from > today ? from : today; date <= until; date = addDays(date, 1)) {
    if (!weekdays.includes(weekdayOf(date))) continue;
    for (const time of times) starts.add(koreaInstant(date, time));
  }
  return [...starts].filter((start) => start > now).sort((a, b) => a - b);
}
