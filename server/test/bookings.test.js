import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRIDAY, isoAt, startWithRestaurant } from './support/server.js';

const bookedSeats = async (place) => (await place.grid()).map((slot) => slot.bookedSeats);

test('a booking is confirmed at once and takes its seats', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const [slot, diner] = [await place.addSlot(), await server.diner()];

  const { status, body } = await diner.call('POST', '/bookings', { slotId: slot.id, partySize: 3 });
  assert.deepEqual(
    [status, body.state, body.userId, body.start, body.restaurant.name],
    [201, 'confirmed', diner.id, isoAt(FRIDAY, '19:00'), 'Sushi Haneul'],
  );
  assert.deepEqual(await diner.get(`/bookings/${body.id}`), body);
  assert.deepEqual((await diner.get('/me/plans')).bookings, [body]);
  assert.deepEqual(await bookedSeats(place), [3]);
});

test('one free seat is full for two and open for one', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const slot = await place.addSlot();
  await (await server.diner()).book(slot, 3);

  const diner = await server.diner();
  assert.equal(await diner.tryToBook(slot, 2), '409 just_taken');
  assert.equal(await diner.tryToBook(slot, 1), '201');
});

test('a diner holds one booking in a slot, and may book again after cancelling', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const [slot, diner] = [await place.addSlot(), await server.diner()];

  const booking = await diner.book(slot, 1);
  assert.equal(await diner.tryToBook(slot, 1), '409 already_booked');
  await diner.cancel(booking);
  assert.equal(await diner.tryToBook(slot, 1), '201');
});

test('cancelling twice releases the seats once', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const [slot, diner] = [await place.addSlot(), await server.diner()];
  await (await server.diner()).book(slot);
  const booking = await diner.book(slot);

  const first = await diner.cancel(booking);
  server.clock.advance(1000);
  assert.deepEqual([first.state, first.cancelledBy], ['cancelled', 'diner']);
  assert.deepEqual(await diner.cancel(booking), first);
  assert.deepEqual(await bookedSeats(place), [2]);
});

test('every seat of an emptied slot can be booked again', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const { slot, cancel } = await place.fullSlot();
  await cancel();
  assert.equal(await (await server.diner()).tryToBook(slot, 4), '201');
});

test('once a slot starts it leaves the grid, takes no booking, and only staff may cancel', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const slot = await place.addSlot({ seats: 6 });
  const [early, late] = [await server.diner(), await server.diner()];
  const [earlyBooking, lateBooking] = [await early.book(slot), await late.book(slot)];

  server.clock.set(FRIDAY, '19:00');
  server.clock.advance(-1);
  assert.equal((await early.cancel(earlyBooking)).state, 'cancelled');
  assert.equal((await place.grid()).length, 1);

  server.clock.advance(1);
  assert.deepEqual(await place.grid(), []);
  assert.equal(await early.tryToBook(slot), '409 slot_started');
  assert.equal(
    await late.refused('POST', `/bookings/${lateBooking.id}/cancel`),
    '409 slot_started',
  );
  assert.equal((await place.staff.cancel(lateBooking)).state, 'cancelled');
  assert.equal((await early.cancel(earlyBooking)).state, 'cancelled');
});

test('when staff cancel the second of two parties, that party alone is told', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const slot = await place.addSlot();
  const [first, second] = [await server.diner(), await server.diner()];
  await first.book(slot);
  const booking = await second.book(slot);
  const [firstSocket, secondSocket] = [await first.connect(), await second.connect()];

  assert.equal((await place.staff.cancel(booking)).cancelledBy, 'restaurant');
  await place.staff.cancel(booking);

  const told = await secondSocket.notifications();
  assert.deepEqual(
    told.map(({ kind, bookingId, restaurantId, start }) => [kind, bookingId, restaurantId, start]),
    [['bookingCancelled', booking.id, place.id, slot.start]],
  );
  assert.deepEqual(await second.waiting(), told);
  assert.deepEqual(await firstSocket.notifications(), []);
});

test('a diner is not notified of their own cancellation', async (t) => {
  const { place } = await startWithRestaurant(t);
  const { holder, cancel } = await place.fullSlot();
  await cancel();
  assert.deepEqual(await holder.waiting(), []);
});

test('a visit is marked from its day on and a no-show from its start, and neither frees seats', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const { holder, booking } = await place.fullSlot();
  const watcher = await place.watcher();
  const mark = async (action) => {
    const { body } = await place.staff.call('POST', `/bookings/${booking.id}/${action}`);
    return body.state ?? body.code;
  };

  server.clock.set('2030-01-10', '23:59');
  assert.equal(await mark('visit'), 'too_early');
  server.clock.set(FRIDAY, '00:00');
  assert.deepEqual([await mark('no-show'), await mark('visit')], ['too_early', 'visited']);
  assert.equal(await holder.refused('POST', `/bookings/${booking.id}/cancel`), '409 wrong_state');
  server.clock.set(FRIDAY, '19:00');
  assert.deepEqual([await mark('no-show'), await mark('visit')], ['noShow', 'visited']);

  const { items } = await place.staff.get(`/restaurants/${place.id}/schedule?date=${FRIDAY}`);
  assert.equal(items[0].bookedSeats, 4);
  assert.equal(await watcher.state(), 'active');
});

test('a cancelled booking cannot be marked', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const { booking, cancel } = await place.fullSlot();
  await cancel();
  server.clock.set(FRIDAY, '20:00');
  for (const action of ['visit', 'no-show']) {
    const outcome = await place.staff.refused('POST', `/bookings/${booking.id}/${action}`);
    assert.equal(outcome, '409 wrong_state');
  }
});

test("staff page through one Korean day's bookings in order of start", async (t) => {
  const { place } = await startWithRestaurant(t);
  const book = async (date, time) => (await place.fullSlot({ date, time })).booking.id;
  const [last, first, middle] = [
    await book(FRIDAY, '23:59'),
    await book(FRIDAY, '00:00'),
    await book(FRIDAY, '08:30'),
  ];
  await book('2030-01-10', '23:59');
  await book('2030-01-12', '00:00');

  const path = `/restaurants/${place.id}/bookings?date=${FRIDAY}&limit=2`;
  const page = await place.staff.get(path);
  const next = await place.staff.get(`${path}&cursor=${page.nextCursor}`);
  assert.deepEqual(
    [...page.items, ...next.items].map(({ id }) => id),
    [first, middle, last],
  );
  assert.equal(next.nextCursor, null);
  assert.match(page.items[0].nickname, /^Diner/);
  assert.doesNotMatch(JSON.stringify(page), /@example\.com/);
});
