import { z } from 'zod';
import { CORKAGE_POLICIES, RESTAURANT_STATUSES } from '#rules/states.js';
import { flag, id, storedList } from '../../http/replies.js';

/** Enough to name the restaurant inside a plan. */
export const restaurantName = z.object({ id, name: z.string(), region: z.string() });

const summary = restaurantName.extend({
  cuisine: z.string(),
  priceBand: z.int(),
  ratingAvg: z.number(),
  reviewCount: z.int(),
  lat: z.number(),
  lng: z.number(),
});

export const restaurantCard = summary.extend({ photo: z.string().nullable() });

/** What an operator sees, who is shown restaurants in any status. */
export const curatedCard = restaurantCard.extend({ status: z.enum(RESTAURANT_STATUSES) });

export const program = z.object({
  id,
  restaurantId: id,
  name: z.string(),
  priceKrw: z.int(),
  description: z.string(),
});

export const restaurantPage = summary.extend({
  status: z.enum(RESTAURANT_STATUSES),
  address: z.string(),
  tableTypes: storedList(z.string()),
  amenities: storedList(z.string()),
  purposes: storedList(z.string()),
  valet: flag,
  corkage: z.enum(CORKAGE_POLICIES),
  corkageFeeKrw: z.int().nullable(),
  bestDishes: storedList(z.object({ name: z.string(), priceKrw: z.int() })),
  photos: storedList(z.string()),
  hours: storedList(z.object({ day: z.int(), open: z.string(), close: z.string() })),
  waitlistOpen: flag,
  avgSeatMinutes: z.int(),
  programs: z.array(program),
});
