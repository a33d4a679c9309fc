import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { migrate } from '../src/db/migrate.js';
import { clientOf, openSocket } from './support/client.js';
import { freshStorage, postgresUrl } from './support/database.js';
import { runCommand, startServing } from './support/process.js';
import { phone, rowsOf, startServer, startWithRestaurant } from './support/server.js';

const onSqlite = { skip: postgresUrl ? 'runs on SQLite' : false };

async function emptyStorage(t, cluster) {
  const { env, remove } = await freshStorage(cluster);
  t.after(remove);
  return env;
}

test(
  'a backup taken while bookings are being made opens as a DATA_DIR, whole',
  onSqlite,
  async (t) => {
    const { server, place } = await startWithRestaurant(t);
    const { holder, booking } = await place.fullSlot();
    const busySlot = await place.addSlot({ time: '20:00', seats: 1000 });
    const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
    const photoUrl = await server.ctx.photos.save(await picture.png().toBuffer());
    await server.stranger.post('/auth/codes', { contact: phone() });

    const { DATA_DIR } = await emptyStorage(t, null);
    let finished = false;
    const copying = runCommand(t, ['backup', DATA_DIR], server.storage.env).finally(
      () => (finished = true),
    );
    for (let seats = 0; !finished && seats < 1000; seats++)
      await (await server.diner()).book(busySlot, 1);
    assert.equal((await copying).code, 0);

    const restored = await startServer(t, { env: { DATA_DIR } });
    assert.deepEqual((await restored.as(holder).get('/me/plans')).bookings, [booking]);
    assert.equal((await fetch(`${restored.url}${photoUrl}`)).status, 200);
    // The code is stored under the secret key, so it works only if that came along.
    const code = /\d{6}/.exec(server.sent[0].text)[0];
    await restored.stranger.post('/auth/sessions', { contact: phone(), code });

    const { bookedSeats } = (await rowsOf(restored, 'slots')).find(({ id }) => id === busySlot.id);
    const bookings = await rowsOf(restored, 'bookings');
    assert.equal(bookings.filter(({ slotId }) => slotId === busySlot.id).length, bookedSeats);
  },
);

test('backup refuses a folder in use, a missing database and PostgreSQL', onSqlite, async (t) => {
  const { env } = (await startServer(t)).storage;
  const empty = await emptyStorage(t, null);
  const target = path.join(empty.DATA_DIR, 'copy');
  const attempts = [
    [env.DATA_DIR, env, /is not empty/],
    [target, empty, /no database/],
    [target, { ...env, DATABASE_URL: 'postgres://127.0.0.1/unused' }, /pg_dump/],
  ];
  for (const [folder, settings, message] of attempts) {
    const { code, output } = await runCommand(t, ['backup', folder], settings);
    assert.equal(code, 1);
    assert.match(output, message);
  }
  assert.deepEqual(await readdir(empty.DATA_DIR), []);
});

test('on SIGTERM the server closes its sockets, answers the call in progress and exits', async (t) => {
  const gateway = createServer().listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  t.after(() => gateway.close());
  const SMS_WEBHOOK_URL = `http://127.0.0.1:${gateway.address().port}`;
  const { url, stop } = await startServing(t, { ...(await emptyStorage(t)), SMS_WEBHOOK_URL });
  const socket = await openSocket(url);
  const asking = clientOf(url).call('POST', '/auth/codes', { contact: phone() });
  const [, heldText] = await once(gateway, 'request');

  const ended = stop('SIGTERM');
  assert.equal(await socket.closed, 1001);
  heldText.end();
  assert.equal((await asking).status, 202);
  assert.equal((await ended).code, 0);
});

test('servers that start together on an empty database all come up', async (t) => {
  const env = await emptyStorage(t);
  const servers = await Promise.all([1, 2, 3].map(() => startServing(t, env)));
  for (const { url, stop } of servers) {
    assert.equal((await clientOf(url).get('/health')).status, 'ok');
    await stop();
  }
});

test('a migration that fails leaves the database as it was', async (t) => {
  const { ctx } = await startServer(t);
  const tableExists = (name) =>
    ctx.db
      .selectFrom(name)
      .selectAll()
      .execute()
      .then(
        () => true,
        () => false,
      );
  const steps = {
    '900-works': (db) => db.schema.createTable('halfDone').addColumn('id', 'text').execute(),
    '901-fails': (db) => db.schema.dropTable('neverExisted').execute(),
  };
  const engine = { transact: (work) => ctx.transaction(({ db }) => work(db)), lockName() {} };
  const before = await rowsOf({ ctx }, 'migrations');
  const applied = Object.fromEntries(before.map(({ name }) => [name, assert.fail]));

  await assert.rejects(migrate(engine, { ...applied, ...steps }), /neverExisted/);
  assert.equal(await tableExists('halfDone'), false);
  assert.deepEqual(await rowsOf({ ctx }, 'migrations'), before);
});

test('the API and the app are sent with security headers', async (t) => {
  const { url } = await startServer(t, { env: { PUBLIC_URL: 'https://binjari.example' } });
  for (const page of ['/api/health', '/plans']) {
    const { headers } = await fetch(`${url}${page}`);
    assert.match(headers.get('content-security-policy'), /script-src 'self';/);
    assert.match(headers.get('strict-transport-security'), /max-age=/);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
  }
});
