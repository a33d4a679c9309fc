// An answer tells of the moment when it was asked for, however late it comes.
import { expect } from '@playwright/test';
import { openQueue } from '../server/test/support/waitlist.js';
import { button, openAs, test } from './support/fixtures.js';
import { card, sees } from './support/locators.js';
import { holdAnswers, recordCalls } from './support/network.js';
import { expectAhead, shown } from './support/waitlist.js';

const ELSEWHERE = 'Dalbit Table';

/** Books elsewhere, so that the page asks for its plans again, and holds back that answer. */
async function holdPlans(page, server, diner) {
  const slot = await (await server.restaurant({ name: ELSEWHERE })).addSlot({ time: '12:00' });
  const plans = await holdAnswers(page, '**/me/plans', ELSEWHERE);
  await diner.book(slot);
  await plans.answered();
  return plans;
}

test('Home does not offer a seat that was taken while My plans was slow to answer', async ({
  page,
  server,
  scene,
  wire,
}) => {
  // The push is seen on another device: here, it would fetch the plans again by itself.
  const phone = await scene.diner.connect();
  await scene.cancel();
  await phone.acknowledge(await phone.notification('seatOpened'));
  await openAs(page, scene.diner);
  await wire.sees('changed');
  await expect(button(page, 'Book 19:00')).toBeVisible();

  const plans = await holdPlans(page, server, scene.diner);
  await (await server.diner()).book(scene.slot, 4);
  await expect(button(page, 'Book 19:00')).toBeHidden();
  await plans.deliver();

  await expect(card(page, ELSEWHERE)).toBeVisible();
  await expect(button(page, 'Book 19:00')).toBeHidden();
});

test('an alert that is slow to say that it fired shows the seat as it is now', async ({
  page,
  server,
  scene,
}) => {
  const calls = recordCalls(page);
  const fired = await holdAnswers(page, '**/api/alerts/*', '"free"');
  await openAs(page, scene.diner, `/alerts/${scene.alert.id}`);
  await sees(page, "We're watching for you");
  // That may be the copy in My plans, which stands in until the alert's own answer comes.
  await calls.settle();
  await scene.cancel();
  await button(page, 'Not now').click();
  await fired.answered();

  await expect(button(page, 'Book 19:00 · Hall')).toBeVisible();
  await (await server.diner()).book(scene.slot, 4);
  await expect(button(page, 'Book 19:00 · Hall')).toBeHidden();
  await fired.deliver();

  await sees(page, 'Someone got there first');
});

test('a ticket that moves up while My plans is slow to answer keeps that place offline', async ({
  page,
  server,
  wire,
}) => {
  const queue = await openQueue(server, { waiting: 3 });
  const diner = queue.parties[2];
  await openAs(page, diner, diner.url);
  await expectAhead(page, 2);
  await wire.sees('changed');

  const plans = await holdPlans(page, server, diner);
  await queue.callNext();
  await expectAhead(page, 1);
  await plans.deliver();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('binjari.cache')))
    .toContain(ELSEWHERE);

  await page.route('**/api/**', (route) => route.abort());
  await wire.cut();
  await expect(shown(page, "You're offline")).toBeVisible();
  await expectAhead(page, 1);
});

test('a party that joins while the console is slow to load is still listed', async ({
  page,
  server,
  wire,
}) => {
  const queue = await openQueue(server);
  await queue.join(await server.diner({ nickname: 'Mina' }));
  const entries = await holdAnswers(page, '**/waitlist/entries*', 'Mina');
  await openAs(page, queue.staff, '/manage/waitlist');
  const changes = () => wire.received.filter(({ feed }) => feed?.startsWith('desk:')).length;
  await entries.answered();
  await expect.poll(changes).toBeGreaterThan(0);

  const before = changes();
  await queue.join(await server.diner({ nickname: 'Joon' }));
  await expect.poll(changes).toBeGreaterThan(before);
  await entries.deliver();

  await expect(page.getByRole('group')).toHaveText([/^1\. Mina/, /^2\. Joon/]);
});
