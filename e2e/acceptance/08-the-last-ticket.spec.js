import { expect } from '@playwright/test';
import { DEAL, settledBooks } from '../../server/test/support/tickets.js';
import { button, openAs } from '../support/fixtures.js';
import { shown, test } from '../support/tickets.js';

test('two diners buy the last ticket at once: one pays, and the other is told "Sold out" and not charged', async ({
  page,
  server,
  shop: { deal, diner },
  newDevice,
}) => {
  const pages = [page, await newDevice()];
  await openAs(pages[0], diner, `/deals/${deal.id}`);
  await openAs(pages[1], await server.diner(), `/deals/${deal.id}`);
  const buttons = pages.map((each) => button(each, 'Buy for ₩63,000'));
  for (const buy of buttons) await expect(buy).toBeEnabled();

  const opened = Promise.any(pages.map((each) => each.waitForEvent('popup')));
  await Promise.all(buttons.map((buy) => buy.click()));
  const checkout = await opened;
  const winner = pages.find((each) => each.context() === checkout.context());
  const loser = pages.find((each) => each !== winner);
  await button(checkout, 'Pay ₩63,000').click();

  await expect(checkout.getByRole('heading', { name: 'Paid' })).toBeVisible();
  await expect(shown(winner, /^\w{4}-\w{4}$/)).toBeVisible();
  await expect(loser.getByRole('alert')).toContainText(/Sold out.*not charged/);
  await expect(button(loser, 'Sold out')).toBeDisabled();
  expect(await settledBooks(server)).toEqual({ charged: [DEAL.priceKrw], reserved: [] });
});
