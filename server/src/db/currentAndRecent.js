import { sql } from 'kysely';

const RECENTLY_ENDED = 50;

/**
 * A user's plans of one kind, newest first: all that are `current`, and the latest of the rest.
 * `since` is the condition that leaves out old history. It is one statement, so a plan that ends
 * meanwhile is listed once.
 */
export function currentAndRecent(query, table, { since, current }) {
  const id = sql.ref(`${table}.id`);
  const plans = query.where(since).orderBy(id, 'desc');
  const ended = plans
    .clearSelect()
    .select(`${table}.id`)
    .where(sql`not (${current})`)
    .limit(RECENTLY_ENDED);
  return plans.where(sql`((${current}) or ${id} in ${ended})`).execute();
}
