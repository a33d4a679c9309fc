import { expect } from '@playwright/test';
import { openQueue } from '../../server/test/support/waitlist.js';
import { button, openAs, photograph, test } from '../support/fixtures.js';
import { shown } from '../support/waitlist.js';

test('staff call a diner, who gets the push, and seating brings up the review button', async ({
  page,
  newDevice,
  server,
}) => {
  const queue = await openQueue(server);
  const diner = await queue.join(await server.diner({ nickname: 'Jiwoo' }), { seating: 'bar' });
  for (const nickname of ['서연', 'Daniel', '하은'])
    await queue.join(await server.diner({ nickname }));
  const host = await newDevice();
  await openAs(page, diner, '/');
  await openAs(host, queue.staff, '/manage/waitlist');

  await button(host, 'Call next').click();
  const push = page.getByRole('dialog', { name: "It's your turn" });
  await expect(push).toContainText('Sushi Haneul · 2 people');
  await photograph(page, 'waitlist-called');
  await button(push, 'View ticket').click();
  await expect(shown(page, 'Please come in by 12:10')).toBeVisible();
  await photograph(page, 'waitlist-your-turn');
  await expect(button(page, 'Write review')).toBeHidden();

  const card = host.getByRole('group', { name: 'Jiwoo', exact: true });
  await expect(button(card, 'Skip in 10 min')).toBeDisabled();
  await photograph(host, 'waitlist-console');
  await button(card, 'Seat').click();
  await expect(card).toBeHidden();
  await expect(button(page, 'Write review')).toBeVisible();
  await photograph(page, 'waitlist-seated');
});
