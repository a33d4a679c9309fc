import { mayMarkNoShow, mayMarkVisited } from '#rules/bookings.js';
import { deskFeed, userFeed } from '#rules/feeds.js';
import { DAY, koreaDate } from '#rules/koreaTime.js';
import { hasStarted } from '#rules/slots.js';
import { prepared, queued } from '../../db/queryBuilder.js';
import { conflict, forbidden } from '../../errors.js';
import { releaseSeats } from '../alerts/service.js';
import { notify } from '../notifications/service.js';
import { lockRestaurant } from '../restaurants/service.js';
import { slotsChanged } from '../slots/service.js';
import { bookingCancelled, cancellationFields } from './bookingCancelled.js';
import { visibleBooking } from './queries.js';

export { book } from './book.js';
export { bookingPlans, comingBookings, dayBookings, visibleBooking } from './queries.js';

const MAY_MARK = { visited: mayMarkVisited, noShow: mayMarkNoShow };

const cancelIfConfirmed = prepared(({ db }, $) =>
  db
    .updateTable('bookings')
    .set({ state: 'cancelled', cancelledAt: $.now, cancelledBy: $.cancelledBy })
    .where('id', '=', $.bookingId)
    .where('state', '=', 'confirmed')
    .returningAll(),
);

const giveSeatsBack = queued(({ db }, $) =>
  db
    .updateTable('slots')
    .set((eb) => ({ bookedSeats: eb('bookedSeats', '-', $.partySize) }))
    .where('id', '=', $.slotId),
);

/**
 * Cancels a booking if it is still confirmed, frees its seats and alerts whoever waits for them.
 * The caller holds the restaurant's lock. Returns null if there was nothing to cancel.
 */
export async function endBooking(tx, restaurant, bookingId, cancelledBy) {
  const [booking] = await cancelIfConfirmed(tx, { bookingId, cancelledBy, now: tx.now() });
  if (!booking) return null;

  const { userId, slotId, start } = booking;
  giveSeatsBack(tx, booking);
  const alerted = await releaseSeats(tx, restaurant, { slotIds: [slotId], exceptUserId: userId });

  if (cancelledBy === 'restaurant') {
    const own = cancellationFields(booking, restaurant.name);
    notify(tx, bookingCancelled, [{ userId, subjectId: bookingId, own }], {
      expiresAt: Math.max(start, tx.now()) + 7 * DAY,
    });
  }
  slotsChanged(tx, { restaurantId: restaurant.id, date: koreaDate(start) });
  tx.changed(userFeed(userId));
  return { ...booking, alerted };
}

/** A diner may cancel until the start, and staff at any time. */
export async function cancelBooking(tx, user, id) {
  const booking = await visibleBooking(tx, user, id);
  const restaurant = await lockRestaurant(tx, booking.restaurantId);
  const isStaff = user.restaurantId === restaurant.id;
  const inTime = isStaff || !hasStarted(booking, tx.now());
  const cancelledBy = booking.userId === user.id ? 'diner' : 'restaurant';

  const cancelled = inTime && (await endBooking(tx, restaurant, id, cancelledBy));
  if (cancelled) return { ...booking, ...cancelled };

  const current = await visibleBooking(tx, user, id);
  if (current.state === 'cancelled') return { ...current, alerted: 0 };
  throw current.state === 'confirmed'
    ? conflict('slot_started', 'This booking has started. Please call the restaurant.')
    : conflict('wrong_state', 'This visit has already been marked');
}

/** Either mark can be corrected to the other. Neither frees the seats. */
export async function markBooking(tx, user, id, state) {
  if (user.restaurantId) await lockRestaurant(tx, user.restaurantId);
  const booking = await visibleBooking(tx, user, id);
  if (booking.restaurantId !== user.restaurantId) throw forbidden('Only staff mark a visit');
  if (booking.state === 'cancelled') throw conflict('wrong_state', 'This booking was cancelled');
  if (!MAY_MARK[state](booking, tx.now())) {
    throw conflict('too_early', 'It is too early to mark this booking');
  }
  await tx.db.updateTable('bookings').set({ state }).where('id', '=', id).execute();
  tx.changed(userFeed(booking.userId), deskFeed(booking.restaurantId));
  return { ...booking, state };
}
