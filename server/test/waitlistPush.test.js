import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { HOUR, MINUTE, SECOND } from '#rules/koreaTime.js';
import { phone, relayAfter, startPair, times } from './support/server.js';
import { openQueue } from './support/waitlist.js';

async function start(t, waiting) {
  const pair = await startPair(t, { env: { PUBLIC_URL: 'https://binjari.example' } });
  const queue = await openQueue(pair.server, { waiting });
  for (const party of queue.parties) await party.register();
  return { ...pair, queue };
}

const kindsFor = async (party) => (await party.waiting()).map(({ kind }) => kind);

test('the called diner alone is told, on whichever server, and again when skipped', async (t) => {
  const { server, other, queue } = await start(t, 2);
  const [diner, second] = queue.parties;
  const socket = await other.as(diner).connect();
  await queue.callNext();
  const { restaurantId, entryId } = await socket.notification('waitlistCalled');
  assert.deepEqual([restaurantId, entryId], [queue.id, diner.entry.id]);

  server.clock.advance(10 * MINUTE);
  await queue.skip(diner);
  await socket.notification('waitlistSkipped');
  assert.deepEqual(await kindsFor(diner), ['waitlistSkipped']);
  assert.deepEqual(await kindsFor(second), []);
});

test('a call that nobody has seen after five seconds goes once by text or e-mail', async (t) => {
  const { server, queue } = await start(t, 1);
  const korean = await queue.join(await server.diner({ contact: phone(), language: 'ko' }));
  await korean.register();
  await times(2, queue.callNext);

  await relayAfter(server, 5 * SECOND);
  await relayAfter(server, HOUR);
  const [text, mail, ...others] = server.sent;
  assert.deepEqual([text.to, mail.to, others], [korean.contact, queue.parties[0].contact, []]);
  assert.match(text.text, /Sushi Haneul 2명 입장할 차례예요/);
  assert.ok(text.text.endsWith(` https://binjari.example${korean.url}`));
  assert.equal(mail.subject, "It's your turn at Sushi Haneul");
});

const ENDINGS = {
  'the party is seated': (queue, diner) => queue.seat(diner),
  'the diner leaves': (_queue, diner) => diner.leave(),
  'the diner turns waitlist notifications off': (_queue, diner) =>
    diner.patch('/me', { notifyWaitlist: false }),
};

for (const [ending, happen] of Object.entries(ENDINGS)) {
  test(`a call is neither sent again nor relayed once ${ending}`, async (t) => {
    const { server, queue } = await start(t, 1);
    const [diner] = queue.parties;
    await queue.callNext();
    assert.deepEqual(await kindsFor(diner), ['waitlistCalled']);

    await happen(queue, diner);
    await relayAfter(server, 5 * SECOND);
    assert.deepEqual([await kindsFor(diner), server.sent], [[], []]);
  });
}

test('a diner is told when the restaurant cancels their entry, but not when they do', async (t) => {
  const { queue } = await start(t, 2);
  const [removed, left] = queue.parties;
  assert.equal((await queue.staff.post(`${removed.url}/cancel`)).cancelledBy, 'restaurant');
  await left.leave();
  assert.deepEqual([await kindsFor(removed), await kindsFor(left)], [['waitlistCancelled'], []]);
});

test('the queue’s feed carries each change, and names nobody', async (t) => {
  const { server, other, queue } = await start(t, 3);
  const socket = await other.as(queue.parties[2]).connect();
  const brings = (waiting, open = true) =>
    socket.frame(({ data }) => isDeepStrictEqual(data, { open, avgSeatMinutes: 10, waiting }));
  socket.send({ type: 'watch', feeds: [`queue:${queue.id}`] });
  await brings([1, 2, 3]);

  await queue.parties[0].postpone(1);
  await brings([2, 2.5, 3]);
  await queue.callNext();
  await brings([2.5, 3]);
  await queue.setOpen(false);
  await brings([2.5, 3], false);
  server.clock.advance(12 * HOUR);
  await server.runJob('sweepLapsed');
  await brings([], false);
});
