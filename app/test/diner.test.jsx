import { fireEvent, screen } from '@testing-library/react-native';
import { koreaInstant } from '#rules/koreaTime.js';
import { readChoice } from '../src/screens/diner/Book/choice';
import { PlansScreen } from '../src/screens/diner/Plans';
import { openingAt } from '../src/screens/diner/Restaurant/openingHours';
import { api, renderScreen } from './render';

const restaurant = { id: 'r1', name: 'Sushi Haneul', region: 'Seongsu' };
const start = '2090-01-11T10:00:00Z';
const slot = {
  id: 's1',
  restaurantId: 'r1',
  start,
  capacitySeats: 4,
  bookedSeats: 0,
  tableType: 'bar',
};
const alert = (id, changes) => ({
  id,
  restaurant,
  restaurantId: 'r1',
  date: '2090-01-11',
  timeFrom: '18:00',
  timeTo: '20:00',
  partySize: 2,
  state: 'active',
  ...changes,
});

test('My plans puts a free seat first and an ended alert last, and filters by kind', async () => {
  api.onGet('/me/plans').reply(200, {
    bookings: [{ id: 'b1', restaurant, slotId: 's2', start, partySize: 2, state: 'confirmed' }],
    alerts: [
      alert('a1', { date: '2020-01-11' }),
      alert('a2'),
      alert('a3', { state: 'fired', seat: 'free', slot, firedAt: start }),
    ],
  });
  renderScreen(<PlansScreen />);

  const statuses = await screen.findAllByText(/^(Seat opened|Watching|Confirmed|Expired)$/);
  expect(statuses.map(({ props }) => props.children)).toEqual([
    'Seat opened',
    'Watching',
    'Confirmed',
    'Expired',
  ]);
  fireEvent.press(screen.getByLabelText('Bookings'));
  expect(screen.queryByText('Watching')).toBeNull();
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});

test.each([
  ['2030-01-11', '10:00', { opensAt: '11:30' }],
  ['2030-01-11', '15:00', { opensAt: '17:00' }],
  ['2030-01-12', '01:59', { until: '02:00' }],
  ['2030-01-12', '02:00', {}],
])('hours with a break and a late night, on %s at %s, read %j', (date, time, opening) => {
  const hours = [
    { day: 5, open: '17:00', close: '02:00' },
    { day: 5, open: '11:30', close: '15:00' },
  ];
  expect(openingAt(hours, koreaInstant(date, time))).toEqual(opening);
});

test.each([
  [{}, { date: '2030-01-07', partySize: 2, corrected: false }],
  [
    { date: '2030-01-11', partySize: '４' },
    { date: '2030-01-11', partySize: 4, corrected: false },
  ],
  [
    { date: '2030-01-06', partySize: '4' },
    { date: '2030-01-07', partySize: 4, corrected: true },
  ],
  [{ partySize: '21' }, { date: '2030-01-07', partySize: 2, corrected: true }],
])('a booking link with %j opens on %j', (params, choice) => {
  expect(readChoice(params, '2030-01-07')).toEqual(choice);
});
