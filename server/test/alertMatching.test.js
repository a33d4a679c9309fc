import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRIDAY, startWithRestaurant, times } from './support/server.js';

const SATURDAY = '2030-01-12';
const slotsToldTo = async (diner) => (await diner.waiting()).map(({ slotId }) => slotId);

test('one freed seat leaves a pair in silence until a second seat frees', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const slot = await place.addSlot({ seats: 2 });
  const solos = await times(2, () => server.diner());
  const bookings = await Promise.all(solos.map((solo) => solo.book(slot, 1)));
  const pair = await place.watcher();

  assert.equal((await solos[0].cancel(bookings[0])).alerted, 0);
  assert.deepEqual(await slotsToldTo(pair), []);
  assert.equal((await solos[1].cancel(bookings[1])).alerted, 1);
  assert.deepEqual(await slotsToldTo(pair), [slot.id]);
});

test('seats of different slots are never added up', async (t) => {
  const { place } = await startWithRestaurant(t);
  const pair = await place.watcher();
  await place.addSlot({ seats: 1 });
  await place.addSlot({ seats: 1, tableType: 'bar' });
  await place.addSlot({ seats: 1, time: '19:30' });
  assert.equal(await pair.state(), 'active');
});

for (const [window, date, time, fires] of [
  ['18:00-20:00', FRIDAY, '17:59', false],
  ['18:00-20:00', FRIDAY, '18:00', true],
  ['18:00-20:00', FRIDAY, '20:00', true],
  ['18:00-20:00', FRIDAY, '20:01', false],
  ['18:00-20:00', SATURDAY, '19:00', false],
  ['19:00-19:00', FRIDAY, '19:00', true],
  ['23:00-01:00', SATURDAY, '01:00', true],
  ['23:00-01:00', FRIDAY, '00:30', false],
  ['19:00-18:59', FRIDAY, '19:00', true],
]) {
  const verb = fires ? 'fires' : 'stays silent';
  test(`an alert for ${FRIDAY} ${window} ${verb} for a slot on ${date} at ${time}`, async (t) => {
    const { place } = await startWithRestaurant(t);
    const { cancel } = await place.fullSlot({ date, time });
    const [timeFrom, timeTo] = window.split('-');
    const watcher = await place.watcher({ timeFrom, timeTo });
    await cancel();
    assert.equal(await watcher.state(), fires ? 'fired' : 'active');
  });
}

test('an alert matches its own table type, or any without one, at its own restaurant', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const { cancel } = await place.fullSlot({ tableType: 'bar' });
  const watchers = [
    await place.watcher({ tableType: 'bar' }),
    await place.watcher(),
    await place.watcher({ tableType: 'room' }),
    await (await server.restaurant()).watcher(),
  ];
  await cancel();
  const states = await Promise.all(watchers.map(({ state }) => state()));
  assert.deepEqual(states, ['fired', 'fired', 'active', 'active']);
});

test('all matching alerts fire at once and no seat is held for any of them', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const { slot, cancel } = await place.fullSlot({ seats: 2 });
  const watchers = await times(5, () => place.watcher());

  assert.equal((await cancel()).alerted, 5);
  for (const watcher of watchers) assert.deepEqual(await slotsToldTo(watcher), [slot.id]);
  assert.equal(await (await server.diner()).tryToBook(slot), '201');
});

test('a diner whose several alerts match one release gets one push, and all of them fire', async (t) => {
  const { place } = await startWithRestaurant(t);
  const { slot, cancel } = await place.fullSlot();
  const watcher = await place.watcher();
  await watcher.post('/alerts', place.alert({ partySize: 4 }));

  assert.equal((await cancel()).alerted, 1);
  assert.deepEqual(await slotsToldTo(watcher), [slot.id]);
  assert.deepEqual(
    (await watcher.get('/me/plans')).alerts.map(({ state }) => state),
    ['fired', 'fired'],
  );
});

test('a diner is not alerted to their own cancelled seats, whoever cancels', async (t) => {
  const { place } = await startWithRestaurant(t);
  const slot = await place.addSlot();
  const diner = await place.watcher();
  for (const canceller of [diner, place.staff]) await canceller.cancel(await diner.book(slot, 4));
  assert.equal(await diner.state(), 'active');
});

test('a diner is not alerted to a slot that they already hold', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const slot = await place.addSlot();
  const [holder, other] = [await place.watcher(), await server.diner()];
  await holder.book(slot);
  await other.cancel(await other.book(slot));
  assert.equal(await holder.state(), 'active');
});

test('a used alert does not revive when its diner books and then cancels', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const { slot, cancel } = await place.fullSlot();
  const watcher = await place.watcher();
  const socket = await watcher.connect();
  await cancel();

  await watcher.cancel(await watcher.book(slot));
  const other = await server.diner();
  assert.equal((await other.cancel(await other.book(slot, 4))).alerted, 0);
  assert.equal((await socket.notifications()).length, 1);
  assert.equal(await watcher.state(), 'fired');
});

test('a cancelled alert never fires', async (t) => {
  const { place } = await startWithRestaurant(t);
  const { cancel } = await place.fullSlot();
  const watcher = await place.watcher();
  await watcher.post(`/alerts/${watcher.alert.id}/cancel`);
  await cancel();
  assert.deepEqual([await watcher.state(), await watcher.waiting()], ['cancelled', []]);
});

test("of a diner's alerts that one slot serves, the push names the oldest", async (t) => {
  const { place } = await startWithRestaurant(t);
  const watcher = await place.watcher({ timeTo: '21:00' });
  await watcher.post('/alerts', place.alert({ partySize: 4 }));
  await place.addSlot();
  assert.equal((await watcher.waiting())[0].alertId, watcher.alert.id);
});
