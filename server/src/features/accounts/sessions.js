import { hash, randomBytes } from 'node:crypto';
import { prepared } from '../../db/queryBuilder.js';
import { newId } from '../../db/store.js';

// A token is too random to guess from its hash, so the hash needs no key.
const hashOf = (token) => hash('sha256', token, 'base64url');

const pushTokensOf = prepared(({ db }, $) =>
  db
    .selectFrom('sessions')
    .select('pushToken')
    .where('userId', '=', $.userId)
    .where('pushToken', 'is not', null)
    .orderBy('id'),
);

/** The user's own record, with the push token of each sign-in that has one. */
export async function withPushTokens(ctx, user) {
  const rows = await pushTokensOf(ctx, { userId: user.id });
  return { ...user, pushTokens: rows.map(({ pushToken }) => pushToken) };
}

export async function openSession(tx, user) {
  const token = randomBytes(32).toString('base64url');
  const sessionId = newId();
  await tx.db
    .insertInto('sessions')
    .values({ id: sessionId, userId: user.id, tokenHash: hashOf(token), createdAt: tx.now() })
    .execute();
  return { token, sessionId, user: await withPushTokens(tx, user) };
}

const signInByToken = prepared(({ db }, $) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['sessions.id as sessionId', 'sessions.pushToken'])
    .where('tokenHash', '=', $.tokenHash),
);

/** Who holds this token, and whether their device takes pushes. */
export async function findSignIn(ctx, token) {
  const [row] = await signInByToken(ctx, { tokenHash: hashOf(token) });
  if (!row) return null;
  const { sessionId, pushToken, ...user } = row;
  return { sessionId, takesPush: pushToken !== null, user };
}

/** A null token stops pushes to this sign-in, as when its phone has withdrawn the permission. */
export async function setPushToken(tx, { userId, sessionId }, pushToken) {
  await tx.db.updateTable('sessions').set({ pushToken }).where('id', '=', sessionId).execute();
  tx.publish('pushTokenSet', { userId, sessionId, takesPush: pushToken !== null });
}

/** Ends one sign-in or, without a `sessionId`, all of the user's. */
export async function signOut(tx, { userId, sessionId }) {
  await tx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .$if(Boolean(sessionId), (query) => query.where('id', '=', sessionId))
    .execute();
  tx.publish('signedOut', { userId, sessionId });
}
