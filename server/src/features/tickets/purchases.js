import { HOLD, isPayable } from '#rules/tickets.js';
import { prepared, queued, rowOf } from '../../db/queryBuilder.js';
import { newId } from '../../db/store.js';
import { conflict, notFound } from '../../errors.js';
import { lockLiveRestaurant, lockRestaurant } from '../restaurants/service.js';
import { findPurchase, saleOf } from './queries.js';
import { abandon, purchaseChanged, refund, releaseLapsedHolds, takeTicket } from './stock.js';

const findHold = prepared(({ db }, $) =>
  db
    .selectFrom('purchases')
    .select('id')
    .where('dealId', '=', $.dealId)
    .where('userId', '=', $.userId)
    .where('state', '=', 'pending'),
);

const COLUMNS = ['id', 'userId', 'dealId', 'restaurantId', 'amountKrw', 'createdAt', 'holdEndsAt'];
const PROGRAM_COLUMNS = ['programName', 'programDescription'];
const insertHold = queued(({ db }, $) =>
  db
    .insertInto('purchases')
    .values({ ...rowOf($, [...COLUMNS, ...PROGRAM_COLUMNS]), state: 'pending' }),
);

/** Holds one ticket while its diner pays. Buying again gives the same hold, and does not extend it. */
export async function buy(tx, user, dealId) {
  const { restaurantId } = await saleOf(tx, dealId);
  if (!tx.payments) throw conflict('payments_off', 'This server does not sell tickets');
  const [, deal] = await Promise.all([lockLiveRestaurant(tx, restaurantId), saleOf(tx, dealId)]);
  if (!deal.offered) throw conflict('deal_ended', 'This deal has ended');

  await releaseLapsedHolds(tx, dealId);
  const [held] = await findHold(tx, { dealId, userId: user.id });
  if (held) return { created: false, purchase: await findPurchase(tx, held.id) };
  if (!(await takeTicket(tx, dealId))) throw conflict('sold_out', 'Sold out');

  const hold = {
    id: newId(),
    userId: user.id,
    dealId,
    restaurantId,
    amountKrw: deal.priceKrw,
    programName: deal.programName,
    programDescription: deal.programDescription,
    createdAt: tx.now(),
    holdEndsAt: tx.now() + HOLD,
  };
  insertHold(tx, hold);
  purchaseChanged(tx, hold);
  return { created: true, purchase: await findPurchase(tx, hold.id) };
}

const findOwn = prepared(({ db }, $) =>
  db
    .selectFrom('purchases')
    .select('restaurantId')
    .where('id', '=', $.id)
    .where('userId', '=', $.userId),
);

/** The purchase as it stands once nobody else can change it. */
async function lockOwnPurchase(tx, user, id) {
  const [own] = await findOwn(tx, { id, userId: user.id });
  if (!own) throw notFound('purchase');
  const [, purchase] = await Promise.all([
    lockRestaurant(tx, own.restaurantId),
    findPurchase(tx, id),
  ]);
  return purchase;
}

/** Refuses a ticket that has been used, or whose last day has passed. */
export function refuseIfSpent({ state, reason }) {
  if (state === 'redeemed') throw conflict('already_used', 'Already used');
  if (reason === 'unused') throw conflict('ticket_expired', 'This ticket has expired');
}

export async function cancelPurchase(tx, user, id) {
  const purchase = await lockOwnPurchase(tx, user, id);
  if (purchase.paidAt) throw conflict('already_paid', 'This ticket has been paid for');
  if (isPayable(purchase)) await abandon(tx, purchase, 'cancelled');
  return findPurchase(tx, id);
}

export async function refundPurchase(tx, user, id) {
  const purchase = await lockOwnPurchase(tx, user, id);
  refuseIfSpent(purchase);
  if (!purchase.paidAt) throw conflict('not_paid', 'This ticket has not been paid for');
  await refund(tx, purchase);
  return findPurchase(tx, id);
}
