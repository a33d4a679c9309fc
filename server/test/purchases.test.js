import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CODE_ALPHABET, HOLD } from '#rules/tickets.js';
import { rowsOf } from './support/server.js';
import {
  checkOut,
  DEAL,
  settledBooks,
  standingOf,
  startShop,
  tryToRedeem,
  tryToRefund,
} from './support/tickets.js';

const NOTHING = { charged: [], reserved: [] };
const ONE_CHARGE = { charged: [DEAL.priceKrw], reserved: [] };

test('buying holds a ticket, and paying gives it a code and charges once', async (t) => {
  const { server, deal, diner } = await startShop(t);

  const held = await deal.hold(diner);
  assert.deepEqual([held.state, held.code, await deal.stock()], ['pending', null, 2]);
  assert.ok(held.checkoutUrl.startsWith(`${server.url}/api/checkout/`));

  await checkOut(held);
  const [paid] = (await diner.get('/me/plans')).purchases;
  assert.deepEqual([paid.state, paid.amountKrw, paid.checkoutUrl], ['paid', DEAL.priceKrw, null]);
  assert.match(paid.code, new RegExp(`^[${CODE_ALPHABET}]{8}$`));

  for (const outcome of ['paid', 'declined']) await checkOut(held, outcome);
  assert.deepEqual(await diner.get(`/purchases/${held.id}`), paid);
  assert.deepEqual([await settledBooks(server), await deal.stock()], [ONE_CHARGE, 2]);
});

test('buying again returns the pending purchase, even of the last ticket', async (t) => {
  const { server, deal, diner } = await startShop(t, { stock: 1 });
  const first = await diner.call('POST', '/purchases', { dealId: deal.id });
  server.clock.advance(HOLD - 1);

  const again = await diner.call('POST', '/purchases', { dealId: deal.id });
  const rival = await (await server.diner()).call('POST', '/purchases', { dealId: deal.id });

  assert.deepEqual([first.status, again.status, again.body], [201, 200, first.body]);
  assert.deepEqual([rival.status, rival.body], [409, { code: 'sold_out', message: 'Sold out' }]);
});

for (const [reason, end] of Object.entries({
  declined: (_diner, held) => checkOut(held, 'declined'),
  cancelled: (diner, held) => diner.post(`/purchases/${held.id}/cancel`),
})) {
  test(`a ${reason} purchase returns its ticket once, and nothing revives it`, async (t) => {
    const { server, deal, diner } = await startShop(t);
    const held = await deal.hold(diner);

    await end(diner, held);
    await end(diner, held);
    await checkOut(held);

    assert.equal(await standingOf(diner, held), `expired ${reason}`);
    assert.equal(await tryToRefund(diner, held), '409 not_paid');
    assert.deepEqual([await settledBooks(server), await deal.stock()], [NOTHING, 3]);
  });
}

test('a checkout closed unpaid returns its ticket by the clock, and a sweep adds none', async (t) => {
  const { server, deal, diner } = await startShop(t, { stock: 1 });
  const held = await deal.hold(diner);

  server.clock.advance(HOLD - 1);
  assert.deepEqual([await standingOf(diner, held), await deal.stock()], ['pending', 0]);
  server.clock.advance(1);
  assert.deepEqual([await standingOf(diner, held), await deal.stock()], ['expired lapsed', 1]);

  await server.runJob('sweepHolds');
  assert.deepEqual([(await rowsOf(server, 'deals'))[0].stock, await deal.stock()], [1, 1]);
});

test('paying after the hold takes a ticket again if one is left', async (t) => {
  const { server, deal, diner } = await startShop(t, { stock: 1 });
  const held = await deal.hold(diner);
  server.clock.advance(HOLD);

  await checkOut(held);

  assert.deepEqual([await standingOf(diner, held), await deal.stock()], ['paid', 0]);
  assert.deepEqual(await settledBooks(server), ONE_CHARGE);
});

test('paying after the hold, when another diner has the last ticket, charges nothing', async (t) => {
  const { server, deal, diner } = await startShop(t, { stock: 1 });
  const held = await deal.hold(diner);
  server.clock.advance(HOLD);
  await deal.hold(await server.diner());

  assert.match((await checkOut(held)).text, /Sold out/);
  assert.equal(await standingOf(diner, held), 'expired soldOut');
  assert.deepEqual([await settledBooks(server), await deal.stock()], [NOTHING, 0]);
});

