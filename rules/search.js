import { AMENITIES, CUISINES, PURPOSES } from './vocabulary.js';

export const SEARCH_LIMITS = { queryLength: 100, words: 10, saved: 100 };

// Lower-casing gives a word's last sigma another letter, which would hide it from a substring.
const folded = (text) => text.normalize('NFKC').toLowerCase().replaceAll('ς', 'σ');

const split = (text) => text.split(/[\s,]+/).filter(Boolean);

/** The distinct words of a query. `typed` is how to show one, and `token` is what to look for. */
export function wordsOf(query = '') {
  const words = split(query.normalize('NFKC')).map((typed) => ({ typed, token: folded(typed) }));
  return [...new Map(words.map((word) => [word.token, word])).values()];
}

// Korean spacing is loose: "가족 모임" is as often typed "가족모임".
const spellingsOf = ({ en, ko }) => [en, ko, ko.replaceAll(' ', '')];

const inBothLanguages = (vocabulary) => (term) =>
  Object.hasOwn(vocabulary, term) ? spellingsOf(vocabulary[term]) : [term];

/** All that a token can match. Words are set apart by spaces, so that no token spans two. */
export function searchTextOf(restaurant, programNames = []) {
  const { name, region, cuisine, amenities = [], purposes = [], valet } = restaurant;
  const texts = [
    name,
    region,
    ...inBothLanguages(CUISINES)(cuisine),
    ...[...amenities, ...(valet ? ['valet'] : [])].flatMap(inBothLanguages(AMENITIES)),
    ...purposes.flatMap(inBothLanguages(PURPOSES)),
    ...programNames,
  ];
  const terms = [cuisine, ...amenities, ...purposes];
  return [...new Set(split(folded([...texts, ...terms].join(' '))))].join(' ');
}

export const searchNameOf = ({ name }) => folded(name);
