import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOLD } from '#rules/tickets.js';
import { rowsOf, times } from './support/server.js';
import { addDeal, checkOut, startShop, tryToRedeem, tryToRefund } from './support/tickets.js';

const DINERS = 3;
const TAKES_A_TICKET = ['pending', 'paid', 'redeemed'];

// Each gets the world, and one of the purchases made so far as its diner first saw it.
const ON_A_PURCHASE = {
  pay: (_world, { held }) => checkOut(held),
  decline: (_world, { held }) => checkOut(held, 'declined'),
  cancel: (_world, { diner, held }) => diner.call('POST', `/purchases/${held.id}/cancel`),
  refund: (_world, { diner, held }) => tryToRefund(diner, held),
  async redeem({ place }, { diner, held }) {
    const { code } = await diner.get(`/purchases/${held.id}`);
    if (code) await tryToRedeem(place.staff, code);
  },
};

const ACTIONS = {
  async buy({ deal, diners, made }, pick) {
    const diner = diners[pick % DINERS];
    const { status, body } = await diner.call('POST', '/purchases', { dealId: deal.id });
    if (status === 201) made.push({ diner, held: body });
    else assert.ok(status === 200 || body.code === 'sold_out');
  },
  sweep: ({ server }) => server.runJob('sweepHolds'),
};

function act(world, [name, pick]) {
  if (ACTIONS[name]) return ACTIONS[name](world, pick);
  return (
    world.made.length > 0 &&
    ON_A_PURCHASE[name](world, world.made.at(-1 - (pick % world.made.length)))
  );
}

const names = ['buy', 'buy', 'buy', 'pay', 'pay', 'sweep', ...Object.keys(ON_A_PURCHASE)];
const step = fc.record({
  wait: fc.constantFrom(0, 0, 0, HOLD / 2, HOLD),
  together: fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(5)), {
    minLength: 1,
    maxLength: 3,
  }),
});

const alone = (name, { pick = 0, wait = 0 } = {}) => ({ wait, together: [[name, pick]] });

// The seed fixes the steps but not who wins their races, so only steps taken one at a time are
// sure to reach every outcome. These do, with a stock of one.
const EVERY_OUTCOME = [
  ...['buy', 'decline', 'buy', 'cancel', 'buy', 'pay', 'refund', 'buy'].map((name) => alone(name)),
  // That hold lapses, a second diner takes the ticket, and the first pays too late.
  alone('buy', { pick: 1, wait: HOLD }),
  alone('pay', { pick: 1 }),
  alone('pay'),
  alone('redeem'),
];

test('stock plus held, paid and redeemed tickets always adds up, and so does the money', async (t) => {
  const { server, other, place } = await startShop(t, {}, { CALLS_PER_USER_MINUTE: '100000' });
  const diners = await times(DINERS, (index) => [server, other][index % 2].diner());
  const reached = new Set();

  async function check(stock, steps) {
    const deal = await addDeal(place, { stock, validTo: '2031-01-01' });
    const world = { server, place, diners, deal, made: [] };
    for (const { wait, together } of steps) {
      server.clock.advance(wait);
      await Promise.all(together.map((action) => act(world, action)));

      const all = await Promise.all(
        world.made.map(({ diner, held }) => diner.get(`/purchases/${held.id}`)),
      );
      const taken = all.filter(({ state }) => TAKES_A_TICKET.includes(state));
      assert.equal((await deal.stock()) + taken.length, stock);
      for (const { state, reason } of all) reached.add(reason ?? state);
    }

    await server.runJob('sendPaymentOrders');
    const { charged, reserved } = server.ctx.payments.books;
    const owed = (await rowsOf(server, 'purchases'))
      .filter(({ state }) => state === 'paid' || state === 'redeemed')
      .map(({ paymentRef, amountKrw }) => [paymentRef, amountKrw]);
    assert.deepEqual([charged, reserved.size], [new Map(owed), 0]);
  }

  const steps = fc.array(step, { minLength: 12, maxLength: 20 });
  await fc.assert(fc.asyncProperty(fc.integer({ min: 1, max: 3 }), steps, check), {
    seed: 5,
    examples: [[1, EVERY_OUTCOME]],
    numRuns: 21,
    endOnFailure: true,
  });
  assert.deepEqual([...reached].sort(), [
    'cancelled',
    'declined',
    'lapsed',
    'paid',
    'pending',
    'redeemed',
    'refunded',
    'soldOut',
  ]);
});
