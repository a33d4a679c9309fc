import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, koreaDate } from '#rules/koreaTime.js';
import { clientOf, until } from './support/client.js';
import { freshStorage } from './support/database.js';
import { codeIn, startTextGateway } from './support/gateways.js';
import { runCommand, startServing } from './support/process.js';
import { phone, startServer, startWithRestaurant } from './support/server.js';

const WITHOUT_SQLITE = `--import=${import.meta.resolve('./support/withoutSqlite.js')}`;

async function freshSettings(t) {
  const storage = await freshStorage();
  t.after(storage.remove);
  return storage.env;
}

async function signInFromTerminal({ url, printed }, contact) {
  assert.deepEqual(await clientOf(url).post('/auth/codes', { contact }), {});
  const [, message] = await printed(new RegExp(`To ${contact}: (.*)\n`));
  const { token } = await clientOf(url).post('/auth/sessions', { contact, code: codeIn(message) });
  return clientOf(url, token);
}

test('serve starts empty, prints codes when it has no sender, and keeps its data over a restart', async (t) => {
  const env = await freshSettings(t);
  const first = await startServing(t, env);
  const stranger = clientOf(first.url);
  assert.deepEqual(await stranger.get('/health'), { status: 'ok', demo: false });
  assert.equal(
    await stranger.refused('POST', '/demo/sessions', { account: 'operator' }),
    '404 not_found',
  );

  const diner = await signInFromTerminal(first, 'mina@example.com');
  assert.deepEqual((await diner.get('/restaurants')).items, []);
  await diner.patch('/me', { nickname: 'Mina' });
  const socket = await diner.connect();
  assert.deepEqual([(await first.stop('SIGTERM')).code, await socket.closed], [0, 1001]);

  const second = await startServing(t, env);
  assert.equal((await clientOf(second.url, diner.token).get('/me')).nickname, 'Mina');
});

test('serve with a sender relays an unseen push by itself, and logs no code, token or contact', async (t) => {
  const gateway = await startTextGateway(t);
  const date = addDays(koreaDate(Date.now()), 2);
  // Ten seconds behind, so that the push below is already overdue for the real server.
  const { server, place } = await startWithRestaurant(t, {
    adapters: { now: () => Date.now() - 10_000 },
  });
  const watcher = await place.watcher({ date }, { contact: phone() });
  await place.addSlot({ date });
  await server.close();

  const env = { ...server.storage.env, SMS_WEBHOOK_URL: gateway.url, LOG_LEVEL: 'debug' };
  const { url, stop } = await startServing(t, env);
  const relayed = await until(() => gateway.requests[0], 'the relayed text');
  assert.ok(relayed.body.text.endsWith(`${url}/alerts/${watcher.alert.id}`));

  await clientOf(url).post('/auth/codes', { contact: phone() });
  const code = codeIn(gateway.requests[1].body.text);
  const { token } = await clientOf(url).post('/auth/sessions', { contact: phone(), code });
  await clientOf(url, token).waiting();
  const { output } = await stop('SIGINT');
  assert.match(output, /auth\/sessions/);
  assert.doesNotMatch(output, new RegExp(`(?<![\\d.])${code}\\b|${token}|${phone().slice(3)}`));
});

test('serve names what is wrong with its settings, without a stack', async (t) => {
  const { url, storage } = await startServer(t);
  for (const [env, message] of [
    [{ PORT: 'eighty' }, /^PORT: /],
    [{ HOST: '0.0.0.0' }, /^PUBLIC_URL: /],
    [{ PORT: new URL(url).port }, /^Port \d+ is in use/],
  ]) {
    const { code, output } = await runCommand(t, ['serve'], { ...storage.env, ...env });
    assert.match(output, message);
    assert.deepEqual([code, output.trim().split('\n').length], [1, 1]);
  }
});

test('a command whose SQLite module cannot load says how to mend the install', async (t) => {
  const env = { ...(await freshSettings(t)), NODE_OPTIONS: WITHOUT_SQLITE };
  const { code, output } = await runCommand(t, ['demo'], env);
  assert.equal(code, 1);
  assert.match(output, /Install Binjari again.*docs\/server\.md shows\.\n$/);
});

test('serve refuses a database that a newer version has migrated', async (t) => {
  const { ctx, storage } = await startServer(t);
  await ctx.transaction(({ db }) =>
    db.insertInto('migrations').values({ name: '999-later' }).execute(),
  );
  const { code, output } = await runCommand(t, ['serve'], storage.env);
  assert.equal(code, 1);
  assert.match(output, /newer Binjari/);
});

test('operator add makes the first operator before any server has run', async (t) => {
  const env = await freshSettings(t);
  assert.deepEqual(await runCommand(t, ['operator', 'add', 'Boss@Example.com'], env), {
    code: 0,
    output: 'boss@example.com is an operator.\n',
  });
  const operator = await signInFromTerminal(await startServing(t, env), 'boss@example.com');
  assert.equal((await operator.get('/me')).role, 'operator');
});

test('operator add promotes a signed-in diner while the server runs, and refuses staff and typos', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const diner = await server.diner({ contact: phone() });
  const add = (...words) => runCommand(t, ['operator', 'add', ...words], server.storage.env);

  assert.equal((await add('010', '2000', '0000')).code, 0);
  const { role, language } = await diner.get('/me');
  assert.deepEqual([role, language], ['operator', 'en']);

  const [staff, typo] = await Promise.all([add(place.staff.contact), add('010-20')]);
  assert.deepEqual([staff.code, typo.code], [1, 1]);
  assert.match(staff.output, /staff cannot be an operator/);
  assert.match(typo.output, /Korean mobile number/);
});
