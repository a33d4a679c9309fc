import { z } from 'zod';
import { paging } from '#rules/inputs/fields.js';
import { contactMatch } from '#rules/inputs/people.js';
import { listOf } from '../../http/replies.js';
import * as replies from './replies.js';
import { follow, listFollows, matchContacts, profileOf, unfollow } from './service.js';

const followList = (list, summary) => ({
  call: `GET /users/:id/${list}`,
  summary,
  query: z.object(paging),
  replies: { 200: listOf(replies.person) },
  handle: (ctx, { user, params, query }) => listFollows(ctx, user, { ...params, ...query, list }),
});

export const routes = [
  {
    call: 'GET /users/:id',
    summary: "A user's public profile",
    replies: { 200: replies.profile },
    handle: (ctx, { user, params }) => profileOf(ctx, user, params.id),
  },
  followList('followers', 'Who follows a user, newest first'),
  followList('following', 'Whom a user follows, newest first'),
  {
    call: 'POST /users/:id/follow',
    summary: 'Follow a user. Following again changes nothing',
    alsoLocks: ({ params }) => [params.id],
    write: (tx, { user, params }) => follow(tx, user.id, params.id),
  },
  {
    call: 'DELETE /users/:id/follow',
    summary: 'Stop following a user',
    write: (tx, { user, params }) => unfollow(tx, user.id, params.id),
  },
  {
    call: 'POST /contact-matches',
    summary: 'The users whose phone numbers have these hashes. No hash is kept',
    body: contactMatch,
    replies: { 200: listOf(replies.person) },
    // A `write` would keep a fingerprint of the hashes with its Idempotency-Key.
    handle: async (ctx, { user, body }) => ({ items: await matchContacts(ctx, user, body.hashes) }),
  },
];
