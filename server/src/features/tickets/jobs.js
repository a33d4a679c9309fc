import { sql } from 'kysely';
import { lockRestaurant } from '../restaurants/service.js';
import { sendPaymentOrders } from './paymentOrders.js';
import { releaseLapsedHolds } from './stock.js';

/** Reads and purchases go by the clock without this. It is what tells open screens. */
async function sweepHolds(ctx, signal) {
  const deals = await ctx.db
    .selectFrom('purchases')
    .select(['dealId', 'restaurantId'])
    .distinct()
    // Written out, so that the index of pending purchases is used.
    .where(sql`state = 'pending'`)
    .where('holdEndsAt', '<=', ctx.now())
    .execute();
  for (const { dealId, restaurantId } of deals) {
    if (signal.aborted) return;
    await ctx.transaction(async (tx) => {
      await lockRestaurant(tx, restaurantId);
      await releaseLapsedHolds(tx, dealId);
    });
  }
}

export const ticketJobs = {
  sweepHolds: { pattern: '*/30 * * * * *', run: sweepHolds },
  sendPaymentOrders: { pattern: '*/5 * * * * *', run: sendPaymentOrders },
};
