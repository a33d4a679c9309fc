import { addDays, weekdayOf } from '#rules/koreaTime.js';

export const firstOfMonth = (date) => `${date.slice(0, 8)}01`;
export const nextMonth = (first) => firstOfMonth(addDays(first, 31));
export const previousMonth = (first) => firstOfMonth(addDays(first, -1));
export const dayOfMonth = (date) => Number(date.slice(8));

export const daysFrom = (first, length) => Array.from({ length }, (_, n) => addDays(first, n));

/** Either limit may be missing. */
export const isWithin = (date, { min = date, max = date }) => min <= date && date <= max;

/** Six weeks from a Sunday, so that a calendar keeps its height. Other months' days are null. */
export const monthCells = (first) =>
  daysFrom(addDays(first, -weekdayOf(first)), 42).map((date) =>
    firstOfMonth(date) === first ? date : null,
  );
