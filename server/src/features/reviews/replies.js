import { z } from 'zod';
import { flag, id, instant, storedList } from '../../http/replies.js';
import { restaurantName } from '../restaurants/replies.js';

const author = z.object({ id, nickname: z.string().nullable(), avatarUrl: z.string().nullable() });

export const review = z.object({
  id,
  userId: id.nullable(),
  author: author.nullable().describe('Null once the account has been deleted'),
  restaurantId: id,
  restaurant: restaurantName,
  stars: z.int(),
  text: z.string(),
  photos: storedList(z.string()),
  hidden: flag,
  createdAt: instant,
  editedAt: instant.nullable(),
  editableUntil: instant,
});

/** Only its author learns which visit a review is of: the restaurant knows who made each. */
export const ownReview = review.extend({
  bookingId: id.nullable(),
  waitlistEntryId: id.nullable(),
});

export const visitReview = ownReview.pick({ id: true, editableUntil: true });
