import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { routes } from '../src/features/index.js';
import { FRIDAY, startServer, startWithRestaurant } from './support/server.js';

test('bad input is a 400 that names each field at fault', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const diner = await server.diner();
  const alert = place.alert({
    date: '2030-02-30',
    partySize: 21,
    timeTo: '24:00',
    tableType: 'sofa',
  });

  for (const [request, fields] of [
    [
      ['POST', '/alerts', alert],
      ['date', 'partySize', 'timeTo', 'tableType'],
    ],
    [
      ['POST', '/bookings', { slotId: 'a\u0000b', partySize: 1.5 }],
      ['slotId', 'partySize'],
    ],
    [['POST', '/bookings', { slotId: 'x', partySize: 0 }], ['partySize']],
    [['POST', '/bookings'], ['body']],
    [['GET', `/restaurants/${place.id}/slots`], ['date']],
    [['GET', '/restaurants?limit=101'], ['limit']],
    [['GET', '/restaurants?cursor=abc'], ['cursor']],
    [['GET', '/bookings/%00'], ['id']],
  ]) {
    const { status, body } = await diner.call(...request);
    assert.deepEqual([status, body.code, Object.keys(body.fields)], [400, 'invalid_input', fields]);
    assert.ok(body.message.startsWith(fields[0]));
  }
});

test('what cannot be read or found gets the same error shape', async (t) => {
  const server = await startServer(t);
  const { token } = await server.diner();
  const posting = (body, type = 'application/json') => ({ method: 'POST', body, type });

  for (const [path, { type, ...request }, outcome] of [
    ['/bookings', posting('{"slotId":'), '400 invalid_input'],
    ['/bookings', posting('<booking/>', 'application/xml'), '400 invalid_input'],
    ['/bookings', posting(`"${'x'.repeat(300_000)}"`), '413 too_large'],
    ['/bookings', posting('{"slotId":"none","partySize":2}'), '404 not_found'],
    ['/bookings/none/cancel', posting(), '404 not_found'],
    ['/bookings/%E0%A4', {}, '400 invalid_input'],
    [`/restaurants/none/slots?date=${FRIDAY}`, {}, '404 not_found'],
    ['/photos/none', {}, '404 not_found'],
    ['/no-such-call', {}, '404 not_found'],
  ]) {
    const headers = { authorization: `Bearer ${token}`, ...(type && { 'content-type': type }) };
    const response = await fetch(`${server.url}/api${path}`, { ...request, headers });
    const { code, message, ...rest } = await response.json();
    assert.deepEqual(
      [`${response.status} ${code}`, typeof message, rest],
      [outcome, 'string', {}],
      path,
    );
  }
});

test('an unexpected failure is a 500 that gives nothing away', async (t) => {
  const server = await startServer(t, { env: { LOG_LEVEL: 'silent' } });
  const diner = await server.diner();
  t.mock.method(server.ctx, 'transaction', () => Promise.reject(new Error('table users is full')));
  const { status, body } = await diner.call('PATCH', '/me', { nickname: 'Mina' });
  assert.deepEqual([status, body.code], [500, 'internal']);
  assert.doesNotMatch(JSON.stringify(body), /users/);
});

test('calls are counted for each user when signed in, and for each address otherwise', async (t) => {
  const env = { CALLS_PER_USER_MINUTE: '2', CALLS_PER_ADDRESS_MINUTE: '1' };
  const server = await startServer(t, { env });
  const [busy, calm] = [await server.diner(), await server.diner()];
  const outcomes = [];
  for (const client of [server.stranger, server.stranger, busy, busy, busy, calm]) {
    outcomes.push((await client.call('GET', '/me')).status);
  }
  assert.deepEqual(outcomes, [401, 429, 200, 200, 429, 200]);

  const { body, headers } = await (
    await server.diner({ contact: busy.contact })
  ).call('GET', '/me');
  assert.equal(body.code, 'rate_limited');
  assert.ok(Number(headers.get('retry-after')) > 0);
});

for (const [TRUST_PROXY, title, expected] of [
  ['false', 'X-Forwarded-For is ignored by default', [200, 429, 429]],
  ['true', 'TRUST_PROXY takes the address from the last hop of X-Forwarded-For', [200, 200, 429]],
]) {
  test(title, async (t) => {
    const server = await startServer(t, { env: { TRUST_PROXY, CALLS_PER_ADDRESS_MINUTE: '1' } });
    const statuses = [];
    for (const hops of ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1']) {
      const answer = await server.stranger.call('GET', '/health', undefined, {
        'x-forwarded-for': hops,
      });
      statuses.push(answer.status);
    }
    assert.deepEqual(statuses, expected);
  });
}

test('a page on another origin may use every method and send an Idempotency-Key', async (t) => {
  const { stranger } = await startServer(t);
  const { status, headers } = await stranger.call('OPTIONS', '/slots/any', undefined, {
    origin: 'http://localhost:8081',
    'access-control-request-method': 'PATCH',
    'access-control-request-headers': 'authorization,idempotency-key',
  });
  assert.equal(status, 204);
  assert.match(headers.get('access-control-allow-methods'), /PUT, PATCH, DELETE/);
  assert.match(headers.get('access-control-allow-headers'), /idempotency-key/);
});

test('the OpenAPI document describes every call, with its input and its replies', async (t) => {
  const { paths } = await (await startServer(t)).stranger.get('/openapi.json');
  const operationOf = (call) => {
    const [method, path] = call.split(' ');
    return paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`]?.[method.toLowerCase()];
  };
  for (const { call, summary } of routes) assert.equal(operationOf(call)?.summary, summary, call);

  const { requestBody, responses, security } = operationOf('POST /bookings');
  const schemaOf = ({ content }) => content['application/json'].schema;
  assert.deepEqual(schemaOf(requestBody).required, ['slotId', 'partySize']);
  assert.equal(schemaOf(requestBody).properties.partySize.maximum, 20);
  assert.equal(schemaOf(responses[201]).properties.start.format, 'date-time');
  assert.deepEqual(security, [{ bearer: [] }]);
});

test('a call that offers an upgrade to HTTP/2 is answered as usual', async (t) => {
  const { url } = await startServer(t);
  const headers = { connection: 'Upgrade', upgrade: 'h2c', 'content-type': 'application/json' };
  const call = request(`${url}/api/auth/codes`, { method: 'POST', headers });
  const [response] = await once(call.end('{"contact":"a@example.com"}'), 'response');
  assert.equal(response.resume().statusCode, 202);
});
