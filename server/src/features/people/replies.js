import { z } from 'zod';
import { flag, id } from '../../http/replies.js';

/** All that one user is told of another. `followed` is whether the caller follows them. */
export const person = z.object({
  id,
  nickname: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  followed: flag,
});

export const profile = person.extend({
  followerCount: z.coerce.number(),
  followingCount: z.coerce.number(),
});
