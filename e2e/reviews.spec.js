import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { picture, upload } from '../server/test/support/photos.js';
import { reviewVisit, visit } from '../server/test/support/reviews.js';
import { button, openAs, photograph, test as base } from './support/fixtures.js';
import { addPhoto } from './support/photos.js';

const test = base.extend({
  place: async ({ server }, use) => use(await server.restaurant()),
  diner: async ({ server }, use) => use(await server.diner({ nickname: 'Jiwoo' })),
});

const WORDS = 'The abalone alone is worth the trip.';

const textField = (page) => page.getByRole('textbox', { name: 'Your review' });
const stars = (page, count) => page.getByRole('radio', { name: `${count} stars` });
const reviewsOf = async (place) =>
  (await place.staff.get(`/restaurants/${place.id}/reviews`)).items;

async function draftReview({ page, server, place, diner }) {
  await visit(server, place, diner);
  await openAs(page, diner, '/plans');
  await button(page, 'Write review').click();
  await stars(page, 4).click();
  await textField(page).fill(WORDS);
}

test('A diner reviews a visit, then edits it', async ({ page, server, place, diner }) => {
  const { bookingId } = await visit(server, place, diner);
  await openAs(page, diner, `/bookings/${bookingId}`);
  await button(page, 'Write review').click();
  await textField(page).fill('Nice');
  await button(page, 'Post review').click();
  await expect(page.getByText('Choose from 1 to 5 stars.')).toBeVisible();
  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();

  await stars(page, 4).click();
  await textField(page).fill(WORDS);
  await addPhoto(page);
  await photograph(page, 'write-review');
  await button(page, 'Post review').click();

  await page.getByRole('button', { name: /View restaurant/ }).click();
  const card = page.getByRole('article', { name: 'Jiwoo' });
  await expect(card).toContainText(WORDS);
  await expect(button(card, 'Photo 1 of 1')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Rated 4.0 out of 5' })).toBeVisible();

  await button(card, 'Edit review').click();
  await expect(textField(page)).toHaveValue(WORDS);
  await stars(page, 2).click();
  await button(page, 'Save changes').click();
  await expect(card).toContainText('Edited');
  await expect(page.getByRole('img', { name: 'Rated 2.0 out of 5' })).toBeVisible();
});

test('A failed upload keeps the draft and can be retried', async ({
  page,
  server,
  place,
  diner,
}) => {
  await draftReview({ page, server, place, diner });
  await page.route('**/api/photos', (route) => route.abort(), { times: 1 });
  await addPhoto(page);
  await expect(button(page, 'Post without photos')).toBeVisible();
  await expect(textField(page)).toHaveValue(WORDS);
  await photograph(page, 'review-upload-failed');

  await button(page, 'Retry upload').click();
  await button(page, 'Post review').click();
  await expect(button(page, 'Edit review')).toBeVisible();
  expect(await reviewsOf(place)).toMatchObject([{ text: WORDS, photos: [expect.any(String)] }]);
});

test('A review can be posted without its failed photos', async ({ page, server, place, diner }) => {
  await draftReview({ page, server, place, diner });
  await page.route('**/api/photos', (route) => route.abort());
  await addPhoto(page);
  await button(page, 'Post without photos').click();
  await expect(button(page, 'Edit review')).toBeVisible();
  expect(await reviewsOf(place)).toMatchObject([{ stars: 4, text: WORDS, photos: [] }]);
});

test('A draft outlives a failed post, and leaving asks', async ({ page, server, place, diner }) => {
  await draftReview({ page, server, place, diner });
  await page.route('**/api/reviews', (route) => route.fulfill({ status: 500, json: {} }));
  await button(page, 'Post review').click();
  await expect(page.getByRole('alert')).toContainText('Please try again');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(textField(page)).toHaveValue(WORDS);
  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(button(page, 'Write review')).toBeVisible();
});

test('A photo opens large and can be saved', async ({ page, server, place, diner }) => {
  const photos = [
    await upload(diner),
    await upload(diner, await picture(900, 600).png().toBuffer()),
  ];
  await reviewVisit(server, place, diner, { photos });
  await openAs(page, diner, `/restaurants/${place.id}/reviews`);
  await button(page, 'Photo 1 of 2').click();
  await button(page, 'Next photo').click();
  // The phone is turned on its side.
  await page.setViewportSize({ width: 844, height: 390 });

  const download = page.waitForEvent('download');
  await button(page.getByRole('dialog', { name: 'Photo 2 of 2' }), 'Save photo').click();
  const stored = await (await page.request.get(photos[1])).body();
  expect(stored.equals(await readFile(await (await download).path()))).toBe(true);
  await expect(page.getByText('Saved to this device.')).toBeVisible();
});

test('The Reviews screen pages back to the oldest', async ({ page, server, place, diner }) => {
  for (let number = 1; number <= 23; number++) {
    await reviewVisit(server, place, diner, { text: `This was visit ${number}.` });
  }
  await openAs(page, await server.diner(), `/restaurants/${place.id}`);
  await button(page, 'See all 23 reviews').click();
  await expect(page.getByText('23 reviews from confirmed visits')).toBeVisible();
  await expect(async () => {
    await page.getByRole('article').last().scrollIntoViewIfNeeded();
    await expect(page.getByText('This was visit 1.')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('An operator hides a review and restores it', async ({ page, server, place, diner }) => {
  await reviewVisit(server, place, diner);
  await reviewVisit(server, place, await server.diner({ nickname: 'Troll' }), { stars: 1 });
  const rating = async () => (await diner.get(`/restaurants/${place.id}`)).ratingAvg;
  await openAs(page, await server.operator());
  await page.getByRole('button', { name: /Review moderation/ }).click();

  const card = page.getByRole('article', { name: 'Troll' });
  await button(card, 'Hide').click();
  await expect(card).toContainText('Hidden');
  expect(await rating()).toBe(5);
  await photograph(page, 'moderation');

  await page.getByRole('radio', { name: 'Hidden' }).click();
  await expect(page.getByRole('article')).toHaveCount(1);
  await button(card, 'Restore').click();
  await expect(page.getByText('No hidden reviews')).toBeVisible();
  expect(await rating()).toBe(3);
});

test('Markup in a review or a nickname stays text', async ({ page, server, place }) => {
  const nickname = '<b id=bold>Bo</b>';
  const text = '<img id=image src=x onerror="document.title=1"> &amp; {{count}} $t(common.back)';
  await reviewVisit(server, place, await server.diner({ nickname }), { text });
  await openAs(page, await server.diner(), `/restaurants/${place.id}`);

  const card = page.getByRole('article', { name: nickname });
  await expect(card.getByText(nickname, { exact: true })).toBeVisible();
  await expect(card.getByText(text, { exact: true })).toBeVisible();
  await expect(page.locator('#bold, #image')).toHaveCount(0);
});
