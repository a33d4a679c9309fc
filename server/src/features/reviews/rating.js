import { sql } from 'kysely';
import { reindexRestaurant } from '../search/service.js';

const shareOf = (review) =>
  review && !review.hidden ? { stars: review.stars, count: 1 } : { stars: 0, count: 0 };

/**
 * Keeps a restaurant's rating and count in step with one review, which was `before` (null if new)
 * and is now `after`. The totals are whole numbers, so no rounding builds up. The caller holds the
 * restaurant's lock.
 */
export async function updateRating(tx, before, after) {
  const [was, is] = [before, after].map(shareOf);
  if (was.stars === is.stars) return;

  const starTotal = sql`("starTotal" + ${is.stars - was.stars})`;
  const reviewCount = sql`("reviewCount" + ${is.count - was.count})`;
  const ratingAvg = sql`coalesce(cast(${starTotal} as double precision) / nullif(${reviewCount}, 0), 0)`;
  await tx.db
    .updateTable('restaurants')
    .set({ starTotal, reviewCount, ratingAvg })
    .where('id', '=', after.restaurantId)
    .execute();
  await reindexRestaurant(tx, after.restaurantId);
}
