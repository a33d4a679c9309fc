import { watches } from '#rules/alerts.js';
import { DAY } from '#rules/koreaTime.js';
import { hasStarted } from '#rules/slots.js';
import { isActive } from './queries.js';

/** How many diners are watching each of the slots, which are in order of start. */
export async function countWatchers(ctx, restaurantId, slots) {
  if (slots.length === 0) return [];
  const now = ctx.now();
  const alerts = await ctx.db
    .selectFrom('alerts')
    .select(['userId', 'windowStart', 'windowEnd', 'tableType'])
    .where('restaurantId', '=', restaurantId)
    .where((eb) => eb.between('windowEnd', slots[0].start, slots.at(-1).start + DAY))
    .where('windowStart', '<=', slots.at(-1).start)
    .where(isActive(now))
    .execute();

  return slots.map((slot) => {
    const watching = hasStarted(slot, now) ? [] : alerts.filter((alert) => watches(alert, slot));
    return new Set(watching.map(({ userId }) => userId)).size;
  });
}
