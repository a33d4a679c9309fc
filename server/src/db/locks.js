import { prepared } from './queryBuilder.js';

// Locks are taken in this order, so no two transactions can wait for each other.
const LOCKABLE = {
  users: (rows) => rows.selectAll(),
  restaurants: (rows) => rows.select(['id', 'name', 'region', 'address', 'status', 'waitlistOpen']),
};
const ORDER = Object.keys(LOCKABLE);

/**
 * Gives each transaction its `lock(table, ids)`, which holds those rows until the transaction ends
 * and returns them as they now are. Several rows of one table must be locked in one call.
 */
export function createLocks(engine) {
  const rowsOf = (db, table) => engine.locking(LOCKABLE[table](db.selectFrom(table)));
  const lockOne = ORDER.map((table) =>
    prepared(({ db }, $) => rowsOf(db, table).where('id', '=', $.id)),
  );

  return function lockFor(db) {
    let reached = 0;
    return (table, ids) => {
      const rank = ORDER.indexOf(table);
      if (rank < reached) throw new Error(`Locked ${table} out of order`);
      reached = rank;
      if (ids.length === 1) return lockOne[rank]({ db }, { id: ids[0] });
      return rowsOf(db, table).where(engine.expressions.oneOf('id', ids)).orderBy('id').execute();
    };
  };
}
