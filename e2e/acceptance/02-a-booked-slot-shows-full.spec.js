import { expect } from '@playwright/test';
import { FRIDAY } from '../../server/test/support/server.js';
import { button, openAs, test } from '../support/fixtures.js';

test('staff open a 19:00 slot of 4 seats, a diner books all 4, and a second diner sees it full', async ({
  page: desk,
  server,
  newDevice,
}) => {
  const { id, staff } = await server.restaurant();
  const [first, second] = [await newDevice(), await newDevice()];
  const grid = `/restaurants/${id}/book?date=${FRIDAY}`;

  await openAs(desk, staff, `/manage/slots?date=${FRIDAY}`);
  await button(desk, 'Add slot').click();
  const sheet = desk.getByRole('dialog', { name: 'New slot' });
  await button(sheet, 'Start time, 18:00').click();
  await desk.getByRole('radio', { name: '19', exact: true }).click();
  await button(desk, 'Done').click();
  await sheet.getByRole('textbox', { name: 'Seats' }).fill('4');
  await button(sheet, 'Add slot').click();
  const slot = desk.getByRole('group', { name: '19:00 · Hall' });
  await expect(slot).toContainText('0 of 4 seats booked');

  await openAs(first, await server.diner(), grid);
  await button(first, 'Increase Party size').click({ clickCount: 2 });
  await first.getByRole('radio', { name: '19:00, Hall, 4 seats' }).click();
  await button(first, 'Book 19:00').click();
  await expect(first.getByText('Confirmed', { exact: true }).last()).toBeVisible();

  await openAs(second, await server.diner(), grid);
  await expect(second.getByRole('radio', { name: '19:00, Hall, Full' })).toBeVisible();
  await expect(slot).toContainText('4 of 4 seats booked');
});
