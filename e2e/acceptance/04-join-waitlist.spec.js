import { expect } from '@playwright/test';
import { openQueue } from '../../server/test/support/waitlist.js';
import { button, openAs, photograph, test } from '../support/fixtures.js';
import { expectAhead, shown } from '../support/waitlist.js';

test('a diner who joins behind five parties is at position 5, with five parties’ wait', async ({
  page,
  server,
}) => {
  const queue = await openQueue(server, { waiting: 5, avgSeatMinutes: 8 });
  const diner = await server.diner();

  await openAs(page, diner, `/restaurants/${queue.id}`);
  await button(page, 'Join waitlist').click();
  await expectAhead(page, 5);
  await button(page, 'Increase Party size').click();
  await page.getByRole('radio', { name: 'Hall' }).click();
  await photograph(page, 'waitlist-join');
  await button(page, 'Join waitlist').click();

  await expect(page).toHaveURL(/\/waitlist-entries\//);
  await expectAhead(page, 5);
  await expect(shown(page, 'About 40 minutes')).toBeVisible();
  await photograph(page, 'waitlist-ticket');
  expect((await diner.get('/me/plans')).waitlistEntries).toMatchObject([
    { position: 5, estimateMinutes: 40, partySize: 3, seating: 'hall' },
  ]);
});
