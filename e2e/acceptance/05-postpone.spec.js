import { expect } from '@playwright/test';
import { openQueue } from '../../server/test/support/waitlist.js';
import { button, openAs, photograph, test } from '../support/fixtures.js';
import { expectAhead } from '../support/waitlist.js';

test('a diner at position 2 postpones three places to 5, and a third postpone is refused', async ({
  page,
  server,
}) => {
  const diner = (await openQueue(server, { waiting: 6 })).parties[2];
  const sheet = page.getByRole('dialog', { name: 'Postpone your place' });

  await openAs(page, diner, diner.url);
  await expectAhead(page, 2);
  await button(page, 'Postpone').click();
  await button(sheet, 'Increase Places back').click({ clickCount: 2 });
  await expect(button(sheet, 'Increase Places back')).toBeDisabled();
  await expect(sheet).toContainText('You will have 5 parties ahead.');
  await photograph(page, 'waitlist-postpone');
  await button(sheet, 'Move back 3 places').click();
  await expectAhead(page, 5);

  await button(page, 'Postpone').click();
  await expect(sheet).toContainText('You are already last');
  await button(sheet, 'Postpone anyway').click();

  await expect(button(page, 'Postpone')).toBeDisabled();
  await expect(page.getByText("You've used all your postpones")).toBeVisible();
  expect(await diner.refused('POST', `${diner.url}/postpone`, { places: 1 })).toBe(
    '409 postpone_limit',
  );
  await expectAhead(page, 5);
});
