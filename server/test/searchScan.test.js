import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDays, koreaInstant } from '#rules/koreaTime.js';
import { newId } from '../src/db/store.js';
import { addListed, searchAll, searchPath } from './support/search.js';
import { FRIDAY, startServer } from './support/server.js';

const SEED = 20300111;
// More than a search checks for seats at one go.
const RESTAURANTS = 450;
const DATES = [FRIDAY, addDays(FRIDAY, 1), addDays(FRIDAY, 2)];

const letter = fc.constantFrom(...'aaabbABｂ가가나%_!\\');
const word = fc.string({ unit: letter, minLength: 1, maxLength: 2 });
const text = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
const cuisine = fc.constantFrom('분식', '국밥');
const priceBand = fc.integer({ min: 1, max: 2 });
const tableType = fc.constantFrom('hall', 'bar');

const profile = fc.record({
  name: text,
  region: text,
  cuisine,
  priceBand,
  status: fc.constantFrom('live', 'live', 'live', 'live', 'pending', 'hidden'),
  ratingAvg: fc.constantFrom(0, 0, 13 / 3, 4.5),
  tableTypes: fc.uniqueArray(tableType, { maxLength: 2 }),
  amenities: fc.array(word, { maxLength: 2 }),
  purposes: fc.array(word, { maxLength: 1 }),
  programs: fc.array(text, { maxLength: 2 }),
});

const maybe = (arbitrary, freq = 2) => fc.option(arbitrary, { nil: undefined, freq });
const rarely = (arbitrary) => fc.oneof(maybe(arbitrary), fc.constant(undefined));
const anySearch = fc.record({
  q: maybe(
    fc.oneof(
      letter,
      text,
      text.map((each) => `${each} zz`),
    ),
    4,
  ),
  cuisine: rarely(cuisine),
  priceBand: rarely(priceBand),
  tableType: rarely(tableType),
  date: maybe(fc.constantFrom(...DATES), 4),
  partySize: maybe(fc.integer({ min: 1, max: 5 })),
  limit: fc.integer({ min: 15, max: 100 }),
});

/** Nearly all have a slot on the first date, a few on the second, and none on the third. */
const slotsOf = ({ id }, index) =>
  DATES.filter((_, day) => [index % 17 > 0, index % 23 === 0][day]).map((date) => ({
    id: newId(),
    restaurantId: id,
    date,
    start: koreaInstant(date, '19:00'),
    tableType: index % 3 ? 'hall' : 'bar',
    capacitySeats: 4,
    bookedSeats: index % 7 ? 0 : index % 5,
  }));

const contains = (field, token) =>
  field.normalize('NFKC').toLowerCase().includes(token.normalize('NFKC').toLowerCase());

const hasWord = ({ name, region, cuisine, amenities, purposes, programs }, token) =>
  [name, region, cuisine, ...amenities, ...purposes, ...programs].some((f) => contains(f, token));

const tokensOf = ({ q }) => [...new Set(q?.normalize('NFKC').toLowerCase().split(' '))];

function scan(live, slots, search) {
  const tokens = tokensOf(search);
  const passes = (name, value) => !search[name] || [value].flat().includes(search[name]);
  const seating = slots
    .filter((slot) => slot.date === search.date && passes('tableType', slot.tableType))
    .filter((slot) => slot.capacitySeats - slot.bookedSeats >= (search.partySize ?? 1))
    .map(({ restaurantId }) => restaurantId);
  return live
    .filter((each) => tokens.every((token) => hasWord(each, token)))
    .filter((each) => passes('cuisine', each.cuisine) && passes('priceBand', each.priceBand))
    .filter((each) => passes('tableType', each.tableTypes))
    .map((each) => ({
      ...each,
      full: search.date && !seating.includes(each.id),
      hits: tokens.filter((token) => contains(each.name, token)).length,
    }))
    .sort(
      (a, b) =>
        a.full - b.full || b.hits - a.hits || b.ratingAvg - a.ratingAvg || (a.id < b.id ? -1 : 1),
    );
}

test('the pages of any search hold what a plain scan finds, in order and each once', async (t) => {
  const server = await startServer(t, { env: { CALLS_PER_USER_MINUTE: '100000' } });
  const diner = await server.diner();
  const all = await addListed(server, fc.sample(profile, { seed: SEED, numRuns: RESTAURANTS }));
  const live = all.filter(({ status }) => status === 'live');
  const slots = all.flatMap(slotsOf);
  await server.ctx.transaction((tx) => tx.db.insertInto('slots').values(slots).execute());
  const outline = (items) => items.map(({ id, full }) => [id, full]);

  await fc.assert(
    fc.asyncProperty(anySearch, async (search) => {
      assert.deepEqual(outline(await searchAll(diner, search)), outline(scan(live, slots, search)));
      const { unmatched } = await diner.get(searchPath(search));
      assert.deepEqual(
        unmatched.map((each) => each.toLowerCase()),
        tokensOf(search).filter((token) => !live.some((each) => hasWord(each, token))),
      );
    }),
    { seed: SEED, numRuns: 120, examples: DATES.map((date) => [{ date, limit: 30 }]) },
  );
});
