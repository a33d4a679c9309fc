import { expect } from '@playwright/test';
import { picture } from '../server/test/support/photos.js';
import { shareClock } from './support/clock.js';
import { askForCode, button, enterCode, openAs, photograph, test } from './support/fixtures.js';
import { checkbox, radio, row, textbox } from './support/locators.js';
import { addPhoto } from './support/photos.js';

const EDITOR = '/manage/restaurant';

async function fill(page, fields) {
  for (const [name, text] of Object.entries(fields)) await textbox(page, name).fill(text);
}

async function save(page) {
  await button(page, 'Save changes').click();
  await expect(page.getByText('Changes saved.')).toBeVisible();
  await expect(button(page, 'Save changes')).toBeDisabled();
}

test('a new owner goes from sign-up through approval to a first booking', async ({
  page: owner,
  server,
  newDevice,
}) => {
  await shareClock(owner, server);
  await owner.goto('/');
  await askForCode(owner, 'owner@example.com');
  await enterCode(owner, server);
  await textbox(owner, 'Nickname').fill('Owner');
  await button(owner, 'Continue').click();
  await owner.getByRole('tab', { name: 'Profile' }).click();
  await row(owner, 'List my restaurant').click();

  await fill(owner, { 'Restaurant name': 'Dalbit Table', Region: 'Hannam' });
  await button(owner, 'Submit for approval').click();
  await expect(owner.getByText(/Please check: Cuisine, Price range, Address/)).toBeVisible();
  await photograph(owner, 'list-restaurant');
  await radio(owner, 'Korean').click();
  await radio(owner, '₩ ₩').click();
  await fill(owner, { Address: '7 Hannam-daero', Latitude: '37.5345, 127.0026' });
  await button(owner, 'Submit for approval').click();
  await expect(owner.getByText('Waiting for approval')).toBeVisible();

  await row(owner, /^Slots/).click();
  await button(owner, 'Add slot').click();
  const sheet = owner.getByRole('dialog', { name: 'New slot' });
  await textbox(sheet, 'Seats').fill('4');
  await button(sheet, 'Add slot').click();

  const operator = await newDevice();
  await openAs(operator, await server.operator());
  await row(operator, /^Approvals/).click();
  await button(operator.getByRole('group', { name: 'Dalbit Table' }), 'Approve').waitFor();
  await photograph(operator, 'approvals');
  await button(operator, 'Approve').click();
  await button(operator.getByRole('dialog'), 'Approve').click();
  await expect(operator.getByText('Nothing is waiting for approval')).toBeVisible();

  const diner = await newDevice();
  await shareClock(diner, server);
  await openAs(diner, await server.diner());
  await row(diner, /Dalbit Table/).click();
  await button(diner, 'Book').click();
  await radio(diner, '18:00, Hall, 4 seats').click();
  await button(diner, 'Book 18:00').click();
  await expect(owner.getByText('2 of 4 seats booked')).toBeVisible();
});

test('the editor saves every part of the page, and leads to a fault on another tab', async ({
  page,
  server,
}) => {
  const { id, staff } = await server.restaurant();
  await openAs(page, staff, EDITOR);
  await addPhoto(page, await picture().jpeg().toBuffer());
  await fill(page, { 'Or type another cuisine': 'Sushi bar' });
  await photograph(page, 'editor-profile');

  await radio(page, 'Details').click();
  for (const name of ['Date', 'Parking', 'Bar']) await checkbox(page, name).click();
  for (const name of ['Available', 'For a fee']) await radio(page, name).click();
  await fill(page, {
    'More amenities, with commas': 'Rooftop, Live jazz',
    'Waitlist minutes per party': '15',
  });

  await radio(page, 'Hours').click();
  await row(page, /^Mon/).click();
  await button(page, 'Add hours').click();
  await button(page, 'Add a break').click();
  await button(page, 'Closes again, 22:00').click();
  await radio(page, '02').click();
  await button(page.getByRole('dialog', { name: /^Closes again/ }), 'Done').click();
  await photograph(page, 'editor-day');
  await button(page, 'Use every day').click();
  await expect(row(page, /^Sun/)).toContainText('11:30–15:00 17:00–02:00 next day');
  await photograph(page, 'editor-hours');

  await radio(page, 'Menu').click();
  await button(page, 'Add dish').click();
  await fill(page, { 'Dish 1': 'Otoro', 'Price of dish 1': '18,000' });
  await button(page, 'Add program').click();
  await fill(page, { 'Program name': 'Omakase', 'Price (₩)': '90000' });
  await button(page, 'Save').click();
  await expect(row(page, /^Omakase/)).toContainText('₩90,000');
  await photograph(page, 'editor-menu');

  await button(page, 'Save changes').click();
  await expect(page.getByText('Please check: Corkage fee')).toBeVisible();
  await photograph(page, 'editor-details');
  await fill(page, { 'Corkage fee (₩)': '30,000' });
  await staff.patch(`/restaurants/${id}`, { address: 'Changed on the tablet' });
  await save(page);

  const saved = await staff.get(`/restaurants/${id}`);
  expect(saved).toMatchObject({
    address: 'Changed on the tablet',
    cuisine: 'Sushi bar',
    purposes: ['date'],
    amenities: ['parking', 'Rooftop', 'Live jazz'],
    tableTypes: ['bar'],
    valet: true,
    corkageFeeKrw: 30_000,
    avgSeatMinutes: 15,
    bestDishes: [{ name: 'Otoro', priceKrw: 18_000 }],
  });
  expect([saved.photos.length, saved.hours.length]).toEqual([1, 14]);
});

test('a failed upload keeps the form, and can be tried again', async ({ page, server }) => {
  const { id, staff } = await server.restaurant();
  await openAs(page, staff, EDITOR);
  await fill(page, { 'Restaurant name': 'Haneul Two' });

  await addPhoto(page, Buffer.from('Not a picture'));
  await expect(page.getByText("That file isn't a photo we can read")).toBeVisible();
  await button(page, 'Remove photo 1').click();

  await page.route('**/api/photos', (route) => route.abort(), { times: 1 });
  await addPhoto(page, await picture().jpeg().toBuffer());
  await button(page, 'Retry upload').waitFor();
  await photograph(page, 'editor-failed-upload');
  const uploaded = page.waitForResponse('**/api/photos');
  await button(page, 'Retry upload').click();
  const { url } = await (await uploaded).json();
  await save(page);

  expect(await staff.get(`/restaurants/${id}`)).toMatchObject({
    name: 'Haneul Two',
    photos: [url],
  });
});

test('typed text is not lost without a question', async ({ page, server }) => {
  await openAs(page, (await server.restaurant()).staff, EDITOR);
  await fill(page, { Region: 'Euljiro' });
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(textbox(page, 'Region')).toHaveValue('Euljiro');

  await radio(page, 'Menu').click();
  await button(page, 'Add program').click();
  await fill(page, { 'Program name': 'Lunch' });
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(row(page, /^Restaurant editor/)).toBeVisible();
});
