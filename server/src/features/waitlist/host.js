import { isOpen, skippableAt, WAITLIST } from '#rules/waitlist.js';
import { conflict, forbidden } from '../../errors.js';
import { lockRestaurant } from '../restaurants/service.js';
import { changeEntry, endEntry, entryEnded, lockEntry, queueChanged } from './changes.js';
import { tell, waitlistKinds } from './notices.js';
import { NO_PLACE, queueSummary, waitingAfter } from './queries.js';

/** Closing stops new joins, and keeps those who are waiting. */
export async function setQueueOpen(tx, restaurantId, open) {
  await lockRestaurant(tx, restaurantId);
  const restaurant = await tx.db
    .updateTable('restaurants')
    .set({ waitlistOpen: Number(open) })
    .where('id', '=', restaurantId)
    .returningAll()
    .executeTakeFirstOrThrow();
  queueChanged(tx, restaurantId);
  return queueSummary(tx, restaurant);
}

export async function callNext(tx, restaurantId) {
  const [restaurant, [next]] = await Promise.all([
    lockRestaurant(tx, restaurantId),
    waitingAfter(tx, restaurantId, { after: 0, count: 1 }),
  ]);
  if (!next) throw conflict('queue_empty', 'Nobody is waiting');

  const [called] = await changeEntry(tx, next, { state: 'called', calledAt: tx.now() });
  tell(tx, waitlistKinds.waitlistCalled, restaurant, [called]);
  return { ...called, ...NO_PLACE, restaurant };
}

async function lockAsHost(tx, user, id) {
  const entry = await lockEntry(tx, user, id);
  if (entry.restaurantId !== user.restaurantId) throw forbidden('Only staff may do that');
  if (!isOpen(entry)) throw entryEnded();
  return entry;
}

export const seatEntry = async (tx, user, id) =>
  endEntry(tx, await lockAsHost(tx, user, id), { state: 'seated' });

export async function skipEntry(tx, user, id) {
  const entry = await lockAsHost(tx, user, id);
  if (entry.state !== 'called' || tx.now() < skippableAt(entry)) {
    const message = `A party can be skipped ${WAITLIST.skipAfterMinutes} minutes after its call`;
    throw conflict('too_early_to_skip', message);
  }
  tell(tx, waitlistKinds.waitlistSkipped, entry.restaurant, [entry]);
  return endEntry(tx, entry, { state: 'skipped' });
}
