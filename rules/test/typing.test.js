import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contact, signInCode } from '../inputs/account.js';
import { searchFields } from '../inputs/search.js';
import { redemptionInput } from '../inputs/tickets.js';
import { searchTextOf } from '../search.js';
import { PURPOSES, termOf } from '../vocabulary.js';
import { fullWidth } from './support.js';

test('the invisible marks that come along with pasted text change nothing', () => {
  for (const mark of ['\u200E', '\u200F', '\u200B', '\u00AD', '\u202C']) {
    const pasted = (text) => `${mark}${text.slice(0, 3)}${mark}${text.slice(3)}${mark}`;
    assert.equal(contact.parse(pasted('010-2000-0000')), '+821020000000');
    assert.equal(contact.parse(pasted('mina@example.com')), 'mina@example.com');
    assert.equal(signInCode.parse(pasted('012345')), '012345');
    assert.equal(redemptionInput.parse({ code: pasted('acde-2345') }).code, 'ACDE2345');
    assert.equal(searchFields.q.parse(pasted('seongsu')), 'seongsu');
  }
});

test('a term of the vocabulary is known in any width, and with or without its spaces', () => {
  for (const typed of ['가족 모임', '가족모임', fullWidth('Family')]) {
    assert.equal(termOf(PURPOSES, typed), 'family', typed);
  }
  assert.equal(termOf(PURPOSES, '회식 자리'), '회식 자리');
});

test('a Korean term of two words is also found when it is written as one', () => {
  const restaurant = { name: '하늘', region: '성수', cuisine: 'noodles', purposes: ['family'] };
  const words = searchTextOf(restaurant).split(' ');
  for (const word of ['가족', '모임', '가족모임', '면요리']) assert.ok(words.includes(word), word);
});
