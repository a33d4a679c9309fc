import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOLD } from '#rules/tickets.js';
import { tally, times } from './support/server.js';
import {
  checkOut,
  DEAL,
  settledBooks,
  standingOf,
  startShop,
  tryToRedeem,
  tryToRefund,
} from './support/tickets.js';

const ROUNDS = 20;

const charges = (count) => ({ charged: Array(count).fill(DEAL.priceKrw), reserved: [] });

test('of 50 diners who race for the last ticket, one holds it', async (t) => {
  const { server, other, deal } = await startShop(t, { stock: 1 });
  const diners = await times(50, (index) => [server, other][index % 2].diner());

  const outcomes = await Promise.all(diners.map(deal.tryToHold));

  assert.deepEqual(tally(outcomes), { 201: 1, '409 sold_out': 49 });
  assert.equal(await deal.stock(), 0);
});

test('of lapsed checkouts paid at once for the last ticket, one is charged', async (t) => {
  const { server, other, deal } = await startShop(t, { stock: 1 });
  const holds = [];
  for (let index = 0; index < 10; index++) {
    const diner = await [server, other][index % 2].diner();
    holds.push([diner, await deal.hold(diner)]);
    server.clock.advance(HOLD);
  }

  await Promise.all([server.runJob('sweepHolds'), ...holds.map(([, held]) => checkOut(held))]);

  const standings = await Promise.all(holds.map((hold) => standingOf(...hold)));
  assert.deepEqual(tally(standings), { paid: 1, 'expired soldOut': 9 });
  assert.deepEqual([await settledBooks(server), await deal.stock()], [charges(1), 0]);
});

test('many taps on Buy and on Pay make one ticket and one charge', async (t) => {
  const { server, other, deal, diner } = await startShop(t);

  const holds = await times(8, (index) => deal.hold([server, other][index % 2].as(diner)));
  await Promise.all(holds.map((held) => checkOut(held)));

  assert.equal(new Set(holds.map(({ id }) => id)).size, 1);
  assert.deepEqual([await settledBooks(server), await deal.stock()], [charges(1), 2]);
});

test('a refund and a redemption at once never both win', async (t) => {
  const { server, other, place, deal, diner } = await startShop(t, { stock: ROUNDS });
  const winners = {
    '200, 409 ticket_refunded': 'refunded',
    '409 already_used, 200': 'redeemed',
  };
  let redeemed = 0;

  for (let round = 0; round < ROUNDS; round++) {
    const ticket = await deal.buy(diner);
    const refund = () => tryToRefund(diner, ticket);
    const redeem = () => tryToRedeem(other.as(place.staff), ticket.code);
    // They take turns at setting off first.
    const calls = round % 2 ? [refund(), redeem()] : [redeem(), refund()].reverse();
    const winner = winners[(await Promise.all(calls)).join(', ')];
    assert.equal(await standingOf(diner, ticket), winner);
    if (winner === 'redeemed') redeemed++;
  }

  assert.deepEqual(await settledBooks(server), charges(redeemed));
  assert.equal(await deal.stock(), ROUNDS - redeemed);
});
