import { userFeed } from '#rules/feeds.js';
import { REVIEW_LIMITS, VISITED_STATES, visitFieldsOf } from '#rules/reviews.js';
import { newId } from '../../db/store.js';
import { toRow } from '../../db/values.js';
import { conflict, notFound } from '../../errors.js';
import { swapPhotos } from '../photos/service.js';
import { lockLiveRestaurant, lockRestaurant } from '../restaurants/service.js';
import { findReview, ownReview } from './queries.js';
import { updateRating } from './rating.js';

export * from './queries.js';

const VISIT_TABLES = { bookingId: 'bookings', waitlistEntryId: 'waitlistEntries' };

async function ownVisit(tx, user, field, id) {
  const visit = await tx.db
    .selectFrom(VISIT_TABLES[field])
    .select(['restaurantId', 'state'])
    .where('id', '=', id)
    .where('userId', '=', user.id)
    .executeTakeFirst();
  if (!visit) throw notFound('visit');
  return visit;
}

/** A review outlives its visit's mark, so staff cannot remove one by correcting it to a no-show. */
export async function postReview(tx, user, input) {
  const [field] = visitFieldsOf(input);
  const { restaurantId, state } = await ownVisit(tx, user, field, input[field]);
  if (state !== VISITED_STATES[field]) {
    throw conflict('not_visited', 'You can write a review once the restaurant marks your visit');
  }
  if (restaurantId === user.restaurantId) {
    throw conflict('own_restaurant', 'You cannot review your own restaurant');
  }
  await lockLiveRestaurant(tx, restaurantId);

  const review = await tx.db
    .insertInto('reviews')
    .values(toRow({ ...input, id: newId(), userId: user.id, restaurantId, createdAt: tx.now() }))
    .onConflict((clash) => clash.column(field).doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!review) throw conflict('already_reviewed', 'You have already reviewed this visit');

  await swapPhotos(tx, user, { to: input.photos });
  await updateRating(tx, null, review);
  tx.changed(userFeed(user.id));
  return findReview(tx, review.id);
}

/** Its author and an operator may change a review at once, so it is read again under the lock. */
async function changeReview(tx, { id, restaurantId }, changes) {
  await lockRestaurant(tx, restaurantId);
  const before = await findReview(tx, id);
  const row = toRow(changes);
  await tx.db.updateTable('reviews').set(row).where('id', '=', id).execute();
  const after = { ...before, ...row };
  await updateRating(tx, before, after);
  return after;
}

export async function editReview(tx, user, id, changes) {
  const review = await ownReview(tx, user, id);
  if (tx.now() >= review.editableUntil) {
    throw conflict('edit_ended', `A review can be edited for ${REVIEW_LIMITS.editDays} days`);
  }
  const differs = Object.entries(toRow(changes)).some(([name, value]) => review[name] !== value);
  if (!differs) return review;

  const edited = await changeReview(tx, review, { ...changes, editedAt: tx.now() });
  await swapPhotos(tx, user, { from: JSON.parse(review.photos), to: JSON.parse(edited.photos) });
  return edited;
}

export const setReviewHidden = async (tx, id, hidden) =>
  changeReview(tx, await findReview(tx, id), { hidden });
