import { expect } from '@playwright/test';
import { button, openAs, test } from './support/fixtures.js';

test.beforeEach(async ({ page, scene }) => {
  await openAs(page, scene.diner, '/plans');
  await button(page, 'Cancel alert').click();
});

test('a dialog opened from a list stays open when the phone turns', async ({ page, scene }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('dialog')).toHaveJSProperty('clientWidth', 844);
  await button(page.getByRole('dialog'), 'Cancel alert').click();
  await expect
    .poll(async () => (await scene.diner.get(`/alerts/${scene.alert.id}`)).state)
    .toBe('cancelled');
});

test('a dialog says why its button is off while offline', async ({ page, context }) => {
  await context.setOffline(true);
  await expect(button(page.getByRole('dialog'), 'Cancel alert')).toBeDisabled();
  await expect(page.getByRole('dialog')).toContainText("You're offline");
});
