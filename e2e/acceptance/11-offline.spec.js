import { expect } from '@playwright/test';
import { button, openAs, photograph, test } from '../support/fixtures.js';
import { addNeighbourhood, cards } from '../support/search.js';

async function expectCachedPage(page) {
  await button(page, 'Saved').click();
  await expect(cards(page)).toHaveText([/Sushi Haneul/]);
  await cards(page).click();
  await expect(page.getByText('Lunch omakase').last()).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: "You're offline" })).toBeVisible();
  await expect(button(page, 'Book')).toBeDisabled();
}

test('in airplane mode a saved restaurant opens, and Book is disabled', async ({
  page,
  context,
  server,
}) => {
  const [{ id }] = await addNeighbourhood(server);
  await openAs(page, await server.diner(), `/restaurants/${id}`);
  await button(page, 'Save').click();
  await expect(button(page, 'Remove from Saved')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Back').click();
  await expectCachedPage(page);
  await page.getByRole('group', { name: 'Map' }).scrollIntoViewIfNeeded();
  await photograph(page, 'restaurant-offline');

  await context.setOffline(false);
  await expect(button(page, 'Book')).toBeEnabled();
  await button(page, 'Remove from Saved').click();
  await expect(button(page, 'Save')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('a page saved on another device opens after a restart with no server', async ({
  page,
  server,
}) => {
  const [{ id }] = await addNeighbourhood(server);
  const diner = await server.diner();
  await diner.put(`/me/saves/${id}`);
  await openAs(page, diner);
  await page.waitForFunction(() => localStorage['binjari.cache']?.includes('Lunch omakase'));

  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket('**/api/push', (socket) => socket.close());
  await page.reload();
  await expectCachedPage(page);
});
