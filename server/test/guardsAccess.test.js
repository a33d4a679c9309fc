import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '../src/features/index.js';
import { clientOf } from './support/client.js';
import { tableNames } from './support/database.js';
import { addressOf, ANYONE, SIGNED_IN, startScene } from './support/everyCall.js';
import { rowsOf, setStatus } from './support/server.js';

const REFUSED = [401, 403, 404];

async function send(server, { token }, call) {
  const isForm = call.route.parser;
  const response = await fetch(`${server.url}/api${addressOf(call)}`, {
    method: call.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(!isForm && { 'content-type': 'application/json' }),
    },
    body: isForm ? new URLSearchParams(call.body) : JSON.stringify(call.body),
  });
  return { status: response.status, text: await response.text() };
}

const castOf = async ({ server, place, diner, operator }) => ({
  'another diner': await server.diner(),
  "another restaurant's staff": (await server.restaurant()).staff,
  'an operator': operator,
  'its staff': place.staff,
  'its diner': diner,
});

/** Everything stored, but for the count of wrong ticket codes, which a refusal is meant to raise. */
async function stored(server) {
  const tables = (await tableNames(server)).filter((name) => name !== 'wrongTicketCodes');
  return Promise.all(tables.map((table) => rowsOf(server, table)));
}

test('each call is open to those whom it is for, and to nobody else', async (t) => {
  const scene = await startScene(t);
  const { server, calls } = scene;
  const cast = await castOf(scene);

  await t.test('every route has an expectation in support/everyCall.js', () => {
    const namesOf = (list) => list.map(({ call }) => call).sort();
    assert.deepEqual(namesOf(calls), namesOf(routes));
  });

  await t.test('strangers and outsiders are refused, and change nothing', async () => {
    const before = await stored(server);
    for (const call of calls.filter(({ allowed }) => allowed !== ANYONE)) {
      for (const stranger of [server.stranger, clientOf(server.url, 'not-a-token')]) {
        assert.equal((await send(server, stranger, call)).status, 401, call.call);
      }
      if (call.allowed === SIGNED_IN) continue;
      for (const [who, person] of Object.entries(cast)) {
        if (call.allowed.includes(who)) continue;
        const { status } = await send(server, person, call);
        assert.ok([403, 404].includes(status), `${who}: ${call.call} gave ${status}`);
      }
    }
    assert.deepEqual(await stored(server), before);
  });

  await t.test('a pending or hidden restaurant shows nothing and takes nothing', async () => {
    for (const status of ['pending', 'hidden']) {
      await setStatus(server, scene.place, status);
      for (const call of calls.filter(({ allowed }) => allowed === SIGNED_IN)) {
        const takesAPlan = /^POST \/(bookings|alerts|waitlist-entries|purchases)$/.test(call.call);
        if (call.method !== 'GET' && !takesAPlan) continue;
        const answer = await send(server, cast['another diner'], call);
        assert.ok(!answer.text.includes(scene.place.id), `${status}: ${call.call}`);
        if (takesAPlan) assert.ok([404, 409].includes(answer.status), `${status}: ${call.call}`);
      }
    }
    await setStatus(server, scene.place, 'live');
  });

  await t.test("those allowed get through, and learn nobody else's contact", async () => {
    for (const call of calls) {
      const everyone = { [ANYONE]: ['a stranger'], [SIGNED_IN]: Object.keys(cast) };
      for (const who of everyone[call.allowed] ?? call.allowed) {
        const { contact } = cast[who] ?? {};
        const device = contact ? await server.diner({ contact }) : server.stranger;
        const { status, text } = await send(server, device, call);
        assert.ok(status < 500 && !REFUSED.includes(status), `${who}: ${call.call}: ${text}`);
        assert.doesNotMatch(text.replaceAll(contact, ''), /@example\.com|phoneHash":"/, call.call);
      }
    }
  });
});

test('a role never comes from the client', async (t) => {
  const { diner, place } = await startScene(t);
  const me = await diner.patch('/me', { role: 'operator', restaurantId: place.id });
  assert.deepEqual([me.role, me.restaurantId], ['diner', null]);
});
