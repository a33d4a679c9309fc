import { lockRestaurant } from '../restaurants/service.js';
import { recordLapses } from './changes.js';
import { lapseLine } from './queries.js';

/** Every read already treats these entries as cancelled. This tells the screens that are open. */
async function sweepLapsed(ctx, signal) {
  const queues = await ctx.db
    .selectFrom('waitlistEntries')
    .select('restaurantId')
    .distinct()
    .where('endedAt', 'is', null)
    .where('joinedAt', '<=', lapseLine(ctx))
    .execute();
  for (const { restaurantId } of queues) {
    if (signal.aborted) return;
    await ctx.transaction(async (tx) => {
      await lockRestaurant(tx, restaurantId);
      await recordLapses(tx, { restaurantId });
    });
  }
}

export const waitlistJobs = { sweepLapsed: { pattern: '* * * * *', run: sweepLapsed } };
