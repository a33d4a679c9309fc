import { sql } from 'kysely';
import { windowOf } from '#rules/alerts.js';
import { deskFeed, userFeed } from '#rules/feeds.js';
import { DAY } from '#rules/koreaTime.js';
import { LIMITS } from '#rules/limits.js';
import { currentAndRecent } from '../../db/currentAndRecent.js';
import { newId } from '../../db/store.js';
import { conflict, invalidField, notFound } from '../../errors.js';
import { lockLiveRestaurant, lockRestaurant } from '../restaurants/service.js';
import { bookableSlotsOf, freeSeatsSql, isHeldBy } from '../slots/service.js';
import { alertRows, isActive, toAlert } from './queries.js';

export { countWatchers } from './demand.js';
export { releaseSeats } from './release.js';

const alertsOf = (ctx, user) => alertRows(ctx).where('alerts.userId', '=', user.id);

const activeAlertsOf = (ctx, userId) =>
  ctx.db
    .selectFrom('alerts')
    .selectAll()
    .where('userId', '=', userId)
    .where(isActive(ctx.now()))
    .execute();

const cancelling = (tx) =>
  tx.db.updateTable('alerts').set({ state: 'cancelled' }).where(isActive(tx.now()));

export async function ownAlert(ctx, user, id) {
  const row = await alertsOf(ctx, user).where('alerts.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('alert');
  return toAlert(row, ctx.now());
}

const selectPlans = currentAndRecent('alerts', (ctx, $) => ({
  rows: alertRows(ctx),
  since: sql`alerts."windowEnd" > ${$.since}`,
  current: isActive($.now),
}));

export async function alertPlans(ctx, user) {
  const now = ctx.now();
  const rows = await selectPlans(ctx, { userId: user.id, since: now - 7 * DAY, now });
  return rows.map((row) => toAlert(row, now));
}

const openSlotsFor = (tx, alert) =>
  bookableSlotsOf(tx, alert.restaurantId)
    .where((eb) => eb.between('start', alert.windowStart, alert.windowEnd))
    .where(freeSeatsSql, '>=', alert.partySize)
    .where((eb) => eb.not(isHeldBy(alert.userId)))
    .$if(Boolean(alert.tableType), (slots) => slots.where('tableType', '=', alert.tableType))
    .execute();

/**
 * Saves the alert and lists the slots that could seat the party right now. Both happen under the
 * restaurant's lock, so a release at the same instant is either in that list or fires the alert.
 */
export async function setAlert(tx, user, input) {
  const { restaurantId, partySize, tableType = null } = input;
  const wanted = { restaurantId, partySize, tableType, ...windowOf(input) };
  if (wanted.windowEnd < tx.now()) {
    throw invalidField('timeTo', 'That window has already ended', 'window_ended');
  }
  await lockLiveRestaurant(tx, restaurantId);

  const active = await activeAlertsOf(tx, user.id);
  const same = active.find((row) => Object.keys(wanted).every((key) => row[key] === wanted[key]));
  const id = same?.id ?? newId();
  if (!same) {
    if (active.length >= LIMITS.activeAlerts) {
      throw conflict('alert_limit', `You can watch ${LIMITS.activeAlerts} tables at most`);
    }
    await tx.db
      .insertInto('alerts')
      .values({ ...wanted, id, userId: user.id, state: 'active', createdAt: tx.now() })
      .execute();
    tx.changed(userFeed(user.id), deskFeed(restaurantId));
  }

  const alert = await ownAlert(tx, user, id);
  return { ...alert, created: !same, openSlots: await openSlotsFor(tx, alert) };
}

export async function cancelAlert(tx, user, id) {
  const { restaurantId } = await ownAlert(tx, user, id);
  await lockRestaurant(tx, restaurantId);
  await cancelling(tx).where('id', '=', id).execute();

  const alert = await ownAlert(tx, user, id);
  if (alert.state !== 'cancelled') {
    throw conflict('wrong_state', `This alert has already ${alert.state}`);
  }
  tx.changed(userFeed(user.id), deskFeed(restaurantId));
  return alert;
}

export async function watchedRestaurantIds(ctx, userId) {
  const alerts = await activeAlertsOf(ctx, userId);
  return alerts.map(({ restaurantId }) => restaurantId);
}

/** The caller holds the locks of the user's `watchedRestaurantIds`. */
export const removeAlertsOf = (tx, userId) =>
  tx.db.deleteFrom('alerts').where('userId', '=', userId).execute();

/** For a restaurant that has closed for good. The caller holds its lock. */
export async function cancelAlertsAt(tx, restaurantId) {
  const alerts = await cancelling(tx)
    .where('restaurantId', '=', restaurantId)
    .returning('userId')
    .execute();
  for (const { userId } of alerts) tx.changed(userFeed(userId));
}
