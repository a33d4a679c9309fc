import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { openSocket } from './support/client.js';
import { addressOf, startScene } from './support/everyCall.js';
import { FRIDAY, startServer } from './support/server.js';

const SEED = Number(process.env.SEED ?? 20_300_107);
// Enough to stay quick. Raise it, or change the seed, to try the rest.
const TRIES_A_CALL = Number(process.env.TRIES_A_CALL ?? 20);
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

/** As JSON text, since some of these cannot be held as values. */
const ODD = [
  ...['null', 'true', '{}', '[]', '[null]', '[{}]', '{"__proto__":{"a":1}}', '{"toString":1}'],
  ...['-1', '-0', '0.5', '1e-320', '2147483648', '9007199254740993', '1e999', nested(300)],
  ...['""', '"a\\u0000b"', '"ab\\ud800"', '"constructor"', `"%_\\\\'"`, `"${'가'.repeat(150)}"`],
  ...['"2030-02-30"', '"2099-12-31"', '"2000-01-01"', '"24:00"'],
  ...fc.sample(fc.json({ maxDepth: 2, stringUnit: 'binary' }), { seed: SEED, numRuns: 3 }),
];
const ODD_IN_URL = [
  ...['', '%00', '%', '%ED%A0%80', '%FF', '..%2F..', '__proto__', '-1', '1.5', '1e999'],
  ...['9'.repeat(30), 'x'.repeat(300), '%27%22%5C', '2030-02-30', '2099-12-31'],
];
const KEY_PARTS = [0, 0.5, -1e-320, 1e308, 2 ** 53 - 1, 'x'];
const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const CURSORS = KEY_PARTS.flatMap((part) => [
  [part],
  [part, 'x'],
  [part, '\0'],
  [part, part],
  [part, part, 'x'],
  [part, part, part, 'x'],
]).map(cursorOf);
const ODD_HEADERS = [
  { 'content-type': 'text/plain' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': 'multipart/form-data; boundary=x' },
  { 'content-type': ';;' },
  { 'idempotency-key': 'ÿ'.repeat(255) },
  { 'idempotency-key': 'k'.repeat(256) },
  { authorization: 'Bearer ÿ' },
  { cookie: 'x'.repeat(20_000) },
];
const BROKEN_BODIES = ['', '{', '\0', 'null', '7', '"a"', '[]', nested(20_000)];

/** The JSON of `value` with each of its parts, at any depth, in turn replaced by `odd`. */
function spoilings(value, odd) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => {
    const holed = JSON.stringify(Object.assign(structuredClone(value), { [key]: '<hole>' }));
    return [odd, ...spoilings(value[key], odd)].map((part) =>
      holed.replace('"<hole>"', () => part),
    );
  });
}

function* malformed(call) {
  const { route, path, query, body } = call;
  const good = { path: addressOf(call), body: JSON.stringify(body) };
  for (const headers of ODD_HEADERS) yield { ...good, headers };
  for (const broken of call.method === 'GET' ? [] : BROKEN_BODIES) yield { ...good, body: broken };

  const absent = Object.keys(route.body?.shape ?? {}).map((name) => [name, undefined]);
  const fields = { ...Object.fromEntries(absent), ...body };
  for (const spoilt of ODD.flatMap((odd) => spoilings(fields, odd)))
    yield { ...good, body: spoilt };

  for (const [index, part] of call.call.split(' ')[1].split('/').entries()) {
    for (const odd of part.startsWith(':') ? ODD_IN_URL : []) {
      yield {
        ...good,
        path: addressOf({ path: path.split('/').with(index, odd).join('/'), query }),
      };
    }
  }
  for (const name of Object.keys(route.query?.shape ?? {})) {
    const others = new URLSearchParams(query);
    others.delete(name);
    for (const odd of [...ODD_IN_URL, `1&${name}=2`, ...(name === 'cursor' ? CURSORS : [])]) {
      yield { path: `${path}?${others}&${name}=${odd}` };
    }
  }
}

