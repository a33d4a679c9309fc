import { addDays, koreaDate } from '#rules/koreaTime.js';
import { LIMITS } from '#rules/limits.js';
import { hasStarted, recurringStarts } from '#rules/slots.js';
import { newId } from '../../db/store.js';
import { conflict, invalidField, notFound } from '../../errors.js';
import { releaseSeats } from '../alerts/service.js';
import { lockRestaurant } from '../restaurants/service.js';
import { slotsChanged } from '../slots/service.js';

// Keeps an insert under both engines' limits on parameters.
const ROWS_AN_INSERT = 1000;

/** Opens a slot at each start that has none of this table type, and tells whoever waits for one. */
export async function openSlots(tx, restaurantId, { starts, capacitySeats, tableType }) {
  const restaurant = await lockRestaurant(tx, restaurantId);
  const rows = starts.map((start) => {
    return { id: newId(), restaurantId, start, date: koreaDate(start), capacitySeats, tableType };
  });
  const slots = [];
  for (let from = 0; from < rows.length; from += ROWS_AN_INSERT) {
    const inserted = await tx.db
      .insertInto('slots')
      .values(rows.slice(from, from + ROWS_AN_INSERT))
      .onConflict((row) => row.doNothing())
      .returningAll()
      .execute();
    slots.push(...inserted);
  }
  for (const slot of slots) slotsChanged(tx, slot);
  const alerted = await releaseSeats(tx, restaurant, { slotIds: slots.map(({ id }) => id) });
  return { slots, alerted };
}

export async function createSlot(tx, restaurantId, { start, ...seating }) {
  if (hasStarted({ start }, tx.now())) {
    throw invalidField('start', 'That time has already passed', 'slot_started');
  }
  const { slots, alerted } = await openSlots(tx, restaurantId, { starts: [start], ...seating });
  if (slots.length === 0) {
    throw conflict('slot_exists', 'There is already a slot at that time for that table type');
  }
  return { ...slots[0], alerted };
}

export async function createRecurringSlots(tx, restaurantId, plan) {
  if (plan.until > addDays(koreaDate(tx.now()), LIMITS.recurringDays)) {
    throw invalidField('until', `End within ${LIMITS.recurringDays} days`, 'too_far_ahead');
  }
  const starts = recurringStarts(plan, tx.now());
  const { slots, alerted } = await openSlots(tx, restaurantId, { ...plan, starts });
  return { created: slots.length, skipped: starts.length - slots.length, alerted };
}

async function lockOwnSlot(tx, staff, slotId) {
  if (!staff.restaurantId) throw notFound('slot');
  const restaurant = await lockRestaurant(tx, staff.restaurantId);
  const slot = await tx.db
    .selectFrom('slots')
    .selectAll()
    .where('id', '=', slotId)
    .where('restaurantId', '=', restaurant.id)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!slot) throw notFound('slot');
  slotsChanged(tx, slot);
  return { restaurant, slot };
}

export async function setCapacity(tx, staff, slotId, capacitySeats) {
  const { restaurant, slot } = await lockOwnSlot(tx, staff, slotId);
  if (capacitySeats < slot.bookedSeats) {
    throw conflict('below_booked', `${slot.bookedSeats} seats are already booked`);
  }
  await tx.db.updateTable('slots').set({ capacitySeats }).where('id', '=', slotId).execute();
  const raised = capacitySeats > slot.capacitySeats;
  const alerted = raised ? await releaseSeats(tx, restaurant, { slotIds: [slotId] }) : 0;
  return { ...slot, capacitySeats, alerted };
}

/** The row stays, since past bookings and fired alerts still name it. */
export async function deleteSlot(tx, staff, slotId) {
  await lockOwnSlot(tx, staff, slotId);
  const confirmed = await tx.db
    .selectFrom('bookings')
    .select('id')
    .where('slotId', '=', slotId)
    .where('cancelledAt', 'is', null)
    .where('state', '=', 'confirmed')
    .limit(1)
    .executeTakeFirst();
  if (confirmed) throw conflict('slot_has_bookings', "Cancel this slot's bookings first");
  await tx.db.updateTable('slots').set({ deletedAt: tx.now() }).where('id', '=', slotId).execute();
}
