import Database from 'better-sqlite3';
import { sql, SqliteAdapter, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { SetupError } from '../errors.js';
import { groupCommit } from './groupCommit.js';
import { queryBuilder } from './queryBuilder.js';

const dialect = { Adapter: SqliteAdapter, Compiler: SqliteQueryCompiler };

// A checkpoint holds up the commit that sets it off, so it waits for a lull unless the log gets this long.
const MOST_LOGGED_PAGES = 8000;

// From version 12, npm leaves a native module unbuilt unless it is told to build it.
function requireNativeModule() {
  try {
    new Database(':memory:').close();
  } catch ({ message }) {
    throw new SetupError(
      `${message}\nSQLite is not built for this Node. Install Binjari again, and let npm run ` +
        'the install script of better-sqlite3, as docs/server.md shows.',
    );
  }
}

function connect(file, pragmas) {
  const database = new Database(file);
  for (const pragma of ['cache_size = -32000', 'temp_store = memory', ...pragmas]) {
    database.pragma(pragma);
  }
  const statements = new LRUCache({ max: 500, memoMethod: (text) => database.prepare(text) });
  function execute(text, values = []) {
    const statement = statements.memo(text);
    const parameters = values.map((each) => (Array.isArray(each) ? JSON.stringify(each) : each));
    return statement.reader
      ? { rows: statement.all(parameters) }
      : { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }
  return { database, execute, db: queryBuilder(dialect, execute) };
}

/** One server, one writer: a transaction excludes every other, so locks have nothing to add. */
export function openSqlite({ file, log }) {
  requireNativeModule();
  const writer = connect(file, [
    'journal_mode = wal',
    'synchronous = full',
    'foreign_keys = on',
    `wal_autocheckpoint = ${MOST_LOGGED_PAGES}`,
  ]);
  // Reads have a connection of their own, so they never see a write that may still roll back.
  const reader = connect(file, ['query_only = on']);
  const commits = groupCommit({
    run: writer.execute,
    abort: () => writer.database.inTransaction && writer.execute('rollback'),
    onLull() {
      try {
        writer.database.pragma('wal_checkpoint(passive)');
      } catch (error) {
        log.warn({ err: error }, 'a checkpoint failed');
      }
    },
  });

  return {
    db: reader.db,
    transact: (work) => commits.transact(() => work(writer.db)),
    locking: (query) => query,
    lockName: async () => {},

    expressions: {
      oneOf: (column, values) =>
        sql`${sql.ref(column)} in (select value from json_each(${values}))`,
      contains: (column, text) =>
        sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
      entriesOf: (json) => sql`json_each(${json})`,
    },
    ddl: { key: sql`text`, keyedTableEnd: sql`without rowid`, updatedTableEnd: sql`` },

    peers: { listen: async () => {}, announce: () => {}, hint: () => {} },
    async close() {
      await commits.close();
      reader.database.close();
      writer.database.close();
    },
  };
}

/** One snapshot of the database, taken without holding up a server that is writing to it. */
export function copySqlite(file, target) {
  const database = new Database(file, { fileMustExist: true });
  try {
    database.prepare('vacuum into ?').run(target);
  } finally {
    database.close();
  }
}
