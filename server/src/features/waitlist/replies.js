import { z } from 'zod';
import { ENTRY_STATES } from '#rules/waitlist.js';
import { id, instant, listOf } from '../../http/replies.js';
import { restaurantName } from '../restaurants/replies.js';

export const waitlistEntry = z.object({
  id,
  userId: id,
  restaurantId: id,
  partySize: z.int(),
  seating: z.string().nullable(),
  seq: z.number(),
  state: z.enum(ENTRY_STATES),
  postponeCount: z.int(),
  joinedAt: instant,
  calledAt: instant.nullable(),
  cancelledBy: z.enum(['diner', 'restaurant', 'clock']).nullable(),
  position: z.int().nullable().describe('The waiting parties ahead; null unless waiting'),
  estimateMinutes: z.int().nullable(),
  restaurant: restaurantName.extend({ address: z.string() }),
});

export const queue = z.object({
  open: z.boolean(),
  avgSeatMinutes: z.int(),
  waiting: z.array(z.number()).describe('The seq of each waiting entry, in order'),
});

export const hostsList = listOf(waitlistEntry.extend({ nickname: z.string().nullable() })).extend({
  now: instant.describe("The server's clock, which decides when a party may be skipped"),
});
