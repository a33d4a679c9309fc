import { hash } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CONTACT_LIMITS } from '#rules/people.js';
import { FindFriendsScreen } from '../src/screens/diner/FindFriends';
import { callsTo, press } from './app';
import { setAppState } from './fakes/appState';
import { Contact, phoneBook } from './fakes/contacts';
import { api, renderScreen } from './render';

const joon = { id: 'user-2', nickname: 'Joon', avatarUrl: null, followed: false };
const named = (...numbers) => ({
  fullName: 'Kim Joon',
  phones: numbers.map((number) => ({ number })),
});
const hashesSent = () => callsTo('/contact-matches').map(({ data }) => JSON.parse(data).hashes);

function open(state) {
  phoneBook.reset(state);
  api.onPost('/contact-matches').reply(200, { items: [joon], nextCursor: null });
  renderScreen(<FindFriendsScreen />);
}

test('only hashes leave the phone, one for each number however it was saved', async () => {
  open({
    status: 'granted',
    contacts: [
      named('010-2000-0001', '+82 010 2000 0001', '０１０２００００００１'),
      named(
        '\u202A010\u20112000\u20110002\u202C',
        '02-555-0100',
        '+1 202 555 0100',
        '114',
        undefined,
      ),
      { fullName: 'No phone', phones: null },
    ],
  });
  await screen.findByText('Joon');

  expect(api.history.map(({ url, params, data }) => [url, params, JSON.parse(data)])).toEqual([
    [
      '/contact-matches',
      undefined,
      { hashes: [hash('sha256', '+821020000001'), hash('sha256', '+821020000002')] },
    ],
  ]);
  expect(Contact.getAllDetails).toHaveBeenCalledWith(['phones']);
});

test('the reason comes before the system asks, and nothing is read until it is allowed', async () => {
  open({ status: 'undetermined', answer: 'granted', contacts: [named('010-2000-0001')] });
  await screen.findByText('See which friends are on Binjari');
  expect(phoneBook.status).toBe('undetermined');
  expect(Contact.getAllDetails).not.toHaveBeenCalled();

  await press('Continue');
  expect(await screen.findByText('Joon')).toBeOnTheScreen();
});

test("a refusal leaves an explanation, until it is changed in the system's settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  open({ status: 'undetermined', answer: 'denied', contacts: [named('010-2000-0001')] });
  await press('Continue');
  await screen.findByText('Contacts are turned off');
  expect(api.history).toHaveLength(0);

  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await act(async () => setAppState('background'));
  phoneBook.status = 'granted';
  await act(async () => setAppState('active'));
  expect(await screen.findByText('Joon')).toBeOnTheScreen();
});

test('following a friend does not spend another match', async () => {
  api.onPost('/users/user-2/follow').reply(204);
  open({ status: 'granted', contacts: [named('010-2000-0001')] });
  await press('Follow Joon');

  await screen.findByRole('button', { name: 'Unfollow Joon' });
  expect(hashesSent()).toHaveLength(1);
});

test('a phone book above the cap is matched in parts', async () => {
  const contacts = Array.from({ length: CONTACT_LIMITS.perMatch + 1 }, (_, index) =>
    named(`010${20_000_000 + index}`),
  );
  api.onPost('/contact-matches').replyOnce(200, { items: [] });
  open({ status: 'granted', contacts });

  await screen.findByText('Joon');
  expect(hashesSent().map(({ length }) => length)).toEqual([CONTACT_LIMITS.perMatch, 1]);
});

test('a phone book without mobile numbers sends nothing', async () => {
  open({ status: 'granted', contacts: [named('02-555-0100')] });
  await screen.findByText('None of your contacts is here yet');
  expect(api.history).toHaveLength(0);
});

test('a refused match says why, and can be tried again', async () => {
  api.onPost('/contact-matches').replyOnce(429, { code: 'too_many_matches' });
  open({ status: 'granted', contacts: [named('010-2000-0001')] });
  await screen.findByText(/too often today/);

  await press('Try again');
  expect(await screen.findByText('Joon')).toBeOnTheScreen();
});
