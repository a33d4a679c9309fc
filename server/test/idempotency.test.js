import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules/koreaTime.js';
import { outcomeOf } from './support/client.js';
import { rowsOf, startWithRestaurant, tally, times } from './support/server.js';

const KEY = { 'idempotency-key': 'tap-1' };
const bookWithKey = (diner, slot, partySize = 2, headers = KEY) =>
  diner.call('POST', '/bookings', { slotId: slot.id, partySize }, headers);

test('a double tap and a later retry with one key make one booking and get one answer', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const [slot, diner] = [await place.addSlot(), await server.diner()];

  const answers = [
    ...(await times(5, () => bookWithKey(diner, slot))),
    await bookWithKey(diner, slot),
  ];
  for (const { status, body } of answers) assert.deepEqual([status, body], [201, answers[0].body]);
  assert.equal((await place.grid())[0].bookedSeats, 2);
});

test('a double tap without a key still makes one booking', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const [slot, diner] = [await place.addSlot({ seats: 20 }), await server.diner()];
  const outcomes = await times(5, () => diner.tryToBook(slot));
  assert.deepEqual(tally(outcomes), { 201: 1, '409 already_booked': 4 });
});

test('a repeat changes nothing for 24 hours, even after a cancellation, and then is a new call', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const [slot, diner] = [await place.addSlot(), await server.diner()];
  const { body: booking } = await bookWithKey(diner, slot);
  await diner.cancel(booking);

  server.clock.advance(DAY - 1);
  await server.runJob('prune');
  assert.deepEqual((await bookWithKey(diner, slot)).body, booking);
  assert.equal((await place.grid())[0].bookedSeats, 0);

  server.clock.advance(1);
  assert.equal((await bookWithKey(diner, slot)).status, 201);
  assert.equal((await place.grid())[0].bookedSeats, 2);
});

test('a refused call does not use up its key', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const [{ slot, cancel }, diner] = [await place.fullSlot(), await server.diner()];
  assert.equal(outcomeOf(await bookWithKey(diner, slot)), '409 just_taken');
  await cancel();
  assert.equal(outcomeOf(await bookWithKey(diner, slot)), '201');
});

test('a key belongs to one user and one call', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const [slot, first, second] = [await place.addSlot(), await server.diner(), await server.diner()];
  await bookWithKey(first, slot);

  assert.equal((await bookWithKey(second, slot)).body.userId, second.id);
  assert.equal(outcomeOf(await bookWithKey(first, slot, 1)), '409 key_reused');
  const overlong = { 'idempotency-key': 'k'.repeat(256) };
  assert.equal(outcomeOf(await bookWithKey(first, slot, 2, overlong)), '400 invalid_input');
});

test('a retried alert that has fired meanwhile is not set again', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const [{ cancel }, diner] = [await place.fullSlot(), await server.diner()];
  const first = await diner.post('/alerts', place.alert(), KEY);
  await cancel();
  assert.deepEqual(await diner.post('/alerts', place.alert(), KEY), first);
  assert.equal((await diner.get('/me/plans')).alerts.length, 1);
});

test('keys are pruned after a day', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  await bookWithKey(await server.diner(), await place.addSlot());
  assert.equal((await rowsOf(server, 'idempotencyKeys')).length, 1);
  server.clock.advance(DAY);
  await server.runJob('prune');
  assert.deepEqual(await rowsOf(server, 'idempotencyKeys'), []);
});
