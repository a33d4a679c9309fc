import { DummyDriver, Kysely } from 'kysely';

const connections = new WeakMap();

/**
 * A Kysely handle that runs its statements through `execute`. The engines manage connections and
 * transactions themselves, since Kysely's drivers can neither group commits nor reuse statements.
 * An engine whose `execute` has to be waited for gives an `enqueue` that does not.
 */
export function queryBuilder(dialect, execute, enqueue = execute) {
  const connection = { executeQuery: async (query) => execute(query.sql, query.parameters) };
  const driver = Object.assign(new DummyDriver(), { acquireConnection: async () => connection });
  const db = new Kysely({
    dialect: {
      createAdapter: () => new dialect.Adapter(),
      createQueryCompiler: () => new dialect.Compiler(),
      createDriver: () => driver,
    },
  });
  connections.set(db, { dialect, execute, enqueue });
  return db;
}

class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

const placeholders = new Proxy({}, { get: (_target, name) => new Placeholder(name) });

function compiledOnce(build, method) {
  const compiled = new Map();
  return (ctx, values) => {
    const { dialect, [method]: run } = connections.get(ctx.db);
    if (!compiled.has(dialect)) compiled.set(dialect, build(ctx, placeholders).compile(ctx.db));
    const { sql, parameters } = compiled.get(dialect);
    const bound = parameters.map((each) =>
      each instanceof Placeholder ? values[each.name] : each,
    );
    return run(sql, bound);
  };
}

/**
 * For the busiest queries, where building the SQL costs more than running it. `build(ctx, $)` runs
 * once, with `$.name` standing for each value. The result is `(ctx, values) => rows`.
 * Such statements run in the order that they are started, so in one `Promise.all` a lock that is
 * listed first is held for the rest, and PostgreSQL is asked once.
 */
export function prepared(build) {
  const execute = compiledOnce(build, 'execute');
  return async (ctx, values) => (await execute(ctx, values)).rows;
}

/** The same for a write, giving how many rows it changed. */
export function counted(build) {
  const execute = compiledOnce(build, 'execute');
  return async (tx, values) => Number((await execute(tx, values)).numAffectedRows);
}

/**
 * The same for a write whose result nobody needs, so there is nothing to wait for. It runs before
 * any later statement, and if it fails so does the transaction. That saves PostgreSQL a round trip.
 */
export const queued = (build) => compiledOnce(build, 'enqueue');

/** Placeholders for the columns of a row to insert. */
export const rowOf = ($, columns) => Object.fromEntries(columns.map((name) => [name, $[name]]));
