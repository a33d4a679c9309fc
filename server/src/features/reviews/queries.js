import { sql } from 'kysely';
import { DAY } from '#rules/koreaTime.js';
import { editDeadline, REVIEW_LIMITS } from '#rules/reviews.js';
import { notFound } from '../../errors.js';
import { keyOfCursor, pageOf } from '../../http/paging.js';
import { visibleRestaurant } from '../restaurants/service.js';

const isShown = sql`reviews.hidden = 0`;
const isHidden = sql`reviews.hidden = 1`;

// Left joins, so that every plan starts from the reviews' own index and stops at the page's end.
const reviewRows = (ctx) =>
  ctx.db
    .selectFrom('reviews')
    .leftJoin('users', 'users.id', 'reviews.userId')
    .leftJoin('restaurants', 'restaurants.id', 'reviews.restaurantId')
    .selectAll('reviews')
    .select(['users.nickname', 'users.avatarUrl', 'users.deletedAt'])
    .select(['restaurants.name', 'restaurants.region']);

const withDeadline = (review) => ({ ...review, editableUntil: editDeadline(review.createdAt) });

const toReview = ({ userId, nickname, avatarUrl, deletedAt, name, region, ...review }) => ({
  ...withDeadline(review),
  userId: deletedAt ? null : userId,
  author: deletedAt ? null : { id: userId, nickname, avatarUrl },
  restaurant: { id: review.restaurantId, name, region },
});

async function newestFirst(rows, { limit, cursor }) {
  let query = rows.orderBy('reviews.createdAt', 'desc').orderBy('reviews.id', 'desc');
  if (cursor) {
    const [createdAt, id] = keyOfCursor(cursor, ['instant', 'id']);
    query = query.where(sql`(reviews."createdAt", reviews.id) < (${createdAt}, ${id})`);
  }
  const page = await pageOf(query, limit, (row) => [row.createdAt, row.id]);
  return { ...page, items: page.items.map(toReview) };
}

export async function findReview(ctx, id) {
  const row = await reviewRows(ctx).where('reviews.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('review');
  return toReview(row);
}

export async function ownReview(ctx, user, id) {
  const review = await findReview(ctx, id);
  if (review.userId !== user.id) throw notFound('review');
  return review;
}

export async function restaurantReviews(ctx, user, restaurantId, paging) {
  const { ratingAvg, reviewCount } = await visibleRestaurant(ctx, user, restaurantId);
  const rows = reviewRows(ctx).where('reviews.restaurantId', '=', restaurantId).where(isShown);
  return { ...(await newestFirst(rows, paging)), ratingAvg, reviewCount };
}

/** Authors see all that they wrote. Others see what the live restaurants' pages show. */
export async function userReviews(ctx, user, authorId, paging) {
  const author = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', authorId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!author) throw notFound('user');

  const rows = reviewRows(ctx)
    .where('reviews.userId', '=', authorId)
    .$if(authorId !== user.id, (all) =>
      all.where(isShown).where('restaurants.status', '=', 'live'),
    );
  return newestFirst(rows, paging);
}

export function moderationQueue(ctx, { hidden, ...paging }) {
  const rows = reviewRows(ctx).$if(hidden !== undefined, (all) =>
    all.where(hidden ? isHidden : isShown),
  );
  return newestFirst(rows, paging);
}

/** A visit can be marked hours before it starts, so this reaches a day further back than plans. */
export async function reviewsOfRecentVisits(ctx, user) {
  const rows = await ctx.db
    .selectFrom('reviews')
    .select(['id', 'bookingId', 'waitlistEntryId', 'createdAt'])
    .where('userId', '=', user.id)
    .where('createdAt', '>', ctx.now() - (REVIEW_LIMITS.editDays + 1) * DAY)
    .execute();
  return rows.map(withDeadline);
}
