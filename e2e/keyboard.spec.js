import { expect } from '@playwright/test';
import { FRIDAY } from '../server/test/support/server.js';
import { button, openAs, seatDialog, test } from './support/fixtures.js';
import { flawsOf } from './support/flaws.js';

const MOST_STOPS = 40;

const hasFocus = (locator) => locator.evaluate((node) => node.contains(document.activeElement));

/** Tabs until `control` has the focus, then presses `key` on it. */
async function reach(control, key = 'Enter') {
  const { keyboard } = control.page();
  for (let stop = 0; stop < MOST_STOPS && !(await hasFocus(control)); stop++) {
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await keyboard.press(key);
}

async function expectFocusHeld(dialog) {
  await expect.poll(() => hasFocus(dialog)).toBe(true);
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let stop = 0; stop < 12; stop++) {
      await dialog.page().keyboard.press(key);
      expect(await hasFocus(dialog), `after ${key}`).toBe(true);
    }
  }
}

test('a diner sets an alert and books the opened seat by keyboard alone', async ({
  page,
  server,
}) => {
  const restaurant = await server.restaurant();
  const { cancel } = await restaurant.fullSlot();
  const notify = button(page, 'Notify me if a seat opens');
  const sheet = page.getByRole('dialog', { name: 'Notify me if a seat opens' });
  await openAs(page, await server.diner(), `/restaurants/${restaurant.id}/book?date=${FRIDAY}`);

  await reach(page.getByRole('radio', { name: /19:00.*Full/ }), 'Space');
  await reach(notify);
  await expectFocusHeld(sheet);
  expect(await flawsOf(page)).toEqual([]);

  const from = sheet.getByRole('button', { name: /^Earliest start, / });
  await reach(from);
  await expectFocusHeld(page.getByRole('dialog', { name: /^Earliest start / }));
  expect(await flawsOf(page)).toEqual([]);
  await page.keyboard.press('Escape');
  await expect(from).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(notify).toBeFocused();

  await page.keyboard.press('Enter');
  await reach(button(sheet, 'Set alert'));
  await expect(page.getByRole('radio', { name: /19:00.*Watching/ })).toBeVisible();

  await cancel();
  await expectFocusHeld(seatDialog(page));
  expect(await flawsOf(page)).toEqual([]);
  await reach(button(seatDialog(page), 'Book 19:00'));
  await expect(page).toHaveURL(/\/bookings\//);
});
