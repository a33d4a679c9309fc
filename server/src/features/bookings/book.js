import { userFeed } from '#rules/feeds.js';
import { hasStarted, seatsParty } from '#rules/slots.js';
import { prepared, queued, rowOf } from '../../db/queryBuilder.js';
import { newId } from '../../db/store.js';
import { conflict, notFound } from '../../errors.js';
import { lockRestaurant } from '../restaurants/service.js';
import { freeSeatsSql, isBookable, isHeldBy, isOffered, slotsChanged } from '../slots/service.js';

const justTaken = () => conflict('just_taken', 'Just taken');

const readSlot = prepared(({ db }, $) =>
  db
    .selectFrom('slots')
    .selectAll()
    .select([isOffered.as('offered'), isHeldBy($.userId).as('held')])
    .where('id', '=', $.slotId),
);

const takeSeats = prepared(({ db }, $) =>
  db
    .updateTable('slots')
    .set((eb) => ({ bookedSeats: eb('bookedSeats', '+', $.partySize) }))
    .where('id', '=', $.slotId)
    .where(isBookable($.now))
    .where(freeSeatsSql, '>=', $.partySize)
    .returning('id'),
);

const COLUMNS = ['id', 'userId', 'restaurantId', 'slotId', 'start', 'partySize', 'createdAt'];
const insertBooking = queued(({ db }, $) =>
  db.insertInto('bookings').values(rowOf($, [...COLUMNS, 'state'])),
);

/** The slot as it stands, or the reason why this party cannot have it. */
async function slotFor(tx, user, { slotId, partySize }) {
  const [slot] = await readSlot(tx, { slotId, userId: user.id });
  if (!slot) throw notFound('slot');
  if (slot.held) throw conflict('already_booked', 'You already have a booking for this slot');
  if (hasStarted(slot, tx.now())) throw conflict('slot_started', 'This slot has already started');
  if (!slot.offered) throw conflict('slot_unavailable', 'This slot is not taking bookings');
  if (!seatsParty(slot, partySize)) throw justTaken();
  return slot;
}

export async function book(tx, user, { slotId, partySize }) {
  // Checked before the lock, so that the losers of a race don't queue behind it to hear "no".
  const slot = await slotFor(tx, user, { slotId, partySize });
  const [restaurant, [taken]] = await Promise.all([
    lockRestaurant(tx, slot.restaurantId),
    takeSeats(tx, { slotId, partySize, now: tx.now() }),
  ]);
  if (!taken) {
    await slotFor(tx, user, { slotId, partySize });
    throw justTaken();
  }

  const booking = {
    id: newId(),
    userId: user.id,
    restaurantId: restaurant.id,
    slotId,
    start: slot.start,
    partySize,
    state: 'confirmed',
    createdAt: tx.now(),
    cancelledAt: null,
    cancelledBy: null,
  };
  insertBooking(tx, booking);
  slotsChanged(tx, slot);
  tx.changed(userFeed(user.id));
  return { ...booking, tableType: slot.tableType, restaurant };
}
