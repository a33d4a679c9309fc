import { koreaInstant } from '#rules/koreaTime.js';
import { loadConfig } from '../../src/config.js';
import * as accounts from '../../src/features/accounts/service.js';
import { setRestaurantStatus } from '../../src/features/approvals/service.js';
import { createServer } from '../../src/server.js';
import { clientOf } from './client.js';
import { freshStorage, postgresUrl } from './database.js';

/** The test clock starts at noon on this Monday, Korea time, and moves only when told to. */
export const TODAY = '2030-01-07';
export const FRIDAY = '2030-01-11';

export const isoAt = (date, time) => new Date(koreaInstant(date, time)).toISOString();

export function testClock(start = koreaInstant(TODAY, '12:00')) {
  let now = start;
  return {
    now: () => now,
    advance: (milliseconds) => (now += milliseconds),
    set: (date, time) => (now = koreaInstant(date, time)),
  };
}

export const RESTAURANT = {
  name: 'Sushi Haneul',
  region: 'Seongsu',
  address: '12 Yeonmujang-gil',
  lat: 37.5445,
  lng: 127.0557,
  cuisine: 'sushi',
  priceBand: 3,
};

let people = 0;

/**
 * A real server on a loopback port and an empty database, closed when the test `t` ends. Texts and
 * e-mails land in `sent`, and timed jobs run only through `runJob`. Pass another server as
 * `beside` to share its database and clock, a `cluster` address to use that PostgreSQL, or the
 * `storage` to open.
 */
export async function startServer(t, { env, config, adapters, beside, cluster, storage } = {}) {
  storage ??= beside?.storage ?? (await freshStorage(cluster));
  const clock = beside?.clock ?? testClock();
  const sent = beside?.sent ?? [];
  const record = async (message) => void sent.push(message);
  const server = await createServer(
    { ...loadConfig({ ...storage.env, PORT: '0', LOG_LEVEL: 'error', ...env }), ...config },
    { adapters: { now: clock.now, senders: { text: record, mail: record }, ...adapters } },
  );
  await server.listen({ schedule: false });
  // The socket's own address, since PUBLIC_URL may name any host.
  const url = `http://127.0.0.1:${server.app.server.address().port}`;

  const running = beside?.running ?? [];
  running.push(server);
  if (!beside) {
    t.after(async () => {
      await Promise.all(running.map((each) => each.close()));
      await storage.remove();
    });
  }

  /** Someone signed in, without the round of codes. The same `contact` again is a second device. */
  async function signedIn({ contact = `person${++people}@example.com`, language, ...fields } = {}) {
    const { token, user } = await server.ctx.transaction(async (tx) => {
      const found = await accounts.findOrCreateUser(tx, { contact, language: language ?? 'en' });
      const nickname = found.nickname ?? `Diner ${people}`;
      return accounts.openSession(
        tx,
        await accounts.updateUser(tx, found, { nickname, ...fields }),
      );
    });
    return { ...clientOf(url, token), id: user.id, contact };
  }

  const operator = () => signedIn({ role: 'operator' });

  /** A restaurant, live unless `approved` is false, with its signed-in `staff`. */
  async function restaurant({ approved = true, ...profile } = {}) {
    const staff = await signedIn();
    const { id } = await staff.post('/restaurants', { ...RESTAURANT, ...profile });
    if (approved) await (await operator()).post(`/restaurants/${id}/approve`);

    const addSlot = ({ date = FRIDAY, time = '19:00', seats = 4, tableType = 'hall' } = {}) =>
      staff.post(`/restaurants/${id}/slots`, {
        start: isoAt(date, time),
        capacitySeats: seats,
        tableType,
      });

    /** The body of an alert for two on Friday, 18:00–20:00. */
    const alert = (changes) => ({
      restaurantId: id,
      date: FRIDAY,
      partySize: 2,
      timeFrom: '18:00',
      timeTo: '20:00',
      ...changes,
    });

    return {
      id,
      staff,
      addSlot,
      alert,
      /** A diner who takes pushes and has set that `alert`. `state()` reads it afresh. */
      async watcher(changes, person) {
        const diner = await signedIn(person);
        await diner.register();
        const saved = await diner.post('/alerts', alert(changes));
        const state = async () => (await diner.get(`/alerts/${saved.id}`)).state;
        return { ...diner, alert: saved, state };
      },
      /** The slots that a diner is offered. */
      grid: async (date = FRIDAY) =>
        (await staff.get(`/restaurants/${id}/slots?date=${date}`)).items,
      /** A slot whose every seat one diner holds. `cancel()` frees them. */
      async fullSlot(options) {
        const [slot, holder] = [await addSlot(options), await signedIn()];
        const booking = await holder.post('/bookings', {
          slotId: slot.id,
          partySize: slot.capacitySeats,
        });
        return {
          slot,
          holder,
          booking,
          cancel: () => holder.post(`/bookings/${booking.id}/cancel`),
        };
      },
    };
  }

  return {
    ...server,
    url,
    clock,
    sent,
    storage,
    running,
    stranger: clientOf(url),
    diner: signedIn,
    operator,
    restaurant,
    /** The same sign-in, talking to this server. */
    as: (person) => ({ ...person, ...clientOf(url, person.token) }),
  };
}

/** A server with one live restaurant, which is where most tests begin. */
export async function startWithRestaurant(t, options) {
  const server = await startServer(t, options);
  return { server, place: await server.restaurant() };
}

/** The rows that a table holds, for what no call reveals. */
export const rowsOf = (server, table) => server.ctx.db.selectFrom(table).selectAll().execute();

/** How often each value occurs. */
export function tally(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

/** Runs `work` `count` times at once. */
export const times = (count, work) =>
  Promise.all(Array.from({ length: count }, (_, index) => work(index)));

export const setStatus = (server, place, status) =>
  server.ctx.transaction((tx) => setRestaurantStatus(tx, place.id, status));

/** Two servers on one PostgreSQL. SQLite carries one, so there `other` is the same server. */
export async function startPair(t, options) {
  const { server, place } = await startWithRestaurant(t, options);
  const other = postgresUrl ? await startServer(t, { ...options, beside: server }) : server;
  return { server, other, place };
}

/** Moves the clock on, then queues and sends the texts and e-mails that are due. */
export async function relayAfter(server, milliseconds) {
  server.clock.advance(milliseconds);
  for (const job of ['queueRelays', 'sendTexts', 'sendMail']) await server.runJob(job);
}

/** The `n`th of ten thousand Korean mobile numbers. */
export const phone = (n = 0) => `+82102000${String(n).padStart(4, '0')}`;
