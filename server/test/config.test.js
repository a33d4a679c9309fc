import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defaultPublicUrl, loadConfig } from '../src/config.js';
import { SetupError } from '../src/errors.js';

test('with nothing set, the server is on loopback with SQLite, 600 calls a minute and no payments', () => {
  const config = loadConfig({});
  assert.deepEqual(
    [config.host, config.port, config.databaseUrl, config.trustProxy, config.payments],
    ['127.0.0.1', 3000, undefined, false, undefined],
  );
  assert.equal(config.callsPerUserMinute, 600);
});

test('a blank setting is unset, and spaces around one are dropped', () => {
  assert.deepEqual(loadConfig({ PORT: '', SMTP_URL: '  ' }), loadConfig({}));
  assert.equal(loadConfig({ HOST: ' localhost ' }).host, 'localhost');
});

test('every bad setting is named at once, and its value is not repeated', () => {
  const env = {
    PORT: '70000',
    PUBLIC_URL: 'hunter2.example',
    TRUST_PROXY: 'hunter2',
    DATABASE_URL: 'mysql://owner:hunter2@localhost/binjari',
    DATABASE_POOL_SIZE: '0',
    SECRET_KEY: 'hunter2',
    SMTP_URL: 'http://owner:hunter2@localhost',
    SMS_WEBHOOK_URL: 'localhost:9000/hunter2',
    SMS_DAILY_CAP: 'hunter2',
    PAYMENTS: 'hunter2',
  };
  assert.throws(
    () => loadConfig(env),
    (error) => {
      assert.deepEqual(error.message.match(/^\w+(?=:)/gm).sort(), Object.keys(env).sort());
      assert.doesNotMatch(error.message, /hunter2/);
      return error instanceof SetupError;
    },
  );
});

test("the demo ignores the real database and senders, and keeps out of a real server's files", () => {
  const env = {
    DATABASE_URL: 'postgres://localhost/binjari',
    SMTP_URL: 'smtp://localhost',
    SMS_WEBHOOK_URL: 'http://localhost/send',
  };
  const [real, demo] = [loadConfig(env), loadConfig(env, { demo: true })];
  for (const name of ['databaseUrl', 'smtpUrl', 'smsWebhookUrl'])
    assert.equal(demo[name], undefined);
  for (const name of ['sqliteFile', 'keyFile', 'photoDir']) assert.notEqual(demo[name], real[name]);
});

test('links default to the host and port', () => {
  assert.equal(defaultPublicUrl({ host: '127.0.0.1' }, 3000), 'http://127.0.0.1:3000');
  assert.equal(defaultPublicUrl({ host: '::1' }, 3000), 'http://[::1]:3000');
});
