import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { koreaDate } from '#rules/koreaTime.js';
import { createDemoServer } from '../../server/src/demo/server.js';
import { clientOf } from '../../server/test/support/client.js';
import { checkOut } from '../../server/test/support/tickets.js';

/** Gives the ready diner one plan of each kind, and says what to put in each link's `:id`. */
async function furnish({ diner, operator }) {
  const booking = (await diner.get('/me/plans')).bookings.find(
    ({ state }) => state === 'confirmed',
  );
  const { restaurantId } = booking;
  const date = koreaDate(Date.parse(booking.start));
  const party = { restaurantId, partySize: 2 };
  const alert = await diner.post('/alerts', { ...party, date, timeFrom: '11:00', timeTo: '13:00' });
  const entry = await diner.post('/waitlist-entries', party);
  const deal = (await diner.get('/deals')).items.find(({ stock }) => stock > 0);
  const purchase = await diner.post('/purchases', { dealId: deal.id });
  await checkOut(purchase);
  await diner.put(`/me/saves/${restaurantId}`);
  const { items: reviews } = await diner.get(`/restaurants/${restaurantId}/reviews`);
  const { items: collections } = await operator.get('/collections/all');
  const ids = {
    restaurants: restaurantId,
    bookings: booking.id,
    alerts: alert.id,
    'waitlist-entries': entry.id,
    deals: deal.id,
    purchases: purchase.id,
    users: reviews.find(({ author }) => author).author.id,
    collections: collections[0].id,
  };
  return { ids, date };
}

/** The demo on a loopback port, with its ready `accounts` signed in. */
export async function startDemo() {
  const folder = await mkdtemp(join(tmpdir(), 'binjari-'));
  const server = await createDemoServer({ DATA_DIR: folder, PORT: '0', LOG_LEVEL: 'error' });
  const url = await server.listen({ schedule: false });
  const accounts = {};
  for (const account of ['diner', 'staff', 'operator']) {
    const { token } = await clientOf(url).post('/demo/sessions', { account });
    accounts[account] = clientOf(url, token);
  }
  const { ids, date } = await furnish(accounts);

  return {
    url,
    accounts,
    /** A navigator's path as a link that has something to show. */
    linkTo(path) {
      const filled = path.replace(/([\w-]+)\/:id/, (_, kind) => `${kind}/${ids[kind]}`);
      const day = /\/(book|bookings|slots)$/.test(path) ? `?date=${date}` : '';
      return `/${filled.replace(':list', 'followers')}${day}`;
    },
    async close() {
      await server.close();
      await rm(folder, { recursive: true });
    },
  };
}
