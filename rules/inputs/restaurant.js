import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { COLLECTION_LIMITS, corkageAgrees, RANGES_A_DAY, rangesOverlap } from '../restaurants.js';
import { CORKAGE_POLICIES, RESTAURANT_STATUSES } from '../states.js';
import { AMENITIES, CUISINES, PURPOSES, termOf } from '../vocabulary.js';
import * as field from './fields.js';
import { photoUrls } from './photos.js';

const name = field.line(1, LIMITS.nameLength);
const distinct = (list) => [...new Set(list)];

export const term = (vocabulary) =>
  field.line(1, LIMITS.tagLength).overwrite((text) => termOf(vocabulary, text));

const terms = (vocabulary) => field.list(term(vocabulary), LIMITS.tags).overwrite(distinct);

const onEveryDay = (holds) => (hours) =>
  hours.every(({ day }) => holds(hours.filter((range) => range.day === day)));

// A `close` that is not after `open` is on the next day.
const hours = field
  .list(z.object({ day: field.weekday, open: field.time, close: field.time }), 7 * RANGES_A_DAY)
  .refine(
    onEveryDay((ranges) => ranges.length <= RANGES_A_DAY),
    field.because('too_many_ranges', `A day has at most ${RANGES_A_DAY} ranges`),
  )
  .refine(
    onEveryDay((ranges) => !rangesOverlap(ranges)),
    field.because('hours_overlap', "A day's ranges must not overlap"),
  );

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
    tableTypes: field.list(field.tableType, LIMITS.tags).overwrite(distinct),
    amenities: terms(AMENITIES),
    purposes: terms(PURPOSES),
    valet: z.boolean(),
    corkage: z.enum(CORKAGE_POLICIES),
    corkageFeeKrw: field.priceKrw.nullable(),
    bestDishes: field.list(z.object({ name, priceKrw: field.priceKrw }), LIMITS.bestDishes),
    photos: photoUrls(LIMITS.restaurantPhotos),
    hours,
    avgSeatMinutes: field.wholeNumber(1, 240),
  })
  .partial();

const profile = optionalFields.extend(requiredFields);

export const CORKAGE_RULE = 'Give a fee above 0 when corkage is "fee", and only then';

export const restaurantInput = profile.refine(
  corkageAgrees,
  field.because('corkage_fee', CORKAGE_RULE, 'corkageFeeKrw'),
);

export const restaurantChange = profile.partial();

const program = z.object({
  name,
  priceKrw: field.priceKrw,
  description: field.paragraphs(0, LIMITS.descriptionLength),
});

export const programInput = program.extend({ description: program.shape.description.default('') });

export const programChange = program.partial();

export const approvalsQuery = z.object({
  ...field.paging,
  status: z.enum(RESTAURANT_STATUSES).default('pending'),
  q: field.line(0, LIMITS.nameLength).optional(),
});

export const collectionInput = z.object({
  title: field.line(1, COLLECTION_LIMITS.titleLength),
  purpose: term(PURPOSES),
  restaurantIds: field.list(field.id, COLLECTION_LIMITS.restaurants).overwrite(distinct),
});
