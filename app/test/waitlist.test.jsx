import 'react-native-gesture-handler/jestSetup';
import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { HOUR } from '#rules/koreaTime.js';
import { WaitlistJoinScreen } from '../src/screens/diner/WaitlistJoin';
import { usePush } from '../src/stores/push';
import { callsTo, launchSignedIn, press } from './app';
import { setAppState } from './fakes/appState';
import { system } from './fakes/notifications';
import { api, renderScreen } from './render';

const restaurant = { id: 'r1', name: 'Mapo Charcoal', address: '1 Mapo-daero', tableTypes: [] };
const queue = (waiting) => ({ open: true, avgSeatMinutes: 8, waiting });

const entry = (changes) => ({
  id: 'e1',
  restaurantId: 'r1',
  restaurant,
  partySize: 4,
  seating: null,
  seq: 6,
  state: 'waiting',
  postponeCount: 0,
  joinedAt: new Date().toISOString(),
  calledAt: null,
  cancelledBy: null,
  position: 5,
  estimateMinutes: 40,
  ...changes,
});

const called = {
  type: 'notification',
  id: 'n1',
  kind: 'waitlistCalled',
  restaurantId: 'r1',
  restaurantName: restaurant.name,
  entryId: 'e1',
  partySize: 4,
  calledAt: '2030-01-07T09:30:00.000Z',
};

function holding(...waitlistEntries) {
  const plans = { bookings: [], alerts: [], purchases: [], waitlistEntries };
  api.onGet('/me/plans').reply(() => [200, plans]);
  return plans;
}

const receive = (socket, frame) => act(async () => socket.receive(frame));

test('a first join sends the party, and then explains notifications', async () => {
  holding();
  api.onGet('/restaurants/r1').reply(200, restaurant);
  api.onGet('/restaurants/r1/waitlist').reply(200, queue([1, 2]));
  api.onPost('/waitlist-entries').reply(201, entry());
  usePush.setState({ permission: 'undetermined' });
  const navigation = { replace: jest.fn() };
  renderScreen(<WaitlistJoinScreen navigation={navigation} route={{ params: { id: 'r1' } }} />);

  await screen.findByText('About 16 minutes');
  await press('Increase Party size');
  await press('Join waitlist');

  await waitFor(() => expect(usePush.getState().explaining).toBe(true));
  expect(navigation.replace).toHaveBeenCalledWith('WaitlistTicket', { id: 'e1' });
  expect(JSON.parse(callsTo('/waitlist-entries')[0].data)).toEqual({
    restaurantId: 'r1',
    partySize: 3,
    seating: null,
  });
});

test('a card follows the queue’s frames, and a long pull closes the postpone sheet', async () => {
  holding(entry());
  const socket = await launchSignedIn();
  await screen.findByText('5 parties ahead · About 40 minutes');
  await waitFor(() => expect(socket.sentOfType('watch').at(-1)?.feeds).toEqual(['queue:r1']));
  await receive(socket, { type: 'changed', feed: 'queue:r1', data: queue([5, 6, 7]) });
  await press(/1 party ahead · About 8 minutes/);
  expect(callsTo('/restaurants/r1/waitlist')).toEqual([]);

  await press('Postpone');
  await screen.findByText('You will have 2 parties ahead.');
  const pull = (translationY) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId('pull'), [
        { state: State.ACTIVE, translationY },
        { state: State.END, translationY, velocityY: 0 },
      ]),
    );
  await pull(200);
  expect(screen.queryByText('Postpone your place')).toBeNull();
});

test('an entry kept from twelve hours ago is no longer a current plan', async () => {
  holding(entry({ joinedAt: new Date(Date.now() - 12 * HOUR).toISOString() }));
  await launchSignedIn();

  expect(await screen.findByText('No plans yet — find a table')).toBeOnTheScreen();
});

test('a call is a dialog until its party is seated', async () => {
  const plans = holding(entry({ state: 'called', calledAt: called.calledAt }));
  const socket = await launchSignedIn();
  await receive(socket, called);
  await screen.findByText('Please come in by 18:40.');

  plans.waitlistEntries = [entry({ state: 'seated' })];
  await receive(socket, { type: 'changed', feed: 'me' });
  await waitFor(() => expect(screen.queryByText("It's your turn")).not.toBeOnTheScreen());
});

test('in the background a call is a system notification that opens the ticket', async () => {
  const socket = await launchSignedIn();
  await act(async () => setAppState('background'));
  await receive(socket, called);

  await waitFor(() => expect(system.tray).toHaveLength(1));
  expect(system.tray[0].content).toMatchObject({
    title: "It's your turn",
    body: 'Mapo Charcoal · 4 people',
    data: { link: '/waitlist-entries/e1' },
  });
});
