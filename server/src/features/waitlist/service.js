import { isOpen } from '#rules/waitlist.js';
import { cancelAll, endEntry, entryEnded, lockEntry } from './changes.js';
import { setQueueOpen } from './host.js';
import { tell, waitlistKinds } from './notices.js';

export { joinQueue, postponeEntry, queuedRestaurantIds } from './diner.js';
export { callNext, seatEntry, setQueueOpen, skipEntry } from './host.js';
export { queueOf, queuePage, queueSummary, visibleEntry, waitlistPlans } from './queries.js';

/** A diner may leave at any time. When staff take a party off the list, its diner is told. */
export async function cancelEntry(tx, user, id) {
  const entry = await lockEntry(tx, user, id);
  if (entry.state === 'cancelled') return entry;
  if (!isOpen(entry)) throw entryEnded();

  const byDiner = entry.userId === user.id;
  if (!byDiner) tell(tx, waitlistKinds.waitlistCancelled, entry.restaurant, [entry]);
  return endEntry(tx, entry, { state: 'cancelled', cancelledBy: byDiner ? 'diner' : 'restaurant' });
}

/** The caller holds the locks of the user and of their `queuedRestaurantIds`. */
export const cancelEntriesOf = (tx, userId) => cancelAll(tx, { userId }, 'diner');

/** Closes a queue and sends everyone in it away, with notice. The caller holds its lock. */
export async function closeQueue(tx, restaurant) {
  await setQueueOpen(tx, restaurant.id, false);
  const entries = await cancelAll(tx, { restaurantId: restaurant.id }, 'restaurant');
  if (entries.length > 0) tell(tx, waitlistKinds.waitlistCancelled, restaurant, entries);
}
