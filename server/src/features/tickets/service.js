import { sql } from 'kysely';
import { koreaDate } from '#rules/koreaTime.js';
import { abandon, refund } from './stock.js';

export { createDeal, openDealsOf } from './deals.js';
export { purchasePlans } from './queries.js';

/** Purchases that are waiting for payment, or are paid for and can still be used. */
const outstanding = (ctx, column, id) =>
  ctx.db
    .selectFrom('purchases')
    .innerJoin('deals', 'deals.id', 'purchases.dealId')
    .selectAll('purchases')
    .where(column, '=', id)
    .where(
      sql`(state = 'pending' or (state = 'paid' and deals."validTo" >= ${koreaDate(ctx.now())}))`,
    )
    .execute();

async function undo(tx, purchases, reason) {
  for (const purchase of purchases) {
    await (purchase.state === 'paid' ? refund(tx, purchase) : abandon(tx, purchase, reason));
  }
}

/** The restaurants to lock before `refundTicketsOf`. */
export async function ticketRestaurantIds(ctx, userId) {
  const purchases = await outstanding(ctx, 'purchases.userId', userId);
  return [...new Set(purchases.map(({ restaurantId }) => restaurantId))];
}

/** Refunds a diner's tickets and ends their checkouts. The caller holds the locks. */
export const refundTicketsOf = async (tx, userId) =>
  undo(tx, await outstanding(tx, 'purchases.userId', userId), 'cancelled');

/** The same for every diner of a restaurant that closes. */
export const refundTicketsAt = async (tx, restaurant) =>
  undo(tx, await outstanding(tx, 'deals.restaurantId', restaurant.id), 'offSale');
