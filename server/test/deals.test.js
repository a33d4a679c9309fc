import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TICKET_LIMITS } from '#rules/tickets.js';
import { FRIDAY, setStatus, startWithRestaurant, times } from './support/server.js';
import { addDeal, addProgram, DEAL, SELLING, tryToRedeem } from './support/tickets.js';

const listed = async (diner, query = '') =>
  (await diner.get(`/deals${query}`)).items.map(({ id }) => id);

test('a deal shows its restaurant, program, both prices and validity', async (t) => {
  const { server, place } = await startWithRestaurant(t, SELLING);
  const { id } = await addDeal(place, { priceKrw: '６3,000' });

  const deal = await (await server.diner()).get(`/deals/${id}`);

  assert.deepEqual({ ...deal, ...DEAL, onSale: true }, deal);
  assert.deepEqual([deal.restaurant.name, deal.program.name], ['Sushi Haneul', 'Lunch omakase']);
});

test('a bad deal is refused with the field at fault', async (t) => {
  const { server, place } = await startWithRestaurant(t, SELLING);
  const { id: programId } = await addProgram(place);
  const foreign = await addProgram(await server.restaurant());
  const removed = await addProgram(place, 'Last season');
  await place.staff.delete(`/programs/${removed.id}`);

  for (const [field, changes] of [
    ['priceKrw', { priceKrw: DEAL.originalKrw }],
    ['priceKrw', { priceKrw: 100.5 }],
    ['stock', { stock: -1 }],
    ['validTo', { validFrom: '2030-01-12' }],
    ['validTo', { validFrom: '2030-01-01', validTo: '2030-01-06' }],
    ['validTo', { validTo: '2030-02-30' }],
    ['programId', { programId: foreign.id }],
    ['programId', { programId: removed.id }],
  ]) {
    const input = { ...DEAL, programId, ...changes };
    const { status, body } = await place.staff.call(
      'POST',
      `/restaurants/${place.id}/deals`,
      input,
    );
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  }
});

test("only a restaurant's own staff add, stop or count its deals", async (t) => {
  const { server, place } = await startWithRestaurant(t, SELLING);
  const { id } = await addDeal(place);
  const path = `/restaurants/${place.id}/deals`;

  for (const other of [await server.diner(), (await server.restaurant()).staff]) {
    assert.equal(await other.refused('POST', path, DEAL), '403 forbidden');
    assert.equal(await other.refused('GET', path), '403 forbidden');
    assert.equal(await other.refused('POST', `/deals/${id}/stop`), '403 forbidden');
  }
});

test('deals are listed newest first, in pages, and sold-out ones stay', async (t) => {
  const { server, place } = await startWithRestaurant(t, SELLING);
  const diner = await server.diner();
  const [first, soldOut] = [await addDeal(place), await addDeal(place, { stock: 0 })];
  const elsewhere = await addDeal(await server.restaurant());

  const { nextCursor } = await diner.get('/deals?limit=2');

  assert.deepEqual(await listed(diner), [elsewhere.id, soldOut.id, first.id]);
  assert.deepEqual(await listed(diner, `?cursor=${nextCursor}`), [first.id]);
  assert.deepEqual(await listed(diner, `?restaurantId=${place.id}`), [soldOut.id, first.id]);
});

test('a deal is sold through the whole of its last Korean day, and not after', async (t) => {
  const { server, place } = await startWithRestaurant(t, SELLING);
  const [deal, diner] = [await addDeal(place), await server.diner()];

  server.clock.set(FRIDAY, '23:59');
  assert.equal((await deal.buy(diner)).state, 'paid');
  server.clock.set('2030-01-12', '00:00');
  assert.equal(await deal.tryToHold(diner), '409 deal_ended');
  assert.deepEqual(await listed(diner), []);
});

test('a stopped deal sells no more, and its paid tickets still work', async (t) => {
  const { server, place } = await startWithRestaurant(t, SELLING);
  const [deal, diner] = [await addDeal(place), await server.diner()];
  const { code } = await deal.buy(diner);

  await place.staff.post(`/deals/${deal.id}/stop`);

  assert.equal(await deal.tryToHold(diner), '409 deal_ended');
  assert.equal(await tryToRedeem(place.staff, code), '200');
  const [{ stock, sold, redeemed }] = (await place.staff.get(`/restaurants/${place.id}/deals`))
    .items;
  assert.deepEqual({ stock, sold, redeemed }, { stock: 2, sold: 1, redeemed: 1 });
});

test('a restaurant that is not live sells nothing, but its tickets can be refunded', async (t) => {
  const { server, place } = await startWithRestaurant(t, SELLING);
  const [deal, diner] = [await addDeal(place), await server.diner()];
  const ticket = await deal.buy(diner);
  const unapproved = await addDeal(await server.restaurant({ approved: false }));

  await setStatus(server, place, 'hidden');

  assert.deepEqual(await listed(diner), []);
  assert.equal(await deal.tryToHold(diner), '409 restaurant_unavailable');
  assert.equal(await unapproved.tryToHold(diner), '404 not_found');
  assert.equal((await diner.post(`/purchases/${ticket.id}/refund`)).state, 'refunded');
});

test('a server with no payments set lists and sells nothing, and tells its staff', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const [deal, diner] = [await addDeal(place), await server.diner()];

  assert.deepEqual(await listed(diner), []);
  assert.equal(await deal.tryToHold(diner), '409 payments_off');
  assert.equal((await place.staff.get(`/restaurants/${place.id}/deals`)).selling, false);
});

test('open deals are limited, and stopping one makes room', async (t) => {
  const { place } = await startWithRestaurant(t, SELLING);
  const input = { ...DEAL, programId: (await addProgram(place)).id };
  const path = `/restaurants/${place.id}/deals`;
  const [first] = await times(TICKET_LIMITS.openDeals, () => place.staff.post(path, input));

  assert.equal(await place.staff.refused('POST', path, input), '409 deal_limit');
  await place.staff.post(`/deals/${first.id}/stop`);
  assert.equal(await place.staff.refused('POST', path, input), '201');
});

test('a sold ticket keeps its program when that is renamed, then deleted', async (t) => {
  const { server, place } = await startWithRestaurant(t, SELLING);
  const [deal, diner] = [await addDeal(place), await server.diner()];
  const { id, code, program } = await deal.buy(diner);
  assert.equal(program.name, 'Lunch omakase');

  await place.staff.patch(`/programs/${program.id}`, { name: 'Soup', description: 'One bowl.' });
  assert.equal((await diner.get(`/deals/${deal.id}`)).program.name, 'Soup');
  await place.staff.delete(`/programs/${program.id}`);

  assert.deepEqual((await diner.get(`/purchases/${id}`)).program, program);
  assert.deepEqual((await place.staff.post('/redemptions', { code })).program, program);
});
