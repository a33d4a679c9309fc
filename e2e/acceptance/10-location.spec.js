import { expect } from '@playwright/test';
import { button, openAs, photograph, test } from '../support/fixtures.js';
import { addNeighbourhood, cards, searchBox } from '../support/search.js';

const DISTANCE = /\d k?m/;
const nearMe = (page) => page.getByRole('heading', { name: 'Near me' });

async function searchSeongsu(page) {
  await searchBox(page).fill('seongsu');
  await searchBox(page).press('Enter');
  await expect(cards(page)).toHaveText([/Sushi Haneul/, /Noodle Corner/, /Grill House/]);
}

test('with location refused, search works and shows no distance', async ({ page, server }) => {
  await addNeighbourhood(server);
  await openAs(page, await server.diner());
  await button(page, 'Find restaurants around you').click();
  await expect(page.getByText('Your exact position stays on this device')).toBeVisible();
  // The test browser answers every prompt with a refusal.
  await button(page, 'Continue').click();
  await expect(button(page, 'Find restaurants around you')).toBeHidden();
  await expect(nearMe(page)).toBeHidden();

  await searchSeongsu(page);
  await expect(page.getByText(DISTANCE)).toHaveCount(0);
});

test('with location granted, distances show and the position is never sent', async ({
  page,
  context,
  server,
}) => {
  await addNeighbourhood(server);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 37.54013, longitude: 127.04871 });
  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData()));
  await openAs(page, await server.diner());

  await expect(cards(page.getByRole('group', { name: 'Near me' }))).toHaveText([
    /Noodle Corner.*100 m/,
    /Sushi Haneul.*780 m/,
    /Grill House.*810 m/,
  ]);
  await photograph(page, 'home-near-me');
  await searchSeongsu(page);
  await expect(cards(page)).toHaveText([DISTANCE, DISTANCE, DISTANCE]);
  expect(sent.join(' ')).not.toMatch(/37\.5|127\.04/);
});