test('a hold that runs past the last valid day cannot be paid', async (t) => {
  const { server, deal, diner } = await startShop(t);
  server.clock.set(DEAL.validTo, '23:55');
  const held = await deal.hold(diner);
  server.clock.advance(HOLD - 1);

  await checkOut(held);

  assert.equal(await standingOf(diner, held), 'expired offSale');
  assert.deepEqual([await settledBooks(server), await deal.stock()], [NOTHING, 3]);
});

test('a refund returns the money and the ticket once, and nothing revives it', async (t) => {
  const { server, deal, diner } = await startShop(t);
  const held = await deal.hold(diner);
  await checkOut(held);
  assert.equal(await diner.refused('POST', `/purchases/${held.id}/cancel`), '409 already_paid');

  assert.deepEqual(
    [await tryToRefund(diner, held), await tryToRefund(diner, held)],
    ['200', '200'],
  );
  await checkOut(held);

  assert.equal(await standingOf(diner, held), 'refunded');
  assert.deepEqual([await settledBooks(server), await deal.stock()], [NOTHING, 3]);
});

test('what a processor could not be told is sent once it is back', async (t) => {
  const { server, deal, diner } = await startShop(t, {}, { LOG_LEVEL: 'silent' });
  const [refunded] = [await deal.buy(diner), await deal.buy(diner)];
  await tryToRefund(diner, refunded);

  server.ctx.payments.books.down = true;
  assert.deepEqual((await settledBooks(server)).charged, []);
  server.ctx.payments.books.down = false;

  assert.deepEqual(await settledBooks(server), ONE_CHARGE);
  assert.deepEqual(await rowsOf(server, 'paymentOrders'), []);
});

test("a purchase is nobody's but its diner's, not even the restaurant's", async (t) => {
  const { server, place, deal, diner } = await startShop(t);
  const { id } = await deal.buy(diner);

  for (const other of [await server.diner(), place.staff]) {
    assert.equal(await other.refused('GET', `/purchases/${id}`), '404 not_found');
    assert.equal(await other.refused('POST', `/purchases/${id}/refund`), '404 not_found');
    assert.equal(await other.refused('POST', `/purchases/${id}/cancel`), '404 not_found');
  }
});

test("the checkout says it is a test in its diner's language, and keeps names as text", async (t) => {
  const { server, deal, diner } = await startShop(t, { programName: '<b>"Chef" & co</b>' });
  const pageOf = async (who) => (await fetch((await deal.hold(who)).checkoutUrl)).text();

  const [english, korean] = [
    await pageOf(diner),
    await pageOf(await server.diner({ language: 'ko' })),
  ];

  assert.match(english, /test checkout[^]*&lt;b&gt;&quot;Chef&quot; &amp; co[^]*Pay ₩63,000/);
  assert.match(korean, /lang="ko"[^]*테스트 결제[^]*63,000원 결제하기/);
  assert.match(english, /7 Jan 2030 – /);
  assert.match(korean, /2030\. 1\. 7\. – /);
});

test('a wrong checkout address or outcome changes nothing', async (t) => {
  const { server, deal, diner } = await startShop(t);
  const [held, other] = [await deal.hold(diner), await deal.hold(await server.diner())];

  for (const checkoutUrl of [
    held.checkoutUrl.slice(0, -1),
    other.checkoutUrl.replace(other.id, held.id),
  ]) {
    assert.equal((await checkOut({ checkoutUrl })).status, 404);
  }
  assert.equal((await checkOut(held, 'free')).status, 400);
  assert.equal(await standingOf(diner, held), 'pending');
});

for (const who of ['diner', 'staff']) {
  test(`deleting the ${who}'s account refunds what is unused and ends checkouts`, async (t) => {
    const { server, place, deal, diner } = await startShop(t, { stock: 4 });
    const [used] = [await deal.buy(diner), await deal.buy(diner)];
    await tryToRedeem(place.staff, used.code);
    const lapsed = await deal.hold(diner);
    server.clock.advance(HOLD);
    const held = await deal.hold(diner);

    await { diner, staff: place.staff }[who].delete('/me');
    await Promise.all([checkOut(lapsed), checkOut(held)]);

    assert.deepEqual(await settledBooks(server), ONE_CHARGE);
    assert.equal((await rowsOf(server, 'deals'))[0].stock, 3);
  });
}
