import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { i18n } from '../src/services/i18n';
import { tokenStore } from '../src/services/tokenStore';
import { answerBasics, callsTo, launchSignedIn, press } from './app';
import { api, diner, pressAndSettle } from './render';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function askForCode(contact = '010-2000-0000') {
  answerBasics();
  render(<App />);
  await type('Phone number', contact);
  await press('Send code');
}

test('a new user signs in with a code, picks a nickname and reaches the tabs', async () => {
  api.onPost('/auth/codes').reply(202);
  api.onPost('/auth/sessions').reply(201, { token: 'new', user: { ...diner, nickname: null } });
  api.onPatch('/me').reply(200, diner);
  await askForCode('０１０ 2000 0000');
  await type('Code', '123 456');
  await press('Sign in');
  await type('Nickname', 'M');
  await press('Continue');
  await screen.findByText('Use at least 2 characters.');
  await type('Nickname', ' Mina ');
  await press('Continue');

  await screen.findAllByText('Profile');
  expect(JSON.parse(callsTo('/auth/sessions')[0].data)).toEqual({
    contact: '+821020000000',
    code: '123456',
    language: 'en',
  });
  expect(api.history.patch[0].headers.Authorization).toBe('Bearer new');
  expect(await tokenStore.read()).toBe('new');
});

test('a mistyped contact is explained for the chosen channel, and nothing is sent', async () => {
  await askForCode('mina.example.com');
  await screen.findByText(/Korean mobile number/);
  fireEvent.press(screen.getByRole('radio', { name: 'E-mail' }));
  await press('Send code');
  await screen.findByText(/such as name@example.com/);
  await press('한국어');

  await screen.findByText('name@example.com 형식으로 입력해 주세요.');
  expect(callsTo('/auth/codes')).toEqual([]);
});

test('a wrong code is told beside the field, which keeps what was typed', async () => {
  api.onPost('/auth/codes').reply(202);
  api.onPost('/auth/sessions').reply(400, { code: 'invalid_code' });
  await askForCode();
  await type('Code', '000000');
  await press('Sign in');

  await screen.findByText(/wrong or has expired/);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('000000');
});

test('an unreachable server turns the button into "Try again", and nothing is stored', async () => {
  api.onPost('/auth/codes').networkErrorOnce().onPost('/auth/codes').reply(202);
  await askForCode();
  await press('Try again');

  await screen.findByLabelText('Code');
  expect(await tokenStore.read()).toBeNull();
});

test('a socket closed as signed out returns to sign-in and forgets the account', async () => {
  const socket = await launchSignedIn();
  await act(async () => socket.drop(4401));

  await screen.findByText(/You were signed out/);
  expect(await tokenStore.read()).toBeNull();
  expect((await AsyncStorage.getItem('binjari.cache')) ?? '').not.toContain(diner.nickname);
});

test('signing out waits for the server, so that no sign-in or push token is left behind', async () => {
  api.onDelete('/auth/sessions/current').replyOnce(500, { code: 'internal' });
  await launchSignedIn();
  fireEvent.press((await screen.findAllByText('Profile'))[0]);
  await press('Settings');
  await press('Sign out');
  const confirm = () => pressAndSettle(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await confirm();
  await screen.findByText(i18n.t('errors.internal'));
  expect(await tokenStore.read()).not.toBeNull();

  await confirm();
  await screen.findByLabelText('Phone number');
  expect(await tokenStore.read()).toBeNull();
  expect(screen.queryByText(/You were signed out/)).toBeNull();
});
