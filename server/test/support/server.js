import { koreaInstant } from '#rules/koreaTime.js';
import { loadConfig } from '../../src/config.js';
import * as accounts from '../../src/features/accounts/service.js';
import { createServer } from '../../src/server.js';
import { clientOf } from './client.js';
import { freshStorage } from './database.js';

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
 * `beside` to share its database and clock.
 */
export async function startServer(t, { env, config, adapters, beside } = {}) {
  const storage = beside?.storage ?? (await freshStorage());
  const clock = beside?.clock ?? testClock();
  const sent = beside?.sent ?? [];
  const record = async (message) => void sent.push(message);
  const server = await createServer(
    { ...loadConfig({ ...storage.env, PORT: '0', LOG_LEVEL: 'error', ...env }), ...config },
    { adapters: { now: clock.now, senders: { text: record, mail: record }, ...adapters } },
  );
  const url = await server.listen({ schedule: false });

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

    return {
      id,
      staff,
      addSlot,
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
      /** The body of an alert for two on Friday, 18:00–20:00. */
      alert: (changes) => ({
        restaurantId: id,
        date: FRIDAY,
        partySize: 2,
        timeFrom: '18:00',
        timeTo: '20:00',
        ...changes,
      }),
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
