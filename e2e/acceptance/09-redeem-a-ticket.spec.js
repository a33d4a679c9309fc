import { expect } from '@playwright/test';
import { button, openAs, photograph } from '../support/fixtures.js';
import { shown, test } from '../support/tickets.js';

test('staff enter a paid code and it is redeemed; the same code again is "Already used"', async ({
  page: desk,
  shop: { place, deal, diner },
  newDevice,
}) => {
  const [ticket, phone] = [await deal.buy(diner), await newDevice()];
  await openAs(phone, diner, `/purchases/${ticket.id}`);
  const code = await shown(phone, /^\w{4}-\w{4}$/).textContent();
  await openAs(desk, place.staff, '/manage/redeem');
  const field = desk.getByRole('textbox', { name: 'Ticket code' });

  await field.fill(code.toLowerCase());
  await button(desk, 'Redeem').click();
  await expect(shown(desk, /^Redeemed$/)).toBeVisible();
  await photograph(desk, 'redeemed');

  await field.fill(code);
  await field.press('Enter');
  await expect(desk.getByRole('alert')).toContainText('Already used');
  await expect(shown(desk, /^Redeemed$/)).toBeHidden();
  await expect(shown(phone, /^Redeemed$/)).toBeVisible();
});
