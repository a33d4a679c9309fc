import { z } from 'zod';
import { id } from '#rules/inputs/fields.js';

/** Tells a restaurant's staff that something on their screens has changed. */
export const deskFeedSource = {
  params: z.tuple([id]),
  allows: (user, [restaurantId]) => user.restaurantId === restaurantId,
};
