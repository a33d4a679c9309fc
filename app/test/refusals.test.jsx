import { fork } from 'node:child_process';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getPermissionsAsync } from 'expo-media-library';
import { openBrowserAsync } from 'expo-web-browser';
import { callsTo, launchSignedIn } from './app';
import { phoneBook } from './fakes/contacts';
import { system } from './fakes/notifications';
import { api } from './render';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: 'denied' }),
}));
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: async () => ({ status: 'denied' }),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(), dismissBrowser: jest.fn() }));

const WALK_MS = 180_000;
let backend;
let asked = 0;

beforeAll(() => {
  backend = fork(require.resolve('../../server/test/support/phoneBackend.js'), { execArgv: [] });
});
afterAll(() => backend.disconnect());

const ask = (action, ...input) =>
  new Promise((resolve) => {
    const id = ++asked;
    backend.on('message', function hear(answer) {
      if (answer.id !== id) return;
      backend.off('message', hear);
      resolve(answer.result);
    });
    backend.send({ id, action, input });
  });

async function forward({ method, url, params = {}, data }) {
  const query = new URLSearchParams(JSON.parse(JSON.stringify(params)));
  const body = data ? [JSON.parse(data)] : [];
  const answer = await ask('call', method.toUpperCase(), `${url}?${query}`, ...body);
  return [answer.status, answer.body];
}

const plans = async () => (await ask('call', 'GET', '/me/plans')).body;
const sees = (text) => screen.findAllByText(text);

/** The last match is the one in front. */
async function tap(label) {
  const control = () => screen.getAllByLabelText(label).at(-1);
  await waitFor(() => expect(control()).toBeEnabled());
  await act(async () => fireEvent.press(control()));
}

async function backToTabs() {
  while (screen.queryAllByLabelText('Back').length > 0) await tap('Back');
}

async function openRestaurant() {
  await backToTabs();
  fireEvent.press((await sees('Sushi Haneul')).at(-1));
}

async function openTab(name) {
  await backToTabs();
  fireEvent.press((await sees(name)).at(-1));
}

test(
  'with every permission refused, a diner searches, books, sets an alert, queues, buys and reviews',
  async () => {
    const { now, user } = await ask('start');
    const started = performance.now();
    // Not a spy: once Jest restored it, the cache's throttle would wait years for this clock.
    Date.now = () => now + Math.round(performance.now() - started);
    system.status = 'denied';
    phoneBook.reset({ status: 'denied' });
    getPermissionsAsync.mockResolvedValue({ status: 'denied' });
    openBrowserAsync.mockImplementation((url) => ask('checkOut', url));
    api.onAny().reply(forward);
    await launchSignedIn(user);

    await openTab('Search');
    const searchBox = (await screen.findAllByLabelText('Search restaurants')).at(-1);
    fireEvent.changeText(searchBox, 'seongsu');
    fireEvent(searchBox, 'submitEditing');
    await waitFor(() =>
      expect(api.history.some(({ params }) => params?.q === 'seongsu')).toBe(true),
    );
    await sees('Sushi Haneul');
    expect(screen.queryByText(/\d k?m\b/)).toBeNull();

    await openRestaurant();
    await tap('Book');
    await tap('19:00, Hall, 4 seats');
    await tap('Book 19:00');
    await sees('Confirmed');

    await openRestaurant();
    await tap('Book');
    await tap('21:00, Hall, Full');
    await tap('Notify me if a seat opens');
    await tap('Set alert');
    await waitFor(() => expect(screen.queryByLabelText('Set alert')).not.toBeOnTheScreen());

    await openRestaurant();
    await tap('Join waitlist');
    await screen.findByLabelText('Increase Party size');
    await tap('Join waitlist');
    await screen.findByLabelText('Postpone');

    await openRestaurant();
    await tap('Buy ticket');
    await tap('Buy for ₩63,000');
    await sees(/^\w{4}-\w{4}$/);

    await ask('markVisited', (await plans()).bookings[0].id);
    await openTab('My plans');
    await tap('Write review');
    await tap('5 stars');
    fireEvent.changeText(screen.getByLabelText('Your review'), 'Lovely fish, and kind people.');
    await tap('Add photo');
    await tap('Post review');
    await waitFor(() => expect(screen.queryByLabelText('Post review')).not.toBeOnTheScreen());

    await openTab('Profile');
    await sees('Lovely fish, and kind people.');
    await tap('Settings');
    await waitFor(() => expect(screen.getAllByText('Not allowed').length).toBe(5));

    expect(await plans()).toMatchObject({
      bookings: [{ state: 'visited' }],
      alerts: [{ state: 'active' }],
      waitlistEntries: [{ state: 'waiting' }],
      purchases: [{ state: 'paid' }],
    });
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
    expect(callsTo('/me/push-tokens')).toEqual([]);
  },
  WALK_MS,
);
