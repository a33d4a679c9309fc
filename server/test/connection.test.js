import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { slotsFeed } from '#rules/feeds.js';
import { addDays } from '#rules/koreaTime.js';
import { openSocket, until } from './support/client.js';
import { FRIDAY, startServer, startWithRestaurant, times } from './support/server.js';

const LONG = 60_000;
const withTimers = (timers) => ({
  config: { socket: { helloMs: LONG, heartbeatMs: LONG, ...timers } },
});

test('a first frame that is not a hello with a live token closes the socket with 4401', async (t) => {
  const server = await startServer(t);
  const gone = await server.diner();
  await gone.delete('/auth/sessions/current');
  const hellos = ['wrong', '', 7, gone.token].map((token) =>
    JSON.stringify({ type: 'hello', token }),
  );

  for (const first of [...hellos, '{"type":"ping"}', 'null', 'not json']) {
    const { socket, closed, frames } = await openSocket(server.url);
    socket.send(first);
    assert.deepEqual([await closed, frames], [4401, []], first);
  }
});

test('frames sent right behind the hello are answered in order, and unknown ones are ignored', async (t) => {
  const server = await startServer(t);
  const { token } = await server.diner();
  const client = await openSocket(server.url);
  client.send({ type: 'hello', token });
  for (const frame of [{ type: 'later' }, { type: 'ack' }, { type: 'ack', id: 'none' }, null]) {
    client.send(frame);
  }
  client.socket.send('not json');

  await client.notifications();
  assert.deepEqual(client.frames, [{ type: 'ready' }, { type: 'pong' }]);
});

test('a frame over 4 KB closes the socket with 1009', async (t) => {
  const socket = await (await (await startServer(t)).diner()).connect();
  socket.send({ type: 'ping', padding: 'x'.repeat(4096) });
  assert.equal(await socket.closed, 1009);
});

test('a socket that sends too many frames is closed', async (t) => {
  const socket = await (await (await startServer(t)).diner()).connect();
  for (let sent = 0; sent < 700; sent++) socket.send({ type: 'ping' });
  assert.equal(await socket.closed, 1008);
});

test('a socket that never says hello is closed', async (t) => {
  const server = await startServer(t, withTimers({ helloMs: 50 }));
  assert.equal(await (await openSocket(server.url)).closed, 1008);
});

test('a socket that stops answering heartbeats is cut off, and one that answers is kept', async (t) => {
  const diner = await (await startServer(t, withTimers({ heartbeatMs: 400 }))).diner();
  const [alive, silent] = [await diner.connect(), await diner.connect({ autoPong: false })];
  assert.equal(await silent.closed, 1006);
  assert.deepEqual(await alive.notifications(), []);
});

test("a sign-in's twenty-first socket closes its oldest", async (t) => {
  const diner = await (await startServer(t)).diner();
  const oldest = await diner.connect();
  const others = await times(20, () => diner.connect({ push: false }));
  assert.equal(await oldest.closed, 1008);
  for (const socket of others) assert.equal(socket.socket.readyState, socket.socket.OPEN);
});

test('a reader that has stalled is cut off, holds up nobody, and catches up on its return', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const dates = Array.from({ length: 40 }, (_, n) => addDays(FRIDAY, n + 1));
  await place.staff.post(`/restaurants/${place.id}/slots/recurring`, {
    from: dates[0],
    until: dates.at(-1),
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    times: Array.from({ length: 48 }, (_, n) => `12:${10 + n}`),
    capacitySeats: 4,
    tableType: 'hall',
  });
  const [slow, quick] = [await place.watcher(), await place.watcher()];
  const quickSocket = await quick.connect();
  const upgrade = once(server.app.server, 'upgrade');
  const slowSocket = await slow.connect();
  const [, serverSide] = await upgrade;

  slowSocket.socket.pause();
  slowSocket.send({ type: 'watch', feeds: dates.map((date) => slotsFeed(place.id, date)) });
  async function fillUntil(check) {
    await until(async () => {
      await server.ctx.transaction(async (tx) => tx.changed(slotsFeed(place.id)));
      return check();
    }, 'the socket to back up');
  }
  await fillUntil(() => serverSide.writableLength > 0);
  await place.addSlot();
  assert.equal((await quickSocket.notifications()).length, 1);

  await fillUntil(() => serverSide.destroyed);
  slowSocket.socket.terminate();
  assert.equal((await slow.waiting()).length, 1);
});
