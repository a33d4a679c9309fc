import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules/koreaTime.js';
import { FRIDAY, relayAfter, rowsOf, startWithRestaurant } from './support/server.js';

async function startWatching(t) {
  const { server, place } = await startWithRestaurant(t);
  const full = await place.fullSlot();
  return { server, place, ...full, watcher: await place.watcher() };
}

test('a push goes to every registered device of its diner, and one acknowledgement ends it for all', async (t) => {
  const { server, watcher, cancel } = await startWatching(t);
  const device = () => server.diner({ contact: watcher.contact });
  const [phone, tablet] = [await watcher.connect(), await (await device()).connect()];
  const unregistered = await (await device()).connect({ push: false });
  const bystander = await (await server.diner()).connect();
  await cancel();

  const pushes = await phone.notifications();
  assert.equal(pushes.length, 1);
  assert.deepEqual(await tablet.notifications(), pushes);
  assert.deepEqual([await unregistered.notifications(), await bystander.notifications()], [[], []]);

  await tablet.acknowledge(pushes[0]);
  assert.deepEqual(await watcher.waiting(), []);
});

test('an acknowledgement ends that one notification for that one diner', async (t) => {
  const { place, watcher, cancel } = await startWatching(t);
  const neighbour = await place.watcher();
  await cancel();
  await watcher.post('/alerts', place.alert());
  await place.addSlot({ time: '19:30' });

  const [older, newer] = await watcher.waiting();
  await (await watcher.connect()).acknowledge(newer);
  assert.deepEqual(await watcher.waiting(), [older]);
  await (await watcher.connect()).acknowledge(older);
  assert.deepEqual([(await watcher.waiting()).length, (await neighbour.waiting()).length], [0, 1]);
});

test('a sync sends again what has not been acknowledged, and nothing else does', async (t) => {
  const { watcher, cancel } = await startWatching(t);
  const socket = await watcher.connect();
  await cancel();
  await watcher.register();
  const [push, ...repeats] = await socket.notifications();
  assert.deepEqual(repeats, []);

  socket.send({ type: 'sync' });
  assert.deepEqual(await socket.notifications(), [push, push]);
  await socket.acknowledge(push);
  assert.deepEqual(await socket.notifications(), [push, push]);
});

test('a missed push says that its seat has gone, and is dropped once its slot starts', async (t) => {
  const { server, slot, watcher, cancel } = await startWatching(t);
  await cancel();
  await (await server.diner()).book(slot, 4);
  assert.equal((await watcher.waiting())[0].seat, 'taken');
  server.clock.set(FRIDAY, '19:00');
  assert.deepEqual(await watcher.waiting(), []);
});

test('without a push token there is no push, text or e-mail, and My plans still shows the state', async (t) => {
  const { server, watcher, cancel } = await startWatching(t);
  const socket = await watcher.connect();
  await watcher.delete('/me/push-tokens/current');
  await cancel();
  await relayAfter(server, 5000);

  await socket.frame(({ type, feed }) => type === 'changed' && feed === 'me');
  assert.deepEqual([await socket.notifications(), server.sent], [[], []]);
  assert.equal((await watcher.get('/me/plans')).alerts[0].state, 'fired');
});

test('a sign-in that registers while connected is sent what was waiting', async (t) => {
  const { server, watcher, cancel } = await startWatching(t);
  await cancel();
  const tablet = await server.diner({ contact: watcher.contact });
  const socket = await tablet.connect({ push: false });
  assert.deepEqual(await socket.notifications(), []);
  await tablet.register();
  assert.equal((await socket.notification('seatOpened')).alertId, watcher.alert.id);
});

test("signing out closes that sign-in's socket, and the next account on the phone gets nothing of it", async (t) => {
  const { server, watcher, cancel } = await startWatching(t);
  const sameDevice = { token: 'one-phone' };
  await watcher.post('/me/push-tokens', sameDevice);
  const socket = await watcher.connect({ push: false });
  const tablet = await (await server.diner({ contact: watcher.contact })).connect();

  await watcher.delete('/auth/sessions/current');
  assert.equal(await socket.closed, 4401);
  const next = await server.diner();
  await next.post('/me/push-tokens', sameDevice);
  const nextSocket = await next.connect({ push: false });
  await cancel();
  assert.deepEqual(await nextSocket.notifications(), []);
  assert.equal((await tablet.notifications()).length, 1);
});

test('a release that fails to commit frees no seat, fires no alert and pushes nothing', async (t) => {
  const { server, place, holder, booking, watcher } = await startWatching(t);
  const socket = await watcher.connect();
  const { transaction } = server.ctx;
  t.mock.method(server.ctx, 'transaction', (work) =>
    transaction(async (tx) => {
      await work(tx);
      throw Object.assign(new Error('Not committed'), { statusCode: 400 });
    }),
  );

  assert.equal((await holder.call('POST', `/bookings/${booking.id}/cancel`)).status, 400);
  assert.deepEqual([await watcher.state(), await socket.notifications()], ['active', []]);
  assert.equal((await place.grid())[0].bookedSeats, 4);
});

test('notifications are pruned once they no longer matter, and not before', async (t) => {
  const { server, place, holder, booking, watcher } = await startWatching(t);
  await place.staff.cancel(booking);
  await relayAfter(server, 5000);
  const waitingAfterPruning = async () => {
    await server.runJob('prune');
    return [(await watcher.waiting()).length, (await holder.waiting()).length];
  };

  server.clock.set(FRIDAY, '18:59');
  assert.deepEqual(await waitingAfterPruning(), [1, 1]);
  server.clock.set(FRIDAY, '19:00');
  assert.deepEqual(await waitingAfterPruning(), [0, 1]);
  server.clock.advance(7 * DAY);
  assert.deepEqual(await waitingAfterPruning(), [0, 0]);
  for (const table of ['notices', 'notifications', 'outbox']) {
    assert.deepEqual(await rowsOf(server, table), [], table);
  }
});
