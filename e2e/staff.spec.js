import { expect } from '@playwright/test';
import { FRIDAY, setStatus, times } from '../server/test/support/server.js';
import { shareClock } from './support/clock.js';
import { button, openAs, photograph, test } from './support/fixtures.js';
import { card, dialog, sees } from './support/locators.js';

const SLOTS = `/manage/slots?date=${FRIDAY}`;
const BOOKINGS = `/manage/bookings?date=${FRIDAY}`;

test('Manage opens first, follows the approval as it happens, and leads to each screen', async ({
  page,
  server,
}) => {
  const place = await server.restaurant({ approved: false });
  await openAs(page, place.staff);
  await sees(page, 'Waiting for approval');
  await photograph(page, 'manage');

  await setStatus(server, place, 'live');
  await expect(page.getByText('Waiting for approval')).toBeHidden();

  await page.getByRole('button', { name: 'Slots' }).click();
  await sees(page, 'No slots on this day');
  await button(page, 'Back').click();
  await page.getByRole('button', { name: 'Booking list' }).click();
  await sees(page, 'No bookings on this day');
});

test('a slot counts its watchers live, and more seats alert those who fit', async ({
  page,
  scene,
}) => {
  await openAs(page, scene.restaurant.staff, SLOTS);
  const slot = card(page, '19:00 · Hall');
  await expect(slot).toContainText('1 watching');
  await scene.restaurant.watcher({ partySize: 1 });
  await expect(slot).toContainText('2 watching');

  await button(slot, 'Change seats').click();
  await button(page, 'Increase Seats').click();
  await photograph(page, 'slot-seats');
  await button(page, 'Save').click();

  await sees(page, 'Now 5 seats. 1 diner was alerted.');
  await expect(slot).toContainText('1 watching');
});

test('weekly slots ask for what is missing, and skip the slot that exists', async ({
  page,
  server,
  scene,
}) => {
  await shareClock(page, server);
  await openAs(page, scene.restaurant.staff, SLOTS);
  await button(page, 'Repeat weekly').click();
  await button(page, 'Add slots').click();
  await sees(page, 'Choose at least 1.');
  await sees(page, 'Fill this in.');

  for (const hour of ['19', '20']) {
    await button(page, 'Start times, Add a time').click();
    await page.getByRole('radiogroup', { name: 'Hour' }).getByRole('radio', { name: hour }).click();
    await button(page, 'Done').click();
  }
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await page.getByRole('textbox', { name: 'Seats' }).fill('6');
  await photograph(page, 'slots-weekly');
  await button(page, 'Add slots').click();

  await sees(page, '15 slots added. 1 already existed. 1 diner was alerted.');
  await expect(card(page, '19:00 · Hall')).toContainText('4 of 4 seats booked');
  await expect(card(page, '20:00 · Hall')).toContainText('0 of 6 seats booked');
  await photograph(page, 'slots');
});

test('a second slot at the same time is refused beside its time, and nothing typed is lost', async ({
  page,
  scene,
}) => {
  await scene.restaurant.addSlot({ time: '18:00' });
  await openAs(page, scene.restaurant.staff, SLOTS);
  await button(page, 'Add slot').click();
  const sheet = dialog(page, 'New slot');
  await sheet.getByRole('textbox', { name: 'Seats' }).fill('8');
  await button(sheet, 'Add slot').click();
  await expect(sheet.getByRole('alert')).toContainText('already a slot at this time');
  await photograph(page, 'slot-new');

  await button(sheet, 'Close').click();
  await button(page, 'Keep editing').click();
  await sheet.getByRole('radio', { name: 'Bar' }).click();
  await button(sheet, 'Add slot').click();
  await expect(card(page, '18:00 · Bar')).toContainText('8 free');
});

test('a slot can be deleted only once its bookings are gone', async ({ page, scene }) => {
  await openAs(page, scene.restaurant.staff, SLOTS);
  await button(page, 'Delete').click();
  await button(page, 'Delete slot').click();
  await sees(page, 'This slot has confirmed bookings');

  await scene.cancel();
  await button(page, 'Delete slot').click();
  await sees(page, 'No slots on this day');
});

