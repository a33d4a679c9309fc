/** A follow's two ends, as seen from the user whose list it is on. */
export const FOLLOW_LISTS = {
  followers: { owner: 'followeeId', listed: 'followerId' },
  following: { owner: 'followerId', listed: 'followeeId' },
};

/** The users whose accounts still exist, as `viewer` may see them. */
export const peopleFor = (ctx, viewer) =>
  ctx.db
    .selectFrom('users')
    .select((eb) => [
      'users.id',
      'users.nickname',
      'users.avatarUrl',
      eb
        .exists(
          eb
            .selectFrom('follows as mine')
            .select('mine.followeeId')
            .where('mine.followerId', '=', viewer.id)
            .whereRef('mine.followeeId', '=', 'users.id'),
        )
        .as('followed'),
    ])
    .where('users.deletedAt', 'is', null);

export const lengthOf = (eb, list) =>
  eb
    .selectFrom('follows')
    .select(eb.fn.countAll().as('length'))
    .whereRef(FOLLOW_LISTS[list].owner, '=', 'users.id');
