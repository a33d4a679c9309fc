import { z } from 'zod';
import { paging } from '#rules/inputs/fields.js';
import { listOf } from '../../http/replies.js';
import { restaurantCard } from '../restaurants/replies.js';
import { listRestaurants } from './service.js';

export const routes = [
  {
    call: 'GET /restaurants',
    summary: 'Live restaurants, best rated first',
    query: z.object(paging),
    replies: { 200: listOf(restaurantCard) },
    handle: (ctx, { query }) => listRestaurants(ctx, query),
  },
];
