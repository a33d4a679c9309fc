import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { FRIDAY } from '../server/test/support/server.js';
import { button, openAs, test } from './support/fixtures.js';
import { radio } from './support/locators.js';

const NOTIFY = 'Notify me if a seat opens';

const bookPath = ({ id }, query = `date=${FRIDAY}&partySize=2`) =>
  `/restaurants/${id}/book?${query}`;

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}

test('an open grid follows bookings, cancellations and the size of the party', async ({
  page,
  server,
}) => {
  const [restaurant, rival] = [await server.restaurant(), await server.diner()];
  const slot = await restaurant.addSlot();
  await openAs(page, await server.diner(), bookPath(restaurant));
  await expect(radio(page, '19:00, Hall, 4 seats')).toBeVisible();

  const booking = await rival.book(slot, 3);
  await expect(radio(page, '19:00, Hall, Only 1 seat')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Decrease Party size').click();
  await expect(radio(page, '19:00, Hall, 1 seat')).toBeVisible();
  await rival.cancel(booking);
  await expect(radio(page, '19:00, Hall, 4 seats')).toBeVisible();
});

test('"Just taken" leads to an alert that is already filled in', async ({ page, server }) => {
  const [restaurant, diner, rival] = [
    await server.restaurant(),
    await server.diner(),
    await server.diner(),
  ];
  const slot = await restaurant.addSlot({ time: '19:30' });
  await page.route('**/api/bookings', async (route) => {
    await rival.book(slot, 4);
    await route.continue();
  });
  await openAs(page, diner, bookPath(restaurant));
  await radio(page, '19:30, Hall, 4 seats').click();
  await button(page, 'Book 19:30').click();

  await expect(page.getByText('Just taken')).toBeVisible();
  await button(page, NOTIFY).click();
  await expect(page.getByText('Covers 19:30.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Set alert').click();
  await expect(radio(page, '19:30, Hall, Watching')).toBeVisible();
  expect((await diner.get('/me/plans')).alerts).toMatchObject([
    { date: FRIDAY, timeFrom: '18:30', timeTo: '20:30', partySize: 2, state: 'active' },
  ]);
});

test('a seat that frees while the alert sheet is open is booked from the sheet', async ({
  page,
  server,
}) => {
  const restaurant = await server.restaurant();
  const full = await restaurant.fullSlot();
  await openAs(page, await server.diner(), bookPath(restaurant));
  await radio(page, '19:00, Hall, Full').click();
  await button(page, NOTIFY).click();
  await full.cancel();

  await button(page.getByRole('dialog'), 'Book 19:00 · Hall').click();
  await expect(page).toHaveURL(/\/bookings\//);
  await expect(page.getByText('Confirmed').last()).toBeVisible();
  await expectAccessible(page);
});

test('a window that has ended is refused beside its times, which can then be put right', async ({
  page,
  server,
}) => {
  await openAs(page, await server.diner(), bookPath(await server.restaurant()));
  server.clock.set(FRIDAY, '21:00');
  await button(page, NOTIFY).click();
  await button(page, 'Set alert').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();

  await button(page, 'Latest start, 20:00').click();
  await radio(page.getByRole('radiogroup', { name: 'Hour' }), '01').click();
  await button(page, 'Done').click();
  await expect(page.getByText('This window ends the next day.')).toBeVisible();
  await button(page, 'Set alert').click();
  await expect(page.getByText('Alert set.')).toBeVisible();
});

test('a link with a bad date or party size says so until a choice is made', async ({
  page,
  server,
}) => {
  const restaurant = await server.restaurant();
  await openAs(page, await server.diner(), bookPath(restaurant, 'date=2030-02-30&partySize=99'));
  const warning = page.getByText("That link's date or party size can't be booked");
  await expect(warning).toBeVisible();
  await button(page, 'Increase Party size').click();
  await expect(warning).toBeHidden();
  await expect(page).toHaveURL(/partySize=3/);
});

test('booking inside a watched window offers to end the alert', async ({ page, scene }) => {
  const { restaurant, diner, alert } = scene;
  const other = await restaurant.addSlot({ time: '18:00', seats: 1 });
  const booking = await diner.book(other, 1);
  await openAs(page, diner, `/bookings/${booking.id}`);
  await button(page, 'End alert').click();
  await expect(button(page, 'End alert')).toBeHidden();
  expect(await diner.get(`/alerts/${alert.id}`)).toMatchObject({ state: 'cancelled' });
});

test('a fired alert shows its seat going, what else is open, and watches again in one tap', async ({
  page,
  server,
  scene,
}) => {
  await scene.restaurant.addSlot({ time: '21:00', tableType: 'bar' });
  await openAs(page, scene.diner, `/alerts/${scene.alert.id}`);
  await scene.cancel();
  await button(page, 'Not now').click();
  await expect(page.getByText('A seat is free for you')).toBeVisible();

  await (await server.diner()).book(scene.slot, 4);
  await expect(page.getByText('Someone got there first')).toBeVisible();
  await expect(button(page, 'Book 21:00 · Bar')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Alert me again').click();
  await expect(page.getByText("We're watching for you")).toBeVisible();
});
