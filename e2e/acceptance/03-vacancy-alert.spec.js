import { expect } from '@playwright/test';
import { FRIDAY } from '../../server/test/support/server.js';
import { button, openAs, photograph, seatDialog, test } from '../support/fixtures.js';

test('a diner sets an alert on a full slot, another cancels, and one tap books the seat', async ({
  page,
  newDevice,
  server,
}) => {
  const restaurant = await server.restaurant();
  const { holder, booking } = await restaurant.fullSlot();
  const diner = await server.diner();

  await openAs(page, diner, `/restaurants/${restaurant.id}/book?date=${FRIDAY}&partySize=2`);
  await page.getByLabel(/19:00.*Full/).click();
  await button(page, 'Notify me if a seat opens').click();
  await button(page, 'Set alert').click();
  await expect(page.getByLabel(/19:00.*Watching/)).toBeVisible();

  const other = await newDevice();
  await openAs(other, holder, `/bookings/${booking.id}`);
  await button(other, 'Cancel booking').click();
  await button(other.getByRole('dialog'), 'Cancel booking').click();

  await expect(seatDialog(page)).toContainText('Fri 11 Jan · 19:00 · Hall · 2 people');
  await photograph(page, 'seat-opened');
  expect((await diner.get('/me/plans')).alerts).toMatchObject([
    { state: 'fired', timeFrom: '18:00', timeTo: '20:00', partySize: 2 },
  ]);
  await button(seatDialog(page), 'Book 19:00').click();
  await expect(page).toHaveURL(/\/bookings\//);
  await expect(page.getByText('Confirmed').first()).toBeVisible();
});
