import { restaurantInput } from '#rules/inputs/restaurant.js';
import * as replies from './replies.js';
import { restaurantPage, submitRestaurant } from './service.js';

export const routes = [
  {
    call: 'POST /restaurants',
    summary: 'Submit a restaurant for approval and become its staff',
    body: restaurantInput,
    replies: { 201: replies.restaurantPage },
    write: (tx, { user, body }) => submitRestaurant(tx, user, body),
  },
  {
    call: 'GET /restaurants/:id',
    summary: "A restaurant's page",
    replies: { 200: replies.restaurantPage },
    handle: (ctx, { user, params }) => restaurantPage(ctx, user, params.id),
  },
];
