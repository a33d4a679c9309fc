import { z } from 'zod';
import { BOOKING_STATES } from '#rules/states.js';
import { id, instant } from '../../http/replies.js';
import { restaurantName } from '../restaurants/replies.js';

export const booking = z.object({
  id,
  userId: id,
  restaurantId: id,
  slotId: id,
  partySize: z.int(),
  state: z.enum(BOOKING_STATES),
  createdAt: instant,
  cancelledAt: instant.nullable(),
  cancelledBy: z.enum(['diner', 'restaurant']).nullable(),
  start: instant,
  tableType: z.string(),
  restaurant: restaurantName.extend({ address: z.string() }),
});
