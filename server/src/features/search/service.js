import { keyOfCursor, pageOf } from '../../http/paging.js';

export async function reindexRestaurant() {}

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
