import { expect } from '@playwright/test';
import { REVIEW, reviewVisit } from '../../server/test/support/reviews.js';
import { button, openAs, photograph, test } from '../support/fixtures.js';

test('a diner follows a reviewer, who appears in Following until they unfollow', async ({
  page,
  server,
}) => {
  const place = await server.restaurant();
  await reviewVisit(server, place, await server.diner({ nickname: 'Joon' }));
  await openAs(page, await server.diner({ nickname: 'Mina' }), `/restaurants/${place.id}`);

  await page.getByRole('link', { name: 'Joon' }).click();
  await expect(page.getByRole('article', { name: 'Sushi Haneul' })).toContainText(REVIEW.text);
  await button(page, 'Follow Joon').click();
  await expect(button(page, '1 Followers')).toBeVisible();
  await photograph(page, 'user');

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, '1 Following').click();
  await expect(button(page, 'Joon')).toBeVisible();
  await photograph(page, 'following');

  await button(page, 'Unfollow Joon').click();
  await expect(page.getByText('Not following anyone yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, '0 Following')).toBeVisible();
});
