import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '#rules/koreaTime.js';
import { rowsOf, setStatus, startServer, times } from './support/server.js';
import { openQueue } from './support/waitlist.js';

async function start(t, options) {
  const server = await startServer(t);
  return { server, queue: await openQueue(server, options) };
}

const placeOf = ({ position, estimateMinutes }) => [position, estimateMinutes];

test('a diner who joins behind five is at position 5, at ten minutes a party unless staff set it', async (t) => {
  const { server, queue } = await start(t, { waiting: 5 });
  const diner = await queue.join(undefined, { partySize: '４', seating: 'terrace' });
  assert.deepEqual(placeOf(diner.entry), [5, 50]);
  assert.deepEqual([diner.entry.partySize, diner.entry.seating], [4, 'terrace']);
  assert.deepEqual((await diner.get('/me/plans')).waitlistEntries, [diner.entry]);

  const slow = await openQueue(server, { waiting: 2, avgSeatMinutes: 25 });
  assert.deepEqual(placeOf((await slow.join()).entry), [2, 50]);
});

test('a closed queue and a hidden restaurant take no joins, and keep those who wait', async (t) => {
  const { server, queue } = await start(t, { waiting: 2 });
  const late = await server.diner();
  assert.equal((await queue.setOpen(false)).open, false);
  assert.equal(await queue.tryToJoin(late), '409 waitlist_closed');
  assert.equal((await queue.callNext()).id, queue.parties[0].entry.id);

  await queue.setOpen(true);
  await setStatus(server, queue, 'hidden');
  assert.equal(await queue.tryToJoin(late), '409 restaurant_unavailable');
  assert.equal((await queue.parties[1].leave()).state, 'cancelled');
});

test('a called entry counts toward the limits of one and three, but toward nobody’s position', async (t) => {
  const { server, queue } = await start(t, { waiting: 2 });
  const [diner, second] = queue.parties;
  const others = await times(3, () => openQueue(server));
  await queue.callNext();
  assert.deepEqual(placeOf(await second.read()), [0, 0]);
  assert.deepEqual(placeOf(await diner.read()), [null, null]);

  assert.equal(await queue.tryToJoin(diner), '409 already_waiting');
  for (const other of others.slice(1)) await other.join(diner);
  assert.equal(await others[0].tryToJoin(diner), '409 waitlist_limit');
  await queue.seat(diner);
  assert.equal(await others[0].tryToJoin(diner), '201');
});

test('a diner postpones twice, even while last, but not a third time nor once called', async (t) => {
  const { queue } = await start(t, { waiting: 6 });
  const [first, , diner] = queue.parties;
  const tryToPostpone = (party) => party.refused('POST', `${party.url}/postpone`, { places: 1 });
  assert.equal((await diner.postpone(3)).position, 5);
  const again = await diner.postpone(1);
  assert.deepEqual([again.position, again.postponeCount], [5, 2]);
  assert.equal(await tryToPostpone(diner), '409 postpone_limit');

  await queue.callNext();
  assert.equal(await tryToPostpone(first), '409 already_called');
});

test('seventy parties that each step behind the same one stay in exact order', async (t) => {
  const { queue } = await start(t, { waiting: 72 });
  const [pivot, last] = queue.parties.slice(-2);
  const movers = queue.parties.slice(0, -2);
  for (const [index, mover] of [...movers.entries()].reverse()) {
    assert.equal((await mover.postpone(1)).position, index + 1);
  }
  assert.deepEqual(
    (await queue.entries()).map(({ id }) => id),
    [pivot, ...movers, last].map(({ entry }) => entry.id),
  );
});

test('staff seat a waiting or a called party, and skip one only ten minutes after its call', async (t) => {
  const { server, queue } = await start(t, { waiting: 3 });
  const [late, punctual, walkedUp] = queue.parties;
  const tryToSkip = ({ url }) => queue.staff.refused('POST', `${url}/skip`);
  await times(2, queue.callNext);

  server.clock.advance(10 * MINUTE - 1);
  assert.equal(await tryToSkip(late), '409 too_early_to_skip');
  server.clock.advance(1);
  assert.equal(await tryToSkip(walkedUp), '409 too_early_to_skip');
  assert.equal((await queue.skip(late)).state, 'skipped');
  for (const party of [punctual, walkedUp]) assert.equal((await queue.seat(party)).state, 'seated');

  assert.equal(await queue.staff.refused('POST', `${late.url}/seat`), '409 entry_ended');
  assert.equal(await punctual.refused('POST', `${punctual.url}/cancel`), '409 entry_ended');
  assert.equal(await queue.staff.refused('POST', `${queue.path}/call-next`), '409 queue_empty');
});

