// Some minutes for each engine, so it has a command of its own: `npm run soak`.
import { test } from 'node:test';
import { findPostgres, startPostgres } from '../../scripts/postgres.js';
import { killRepeatedly } from './support/crashes.js';

const KILLS = 100;
const CLAIM = `${KILLS} kills lose no answered write, and each fired alert is told once`;

test(`on SQLite, ${CLAIM}`, (t) => killRepeatedly(t, KILLS, null));

test('on PostgreSQL', { skip: !findPostgres() && 'PostgreSQL is not installed' }, async (t) => {
  const cluster = await startPostgres();
  t.after(cluster.stop);
  await t.test(CLAIM, (inner) => killRepeatedly(inner, KILLS, cluster.url));
});
