import { DummyDriver, Kysely } from 'kysely';

const connections = new WeakMap();

/**
 * A Kysely handle that runs its statements through `execute`. The engines manage connections and
 * transactions themselves, since Kysely's drivers can neither group commits nor reuse statements.
 */
export function queryBuilder(dialect, execute) {
  const connection = { executeQuery: async (query) => execute(query.sql, query.parameters) };
  const driver = Object.assign(new DummyDriver(), { acquireConnection: async () => connection });
  const db = new Kysely({
    dialect: {
      createAdapter: () => new dialect.Adapter(),
      createQueryCompiler: () => new dialect.Compiler(),
      createDriver: () => driver,
    },
  });
  connections.set(db, { dialect, execute });
  return db;
}

class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

const placeholders = new Proxy({}, { get: (_target, name) => new Placeholder(name) });

/**
 * For the busiest queries, where building the SQL costs more than running it. `build(ctx, $)` runs
 * once, with `$.name` standing for each value. The result is `(ctx, values) => rows`.
 */
export function prepared(build) {
  const compiled = new Map();
  return async (ctx, values) => {
    const { dialect, execute } = connections.get(ctx.db);
    if (!compiled.has(dialect)) compiled.set(dialect, build(ctx, placeholders).compile());
    const { sql, parameters } = compiled.get(dialect);
    const bound = parameters.map((each) =>
      each instanceof Placeholder ? values[each.name] : each,
    );
    return (await execute(sql, bound)).rows;
  };
}

/** Placeholders for the columns of a row to insert. */
export const rowOf = ($, columns) => Object.fromEntries(columns.map((name) => [name, $[name]]));
