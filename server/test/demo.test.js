import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { addDays, DAY } from '#rules/koreaTime.js';
import { freeSeats } from '#rules/slots.js';
import { loadConfig } from '../src/config.js';
import { openContext } from '../src/context.js';
import { seed } from '../src/demo/seeds/index.js';
import { createDemoServer } from '../src/demo/server.js';
import { clientOf } from './support/client.js';
import { freshStorage } from './support/database.js';
import { runCommand, startCommand, startServing } from './support/process.js';
import { isoAt, rowsOf, testClock, times, TODAY } from './support/server.js';

const TOMORROW = addDays(TODAY, 1);

function visitorsOf(url) {
  const stranger = clientOf(url);
  const signedIn = ({ token, user }) => ({ ...clientOf(url, token), user });
  return {
    stranger,
    ready: async (account) => signedIn(await stranger.post('/demo/sessions', { account })),
    async signUp(contact = 'new@example.com') {
      const { demoCode } = await stranger.post('/auth/codes', { contact });
      return signedIn(await stranger.post('/auth/sessions', { contact, code: demoCode }));
    },
  };
}

async function startDemo(t, prepare) {
  const storage = await freshStorage(null);
  await prepare?.(storage.env);
  const clock = testClock();
  const senders = { mail: async () => {} };
  const server = await createDemoServer({ ...storage.env, PORT: '0' }, { now: clock.now, senders });
  t.after(() => server.close().then(storage.remove));
  const url = await server.listen({ schedule: false });
  return { ...server, ...visitorsOf(url), url, clock };
}

