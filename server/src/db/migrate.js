import { readdir } from 'node:fs/promises';
import { SetupError } from '../errors.js';

const folder = new URL('./migrations/', import.meta.url);

/** Each migration's `up`, by name and in order. */
export async function loadMigrations() {
  const migrations = {};
  for (const file of (await readdir(folder)).sort()) {
    migrations[file.replace(/\.js$/, '')] = (await import(new URL(file, folder))).up;
  }
  return migrations;
}

/** Applies every missing migration in one transaction, which other starting servers wait for. */
export async function migrate(engine, migrations) {
  const known = Object.keys(migrations);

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
      await migrations[name](db, engine.ddl);
      await db.insertInto('migrations').values({ name }).execute();
    }
  });
}
