import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, SECOND } from '#rules/koreaTime.js';
import {
  FRIDAY,
  phone,
  relayAfter,
  startPair,
  startWithRestaurant,
  times,
} from './support/server.js';

const recipients = (server) => server.sent.map(({ to }) => to);

test('a push that nobody has seen after five seconds goes once, with a link, in the diner’s language', async (t) => {
  const env = { PUBLIC_URL: 'https://binjari.example/' };
  const { server, place } = await startWithRestaurant(t, { env });
  const korean = await place.watcher({}, { contact: phone(), language: 'ko' });
  const english = await place.watcher({ partySize: 3 });
  await place.addSlot();

  await relayAfter(server, 5 * SECOND - 1);
  assert.deepEqual(server.sent, []);
  await relayAfter(server, 1);
  await relayAfter(server, HOUR);
  assert.deepEqual(recipients(server), [korean.contact, english.contact]);

  const [text, mail] = server.sent;
  assert.match(text.text, /Sushi Haneul 1월 11일 \(금\) 19:00 2명 자리가 났어요/);
  assert.match(mail.text, /at Sushi Haneul: Fri,? 11 Jan,? 19:00, party of 3/);
  assert.equal(mail.subject, 'A seat just opened at Sushi Haneul');
  assert.ok(text.text.endsWith(` https://binjari.example/alerts/${korean.alert.id}`));
  assert.equal((await korean.waiting()).length, 1);
});

test('a push that was shown is not relayed, and one that only reached a hidden tab is', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const [looking, away] = [await place.watcher(), await place.watcher()];
  const [socket] = [await looking.connect(), await away.connect()];
  await place.addSlot();

  socket.send({ type: 'ack', id: (await socket.notification('seatOpened')).id });
  await socket.notifications();
  await relayAfter(server, 5 * SECOND);
  assert.deepEqual(recipients(server), [away.contact]);
});

const REASONS = {
  'the seat has gone': async ({ server, slot }) => (await server.diner()).book(slot, 3),
  'the diner has booked it': ({ watcher, slot }) => watcher.book(slot),
  'the slot was deleted': ({ place, slot }) => place.staff.delete(`/slots/${slot.id}`),
  'the slot has started': ({ server }) => server.clock.set(FRIDAY, '19:00'),
  'the diner has signed out': ({ watcher }) => watcher.delete('/auth/sessions/current'),
};

for (const [reason, happen] of Object.entries(REASONS)) {
  test(`nothing is relayed when ${reason}`, async (t) => {
    const { server, place } = await startWithRestaurant(t);
    const watcher = await place.watcher();
    await happen({ server, place, watcher, slot: await place.addSlot() });
    await relayAfter(server, 5 * SECOND);
    assert.deepEqual(server.sent, []);
  });
}

test('one release sends 200 texts at most, to the oldest alerts, and e-mails have no such cap', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const diners = await times(203, (n) => server.diner({ contact: phone(n) }));
  await Promise.all(diners.map((diner) => diner.register()));
  // The newest accounts set the oldest alerts, so neither order can pass for the other.
  for (const diner of diners.reverse()) await diner.post('/alerts', place.alert());
  const byMail = await place.watcher();
  await place.addSlot();

  await relayAfter(server, 5 * SECOND);
  const expected = [...diners.slice(0, 200), byMail].map(({ contact }) => contact);
  assert.deepEqual(recipients(server).sort(), expected.sort());
});

test('a diner gets ten texts in a Korean day, and pushes carry on', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const diner = await place.watcher({}, { contact: phone() });
  async function openASeat(minute) {
    await diner.post('/alerts', place.alert());
    await place.addSlot({ time: `19:${minute}` });
    await relayAfter(server, 5 * SECOND);
  }

  for (let minute = 10; minute < 22; minute++) await openASeat(minute);
  assert.deepEqual([server.sent.length, (await diner.waiting()).length], [10, 12]);
  server.clock.set('2030-01-08', '00:00');
  await openASeat(30);
  assert.equal(server.sent.length, 11);
});

test('a text that is dropped because its seat has gone counts against no cap', async (t) => {
  const { server, place } = await startWithRestaurant(t, { env: { SMS_DAILY_CAP: '5' } });
  await times(4, (n) => place.watcher({}, { contact: phone(n) }));
  const slot = await place.addSlot();
  server.clock.advance(5 * SECOND);
  await server.runJob('queueRelays');
  await (await server.diner()).book(slot, 4);
  await server.runJob('sendTexts');

  await place.watcher({}, { contact: phone(9) });
  await place.addSlot({ time: '19:30' });
  await relayAfter(server, 5 * SECOND);
  assert.deepEqual(recipients(server), [phone(9)]);
});

test("relayed texts leave a fifth of the owner's daily cap for sign-in codes", async (t) => {
  const { server, place } = await startWithRestaurant(t, { env: { SMS_DAILY_CAP: '5' } });
  await times(6, (n) => place.watcher({}, { contact: phone(n) }));
  await place.addSlot();
  await relayAfter(server, 5 * SECOND);
  assert.equal(server.sent.length, 4);

  const askForCode = () => server.stranger.refused('POST', '/auth/codes', { contact: phone(9) });
  assert.deepEqual([await askForCode(), await askForCode()], ['202', '429 text_limit']);
});

test('each message is sent once when several relays run at the same moment', async (t) => {
  const { server, other, place } = await startPair(t);
  const watchers = await times(30, (n) => place.watcher({}, n % 2 ? { contact: phone(n) } : {}));
  await place.addSlot();

  server.clock.advance(5 * SECOND);
  await Promise.all([server, other, server, other].map((each) => relayAfter(each, 0)));
  assert.deepEqual(recipients(server).sort(), watchers.map(({ contact }) => contact).sort());
});

test('the oldest alerts are texted first', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const diners = [];
  for (let n = 0; n < 40; n++) diners.unshift(await server.diner({ contact: phone(n) }));
  for (const diner of diners) {
    await diner.register();
    await diner.post('/alerts', place.alert());
  }
  await place.addSlot();
  await relayAfter(server, 5 * SECOND);

  // Several are sent at once, so the order is exact only from afar.
  const order = recipients(server);
  assert.ok(order.indexOf(diners[0].contact) < order.indexOf(diners.at(-1).contact));
});
