import { z } from 'zod';
import { id } from '#rules/inputs/fields.js';
import { queueSummary } from './queries.js';

/** Carries the queue itself, so that a change costs one read however many are waiting. */
export const queueFeedSource = {
  params: z.tuple([id]),
  async load(ctx, [restaurantId]) {
    const restaurant = await ctx.db
      .selectFrom('restaurants')
      .select(['id', 'status', 'waitlistOpen', 'avgSeatMinutes'])
      .where('id', '=', restaurantId)
      .where('status', '!=', 'pending')
      .executeTakeFirst();
    return restaurant && queueSummary(ctx, restaurant);
  },
};
