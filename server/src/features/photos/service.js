import { randomUUID } from 'node:crypto';
import { DAY } from '#rules/koreaTime.js';
import { PHOTO_LIMITS, photoIdOf } from '#rules/photos.js';
import { invalidField, Refusal } from '../../errors.js';
import { takeFromQuota } from '../quotas/service.js';

// Long enough for a form that was left open overnight.
const UNUSED_KEPT = 2 * DAY;

/** Counts an upload and gives its id. The row comes before the files, so no file is ever lost. */
export async function admitUpload(tx, user) {
  if (!(await takeFromQuota(tx, `photos:${user.id}`, PHOTO_LIMITS.perDay))) {
    throw new Refusal(429, 'photo_limit', `You can upload ${PHOTO_LIMITS.perDay} photos a day`);
  }
  const id = randomUUID();
  await tx.db.insertInto('photos').values({ id, userId: user.id, touchedAt: tx.now() }).execute();
  return id;
}

const countUses = (tx, urls, change) =>
  tx.db
    .updateTable('photos')
    .set((eb) => ({ uses: eb('uses', '+', change), touchedAt: tx.now() }))
    .where(tx.oneOf('id', urls.map(photoIdOf)));

const without = (urls, others) => [...new Set(urls)].filter((url) => url && !others.includes(url));

/**
 * Records that something which showed the photos `from` now shows `to`; empty entries are ignored.
 * Only the user's own uploads may be added, and a refusal names `field`.
 */
export async function swapPhotos(tx, user, { from = [], to = [], field = 'photos' }) {
  const [added, removed] = [without(to, from), without(from, to)];
  if (added.length > 0) {
    const own = await countUses(tx, added, 1)
      .where('userId', '=', user.id)
      .returning('id')
      .execute();
    if (own.length < added.length) {
      throw invalidField(field, 'Upload each photo first, from this account', 'unknown_photo');
    }
  }
  if (removed.length > 0) await countUses(tx, removed, -1).where('uses', '>', 0).execute();
}

const disownUnused = (tx) =>
  tx.db.updateTable('photos').set({ userId: null }).where('uses', '=', 0);

/** Gives up at once whatever the user uploaded that nothing shows. */
export const discardPhotosOf = (tx, userId) =>
  disownUnused(tx).where('userId', '=', userId).execute();

/** Deletes the uploads that nothing shows. They are disowned first, so none is attached meanwhile. */
export async function prunePhotos(ctx, signal) {
  const disowned = await ctx.transaction(async (tx) => {
    await disownUnused(tx)
      .where('touchedAt', '<=', tx.now() - UNUSED_KEPT)
      .execute();
    return tx.db
      .selectFrom('photos')
      .select('id')
      .where('uses', '=', 0)
      .where('userId', 'is', null)
      .execute();
  });
  for (const { id } of disowned) {
    if (signal.aborted) return;
    await ctx.photos.remove(id);
    await ctx.transaction((tx) => tx.db.deleteFrom('photos').where('id', '=', id).execute());
  }
}
