import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FRIDAY,
  RESTAURANT,
  setStatus,
  startServer,
  startWithRestaurant,
  tally,
  times,
} from './support/server.js';

async function whatADinerGets(server, place, slot) {
  const diner = await server.diner();
  return {
    listed: (await diner.get('/restaurants')).items.some(({ id }) => id === place.id),
    page: await diner.refused('GET', `/restaurants/${place.id}`),
    grid: await diner.refused('GET', `/restaurants/${place.id}/slots?date=${FRIDAY}`),
    booking: await diner.tryToBook(slot),
    alert: await diner.refused('POST', '/alerts', place.alert()),
  };
}

const UNSEEN = {
  listed: false,
  page: '404 not_found',
  grid: '404 not_found',
  booking: '409 slot_unavailable',
};

test('whoever submits a restaurant becomes its staff, and diners see it only once approved', async (t) => {
  const server = await startServer(t);
  const place = await server.restaurant({ approved: false, status: 'live' });
  const slot = await place.addSlot();
  const { role, restaurantId } = await place.staff.get('/me');

  assert.deepEqual([role, restaurantId], ['staff', place.id]);
  assert.equal((await place.staff.get(`/restaurants/${place.id}`)).status, 'pending');
  assert.deepEqual(await whatADinerGets(server, place, slot), {
    ...UNSEEN,
    alert: '404 not_found',
  });

  await (await server.operator()).post(`/restaurants/${place.id}/approve`);
  assert.deepEqual(await whatADinerGets(server, place, slot), {
    listed: true,
    page: '200',
    grid: '200',
    booking: '201',
    alert: '201',
  });
});

test('a hidden restaurant takes nothing new, and its plans stay visible and cancellable', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const slot = await place.addSlot();
  const diner = await place.watcher();
  const booking = await diner.book(slot);
  await setStatus(server, place, 'hidden');

  assert.deepEqual(await whatADinerGets(server, place, slot), {
    ...UNSEEN,
    alert: '409 restaurant_unavailable',
  });
  const { bookings, alerts } = await diner.get('/me/plans');
  assert.deepEqual([bookings.length, alerts.length], [1, 1]);
  assert.equal((await diner.cancel(booking)).state, 'cancelled');
  assert.equal((await diner.post(`/alerts/${diner.alert.id}/cancel`)).state, 'cancelled');
});

test('a user has one restaurant at most, and an operator none', async (t) => {
  const server = await startServer(t);
  const submit = (user) => user.refused('POST', '/restaurants', RESTAURANT);
  const diner = await server.diner();
  assert.deepEqual(tally(await times(3, () => submit(diner))), { 201: 1, '409 already_staff': 2 });
  assert.equal(await submit(await server.operator()), '409 operator_cannot_own');
});

test('hosts share one account on several devices, and staff and operators can dine', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const slot = await (await server.restaurant()).addSlot();
  const tablet = await server.diner({ contact: place.staff.contact });

  assert.equal(
    await tablet.refused('PUT', `/restaurants/${place.id}/blocked-dates/${FRIDAY}`),
    '204',
  );
  assert.equal(await place.staff.tryToBook(slot), '201');
  assert.equal(await (await server.operator()).tryToBook(slot), '201');
});

test('a profile reads back as it was given, with a break and hours past midnight', async (t) => {
  const server = await startServer(t);
  const profile = {
    name: `O'Neul "100%" <b>; --`,
    valet: true,
    bestDishes: [{ name: '참치 뱃살', priceKrw: 18_000 }],
    hours: [
      { day: 5, open: '11:30', close: '15:00' },
      { day: 5, open: '17:00', close: '02:00' },
    ],
  };
  const { id } = await server.restaurant(profile);
  const page = await (await server.diner()).get(`/restaurants/${id}`);
  assert.deepEqual(page, { ...page, ...RESTAURANT, ...profile });
});

test('the list gives every live restaurant once across its pages', async (t) => {
  const server = await startServer(t);
  const places = await times(5, () => server.restaurant());
  const diner = await server.diner();
  const seen = [];
  for (let query = 'limit=2'; query;) {
    const { items, nextCursor } = await diner.get(`/restaurants?${query}`);
    seen.push(...items.map(({ id }) => id));
    query = nextCursor && `limit=2&cursor=${nextCursor}`;
  }
  assert.deepEqual(seen.sort(), places.map(({ id }) => id).sort());
});
