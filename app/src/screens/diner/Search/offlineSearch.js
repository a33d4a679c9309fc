import Fuse from 'fuse.js/basic';
import { searchNameOf, searchTextOf, wordsOf } from '#rules/search.js';

// Anywhere in the text, but with no slips allowed: a word that matches nothing must find nothing.
const EXACT = { keys: ['words'], threshold: 0, ignoreLocation: true, shouldSort: false };

/** A saved page, in the form of a search result. */
export const resultOfPage = (page) => ({
  ...page,
  words: searchTextOf(
    page,
    page.programs.map(({ name }) => name),
  ),
});

/** The server's search, over the restaurants on this phone. It cannot know who has seats. */
export function searchOffline(restaurants, { q, priceBand, cuisine, tableType }) {
  const fuse = new Fuse(restaurants, EXACT);
  const words = wordsOf(q).map((word) => ({
    ...word,
    foundIn: new Set(fuse.search(word.token).map(({ item }) => item)),
  }));
  const nameHits = (restaurant) =>
    words.filter(({ token }) => searchNameOf(restaurant).includes(token)).length;

  const items = restaurants
    .filter((each) => words.every(({ foundIn }) => foundIn.has(each)))
    .filter((each) => !priceBand || each.priceBand === priceBand)
    .filter((each) => !cuisine || each.cuisine.toLowerCase() === cuisine.toLowerCase())
    .filter((each) => !tableType || each.tableTypes.includes(tableType))
    .sort(
      (a, b) => nameHits(b) - nameHits(a) || b.ratingAvg - a.ratingAvg || (a.id < b.id ? -1 : 1),
    );
  const unmatched = words.filter(({ foundIn }) => foundIn.size === 0).map(({ typed }) => typed);
  return { items, unmatched };
}
