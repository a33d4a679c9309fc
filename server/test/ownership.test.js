import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '../src/features/index.js';
import { clientOf } from './support/client.js';
import { FRIDAY, isoAt, startServer, startWithRestaurant } from './support/server.js';

async function assertAllRefused(people, calls) {
  for (const [who, person] of Object.entries(people)) {
    for (const [call, body] of calls) {
      const outcome = await person.refused(...call.split(' '), body);
      assert.match(outcome, /^(403 forbidden|404 not_found)$/, `${who}: ${call}`);
    }
  }
}

const outsidersOf = async (server) => ({
  'a stranger': await server.diner(),
  "another restaurant's staff": (await server.restaurant()).staff,
  'an operator': await server.operator(),
});

test('every call but health, sign-in, photos and the checkout page needs a sign-in', async (t) => {
  const server = await startServer(t);
  const isOpen = (path) =>
    /^\/(health|auth\/codes|auth\/sessions)$|^\/(photos|checkout)\//.test(path);
  for (const [method, path] of routes.map(({ call }) => call.split(' '))) {
    if (isOpen(path)) continue;
    for (const client of [server.stranger, clientOf(server.url, 'not-a-token')]) {
      const outcome = await client.refused(method, path.replaceAll(':', ''));
      assert.equal(outcome, '401 unauthorized', `${method} ${path}`);
    }
  }
});

test('a booking is closed to all but its diner and its restaurant, and only staff mark it', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const { holder, booking } = await place.fullSlot();
  const path = `/bookings/${booking.id}`;
  const marks = [[`POST ${path}/visit`], [`POST ${path}/no-show`]];

  await assertAllRefused(await outsidersOf(server), [[`GET ${path}`], [`POST ${path}/cancel`]]);
  server.clock.set(FRIDAY, '19:30');
  await assertAllRefused({ ...(await outsidersOf(server)), 'its diner': holder }, marks);
  assert.deepEqual(await place.staff.get(path), booking);
});

test('an alert is closed to all but its diner', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const watcher = await place.watcher();
  const path = `/alerts/${watcher.alert.id}`;
  await assertAllRefused({ ...(await outsidersOf(server)), 'its restaurant': place.staff }, [
    [`GET ${path}`],
    [`POST ${path}/cancel`],
    [`POST ${path}/renew`],
  ]);
  assert.equal(await watcher.state(), 'active');
});

test("a restaurant's schedule is closed to all but its own staff", async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const slot = await place.addSlot();
  const before = await place.grid();
  const path = `/restaurants/${place.id}`;
  const seating = { capacitySeats: 9, tableType: 'bar' };
  const weekly = { from: FRIDAY, until: FRIDAY, weekdays: [5], times: ['18:00'] };

  await assertAllRefused(await outsidersOf(server), [
    [`GET ${path}/schedule?date=${FRIDAY}`],
    [`GET ${path}/bookings?date=${FRIDAY}`],
    [`GET ${path}/blocked-dates`],
    [`PUT ${path}/blocked-dates/${FRIDAY}`],
    [`DELETE ${path}/blocked-dates/${FRIDAY}`],
    [`POST ${path}/slots`, { start: isoAt(FRIDAY, '18:00'), ...seating }],
    [`POST ${path}/slots/recurring`, { ...weekly, ...seating }],
    [`PATCH /slots/${slot.id}`, seating],
    [`DELETE /slots/${slot.id}`],
  ]);
  assert.deepEqual(await place.grid(), before);
});

test('a role never comes from the client, so only an operator approves', async (t) => {
  const server = await startServer(t);
  const place = await server.restaurant({ approved: false });
  const diner = await server.diner();

  const me = await diner.patch('/me', { role: 'operator', restaurantId: place.id });
  assert.deepEqual([me.role, me.restaurantId], ['diner', null]);
  await assertAllRefused({ diner, staff: place.staff }, [
    [`POST /restaurants/${place.id}/approve`],
  ]);
});