/** What is wrong with the answer, if anything. Unlike fetch, this sends the path as it is written. */
async function faultOf(server, { body = '', headers, ...options }) {
  const sending = request(server.url, {
    ...options,
    headers: { 'content-length': Buffer.byteLength(body), ...headers },
  });
  const [response] = await once(sending.end(body), 'response');
  const [status, answer] = [response.statusCode, await text(response)];
  const isCheckoutPage = status === 404 && /^text\/html/.test(response.headers['content-type']);
  if (status < 400 || isCheckoutPage) return null;
  if (status < 500 && /^{"code":"[a-z_]+","message":".+"(,"fields":{.*})?}$/s.test(answer))
    return null;
  const input = `${options.path} ${Object.keys(headers ?? {})} ${body}`.slice(0, 200);
  return `${options.method} ${input} gave ${status} ${answer.slice(0, 100)}`;
}

async function faultsOf(server, requests) {
  const [faults, queue] = [[], requests.values()];
  const work = async () => {
    for (const each of queue) faults.push(await faultOf(server, each));
  };
  await Promise.all([work(), work(), work(), work()]);
  return faults.filter(Boolean);
}

test('malformed input to any call is never a 5xx, and always gets the one error shape', async (t) => {
  const { server, calls, diner, place, operator } = await startScene(t);
  const faults = [];
  for (const call of calls) {
    const insider = { 'its staff': place.staff, 'an operator': operator }[call.allowed[0]] ?? diner;
    const { token } = await server.diner({ contact: insider.contact });
    const usual = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const all = [...malformed(call)];
    const count = Math.min(all.length, TRIES_A_CALL);
    const some = fc.shuffledSubarray(all, { minLength: count, maxLength: count });
    const [drawn] = fc.sample(some, { seed: SEED + calls.indexOf(call), numRuns: 1 });
    const requests = drawn.map(({ path, body, headers }) => ({
      method: call.method,
      path: `/api${path}`,
      body,
      headers: { ...usual, ...headers },
    }));
    faults.push(...(await faultsOf(server, requests)));
  }
  assert.deepEqual(faults, []);
});

test("a malformed address or header for the web app's files gets the same error shape", async (t) => {
  const server = await startServer(t);
  const names = [
    ...ODD_IN_URL,
    '../../package',
    '%2e%2e/%2e%2e/package',
    'index.html/a',
    '/',
    '\\',
  ];
  const headers = [
    { range: 'bytes=9999999-' },
    { 'if-match': '"x"' },
    { 'accept-encoding': ';q=' },
  ];
  const requests = [
    ...names.flatMap((name) => [{ path: `/${name}` }, { path: `/${name}.json` }]),
    ...headers.map((each) => ({ path: '/index.html', headers: each })),
    { method: 'POST', path: '/index.html' },
  ];
  assert.deepEqual(await faultsOf(server, requests), []);
});

test('a malformed frame is ignored, or closes the socket with 4401 if it comes first', async (t) => {
  const { server, diner, place } = await startScene(t);
  const broken = ['', '{', '\0', Buffer.from([0xff, 0xfe]), ...ODD];
  const framesLike = (...good) =>
    good.flatMap((frame) => ODD.flatMap((odd) => spoilings(frame, odd)));

  for (const frame of [...broken, ...framesLike({ type: 'hello', token: diner.token })]) {
    const { socket, closed } = await openSocket(server.url);
    socket.send(frame);
    assert.equal(await closed, 4401, String(frame));
  }

  const feeds = ['slots', 'desk', 'queue', 'constructor'].flatMap((source) =>
    ['', '\0', '\ud800', '*', `${place.id}:2030-02-30`, `\0:${FRIDAY}`].map(
      (odd) => `${source}:${odd}`,
    ),
  );
  const device = await diner.connect();
  const later = framesLike({ type: 'ack', id: 'x' }, { type: 'watch', feeds: ['me'] });
  for (const frame of [...broken, ...later]) device.socket.send(frame);
  device.send({ type: 'watch', feeds });
  await device.acknowledge({ id: 'unknown' });
  assert.equal(device.socket.readyState, device.socket.OPEN);
});
