import assert from 'node:assert/strict';
import { test } from 'node:test';
import { slotsFeed } from '#rules/feeds.js';
import { until } from './support/client.js';
import { freshStorage, onPostgres, postgresUrl, queryPostgres } from './support/database.js';
import { codeIn } from './support/gateways.js';
import { FRIDAY, startPair, startServer, startWithRestaurant, times } from './support/server.js';

test(
  "a cancellation on one server reaches the other's sockets, as the same frame",
  onPostgres,
  async (t) => {
    const { other, place } = await startPair(t);
    const { cancel } = await place.fullSlot();
    const watcher = await place.watcher();
    const [near, far] = [await watcher.connect(), await other.as(watcher).connect()];
    await cancel();

    const push = await far.notification('seatOpened');
    assert.deepEqual(await near.notifications(), [push]);
    await far.acknowledge(push);
    assert.deepEqual(await watcher.waiting(), []);
  },
);

test(
  'registering and signing out on one server take effect on the other',
  onPostgres,
  async (t) => {
    const { server, other, place } = await startPair(t);
    const diner = await server.diner();
    const socket = await other.as(diner).connect({ push: false });
    await diner.post('/alerts', place.alert());
    await place.addSlot();

    await diner.register();
    await socket.notification('seatOpened');
    await diner.delete('/auth/sessions/current');
    assert.equal(await socket.closed, 4401);
  },
);

test(
  'a server whose LISTEN was dropped catches up on all that it missed, and listens again',
  onPostgres,
  async (t) => {
    const { server, place } = await startWithRestaurant(t);
    const name = `dropped_${process.pid}`;
    const env = { DATABASE_URL: `${server.storage.env.DATABASE_URL}?application_name=${name}` };
    const other = await startServer(t, { beside: server, env });
    const { cancel } = await place.fullSlot();
    const [watcher, leaver] = [await place.watcher(), await server.diner()];
    const [socket, leaving] = [await other.as(watcher).connect(), await other.as(leaver).connect()];
    socket.send({ type: 'watch', feeds: [slotsFeed(place.id, FRIDAY)] });
    await socket.frame(({ data }) => data?.[0].bookedSeats === 4);

    const dropped = await queryPostgres(
      postgresUrl,
      `select pg_terminate_backend(pid) from pg_stat_activity where application_name = '${name}'`,
    );
    assert.ok(dropped.length > 0);
    await Promise.all([cancel(), leaver.delete('/auth/sessions/current')]);
    await socket.notification('seatOpened');
    await socket.frame(({ data }) => data?.[0].bookedSeats === 0);
    assert.equal(await leaving.closed, 4401);

    await watcher.post('/alerts', place.alert());
    const later = await place.addSlot({ time: '19:30' });
    await until(() => socket.frames.some(({ slotId }) => slotId === later.id), 'the next push');
    assert.equal((await socket.notifications()).length, 2);
  },
);

test(
  'servers that start together on an empty database migrate it once and share its key',
  onPostgres,
  async (t) => {
    const storage = await freshStorage();
    const shared = { storage, sent: [], running: [] };
    t.after(async () => {
      await Promise.all(shared.running.map((server) => server.close()));
      await storage.remove();
    });
    const [first, , third] = await times(3, () => startServer(t, { beside: shared }));

    const contact = 'mina@example.com';
    await first.stranger.post('/auth/codes', { contact });
    const code = codeIn(shared.sent[0].text);
    assert.equal(await third.stranger.refused('POST', '/auth/sessions', { contact, code }), '201');
  },
);
