import { z } from 'zod';
import { invalidField } from '../errors.js';

const KEY_TYPES = { id: z.string().regex(/^[\w-]+$/), number: z.number(), instant: z.int() };

/** Reads a cursor back into the sort key that it was made from. `types` name the key's parts. */
export function keyOfCursor(cursor, types) {
  try {
    const key = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.tuple(types.map((type) => KEY_TYPES[type])).parse(key);
  } catch {
    throw invalidField('cursor', 'Use the nextCursor of the previous page');
  }
}

/** One page of a sorted query. `keyOf` gives a row's sort key, which becomes the cursor. */
export const pageOf = async (query, limit, keyOf) =>
  firstPage(await query.limit(limit + 1).execute(), limit, keyOf);

/** The same, for rows that have been read already. */
export function firstPage(rows, limit, keyOf) {
  const items = rows.slice(0, limit);
  const nextKey = rows.length > limit && JSON.stringify(keyOf(items.at(-1)));
  return { items, nextCursor: nextKey ? Buffer.from(nextKey).toString('base64url') : null };
}
