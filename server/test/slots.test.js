import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '#rules/koreaTime.js';
import { FRIDAY, isoAt, startWithRestaurant, TODAY } from './support/server.js';

// Korean dates must not follow the server's own zone.
process.env.TZ = 'America/Los_Angeles';

const seating = { capacitySeats: 4, tableType: 'hall' };
const startsOf = (slots) => slots.map(({ start }) => start);

test('a slot belongs to its Korean date, whatever zone it was written in', async (t) => {
  const { place } = await startWithRestaurant(t);
  for (const start of [
    '2030-01-10T07:00:00-08:00',
    '2030-01-11T14:59:00Z',
    '2030-01-11T15:00:00Z',
  ]) {
    await place.staff.post(`/restaurants/${place.id}/slots`, { start, ...seating });
  }
  assert.deepEqual(startsOf(await place.grid()), [isoAt(FRIDAY, '00:00'), isoAt(FRIDAY, '23:59')]);
  assert.deepEqual(await place.grid('2030-01-10'), []);
});

test('a start in the past, or without a zone, is refused beside its field', async (t) => {
  const { place } = await startWithRestaurant(t);
  for (const start of [isoAt(TODAY, '12:00'), '2030-01-11T19:00:00']) {
    const path = `/restaurants/${place.id}/slots`;
    const { status, body } = await place.staff.call('POST', path, { start, ...seating });
    assert.deepEqual([status, Object.keys(body.fields)], [400, ['start']]);
  }
});

test('a restaurant has one slot for each start and table type', async (t) => {
  const { place } = await startWithRestaurant(t);
  const slot = await place.addSlot();
  await place.addSlot({ tableType: 'bar' });
  const again = () =>
    place.staff.refused('POST', `/restaurants/${place.id}/slots`, {
      start: slot.start,
      ...seating,
    });

  assert.equal(await again(), '409 slot_exists');
  await place.staff.delete(`/slots/${slot.id}`);
  assert.equal(await again(), '201');
});

test('capacity can go down to the booked seats and no further', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const slot = await place.addSlot({ seats: 8 });
  await (await server.diner()).book(slot, 3);
  const watcher = await place.watcher({ partySize: 1 });
  const resize = (capacitySeats) =>
    place.staff.refused('PATCH', `/slots/${slot.id}`, { capacitySeats });

  assert.deepEqual([await resize(2), await resize(3)], ['409 below_booked', '200']);
  assert.equal((await place.grid())[0].capacitySeats, 3);
  assert.equal(await watcher.state(), 'active');
});

test('a slot is deleted only once it has no confirmed booking, and then takes none', async (t) => {
  const { place } = await startWithRestaurant(t);
  const { slot, holder, booking, cancel } = await place.fullSlot();
  const remove = () => place.staff.refused('DELETE', `/slots/${slot.id}`);

  assert.equal(await remove(), '409 slot_has_bookings');
  await cancel();
  assert.deepEqual([await remove(), await remove()], ['204', '404 not_found']);
  assert.deepEqual(await place.grid(), []);
  assert.equal(await holder.tryToBook(slot), '409 slot_unavailable');
  assert.equal((await holder.get(`/bookings/${booking.id}`)).state, 'cancelled');
});

test('blocking a date keeps its bookings, counts them for the staff and stops new ones', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const [slot, saturday] = [await place.addSlot(), await place.addSlot({ date: '2030-01-12' })];
  const [booked, other] = [await server.diner(), await server.diner()];
  const booking = await booked.book(slot);
  const blockedDates = `/restaurants/${place.id}/blocked-dates`;

  await place.staff.put(`${blockedDates}/${FRIDAY}`);
  await place.staff.put(`${blockedDates}/${FRIDAY}`);
  const day = await place.staff.get(`/restaurants/${place.id}/schedule?date=${FRIDAY}`);
  assert.deepEqual([day.blocked, day.bookingCount, day.items.length], [true, 1, 1]);
  assert.deepEqual((await place.staff.get(blockedDates)).items, [{ date: FRIDAY }]);
  assert.equal((await booked.get(`/bookings/${booking.id}`)).state, 'confirmed');
  assert.deepEqual(await place.grid(), []);
  assert.equal(await other.tryToBook(slot), '409 slot_unavailable');
  assert.equal(await other.tryToBook(saturday), '201');

  await place.staff.delete(`${blockedDates}/${FRIDAY}`);
  assert.equal(await other.tryToBook(slot), '201');
});

const addRecurring = (place, plan) =>
  place.staff.call('POST', `/restaurants/${place.id}/slots/recurring`, {
    from: TODAY,
    ...seating,
    ...plan,
  });

test('recurring slots are weekdays × times, without those that exist or have passed', async (t) => {
  const { place } = await startWithRestaurant(t);
  await place.addSlot({ seats: 9 });
  const plan = { until: '2030-01-14', weekdays: [1, 5], times: ['11:00', '19:00'] };

  assert.deepEqual((await addRecurring(place, plan)).body, { created: 4, skipped: 1, alerted: 0 });
  assert.deepEqual(startsOf(await place.grid(TODAY)), [isoAt(TODAY, '19:00')]);
  assert.deepEqual(
    (await place.grid()).map(({ capacitySeats }) => capacitySeats),
    [4, 9],
  );
  assert.equal((await place.grid('2030-01-14')).length, 2);
  assert.deepEqual((await addRecurring(place, plan)).body, { created: 0, skipped: 5, alerted: 0 });
});

test('the largest recurring plan, 180 days of 48 times, is opened whole and one day more is refused', async (t) => {
  const { place } = await startWithRestaurant(t);
  const times = Array.from({ length: 48 }, (_, n) => `${n >> 1}:${n % 2 ? '30' : '00'}`);
  const plan = { from: addDays(TODAY, 1), weekdays: [0, 1, 2, 3, 4, 5, 6], times };

  const tooFar = await addRecurring(place, { ...plan, until: addDays(TODAY, 181) });
  assert.deepEqual([tooFar.status, tooFar.body.code], [400, 'too_far_ahead']);
  const { body } = await addRecurring(place, { ...plan, until: addDays(TODAY, 180) });
  assert.equal(body.created, 180 * 48);
});

test('staff see how many diners are watching each slot', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  await place.fullSlot({ tableType: 'bar' });
  await place.fullSlot();
  await place.fullSlot({ time: '21:00' });
  const twice = await place.watcher();
  await twice.post('/alerts', place.alert({ partySize: 3 }));
  await place.watcher({ tableType: 'bar' });
  const gone = await place.watcher({ timeTo: '22:00' });
  await gone.post(`/alerts/${gone.alert.id}/cancel`);
  await (await server.restaurant()).watcher();

  const { items } = await place.staff.get(`/restaurants/${place.id}/schedule?date=${FRIDAY}`);
  assert.deepEqual(
    items.map(({ watching }) => watching),
    [2, 1, 0],
  );
});
