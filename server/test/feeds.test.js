import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deskFeed, slotsFeed } from '#rules/feeds.js';
import { until } from './support/client.js';
import { FRIDAY, setStatus, startPair, startWithRestaurant, times } from './support/server.js';

const framesOf = (socket, name) => socket.frames.filter(({ feed }) => feed === name);

async function follow(person, ...feeds) {
  const socket = await person.connect();
  socket.send({ type: 'watch', feeds });
  await socket.frame(({ feed }) => feed === feeds.at(-1));
  return socket;
}

const untilGridIs = (socket, name, booked) =>
  until(
    () =>
      `${framesOf(socket, name)
        .at(-1)
        .data.map((slot) => slot.bookedSeats)}` === `${booked}`,
    `a grid with booked seats [${booked}]`,
  );

async function assertChanges(socket, name, act) {
  const before = framesOf(socket, name).length;
  await act();
  await until(() => framesOf(socket, name).length > before, `a change on ${name}`);
}

test('an open grid is sent its slots at once and after each change, through any server', async (t) => {
  const { server, other, place } = await startPair(t);
  const { slot, cancel } = await place.fullSlot();
  const name = slotsFeed(place.id, FRIDAY);
  const socket = await follow(other.as(await server.diner()), name);
  assert.deepEqual(framesOf(socket, name)[0].data, await place.grid());

  const friday = `/restaurants/${place.id}/blocked-dates/${FRIDAY}`;
  for (const [act, booked] of [
    [cancel, [0]],
    [() => place.addSlot({ time: '20:00' }), [0, 0]],
    [() => place.staff.put(friday), []],
    [() => place.staff.delete(friday), [0, 0]],
    [() => place.staff.delete(`/slots/${slot.id}`), [0]],
    [() => setStatus(server, place, 'hidden'), []],
  ]) {
    await act();
    await untilGridIs(socket, name, booked);
  }
});

test('a burst of bookings reaches a grid in fewer frames, and the last one is right', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const slot = await place.addSlot({ seats: 60 });
  const diners = await times(60, () => server.diner());
  const name = slotsFeed(place.id, FRIDAY);
  const socket = await follow(place.staff, name);

  await Promise.all(diners.map((diner) => diner.book(slot, 1)));
  await untilGridIs(socket, name, [60]);
  assert.ok(framesOf(socket, name).length < 60);
});

test('a new list of feeds replaces the old, and names that mean nothing are ignored', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const [friday, saturday] = [FRIDAY, '2030-01-12'].map((date) => slotsFeed(place.id, date));
  const socket = await follow(await server.diner(), friday);
  const nonsense = ['', 'constructor', 'slots', slotsFeed(place.id), slotsFeed(place.id, 'soon')];
  socket.send({ type: 'watch', feeds: [...nonsense, saturday] });
  await socket.frame(({ feed }) => feed === saturday);

  await place.addSlot();
  await place.addSlot({ date: '2030-01-12' });
  await untilGridIs(socket, saturday, [0]);
  assert.deepEqual(socket.frames.map(({ feed }) => feed).filter(Boolean), [
    friday,
    saturday,
    saturday,
  ]);
});

test("a restaurant's desk tells its own staff of bookings and alerts, and nobody else", async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const [slot, diner] = [await place.addSlot(), await server.diner()];
  const [desk, grid] = [deskFeed(place.id), slotsFeed(place.id, FRIDAY)];
  const staff = await follow(place.staff, desk);
  const rival = await follow((await server.restaurant()).staff, desk, grid);

  await assertChanges(staff, desk, () => diner.post('/alerts', place.alert()));
  await assertChanges(staff, desk, () => diner.book(slot));
  await untilGridIs(rival, grid, [2]);
  assert.deepEqual(framesOf(rival, desk), []);
});

test("a diner's other devices hear when their plans change, through any server", async (t) => {
  const { server, other, place } = await startPair(t);
  const [slot, diner] = [await place.addSlot(), await server.diner()];
  const socket = await other.as(diner).connect();
  await assertChanges(socket, 'me', () => diner.book(slot));
  await assertChanges(socket, 'me', () => diner.post('/alerts', place.alert()));
});
