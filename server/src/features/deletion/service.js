import { sql } from 'kysely';
import { conflict } from '../../errors.js';
import { forgetAnswersOf } from '../../http/idempotency.js';
import { eraseUser } from '../accounts/service.js';
import { cancelAlertsAt, removeAlertsOf, watchedRestaurantIds } from '../alerts/service.js';
import { setRestaurantStatus } from '../approvals/service.js';
import { comingBookings, endBooking } from '../bookings/service.js';
import { removeNotificationsOf } from '../notifications/service.js';
import { removeFollowsOf } from '../people/service.js';
import { discardPhotosOf, swapPhotos } from '../photos/service.js';
import { removeSavesOf } from '../saves/service.js';
import { refundTicketsAt, refundTicketsOf, ticketRestaurantIds } from '../tickets/service.js';
import { cancelEntriesOf, closeQueue, queuedRestaurantIds } from '../waitlist/service.js';

async function requireAnotherOperator(tx, user) {
  // Two operators who leave together must not each count on the other.
  await tx.lockName('operators');
  const other = await tx.db
    .selectFrom('users')
    .select('id')
    // Written out, so that the index of operators is used.
    .where(sql`role = 'operator'`)
    .where('id', '<>', user.id)
    .limit(1)
    .executeTakeFirst();
  if (!other) throw conflict('last_operator', 'Add another operator before deleting this one');
}

/** Every restaurant that the user runs or has a plan at, by id. They must be locked in one call. */
async function lockRestaurantsOf(tx, user, bookings) {
  const ids = new Set([
    ...bookings.map(({ restaurantId }) => restaurantId),
    ...(await watchedRestaurantIds(tx, user.id)),
    ...(await queuedRestaurantIds(tx, user.id)),
    ...(await ticketRestaurantIds(tx, user.id)),
    ...(user.restaurantId ? [user.restaurantId] : []),
  ]);
  const restaurants = await tx.lock('restaurants', [...ids]);
  return new Map(restaurants.map((restaurant) => [restaurant.id, restaurant]));
}

// Hidden first, so that the seats it frees alert nobody.
async function closeRestaurant(tx, restaurant) {
  await setRestaurantStatus(tx, restaurant.id, 'hidden');
  await cancelAlertsAt(tx, restaurant.id);
  for (const { id } of await comingBookings(tx, { restaurantId: restaurant.id })) {
    await endBooking(tx, restaurant, id, 'restaurant');
  }
  await closeQueue(tx, restaurant);
  await refundTicketsAt(tx, restaurant);
}

/** Ends the user's plans by the usual paths, then removes all that names them. Reviews stay. */
export async function deleteAccount(tx, user) {
  if (user.role === 'operator') await requireAnotherOperator(tx, user);
  const bookings = await comingBookings(tx, { userId: user.id });
  const restaurants = await lockRestaurantsOf(tx, user, bookings);

  await removeAlertsOf(tx, user.id);
  if (user.restaurantId) await closeRestaurant(tx, restaurants.get(user.restaurantId));
  for (const { id, restaurantId } of bookings) {
    await endBooking(tx, restaurants.get(restaurantId), id, 'diner');
  }
  await cancelEntriesOf(tx, user.id);
  await refundTicketsOf(tx, user.id);

  await swapPhotos(tx, user, { from: [user.avatarUrl] });
  const traces = [
    discardPhotosOf,
    removeFollowsOf,
    removeSavesOf,
    removeNotificationsOf,
    forgetAnswersOf,
    eraseUser,
  ];
  for (const remove of traces) await remove(tx, user.id);
}
