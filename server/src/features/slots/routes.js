import { z } from 'zod';
import { date } from '#rules/inputs/fields.js';
import { listOf } from '../../http/replies.js';
import { visibleRestaurant } from '../restaurants/service.js';
import * as replies from './replies.js';
import { slotGrid } from './service.js';

export const routes = [
  {
    call: 'GET /restaurants/:id/slots',
    summary: "A Korean day's bookable slots, full or not",
    query: z.object({ date }),
    replies: { 200: listOf(replies.slot) },
    async handle(ctx, { user, params, query }) {
      const items = await slotGrid(ctx, params.id, query.date);
      // A grid with slots in it proves that the restaurant is live.
      if (items.length === 0) await visibleRestaurant(ctx, user, params.id);
      return { items };
    },
  },
];
