import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { HOUR, MINUTE } from '#rules/koreaTime.js';
import { clientOf, outcomeOf } from './support/client.js';
import { codeIn } from './support/gateways.js';
import { rowsOf, startServer, tally, times } from './support/server.js';

const PHONE = '010-2000-0000';
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function startSignIn(t, options) {
  const server = await startServer(t, options);
  const ask = (contact = PHONE) => server.stranger.refused('POST', '/auth/codes', { contact });
  const enter = (code, contact = PHONE) =>
    server.stranger.call('POST', '/auth/sessions', { contact, code });
  async function newCode(contact) {
    assert.equal(await ask(contact), '202');
    return codeIn(server.sent.at(-1).text);
  }
  const signIn = async (contact = PHONE) => (await enter(await newCode(contact), contact)).body;
  const attempt = async (...entry) => outcomeOf(await enter(...entry));
  return { server, ask, newCode, attempt, signIn };
}

test('a new diner signs in with a code and starts with no plans', async (t) => {
  const { server, signIn } = await startSignIn(t);
  const { token, user } = await signIn();
  const diner = clientOf(server.url, token);

  assert.deepEqual([user.role, user.nickname, server.sent[0].to], ['diner', null, '+821020000000']);
  assert.deepEqual(await diner.get('/me'), user);
  assert.deepEqual(await diner.get('/me/plans'), {
    bookings: [],
    waitlistEntries: [],
    purchases: [],
    alerts: [],
  });
});

test('every spelling of a phone or an e-mail is one user', async (t) => {
  const { signIn } = await startSignIn(t);
  for (const spellings of [
    [PHONE, '+82 010 2000 0000', '０１０２０００００００', ' +82-10-2000-0000 '],
    ['mina@example.com', ' Mina@Example.COM ', 'ｍｉｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ'],
  ]) {
    const ids = new Set();
    for (const contact of spellings) ids.add((await signIn(contact)).user.id);
    assert.equal(ids.size, 1);
  }
});

test('texts go to Korean mobile numbers only', async (t) => {
  const { server, ask } = await startSignIn(t);
  for (const contact of ['+1 202 555 0100', '02-700-0000', '010-200', 'mina@', '']) {
    assert.equal(await ask(contact), '400 invalid_input', contact);
  }
  assert.deepEqual(server.sent, []);
});

test('a code works once, even when it is entered several times at once', async (t) => {
  const { newCode, attempt } = await startSignIn(t);
  const code = await newCode();
  const outcomes = await times(4, () => attempt(` ${code.slice(0, 3)}-${code.slice(3)} `));
  assert.deepEqual(tally(outcomes), { 201: 1, '400 invalid_code': 3 });
});

test('a code is for its own contact, and a newer one replaces it', async (t) => {
  const { newCode, attempt } = await startSignIn(t);
  const old = await newCode();
  assert.equal(await attempt(old, '010-2000-0001'), '400 invalid_code');
  let code = await newCode();
  while (code === old) code = await newCode();
  assert.deepEqual([await attempt(old), await attempt(code)], ['400 invalid_code', '201']);
});

test('a code lasts five minutes', async (t) => {
  const { server, newCode, attempt } = await startSignIn(t);
  for (const [wait, outcome] of [
    [5 * MINUTE - 1, '201'],
    [5 * MINUTE, '400 invalid_code'],
  ]) {
    const code = await newCode();
    server.clock.advance(wait);
    assert.equal(await attempt(code), outcome);
  }
});

test('a code survives four wrong tries and dies at the fifth', async (t) => {
  const { newCode, attempt } = await startSignIn(t);
  for (const [wrongTries, outcome] of [
    [4, '201'],
    [5, '400 invalid_code'],
  ]) {
    const code = await newCode();
    await times(wrongTries, () => attempt(otherThan(code)));
    assert.equal(await attempt(code), outcome);
  }
});

test('a contact gets five codes an hour', async (t) => {
  const { server, ask } = await startSignIn(t);
  const outcomes = await times(7, (n) => ask(n % 2 ? PHONE : '+821020000000'));
  assert.deepEqual(tally(outcomes), { 202: 5, '429 too_many_codes': 2 });
  assert.equal(await ask('010-2000-0001'), '202');
  server.clock.advance(HOUR);
  assert.equal(await ask(), '202');
});

test("the owner's daily cap stops texts until the next Korean day, and no e-mail", async (t) => {
  const { server, ask } = await startSignIn(t, { env: { SMS_DAILY_CAP: '2' } });
  const outcomes = await times(4, (n) => ask(`010-2000-000${n}`));
  assert.deepEqual(tally(outcomes), { 202: 2, '429 text_limit': 2 });
  assert.equal(await ask('mina@example.com'), '202');
  server.clock.advance(12 * HOUR);
  assert.equal(await ask(), '202');
});

test('no reply holds a code, and codes, tokens and plain phone hashes are never stored', async (t) => {
  const { server, signIn } = await startSignIn(t);
  const { token } = await signIn();
  assert.deepEqual(await server.stranger.post('/auth/codes', { contact: PHONE }), {});

  const tables = ['users', 'sessions', 'signInCodes'].map((table) => rowsOf(server, table));
  const stored = (await Promise.all(tables)).flat().flatMap(Object.values).map(String);
  const plainHash = createHash('sha256').update('+821020000000').digest('hex');
  for (const secret of [token, plainHash, codeIn(server.sent.at(-1).text)]) {
    assert.ok(!stored.includes(secret));
  }
});

test('signing out ends that sign-in and leaves the other devices alone', async (t) => {
  const server = await startServer(t);
  const phone = await server.diner();
  const tablet = await server.diner({ contact: phone.contact });
  await phone.delete('/auth/sessions/current');
  assert.equal(await phone.refused('GET', '/me'), '401 unauthorized');
  assert.equal((await tablet.get('/me')).id, phone.id);
});

test('a nickname has 2 to 20 characters as people count them, and is stored tidy', async (t) => {
  const diner = await (await startServer(t)).diner();
  const rename = async (nickname) => {
    const { body } = await diner.call('PATCH', '/me', { nickname });
    return body.nickname ?? Object.keys(body.fields);
  };
  assert.equal(await rename(` ${'민아'.normalize('NFD')}\u0000 `), '민아');
  assert.equal(await rename('🍣'.repeat(20)), '🍣'.repeat(20));
  assert.deepEqual(await rename(' 민 '), ['nickname']);
  assert.deepEqual(await rename('a'.repeat(21)), ['nickname']);
});