test('cancelling twice answers the same', async (t) => {
  const [diner] = (await start(t, { waiting: 1 })).queue.parties;
  assert.deepEqual(await diner.leave(), await diner.leave());
});

test('twelve hours after joining an entry is cancelled at once, and a sweep changes no answer', async (t) => {
  const { server, queue } = await start(t, { waiting: 2 });
  const [called, diner] = queue.parties;
  const others = await times(3, () => openQueue(server));
  for (const other of others.slice(1)) await other.join(diner);
  await queue.callNext();
  server.clock.advance(12 * HOUR - 1);
  const fresh = await queue.join();
  assert.equal(fresh.entry.position, 1);

  server.clock.advance(1);
  const lapsed = await called.read();
  assert.deepEqual([lapsed.state, lapsed.cancelledBy], ['cancelled', 'clock']);
  assert.deepEqual(await called.waiting(), []);
  assert.equal(await queue.staff.refused('POST', `${called.url}/seat`), '409 entry_ended');
  assert.equal((await fresh.read()).position, 0);
  assert.equal((await queue.entries()).length, 1);
  assert.equal((await queue.join(diner)).entry.position, 1);
  assert.equal(await others[0].tryToJoin(diner), '201');

  await server.runJob('sweepLapsed');
  assert.deepEqual(await called.read(), lapsed);
  const stored = await rowsOf(server, 'waitlistEntries');
  assert.equal(stored.filter(({ endedAt }) => !endedAt).length, 3);
});

test('an entry is its diner’s to postpone, its restaurant’s to seat, and unknown to anyone else', async (t) => {
  const { server, queue } = await start(t, { waiting: 1 });
  const [diner] = queue.parties;
  const rival = (await server.restaurant()).staff;
  const attempt = (person, action) =>
    person.refused(
      'POST',
      `${diner.url}/${action}`,
      action === 'postpone' ? { places: 1 } : undefined,
    );

  assert.equal(await rival.refused('GET', diner.url), '404 not_found');
  for (const action of ['postpone', 'cancel', 'seat', 'skip']) {
    assert.equal(await attempt(rival, action), '404 not_found');
  }
  assert.equal(await attempt(queue.staff, 'postpone'), '403 forbidden');
  assert.equal(await attempt(diner, 'seat'), '403 forbidden');
  assert.equal(await attempt(diner, 'skip'), '403 forbidden');
  for (const person of [diner, rival]) {
    assert.equal(await person.refused('PUT', queue.path, { open: false }), '403 forbidden');
    assert.equal(await person.refused('POST', `${queue.path}/call-next`), '403 forbidden');
    assert.equal(await person.refused('GET', `${queue.path}/entries`), '403 forbidden');
  }
  assert.deepEqual(await diner.read(), diner.entry);
});

test('bad input names its field and uses up nothing', async (t) => {
  const { queue } = await start(t, { waiting: 1 });
  const [diner] = queue.parties;
  const faultsOf = async (...call) => Object.keys((await diner.call('POST', ...call)).body.fields);
  for (const places of [0, 4, 1.5, 'two', null]) {
    assert.deepEqual(await faultsOf(`${diner.url}/postpone`, { places }), ['places']);
  }
  const request = queue.request({ partySize: 21, seating: 'roof' });
  assert.deepEqual(await faultsOf('/waitlist-entries', request), ['partySize', 'seating']);
  assert.equal((await diner.read()).postponeCount, 0);
});

test('the hosts’ list comes in pages, called parties first', async (t) => {
  const { queue } = await start(t, { waiting: 4 });
  await queue.parties[0].postpone(1);
  await queue.callNext();
  const page = (cursor) => queue.staff.get(`${queue.path}/entries?limit=2${cursor}`);
  const first = await page('');
  const second = await page(`&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id, position }) => [id, position]),
    [1, 0, 2, 3].map((n, row) => [queue.parties[n].entry.id, row === 0 ? null : row - 1]),
  );
  assert.equal(second.nextCursor, null);
});
