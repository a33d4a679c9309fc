import { invalidField } from '../../errors.js';
import { swapPhotos } from '../photos/service.js';
import { redeemCode } from './codes.js';
import { openSession, signOut, withPushTokens } from './sessions.js';
import { findOrCreateUser, updateUser } from './users.js';

export { pruneCodes, sendCode } from './codes.js';
export { findSignIn, openSession, setPushToken, signOut, withPushTokens } from './sessions.js';
export { findOrCreateUser, makeOperator, phoneHashOf, turnedOffBy, updateUser } from './users.js';

export async function signIn(ctx, { contact, code, language }) {
  const session = await ctx.transaction(async (tx) => {
    if (!(await redeemCode(tx, contact, code))) return null;
    return openSession(tx, await findOrCreateUser(tx, { contact, language }));
  });
  if (!session) throw invalidField('code', 'That code is wrong or has expired', 'invalid_code');
  return session;
}

export async function changeProfile(tx, user, changes) {
  if ('avatarUrl' in changes) {
    await swapPhotos(tx, user, {
      from: [user.avatarUrl],
      to: [changes.avatarUrl],
      field: 'avatarUrl',
    });
  }
  return withPushTokens(tx, await updateUser(tx, user, changes));
}

/** Leaves a row with nothing personal in it, for past bookings and reviews to refer to. */
export async function eraseUser(tx, id) {
  const blank = { nickname: null, contact: null, phoneHash: null, avatarUrl: null };
  await updateUser(
    tx,
    { id },
    { ...blank, role: 'diner', restaurantId: null, deletedAt: tx.now() },
  );
  await signOut(tx, { userId: id });
}
