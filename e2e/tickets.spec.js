import { expect } from '@playwright/test';
import { HOLD, spacedCode } from '#rules/tickets.js';
import { addDeal } from '../server/test/support/tickets.js';
import { button, openAs, photograph } from './support/fixtures.js';
import { checkoutFrom, shown, test } from './support/tickets.js';

const BUY = 'Buy for ₩63,000';
const PAY = 'Pay ₩63,000';

test('a diner finds a deal on Home, leaves the checkout and the app, pays later and is refunded', async ({
  page,
  shop: { deal, diner },
}) => {
  await openAs(page, diner);
  await page.getByRole('button', { name: /Lunch omakase.*30% off/ }).click();
  await expect(button(page, BUY)).toBeVisible();
  await photograph(page, 'deal');
  const abandoned = await checkoutFrom(button(page, BUY));
  await expect(abandoned.getByText('This is a test checkout')).toBeVisible();
  await photograph(abandoned, 'checkout');
  await abandoned.close();
  await expect(button(page, 'Open checkout')).toBeVisible();
  await photograph(page, 'purchase-pending');

  await page.goto(`/deals/${deal.id}`);
  const checkout = await checkoutFrom(button(page, 'Continue payment'));
  await button(checkout, PAY).click();
  await expect(shown(page, 'Show this to the staff')).toBeVisible();
  await photograph(page, 'purchase-paid');
  await photograph(checkout, 'checkout-paid');

  await page.goto('/tickets');
  await expect(page.getByRole('button', { name: /Lunch omakase.*Sold out/ })).toBeVisible();
  await page.getByRole('radio', { name: 'My tickets' }).click();
  await button(page, 'Refund ticket').click();
  await button(page.getByRole('dialog'), 'Refund ticket').click();
  await expect(page.getByRole('group', { name: 'Sushi Haneul' })).toContainText('Refunded');
  expect(await deal.stock()).toBe(1);
});

test('with no socket, polling brings a decline, and the deal can be bought again', async ({
  page,
  wire,
  shop: { deal, diner },
}) => {
  await openAs(page, diner, `/deals/${deal.id}`);
  wire.loses = ({ type }) => type === 'changed';
  await (await checkoutFrom(button(page, BUY))).close();

  const checkout = await checkoutFrom(button(page, 'Open checkout'));
  await button(checkout, 'Decline the payment').click();

  await expect(shown(page, 'The payment was declined. You were not charged.')).toBeVisible();
  await button(page, 'View deal').click();
  await expect(button(page, BUY)).toBeEnabled();
});

test('a checkout paid after its hold, with the last ticket gone, says "Sold out"', async ({
  page,
  server,
  shop: { deal, diner },
}) => {
  await openAs(page, diner, `/deals/${deal.id}`);
  const checkout = await checkoutFrom(button(page, BUY));

  server.clock.advance(HOLD);
  await expect(shown(page, 'The hold ended before you paid.')).toBeVisible();
  await deal.buy(await server.diner());
  await button(checkout, PAY).click();

  await expect(checkout.getByRole('status')).toContainText(/Sold out.*not charged/s);
  await expect(shown(page, 'The last ticket went after your hold ended.')).toBeVisible();
});

test('offline, a code is still readable, and nothing can be bought or refunded', async ({
  page,
  shop: { place, deal, validity, diner },
}) => {
  const { code } = await deal.buy(diner);
  await addDeal(place, { ...validity, programName: 'Dinner omakase' });
  await openAs(page, diner, `/restaurants/${place.id}`);
  await button(page, 'Buy ticket').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Dinner omakase/ })
    .click();
  await expect(button(page, BUY)).toBeEnabled();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('binjari.cache')))
    .toMatch(new RegExp(`^(?=.*${code})(?=.*"/deals/)`));

  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket('**/api/push', (socket) => socket.close());
  await page.reload();
  await expect(shown(page, /You're offline. Showing this as of/)).toBeVisible();
  await expect(button(page, BUY)).toBeDisabled();

  await page.goto('/plans');
  await shown(page, spacedCode(code)).click();
  await expect(shown(page, 'Show this to the staff')).toBeVisible();
  await expect(button(page, 'Refund ticket')).toBeDisabled();
});

test('staff add a deal, are told when its price is no discount, and stop it', async ({
  page,
  shop: { place, deal, diner },
}) => {
  await place.staff.post(`/deals/${deal.id}/stop`);
  await openAs(page, place.staff, '/manage/restaurant');
  await page.getByRole('radio', { name: /Deals/i }).click();
  await button(page, 'Add deal').click();
  const sheet = page.getByRole('dialog', { name: 'New deal' });
  const price = sheet.getByRole('textbox', { name: 'Ticket price (₩)' });
  await price.fill('90,000');
  await sheet.getByRole('textbox', { name: 'Number of tickets' }).fill('１２');
  await button(sheet, 'Add deal').click();
  await expect(sheet.getByRole('alert')).toContainText('must be below the original');
  await photograph(page, 'deal-sheet');

  await price.fill('72,000');
  await button(sheet, 'Add deal').click();
  await expect(shown(page, '12 left · 0 sold')).toBeVisible();
  const [{ id: dealId }] = (await diner.get('/deals')).items;
  await diner.post('/purchases', { dealId });
  await expect(shown(page, '11 left')).toBeVisible();
  await photograph(page, 'deals-staff');

  await button(page, 'Stop selling').click();
  await button(page.getByRole('dialog'), 'Stop selling').click();
  await expect(shown(page, '20% off')).toBeHidden();
  expect((await diner.get('/deals')).items).toEqual([]);
});
