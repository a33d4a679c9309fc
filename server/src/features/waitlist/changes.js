// Every write to an entry goes through here. The caller holds the restaurant's lock.
import { deskFeed, queueFeed, userFeed } from '#rules/feeds.js';
import { prepared } from '../../db/queryBuilder.js';
import { conflict } from '../../errors.js';
import { lockRestaurant } from '../restaurants/service.js';
import { knownTo, lapseLine, NO_PLACE, readEntry } from './queries.js';

export const queueChanged = (tx, restaurantId) =>
  tx.changed(queueFeed(restaurantId), deskFeed(restaurantId));

export function entryChanged(tx, { restaurantId, userId }) {
  queueChanged(tx, restaurantId);
  tx.changed(userFeed(userId));
}

const selectOwners = prepared(({ db }, $) =>
  db.selectFrom('waitlistEntries').select(['userId', 'restaurantId']).where('id', '=', $.id),
);

/** Locks an entry's restaurant, and gives the entry as it stands under that lock. */
export async function lockEntry(tx, user, id) {
  const [owners] = await selectOwners(tx, { id });
  const { restaurantId } = knownTo(user, owners);
  const [, entry] = await Promise.all([lockRestaurant(tx, restaurantId), readEntry(tx, id)]);
  return entry;
}

/** Changes the entries that have not ended and that `matching` picks, and returns them. */
async function updateOpen(tx, matching, changes) {
  const entries = await tx.db
    .updateTable('waitlistEntries')
    .set(changes)
    .where('endedAt', 'is', null)
    .where(matching)
    .returningAll()
    .execute();
  for (const entry of entries) entryChanged(tx, entry);
  return entries;
}

export const changeEntry = (tx, { id }, changes) => updateOpen(tx, (eb) => eb.and({ id }), changes);

export async function endEntry(tx, entry, changes) {
  await changeEntry(tx, entry, { ...changes, endedAt: tx.now() });
  return { ...entry, ...changes, ...NO_PLACE };
}

const cancellation = (tx, cancelledBy) => ({ state: 'cancelled', cancelledBy, endedAt: tx.now() });

/** Stores what the clock has already decided, for the entries that have these `columns`. */
export const recordLapses = (tx, columns) =>
  updateOpen(
    tx,
    (eb) => eb.and(columns).and('joinedAt', '<=', lapseLine(tx)),
    cancellation(tx, 'clock'),
  );

/** Cancels the open entries that have these `columns`, and returns them. */
export const cancelAll = (tx, columns, cancelledBy) =>
  updateOpen(
    tx,
    (eb) => eb.and(columns).and('joinedAt', '>', lapseLine(tx)),
    cancellation(tx, cancelledBy),
  );

export const entryEnded = () => conflict('entry_ended', 'This party is no longer in the queue');
