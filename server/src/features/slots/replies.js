import { z } from 'zod';
import { id, instant } from '../../http/replies.js';

export const slot = z.object({
  id,
  restaurantId: id,
  start: instant,
  capacitySeats: z.int(),
  bookedSeats: z.int(),
  tableType: z.string(),
});

/** How many diners a change has just told about a seat. */
export const alerted = z.int();
