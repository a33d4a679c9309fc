import { sql } from 'kysely';
import { areasAround } from '#rules/places.js';
import { SEARCH_LIMITS, wordsOf } from '#rules/search.js';
import { prepared } from '../../db/queryBuilder.js';
import { keyOfCursor, pageOf } from '../../http/paging.js';
import { CARD_COLUMNS, cardOf } from '../restaurants/service.js';
import { listingRow } from './listingRow.js';
import { rankedAfter } from './ranking.js';
import { narrowDown } from './words.js';

// Each area has a share of its own, so a crowded one cannot push its neighbours out.
const FROM_OWN_AREA = 36;
const FROM_EACH_NEIGHBOUR = 8;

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

const selectCards = prepared((ctx, $) =>
  ctx.db
    .selectFrom('listings')
    .innerJoin('restaurants', 'restaurants.id', 'listings.id')
    .select([...CARD_COLUMNS, 'listings.tableTypes', 'listings.words'])
    .where(ctx.oneOf('listings.id', $.ids)),
);

/** The cards of these rows, in their order, less any restaurant that has just been hidden. */
async function cardsOf(ctx, rows) {
  const cards = await selectCards(ctx, { ids: rows.map(({ id }) => id) });
  const byId = new Map(cards.map((card) => [card.id, cardOf(card)]));
  return rows.filter(({ id }) => byId.has(id)).map(({ id, full }) => ({ ...byId.get(id), full }));
}

const cursorKeyOf = ({ full = 0, nameHits, ratingAvg, id }) => [full, nameHits, ratingAvg, id];

function rowOfCursor(cursor) {
  const [full, hits, ratingAvg, id] = keyOfCursor(cursor, ['instant', 'instant', 'number', 'id']);
  return { full, nameHits: Math.min(Math.max(hits, 0), SEARCH_LIMITS.words), ratingAvg, id };
}

export async function searchRestaurants(ctx, { q, limit, cursor, ...filters }) {
  const words = wordsOf(q);
  const { among, unmatched } = await narrowDown(ctx, words);
  const search = { ...filters, among, tokens: words.map(({ token }) => token) };
  const after = cursor && rowOfCursor(cursor);
  const results = { limit: (count) => ({ execute: () => rankedAfter(ctx, search, after, count) }) };
  const { items, nextCursor } = await pageOf(results, limit, cursorKeyOf);
  return {
    items: await cardsOf(ctx, items),
    nextCursor,
    unmatched: items.length > 0 ? [] : await unmatched(),
  };
}

/** The first `count` ids past `after` of the live restaurants whose folded name has this part. */
export async function listedIdsNamed(ctx, part, { after, count }) {
  const rows = await ctx.db
    // Otherwise PostgreSQL walks the rows by id, which takes a rare name thrice as long as a scan.
    .with(
      (cte) => cte('named').materialized(),
      (db) => db.selectFrom('listings').select('id').where(ctx.contains('name', part)),
    )
    .selectFrom('named')
    .select('id')
    .where('id', '>', after)
    .orderBy('id')
    .limit(count)
    .execute();
  return rows.map(({ id }) => id);
}

const bestOfArea = (area, count) => sql`select id from (
  select id from listings where area = ${area} order by "ratingAvg" desc, id limit ${sql.lit(count)}
) as best`;

/** The best rated of an area and of the eight around it. The phone finds the nearest of them. */
export async function restaurantsAround(ctx, area) {
  const parts = [
    bestOfArea(area, FROM_OWN_AREA),
    ...areasAround(area).map((neighbour) => bestOfArea(neighbour, FROM_EACH_NEIGHBOUR)),
  ];
  const { rows } = await sql.join(parts, sql` union all `).execute(ctx.db);
  return { items: await cardsOf(ctx, rows) };
}
