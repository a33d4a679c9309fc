import { expect } from '@playwright/test';
import { reviewVisit, visit, REVIEW } from '../server/test/support/reviews.js';
import { setStatus, TODAY } from '../server/test/support/server.js';
import { shareClock } from './support/clock.js';
import { button, openAs, test } from './support/fixtures.js';
import { radio, row, sees } from './support/locators.js';
import { searchBox } from './support/search.js';

const setQueue = (place, open) => place.staff.put(`/restaurants/${place.id}/waitlist`, { open });

test('a Home with no plans leads to Search', async ({ page, server }) => {
  await openAs(page, await server.diner());
  await row(page, 'No plans yet — find a table').click();
  await expect(page).toHaveURL(/\/search/);
  await expect(searchBox(page)).toBeVisible();
});

test('once today’s last time has started, Book says so and leads to tomorrow', async ({
  page,
  server,
}) => {
  const place = await server.restaurant();
  await place.addSlot({ date: TODAY });
  await place.addSlot({ date: '2030-01-08', time: '12:00' });
  server.clock.set(TODAY, '21:00');
  await shareClock(page, server);
  await openAs(page, await server.diner(), `/restaurants/${place.id}/book`);

  await sees(page, 'No tables left today');
  await button(page, 'See the next day').click();
  await expect(radio(page, '12:00, Hall, 4 seats')).toBeVisible();
});

test('an alert set late on a day with no tables covers the evening, and stays in view', async ({
  page,
  server,
}) => {
  const place = await server.restaurant();
  server.clock.set(TODAY, '19:50');
  await shareClock(page, server);
  await openAs(page, await server.diner(), `/restaurants/${place.id}/book`);
  await button(page, 'Notify me if a seat opens').click();
  await button(page, 'Set alert').click();

  await row(page, /We're watching for you.*19:00–23:55/).click();
  await expect(button(page, 'Cancel alert')).toBeVisible();
});

test('a diner who left a waitlist can join again, or book once it has closed', async ({
  page,
  server,
}) => {
  const [place, diner] = [await server.restaurant(), await server.diner()];
  await setQueue(place, true);
  const { id } = await diner.post('/waitlist-entries', { restaurantId: place.id, partySize: 2 });
  await diner.post(`/waitlist-entries/${id}/cancel`);
  await openAs(page, diner, `/waitlist-entries/${id}`);

  await button(page, 'Join waitlist').click();
  await sees(page, 'Parties ahead of you');
  await setQueue(place, false);
  await sees(page, 'This waitlist is closed for now.');
  await button(page, 'Book a table').click();
  await expect(page).toHaveURL(/\/book\?partySize=2/);
});

test('a double click on the restaurant’s button does not join before the party is chosen', async ({
  page,
  server,
}) => {
  const [place, diner] = [await server.restaurant(), await server.diner()];
  await setQueue(place, true);
  await openAs(page, diner, `/restaurants/${place.id}`);
  await button(page, 'Join waitlist').click();
  await sees(page, 'Parties ahead of you');
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await button(page, 'Increase Party size').click();
  await button(page, 'Join waitlist').click();
  await expect(page).toHaveURL(/waitlist-entries/);
  expect((await diner.get('/me/plans')).waitlistEntries).toMatchObject([{ partySize: 3 }]);
});

test('links to a hidden restaurant’s waitlist and reviews lead to another restaurant', async ({
  page,
  server,
}) => {
  const [place, diner] = [await server.restaurant(), await server.diner()];
  await setStatus(server, place, 'hidden');
  for (const screen of ['waitlist', 'reviews']) {
    await openAs(page, diner, `/restaurants/${place.id}/${screen}`);
    await expect(button(page, 'Find another restaurant')).toBeVisible();
  }
});

test('a profile seen before its account was deleted is not shown again', async ({
  page,
  server,
}) => {
  const [place, author] = [await server.restaurant(), await server.diner()];
  await reviewVisit(server, place, author);
  await openAs(page, await server.diner(), `/users/${author.id}`);
  await row(page, 'Followers').click();
  await sees(page, 'No followers yet');

  await author.delete('/me');
  await button(page, 'Back').click();
  await expect(page.getByRole('alert')).toContainText('This account no longer exists');
  await expect(page.getByText(REVIEW.text)).toBeHidden();
});

test('a visit that has its review says so before a second is written', async ({ page, server }) => {
  const [place, diner] = [await server.restaurant(), await server.diner()];
  const { bookingId } = await visit(server, place, diner);
  await diner.post('/reviews', { bookingId, ...REVIEW });
  await openAs(page, diner, `/review?bookingId=${bookingId}`);

  await sees(page, "You've already reviewed this visit.");
  await expect(button(page, 'Post review')).toBeDisabled();
});

test('a link with a mangled id finds nothing, and the app carries on', async ({ page, server }) => {
  const diner = await server.diner();
  for (const link of ['/bookings/..%2Fme', '/review?bookingId=..%2Fme']) {
    await openAs(page, diner, link);
    await expect(page.getByRole('alert')).toContainText("We couldn't find that.");
  }
});
