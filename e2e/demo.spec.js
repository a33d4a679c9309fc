import { expect } from '@playwright/test';
import { addDays, koreaDate } from '#rules/koreaTime.js';
import { createDemoServer } from '../server/src/demo/server.js';
import { freshStorage } from '../server/test/support/database.js';
import { askForCode, test as base, button, seatDialog } from './support/fixtures.js';
import { cards, searchBox } from './support/search.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
  async server({}, use) {
    const storage = await freshStorage(null);
    const env = { ...storage.env, PORT: '0', LOG_LEVEL: 'error' };
    const demo = await createDemoServer(env, { senders: { mail: async () => {} } });
    await use({ url: await demo.listen({ schedule: false }) });
    await demo.close().then(storage.remove);
  },
});

async function openReadyAccount(page, name) {
  await page.goto('/');
  await page.getByRole('button', { name }).click();
}

function tomorrowsName() {
  const tomorrow = new Date(addDays(koreaDate(Date.now()), 1));
  const weekday = tomorrow.toLocaleDateString('en', { weekday: 'short', timeZone: 'UTC' });
  return new RegExp(`${weekday} ${tomorrow.getUTCDate()} `);
}

test('the README’s "An alert in one minute" works on the demo', async ({ page, newDevice }) => {
  test.slow();
  await page.goto('/');
  await askForCode(page, 'reader@example.com');
  const [code] = (await page.getByText(/\d{6}/).innerText()).match(/\d{6}/);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await button(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Mina');
  await button(page, 'Continue').click();
  await expect(page.getByText('No plans yet — find a table')).toBeVisible();

  await cards(page).filter({ hasText: 'Sushi Haneul' }).first().click();
  await button(page, 'Book').click();
  await page.getByRole('radio', { name: tomorrowsName() }).click();
  await page.getByLabel(/19:00.*Full/).click();
  await button(page, 'Notify me if a seat opens').click();
  await button(page, 'Set alert').click();
  await expect(page.getByLabel(/19:00.*Watching/)).toBeVisible();

  const other = await newDevice();
  await openReadyAccount(other, /^Diner/);
  await other.getByRole('button', { name: /Sushi Haneul.*Confirmed.*19:00/ }).click();
  await button(other, 'Cancel booking').click();
  await button(other.getByRole('dialog'), 'Cancel booking').click();

  await button(seatDialog(page), 'Book 19:00').click();
  await expect(page).toHaveURL(/\/bookings\//);
  await expect(page.getByText('Confirmed').last()).toBeVisible();
});

test('"Seongsu valet date" narrows the demo, and a stray word empties it', async ({ page }) => {
  test.slow();
  await openReadyAccount(page, /^Diner/);
  await searchBox(page).fill('Seongsu valet date');
  await searchBox(page).press('Enter');
  await expect(page).toHaveURL(/search\?q=Seongsu/);
  await expect(cards(page).filter({ hasText: 'Sushi Haneul' })).toHaveCount(1);
  await expect(cards(page).filter({ hasNotText: 'Seongsu' })).toHaveCount(0);

  await searchBox(page).fill('Seongsu valet date karaoke');
  await expect(page.getByText('No matches — remove a filter')).toBeVisible();
  await expect(page.getByTestId('unmatched-word')).toHaveText(['karaoke']);
});
