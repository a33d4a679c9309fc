import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tableNames } from './support/database.js';
import { upload } from './support/photos.js';
import { phone, rowsOf, startServer, startWithRestaurant } from './support/server.js';
import { openQueue } from './support/waitlist.js';

test("a deleted diner's seats fire alerts, and their sign-ins end", async (t) => {
  const { place } = await startWithRestaurant(t);
  const { slot, holder } = await place.fullSlot();
  const [watching, leaving] = [await (await place.watcher()).connect(), await holder.connect()];

  await holder.delete('/me');
  assert.equal((await watching.notification('seatOpened')).slotId, slot.id);
  assert.equal(await leaving.closed, 4401);
  assert.equal(await holder.refused('GET', '/me'), '401 unauthorized');
});

test('no table keeps a deleted phone number or nickname, and signing up again starts afresh', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const diner = await place.watcher({}, { contact: phone(7), nickname: 'Goodbye' });
  const friend = await server.diner();
  await diner.post(`/users/${friend.id}/follow`);
  await friend.post(`/users/${diner.id}/follow`);
  const { avatarUrl } = await diner.patch('/me', { avatarUrl: await upload(diner) });
  await diner.post(
    '/bookings',
    { slotId: (await place.addSlot()).id, partySize: 2 },
    { 'idempotency-key': 'once' },
  );

  await diner.delete('/me');
  for (const table of await tableNames(server)) {
    const rows = JSON.stringify(await rowsOf(server, table));
    assert.doesNotMatch(rows, /1020000007|Goodbye/, table);
    if (!['users', 'bookings', 'quotas'].includes(table))
      assert.ok(!rows.includes(diner.id), table);
  }
  await server.runJob('prunePhotos');
  assert.equal((await fetch(`${server.url}${avatarUrl}`)).status, 404);

  const again = await server.diner({ contact: phone(7) });
  assert.notEqual(again.id, diner.id);
  assert.deepEqual((await again.get('/me/plans')).bookings, []);
});

test("deleting a restaurant's account hides it and cancels its diners' plans, with notice", async (t) => {
  const server = await startServer(t);
  const place = await openQueue(server);
  const { holder } = await place.fullSlot();
  const [watcher, queuer] = [await place.watcher(), await server.diner()];
  await place.join(queuer);
  const sockets = await Promise.all([holder, watcher, queuer].map((each) => each.connect()));

  await place.staff.delete('/me');
  const heard = await Promise.all(sockets.map((socket) => socket.notifications()));
  assert.deepEqual(
    heard.map((frames) => frames.map(({ kind }) => kind)),
    [['bookingCancelled'], [], ['waitlistCancelled']],
  );
  assert.equal((await holder.get('/me/plans')).bookings[0].state, 'cancelled');
  assert.equal((await watcher.get('/me/plans')).alerts[0].state, 'cancelled');
  assert.equal(await holder.refused('GET', `/restaurants/${place.id}`), '404 not_found');
});

test('the last operator cannot be deleted, even when two leave at once', async (t) => {
  const server = await startServer(t);
  const operators = [await server.operator(), await server.operator()];
  const answers = await Promise.all(operators.map((each) => each.call('DELETE', '/me')));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [204, 409]);
  assert.ok(answers.some(({ body }) => body.code === 'last_operator'));
});
