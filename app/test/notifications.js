import { DAY } from '#rules/koreaTime.js';

const start = new Date(Date.now() + DAY).toISOString();

export const slot = {
  id: 'slot-1',
  restaurantId: 'r1',
  start,
  capacitySeats: 4,
  bookedSeats: 0,
  tableType: 'bar',
};

export const seatOpened = (changes) => ({
  type: 'notification',
  id: 'n1',
  kind: 'seatOpened',
  restaurantId: 'r1',
  restaurantName: 'Sushi Haneul',
  slotId: slot.id,
  start,
  tableType: 'bar',
  alertId: 'alert-1',
  partySize: 2,
  seat: 'free',
  ...changes,
});
