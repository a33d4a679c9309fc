import { CONTACT_LIMITS } from '#rules/people.js';
import { conflict, notFound, Refusal } from '../../errors.js';
import { keyOfCursor, pageOf } from '../../http/paging.js';
import { phoneHashOf } from '../accounts/service.js';
import { takeFromQuota } from '../quotas/service.js';
import { FOLLOW_LISTS, lengthOf, peopleFor } from './queries.js';

const personFor = (ctx, viewer, id) => peopleFor(ctx, viewer).where('users.id', '=', id);
const noSuchUser = () => notFound('user');

export const profileOf = (ctx, viewer, id) =>
  personFor(ctx, viewer, id)
    .select((eb) => [
      lengthOf(eb, 'followers').as('followerCount'),
      lengthOf(eb, 'following').as('followingCount'),
    ])
    .executeTakeFirstOrThrow(noSuchUser);

/** A page of a user's `followers` or `following`, the newest follow first. */
export async function listFollows(ctx, viewer, { id, list, limit, cursor }) {
  const { owner, listed } = FOLLOW_LISTS[list];
  let query = peopleFor(ctx, viewer)
    .innerJoin('follows', `follows.${listed}`, 'users.id')
    .select('follows.createdAt')
    .where(`follows.${owner}`, '=', id)
    .orderBy('follows.createdAt', 'desc')
    .orderBy(`follows.${listed}`, 'desc');
  if (cursor) {
    const key = keyOfCursor(cursor, ['instant', 'id']);
    query = query.where((eb) =>
      eb(eb.refTuple('follows.createdAt', `follows.${listed}`), '<', eb.tuple(...key)),
    );
  }
  const page = await pageOf(query, limit, (row) => [row.createdAt, row.id]);
  if (page.items.length === 0) await personFor(ctx, viewer, id).executeTakeFirstOrThrow(noSuchUser);
  return page;
}

/** The caller holds both users' locks, so no follow outlives an account deleted at that instant. */
export async function follow(tx, followerId, followeeId) {
  if (followerId === followeeId) throw conflict('own_profile', 'You cannot follow yourself');
  await personFor(tx, { id: followerId }, followeeId).executeTakeFirstOrThrow(noSuchUser);
  await tx.db
    .insertInto('follows')
    .values({ followerId, followeeId, createdAt: tx.now() })
    .onConflict((row) => row.doNothing())
    .execute();
}

export const unfollow = (tx, followerId, followeeId) =>
  tx.db
    .deleteFrom('follows')
    .where((eb) => eb.and({ followerId, followeeId }))
    .execute();

export const removeFollowsOf = (tx, userId) =>
  tx.db
    .deleteFrom('follows')
    .where((eb) => eb.or({ followerId: userId, followeeId: userId }))
    .execute();

/** Sorted by nickname, so that the answer does not say which hash found whom. */
export async function matchContacts(ctx, viewer, hashes) {
  const allowed = await ctx.transaction((tx) =>
    takeFromQuota(tx, `contacts:${viewer.id}`, CONTACT_LIMITS.matchesADay),
  );
  if (!allowed) {
    throw new Refusal(429, 'too_many_matches', 'Contacts were matched too often. Try tomorrow');
  }
  const phoneHashes = hashes.map((hash) => phoneHashOf(ctx, hash));
  return peopleFor(ctx, viewer)
    .where(ctx.oneOf('users.phoneHash', phoneHashes))
    .where('users.id', '!=', viewer.id)
    .where('users.nickname', 'is not', null)
    .orderBy('users.nickname')
    .orderBy('users.id')
    .execute();
}
