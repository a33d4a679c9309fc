import { COLLECTION_LIMITS } from '#rules/restaurants.js';
import { newId } from '../../db/store.js';
import { toRow } from '../../db/values.js';
import { conflict, invalidField, notFound } from '../../errors.js';
import { CARD_COLUMNS, cardOf } from '../restaurants/service.js';

async function cardsById(ctx, ids) {
  if (ids.length === 0) return new Map();
  const rows = await ctx.db
    .selectFrom('restaurants')
    .select([...CARD_COLUMNS, 'status'])
    .where(ctx.oneOf('id', ids))
    .execute();
  return new Map(rows.map((row) => [row.id, cardOf(row)]));
}

const withRestaurants = (collection, cards) => ({
  ...collection,
  restaurants: collection.restaurantIds.map((id) => cards.get(id)),
});

/** Oldest first, each with all its restaurants in the operator's order. */
export async function allCollections(ctx) {
  const rows = await ctx.db.selectFrom('collections').selectAll().orderBy('id').execute();
  const collections = rows.map((row) => ({ ...row, restaurantIds: JSON.parse(row.restaurantIds) }));
  const ids = collections.flatMap(({ restaurantIds }) => restaurantIds);
  const cards = await cardsById(ctx, ids);
  return collections.map((collection) => withRestaurants(collection, cards));
}

/** What diners see: live restaurants only, and no collection that is left empty. */
export async function liveCollections(ctx) {
  return (await allCollections(ctx)).flatMap((collection) => {
    const restaurants = collection.restaurants.filter(({ status }) => status === 'live');
    const restaurantIds = restaurants.map(({ id }) => id);
    return restaurants.length > 0 ? [{ ...collection, restaurants, restaurantIds }] : [];
  });
}

async function withKnownRestaurants(tx, collection) {
  const cards = await cardsById(tx, collection.restaurantIds);
  if (cards.size < collection.restaurantIds.length) {
    throw invalidField('restaurantIds', 'No such restaurant');
  }
  return withRestaurants(collection, cards);
}

export async function addCollection(tx, input) {
  const most = COLLECTION_LIMITS.collections;
  await tx.lockName('collections');
  if ((await tx.db.selectFrom('collections').select('id').execute()).length >= most) {
    throw conflict('collection_limit', `There can be at most ${most} collections`);
  }
  const collection = { ...input, id: newId() };
  await tx.db.insertInto('collections').values(toRow(collection)).execute();
  return withKnownRestaurants(tx, collection);
}

export async function replaceCollection(tx, id, input) {
  await tx.db
    .updateTable('collections')
    .set(toRow(input))
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('collection'));
  return withKnownRestaurants(tx, { ...input, id });
}

export const removeCollection = (tx, id) =>
  tx.db.deleteFrom('collections').where('id', '=', id).execute();
