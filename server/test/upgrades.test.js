import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfig } from '../src/config.js';
import { loadMigrations, migrate } from '../src/db/migrate.js';
import { openEngine } from '../src/db/store.js';
import { freshStorage } from './support/database.js';
import { RESTAURANT, startServer } from './support/server.js';

/** Storage with the migrations up to `last`, holding these rows of each table. */
async function olderStorage(last, tables) {
  const storage = await freshStorage();
  const engine = openEngine(loadConfig(storage.env), console);
  const migrations = Object.entries(await loadMigrations());
  await migrate(engine, Object.fromEntries(migrations.filter(([name]) => parseInt(name) <= last)));
  await engine.transact(async (db) => {
    for (const [table, rows] of Object.entries(tables)) {
      await db.insertInto(table).values(rows).execute();
    }
  });
  await engine.close();
  return storage;
}

test("a database of 1.0.0 opens, and its restaurants are found by today's words", async (t) => {
  const listed = (id, purposes, words) => ({
    restaurant: { ...RESTAURANT, id, status: 'live', purposes, createdAt: 0 },
    listing: {
      id,
      ratingAvg: 0,
      cuisine: 'sushi',
      priceBand: 3,
      tableTypes: '[]',
      area: '',
      name: id,
      words,
    },
  });
  const places = [
    listed('one', '["family"]', 'family 가족 모임'),
    listed('two', '["date"]', 'date 데이트'),
  ];
  const storage = await olderStorage(8, {
    restaurants: places.map(({ restaurant }) => restaurant),
    listings: places.map(({ listing }) => listing),
  });

  const diner = await (await startServer(t, { storage })).diner();
  const found = async (q) => (await diner.get(`/restaurants?q=${q}`)).items.map(({ id }) => id);
  assert.deepEqual(await found('가족모임'), ['one']);
  assert.deepEqual(await found('가족 모임'), ['one']);
  assert.deepEqual(await found('데이트'), ['two']);
});
