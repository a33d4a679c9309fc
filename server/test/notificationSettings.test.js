import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '#rules/koreaTime.js';
import { until } from './support/client.js';
import { relayAfter, startWithRestaurant } from './support/server.js';

test('with seat alerts turned off there is no push and no message, but the alert still fires', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const watcher = await place.watcher();
  const socket = await watcher.connect();
  assert.equal((await watcher.patch('/me', { notifySeats: false })).notifySeats, false);

  await place.addSlot();
  await relayAfter(server, 5 * SECOND);
  assert.deepEqual([await socket.notifications(), server.sent], [[], []]);
  assert.equal((await watcher.get(`/alerts/${watcher.alert.id}`)).state, 'fired');

  await watcher.patch('/me', { notifySeats: true });
  await until(async () => (await socket.notifications()).length === 1, 'the unseen push');
});

test('with messages turned off the push still arrives, and no text or e-mail follows', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const watcher = await place.watcher();
  await watcher.patch('/me', { notifyByMessage: false });
  const socket = await watcher.connect();

  await place.addSlot();
  await socket.notification('seatOpened');
  await relayAfter(server, 5 * SECOND);
  assert.deepEqual(server.sent, []);
});

test('each switch silences its own kind alone', async (t) => {
  const { place } = await startWithRestaurant(t);
  const { holder, booking } = await place.fullSlot({ time: '12:00' });
  await holder.post('/alerts', place.alert());
  await holder.patch('/me', { notifyBookings: false });
  const socket = await holder.connect();

  await place.staff.post(`/bookings/${booking.id}/cancel`);
  await place.addSlot();
  const kinds = (await socket.notifications()).map(({ kind }) => kind);
  assert.deepEqual(kinds, ['seatOpened']);
});
