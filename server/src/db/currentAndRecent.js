import { sql } from 'kysely';
import { prepared } from './queryBuilder.js';

const RECENTLY_ENDED = 50;

/**
 * A prepared read of one kind of plan of the user `$.userId`, newest first: all that are `current`,
 * and the latest of the rest. `describe` gives the `rows`, and `since`, the condition that leaves
 * out old history. It is one statement, so a plan that ends meanwhile is listed once.
 */
export const currentAndRecent = (table, describe) =>
  prepared((ctx, $) => {
    const { rows, since, current } = describe(ctx, $);
    const id = sql.ref(`${table}.id`);
    const plans = rows.where(`${table}.userId`, '=', $.userId).where(since).orderBy(id, 'desc');
    const ended = plans
      .clearSelect()
      .select(`${table}.id`)
      .where(sql`not (${current})`)
      .limit(sql.lit(RECENTLY_ENDED));
    return plans.where(sql`((${current}) or ${id} in ${ended})`);
  });
