import { expect } from '@playwright/test';
import { MINUTE } from '#rules/koreaTime.js';
import { openQueue } from '../server/test/support/waitlist.js';
import { button, openAs, photograph, test } from './support/fixtures.js';
import { recordCalls } from './support/network.js';
import { expectAhead, shown } from './support/waitlist.js';

test('a ticket moves up with no request, and keeps its latest place offline', async ({
  page,
  server,
  wire,
}) => {
  const queue = await openQueue(server, { waiting: 4 });
  const diner = queue.parties[3];
  const calls = recordCalls(page);
  await openAs(page, diner, diner.url);
  await expectAhead(page, 3);
  await wire.sees('changed');
  await calls.settle();

  await queue.callNext();
  await expectAhead(page, 2);
  await queue.parties[1].postpone(3);
  await expectAhead(page, 1);
  expect(calls.made).toEqual([]);

  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('binjari.cache')))
    .toContain('"waiting":[3,4,4.5]');
  await page.route('**/api/**', (route) => route.abort());
  await wire.cut();
  await page.reload();
  await expect(shown(page, /You're offline.* as of \d\d:\d\d/)).toBeVisible();
  await expectAhead(page, 1);
  await expect(button(page, 'Postpone')).toBeDisabled();
  await expect(button(page, 'Cancel')).toBeDisabled();
  await photograph(page, 'waitlist-offline');
});

test('the postpone sheet springs back from a short pull, and closes on a long one', async ({
  page,
  server,
}) => {
  const [diner] = (await openQueue(server, { waiting: 2 })).parties;
  await openAs(page, diner, diner.url);
  await button(page, 'Postpone').click();
  const grip = page.getByTestId('grip');
  const { x, y, width } = await grip.boundingBox();
  async function hold(distance) {
    await page.mouse.move(x + width / 2, y + 10);
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + 10 + distance, { steps: 40 });
  }
  const top = async () => Math.round((await grip.boundingBox()).y - y);

  await hold(50);
  await expect.poll(top).toBeGreaterThan(10);
  await page.mouse.up();
  await expect.poll(top).toBeCloseTo(0);
  await hold(160);
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await diner.read()).postponeCount).toBe(0);
});

test('Home and My plans show the live place, and the diner can leave', async ({ page, server }) => {
  const queue = await openQueue(server, { waiting: 3 });
  const card = page.getByRole('group', { name: 'Sushi Haneul' });
  await openAs(page, queue.parties[2], '/');
  await expect(card).toContainText('2 parties ahead · About 20 minutes');

  await page.goto('/plans');
  await expect(card).toContainText('2 parties ahead');
  await photograph(page, 'waitlist-plans');
  for (const party of queue.parties.slice(0, 2)) await party.leave();
  await expect(card).toContainText("You're next");
  await button(card, 'Cancel').click();
  await button(page.getByRole('dialog'), 'Leave waitlist').click();
  await expect(card).toContainText('Cancelled');
});

test('a host closes the queue under a diner’s eyes, and skips a party that never came', async ({
  page,
  newDevice,
  server,
}) => {
  const queue = await openQueue(server, { waiting: 1 });
  const [absent] = queue.parties;
  const [host, late] = [await newDevice(), await newDevice()];
  await openAs(page, absent, absent.url);
  await openAs(late, await server.diner(), `/restaurants/${queue.id}/waitlist`);
  await queue.callNext();
  await expect(page.getByRole('dialog', { name: "It's your turn" })).toBeVisible();

  server.clock.advance(10 * MINUTE);
  await openAs(host, queue.staff, '/manage/waitlist');
  await expect(button(late, 'Join waitlist')).toBeEnabled();
  await button(host, 'Close queue').click();
  await expect(late.getByText('This waitlist is closed')).toBeVisible();
  await expect(button(late, 'Join waitlist')).toBeDisabled();

  await button(host, 'Skip').click();
  await button(host.getByRole('dialog'), 'Skip').click();
  await expect(page.getByRole('dialog', { name: 'Your turn has passed' })).toBeVisible();
  await expect(host.getByText('Nobody is waiting')).toBeVisible();
  await expect(button(host, 'Call next')).toBeDisabled();
});

test('a diner waits and a host calls in Korean', async ({ newDevice, server }) => {
  const queue = await openQueue(server, { waiting: 8 });
  const [page, host] = [await newDevice({ locale: 'ko' }), await newDevice({ locale: 'ko' })];
  await openAs(page, await server.diner(), `/restaurants/${queue.id}/waitlist`);
  await expect(page.getByText('약 1시간 20분')).toBeVisible();
  await photograph(page, 'waitlist-join-ko');
  await button(page, '웨이팅 등록').click();
  await button(page, '순서 미루기').click();
  await openAs(host, queue.staff, '/manage/waitlist');
  await button(host, '다음 팀 호출').click();
  await expect(page.getByText('약 1시간 10분').filter({ visible: true })).toBeVisible();
  await photograph(page, 'waitlist-postpone-ko');
  await photograph(host, 'waitlist-console-ko');
});
