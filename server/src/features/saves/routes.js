import { listOf } from '../../http/replies.js';
import { restaurantPage } from '../restaurants/replies.js';
import { savedPages, saveRestaurant, unsaveRestaurant } from './service.js';

export const routes = [
  {
    call: 'GET /me/saves',
    summary: 'The pages of your saved restaurants, last saved first',
    replies: { 200: listOf(restaurantPage) },
    handle: async (ctx, { user }) => ({ items: await savedPages(ctx, user.id) }),
  },
  {
    call: 'PUT /me/saves/:id',
    summary: 'Save a restaurant',
    write: (tx, { user, params }) => saveRestaurant(tx, user, params.id),
  },
  {
    call: 'DELETE /me/saves/:id',
    summary: 'Remove a restaurant from your saved ones',
    write: (tx, { user, params }) => unsaveRestaurant(tx, user.id, params.id),
  },
];
