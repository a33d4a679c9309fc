import { sql } from 'kysely';

// SQLite has one writer, so a backlog goes in pieces that hold up no booking.
const ROWS_AT_ONCE = 200;

/** Deletes some of the rows that meet `condition`, and says whether there were any. */
export async function deleteSome(tx, table, key, condition) {
  const rows = tx.db
    .selectFrom(table)
    .select(key)
    .where(...condition)
    .limit(ROWS_AT_ONCE);
  const { numDeletedRows } = await tx.db
    .deleteFrom(table)
    .where(sql`(${sql.join(key.map(sql.ref))}) in ${rows}`)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
