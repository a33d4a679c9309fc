import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COLLECTION_LIMITS } from '#rules/restaurants.js';
import { startServer, startWithRestaurant, tally, times } from './support/server.js';

const idsOf = (things) => things.map(({ id }) => id);
const forADate = (...places) => ({ title: 'Two', purpose: 'date', restaurantIds: idsOf(places) });

test('Approvals lists each status oldest first, in pages, and by part of a name', async (t) => {
  const { server, place: live } = await startWithRestaurant(t);
  const operator = await server.operator();
  const first = await server.restaurant({ approved: false, name: '100% Noodle' });
  const second = await server.restaurant({ approved: false, name: '1000 국수' });
  const listed = async (query) => idsOf((await operator.get(`/approvals?${query}`)).items);
  const { nextCursor } = await operator.get('/approvals?limit=1');

  assert.deepEqual(await listed(''), [first.id, second.id]);
  assert.deepEqual(await listed(`cursor=${nextCursor}`), [second.id]);
  assert.deepEqual(await listed('status=live'), [live.id]);
  assert.deepEqual(await listed('q=NOODLE'), [first.id]);
  assert.deepEqual(await listed('q=100%25'), [first.id]);
  assert.deepEqual(await listed(`q=${'국수'.normalize('NFD')}`), [second.id]);
});

for (const status of ['pending', 'live']) {
  test(`an operator finds a ${status} restaurant by its name in any case or width, page by page`, async (t) => {
    const server = await startServer(t);
    const operator = await server.operator();
    const add = (name) => server.restaurant({ approved: status === 'live', name });
    const [first, , second] = [await add('CAFÉ 21'), await add('Cafe'), await add('Ｃａｆé ２１')];
    const page = (query) => operator.get(`/approvals?status=${status}&q=café ２1&limit=1&${query}`);

    const { items, nextCursor } = await page('');
    assert.deepEqual(idsOf(items), [first.id]);
    const rest = await page(`cursor=${nextCursor}`);
    assert.deepEqual([idsOf(rest.items), rest.nextCursor], [[second.id], null]);
  });
}

test('a seat freed while a restaurant is hidden alerts its watchers on restoring, once', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const operator = await server.operator();
  const { slot, cancel } = await place.fullSlot();
  const watcher = await place.watcher();

  assert.equal((await operator.post(`/restaurants/${place.id}/hide`)).status, 'hidden');
  await cancel();
  assert.equal(await watcher.state(), 'active');

  await times(2, () => operator.post(`/restaurants/${place.id}/restore`));
  assert.equal(await watcher.state(), 'fired');
  assert.deepEqual(
    (await watcher.waiting()).map(({ kind, slotId }) => [kind, slotId]),
    [['seatOpened', slot.id]],
  );
});

test('a restaurant whose account is deleted cannot be restored', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const operator = await server.operator();
  await place.staff.delete('/me');
  assert.equal(await operator.refused('POST', `/restaurants/${place.id}/restore`), '409 no_staff');
});

test("diners get a collection's live restaurants only, in the operator's order", async (t) => {
  const server = await startServer(t);
  const [operator, diner] = [await server.operator(), await server.diner()];
  const [first, second, hidden] = await times(3, () => server.restaurant());
  const pending = await server.restaurant({ approved: false });
  await operator.post('/collections', forADate(second, pending, hidden, first));
  await operator.post('/collections', forADate(pending, hidden));
  await operator.post(`/restaurants/${hidden.id}/hide`);

  const { items } = await diner.get('/collections');
  const shown = idsOf([second, first]);
  assert.deepEqual(
    items.map(({ restaurants, restaurantIds }) => [idsOf(restaurants), restaurantIds]),
    [[shown, shown]],
  );
  assert.deepEqual(idsOf((await diner.get('/restaurants')).items).sort(), shown.sort());
  assert.deepEqual(
    (await operator.get('/collections/all')).items[1].restaurants.map(({ status }) => status),
    ['pending', 'hidden'],
  );
});

test('a collection is replaced and deleted, and a refused change keeps it whole', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const operator = await server.operator();
  const path = `/collections/${(await operator.post('/collections', forADate())).id}`;
  const saved = await operator.put(path, { ...forADate(place, place), purpose: '혼밥' });

  assert.deepEqual([saved.purpose, saved.restaurantIds], ['solo', [place.id]]);
  assert.equal(await operator.refused('PUT', path, forADate({ id: 'none' })), '400 invalid_input');
  assert.deepEqual((await operator.get('/collections/all')).items, [saved]);
  await operator.delete(path);
  assert.equal(await operator.refused('PUT', path, forADate()), '404 not_found');
});

test('operators working at once cannot pass the limit of collections', async (t) => {
  const server = await startServer(t);
  const most = COLLECTION_LIMITS.collections;
  const operators = await times(most + 2, server.operator);
  const added = operators.map((operator) => operator.refused('POST', '/collections', forADate()));
  assert.deepEqual(tally(await Promise.all(added)), { 201: most, '409 collection_limit': 2 });
});

test("the operator's calls are closed to diners and staff", async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const calls = [
    'GET /approvals',
    'GET /collections/all',
    'POST /collections',
    'PUT /collections/any',
    'DELETE /collections/any',
    ...['approve', 'hide', 'restore'].map((action) => `POST /restaurants/${place.id}/${action}`),
  ];
  for (const person of [place.staff, await server.diner()]) {
    for (const call of calls) {
      assert.equal(await person.refused(...call.split(' ')), '403 forbidden', call);
    }
  }
});
