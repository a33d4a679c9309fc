import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SEARCH_LIMITS } from '#rules/search.js';
import { addListed } from './support/search.js';
import { setStatus, startServer, startWithRestaurant } from './support/server.js';

const savedIds = async (diner) => (await diner.get('/me/saves')).items.map(({ id }) => id);

test('saved restaurants come as whole pages, last saved first, to their diner alone', async (t) => {
  const server = await startServer(t);
  const [diner, other] = [await server.diner(), await server.diner()];
  const [first, second] = await addListed(server, [{ programs: ['Lunch', 'Dinner'] }, {}]);
  for (const { id } of [second, first, first]) {
    await diner.put(`/me/saves/${id}`);
    server.clock.advance(1000);
  }
  const pages = [first, second].map(({ id }) => diner.get(`/restaurants/${id}`));
  assert.deepEqual((await diner.get('/me/saves')).items, await Promise.all(pages));
  assert.deepEqual(await savedIds(other), []);

  await other.delete(`/me/saves/${second.id}`);
  await diner.delete(`/me/saves/${first.id}`);
  assert.deepEqual(await savedIds(diner), [second.id]);
});

test('a hidden restaurant cannot be saved, and leaves the list until it is back', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const diner = await server.diner();
  await diner.put(`/me/saves/${place.id}`);
  await setStatus(server, place, 'hidden');
  assert.deepEqual(await savedIds(diner), []);
  assert.equal(await diner.refused('PUT', `/me/saves/${place.id}`), '404 not_found');
  await setStatus(server, place, 'live');
  assert.deepEqual(await savedIds(diner), [place.id]);
});

test('one save past the limit is refused, and a repeat is not', async (t) => {
  const server = await startServer(t);
  const diner = await server.diner();
  const [extra, ...kept] = await addListed(server, Array(SEARCH_LIMITS.saved + 1).fill({}));
  await Promise.all(kept.map(({ id }) => diner.put(`/me/saves/${id}`)));
  assert.equal(await diner.refused('PUT', `/me/saves/${extra.id}`), '409 too_many_saved');
  await diner.put(`/me/saves/${kept[0].id}`);
});
