import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { redemptionInput } from '../inputs/tickets.js';
import { CODE_ALPHABET, CODE_LENGTH, discountPercent, spacedCode } from '../tickets.js';
import { forAll } from './support.js';

const codes = fc.string({
  unit: fc.constantFrom(...CODE_ALPHABET),
  minLength: CODE_LENGTH,
  maxLength: CODE_LENGTH,
});

test('a code reads the same in any case, with any spaces and dashes', () =>
  forAll(fc.mixedCase(codes), fc.constantFrom('', ' ', '-', ' – ', '\u3000'), (typed, gap) => {
    const { code } = redemptionInput.parse({ code: [...spacedCode(typed)].join(gap) });
    assert.equal(code, typed.toUpperCase());
  }));

test('no two characters of a code look alike', () => {
  for (const alike of ['0OQ', '1IL', '2Z', '5S', '8B', 'UV']) {
    assert.ok([...alike].filter((each) => CODE_ALPHABET.includes(each)).length <= 1, alike);
  }
});

test('a discount is never overstated, nor understated by a whole percent', () =>
  forAll(fc.integer({ min: 1, max: 1e7 }), fc.integer({ min: 1, max: 1e7 }), (priceKrw, saved) => {
    const originalKrw = priceKrw + saved;
    const percent = discountPercent({ originalKrw, priceKrw });
    assert.ok(percent * originalKrw <= saved * 100 && saved * 100 < (percent + 1) * originalKrw);
  }));
