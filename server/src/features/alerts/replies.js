import { z } from 'zod';
import { ALERT_STATES, SEAT_STATES } from '#rules/states.js';
import { id, instant } from '../../http/replies.js';
import { restaurantName } from '../restaurants/replies.js';
import { slot } from '../slots/replies.js';

export const alert = z.object({
  id,
  userId: id,
  restaurantId: id,
  date: z.string(),
  partySize: z.int(),
  timeFrom: z.string(),
  timeTo: z.string(),
  tableType: z.string().nullable(),
  state: z.enum(ALERT_STATES),
  createdAt: instant,
  firedAt: instant.nullable(),
  restaurant: restaurantName,
  slot: slot.nullable(),
  seat: z.enum(SEAT_STATES).nullable(),
});

export const savedAlert = alert.extend({ openSlots: z.array(slot) });
