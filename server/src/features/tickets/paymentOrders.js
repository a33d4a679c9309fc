import { queued, rowOf } from '../../db/queryBuilder.js';
import { newId } from '../../db/store.js';

const insertOrder = queued(({ db }, $) =>
  db.insertInto('paymentOrders').values(rowOf($, ['id', 'action', 'paymentRef', 'amountKrw'])),
);

/** Money moves after the commit that decides it, so a slow processor holds no lock. */
export const orderPayment = (tx, action, { paymentRef, amountKrw }) =>
  insertOrder(tx, { id: newId(), action, paymentRef, amountKrw });

/** An order that fails stays for the next run, and so does any later one for that payment. */
export async function sendPaymentOrders(ctx, signal) {
  if (!ctx.payments) return;
  const orders = await ctx.db
    .selectFrom('paymentOrders')
    .selectAll()
    // A capture goes before its refund, even if their servers' clocks disagree.
    .orderBy('action')
    .execute();
  const failed = new Set();
  const done = [];

  for (const { id, action, paymentRef, amountKrw } of orders) {
    if (signal.aborted || failed.has(paymentRef)) continue;
    try {
      await ctx.payments[action]({ paymentRef, amountKrw });
      done.push(id);
    } catch (error) {
      ctx.log.error({ err: error, action }, 'a payment order failed');
      failed.add(paymentRef);
    }
  }
  if (done.length === 0) return;
  await ctx.transaction((tx) =>
    tx.db.deleteFrom('paymentOrders').where(tx.oneOf('id', done)).execute(),
  );
}
