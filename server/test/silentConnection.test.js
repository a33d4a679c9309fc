import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import { until } from './support/client.js';
import { onPostgres } from './support/database.js';
import { runCommand } from './support/process.js';
import { startServer, startWithRestaurant } from './support/server.js';

/** A second server behind a proxy, whose `silence()` makes its LISTEN connection die unannounced. */
async function startBehindProxy(t, beside) {
  const database = new URL(beside.storage.env.DATABASE_URL);
  const sockets = [];
  let silence;
  const proxy = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(database.port, database.hostname);
    sockets.push(
      near.on('error', () => {}),
      far.on('error', () => {}),
    );
    near.pipe(far).pipe(near);
    near.on('data', (bytes) => {
      if (bytes.includes('listen binjari')) silence = () => [near.unpipe(far), far.unpipe(near)];
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${proxy.address().port}`;
  const env = { DATABASE_URL: Object.assign(new URL(database), { host }).href };
  const other = await startServer(t, { beside, env });
  const cut = () => sockets.forEach((socket) => socket.destroy());
  t.after(() => proxy.close(cut()));
  return { other, silence: () => silence(), cut };
}

test(
  'a server whose LISTEN goes silent finds out, catches up and listens again',
  onPostgres,
  async (t) => {
    const { server, place } = await startWithRestaurant(t);
    const { other, silence } = await startBehindProxy(t, server);
    const { cancel } = await place.fullSlot();
    const watcher = await place.watcher();
    const socket = await other.as(watcher).connect();
    await socket.notifications();

    silence();
    await cancel();
    await socket.notification('seatOpened');

    await watcher.post('/alerts', place.alert());
    const later = await place.addSlot({ time: '19:30' });
    await socket.frame(({ slotId }) => slotId === later.id);
    assert.equal((await socket.notifications()).length, 2);
  },
);

test('a server whose LISTEN is silent can still shut down', onPostgres, async (t) => {
  const { other, silence, cut } = await startBehindProxy(t, await startServer(t));
  silence();
  let closed = false;
  other.close().then(() => (closed = true));
  await until(() => closed, 'the shutdown').finally(cut);
});

test(
  'a process that exits at once still tells the servers what it changed',
  onPostgres,
  async (t) => {
    const server = await startServer(t);
    const diner = await server.diner();
    const socket = await diner.connect();
    await runCommand(t, ['operator', 'add', diner.contact], server.storage.env);
    await socket.frame(({ feed }) => feed === 'me');
  },
);
