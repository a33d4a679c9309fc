import { sql } from 'kysely';
import { deskFeed, slotsFeed } from '#rules/feeds.js';
import { DAY, koreaInstant } from '#rules/koreaTime.js';
import { prepared } from '../../db/queryBuilder.js';

/** For a query on `slots`: not deleted, not on a blocked date, and at a live restaurant. */
export const isOffered = sql`(
  slots."deletedAt" is null
  and exists (select 1 from restaurants r where r.id = slots."restaurantId" and r.status = 'live')
  and not exists (
    select 1 from "blockedDates" b
    where b."restaurantId" = slots."restaurantId" and b.date = slots.date
  )
)`;

/** The one definition of a slot that can be booked, full or not. */
export const isBookable = (now) => sql`(${isOffered} and slots.start > ${now})`;

/** For a query on `slots`: whether the user, an expression, has a booking in it. */
export const isHeldBy = (userId) => sql`exists (
  select 1 from bookings h
  where h."slotId" = slots.id and h."userId" = ${userId} and h."cancelledAt" is null
)`;

export const freeSeatsSql = sql`slots."capacitySeats" - slots."bookedSeats"`;

/** For a query on slots or bookings: starts on this Korean date. */
export const startsOn = (date, column = 'start') =>
  sql`${sql.ref(column)} between ${koreaInstant(date)} and ${koreaInstant(date) + DAY - 1}`;

/** A restaurant's slots in order of start, to narrow further. */
export const slotsOf = (ctx, restaurantId) =>
  ctx.db
    .selectFrom('slots')
    .selectAll('slots')
    .where('slots.restaurantId', '=', restaurantId)
    .where('slots.deletedAt', 'is', null)
    .orderBy('slots.start')
    .orderBy('slots.tableType');

export const bookableSlotsOf = (ctx, restaurantId) =>
  slotsOf(ctx, restaurantId).where(isBookable(ctx.now()));

const bookableBetween = prepared((ctx, $) =>
  slotsOf(ctx, $.restaurantId)
    .where(isBookable($.now))
    .where('start', '>=', $.from)
    .where('start', '<', $.to),
);

export function slotGrid(ctx, restaurantId, date) {
  const from = koreaInstant(date);
  return bookableBetween(ctx, { restaurantId, from, to: from + DAY, now: ctx.now() });
}

/** Tells open grids and the restaurant's staff. Without a date, it means every day. */
export const slotsChanged = (tx, { restaurantId, date }) =>
  tx.changed(slotsFeed(restaurantId, date), deskFeed(restaurantId));