/** A loopback port that only counts who connects. */
async function startTripwire(t) {
  const tripwire = { connections: 0 };
  const listener = createServer((socket) => {
    tripwire.connections++;
    socket.destroy();
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  t.after(() => listener.close());
  return Object.assign(tripwire, { address: `127.0.0.1:${listener.address().port}` });
}

const gridOf = async (person, restaurantId, date) =>
  (await person.get(`/restaurants/${restaurantId}/slots?date=${date}`)).items;

const confirmedOf = async (diner) =>
  (await diner.get('/me/plans')).bookings.filter(({ state }) => state === 'confirmed');

const countsOf = (demo) =>
  Promise.all(
    ['users', 'restaurants', 'programs', 'slots', 'bookings'].map(
      async (table) => (await rowsOf(demo, table)).length,
    ),
  );

test('a new sign-up has no plans, and thirty restaurants with pictures and menus', async (t) => {
  const demo = await startDemo(t);
  const visitor = await demo.signUp();
  const { bookings, alerts } = await visitor.get('/me/plans');
  assert.deepEqual([bookings, alerts], [[], []]);

  const { items } = await visitor.get('/restaurants?limit=100');
  assert.equal(items.length, 30);
  for (const { id, photo } of items) {
    const page = await visitor.get(`/restaurants/${id}`);
    assert.ok(page.bestDishes.length && page.programs.length && page.hours.length, page.name);
    for (const text of [page.name, page.region]) assert.match(text, /[a-z].*[가-힣]/);
    const picture = await fetch(demo.url + photo, { method: 'HEAD' });
    assert.equal(picture.headers.get('content-type'), 'image/jpeg');
  }
});

test('Home has three collections, and one restaurant waits for the operator', async (t) => {
  const demo = await startDemo(t);
  const operator = await demo.ready('operator');
  const { items } = await operator.get('/collections');
  assert.deepEqual(
    items.map(({ purpose, restaurants }) => `${purpose} ${restaurants.length}`),
    ['date 8', 'solo 8', 'family 8'],
  );
  assert.equal((await operator.get('/approvals')).items.length, 1);
});

test('some slots are full, and every taken seat belongs to a booking', async (t) => {
  const demo = await startDemo(t);
  const slots = await rowsOf(demo, 'slots');
  const full = slots.filter((slot) => freeSeats(slot) === 0);
  assert.ok(full.length > slots.length / 20 && full.length < slots.length / 4);

  const seats = {};
  for (const { slotId, partySize } of await rowsOf(demo, 'bookings')) {
    seats[slotId] = (seats[slotId] ?? 0) + partySize;
  }
  for (const slot of slots) assert.equal(slot.bookedSeats, seats[slot.id] ?? 0);
});

test('each restaurant has reviews of past visits, and the ready diner has one to write', async (t) => {
  const demo = await startDemo(t);
  const diner = await demo.ready('diner');
  const { items } = await diner.get('/restaurants?limit=100');
  assert.ok(items.every(({ reviewCount }) => reviewCount >= 3));
  const reviews = (await diner.get(`/restaurants/${items[0].id}/reviews`)).items;
  assert.equal(new Set(reviews.map(({ text }) => text)).size, reviews.length);
  assert.ok(reviews.every(({ createdAt }) => Date.parse(createdAt) < demo.clock.now()));
  assert.ok(reviews.some(({ photos }) => photos.length > 0));

  const visit = (await diner.get('/me/plans')).bookings.find(({ state }) => state === 'visited');
  await diner.post('/reviews', { bookingId: visit.id, stars: 5, text: 'A lovely evening.' });
});

test('the ready diner follows and is followed, and seeding again keeps an unfollow', async (t) => {
  const demo = await startDemo(t);
  const diner = await demo.ready('diner');
  const listed = async (list) => (await diner.get(`/users/${diner.user.id}/${list}`)).items;
  const following = await listed('following');
  assert.deepEqual([following.length, (await listed('followers')).length], [3, 3]);

  await diner.delete(`/users/${following[0].id}/follow`);
  await demo.runJob('topUpDemo');
  assert.equal((await listed('following')).length, 2);
});

test('the ready accounts sign in as often as wanted, each as the same user', async (t) => {
  const demo = await startDemo(t);
  for (const account of ['diner', 'staff', 'operator']) {
    const users = (await times(8, () => demo.ready(account))).map(({ user }) => user);
    assert.equal(new Set(users.map(({ id }) => id)).size, 1);
    assert.equal(users[0].role, account);
    assert.ok(users[0].nickname);
  }
  assert.equal((await confirmedOf(await demo.ready('diner'))).length, 1);
  assert.match(await demo.stranger.refused('POST', '/demo/sessions', { account: 'chef' }), /^400/);
});

test("the ready diner's table sets off an alert, and comes back once it is taken", async (t) => {
  const demo = await startDemo(t);
  const [diner, staff, visitor] = [
    await demo.ready('diner'),
    await demo.ready('staff'),
    await demo.signUp(),
  ];
  const [{ id: restaurantId }] = (await visitor.get('/restaurants')).items;
  const [booking] = await confirmedOf(diner);
  assert.equal(staff.user.restaurantId, restaurantId);
  assert.deepEqual([booking.restaurantId, booking.start], [restaurantId, isoAt(TOMORROW, '19:00')]);

  const table = { id: booking.slotId };
  assert.equal(await visitor.tryToBook(table), '409 just_taken');
  await visitor.register();
  await visitor.post('/alerts', {
    restaurantId,
    date: TOMORROW,
    partySize: 2,
    timeFrom: '18:00',
    timeTo: '20:00',
  });
  await diner.cancel(booking);
  assert.equal((await visitor.waiting())[0].kind, 'seatOpened');
  await visitor.book(table);

  const [next] = await confirmedOf(await demo.ready('diner'));
  const grid = await gridOf(visitor, restaurantId, TOMORROW);
  assert.equal(freeSeats(grid.find(({ id }) => id === next.slotId)), 0);
});

test("seeding again adds nothing and keeps staff's changes, until days have passed", async (t) => {
  const demo = await startDemo(t);
  const staff = await demo.ready('staff');
  const { restaurantId } = staff.user;
  await staff.delete(`/slots/${(await gridOf(staff, restaurantId, TOMORROW)).at(-1).id}`);
  await staff.put(`/restaurants/${restaurantId}/blocked-dates/${addDays(TODAY, 50)}`);
  const before = await countsOf(demo);
  await demo.runJob('topUpDemo');
  assert.deepEqual(await countsOf(demo), before);

  demo.clock.advance(40 * DAY);
  await demo.runJob('topUpDemo');
  assert.equal((await gridOf(staff, restaurantId, addDays(TODAY, 60))).length, 5);
  const starts = (await confirmedOf(await demo.ready('diner'))).map(({ start }) => start);
  assert.ok(starts.includes(isoAt(addDays(TODAY, 41), '19:00')));
});

test('a start that was cut short is completed by the next', async (t) => {
  async function interrupt(env, transactions) {
    const ctx = await openContext(loadConfig(env, { demo: true }), console, testClock());
    const transaction = (work) =>
      ctx.transaction(async (tx) => {
        const result = await work(tx);
        if (--transactions === 0) throw new Error('cut short');
        return result;
      });
    await assert.rejects(seed({ ...ctx, transaction }), /cut short/);
    await ctx.close();
  }
  const resumed = await startDemo(t, async (env) => {
    for (const transactions of [2, 10]) await interrupt(env, transactions);
  });
  assert.deepEqual(await countsOf(resumed), await countsOf(await startDemo(t)));
});

test('the demo and a real server in one data folder share no data, sender or shortcut', async (t) => {
  const { env, remove } = await freshStorage(null);
  const tripwire = await startTripwire(t);
  await runCommand(t, ['operator', 'add', 'owner@example.com'], env);
  const realFiles = async () => {
    const names = (await readdir(env.DATA_DIR)).filter((name) => name.includes('.'));
    return Promise.all(names.map((name) => readFile(path.join(env.DATA_DIR, name))));
  };
  const before = await realFiles();

  const command = startCommand(t, ['demo'], {
    ...env,
    DATABASE_URL: `postgres://${tripwire.address}/real`,
    SMTP_URL: `smtp://${tripwire.address}`,
    SMS_WEBHOOK_URL: `http://${tripwire.address}`,
  });
  const [, url] = await command.printed(/demo is at (http:\/\/127\.0\.0\.1:\d+)\n/);
  await command.printed(/Sushi Haneul.* at 19:00/);
  const demo = visitorsOf(url);
  assert.equal((await demo.signUp('owner@example.com')).user.role, 'diner');
  await demo.signUp('010-2000-0000');
  const { token } = await demo.ready('operator');
  assert.equal((await command.stop('SIGTERM')).code, 0);
  assert.equal(tripwire.connections, 0);
  assert.deepEqual(await realFiles(), before);

  const real = await startServing(t, env);
  t.after(remove);
  const stranger = clientOf(real.url);
  assert.match(await stranger.refused('POST', '/demo/sessions', { account: 'diner' }), /^404/);
  assert.match(await clientOf(real.url, token).refused('GET', '/me'), /^401/);
  const contact = 'diner@binjari.example';
  assert.deepEqual(await stranger.post('/auth/codes', { contact }), {});
  const [, code] = await real.printed(/To diner@\S+ \D*(\d{6})/);
  const diner = clientOf(
    real.url,
    (await stranger.post('/auth/sessions', { contact, code })).token,
  );
  assert.deepEqual((await diner.get('/restaurants')).items, []);
});
