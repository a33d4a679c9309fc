import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRIDAY, isoAt, setStatus, startWithRestaurant } from './support/server.js';

const blockedFriday = (place) => `/restaurants/${place.id}/blocked-dates/${FRIDAY}`;

/** Each way is given a full slot at 19:00, and returns the act that opens a seat. */
const WAYS = {
  "a diner's cancellation": async ({ cancel }) => cancel,

  "the staff's cancellation":
    async ({ place, booking }) =>
    () =>
      place.staff.cancel(booking),

  'raised capacity':
    async ({ place, slot }) =>
    () =>
      place.staff.patch(`/slots/${slot.id}`, { capacitySeats: 6 }),

  'a new slot':
    async ({ place }) =>
    () =>
      place.addSlot({ time: '19:30' }),

  'a new recurring slot':
    async ({ place }) =>
    () =>
      place.staff.post(`/restaurants/${place.id}/slots/recurring`, {
        from: FRIDAY,
        until: '2030-02-01',
        weekdays: [5],
        times: ['17:00', '18:30', '19:30'],
        capacitySeats: 2,
        tableType: 'bar',
      }),

  async 'an unblocked date'({ place, cancel }) {
    await place.staff.put(blockedFriday(place));
    await cancel();
    return async () => {
      const { headers } = await place.staff.call('DELETE', blockedFriday(place));
      return { alerted: Number(headers.get('binjari-alerted')) };
    };
  },

  async 'a restaurant going live again'({ server, place, cancel }) {
    await setStatus(server, place, 'hidden');
    await cancel();
    const operator = await server.operator();
    return async () => void (await operator.post(`/restaurants/${place.id}/approve`));
  },
};

for (const [way, prepare] of Object.entries(WAYS)) {
  test(`${way} sends one push, which names a slot that can be booked`, async (t) => {
    const { server, place } = await startWithRestaurant(t);
    const full = await place.fullSlot();
    const watcher = await place.watcher();
    const socket = await watcher.connect();
    const open = await prepare({ server, place, ...full });
    assert.equal(await watcher.state(), 'active');

    const answer = await open();
    if (answer) assert.equal(answer.alerted, 1);
    const pushes = await socket.notifications();
    assert.equal(pushes.length, 1);
    assert.equal(await watcher.state(), 'fired');
    assert.equal(await watcher.tryToBook({ id: pushes[0].slotId }), '201');
  });
}

test('when one release opens several slots, each diner is told the earliest that fits', async (t) => {
  const { place } = await startWithRestaurant(t);
  await place.staff.put(blockedFriday(place));
  await place.addSlot({ time: '20:00', seats: 6 });
  await place.addSlot({ time: '19:00', seats: 2 });
  await place.addSlot({ time: '18:00', seats: 1 });
  const [pair, family] = [await place.watcher(), await place.watcher({ partySize: 5 })];
  await pair.post('/alerts', place.alert({ timeFrom: '20:00' }));

  await place.staff.delete(blockedFriday(place));
  const startsToldTo = async (diner) => (await diner.waiting()).map(({ start }) => start);
  assert.deepEqual(await startsToldTo(pair), [isoAt(FRIDAY, '19:00')]);
  assert.deepEqual(await startsToldTo(family), [isoAt(FRIDAY, '20:00')]);
});

test('staff cancelling after the slot has started alerts no watcher', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const { booking } = await place.fullSlot();
  const watcher = await place.watcher();
  server.clock.set(FRIDAY, '19:00');
  assert.equal((await place.staff.cancel(booking)).alerted, 0);
  assert.deepEqual([await watcher.state(), await watcher.waiting()], ['active', []]);
});

test('a change that opens no seat fires nothing, even where there is room', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const slot = await place.addSlot({ seats: 8 });
  const watcher = await place.watcher();

  await place.staff.patch(`/slots/${slot.id}`, { capacitySeats: 8 });
  await place.staff.patch(`/slots/${slot.id}`, { capacitySeats: 6 });
  await place.staff.delete(blockedFriday(place));
  await (await server.operator()).post(`/restaurants/${place.id}/approve`);
  await place.addSlot({ time: '21:00' });
  assert.equal(await watcher.state(), 'active');
});
