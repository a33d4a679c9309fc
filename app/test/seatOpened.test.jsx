import { act, screen, waitFor } from '@testing-library/react-native';
import { slotsFeed } from '#rules/feeds.js';
import { HOUR, koreaDate, toInstant } from '#rules/koreaTime.js';
import { callsTo, launchSignedIn, press } from './app';
import { system } from './fakes/notifications';
import { seatOpened, slot } from './notifications';
import { api } from './render';

const feed = slotsFeed('r1', koreaDate(toInstant(slot.start)));

async function openDialog() {
  const socket = await launchSignedIn();
  await act(async () => socket.receive(seatOpened()));
  await screen.findByText('A seat just opened');
  await waitFor(() => expect(socket.sentOfType('watch').at(-1)?.feeds).toContain(feed));
  return (...data) => act(async () => socket.receive({ type: 'changed', feed, data }));
}

test('one tap books the seat and opens the booking', async () => {
  api.onPost('/bookings').reply(201, { id: 'booking-1' });
  await openDialog();
  await press(/^Book \d/);

  await waitFor(() => expect(callsTo('/bookings/booking-1')).not.toEqual([]));
  expect(JSON.parse(callsTo('/bookings')[0].data)).toEqual({ slotId: 'slot-1', partySize: 2 });
  expect(screen.queryByText('A seat just opened')).toBeNull();
});

test('the dialog follows the seat as it goes and comes back, and names what else is open', async () => {
  const slotsBecome = await openDialog();
  const later = {
    ...slot,
    id: 'slot-2',
    start: new Date(toInstant(slot.start) + HOUR).toISOString(),
  };

  await slotsBecome({ ...slot, bookedSeats: 3 }, later);
  expect(screen.getByText('That seat was just taken')).toBeOnTheScreen();
  expect(screen.getByText(/^Still free that day: \d\d:\d\d$/)).toBeOnTheScreen();
  await slotsBecome(slot, later);
  expect(screen.getByText('A seat just opened')).toBeOnTheScreen();
});

test('a diner who loses the race is watching again in one tap', async () => {
  api.onPost('/bookings').reply(409, { code: 'just_taken' });
  api.onPost('/alerts/alert-1/renew').reply(201, { id: 'alert-2', openSlots: [] });
  await openDialog();
  await press(/^Book \d/);
  await press('Alert me again');

  await screen.findByText(/You're watching again/);
  expect(screen.queryByText('That seat was just taken')).toBeNull();
});

test('a slot that fills while our own booking is unanswered is not called taken', async () => {
  api.onPost('/bookings').reply(500, { code: 'internal' });
  const slotsBecome = await openDialog();
  await press(/^Book \d/);
  await screen.findByText(/went wrong on our side/);
  await slotsBecome({ ...slot, bookedSeats: 4 });

  expect(screen.getByRole('button', { name: /^Book \d/ })).toBeEnabled();
});

describe('a tapped system notification opens its alert', () => {
  const tap = () => system.tap({ content: { data: { link: '/alerts/alert-1' } } });
  const expectOpened = () => waitFor(() => expect(callsTo('/alerts/alert-1')).not.toEqual([]));

  test('from a cold start', async () => {
    tap();
    await launchSignedIn();
    await expectOpened();
    expect(system.tapped).toBeNull();
  });

  test('while the app runs', async () => {
    await launchSignedIn();
    await act(async () => tap());
    await expectOpened();
  });
});
