import { EventEmitter } from 'node:events';
import { createLocks } from './locks.js';
import { loadMigrations, migrate } from './migrate.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

export { v7 as newId } from 'uuid';

export const openEngine = (config, log) =>
  config.databaseUrl
    ? openPostgres({ url: config.databaseUrl, poolSize: config.poolSize, log })
    : openSqlite({ file: config.sqliteFile, log });

/**
 * The database, whichever engine runs it. `events` tells this server what has been committed, by
 * itself or by another: whatever was published, `changed` for feeds, and `gap` when it may have
 * missed some.
 */
export async function openStore(config, log) {
  const engine = openEngine(config, log);
  const events = new EventEmitter();
  try {
    await migrate(engine, await loadMigrations());
    await engine.peers.listen((type, subject) => events.emit(type, subject));
  } catch (error) {
    await engine.close();
    throw error;
  }

  const lockFor = createLocks(engine);

  async function transaction(work) {
    const published = [];
    const changedFeeds = new Set();
    let committing = false;

    const scopeOn = (db) => ({
      db,
      lock: lockFor(db),

      /** For a thing that has no row to lock. */
      lockName: (name) => engine.lockName(db, name),

      /** Every server hears `subject` on commit. Only this one gets `detail`, to spare it a read. */
      publish: (type, subject, detail) => published.push({ type, subject, detail }),

      /** Tells open screens that these feeds have changed. */
      changed: (...feeds) => feeds.forEach((feed) => changedFeeds.add(feed)),
    });

    try {
      const result = await engine.transact(async (db) => {
        const value = await work(scopeOn(db));
        if (published.length > 0) engine.peers.announce({ db }, published);
        committing = true;
        return value;
      });
      for (const { type, subject, detail } of published) events.emit(type, subject, detail);
      for (const feed of changedFeeds) {
        events.emit('changed', feed);
        engine.peers.hint(feed);
      }
      return result;
    } catch (error) {
      // A commit whose answer was lost may have happened all the same.
      if (committing && published.length > 0) events.emit('gap');
      throw error;
    }
  }

  const { db, expressions, close } = engine;
  return { db, expressions, events, transaction, close };
}
