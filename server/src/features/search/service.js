import { listingRow } from '../../db/listingRow.js';
import { keyOfCursor, pageOf } from '../../http/paging.js';

/** Call it under the restaurant's lock, after its profile, programs, status or rating change. */
export async function reindexRestaurant(tx, id) {
  await tx.db.deleteFrom('listings').where('id', '=', id).execute();
  const restaurant = await tx.db
    .selectFrom('restaurants')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (restaurant.status !== 'live') return;

  const programs = await tx.db
    .selectFrom('programs')
    .select('name')
    .where('restaurantId', '=', id)
    .where('deletedAt', 'is', null)
    .execute();
  const names = programs.map(({ name }) => name);
  await tx.db.insertInto('listings').values(listingRow(restaurant, names)).execute();
}

export async function listRestaurants(ctx, { limit, cursor }) {
  let query = ctx.db
    .selectFrom('restaurants')
    .selectAll()
    .where('status', '=', 'live')
    .orderBy('ratingAvg', 'desc')
    .orderBy('id');
  if (cursor) {
    const [rating, id] = keyOfCursor(cursor, ['number', 'id']);
    query = query
      .where('ratingAvg', '<=', rating)
      .where((eb) => eb('ratingAvg', '<', rating).or('id', '>', id));
  }
  const page = await pageOf(query, limit, (row) => [row.ratingAvg, row.id]);
  const items = page.items.map((row) => ({ ...row, photo: JSON.parse(row.photos)[0] ?? null }));
  return { ...page, items };
}
