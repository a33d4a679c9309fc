import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, SECOND } from '#rules/koreaTime.js';
import { createSenders } from '../src/adapters/senders.js';
import { loadConfig } from '../src/config.js';
import { until } from './support/client.js';
import { codeIn, startMailServer, startTextGateway } from './support/gateways.js';
import { phone, relayAfter, startWithRestaurant } from './support/server.js';

const refuse = (response) => response.writeHead(503).end();
const accept = (response) => response.end();

/** A server whose texts and e-mails really leave, for the given settings' gateways. */
async function startSending(t, settings) {
  const env = { PUBLIC_URL: 'https://binjari.example', ...settings };
  const adapters = { senders: createSenders(loadConfig(env)) };
  const { server, place } = await startWithRestaurant(t, { env, adapters });
  const askForCode = (contact, language) =>
    server.stranger.refused('POST', '/auth/codes', { contact, language });
  const signIn = (contact, code) =>
    server.stranger.refused('POST', '/auth/sessions', { contact, code });
  return { server, place, askForCode, signIn };
}

async function startTexting(t, settings) {
  const gateway = await startTextGateway(t);
  return { gateway, ...(await startSending(t, { SMS_WEBHOOK_URL: gateway.url, ...settings })) };
}

test('the text gateway is posted {to, text}, in either language, with a code that signs in', async (t) => {
  const { gateway, askForCode, signIn } = await startTexting(t);
  for (const [language, wording] of Object.entries({ ko: /인증번호/, en: /sign-in code/ })) {
    assert.equal(await askForCode('010-2000-0000', language), '202');
    const { method, body } = gateway.requests.at(-1);
    assert.deepEqual([method, body], ['POST', { to: '+821020000000', text: body.text }]);
    assert.match(body.text, wording);
    assert.equal(await signIn(body.to, codeIn(body.text)), '201');
  }
});

test("a code goes through the owner's mail server, under its account", async (t) => {
  const mail = await startMailServer(t);
  const { askForCode, signIn } = await startSending(t, { SMTP_URL: mail.url });

  assert.equal(await askForCode('Mina@example.com', 'en'), '202');
  const [{ from, to, head, body }] = mail.messages;
  assert.deepEqual([from, to], ['no-reply@binjari.example', ['mina@example.com']]);
  assert.match(head, /^Subject: Your Binjari sign-in code/m);
  assert.equal(await signIn(to[0], codeIn(body)), '201');
  assert.equal(await askForCode(phone()), '409 channel_unavailable');
});

test('a mail server that refuses the account gives send_failed', async (t) => {
  const mail = await startMailServer(t);
  const { askForCode } = await startSending(t, { SMTP_URL: mail.url.replace('p%40ss', 'wrong') });
  assert.equal(await askForCode('mina@example.com'), '502 send_failed');
});

test('a code that could not be sent does not work and uses up no allowance', async (t) => {
  const { gateway, askForCode, signIn } = await startTexting(t, { SMS_DAILY_CAP: '1' });
  gateway.answer = refuse;
  for (let tries = 0; tries < 6; tries++)
    assert.equal(await askForCode(phone()), '502 send_failed');
  assert.equal(await signIn(phone(), codeIn(gateway.requests[5].body.text)), '400 invalid_code');
  gateway.answer = accept;
  assert.equal(await askForCode(phone()), '202');
});

test('a relayed text that the gateway refuses is retried under one key until it is taken', async (t) => {
  const { gateway, server, place } = await startTexting(t);
  await place.watcher({}, { contact: phone() });
  await place.addSlot();
  const triesAfter = async (wait) => {
    await relayAfter(server, wait);
    return gateway.requests.length;
  };

  gateway.answer = refuse;
  assert.deepEqual([await triesAfter(5 * SECOND), await triesAfter(SECOND)], [1, 1]);
  assert.equal(await triesAfter(SECOND), 2);
  gateway.answer = accept;
  assert.deepEqual([await triesAfter(10 * SECOND), await triesAfter(HOUR)], [3, 3]);
  const keys = gateway.requests.map(({ headers }) => headers['idempotency-key']);
  assert.ok(keys[0]);
  assert.equal(new Set(keys).size, 1);
});

test('retries end when the seat goes, and after six tries in any case', async (t) => {
  const { gateway, server, place } = await startTexting(t);
  const family = await place.watcher({ partySize: 4 }, { contact: phone(4) });
  const pair = await place.watcher({}, { contact: phone(2) });
  const slot = await place.addSlot();
  gateway.answer = refuse;
  await relayAfter(server, 5 * SECOND);

  await (await server.diner()).book(slot, 1);
  for (let hours = 0; hours < 8; hours++) await relayAfter(server, HOUR);
  const triesFor = ({ contact }) =>
    gateway.requests.filter(({ body }) => body.to === contact).length;
  assert.deepEqual([triesFor(family), triesFor(pair)], [1, 6]);
});

test('a text gateway that hangs delays no push and no e-mail', async (t) => {
  const mail = await startMailServer(t);
  const { gateway, server, place } = await startTexting(t, { SMTP_URL: mail.url });
  const hanging = [];
  gateway.answer = (response) => hanging.push(response);
  await place.watcher({}, { contact: phone() });
  await place.addSlot();
  let textsDone = false;
  const texts = relayAfter(server, 5 * SECOND).then(() => (textsDone = true));
  await until(() => hanging.length > 0, 'the text');

  const byMail = await place.watcher();
  const socket = await byMail.connect();
  await place.addSlot({ time: '19:30' });
  await socket.notification('seatOpened');
  await relayAfter(server, 5 * SECOND);
  assert.deepEqual([mail.messages.map(({ to }) => to), textsDone], [[[byMail.contact]], false]);
  assert.match(mail.messages[0].head, /^Subject: A seat just opened at Sushi Haneul/m);
  hanging.forEach(accept);
  await texts;
});

test("a name and password in the gateway's address are sent as basic authentication", async (t) => {
  const gateway = await startTextGateway(t);
  const SMS_WEBHOOK_URL = gateway.url.replace('//', '//owner:p%40ss@');
  const { askForCode } = await startSending(t, { SMS_WEBHOOK_URL });
  assert.equal(await askForCode(phone()), '202');
  assert.equal(gateway.requests[0].headers.authorization, `Basic ${btoa('owner:p@ss')}`);
});

test('a gateway that redirects has not taken the text', async (t) => {
  const { gateway, askForCode } = await startTexting(t);
  gateway.answer = (response, { url }) =>
    response.writeHead(url === '/moved' ? 200 : 302, { location: '/moved' }).end();
  assert.equal(await askForCode(phone()), '502 send_failed');
});
