import { sql } from 'kysely';
import { DAY } from '#rules/koreaTime.js';
import { entryAt, LAPSE_AFTER, placeAt } from '#rules/waitlist.js';
import { currentAndRecent } from '../../db/currentAndRecent.js';
import { prepared } from '../../db/queryBuilder.js';
import { notFound } from '../../errors.js';
import { keyOfCursor, pageOf } from '../../http/paging.js';

export const NO_PLACE = { position: null, estimateMinutes: null };

/** Whoever joined at or before this instant has lapsed, swept or not. */
export const lapseLine = (ctx) => ctx.now() - LAPSE_AFTER;

const stillOpen = (line, table = 'waitlistEntries') =>
  sql`(${sql.table(table)}."endedAt" is null and ${sql.table(table)}."joinedAt" > ${line})`;

const openEntries = (ctx, line) => ctx.db.selectFrom('waitlistEntries').where(stillOpen(line));

export const entryRows = (ctx, line = lapseLine(ctx)) =>
  ctx.db
    .selectFrom('waitlistEntries')
    .innerJoin('restaurants', 'restaurants.id', 'waitlistEntries.restaurantId')
    .selectAll('waitlistEntries')
    .select(['name', 'region', 'address', 'avgSeatMinutes'])
    .select(
      sql`(
        select count(*) from "waitlistEntries" ahead
        where ahead."restaurantId" = "waitlistEntries"."restaurantId"
          and ahead.seq < "waitlistEntries".seq
          and ahead.state = 'waiting' and ${stillOpen(line, 'ahead')}
      )`.as('ahead'),
    );

export function toEntry({ name, region, address, avgSeatMinutes, ahead, ...row }, now) {
  const entry = entryAt(row, now);
  return {
    ...entry,
    ...(entry.state === 'waiting' ? placeAt(Number(ahead), avgSeatMinutes) : NO_PLACE),
    restaurant: { id: row.restaurantId, name, region, address },
  };
}

const selectEntry = prepared((ctx, $) =>
  entryRows(ctx, $.line).where('waitlistEntries.id', '=', $.id),
);

export async function readEntry(ctx, id) {
  const [row] = await selectEntry(ctx, { id, line: lapseLine(ctx) });
  return row && toEntry(row, ctx.now());
}

/** An entry is known to its diner and its restaurant's staff, and to nobody else. */
export function knownTo(user, entry) {
  if (!entry || (entry.userId !== user.id && entry.restaurantId !== user.restaurantId)) {
    throw notFound('waitlist entry');
  }
  return entry;
}

export const visibleEntry = async (ctx, user, id) => knownTo(user, await readEntry(ctx, id));

const selectPlans = currentAndRecent('waitlistEntries', (ctx, $) => ({
  rows: entryRows(ctx, $.line),
  since: sql`"waitlistEntries"."joinedAt" > ${$.since}`,
  current: stillOpen($.line),
}));

export async function waitlistPlans(ctx, user) {
  const now = ctx.now();
  const rows = await selectPlans(ctx, {
    userId: user.id,
    since: now - 30 * DAY,
    line: lapseLine(ctx),
  });
  return rows.map((row) => toEntry(row, now));
}

const ofRestaurant = (ctx, $) =>
  openEntries(ctx, $.line).select(['id', 'seq']).where('restaurantId', '=', $.restaurantId);

/** A read of one restaurant's open entries, narrowed by `refine`. */
function queueRead(refine) {
  const select = prepared((ctx, $) => refine(ofRestaurant(ctx, $), $));
  return (ctx, restaurantId, values) =>
    select(ctx, { ...values, restaurantId, line: lapseLine(ctx) });
}

/** Calls come from the front, so the called are first. */
export const queueOf = queueRead((entries) => entries.orderBy('seq'));

export const lastOf = queueRead((entries) => entries.orderBy('seq', 'desc').limit(1));

/** The first `count` waiting entries whose seq is above `after`. */
export const waitingAfter = queueRead((entries, $) =>
  entries.where('state', '=', 'waiting').where('seq', '>', $.after).orderBy('seq').limit($.count),
);

const waitingSeqs = queueRead((entries) =>
  entries.clearSelect().select('seq').where('state', '=', 'waiting').orderBy('seq'),
);

/** What any diner may know of a queue. A diner finds their own place by their entry's `seq`. */
export async function queueSummary(ctx, { id, status, waitlistOpen, avgSeatMinutes }) {
  const waiting = await waitingSeqs(ctx, id);
  return {
    open: Boolean(waitlistOpen) && status === 'live',
    avgSeatMinutes,
    waiting: waiting.map(({ seq }) => seq),
  };
}

export async function queuePage(ctx, restaurantId, { limit, cursor }) {
  const now = ctx.now();
  let query = entryRows(ctx)
    .innerJoin('users', 'users.id', 'waitlistEntries.userId')
    .select('users.nickname')
    .where('waitlistEntries.restaurantId', '=', restaurantId)
    .where(stillOpen(lapseLine(ctx)))
    .orderBy('waitlistEntries.seq');
  if (cursor) query = query.where('waitlistEntries.seq', '>', keyOfCursor(cursor, ['number'])[0]);
  const page = await pageOf(query, limit, ({ seq }) => [seq]);
  return { ...page, items: page.items.map((row) => toEntry(row, now)), now };
}
