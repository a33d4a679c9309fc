import { PostgresAdapter, PostgresQueryCompiler, sql } from 'kysely';
import pg from 'pg';
import { postgresPeers } from './postgresPeers.js';
import { queryBuilder } from './queryBuilder.js';

const dialect = { Adapter: PostgresAdapter, Compiler: PostgresQueryCompiler };
const MAX_PREPARED = 500;

// Instants and counts fit a double, and SQLite gives them as numbers too.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// Statements that are started together leave in one write, which costs more than running them.
function send(client, query) {
  const stream = client.connection?.stream;
  stream?.cork();
  process.nextTick(() => stream?.uncork());
  return client.query(query);
}

/** One connection's statements. `finish` sends the last, and throws the first failure not yet heard. */
function sessionOn(execute) {
  const unanswered = [];
  function enqueue(text, values) {
    unanswered.push(
      execute(text, values).then(
        () => null,
        (error) => error,
      ),
    );
  }
  async function finish(text) {
    enqueue(text);
    const failure = (await Promise.all(unanswered.splice(0))).find(Boolean);
    if (failure) throw failure;
  }
  return { db: queryBuilder(dialect, execute, enqueue), enqueue, finish };
}

export function openPostgres({ url, poolSize, log }) {
  const connection = {
    connectionString: url,
    application_name: 'binjari',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // The system would wait two hours to find that an idle connection has died.
    keepAliveInitialDelayMillis: 10_000,
    types,
  };
  const pool = new pg.Pool({
    ...connection,
    max: poolSize,
    pipeline: true,
    idleTimeoutMillis: 10 * 60_000,
    // A server that hangs mid-transaction must not hold a restaurant's lock for ever.
    idle_in_transaction_session_timeout: 30_000,
  });
  pool.on('error', (error) => log.warn({ err: error }, 'idle database connection lost'));
  // A busy connection's failure reaches its query; unheard here, it would end the process too.
  pool.on('connect', (client) => client.on('error', () => {}));

  const names = new Map();
  function nameOf(text) {
    if (!names.has(text) && names.size < MAX_PREPARED) names.set(text, `s${names.size}`);
    return names.get(text);
  }

  const executeOn =
    (client) =>
    async (text, values = []) => {
      const name = values.length > 0 ? nameOf(text) : undefined;
      const { rows, rowCount } = await send(client, { name, text, values });
      return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
    };

  const sessions = new WeakMap();
  pool.on('connect', (client) => sessions.set(client, sessionOn(executeOn(client))));

  async function transact(work) {
    const client = await pool.connect();
    const { db, enqueue, finish } = sessions.get(client);
    let broken;
    try {
      enqueue('begin');
      const result = await work(db);
      await finish('commit');
      return result;
    } catch (error) {
      // A queued statement that failed is the cause: all after it fail only for its sake.
      throw await finish('rollback').then(
        () => error,
        (cause) => (broken = cause),
      );
    } finally {
      client.release(broken);
    }
  }

  const peers = postgresPeers({ connection, log });
  return {
    db: queryBuilder(dialect, executeOn(pool)),
    transact,
    // "No key" lets other transactions keep inserting rows that refer to the locked one.
    locking: (query) => query.forNoKeyUpdate(),
    lockName: (db, name) =>
      sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db),

    expressions: {
      oneOf: (column, values) => sql`${sql.ref(column)} = any(${values})`,
      // A third quicker than LIKE here, which is the quicker one on SQLite.
      contains: (column, text) => sql`strpos(${sql.ref(column)}, ${text}) > 0`,
      entriesOf: (json) => sql`json_each_text(${json})`,
    },
    ddl: {
      // Byte order, as in SQLite: ids sort the same everywhere, and compare faster.
      key: sql`text collate "C"`,
      keyedTableEnd: sql``,
      // With room left in its page, a row is updated without touching any index.
      updatedTableEnd: sql`with (fillfactor = 40)`,
    },

    peers,
    async close() {
      await peers.close();
      await pool.end();
    },
  };
}
