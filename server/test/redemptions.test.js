import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#rules/koreaTime.js';
import { fullWidth } from '#rules/test/support.js';
import { TICKET_LIMITS } from '#rules/tickets.js';
import { FRIDAY, tally, times } from './support/server.js';
import { standingOf, startShop, tryToRedeem, tryToRefund } from './support/tickets.js';

test('a code is redeemed once, however it is typed, and then cannot be refunded', async (t) => {
  const { place, deal, diner } = await startShop(t);
  const { id, code } = await deal.buy(diner);
  const typed = ` ${code.slice(0, 4).toLowerCase()} – ${fullWidth(code.slice(4))} `;

  const redeemed = await place.staff.post('/redemptions', { code: typed });
  const again = await place.staff.call('POST', '/redemptions', { code });

  assert.deepEqual([redeemed.id, redeemed.state], [id, 'redeemed']);
  assert.deepEqual(
    [again.status, again.body],
    [409, { code: 'already_used', message: 'Already used' }],
  );
  assert.equal(await tryToRefund(diner, { id }), '409 already_used');
});

test('a redemption retried after a timeout is not told "Already used"', async (t) => {
  const { place, deal, diner } = await startShop(t);
  const { code } = await deal.buy(diner);
  const send = () => place.staff.post('/redemptions', { code }, { 'idempotency-key': 'one tap' });

  assert.deepEqual(await send(), await send());
});

test('a ticket works from the start of its first Korean day to the end of its last', async (t) => {
  const { server, place, deal, diner } = await startShop(t, { validFrom: FRIDAY });
  const [first, second, unused] = [
    await deal.buy(diner),
    await deal.buy(diner),
    await deal.buy(diner),
  ];
  const redeemAt = (date, time, { code }) => {
    server.clock.set(date, time);
    return tryToRedeem(place.staff, code);
  };

  assert.equal(await redeemAt('2030-01-10', '23:59', first), '409 not_yet_valid');
  assert.equal(await redeemAt(FRIDAY, '00:00', first), '200');
  assert.equal(await redeemAt(FRIDAY, '23:59', second), '200');
  assert.equal(await redeemAt('2030-01-12', '00:00', unused), '409 ticket_expired');
  assert.equal(await tryToRefund(diner, unused), '409 ticket_expired');
  assert.equal(await standingOf(diner, unused), 'expired unused');
  assert.equal(await standingOf(diner, first), 'redeemed');
});

test("refunded, unknown, malformed and other restaurants' codes are each refused", async (t) => {
  const { server, place, deal, diner } = await startShop(t);
  const [ticket, refunded] = [await deal.buy(diner), await deal.buy(diner)];
  await tryToRefund(diner, refunded);

  assert.equal(await tryToRedeem(place.staff, refunded.code), '409 ticket_refunded');
  assert.equal(await tryToRedeem(place.staff, 'OOOO-1111'), '404 unknown_code');
  assert.equal(await tryToRedeem(place.staff, 'ABC'), '400 invalid_input');
  assert.equal(
    await tryToRedeem((await server.restaurant()).staff, ticket.code),
    '404 unknown_code',
  );
  assert.equal(await tryToRedeem(diner, ticket.code), '403 forbidden');
  assert.equal(await standingOf(diner, ticket), 'paid');
});

test('unknown codes are limited across servers, and then even a right one waits', async (t) => {
  const { server, other, place, deal, diner } = await startShop(t);
  const { code } = await deal.buy(diner);
  const desks = [place.staff, other.as(place.staff)];
  const limit = TICKET_LIMITS.wrongCodesPerMinute;

  const outcomes = await times(limit + 5, (index) => tryToRedeem(desks[index % 2], 'OOOO1111'));

  assert.deepEqual(tally(outcomes), { '404 unknown_code': limit, '429 too_many_guesses': 5 });
  assert.equal(await tryToRedeem(place.staff, code), '429 too_many_guesses');
  server.clock.advance(MINUTE);
  assert.equal(await tryToRedeem(place.staff, code), '200');
});
