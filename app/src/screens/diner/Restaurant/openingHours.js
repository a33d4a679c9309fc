import { addDays, koreaDate, koreaInstant, weekdayOf } from '#rules/koreaTime.js';

export const rangesOn = (hours, weekday) =>
  hours.filter(({ day }) => day === weekday).sort((a, b) => a.open.localeCompare(b.open));

/** `{until}` while open, `{opensAt}` if it opens later today, and `{}` otherwise. */
export function openingAt(hours, now) {
  const today = koreaDate(now);
  // Yesterday counts because its last range may run past midnight.
  for (const date of [addDays(today, -1), today]) {
    for (const { open, close } of rangesOn(hours, weekdayOf(date))) {
      if (now < koreaInstant(date, open)) return { opensAt: open };
      if (now < koreaInstant(close > open ? date : addDays(date, 1), close))
        return { until: close };
    }
  }
  return {};
}
