import { z } from 'zod';
import { paging } from '#rules/inputs/fields.js';
import { reviewChange, reviewInput } from '#rules/inputs/review.js';
import { listOf } from '../../http/replies.js';
import * as replies from './replies.js';
import * as reviews from './service.js';

const page = z.object(paging);
const reviewList = listOf(replies.review);

export const routes = [
  {
    call: 'POST /reviews',
    summary: 'Review a visited booking or a seated waitlist entry, once',
    body: reviewInput,
    replies: { 201: replies.ownReview },
    write: (tx, { user, body }) => reviews.postReview(tx, user, body),
  },
  {
    call: 'GET /reviews/:id',
    summary: 'A review, for its author',
    replies: { 200: replies.ownReview },
    handle: (ctx, { user, params }) => reviews.ownReview(ctx, user, params.id),
  },
  {
    call: 'PATCH /reviews/:id',
    summary: 'Edit your review until its editableUntil; a hidden one stays hidden',
    body: reviewChange,
    replies: { 200: replies.ownReview },
    write: (tx, { user, params, body }) => reviews.editReview(tx, user, params.id, body),
  },
  {
    call: 'GET /restaurants/:id/reviews',
    summary: "A restaurant's reviews, newest first, with its rating and count",
    query: page,
    replies: { 200: reviewList.extend({ ratingAvg: z.number(), reviewCount: z.int() }) },
    handle: (ctx, { user, params, query }) =>
      reviews.restaurantReviews(ctx, user, params.id, query),
  },
  {
    call: 'GET /users/:id/reviews',
    summary: "A user's reviews, newest first; only their author gets the hidden ones",
    query: page,
    replies: { 200: reviewList },
    handle: (ctx, { user, params, query }) => reviews.userReviews(ctx, user, params.id, query),
  },
  {
    call: 'GET /reviews',
    summary: "The moderation queue: every restaurant's reviews, newest first",
    access: 'operator',
    query: page.extend({ hidden: z.stringbool().optional() }),
    replies: { 200: reviewList },
    handle: (ctx, { query }) => reviews.moderationQueue(ctx, query),
  },
  {
    call: 'POST /reviews/:id/hide',
    summary: 'Hide a review, which takes it out of the rating and the count',
    access: 'operator',
    replies: { 200: replies.review },
    write: (tx, { params }) => reviews.setReviewHidden(tx, params.id, true),
  },
  {
    call: 'POST /reviews/:id/restore',
    summary: 'Show a hidden review again',
    access: 'operator',
    replies: { 200: replies.review },
    write: (tx, { params }) => reviews.setReviewHidden(tx, params.id, false),
  },
];
