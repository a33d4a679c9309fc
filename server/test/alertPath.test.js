import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRIDAY, startServer } from './support/server.js';

test('a diner who finds a slot full sets an alert, hears of the cancellation and books', async (t) => {
  const server = await startServer(t);
  const place = await server.restaurant();
  const { slot, cancel } = await place.fullSlot();
  const diner = await server.diner();
  const socket = await diner.connect();

  const attempt = await diner.call('POST', '/bookings', { slotId: slot.id, partySize: 2 });
  assert.deepEqual(
    [attempt.status, attempt.body],
    [409, { code: 'just_taken', message: 'Just taken' }],
  );
  const alert = await diner.post('/alerts', place.alert());
  assert.deepEqual([alert.state, alert.openSlots], ['active', []]);

  assert.equal((await cancel()).alerted, 1);
  const { id, ...push } = await socket.notification('seatOpened');
  assert.ok(id);
  assert.deepEqual(push, {
    type: 'notification',
    kind: 'seatOpened',
    restaurantId: place.id,
    restaurantName: 'Sushi Haneul',
    slotId: slot.id,
    start: `${FRIDAY}T10:00:00.000Z`,
    tableType: 'hall',
    seat: 'free',
    alertId: alert.id,
    partySize: 2,
  });

  await diner.post('/bookings', { slotId: push.slotId, partySize: push.partySize });
  const plans = await diner.get('/me/plans');
  assert.deepEqual(
    plans.bookings.map(({ state }) => state),
    ['confirmed'],
  );
  assert.deepEqual(
    plans.alerts.map(({ state, seat }) => [state, seat]),
    [['fired', 'booked']],
  );
});

test('a push missed while disconnected is sent on each connection until it is acknowledged', async (t) => {
  const server = await startServer(t);
  const place = await server.restaurant();
  const { cancel } = await place.fullSlot();
  const diner = await server.diner();
  await diner.post('/alerts', place.alert());
  await cancel();

  const first = await diner.connect();
  const missed = await first.notification('seatOpened');
  await first.close();

  const second = await diner.connect();
  assert.deepEqual(await second.notifications(), [missed]);
  second.send({ type: 'ack', id: missed.id });
  await second.close();

  assert.deepEqual(await (await diner.connect()).notifications(), []);
});
