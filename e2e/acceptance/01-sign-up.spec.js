import { expect } from '@playwright/test';
import { askForCode, button, enterCode, test } from '../support/fixtures.js';

test('on a new install with no data, signing up leads to a Home with no plans', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await askForCode(page, 'new@example.com');
  await enterCode(page, server);
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Mina');
  await button(page, 'Continue').click();

  await expect(page.getByText('No plans yet — find a table')).toBeVisible();
});
