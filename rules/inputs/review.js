import { z } from 'zod';
import { REVIEW_LIMITS, visitFieldsOf } from '../reviews.js';
import { because, id, paragraphs, wholeNumber } from './fields.js';
import { photoUrls } from './photos.js';

const content = z.object({
  stars: wholeNumber(1, REVIEW_LIMITS.stars),
  text: paragraphs(REVIEW_LIMITS.textMin, REVIEW_LIMITS.textMax),
  photos: photoUrls(REVIEW_LIMITS.photos),
});

/** What the author fills in, for a new review or an edited one. */
export const reviewContent = content.extend({ photos: content.shape.photos.default([]) });

export const reviewInput = reviewContent
  .extend({ bookingId: id.nullish(), waitlistEntryId: id.nullish() })
  .refine(
    (review) => visitFieldsOf(review).length === 1,
    because('one_visit', 'Give either bookingId or waitlistEntryId', 'bookingId'),
  );

export const reviewChange = content.partial();
