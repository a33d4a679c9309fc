import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { contact, signInCode } from '../inputs/account.js';
import { forAll, fullWidth } from './support.js';

const groups = fc.tuple(fc.stringMatching(/^[2-4]\d{3}$/), fc.stringMatching(/^\d{4}$/));
const prefixes = fc.constantFrom(
  '010',
  '+82 10',
  '+82 010',
  '+82 (0)10',
  '8210',
  '001 82 10',
  '(010)',
);
const separators = fc.constantFrom('', '-', ' ', '.', '–', '\u00A0');
const widths = fc.constantFrom((text) => text, fullWidth);
const padding = fc.constantFrom('', ' ', '\n', '\u3000', '\u200B', '\u202D');

const reasonFor = (text) => contact.safeParse(text).error?.issues[0].params?.reason;

test('a mobile number is one contact however it is typed', () => {
  forAll(groups, prefixes, separators, widths, padding, (digits, prefix, gap, width, pad) => {
    const typed = pad + width([prefix, ...digits].join(gap)) + pad;
    assert.equal(contact.parse(typed), `+8210${digits.join('')}`);
  });
});

test('landlines, foreign numbers and wrong lengths are refused as phone numbers', () => {
  forAll(groups, ([middle, last]) => {
    const tail = `${middle}-${last}`;
    for (const typed of [
      `02-${tail}`,
      `070-${tail}`,
      `+81 90-${tail}`,
      `010-${tail}0`,
      `010-${middle}`,
    ]) {
      assert.equal(reasonFor(typed), 'bad_phone', typed);
    }
  });
});

test('an e-mail address is one contact in any case or width', () => {
  forAll(fc.stringMatching(/^[a-z0-9]{1,12}$/), widths, padding, (name, width, pad) => {
    const address = `${name}@example.com`;
    assert.equal(contact.parse(pad + width(address.toUpperCase()) + pad), address);
    assert.equal(reasonFor(`${name}@example`), 'bad_email');
  });
});

test('a sign-in code keeps its leading zeros and may be typed in two halves', () => {
  forAll(
    fc.stringMatching(/^\d{6}$/),
    fc.constantFrom('', ' ', '-', '–'),
    widths,
    (code, gap, width) => {
      assert.equal(signInCode.parse(width(code.slice(0, 3) + gap + code.slice(3))), code);
      assert.equal(signInCode.safeParse(code.slice(1)).success, false);
    },
  );
});
