import { expect } from '@playwright/test';
import { picture } from '../server/test/support/photos.js';
import { reviewVisit } from '../server/test/support/reviews.js';
import { phone } from '../server/test/support/server.js';
import { button, openAs, photograph, test } from './support/fixtures.js';
import { dialog, row, sees, toggle } from './support/locators.js';

test('an avatar is uploaded, seen by others and removed', async ({ page, server, newDevice }) => {
  const diner = await server.diner({ nickname: 'Mina' });
  await reviewVisit(server, await server.restaurant(), diner);
  const avatarOn = (device) => device.locator('img[src*="/photos/"]');
  await openAs(page, diner, '/profile');

  await button(page, 'Change photo').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  const buffer = await picture().jpeg().toBuffer();
  await (await choosing).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await expect(avatarOn(dialog(page))).toBeVisible();
  await photograph(page, 'avatar');
  await button(dialog(page), 'Save').click();
  await expect(dialog(page)).toBeHidden();
  await expect(avatarOn(page)).toBeVisible();
  await photograph(page, 'profile');

  const other = await newDevice();
  await openAs(other, await server.diner(), `/users/${diner.id}`);
  await expect(avatarOn(other)).toBeVisible();

  await button(page, 'Change photo').click();
  await row(dialog(page), 'Remove').click();
  await button(dialog(page), 'Save').click();
  await expect.poll(async () => (await diner.get('/me')).avatarUrl).toBeNull();
});

test('a nickname that is too short is refused, and markup in one stays text', async ({
  page,
  server,
}) => {
  const [diner, idol] = [await server.diner(), await server.diner()];
  await diner.post(`/users/${idol.id}/follow`);
  await openAs(page, diner, '/profile');
  await button(page, 'Change nickname').click();
  const field = page.getByRole('textbox', { name: 'Nickname' });
  await field.fill('x');
  await button(page, 'Save').click();
  await sees(page, 'Use at least 2 characters.');
  await field.fill('<b>{{x}}</b>');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '<b>{{x}}</b>' })).toBeVisible();

  await openAs(page, idol, `/users/${idol.id}/followers`);
  await expect(button(page, 'Follow <b>{{x}}</b>')).toBeVisible();
  await expect(page.locator('b')).toHaveCount(0);
});

test('in a browser, Find friends only explains', async ({ page, server }) => {
  await openAs(page, await server.diner(), '/profile');
  await button(page, 'Find friends').click();
  await sees(page, 'Find friends in the phone app');
  await photograph(page, 'find-friends');
});

test('each switch is saved, and one that could not be goes back and says so', async ({
  page,
  server,
}) => {
  const diner = await server.diner({ contact: phone(1) });
  await openAs(page, diner, '/settings');
  await photograph(page, 'settings');
  await page.route('**/api/me', (route) => route.fulfill({ status: 500, json: {} }), { times: 1 });
  await toggle(page, 'Vacancy alerts').click();
  await sees(page, 'Something went wrong on our side');
  await expect(toggle(page, 'Vacancy alerts')).toBeChecked();

  for (const name of ['Vacancy alerts', 'Waitlists', 'Bookings']) await toggle(page, name).click();
  await toggle(page, 'Text me when the app is closed').press('Space');
  await expect
    .poll(() => diner.get('/me'))
    .toMatchObject({
      notifySeats: false,
      notifyWaitlist: false,
      notifyBookings: false,
      notifyByMessage: false,
    });
  await page.reload();
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(4);
});

test('Settings shows each permission, and asks for location after giving the reason', async ({
  page,
  context,
  server,
}) => {
  await openAs(page, await server.diner(), '/settings');
  await sees(page, 'Unavailable');
  await row(page, /^Location.*Not asked/).click();
  await expect(dialog(page)).toContainText('Your exact position never leaves this device');
  await context.setGeolocation({ latitude: 37.54, longitude: 127.05 });
  await context.grantPermissions(['geolocation']);
  await button(page, 'Continue').click();

  await row(page, /^Location.*Allowed/).click();
  await expect(dialog(page)).toContainText("beside your browser's address bar");
});

test('the language changes at once, and texts follow it', async ({ page, server }) => {
  const diner = await server.diner();
  await openAs(page, diner, '/settings');
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect(toggle(page, '앱이 꺼져 있으면 이메일로 받기')).toBeChecked();
  await expect.poll(async () => (await diner.get('/me')).language).toBe('ko');
  await photograph(page, 'settings-ko');
});

test('deleting an account says what will happen, frees its seats and leaves nothing behind', async ({
  page,
  scene,
}) => {
  await openAs(page, scene.holder, '/settings');
  await button(page, 'Delete account').click();
  await expect(dialog(page)).toContainText('Your reviews stay, without your name.');
  await expect(dialog(page)).not.toContainText('Your restaurant');
  await button(page, 'Keep account').click();
  expect((await scene.diner.get(`/alerts/${scene.alert.id}`)).state).toBe('active');

  await button(page, 'Delete account').click();
  await button(dialog(page), 'Delete account').click();
  await sees(page, 'Your account was deleted');
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(page.getByText(/sign in again/i)).toBeHidden();
  expect((await scene.diner.get(`/alerts/${scene.alert.id}`)).state).toBe('fired');
  expect(await scene.holder.refused('GET', '/me')).toBe('401 unauthorized');
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  for (const trace of [scene.holder.token, scene.holder.contact])
    expect(stored).not.toContain(trace);
});

test('staff are told what becomes of their restaurant and its guests', async ({ page, scene }) => {
  await openAs(page, scene.restaurant.staff, '/settings');
  await button(page, 'Delete account').click();
  await expect(dialog(page)).toContainText('Your restaurant is hidden');
  await photograph(page, 'delete-staff');
  await button(dialog(page), 'Delete account').click();
  await sees(page, 'Your account was deleted');
  expect((await scene.holder.get(`/bookings/${scene.booking.id}`)).state).toBe('cancelled');
});

test('the last operator is told why their account stays', async ({ page, server }) => {
  await openAs(page, await server.operator(), '/settings');
  await button(page, 'Delete account').click();
  await button(dialog(page), 'Delete account').click();
  await expect(dialog(page)).toContainText('This is the only operator account');
});
