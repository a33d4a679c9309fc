import { newId } from '../../src/db/store.js';
import { toRow } from '../../src/db/values.js';
import { reindexRestaurant } from '../../src/features/search/service.js';
import { RESTAURANT } from './server.js';

/** Live restaurants with no staff, which is quicker than signing each up. They get their `id`. */
export const addListed = (server, profiles) =>
  server.ctx.transaction(async (tx) => {
    const added = [];
    for (const { programs = [], ...profile } of profiles) {
      const row = { ...RESTAURANT, id: newId(), status: 'live', createdAt: tx.now(), ...profile };
      await tx.db.insertInto('restaurants').values(toRow(row)).execute();
      for (const name of programs) {
        const program = { id: newId(), restaurantId: row.id, name, priceKrw: 1, description: '' };
        await tx.db.insertInto('programs').values(program).execute();
      }
      await reindexRestaurant(tx, row.id);
      added.push({ ...row, programs });
    }
    return added;
  });

export function searchPath(search) {
  const given = Object.entries(search).filter(([, value]) => value !== undefined);
  return `/restaurants?${new URLSearchParams(given)}`;
}

/** The items of every page. */
export async function searchAll(diner, search) {
  const items = [];
  let cursor;
  do {
    const page = await diner.get(searchPath({ ...search, cursor }));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
