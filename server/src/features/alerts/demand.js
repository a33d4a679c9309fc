import { DAY } from '#rules/koreaTime.js';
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

  return slots.map(({ start, tableType }) => {
    const diners = new Set();
    for (const alert of start > now ? alerts : []) {
      const inWindow = alert.windowStart <= start && start <= alert.windowEnd;
      if (inWindow && (alert.tableType ?? tableType) === tableType) diners.add(alert.userId);
    }
    return diners.size;
  });
}
