import { act, screen, userEvent, within } from '@testing-library/react-native';
import { addDays, koreaDate, koreaInstant } from '#rules/koreaTime.js';
import { api, diner, renderScreen } from './render';
import { useConnection } from '../src/stores/connection';
import { BookingListScreen } from '../src/screens/staff/BookingList';
import { ManageScreen } from '../src/screens/staff/Manage';
import { staffScreens } from '../src/screens/staff/navigator';
import { SlotsScreen } from '../src/screens/staff/Slots';

const user = { ...diner, role: 'staff', restaurantId: 'r1' };
const restaurant = { id: 'r1', name: 'Sushi Haneul', status: 'live', tableTypes: ['bar'] };
const LATER = addDays(koreaDate(Date.now()), 3);
const EARLIER = addDays(koreaDate(Date.now()), -3);

const at = (date, time = '19:00') => new Date(koreaInstant(date, time)).toISOString();
const button = (name) => screen.findByRole('button', { name });
const press = async (name) => userEvent.press(await button(name));
const buttonsOf = (title) =>
  within(screen.getByLabelText(title))
    .queryAllByRole('button')
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

function open(ui, { date = LATER, status = 'live' } = {}) {
  api.onGet('/restaurants/r1').reply(200, { ...restaurant, status });
  return renderScreen(ui, { user, params: { date } });
}

function openSlots() {
  const slot = { id: 's1', start: at(LATER), tableType: 'bar', capacitySeats: 4, bookedSeats: 4 };
  const day = { items: [{ ...slot, watching: 12 }], blocked: false, bookingCount: 1 };
  api.onGet('/restaurants/r1/schedule').reply(200, day);
  return open(<SlotsScreen />);
}

test.each([
  ['pending', 'Waiting for approval'],
  ['hidden', 'Hidden from diners'],
])('Manage says that a restaurant is %s, and still lists its screens', async (status, words) => {
  await open(<ManageScreen screens={staffScreens} />, { status });

  expect(await screen.findByText(words)).toBeOnTheScreen();
  expect(screen.getByText('Sushi Haneul')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^(Slots|Booking list)/ })).toHaveLength(2);
});

test('seats cannot go below those booked, and adding some says how many diners heard', async () => {
  api.onPatch('/slots/s1').reply(200, { capacitySeats: 5, alerted: 7 });
  await openSlots();
  expect(await screen.findByText('12 watching')).toBeOnTheScreen();

  await press('Change seats');
  expect(await button('Decrease Seats')).toBeDisabled();
  await press('Increase Seats');
  await press('Save');

  expect(await screen.findByText('Now 5 seats. 7 diners were alerted.')).toBeOnTheScreen();
  expect(JSON.parse(api.history.patch[0].data)).toEqual({ capacitySeats: 5 });
});

test('a new slot is sent in Korea time, with its seats read as they were typed', async () => {
  api.onPost('/restaurants/r1/slots').reply(201, { alerted: 0 });
  await openSlots();

  await press('Add slot');
  await userEvent.type(screen.getByLabelText('Seats'), ' １２', { submitEditing: true });

  expect(await screen.findByText('1 slot added.')).toBeOnTheScreen();
  expect(JSON.parse(api.history.post[0].data)).toEqual({
    start: at(LATER, '18:00'),
    capacitySeats: 12,
    tableType: 'bar',
  });
});

test('offline, the slots stay readable and nothing can be changed', async () => {
  await openSlots();
  await screen.findByText('4 of 4 seats booked');

  await act(() => useConnection.setState({ online: false }));

  for (const name of ['Add slot', 'Repeat weekly', 'Block this day', 'Change seats', 'Delete']) {
    expect(await button(name)).toBeDisabled();
  }
});

test.each([
  ['a coming booking', LATER, 'confirmed', ['Cancel']],
  ['a past booking', EARLIER, 'confirmed', ['Cancel', 'Mark no-show', 'Mark visited']],
  ['a visit', EARLIER, 'visited', ['Change to no-show']],
  ['a no-show', EARLIER, 'noShow', ['Change to visited']],
  ['a cancelled booking', EARLIER, 'cancelled', []],
])('%s offers only what the rules allow', async (_what, date, state, offered) => {
  const booking = { id: 'b1', nickname: 'Mina', partySize: 2, tableType: 'bar', start: at(date) };
  api.onGet('/restaurants/r1/bookings').reply(200, { items: [{ ...booking, state }] });
  await open(<BookingListScreen />, { date });

  await screen.findByText('19:00 · Mina');
  expect(buttonsOf('19:00 · Mina')).toEqual(offered);
});
