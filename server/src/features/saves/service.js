import { SEARCH_LIMITS } from '#rules/search.js';
import { conflict } from '../../errors.js';
import { visibleRestaurant } from '../restaurants/service.js';

/** A hidden restaurant stays saved, unseen and uncounted, until it is back. */
const savedBy = (ctx, userId) =>
  ctx.db
    .selectFrom('saves')
    .innerJoin('restaurants', 'restaurants.id', 'saves.restaurantId')
    .where('saves.userId', '=', userId)
    .where('restaurants.status', '=', 'live');

/** Whole pages, so that one call gives a phone all that it needs to show them offline. */
export async function savedPages(ctx, userId) {
  const restaurants = await savedBy(ctx, userId)
    .selectAll('restaurants')
    .orderBy('saves.createdAt', 'desc')
    .orderBy('restaurants.id', 'desc')
    .execute();
  const programs = await savedBy(ctx, userId)
    .innerJoin('programs', 'programs.restaurantId', 'restaurants.id')
    .selectAll('programs')
    .where('programs.deletedAt', 'is', null)
    .orderBy('programs.id')
    .execute();
  return restaurants.map((restaurant) => ({
    ...restaurant,
    programs: programs.filter(({ restaurantId }) => restaurantId === restaurant.id),
  }));
}

export async function saveRestaurant(tx, user, restaurantId) {
  await visibleRestaurant(tx, user, restaurantId);
  const others = await savedBy(tx, user.id)
    .select('restaurants.id')
    .where('restaurants.id', '!=', restaurantId)
    .execute();
  if (others.length >= SEARCH_LIMITS.saved) {
    throw conflict('too_many_saved', `You can save at most ${SEARCH_LIMITS.saved} restaurants`);
  }
  await tx.db
    .insertInto('saves')
    .values({ userId: user.id, restaurantId, createdAt: tx.now() })
    .onConflict((already) => already.doNothing())
    .execute();
}

const savesOf = (tx, userId) => tx.db.deleteFrom('saves').where('userId', '=', userId);

export async function unsaveRestaurant(tx, userId, restaurantId) {
  await savesOf(tx, userId).where('restaurantId', '=', restaurantId).execute();
}

export const removeSavesOf = (tx, userId) => savesOf(tx, userId).execute();
