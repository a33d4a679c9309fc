import { invalidField } from '../../errors.js';
import { redeemCode } from './codes.js';
import { openSession } from './sessions.js';
import { findOrCreateUser } from './users.js';

export { pruneCodes, sendCode } from './codes.js';
export { findSignIn, openSession, setPushToken, signOut } from './sessions.js';
export { findOrCreateUser, makeOperator, phoneHashOf, turnedOffBy, updateUser } from './users.js';

export async function signIn(ctx, { contact, code, language }) {
  const session = await ctx.transaction(async (tx) => {
    if (!(await redeemCode(tx, contact, code))) return null;
    return openSession(tx, await findOrCreateUser(tx, { contact, language }));
  });
  if (!session) throw invalidField('code', 'That code is wrong or has expired', 'invalid_code');
  return session;
}
