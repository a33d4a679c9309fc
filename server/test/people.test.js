import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { CONTACT_LIMITS } from '#rules/people.js';
import { FRIDAY, phone, rowsOf, startServer, times } from './support/server.js';

const hashOf = (number) => hash('sha256', number);
const nicknames = ({ items }) => items.map(({ nickname }) => nickname);
const match = (diner, numbers, headers) =>
  diner.post('/contact-matches', { hashes: numbers.map(hashOf) }, headers);

async function startWithPair(t) {
  const server = await startServer(t);
  const mina = await server.diner({ nickname: 'Mina', contact: phone(1) });
  const joon = await server.diner({ nickname: 'Joon', contact: phone(2) });
  return { server, mina, joon };
}

test('a follow shows in both lists and both counts until it is undone', async (t) => {
  const { mina, joon } = await startWithPair(t);
  const profile = { id: joon.id, nickname: 'Joon', avatarUrl: null, followingCount: 0 };

  await times(2, () => mina.post(`/users/${joon.id}/follow`));
  assert.deepEqual(await mina.get(`/users/${joon.id}`), {
    ...profile,
    followed: true,
    followerCount: 1,
  });
  assert.equal((await joon.get(`/users/${mina.id}`)).followingCount, 1);
  assert.deepEqual(nicknames(await joon.get(`/users/${mina.id}/following`)), ['Joon']);
  assert.deepEqual((await joon.get(`/users/${joon.id}/followers`)).items, [
    { id: mina.id, nickname: 'Mina', avatarUrl: null, followed: false },
  ]);

  await times(2, () => mina.delete(`/users/${joon.id}/follow`));
  assert.deepEqual(await mina.get(`/users/${joon.id}`), {
    ...profile,
    followed: false,
    followerCount: 0,
  });
  assert.deepEqual(await mina.get(`/users/${mina.id}/following`), { items: [], nextCursor: null });
});

test('following oneself or nobody is refused, and so is a stranger', async (t) => {
  const { server, mina } = await startWithPair(t);
  assert.equal(await mina.refused('POST', `/users/${mina.id}/follow`), '409 own_profile');
  assert.equal(await mina.refused('POST', '/users/nobody/follow'), '404 not_found');
  for (const part of ['', '/followers', '/following']) {
    assert.equal(await mina.refused('GET', `/users/nobody${part}`), '404 not_found');
    assert.equal(
      await server.stranger.refused('GET', `/users/${mina.id}${part}`),
      '401 unauthorized',
    );
  }
  assert.equal(
    await mina.refused('GET', `/users/${mina.id}/followers?cursor=x`),
    '400 invalid_input',
  );
});

test('followers come newest first, each once, even when a page ends inside one instant', async (t) => {
  const { server, mina } = await startWithPair(t);
  const fans = [];
  for (let index = 0; index < 7; index++) {
    fans.unshift(await server.diner());
    if (index % 3 === 0) server.clock.advance(1000);
    await fans[0].post(`/users/${mina.id}/follow`);
  }
  const seen = [];
  for (let query = ''; query !== null;) {
    const { items, nextCursor } = await mina.get(`/users/${mina.id}/followers?limit=2${query}`);
    seen.push(...items.map(({ id }) => id));
    query = nextCursor && `&cursor=${nextCursor}`;
  }
  assert.deepEqual(
    seen,
    fans.map(({ id }) => id),
  );
});

test('users who all follow each other at once all succeed', async (t) => {
  const server = await startServer(t);
  const diners = await times(6, () => server.diner());
  const follows = diners.flatMap((diner) =>
    diners.filter((other) => other !== diner).map(({ id }) => diner.post(`/users/${id}/follow`)),
  );
  await Promise.all(follows);
  assert.equal((await rowsOf(server, 'follows')).length, 30);
});

test('contacts find other users by phone, and never the caller or an unfinished account', async (t) => {
  const { server, mina, joon } = await startWithPair(t);
  await server.diner({ nickname: 'Ara', contact: phone(3) });
  await server.diner({ nickname: null, contact: phone(4) });
  await server.diner({ nickname: 'Unknown', contact: phone(5) });
  const byMail = await server.diner();
  await mina.post(`/users/${joon.id}/follow`);

  const { items } = await match(mina, [...[1, 2, 2, 3, 4, 9].map(phone), byMail.contact]);
  assert.deepEqual(
    items.map(({ nickname, followed }) => [nickname, followed]),
    [
      ['Ara', false],
      ['Joon', true],
    ],
  );
  assert.deepEqual(nicknames(await match(mina, [])), []);
});

test('no reply shows the contact or the hash of another user', async (t) => {
  const { server, mina, joon } = await startWithPair(t);
  await mina.post(`/users/${joon.id}/follow`);
  await joon.post(`/users/${mina.id}/follow`);
  const replies = [
    await mina.get(`/users/${joon.id}`),
    await mina.get(`/users/${mina.id}/followers`),
    await mina.get(`/users/${mina.id}/following`),
    await match(mina, [joon.contact]),
  ];
  const { phoneHash } = (await rowsOf(server, 'users')).find(({ id }) => id === joon.id);
  for (const text of replies.map((reply) => JSON.stringify(reply))) {
    assert.ok(text.includes('Joon'));
    for (const secret of [joon.contact.slice(3), hashOf(joon.contact), phoneHash]) {
      assert.ok(!text.includes(secret), text);
    }
  }
});

test('a match leaves nothing behind but its count', async (t) => {
  const { server, mina, joon } = await startWithPair(t);
  await match(mina, [joon.contact, phone(9)], { 'idempotency-key': 'once' });
  assert.deepEqual(await rowsOf(server, 'idempotencyKeys'), []);
  assert.deepEqual(
    (await rowsOf(server, 'quotas')).map(({ name, used }) => [name, used]),
    [[`contacts:${mina.id}`, 1]],
  );
  assert.ok(!JSON.stringify(await rowsOf(server, 'users')).includes(hashOf(joon.contact)));
});

test('a match takes only hashes, and no more than its cap', async (t) => {
  const { mina } = await startWithPair(t);
  const numbers = Array.from({ length: CONTACT_LIMITS.perMatch }, (_, index) => phone(index));
  assert.deepEqual(nicknames(await match(mina, numbers)), ['Joon']);
  for (const hashes of [[phone(2)], [...numbers, phone(9999)].map(hashOf)]) {
    assert.equal(await mina.refused('POST', '/contact-matches', { hashes }), '400 invalid_input');
  }
});

test("each user's matches are rationed by the day", async (t) => {
  const { server, mina, joon } = await startWithPair(t);
  await times(CONTACT_LIMITS.matchesADay, () => match(mina, [joon.contact]));
  assert.equal(
    await mina.refused('POST', '/contact-matches', { hashes: [] }),
    '429 too_many_matches',
  );
  assert.deepEqual(nicknames(await match(joon, [mina.contact])), ['Mina']);
  server.clock.set(FRIDAY, '00:00');
  assert.deepEqual(nicknames(await match(mina, [joon.contact])), ['Joon']);
});
