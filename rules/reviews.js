import { DAY } from './koreaTime.js';

export const REVIEW_LIMITS = { stars: 5, textMin: 10, textMax: 2000, photos: 10, editDays: 30 };

/** The two kinds of visit, by the field that names one, and the state that earns a review. */
export const VISITED_STATES = { bookingId: 'visited', waitlistEntryId: 'seated' };

/** Which of those fields a review, or a request for one, fills. */
export const visitFieldsOf = (review) =>
  Object.keys(VISITED_STATES).filter((field) => review[field]);

/** The time counts from posting, so editing does not extend it. */
export const editDeadline = (createdAt) => createdAt + REVIEW_LIMITS.editDays * DAY;
