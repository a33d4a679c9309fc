import { z } from 'zod';
import { WAITLIST } from '../waitlist.js';
import * as field from './fields.js';

export const entryInput = z.object({
  restaurantId: field.id,
  partySize: field.partySize,
  seating: field.tableType.nullish(),
});

export const postponeInput = z.object({ places: field.wholeNumber(1, WAITLIST.postponePlaces) });

export const queueChange = z.object({ open: z.boolean() });
