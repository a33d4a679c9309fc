import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import * as field from '../inputs/fields.js';
import { dates, forAll, fullWidth, times } from './support.js';

const accepts = (schema, value) => schema.safeParse(value).success;

const awkward = fc.constantFrom(...'a빈😀 \t\r\n\0\u200B\u202E\uFEFF\u1107\u1161\u0301', '\uD800');
const anyText = fc.oneof(fc.string({ unit: awkward }), fc.string({ unit: 'binary' }));

test('tidied text is well formed, free of hidden characters, and stays as it is', () => {
  forAll(anyText, (text) => {
    for (const schema of [field.line(0, 1000), field.paragraphs(0, 1000)]) {
      const tidy = schema.parse(text);
      assert.ok(tidy.isWellFormed());
      assert.doesNotMatch(tidy, /[\0\r\u200B\u202E\uFEFF]|^\s|\s$/);
      assert.equal(schema.parse(tidy), tidy);
    }
    assert.doesNotMatch(field.line(0, 1000).parse(text), /\n|\s\s/);
  });
});

test('decomposed Hangul is the same text, and a syllable or an emoji counts as one', () => {
  forAll(fc.array(fc.constantFrom(...'빈자리a😀'), { maxLength: 8 }), (characters) => {
    const text = characters.join('');
    const fits = characters.length >= 2 && characters.length <= 5;
    assert.equal(
      field.line(2, 5).safeParse(` ${text.normalize('NFD')} `).data,
      fits ? text : undefined,
    );
  });
});

test('a price is the same with commas, spaces round it or full-width digits', () => {
  forAll(fc.nat(100_000_000), (price) => {
    const grouped = price.toLocaleString('en-US');
    for (const typed of [price, ` ${price} `, grouped, fullWidth(grouped)]) {
      assert.equal(field.priceKrw.parse(typed), price);
    }
  });
});

test('a party is a whole number from 1 to 20, and nothing else is read as one', () => {
  forAll(fc.integer({ min: -3, max: 24 }), (size) => {
    assert.equal(accepts(field.partySize, String(size)), size >= 1 && size <= 20);
    for (const typed of [
      `${size}.5`,
      `${size}e0`,
      `0x${size}`,
      `${size},0`,
      [size],
      '',
      true,
      null,
    ]) {
      assert.equal(accepts(field.partySize, typed), false);
    }
  });
});

test('dates and times are read in any width, and an hour needs no leading zero', () => {
  forAll(dates, times, (date, time) => {
    assert.equal(field.date.parse(fullWidth(date)), date);
    assert.equal(field.time.parse(fullWidth(time.replace(/^0/, ''))), time);
    assert.equal(accepts(field.date, `${date.slice(0, 4)}-02-30`), false);
    assert.equal(accepts(field.time, `24${time.slice(2)}`), false);
    assert.equal(accepts(field.instant, `${date}T${time}:00`), false);
  });
});
