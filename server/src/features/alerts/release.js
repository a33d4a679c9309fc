import { sql } from 'kysely';
import { DAY } from '#rules/koreaTime.js';
import { freeSeats } from '#rules/slots.js';
import { counted, prepared } from '../../db/queryBuilder.js';
import { notify } from '../notifications/service.js';
import { freeSeatsSql, isBookable, slotsOf, startsOn } from '../slots/service.js';
import { seatFields, seatOpened } from './seatOpened.js';

/**
 * For a query on `alerts`: the active ones that a slot can serve. The slot's fields are values or
 * columns. A window is shorter than a day, which bounds the index range to read.
 */
const isServedBy = ({ id, restaurantId, start, tableType, free }, exceptUserId) => sql`
  alerts."restaurantId" = ${restaurantId}
  and alerts."windowEnd" between ${start} and cast(${start} as bigint) + ${sql.lit(DAY)}
  and alerts."windowStart" <= ${start}
  and alerts.state = 'active'
  and alerts."partySize" <= ${free}
  and (alerts."tableType" is null or alerts."tableType" = ${tableType})
  and alerts."userId" <> ${exceptUserId}
  and alerts."userId" not in (
    select "userId" from bookings where "slotId" = ${id} and "cancelledAt" is null
  )`;

const slotColumns = {
  id: sql.ref('slots.id'),
  restaurantId: sql.ref('slots.restaurantId'),
  start: sql.ref('slots.start'),
  tableType: sql.ref('slots.tableType'),
  free: freeSeatsSql,
};

// One read finds the few slots that anyone waits for, however many have just opened.
const watchedRows = (ctx, { restaurantId, now, exceptUserId }) =>
  slotsOf(ctx, restaurantId)
    .where(isBookable(now))
    .where(sql`(select 1 from alerts where ${isServedBy(slotColumns, exceptUserId)} limit 1) = 1`);

const watchedAmong = prepared((ctx, $) =>
  watchedRows(ctx, $).where(ctx.oneOf('slots.id', $.slotIds)),
);

function watchedSlots(tx, { slotIds, date, ...release }) {
  if (slotIds) return watchedAmong(tx, { ...release, slotIds });
  const slots = watchedRows(tx, release);
  return (date ? slots.where(startsOn(date)) : slots).execute();
}

const selectServed = prepared(({ db }, $) =>
  db
    .selectFrom('alerts')
    .select(['id', 'userId', 'partySize'])
    .where(isServedBy($, $.exceptUserId)),
);

const fireServed = counted(({ db }, $) =>
  db
    .updateTable('alerts')
    .set({ state: 'fired', slotId: $.id, firedAt: $.now })
    .where(isServedBy($, $.exceptUserId)),
);

// Reading the rows first is twice as fast as RETURNING them on SQLite. The update is guarded all
// the same, so even without the lock no alert could fire twice.
async function fireAlerts(tx, slot, release) {
  const values = { ...release, ...slot, free: freeSeats(slot) };
  const [alerts, fired] = await Promise.all([selectServed(tx, values), fireServed(tx, values)]);
  if (fired !== alerts.length) throw new Error('Alerts changed under the lock');
  return alerts;
}

/**
 * Every way that a seat opens ends here, in the transaction that opened it and under the
 * restaurant's lock. It fires the alerts that the given slots (by default, all) can now serve and
 * stores one notification a diner, for the earliest slot that fits. Returns how many were told.
 */
export async function releaseSeats(tx, restaurant, { slotIds, date, exceptUserId = '' } = {}) {
  const release = { restaurantId: restaurant.id, now: tx.now(), exceptUserId };
  const slots = await watchedSlots(tx, { ...release, slotIds, date });
  const recipients = new Map();
  for (const slot of slots) {
    const shared = seatFields(restaurant, slot, 'free');
    for (const { id, userId, partySize } of await fireAlerts(tx, slot, release)) {
      // Of a diner's several alerts, the push names the earliest slot's oldest.
      const rival = recipients.get(userId);
      if (rival && (rival.shared !== shared || rival.subjectId < id)) continue;
      recipients.set(userId, { userId, subjectId: id, shared, own: { alertId: id, partySize } });
    }
  }
  if (recipients.size > 0) {
    notify(tx, seatOpened, [...recipients.values()], { expiresAt: slots.at(-1).start });
  }
  return recipients.size;
}
