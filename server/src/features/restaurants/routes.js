import { z } from 'zod';
import { paging } from '#rules/inputs/fields.js';
import { restaurantInput } from '#rules/inputs/restaurant.js';
import { listOf } from '../../http/replies.js';
import * as replies from './replies.js';
import { listRestaurants, restaurantPage, submitRestaurant } from './service.js';

export const routes = [
  {
    call: 'POST /restaurants',
    summary: 'Submit a restaurant for approval and become its staff',
    body: restaurantInput,
    replies: { 201: replies.restaurantPage },
    write: (tx, { user, body }) => submitRestaurant(tx, user, body),
  },
  {
    call: 'GET /restaurants',
    summary: 'Live restaurants, best rated first',
    query: z.object(paging),
    replies: { 200: listOf(replies.restaurantCard) },
    handle: (ctx, { query }) => listRestaurants(ctx, query),
  },
  {
    call: 'GET /restaurants/:id',
    summary: "A restaurant's page",
    replies: { 200: replies.restaurantPage },
    handle: (ctx, { user, params }) => restaurantPage(ctx, user, params.id),
  },
];
