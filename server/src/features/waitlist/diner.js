import { isOpen, postponesLeft, seqAfterPostponing, WAITLIST } from '#rules/waitlist.js';
import { newId } from '../../db/store.js';
import { conflict, forbidden } from '../../errors.js';
import { lockLiveRestaurant } from '../restaurants/service.js';
import { changeEntry, entryChanged, entryEnded, lockEntry, recordLapses } from './changes.js';
import { openEntries, queueOf, readEntry } from './queries.js';

export async function queuedRestaurantIds(ctx, userId) {
  const held = await openEntries(ctx).select('restaurantId').where('userId', '=', userId).execute();
  return held.map(({ restaurantId }) => restaurantId);
}

/** The caller holds the user's lock, which is what keeps their limits. */
export async function joinQueue(tx, user, { restaurantId, partySize, seating = null }) {
  const restaurant = await lockLiveRestaurant(tx, restaurantId);
  if (!restaurant.waitlistOpen) throw conflict('waitlist_closed', 'This waitlist is closed');

  const held = await queuedRestaurantIds(tx, user.id);
  if (held.includes(restaurantId)) {
    throw conflict('already_waiting', "You are already on this restaurant's waitlist");
  }
  if (held.length >= WAITLIST.openEntries) {
    throw conflict('waitlist_limit', `You can be on ${WAITLIST.openEntries} waitlists at a time`);
  }

  const owner = { userId: user.id, restaurantId };
  await recordLapses(tx, owner);
  const last = (await queueOf(tx, restaurantId)).at(-1);
  const seq = Math.floor(last?.seq ?? 0) + 1;
  const id = newId();
  await tx.db
    .insertInto('waitlistEntries')
    .values({ id, ...owner, partySize, seating, seq, state: 'waiting', joinedAt: tx.now() })
    .execute();
  entryChanged(tx, owner);
  return readEntry(tx, id);
}

/** Gives a queue whole numbers again, in the same order. */
async function renumber(tx, queue) {
  const renumbered = queue.map((entry, index) => ({ ...entry, seq: index + 1 }));
  for (const entry of renumbered) await changeEntry(tx, entry, { seq: entry.seq });
  return renumbered;
}

function seqFurtherBack(queue, { id }, places) {
  const own = queue.findIndex((entry) => entry.id === id);
  if (own < 0) throw entryEnded();
  const [seq, ...behind] = queue.slice(own).map((entry) => entry.seq);
  return seqAfterPostponing(seq, behind, places);
}

/** Postponing while last moves nothing, and still counts. */
export async function postponeEntry(tx, user, id, places) {
  const entry = await lockEntry(tx, user, id);
  if (entry.userId !== user.id) throw forbidden('Only the diner may postpone');
  if (!isOpen(entry)) throw entryEnded();
  if (entry.state === 'called') throw conflict('already_called', 'You have already been called');
  if (postponesLeft(entry) <= 0) {
    throw conflict('postpone_limit', `A place can be postponed ${WAITLIST.postpones} times`);
  }

  const queue = await queueOf(tx, entry.restaurantId);
  const seq =
    seqFurtherBack(queue, entry, places) ??
    seqFurtherBack(await renumber(tx, queue), entry, places);
  await changeEntry(tx, entry, { seq, postponeCount: entry.postponeCount + 1 });
  return readEntry(tx, id);
}
