import { area, searchInput } from '#rules/inputs/search.js';
import { listOf } from '../../http/replies.js';
import { restaurantCard } from '../restaurants/replies.js';
import * as replies from './replies.js';
import { restaurantsAround, searchRestaurants } from './service.js';

export const routes = [
  {
    call: 'GET /restaurants',
    summary: 'Live restaurants that have every word and pass every filter, most relevant first',
    query: searchInput,
    replies: { 200: replies.results },
    handle: (ctx, { query }) => searchRestaurants(ctx, query),
  },
  {
    call: 'GET /areas/:area/restaurants',
    summary: 'The best rated restaurants in and around a square of about 3 km',
    params: { area },
    replies: { 200: listOf(restaurantCard) },
    handle: (ctx, { params }) => restaurantsAround(ctx, params.area),
  },
];
