// Every change to a purchase's state, with what it does to the stock. A pending, paid or redeemed
// purchase accounts for one ticket. The caller holds the restaurant's lock.
import { deskFeed, userFeed } from '#rules/feeds.js';
import { prepared } from '../../db/queryBuilder.js';
import { orderPayment } from './paymentOrders.js';

const addStock = prepared(({ db }, $) =>
  db
    .updateTable('deals')
    .set((eb) => ({ stock: eb('stock', '+', $.count) }))
    .where('id', '=', $.dealId)
    .where((eb) => eb(eb('stock', '+', $.count), '>=', 0))
    .returning('id'),
);

const expireHolds = prepared(({ db }, $) =>
  db
    .updateTable('purchases')
    .set((eb) => ({ state: 'expired', reason: 'lapsed', endedAt: eb.ref('holdEndsAt') }))
    .where('dealId', '=', $.dealId)
    .where('state', '=', 'pending')
    .where('holdEndsAt', '<=', $.now)
    .returning(['userId', 'restaurantId']),
);

export const purchaseChanged = (tx, { userId, restaurantId }) =>
  tx.changed(userFeed(userId), deskFeed(restaurantId));

export async function releaseLapsedHolds(tx, dealId) {
  const lapsed = await expireHolds(tx, { dealId, now: tx.now() });
  if (lapsed.length > 0) await addStock(tx, { dealId, count: lapsed.length });
  for (const purchase of lapsed) purchaseChanged(tx, purchase);
}

/** False when none is left. */
export const takeTicket = async (tx, dealId) =>
  (await addStock(tx, { dealId, count: -1 })).length > 0;

/** Changes a purchase only if its stored state is `from`, and says whether it was. */
export async function move(tx, purchase, from, changes) {
  const moved = await tx.db
    .updateTable('purchases')
    .set(changes)
    .where('id', '=', purchase.id)
    .where('state', '=', from)
    .returning('id')
    .executeTakeFirst();
  if (moved) purchaseChanged(tx, purchase);
  return Boolean(moved);
}

/** Ends an unpaid purchase for good, whether or not its hold has been released already. */
export async function abandon(tx, purchase, reason) {
  const ending = { state: 'expired', reason, endedAt: tx.now() };
  const wasHeld = await move(tx, purchase, 'pending', ending);
  if (wasHeld) await addStock(tx, { dealId: purchase.dealId, count: 1 });
  else await move(tx, purchase, 'expired', ending);
}

export async function refund(tx, purchase) {
  if (!(await move(tx, purchase, 'paid', { state: 'refunded', endedAt: tx.now() }))) return;
  await addStock(tx, { dealId: purchase.dealId, count: 1 });
  orderPayment(tx, 'refund', purchase);
}
