import { expect } from '@playwright/test';
import { SECOND } from '#rules/koreaTime.js';
import { relayAfter } from '../server/test/support/server.js';
import { askForCode, button, enterCode, test } from './support/fixtures.js';

test('the link in a message, opened while signed out, leads through sign-in to the seat', async ({
  page,
  server,
  scene: { diner, cancel },
}) => {
  await diner.register();
  await cancel();
  await relayAfter(server, 6 * SECOND);
  const [link] = server.sent.at(-1).text.match(/http\S+/);

  await page.goto(link);
  await askForCode(page, diner.contact);
  await enterCode(page, server);
  await expect(page.getByRole('dialog', { name: 'A seat just opened' })).toBeVisible();
  await expect(page).toHaveURL(link);
  await button(page.getByRole('dialog'), 'Book 19:00').click();

  await expect(page).toHaveURL(/\/bookings\//);
});
