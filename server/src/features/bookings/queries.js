import { sql } from 'kysely';
import { DAY } from '#rules/koreaTime.js';
import { currentAndRecent } from '../../db/currentAndRecent.js';
import { prepared } from '../../db/queryBuilder.js';
import { notFound } from '../../errors.js';
import { keyOfCursor, pageOf } from '../../http/paging.js';
import { startsOn } from '../slots/service.js';

export const bookingRows = (ctx) =>
  ctx.db
    .selectFrom('bookings')
    .innerJoin('slots', 'slots.id', 'bookings.slotId')
    .innerJoin('restaurants', 'restaurants.id', 'bookings.restaurantId')
    .selectAll('bookings')
    .select(['slots.tableType', 'restaurants.name', 'restaurants.region', 'restaurants.address']);

const toBooking = ({ name, region, address, ...booking }) => ({
  ...booking,
  restaurant: { id: booking.restaurantId, name, region, address },
});

const selectBooking = prepared((ctx, $) => bookingRows(ctx).where('bookings.id', '=', $.id));

/** A booking is known to its diner and its restaurant's staff, and to nobody else. */
export async function visibleBooking(ctx, user, id) {
  const [row] = await selectBooking(ctx, { id });
  if (!row || (row.userId !== user.id && row.restaurantId !== user.restaurantId)) {
    throw notFound('booking');
  }
  return toBooking(row);
}

const selectPlans = currentAndRecent('bookings', (ctx, $) => ({
  rows: bookingRows(ctx),
  since: sql`bookings.start > ${$.since}`,
  current: sql`bookings.state = 'confirmed'`,
}));

export async function bookingPlans(ctx, user) {
  const rows = await selectPlans(ctx, { userId: user.id, since: ctx.now() - 30 * DAY });
  return rows.map(toBooking);
}

export async function dayBookings(ctx, restaurantId, { date, limit, cursor }) {
  let query = bookingRows(ctx)
    .innerJoin('users', 'users.id', 'bookings.userId')
    .select('users.nickname')
    .where('bookings.restaurantId', '=', restaurantId)
    .where(startsOn(date, 'bookings.start'))
    .orderBy('bookings.start')
    .orderBy('bookings.id');
  if (cursor) {
    const [start, id] = keyOfCursor(cursor, ['instant', 'id']);
    query = query.where(sql`(bookings.start, bookings.id) > (${start}, ${id})`);
  }
  const page = await pageOf(query, limit, (row) => [row.start, row.id]);
  return { ...page, items: page.items.map(toBooking) };
}

/** The confirmed bookings of a `{userId}` or a `{restaurantId}` that have yet to start. */
export const comingBookings = (ctx, owner) =>
  ctx.db
    .selectFrom('bookings')
    .select(['id', 'restaurantId'])
    .where((eb) => eb.and({ ...owner, state: 'confirmed' }))
    .where('start', '>', ctx.now())
    .orderBy('start')
    .execute();
