import { readdir } from 'node:fs/promises';
import { SetupError } from '../errors.js';

const folder = new URL('./migrations/', import.meta.url);

/** Applies every missing migration in one transaction, which other starting servers wait for. */
export async function migrate(engine) {
  const known = (await readdir(folder)).map((file) => file.replace(/\.js$/, '')).sort();

  await engine.transact(async (db) => {
    await engine.lockName(db, 'migrations');
    await db.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    const rows = await db.selectFrom('migrations').select('name').execute();
    const applied = rows.map(({ name }) => name);

    const unknown = applied.filter((name) => !known.includes(name));
    if (unknown.length > 0) {
      throw new SetupError(
        `This database is from a newer Binjari (it has ${unknown.join(', ')}). Upgrade this server.`,
      );
    }

    for (const name of known.filter((each) => !applied.includes(each))) {
      const { up } = await import(new URL(`${name}.js`, folder));
      await up(db, engine.ddl);
      await db.insertInto('migrations').values({ name }).execute();
    }
  });
}
