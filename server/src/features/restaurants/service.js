import { newId } from '../../db/store.js';
import { toRow } from '../../db/values.js';
import { conflict, notFound } from '../../errors.js';
import { updateUser } from '../accounts/service.js';
import { swapPhotos } from '../photos/service.js';

/** Whatever changes a restaurant's seats, alerts or queue takes this lock first. */
export async function lockRestaurant(tx, id) {
  const [restaurant] = await tx.lock('restaurants', [id]);
  if (!restaurant) throw notFound('restaurant');
  return restaurant;
}

/** The same, for making a new plan, which only a live restaurant takes. */
export async function lockLiveRestaurant(tx, id) {
  const restaurant = await lockRestaurant(tx, id);
  if (restaurant.status === 'pending') throw notFound('restaurant');
  if (restaurant.status !== 'live') {
    throw conflict('restaurant_unavailable', 'This restaurant is not taking guests');
  }
  return restaurant;
}

/** The columns that `cardOf` needs. */
export const CARD_COLUMNS = 'id name region cuisine priceBand ratingAvg reviewCount lat lng photos'
  .split(' ')
  .map((column) => `restaurants.${column}`);

/** A restaurant's row as lists show it, with its first photo. */
export const cardOf = ({ photos, ...row }) => ({ ...row, photo: JSON.parse(photos)[0] ?? null });

/** Diners see live restaurants only. */
export async function visibleRestaurant(ctx, user, id) {
  const restaurant = await ctx.db
    .selectFrom('restaurants')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const isInsider = user.restaurantId === id || user.role === 'operator';
  if (!restaurant || (restaurant.status !== 'live' && !isInsider)) throw notFound('restaurant');
  return restaurant;
}

export const programsOf = (ctx, id) =>
  ctx.db
    .selectFrom('programs')
    .selectAll()
    .where('restaurantId', '=', id)
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .execute();

export async function restaurantPage(ctx, user, id) {
  const restaurant = await visibleRestaurant(ctx, user, id);
  return { ...restaurant, programs: await programsOf(ctx, id) };
}

export async function submitRestaurant(tx, user, profile) {
  if (user.role === 'operator') {
    throw conflict('operator_cannot_own', 'An operator cannot list a restaurant');
  }
  if (user.restaurantId) throw conflict('already_staff', 'You already have a restaurant');

  await swapPhotos(tx, user, { to: profile.photos });
  const id = newId();
  await tx.db
    .insertInto('restaurants')
    .values(toRow({ ...profile, id, status: 'pending', createdAt: tx.now() }))
    .execute();
  const staff = await updateUser(tx, user, { role: 'staff', restaurantId: id });
  return restaurantPage(tx, staff, id);
}
