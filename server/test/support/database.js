import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import pg from 'pg';

/** The suite runs once on SQLite, and once with this pointing at a throwaway cluster. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

/** Test options for what takes several servers, which only PostgreSQL carries. */
export const onPostgres = { skip: !postgresUrl && 'runs on PostgreSQL' };

export async function queryPostgres(url, text) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** The settings of an empty database and data folder. Servers given the same ones share both. */
export async function freshStorage(clusterUrl = postgresUrl) {
  const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'binjari-')) };
  const name = `test_${randomBytes(8).toString('hex')}`;
  if (clusterUrl) {
    await queryPostgres(clusterUrl, `create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(clusterUrl), { pathname: name }).href;
  }
  return {
    env,
    async remove() {
      if (clusterUrl) await queryPostgres(clusterUrl, `drop database ${name} with (force)`);
      await rm(env.DATA_DIR, { recursive: true, force: true });
    },
  };
}

export async function tableNames({ ctx }) {
  const catalogue = ctx.config.databaseUrl
    ? sql`select tablename as name from pg_tables where schemaname = 'public'`
    : sql`select name from sqlite_schema where type = 'table'`;
  return (await catalogue.execute(ctx.db)).rows.map(({ name }) => name);
}
