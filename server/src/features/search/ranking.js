// Results go in this order: those with a seat, those whose name has most words, rating, then id.
import { sql } from 'kysely';
import { freeSeatsSql, isBookable, startsOn } from '../slots/service.js';

/** Seats cost far more to check than words, so at first only this many of the best are checked. */
const LOOK_AHEAD = 200;

const nameHitsOf = (ctx, tokens) =>
  sql.join(
    tokens.map((token) => sql`case when ${ctx.contains('name', token)} then 1 else 0 end`),
    sql` + `,
  );

/** The listings that pass the words and the profile's filters and come `after` a row, in order. */
function matches(ctx, { tokens, among, priceBand, cuisine, tableType }, after) {
  const nameHits = tokens.length > 0 ? sql`(${nameHitsOf(ctx, tokens)})` : sql`0`;
  let query = ctx.db.selectFrom('listings').select(['id', 'ratingAvg', nameHits.as('nameHits')]);

  if (among) query = query.where(ctx.oneOf('id', among));
  if (priceBand) query = query.where('priceBand', '=', priceBand);
  if (cuisine) query = query.where('cuisine', '=', cuisine.toLowerCase());
  if (tableType) query = query.where(ctx.contains('tableTypes', `"${tableType}"`));
  for (const token of tokens) query = query.where(ctx.contains('words', token));
  if (after) {
    const { ratingAvg, id } = after;
    const ratedLower = sql`"ratingAvg" <= ${ratingAvg} and ("ratingAvg" < ${ratingAvg} or id > ${id})`;
    query = query.where(
      tokens.length > 0
        ? sql`(${nameHits} < ${after.nameHits} or (${nameHits} = ${after.nameHits} and ${ratedLower}))`
        : ratedLower,
    );
  }
  if (tokens.length > 0) query = query.orderBy('nameHits', 'desc');
  return query.orderBy('ratingAvg', 'desc').orderBy('id');
}

function slotsThatSeat(ctx, { partySize = 1, tableType }) {
  return ctx.db
    .selectFrom('slots')
    .select('slots.restaurantId')
    .where(freeSeatsSql, '>=', partySize)
    .where(isBookable(ctx.now()))
    .$if(Boolean(tableType), (query) => query.where('slots.tableType', '=', tableType));
}

const ownSlotsThatSeat = (ctx, search, idColumn) =>
  slotsThatSeat(ctx, search)
    .whereRef('slots.restaurantId', '=', idColumn)
    .where(startsOn(search.date));

/** Looks at the whole day's slots, which is quicker when few restaurants have a seat. */
async function isAmongSeating(ctx, search) {
  // Asked apart, since PostgreSQL would turn a subquery back into a look at each restaurant.
  const slots = await slotsThatSeat(ctx, search)
    .where('slots.date', '=', search.date)
    .where('slots.capacitySeats', '>=', search.partySize ?? 1)
    .execute();
  return ctx.oneOf('id', [...new Set(slots.map(({ restaurantId }) => restaurantId))]);
}

function lookAhead(ctx, search, after) {
  // Not `exists`, which PostgreSQL may answer by reading the slots of every restaurant.
  const firstSeat = ownSlotsThatSeat(ctx, search, 'best.id').limit(sql.lit(1));
  return ctx.db
    .selectFrom(matches(ctx, search, after).limit(LOOK_AHEAD).as('best'))
    .selectAll()
    .select(sql`case when ${firstSeat} is null then 1 else 0 end`.as('full'))
    .orderBy('nameHits', 'desc')
    .orderBy('ratingAvg', 'desc')
    .orderBy('id')
    .execute();
}

/** The next `count` that are `full`, or that are not. Mostly they are among those looked `ahead` at. */
async function take(ctx, search, { full, ahead, count }) {
  const found = ahead.filter((row) => row.full === full).slice(0, count);
  if (found.length === count || ahead.length < LOOK_AHEAD) return found;

  const further = await matches(ctx, search, ahead.at(-1))
    .where(
      full
        ? sql`not exists ${ownSlotsThatSeat(ctx, search, 'listings.id')}`
        : await isAmongSeating(ctx, search),
    )
    .limit(count - found.length)
    .execute();
  return [...found, ...further.map((row) => ({ ...row, full }))];
}

/** The `count` results that follow `after`, each as `{id, ratingAvg, nameHits, full}`. */
export async function rankedAfter(ctx, search, after, count) {
  if (!search.date) return matches(ctx, search, after).limit(count).execute();

  const ahead = await lookAhead(ctx, search, after);
  if (after?.full) return take(ctx, search, { full: 1, ahead, count });

  const seating = await take(ctx, search, { full: 0, ahead, count });
  if (seating.length === count) return seating;
  const full = await take(ctx, search, {
    full: 1,
    // The full ones begin again from the best match.
    ahead: after ? await lookAhead(ctx, search) : ahead,
    count: count - seating.length,
  });
  return [...seating, ...full];
}
