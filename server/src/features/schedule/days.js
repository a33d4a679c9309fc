import { koreaDate } from '#rules/koreaTime.js';
import { countWatchers, releaseSeats } from '../alerts/service.js';
import { lockRestaurant } from '../restaurants/service.js';
import { slotsChanged, slotsOf, startsOn } from '../slots/service.js';

const blockedDatesOf = (ctx, restaurantId) =>
  ctx.db.selectFrom('blockedDates').select('date').where('restaurantId', '=', restaurantId);

export const comingBlockedDates = (ctx, restaurantId) =>
  blockedDatesOf(ctx, restaurantId)
    .where('date', '>=', koreaDate(ctx.now()))
    .orderBy('date')
    .execute();

/** The day as staff see it: every slot, with the demand for it. */
export async function daySchedule(ctx, restaurantId, date) {
  const [slots, blocked, { bookingCount }] = await Promise.all([
    slotsOf(ctx, restaurantId).where(startsOn(date)).execute(),
    blockedDatesOf(ctx, restaurantId).where('date', '=', date).executeTakeFirst(),
    ctx.db
      .selectFrom('bookings')
      .select((eb) => eb.fn.countAll().as('bookingCount'))
      .where('restaurantId', '=', restaurantId)
      .where(startsOn(date))
      .where('state', '=', 'confirmed')
      .executeTakeFirstOrThrow(),
  ]);
  const watchers = await countWatchers(ctx, restaurantId, slots);
  const items = slots.map((slot, index) => ({ ...slot, watching: watchers[index] }));
  return { blocked, bookingCount, items };
}

/** Stops new bookings. Those already made are kept. */
export async function blockDate(tx, restaurantId, date) {
  await lockRestaurant(tx, restaurantId);
  await tx.db
    .insertInto('blockedDates')
    .values({ restaurantId, date })
    .onConflict((row) => row.doNothing())
    .execute();
  slotsChanged(tx, { restaurantId, date });
}

/** Returns how many diners were alerted. */
export async function unblockDate(tx, restaurantId, date) {
  const restaurant = await lockRestaurant(tx, restaurantId);
  const { numDeletedRows } = await tx.db
    .deleteFrom('blockedDates')
    .where('restaurantId', '=', restaurantId)
    .where('date', '=', date)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) return 0;
  slotsChanged(tx, { restaurantId, date });
  return releaseSeats(tx, restaurant, { date });
}
