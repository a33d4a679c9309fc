import { expect } from '@playwright/test';
import { askForCode, button, enterCode, openAs, test } from './support/fixtures.js';

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('a wrong code is told inline, and the right one then goes on to the link that was opened', async ({
  page,
  server,
}) => {
  await page.goto('/settings');
  await askForCode(page, ' Mina@Example.com ');
  await expect.poll(() => server.sent).toHaveLength(1);
  await enterCode(page, server, server.sent[0].text.includes('000000') ? '111111' : '000000');
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();

  await enterCode(page, server);
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Mina');
  await button(page, 'Continue').click();
  await expect(page.getByText('mina@example.com')).toBeVisible();
  await expect(page).toHaveURL('/settings');
});

test('an unreachable server shows "Try again" and stores no sign-in', async ({ page, server }) => {
  await page.goto('/');
  await askForCode(page, (await server.diner()).contact);
  await page.getByRole('textbox', { name: 'Code' }).waitFor();
  await page.route('**/api/**', (route) => route.abort());
  await enterCode(page, server);
  await expect(page.getByText("We couldn't reach Binjari")).toBeVisible();
  expect(await stored(page)).not.toContain('binjari.token');

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('a 401 returns to sign-in and leaves nothing of the account', async ({
  page,
  server,
  wire,
}) => {
  const diner = await server.diner();
  // With no socket to bring the news, only a call can find out.
  await wire.cut();
  await openAs(page, diner, '/settings');
  await expect.poll(() => stored(page)).toContain(diner.contact);
  await diner.delete('/auth/sessions/current');
  await page.getByRole('radio', { name: '한국어' }).click();

  await expect(page.getByText('로그아웃됐어요')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain(diner.contact);
  expect(await stored(page)).not.toContain(diner.token);
});

test("the chosen language outlasts a reload, and becomes that of the account's texts", async ({
  page,
  server,
}) => {
  const diner = await server.diner();
  await openAs(page, diner, '/settings');
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect.poll(async () => (await diner.get('/me')).language).toBe('ko');
  await page.reload();

  await expect(button(page, '로그아웃')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
});

test('plans stay readable while the server is away, and the app comes back by itself', async ({
  page,
  scene,
  wire,
}) => {
  await openAs(page, scene.diner, '/plans');
  await expect.poll(() => stored(page)).toContain('Sushi Haneul');
  await page.route('**/api/**', (route) => route.abort());
  await wire.cut();
  await page.reload();
  await expect(page.getByText(/You're offline\. Showing this as of \d\d:\d\d/)).toBeVisible();
  await expect(page.getByText('Sushi Haneul')).toBeVisible();
  await expect(button(page, 'Cancel alert')).toBeDisabled();

  await page.unrouteAll();
  wire.mend();
  await expect(button(page, 'Cancel alert')).toBeEnabled();
  await expect(page.getByText("You're offline")).toBeHidden();
});

test("the next account on a device gets nothing of the last one's", async ({
  page,
  server,
  scene,
  wire,
}) => {
  await openAs(page, scene.diner, '/plans');
  await expect.poll(() => stored(page)).toContain('Sushi Haneul');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await askForCode(page, (await server.diner()).contact);
  await enterCode(page, server);
  await expect(page.getByText('No plans yet — find a table')).toBeVisible();
  await wire.sees('ready', 2);

  const elsewhere = await (await server.diner({ contact: scene.diner.contact })).connect();
  await scene.cancel();
  await elsewhere.notification('seatOpened');
  expect(wire.count('notification')).toBe(0);
  expect(await stored(page)).not.toMatch(new RegExp(`${scene.alert.id}|${scene.diner.contact}`));
  expect(await scene.diner.refused('GET', '/me')).toBe('401 unauthorized');
});
