import * as replies from '../restaurants/replies.js';
import { restaurantPage } from '../restaurants/service.js';
import { setRestaurantStatus } from './service.js';

export const routes = [
  {
    call: 'POST /restaurants/:id/approve',
    summary: 'Make a restaurant live',
    access: 'operator',
    replies: { 200: replies.restaurantPage },
    async write(tx, { user, params }) {
      await setRestaurantStatus(tx, params.id, 'live');
      return restaurantPage(tx, user, params.id);
    },
  },
];
