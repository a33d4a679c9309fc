import { expect } from '@playwright/test';
import { addDays } from '#rules/koreaTime.js';
import { visit } from '../server/test/support/reviews.js';
import { setStatus } from '../server/test/support/server.js';
import { button, openAs } from './support/fixtures.js';
import { test as base } from './support/tickets.js';

const WAYS_OUT = ['Cancel', 'Cancel booking', 'Cancel alert', 'Refund ticket'];

const test = base.extend({
  /** The shop, whose diner has a booking, a place in the queue, an alert and a ticket there. */
  async shop({ shop }, use) {
    const { place, diner, deal, validity } = shop;
    await diner.book(await place.addSlot({ date: addDays(validity.validFrom, 2) }));
    await place.staff.put(`/restaurants/${place.id}/waitlist`, { open: true });
    await diner.post('/waitlist-entries', { restaurantId: place.id, partySize: 2 });
    await diner.post('/alerts', place.alert({ date: validity.validTo }));
    await deal.buy(diner);
    await use(shop);
  },
});

test('every kind of plan is cancelled from My plans, even at a hidden restaurant', async ({
  page,
  server,
  shop: { place, diner },
}) => {
  await setStatus(server, place, 'hidden');
  await openAs(page, diner, '/plans');
  for (const label of WAYS_OUT) {
    await button(page, label).click();
    await page.getByRole('dialog').getByRole('button').last().click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(button(page, label)).toBeHidden();
  }
  expect(await diner.get('/me/plans')).toMatchObject({
    bookings: [{ state: 'cancelled' }],
    waitlistEntries: [{ state: 'cancelled' }],
    alerts: [{ state: 'cancelled' }],
    purchases: [{ state: 'refunded' }],
  });
});

test('after a reload with no server, plans show with their time and cannot be changed', async ({
  page,
  shop: { diner },
}) => {
  await openAs(page, diner, '/plans');
  await page.waitForFunction(() => localStorage['binjari.cache']?.includes('Lunch omakase'));
  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket('**/api/push', (socket) => socket.close());
  await page.reload();

  await expect(page.getByText(/You're offline.*as of \d\d:\d\d/)).toBeVisible();
  for (const label of WAYS_OUT) await expect(button(page, label)).toBeDisabled();
});

test('a read that gets no answer times out, and can be tried again', async ({
  page,
  shop: { diner },
}) => {
  await page.route('**/api/me/plans', () => {});
  await page.route('**/api/health', () => {});
  await page.routeWebSocket('**/api/push', () => {});
  await openAs(page, diner, '/plans');
  await expect(page.getByRole('alert')).toContainText('That took too long');

  await page.unroute('**/api/me/plans');
  await button(page, 'Try again').click();
  await expect(button(page, 'Cancel booking')).toBeEnabled();
});

test('a hidden restaurant says so before a booking or a review is begun', async ({
  page,
  server,
  shop: { place, diner },
}) => {
  const { bookingId } = await visit(server, place, diner);
  await setStatus(server, place, 'hidden');
  await openAs(page, diner, `/bookings/${bookingId}`);

  await button(page, 'Write review').click();
  await expect(page.getByText("This restaurant isn't taking reviews right now.")).toBeVisible();
  await expect(button(page, 'Post review')).toBeDisabled();
  await button(page, 'Back').click();

  await button(page, 'Book again').click();
  await expect(page.getByRole('alert')).toContainText("isn't taking bookings right now");
  await button(page, 'Find another restaurant').click();
  await expect(page).toHaveURL(/\/search/);
  await expect(page.getByText('No restaurants yet')).toBeVisible();
});
