import { z } from 'zod';
import { date, id } from '#rules/inputs/fields.js';
import { slot } from './replies.js';
import { slotGrid } from './service.js';

const grid = z.array(slot);

/** Carries the grid itself, so that a thousand open screens cost one read between them. */
export const slotsFeedSource = {
  params: z.tuple([id, date]),
  load: async (ctx, [restaurantId, day]) => grid.parse(await slotGrid(ctx, restaurantId, day)),
};
