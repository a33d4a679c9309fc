import { deskFeed, slotsFeed } from '#rules/feeds.js';
import { releaseSeats } from '../alerts/service.js';
import { lockRestaurant } from '../restaurants/service.js';

/** Going live opens every seat that the restaurant has, so it is a release like any other. */
export async function setRestaurantStatus(tx, id, status) {
  const restaurant = await lockRestaurant(tx, id);
  if (restaurant.status === status) return;
  await tx.db.updateTable('restaurants').set({ status }).where('id', '=', id).execute();
  tx.changed(slotsFeed(id), deskFeed(id));
  if (status === 'live') await releaseSeats(tx, restaurant);
}
