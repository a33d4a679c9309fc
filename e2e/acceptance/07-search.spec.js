import { expect } from '@playwright/test';
import { button, openAs, photograph, test } from '../support/fixtures.js';
import { addNeighbourhood, cards, searchBox } from '../support/search.js';

test('"Seongsu valet date" finds what has all three, and a stray word finds nothing', async ({
  page,
  server,
}) => {
  await addNeighbourhood(server);
  await openAs(page, await server.diner());
  await searchBox(page).fill('Seongsu valet date');
  await searchBox(page).press('Enter');
  await expect(page).toHaveURL(/search\?q=Seongsu/);
  await expect(cards(page)).toHaveText([/Sushi Haneul/]);

  await searchBox(page).fill('Seongsu valet date karaoke');
  await expect(page.getByText('No matches — remove a filter')).toBeVisible();
  await expect(page.getByTestId('unmatched-word')).toHaveText(['karaoke']);
  await photograph(page, 'search-no-matches');

  await button(page, 'Search without “karaoke”').click();
  await expect(searchBox(page)).toHaveValue('Seongsu valet date');
  await expect(cards(page)).toHaveCount(1);

  await searchBox(page).fill('Hannam family');
  await expect(page.getByText('No matches — remove a filter')).toBeVisible();
  await expect(page.getByTestId('unmatched-word')).toHaveCount(0);
});
