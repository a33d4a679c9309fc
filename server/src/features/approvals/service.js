import { sql } from 'kysely';
import { deskFeed, queueFeed, slotsFeed } from '#rules/feeds.js';
import { conflict } from '../../errors.js';
import { keyOfCursor, pageOf } from '../../http/paging.js';
import { releaseSeats } from '../alerts/service.js';
import { CARD_COLUMNS, cardOf, lockRestaurant } from '../restaurants/service.js';
import { reindexRestaurant } from '../search/service.js';

/** Going live opens every seat that the restaurant has, so it is a release like any other. */
export async function setRestaurantStatus(tx, id, status) {
  const restaurant = await lockRestaurant(tx, id);
  if (restaurant.status === status) return;
  await tx.db.updateTable('restaurants').set({ status }).where('id', '=', id).execute();
  await reindexRestaurant(tx, id);
  tx.changed(slotsFeed(id), deskFeed(id), queueFeed(id));
  if (status === 'live') await releaseSeats(tx, restaurant);
}

const staffOf = (ctx, id) =>
  ctx.db
    .selectFrom('users')
    .select('id')
    .where('restaurantId', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();

/** An operator's decision. A restaurant whose account is gone would take bookings nobody sees. */
export async function decideStatus(tx, id, status) {
  await lockRestaurant(tx, id);
  if (status === 'live' && !(await staffOf(tx, id))) {
    throw conflict('no_staff', "This restaurant's account has been deleted");
  }
  await setRestaurantStatus(tx, id, status);
}

export async function listByStatus(ctx, { status, q, limit, cursor }) {
  let query = ctx.db
    .selectFrom('restaurants')
    .select([...CARD_COLUMNS, 'status', 'address', 'createdAt'])
    .where('status', '=', status)
    .orderBy('id');
  // Written out, so that the index of unlisted restaurants is used.
  if (status !== 'live') query = query.where(sql`status <> 'live'`);
  if (q) {
    const pattern = `%${q.replace(/[!%_]/g, '!$&')}%`;
    query = query.where(sql`lower(name) like lower(${pattern}) escape '!'`);
  }
  if (cursor) query = query.where('id', '>', keyOfCursor(cursor, ['id'])[0]);
  const page = await pageOf(query, limit, ({ id }) => [id]);
  return { ...page, items: page.items.map(cardOf) };
}
