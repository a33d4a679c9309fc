import { sql } from 'kysely';
import { deskFeed, queueFeed, slotsFeed } from '#rules/feeds.js';
import { searchNameOf } from '#rules/search.js';
import { conflict } from '../../errors.js';
import { keyOfCursor, pageOf } from '../../http/paging.js';
import { releaseSeats } from '../alerts/service.js';
import { CARD_COLUMNS, cardOf, lockRestaurant } from '../restaurants/service.js';
import { listedIdsNamed, reindexRestaurant } from '../search/service.js';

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

/** The restaurants in one status, oldest first, from just `after` an id. */
function inStatus(ctx, status, after) {
  const rows = ctx.db
    .selectFrom('restaurants')
    .where('status', '=', status)
    .where('id', '>', after)
    .orderBy('id');
  // Written out, so that the index of unlisted restaurants is used.
  return status === 'live' ? rows : rows.where(sql`status <> 'live'`);
}

// The database cannot fold a name as search does. It has the live ones folded, and the rest are few.
async function idsNamed(ctx, status, part, page) {
  if (status === 'live') return listedIdsNamed(ctx, part, page);
  const rows = await inStatus(ctx, status, page.after).select(['id', 'name']).execute();
  return rows.filter((row) => searchNameOf(row).includes(part)).map(({ id }) => id);
}

export async function listByStatus(ctx, { status, q, limit, cursor }) {
  const [after] = cursor ? keyOfCursor(cursor, ['id']) : [''];
  let query = inStatus(ctx, status, after).select([
    ...CARD_COLUMNS,
    'status',
    'address',
    'createdAt',
  ]);
  if (q) {
    const ids = await idsNamed(ctx, status, searchNameOf({ name: q }), { after, count: limit + 1 });
    query = query.where(ctx.oneOf('id', ids));
  }
  const page = await pageOf(query, limit, ({ id }) => [id]);
  return { ...page, items: page.items.map(cardOf) };
}
