import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRIDAY, startWithRestaurant, tally, times, TODAY } from './support/server.js';

test('an alert may be set for a date without slots, and reads back as it was set', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const diner = await server.diner();
  const wanted = place.alert({ timeFrom: '23:00', timeTo: '01:00', tableType: 'bar' });

  const { status, body } = await diner.call('POST', '/alerts', wanted);
  const { openSlots, ...alert } = body;
  assert.deepEqual([status, openSlots], [201, []]);
  assert.deepEqual(alert, { ...alert, ...wanted, state: 'active', slot: null, seat: null });
  assert.deepEqual((await diner.get('/me/plans')).alerts, [alert]);
});

test('a seat that frees while the sheet is open is offered in the answer, and the alert is saved', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const { slot, cancel } = await place.fullSlot();
  const diner = await server.diner();
  await diner.book(await place.addSlot({ time: '18:00' }), 1);
  await place.addSlot({ time: '18:30', seats: 1 });
  await place.addSlot({ time: '19:30', tableType: 'bar' });
  await place.addSlot({ time: '20:01' });
  await cancel();

  const { state, openSlots } = await diner.post('/alerts', place.alert({ tableType: 'hall' }));
  assert.deepEqual([state, openSlots.map(({ id }) => id)], ['active', [slot.id]]);
});

test('a window that has ended is refused, and one that has only begun is not', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const diner = await server.diner();
  const set = (date, timeFrom, timeTo) =>
    diner.refused('POST', '/alerts', place.alert({ date, timeFrom, timeTo }));

  assert.equal(await set(TODAY, '10:00', '11:59'), '400 window_ended');
  assert.equal(await set(TODAY, '10:00', '12:01'), '201');
  assert.equal(await set('2030-01-06', '23:00', '13:00'), '201');
});

test('an alert past its window reads as expired at once, with no sweep', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const watcher = await place.watcher();
  server.clock.set(FRIDAY, '20:00');
  assert.equal(await watcher.state(), 'active');
  server.clock.advance(1);
  assert.equal(await watcher.state(), 'expired');
  assert.equal((await watcher.get('/me/plans')).alerts[0].state, 'expired');
  assert.equal(
    await watcher.refused('POST', `/alerts/${watcher.alert.id}/cancel`),
    '409 wrong_state',
  );
});

test('the same alert set many times at once, however it is typed, is one alert', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const diner = await server.diner();
  const spellings = [{}, { tableType: null }, { partySize: '２' }, { timeFrom: ' １８：００ ' }];

  const answers = await Promise.all(
    spellings.map((typed) => diner.call('POST', '/alerts', place.alert(typed))),
  );
  assert.deepEqual(tally(answers.map(({ status }) => status)), { 200: 3, 201: 1 });
  assert.equal(new Set(answers.map(({ body }) => body.id)).size, 1);
});

test('a diner has 20 active alerts at most, and one that ends makes room', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const [diner, elsewhere] = [await server.diner(), await server.restaurant()];
  const set = (where, changes) => diner.refused('POST', '/alerts', where.alert(changes));
  await set(place, { date: TODAY });

  const outcomes = await times(24, (n) =>
    set(n % 2 ? place : elsewhere, { timeTo: `21:${10 + n}` }),
  );
  assert.deepEqual(tally(outcomes), { 201: 19, '409 alert_limit': 5 });
  assert.equal(await set(place, { date: TODAY }), '200');

  server.clock.set(TODAY, '20:01');
  assert.equal(await set(place, { partySize: 3 }), '201');
  assert.equal(await set(place, { partySize: 4 }), '409 alert_limit');
  const [newest] = (await diner.get('/me/plans')).alerts;
  await diner.post(`/alerts/${newest.id}/cancel`);
  assert.equal(await set(place, { partySize: 4 }), '201');
});

test('a fired alert stays fired and says, live, what became of its seat', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const { slot, cancel } = await place.fullSlot();
  const [watcher, rival] = [await place.watcher(), await server.diner()];
  const path = `/alerts/${watcher.alert.id}`;
  const seat = async () => (await watcher.get(path)).seat;
  const friday = `/restaurants/${place.id}/blocked-dates/${FRIDAY}`;

  await cancel();
  assert.equal(await seat(), 'free');
  const rivalBooking = await rival.book(slot, 3);
  assert.equal(await seat(), 'taken');
  await rival.cancel(rivalBooking);
  await place.staff.put(friday);
  assert.equal(await seat(), 'taken');
  await place.staff.delete(friday);
  const booking = await watcher.book(slot);
  assert.equal(await seat(), 'booked');
  await watcher.cancel(booking);
  server.clock.set(FRIDAY, '21:00');
  assert.equal(await seat(), 'started');
  assert.equal(await watcher.refused('POST', `${path}/cancel`), '409 wrong_state');
  assert.equal(await watcher.state(), 'fired');
});

test('a diner who lost the race is watching again in one call, and hears of the next seat', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const { slot, cancel } = await place.fullSlot();
  const [watcher, rival] = [await place.watcher({ tableType: 'hall' }), await server.diner()];
  await cancel();
  const booking = await rival.book(slot, 4);

  const renewed = await watcher.post(`/alerts/${watcher.alert.id}/renew`);
  assert.deepEqual({ ...renewed, id: watcher.alert.id }, watcher.alert);
  await rival.cancel(booking);
  assert.deepEqual(
    (await watcher.waiting()).map(({ alertId }) => alertId),
    [watcher.alert.id, renewed.id],
  );
});

test('cancelling an alert twice gives the same answer', async (t) => {
  const { place } = await startWithRestaurant(t);
  const watcher = await place.watcher();
  const cancel = () => watcher.post(`/alerts/${watcher.alert.id}/cancel`);
  const first = await cancel();
  assert.equal(first.state, 'cancelled');
  assert.deepEqual(await cancel(), first);
});
