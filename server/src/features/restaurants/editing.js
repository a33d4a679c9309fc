import { deskFeed, queueFeed } from '#rules/feeds.js';
import { CORKAGE_RULE } from '#rules/inputs/restaurant.js';
import { LIMITS } from '#rules/limits.js';
import { corkageAgrees } from '#rules/restaurants.js';
import { newId } from '../../db/store.js';
import { toRow } from '../../db/values.js';
import { conflict, invalidField, notFound } from '../../errors.js';
import { swapPhotos } from '../photos/service.js';
import { reindexRestaurant } from '../search/service.js';
import { lockRestaurant, programsOf, restaurantPage, visibleRestaurant } from './service.js';

/** Runs a change to the user's own restaurant under its lock, then tells search and its screens. */
async function editing(tx, { restaurantId }, change) {
  if (!restaurantId) throw notFound('restaurant');
  await lockRestaurant(tx, restaurantId);
  const result = await change(restaurantId);
  await reindexRestaurant(tx, restaurantId);
  tx.changed(deskFeed(restaurantId));
  return result;
}

/** Leaving the policy `fee` drops the fee with it. */
function corkageAfter(before, { corkage = before.corkage, corkageFeeKrw }) {
  const kept = corkage === 'fee' ? before.corkageFeeKrw : null;
  const after = { corkage, corkageFeeKrw: corkageFeeKrw === undefined ? kept : corkageFeeKrw };
  if (!corkageAgrees(after)) throw invalidField('corkageFeeKrw', CORKAGE_RULE);
  return after;
}

export const changeProfile = (tx, user, changes) =>
  editing(tx, user, async (id) => {
    const before = await visibleRestaurant(tx, user, id);
    if (changes.photos) {
      await swapPhotos(tx, user, { from: JSON.parse(before.photos), to: changes.photos });
    }
    await tx.db
      .updateTable('restaurants')
      .set(toRow({ ...changes, ...corkageAfter(before, changes) }))
      .where('id', '=', id)
      .execute();
    if (changes.avgSeatMinutes) tx.changed(queueFeed(id));
    return restaurantPage(tx, user, id);
  });

export const addProgram = (tx, user, program) =>
  editing(tx, user, async (restaurantId) => {
    if ((await programsOf(tx, restaurantId)).length >= LIMITS.programs) {
      throw conflict('program_limit', `A restaurant has at most ${LIMITS.programs} programs`);
    }
    const row = { ...program, id: newId(), restaurantId };
    await tx.db.insertInto('programs').values(row).execute();
    return row;
  });

export const changeProgram = (tx, user, id, changes) =>
  editing(tx, user, (restaurantId) =>
    tx.db
      .updateTable('programs')
      .set({ deletedAt: null, ...changes })
      .where('id', '=', id)
      .where('restaurantId', '=', restaurantId)
      .where('deletedAt', 'is', null)
      .returningAll()
      .executeTakeFirstOrThrow(() => notFound('program')),
  );

/** The row stays, since tickets that were sold still name it. */
export const removeProgram = (tx, user, id) => changeProgram(tx, user, id, { deletedAt: tx.now() });
