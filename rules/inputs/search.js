import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { AREA_PATTERN } from '../places.js';
import { SEARCH_LIMITS, wordsOf } from '../search.js';
import { CUISINES, termOf } from '../vocabulary.js';
import * as field from './fields.js';

export const searchFields = {
  q: field
    .line(0, SEARCH_LIMITS.queryLength)
    .refine(
      (text) => wordsOf(text).length <= SEARCH_LIMITS.words,
      field.because('too_many_words', `Use at most ${SEARCH_LIMITS.words} words`),
    ),
  date: field.date,
  partySize: field.partySize,
  priceBand: field.wholeNumber(1, 4),
  cuisine: field.line(1, LIMITS.tagLength).overwrite((text) => termOf(CUISINES, text)),
  tableType: field.tableType,
};

export const searchInput = z.object(searchFields).partial().extend(field.paging);

export const area = z.string().regex(AREA_PATTERN, 'Not an area');
