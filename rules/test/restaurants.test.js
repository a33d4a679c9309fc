import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { rangesOverlap } from '../restaurants.js';
import { forAll } from './support.js';

const clock = (hour) => `${String(hour % 24).padStart(2, '0')}:00`;
const spans = fc.record({ from: fc.nat(23), length: fc.integer({ min: 1, max: 24 }) });

test('ranges overlap exactly when some hour lies in two of them, also past midnight', () => {
  forAll(fc.array(spans, { maxLength: 3 }), (day) => {
    const hours = day.flatMap(({ from, length }) => Array.from({ length }, (_, n) => from + n));
    const ranges = day.map(({ from, length }) => ({
      open: clock(from),
      close: clock(from + length),
    }));
    assert.equal(rangesOverlap(ranges), new Set(hours).size < hours.length);
  });
});
