import { DummyDriver, Kysely } from 'kysely';

/**
 * A Kysely handle that runs its statements through `execute`. The engines manage connections and
 * transactions themselves, since Kysely's drivers can neither group commits nor reuse statements.
 */
export function queryBuilder({ Adapter, Compiler }, execute) {
  const connection = { executeQuery: async (query) => execute(query.sql, query.parameters) };
  const driver = Object.assign(new DummyDriver(), { acquireConnection: async () => connection });
  return new Kysely({
    dialect: {
      createAdapter: () => new Adapter(),
      createQueryCompiler: () => new Compiler(),
      createDriver: () => driver,
    },
  });
}
