import { expect } from '@playwright/test';
import { button, openAs, photograph, seatDialog, test } from './support/fixtures.js';

test('an operator makes, orders, edits and deletes a collection, and Home follows', async ({
  page,
  server,
  newDevice,
}) => {
  for (const name of ['Namu', 'Bada', 'Onhwa']) await server.restaurant({ name });
  const title = page.getByRole('textbox', { name: 'Title' });
  await openAs(page, await server.operator());
  await page.getByRole('button', { name: /^Collections/ }).click();
  await button(page, 'New collection').click();
  await title.fill('For two');
  await page.getByRole('radio', { name: 'Date' }).click();
  await button(page, 'Add Namu').click();
  await page.getByRole('textbox', { name: 'Find a restaurant' }).fill('bada');
  await expect(button(page, 'Add Onhwa')).toBeHidden();
  await button(page, 'Add Bada').click();
  await button(page, 'Move Bada up').click();
  await photograph(page, 'collection');
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'For two' })).toContainText('2 live restaurants');
  await photograph(page, 'collections');

  const home = await newDevice();
  const tiles = (name) => home.getByRole('group', { name }).getByRole('button');
  await openAs(home, await server.diner());
  await expect(tiles('For two')).toHaveText([/Bada/, /Namu/]);

  await page.getByRole('button', { name: /^For two/ }).click();
  await title.fill('Date night');
  await button(page, 'Remove Bada').click();
  await button(page, 'Save').click();
  await page.getByRole('button', { name: /^Date night/ }).click();
  await home.reload();
  await expect(tiles('Date night')).toHaveText([/Namu/]);

  await button(page, 'Delete collection').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No collections yet')).toBeVisible();
});

test('a new applicant appears in Approvals by itself', async ({ page, server }) => {
  await openAs(page, await server.operator(), '/operator/approvals');
  await expect(page.getByText('Nothing is waiting for approval')).toBeVisible();
  await server.restaurant({ name: 'Dalbit Table', approved: false });
  await expect(page.getByRole('group', { name: 'Dalbit Table' })).toContainText('Pending');
});

test('restoring a hidden restaurant alerts the diner who watches its free seat', async ({
  page,
  server,
  scene,
  newDevice,
}) => {
  const phone = await newDevice();
  await openAs(phone, scene.diner);
  await openAs(page, await server.operator(), '/operator/approvals');
  async function decide(status, action, outcome) {
    await page.getByRole('radio', { name: status }).click();
    await button(page, action).click();
    await button(page.getByRole('dialog'), action).click();
    await expect(page.getByText(outcome)).toBeVisible();
  }

  await decide('Live', 'Hide', 'Sushi Haneul is hidden.');
  await scene.cancel();
  await decide('Hidden', 'Restore', 'Sushi Haneul is live.');
  await expect(seatDialog(phone)).toBeVisible();
});
