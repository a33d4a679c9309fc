// Each race is run across two servers on PostgreSQL, and within one on SQLite.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startPair, tally, times } from './support/server.js';
import { openQueue } from './support/waitlist.js';

async function start(t, waiting) {
  const { server, other } = await startPair(t);
  const queue = await openQueue(server, { waiting });
  return { server, queue, via: (n, person) => [server, other][n % 2].as(person) };
}

test('two hosts who call next at once call different parties, from the front', async (t) => {
  const { server, queue, via } = await start(t, 20);
  const hosts = [queue.staff, await server.diner({ contact: queue.staff.contact })];
  for (let round = 0; round < 10; round++) {
    const called = await times(2, (n) => via(n, hosts[n]).post(`${queue.path}/call-next`));
    assert.deepEqual(
      new Set(called.map(({ id }) => id)),
      new Set(queue.parties.splice(0, 2).map(({ entry }) => entry.id)),
    );
  }
});

test('of four joins at once by one diner, three win at four restaurants and one at the same', async (t) => {
  const { server, via } = await start(t);
  const queues = await times(4, () => openQueue(server));
  for (let round = 0; round < 10; round++) {
    const [greedy, hasty] = await times(2, () => server.diner());
    const spread = await times(4, (n) => queues[n].tryToJoin(via(n, greedy)));
    assert.deepEqual(tally(spread), { 201: 3, '409 waitlist_limit': 1 });
    const repeated = await times(4, (n) => queues[0].tryToJoin(via(n, hasty)));
    assert.deepEqual(tally(repeated), { 201: 1, '409 already_waiting': 3 });
  }
});

test('diners who join at once, then postpone at once, each have a place of their own', async (t) => {
  const { server, queue, via } = await start(t);
  const everyPlace = new Set(Array(20).keys());
  const parties = await times(20, async (n) => queue.join(via(n, await server.diner())));
  assert.deepEqual(new Set(parties.map(({ entry }) => entry.position)), everyPlace);

  await times(40, (n) => parties[n % 20].postpone(1 + (n % 3)));
  assert.deepEqual(new Set((await queue.entries()).map(({ position }) => position)), everyPlace);
});

test('a party that leaves as it is seated is one or the other, and both sides hear which', async (t) => {
  const { queue, via } = await start(t, 15);
  for (const party of queue.parties) {
    const outcomes = await Promise.all([
      party.refused('POST', `${party.url}/cancel`),
      via(1, queue.staff).refused('POST', `${party.url}/seat`),
    ]);
    assert.deepEqual(tally(outcomes), { 200: 1, '409 entry_ended': 1 });
    assert.equal((await party.read()).state, outcomes[0] === '200' ? 'cancelled' : 'seated');
  }
});
