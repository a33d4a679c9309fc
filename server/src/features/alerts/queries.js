import { sql } from 'kysely';
import { alertState, seatState } from '#rules/alerts.js';
import { koreaDate, koreaTime } from '#rules/koreaTime.js';
import { isHeldBy, isOffered } from '../slots/service.js';

/** Alerts with their restaurant and, once fired, their slot as it stands now. */
export const alertRows = (ctx) =>
  ctx.db
    .selectFrom('alerts')
    .innerJoin('restaurants', 'restaurants.id', 'alerts.restaurantId')
    .leftJoin('slots', 'slots.id', 'alerts.slotId')
    .selectAll('alerts')
    .select([
      'restaurants.name',
      'restaurants.region',
      'slots.start',
      'slots.capacitySeats',
      'slots.bookedSeats',
      'slots.tableType as slotTableType',
      isOffered.as('offered'),
      isHeldBy(sql.ref('alerts.userId')).as('held'),
    ]);

export function toAlert(row, now) {
  const { restaurantId, slotId, start, capacitySeats, bookedSeats, partySize, offered, held } = row;
  const slot = slotId && {
    id: slotId,
    restaurantId,
    start,
    capacitySeats,
    bookedSeats,
    tableType: row.slotTableType,
  };
  const alert = {
    ...row,
    date: koreaDate(row.windowStart),
    timeFrom: koreaTime(row.windowStart),
    timeTo: koreaTime(row.windowEnd),
    restaurant: { id: restaurantId, name: row.name, region: row.region },
    slot,
    seat: slot && seatState({ slot, partySize, offered, held }, now),
  };
  alert.state = alertState(alert, now);
  return alert;
}

export const isActive = (now) => sql`alerts.state = 'active' and alerts."windowEnd" >= ${now}`;
