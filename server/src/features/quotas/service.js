import { koreaDate } from '#rules/koreaTime.js';
import { deleteSome } from '../../db/deleteSome.js';

// Daily allowances. They are counted in the database, so they hold across servers and restarts.

export const ALL_TEXTS = 'texts';

/** Uses one of today's `limit`, if one is left. */
export async function takeFromQuota(tx, name, limit) {
  const taken = await tx.db
    .insertInto('quotas')
    .values({ name, date: koreaDate(tx.now()), used: 1 })
    .onConflict((row) =>
      row
        .columns(['name', 'date'])
        .doUpdateSet((eb) => ({ used: eb('quotas.used', '+', 1) }))
        .where('quotas.used', '<', limit),
    )
    .returning('used')
    .executeTakeFirst();
  return Boolean(taken);
}

export const returnToQuota = (tx, name) =>
  tx.db
    .updateTable('quotas')
    .set((eb) => ({ used: eb('used', '-', 1) }))
    .where('name', '=', name)
    .where('date', '=', koreaDate(tx.now()))
    .where('used', '>', 0)
    .execute();

export const pruneQuotas = (tx) =>
  deleteSome(tx, 'quotas', ['date', 'name'], ['date', '<', koreaDate(tx.now())]);
