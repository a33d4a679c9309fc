import { expect } from '@playwright/test';
import { addDays } from '#rules/koreaTime.js';
import { FRIDAY } from '../server/test/support/server.js';
import { openQueue } from '../server/test/support/waitlist.js';
import { shareClock } from './support/clock.js';
import { button, openAs, test } from './support/fixtures.js';
import { card, dialog, radio, sees } from './support/locators.js';
import { shown } from './support/waitlist.js';

const CONSOLE = '/manage/waitlist';

async function queueOf(server, nicknames) {
  const queue = await openQueue(server);
  for (const nickname of nicknames) await queue.join(await server.diner({ nickname }));
  return queue;
}

test('two hosts on one account each hear whom they called, and see what the other did', async ({
  page: door,
  newDevice,
  server,
}) => {
  const queue = await queueOf(server, ['Mina', 'Joon', 'Sora']);
  const counter = await newDevice();
  await openAs(door, queue.staff, CONSOLE);
  await openAs(counter, await server.diner({ contact: queue.staff.contact }), CONSOLE);

  await button(door, 'Call next').click();
  await sees(door, 'Mina has been called.');
  await button(counter, 'Call next').click();
  await sees(counter, 'Joon has been called.');
  // The notice can come before the list, and a card's buttons move when its party is called.
  await expect(counter.getByRole('group')).toHaveText([/^Mina.*Called/, /^Joon.*Called/, /Sora/]);

  await button(card(counter, 'Mina'), 'Seat').click();
  await expect(door.getByRole('group')).toHaveText([/^Joon.*Called/, /^1\. Sora.*Waiting/]);
});

test('seating a party that has not been called asks first', async ({ page, server }) => {
  const queue = await queueOf(server, ['Mina', 'Joon']);
  await openAs(page, queue.staff, CONSOLE);

  await button(card(page, 'Mina'), 'Seat').click();
  await button(dialog(page, 'Seat Mina now?'), 'Cancel').click();
  await button(card(page, 'Joon'), 'Seat').click();
  await button(dialog(page, 'Seat Joon now?'), 'Seat').click();

  await sees(page, 'Joon is seated.');
  expect(await queue.entries()).toMatchObject([{ nickname: 'Mina', state: 'waiting' }]);
});

test('a console that lost its connection catches up by itself', async ({ page, server, wire }) => {
  const queue = await queueOf(server, ['Mina']);
  await openAs(page, queue.staff, CONSOLE);
  await expect(card(page, 'Mina')).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await wire.cut();
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(button(page, 'Call next')).toBeDisabled();
  await queue.join(await server.diner({ nickname: 'Joon' }));

  await page.unroute('**/api/**');
  wire.mend();
  await expect(card(page, 'Joon')).toBeVisible();
  await expect(button(page, 'Call next')).toBeEnabled();
});

test('after midnight, a host can still mark the evening’s last booking', async ({
  page,
  server,
}) => {
  const place = await server.restaurant();
  await place.fullSlot({ time: '23:30' });
  server.clock.set(addDays(FRIDAY, 1), '00:20');
  await shareClock(page, server);
  await openAs(page, place.staff, '/manage/bookings');
  await expect(radio(page, 'Sat 12 Jan')).toBeChecked();

  await button(page, 'Earlier days').click();
  await button(card(page, '23:30'), 'Mark visited').click();
  await expect(card(page, '23:30').getByRole('button')).toHaveText(['Change to no-show']);
});