test('blocking warns that bookings are kept, and unblocking alerts whoever waits', async ({
  page,
  scene,
}) => {
  await openAs(page, scene.restaurant.staff, SLOTS);
  await button(page, 'Block this day').click();
  await expect(dialog(page, 'Block Fri 11 Jan?')).toContainText('1 confirmed booking is kept');
  await photograph(page, 'slots-block');
  await button(page, 'Block day').click();
  await sees(page, 'This day is blocked');
  expect(await scene.restaurant.grid()).toEqual([]);

  await scene.cancel();
  await button(page, 'Unblock').click();
  await sees(page, 'Day unblocked. 1 diner was alerted.');
  await expect(card(page, '19:00 · Hall')).toContainText('4 free');
});

test('cancelling asks first, tells the diner, and alerts the watcher', async ({ page, scene }) => {
  await scene.holder.register();
  await openAs(page, scene.restaurant.staff, BOOKINGS);
  await button(page, 'Cancel').click();
  await button(page, 'Keep it').click();
  await expect(card(page, '19:00')).toContainText('Confirmed');

  await button(page, 'Cancel').click();
  await button(page, 'Cancel booking').click();

  await sees(page, 'Booking cancelled. 1 diner was alerted.');
  await expect(card(page, '19:00')).toContainText('Cancelled by the restaurant');
  expect(await scene.holder.waiting()).toMatchObject([{ kind: 'bookingCancelled' }]);
});

test('no-show waits for the start, and either mark can be corrected', async ({
  page,
  server,
  scene,
}) => {
  await scene.restaurant.fullSlot({ time: '20:30' });
  server.clock.set(FRIDAY, '19:20');
  await shareClock(page, server);
  await openAs(page, scene.restaurant.staff, '/manage/bookings');
  const [started, coming] = [card(page, '19:00'), card(page, '20:30')];
  await expect(coming.getByRole('button')).toHaveText(['Cancel', 'Visited']);
  await photograph(page, 'booking-list');

  await button(started, 'Mark no-show').click();
  await expect(started.getByRole('button')).toHaveText(['Change to visited']);
  await button(started, 'Change to visited').click();
  await expect(started.getByRole('button')).toHaveText(['Change to no-show']);
  expect((await scene.holder.get(`/bookings/${scene.booking.id}`)).state).toBe('visited');
});

test('a busy day loads its later bookings as the host scrolls', async ({ page, server }) => {
  const place = await server.restaurant();
  const slot = await place.addSlot({ seats: 60 });
  await times(55, async () => (await server.diner()).book(slot, 1));
  await place.fullSlot({ time: '21:00' });
  await openAs(page, place.staff, BOOKINGS);

  await expect(async () => {
    await card(page, '19:00').last().scrollIntoViewIfNeeded();
    expect(await card(page, '21:00').count()).toBe(1);
  }).toPass();
});

test('a host works in Korean', async ({ newDevice, server, scene }) => {
  const page = await newDevice({ locale: 'ko-KR' });
  await scene.restaurant.addSlot({ time: '20:30', tableType: 'terrace' });
  server.clock.set(FRIDAY, '17:00');
  await shareClock(page, server);
  await openAs(page, scene.restaurant.staff);

  await page.getByRole('button', { name: '예약 시간' }).click();
  await expect(card(page, '19:00 · 홀')).toContainText('1명 알림 대기');
  await photograph(page, 'slots-ko');
  await button(page, '매주 반복').click();
  await photograph(page, 'slots-weekly-ko');

  await page.goto(BOOKINGS);
  await button(page, '취소').click();
  await photograph(page, 'booking-cancel-ko');
  await button(page, '예약 취소').click();
  await sees(page, '예약을 취소했어요. 1명에게 빈자리를 알렸어요.');
  await photograph(page, 'booking-list-ko');
});
