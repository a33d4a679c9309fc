import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { CORKAGE_POLICIES } from '../states.js';
import { AMENITIES, CUISINES, PURPOSES, termOf } from '../vocabulary.js';
import * as field from './fields.js';

const name = field.line(1, LIMITS.nameLength);
const distinct = (list) => [...new Set(list)];

const term = (vocabulary) =>
  field.line(1, LIMITS.tagLength).overwrite((text) => termOf(vocabulary, text));

const terms = (vocabulary) => z.array(term(vocabulary)).max(LIMITS.tags).overwrite(distinct);

const requiredFields = {
  name,
  region: name,
  address: field.line(1, LIMITS.addressLength),
  lat: field.typed(z.number().min(-90).max(90)),
  lng: field.typed(z.number().min(-180).max(180)),
  cuisine: term(CUISINES),
  priceBand: field.wholeNumber(1, 4),
};

const optionalFields = z
  .object({
    tableTypes: z.array(field.tableType).max(LIMITS.tags).overwrite(distinct),
    amenities: terms(AMENITIES),
    purposes: terms(PURPOSES),
    valet: z.boolean(),
    corkage: z.enum(CORKAGE_POLICIES),
    corkageFeeKrw: field.priceKrw.nullable(),
    bestDishes: z.array(z.object({ name, priceKrw: field.priceKrw })).max(LIMITS.bestDishes),
    // Two ranges a day, for a break. A `close` that is not after `open` is on the next day.
    hours: z.array(z.object({ day: field.weekday, open: field.time, close: field.time })).max(14),
    avgSeatMinutes: field.wholeNumber(1, 240),
  })
  .partial();

export const restaurantInput = optionalFields.extend(requiredFields);
