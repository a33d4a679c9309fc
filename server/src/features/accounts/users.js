import { hash } from 'node:crypto';
import { isEmail } from '#rules/contact.js';
import { userFeed } from '#rules/feeds.js';
import { NOTIFICATION_SETTINGS } from '#rules/states.js';
import { newId } from '../../db/store.js';
import { toRow } from '../../db/values.js';
import { conflict } from '../../errors.js';

/** What is stored for a phone. Devices send the plain SHA-256, which is easy to reverse. */
export const phoneHashOf = (ctx, sha256Hex) => ctx.keyedHash('phone', sha256Hex);

/** The user with this contact, made if need be, and locked. */
export function findOrCreateUser(tx, { contact, language }) {
  const phoneHash = isEmail(contact) ? null : phoneHashOf(tx, hash('sha256', contact));
  const created = { id: newId(), role: 'diner', contact, createdAt: tx.now() };
  return tx.db
    .insertInto('users')
    .values({ ...created, phoneHash, language: language ?? 'ko' })
    .onConflict((row) => row.column('contact').doUpdateSet({ phoneHash, language }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const turnedOffBy = (user) => NOTIFICATION_SETTINGS.filter((name) => !user[name]);

export async function updateUser(tx, user, changes) {
  if (Object.keys(changes).length === 0) return user;
  tx.changed(userFeed(user.id));
  const updated = await tx.db
    .updateTable('users')
    .set(toRow(changes))
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (NOTIFICATION_SETTINGS.some((name) => name in changes)) {
    tx.publish('settingsChanged', { userId: user.id, turnedOff: turnedOffBy(updated) });
  }
  return updated;
}

export async function makeOperator(tx, contact) {
  const user = await findOrCreateUser(tx, { contact });
  if (user.restaurantId) {
    throw conflict('already_staff', "A restaurant's staff cannot be an operator");
  }
  return updateUser(tx, user, { role: 'operator' });
}
