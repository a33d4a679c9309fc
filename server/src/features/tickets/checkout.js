import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, isPayable } from '#rules/tickets.js';
import { prepared } from '../../db/queryBuilder.js';
import { lockRestaurant } from '../restaurants/service.js';
import { orderPayment } from './paymentOrders.js';
import { findPurchase, saleOf } from './queries.js';
import { abandon, move, releaseLapsedHolds, takeTicket } from './stock.js';

const holdersOf = prepared(({ db }, $) =>
  db.selectFrom('purchases').select('id').where('code', '=', $.code),
);

async function unusedCode(tx) {
  const character = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  const code = Array.from({ length: CODE_LENGTH }, character).join('');
  return (await holdersOf(tx, { code })).length > 0 ? unusedCode(tx) : code;
}

/** Turns the purchase into a ticket if it still can be one, and says whether it did. */
async function issueTicket(tx, purchase, paymentRef) {
  const { dealId } = purchase;
  if (!(await saleOf(tx, dealId)).offered) {
    await abandon(tx, purchase, 'offSale');
    return false;
  }

  const code = await unusedCode(tx);
  const paid = { state: 'paid', reason: null, endedAt: null, paidAt: tx.now(), paymentRef, code };
  if (purchase.state === 'pending') return move(tx, purchase, 'pending', paid);

  // The hold has lapsed, so the ticket must be taken from stock again.
  await releaseLapsedHolds(tx, dealId);
  if (await takeTicket(tx, dealId)) return move(tx, purchase, 'expired', paid);
  await abandon(tx, purchase, 'soldOut');
  return false;
}

async function settle(tx, { id, userId, restaurantId, amountKrw }, paymentRef) {
  const [[diner], , purchase] = await Promise.all([
    tx.lock('users', [userId]),
    lockRestaurant(tx, restaurantId),
    findPurchase(tx, id),
  ]);

  let issued = false;
  if (isPayable(purchase)) {
    if (diner.deletedAt) await abandon(tx, purchase, 'cancelled');
    else if (!paymentRef) await abandon(tx, purchase, 'declined');
    else issued = await issueTicket(tx, purchase, paymentRef);
  }
  if (paymentRef) orderPayment(tx, issued ? 'capture' : 'release', { paymentRef, amountKrw });
  return findPurchase(tx, id);
}

/** The money is only reserved until a ticket is certain, so nobody is charged for "Sold out". */
export async function pay(ctx, purchase, form) {
  if (!isPayable(purchase)) return purchase;
  const { id: purchaseId, amountKrw } = purchase;
  const paymentRef = await ctx.payments.authorize({ purchaseId, amountKrw, form });
  return ctx.transaction((tx) => settle(tx, purchase, paymentRef));
}
