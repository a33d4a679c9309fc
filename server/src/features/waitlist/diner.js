import { isOpen, postponesLeft, seqAfterPostponing, WAITLIST } from '#rules/waitlist.js';
import { prepared, queued, rowOf } from '../../db/queryBuilder.js';
import { newId } from '../../db/store.js';
import { conflict, forbidden } from '../../errors.js';
import { lockLiveRestaurant } from '../restaurants/service.js';
import { changeEntry, entryChanged, entryEnded, lockEntry, recordLapses } from './changes.js';
import { lapseLine, lastOf, queueOf, readEntry, waitingAfter } from './queries.js';

const selectUnended = prepared(({ db }, $) =>
  db
    .selectFrom('waitlistEntries')
    .select(['restaurantId', 'joinedAt'])
    .where('userId', '=', $.userId)
    .where('endedAt', 'is', null),
);

const COLUMNS = ['id', 'userId', 'restaurantId', 'partySize', 'seating', 'seq', 'joinedAt'];
const insertEntry = queued(({ db }, $) =>
  db.insertInto('waitlistEntries').values({ ...rowOf($, COLUMNS), state: 'waiting' }),
);

const restaurantsOfOpen = (ctx, entries) =>
  entries
    .filter(({ joinedAt }) => joinedAt > lapseLine(ctx))
    .map(({ restaurantId }) => restaurantId);

export const queuedRestaurantIds = async (ctx, userId) =>
  restaurantsOfOpen(ctx, await selectUnended(ctx, { userId }));

/** The caller holds the user's lock, which is what keeps their limits. */
export async function joinQueue(tx, user, { restaurantId, partySize, seating = null }) {
  const [restaurant, unended, [last]] = await Promise.all([
    lockLiveRestaurant(tx, restaurantId),
    selectUnended(tx, { userId: user.id }),
    lastOf(tx, restaurantId),
  ]);
  if (!restaurant.waitlistOpen) throw conflict('waitlist_closed', 'This waitlist is closed');

  const held = restaurantsOfOpen(tx, unended);
  if (held.includes(restaurantId)) {
    throw conflict('already_waiting', "You are already on this restaurant's waitlist");
  }
  if (held.length >= WAITLIST.openEntries) {
    throw conflict('waitlist_limit', `You can be on ${WAITLIST.openEntries} waitlists at a time`);
  }

  const owner = { userId: user.id, restaurantId };
  if (unended.length > held.length) await recordLapses(tx, owner);
  const seq = Math.floor(last?.seq ?? 0) + 1;
  const id = newId();
  insertEntry(tx, { id, ...owner, partySize, seating, seq, joinedAt: tx.now() });
  entryChanged(tx, owner);
  return readEntry(tx, id);
}

async function seqFurtherBack(tx, { id, restaurantId, seq }, places) {
  const behind = await waitingAfter(tx, restaurantId, { after: seq, count: places + 1 });
  const further = seqAfterPostponing(
    seq,
    behind.map((entry) => entry.seq),
    places,
  );
  if (further !== null) return further;

  // No number is left between the two, so the queue gets whole ones again, in the same order.
  for (const [index, entry] of (await queueOf(tx, restaurantId)).entries()) {
    await changeEntry(tx, entry, { seq: index + 1 });
  }
  return seqFurtherBack(tx, await readEntry(tx, id), places);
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

  const seq = await seqFurtherBack(tx, entry, places);
  await changeEntry(tx, entry, { seq, postponeCount: entry.postponeCount + 1 });
  return readEntry(tx, id);
}
