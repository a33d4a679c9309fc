import { expect } from '@playwright/test';
import { addListed } from '../server/test/support/search.js';
import { FRIDAY, setStatus } from '../server/test/support/server.js';
import { button, openAs, photograph, test } from './support/fixtures.js';
import { addNeighbourhood, cards, searchBox } from './support/search.js';

test('filters narrow the list, and each can be removed', async ({ page, server }) => {
  await addNeighbourhood(server);
  await openAs(page, await server.diner(), '/search');
  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: '₩ ₩ ₩', exact: true }).click();
  await page.getByRole('radio', { name: 'Noodles' }).click();
  await photograph(page, 'search-filters');
  await button(page, 'Show results').click();
  await expect(page.getByText('No matches — remove a filter')).toBeVisible();

  await button(page, 'Remove filter: ₩ ₩ ₩').click();
  await expect(cards(page)).toHaveText([/Noodle Corner/]);
});

test('a full restaurant comes last, and leads to an alert for that date and party', async ({
  page,
  server,
}) => {
  await (await server.restaurant()).fullSlot();
  await (await server.restaurant({ name: 'Grill House' })).addSlot();
  const diner = await server.diner();
  await openAs(page, diner, `/search?date=${FRIDAY}&partySize=3`);
  await expect(cards(page)).toHaveText([/Grill House/, /Sushi Haneul.*Full/]);
  await photograph(page, 'search-full');

  await cards(page).last().click();
  await button(page, 'Book').click();
  await expect(page).toHaveURL(new RegExp(`book\\?date=${FRIDAY}&partySize=3`));
  await page.goBack();
  await page.goBack();

  await button(page, 'Notify me if a seat opens, Sushi Haneul').click();
  await button(page, 'Notify me if a seat opens').click();
  await button(page, 'Set alert').click();
  await expect
    .poll(async () => (await diner.get('/me/plans')).alerts)
    .toMatchObject([{ date: FRIDAY, partySize: 3 }]);
});

test('the map spreads out a shared pin, and a pin opens its restaurant', async ({
  page,
  server,
}) => {
  const [{ id }] = await addNeighbourhood(server);
  await openAs(page, await server.diner(), '/search');
  await button(page, 'Show map').click();
  const map = page.getByRole('group', { name: 'Map' });
  await expect(button(map, 'Osteria Namu')).toBeVisible();
  await photograph(page, 'search-map');
  await button(map, 'Sushi Haneul and 2 more, zoom in').click();
  await button(map, 'Sushi Haneul and 1 more, zoom in').click();
  await button(map, 'Sushi Haneul').click();
  await expect(page).toHaveURL(new RegExp(id));
});

test('scrolling brings the next page', async ({ page, server }) => {
  await addListed(
    server,
    Array.from({ length: 35 }, (_, index) => ({ name: `Table ${index}` })),
  );
  await openAs(page, await server.diner(), '/search?q=table');
  await expect(async () => {
    await cards(page).last().scrollIntoViewIfNeeded();
    await expect(page.getByText('Table 34')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('offline, search runs over the results seen before', async ({ page, context, server }) => {
  await addNeighbourhood(server);
  await openAs(page, await server.diner(), '/search');
  await expect(cards(page)).toHaveCount(4);
  await context.setOffline(true);

  await searchBox(page).fill('발렛 데이트');
  await expect(cards(page)).toHaveText([/Sushi Haneul/, /Osteria Namu/]);
  await expect(page.getByText('Searching only the restaurants on this device')).toBeVisible();
  await searchBox(page).fill('seongsu vallet');
  await expect(page.getByTestId('unmatched-word')).toHaveText(['vallet']);
});

test('too many words are refused beside the box, and a bad link is ignored', async ({
  page,
  server,
}) => {
  await addNeighbourhood(server);
  await openAs(page, await server.diner(), '/search?date=soon&partySize=99&tableType=roof');
  await expect(cards(page)).toHaveCount(4);
  await searchBox(page).fill('a b c d e f g h i j k');
  await expect(page.getByText('Use at most 10 words.')).toBeVisible();
});

test('a restaurant that has been hidden no longer shows from the cache', async ({
  page,
  server,
}) => {
  const [place] = await addNeighbourhood(server);
  await openAs(page, await server.diner(), `/restaurants/${place.id}`);
  await page.waitForFunction(() => localStorage['binjari.cache']?.includes('Lunch omakase'));
  await setStatus(server, place, 'hidden');
  await page.reload();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByText('Lunch omakase')).toBeHidden();
});
