import { expect } from '@playwright/test';
import { button, openAs, seatDialog, test } from './support/fixtures.js';

// A headless browser has no other tab to switch to.
const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test('a push missed while disconnected arrives on reconnecting, and once even if its receipt is lost', async ({
  page,
  scene,
  wire,
}) => {
  await openAs(page, scene.diner);
  await wire.sees('ready');
  await wire.cut();
  await scene.cancel();
  wire.loses = ({ type }) => type === 'ack';
  wire.mend();
  await button(seatDialog(page), 'Not now').click();

  const receipts = wire.count('ack');
  await page.reload();
  await wire.sees('ack', receipts + 1);
  await expect(seatDialog(page)).toBeHidden();
});

test('a hidden tab does not acknowledge, and shows the push when it is looked at', async ({
  page,
  scene,
  wire,
}) => {
  await openAs(page, scene.diner, '/plans');
  await wire.sees('ready');
  await setVisibility(page, 'hidden');
  await scene.cancel();
  await expect(page.getByText('Seat opened', { exact: true })).toBeVisible();
  expect(wire.count('notification')).toBeGreaterThan(0);
  expect(wire.count('ack')).toBe(0);
  await expect(seatDialog(page)).toBeHidden();

  await setVisibility(page, 'visible');
  await expect(seatDialog(page)).toBeVisible();
  await wire.sees('ack');
});

test('a diner who taps too late is told kindly, watches again in one tap, and gets the next seat', async ({
  page,
  server,
  scene,
  wire,
}) => {
  await openAs(page, scene.diner);
  await scene.cancel();
  await expect(seatDialog(page)).toBeVisible();
  // The tap has to beat the news that the seat has gone.
  wire.loses = ({ type }) => type === 'changed';
  const rival = await server.diner();
  const won = await rival.post('/bookings', { slotId: scene.slot.id, partySize: 4 });
  await button(seatDialog(page), 'Book 19:00').click();

  await button(
    page.getByRole('dialog', { name: 'That seat was just taken' }),
    'Alert me again',
  ).click();
  await expect(page.getByText("You're watching again")).toBeVisible();
  await rival.post(`/bookings/${won.id}/cancel`);
  await expect(seatDialog(page)).toBeVisible();
});

test('an open dialog says when its seat goes, and leads to what else is open', async ({
  page,
  scene,
}) => {
  await scene.restaurant.addSlot({ time: '21:00' });
  await openAs(page, scene.diner);
  await scene.cancel();
  await expect(seatDialog(page)).toBeVisible();
  await scene.holder.post('/bookings', { slotId: scene.slot.id, partySize: 3 });

  await expect(page.getByRole('dialog')).toContainText('Still free that day: 21:00');
  await button(page, 'See other times').click();
  await expect(page.getByLabel(/21:00.*4 seats/)).toBeVisible();
});

test('a booking whose answer is lost is made once when tried again', async ({ page, scene }) => {
  await openAs(page, scene.diner);
  await scene.cancel();
  await page.route('**/api/bookings', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(seatDialog(page), 'Book 19:00').click();
  await expect(page.getByText("We couldn't reach Binjari")).toBeVisible();
  await button(seatDialog(page), 'Book 19:00').click();

  await expect(page).toHaveURL(/\/bookings\//);
  expect((await scene.diner.get('/me/plans')).bookings).toHaveLength(1);
});

test('with no push token, as after a refused permission, only My plans shows the seat', async ({
  page,
  scene,
  wire,
}) => {
  await page.route('**/me/push-tokens', (route) => route.fulfill({ status: 204 }));
  await openAs(page, scene.diner, '/plans');
  await wire.sees('ready');
  await scene.cancel();

  await expect(page.getByText('Seat opened', { exact: true })).toBeVisible();
  expect(wire.count('notification')).toBe(0);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a diner hears on any screen that the restaurant cancelled', async ({ page, scene }) => {
  await openAs(page, scene.holder, '/profile');
  await scene.restaurant.staff.post(`/bookings/${scene.booking.id}/cancel`);

  const dialog = page.getByRole('dialog', { name: 'The restaurant cancelled your booking' });
  await expect(dialog).toContainText('Fri 11 Jan · 19:00');
});
