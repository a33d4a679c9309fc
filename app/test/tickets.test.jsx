import { notifyManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { HOLD } from '#rules/tickets.js';
import { PurchaseScreen } from '../src/screens/diner/Purchase';
import { refreshReads } from '../src/services/cache';
import { api, pressAndSettle, renderScreen } from './render';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(), dismissBrowser: jest.fn() }));

const pending = {
  id: 'purchase-1',
  dealId: 'deal-1',
  state: 'pending',
  reason: null,
  amountKrw: 63_000,
  originalKrw: 90_000,
  validFrom: '2020-01-01',
  validTo: '2099-01-01',
  holdEndsAt: new Date(Date.now() + HOLD).toISOString(),
  checkoutUrl: 'https://binjari.example/api/checkout/purchase-1/key',
  restaurant: { id: 'place-1', name: 'Sushi Haneul', address: '12 Yeonmujang-gil' },
  program: { name: 'Lunch omakase' },
};
const paid = { ...pending, state: 'paid', code: 'ACDE2345', checkoutUrl: null };

let purchase;

function show(first) {
  purchase = first;
  api.onGet('/me/plans').reply(200, { purchases: [] });
  api.onGet('/purchases/purchase-1').reply(() => [200, purchase]);
  renderScreen(<PurchaseScreen route={{ params: { id: first.id } }} />);
}

async function becomes(next) {
  purchase = next;
  await act(async () => {
    await refreshReads();
    // Queries tell their screens on a later tick.
    await new Promise(notifyManager.schedule);
  });
}

const press = async (name) =>
  pressAndSettle((await screen.findAllByRole('button', { name })).at(-1));

beforeEach(() => jest.clearAllMocks());

test('the checkout opens in the browser, which is closed once the code has arrived', async () => {
  show(pending);
  await press('Open checkout');
  expect(openBrowserAsync.mock.calls[0][0]).toBe(pending.checkoutUrl);
  expect(dismissBrowser).not.toHaveBeenCalled();

  dismissBrowser.mockRejectedValueOnce(new Error('No browser is open'));
  await becomes(paid);

  expect(await screen.findByText('ACDE-2345')).toBeTruthy();
  expect(dismissBrowser).toHaveBeenCalledTimes(1);
});

test('a phone that cannot open a browser says so', async () => {
  openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity found'));
  show(pending);

  await press('Open checkout');

  expect(await screen.findByText(/checkout page didn't open/)).toBeTruthy();
});

test('a payment that lands while "Cancel purchase" is being asked does not become a refund', async () => {
  api.onPost().reply(409, { code: 'already_paid' });
  show(pending);
  await press('Cancel purchase');
  await becomes(paid);

  await press('Cancel purchase');

  await waitFor(() =>
    expect(api.history.post.map(({ url }) => url)).toEqual(['/purchases/purchase-1/cancel']),
  );
  expect(await screen.findByText(/has just been paid for/)).toBeTruthy();
});

test('a stored ticket whose last day has passed shows no code', async () => {
  show({ ...paid, validTo: '2020-01-31' });

  expect(await screen.findByText('Expired')).toBeTruthy();
  expect(screen.queryByText('ACDE-2345')).toBeNull();
});
