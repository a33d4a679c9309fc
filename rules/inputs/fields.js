import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { TABLE_TYPES } from '../vocabulary.js';

/** Options for a refinement: the API sends `message`, and forms translate `reason`. */
export const because = (reason, message, field) => ({
  message,
  params: { reason },
  ...(field && { path: [field] }),
});

// Control characters, lone surrogates, blank fillers, soft hyphens and direction marks.
const UNPRINTABLE =
  /[^\P{Cc}\s]|[\p{Cs}\u00AD\u115F\u1160\u3164\uFFA0\u200B\u200E\u200F\u2060\u202A-\u202E\u2066-\u2069\uFEFF]/gu;

// Joiners and marks alone would show as nothing.
function printable(text) {
  const kept = text.replace(UNPRINTABLE, '');
  return /^[\s\p{Cf}\p{M}]*$/u.test(kept) ? '' : kept.normalize('NFC');
}

// Tidying shortens text: decomposed Hangul takes three code points a letter, and spaces collapse.
const UNTIDY_FACTOR = 4;
const UNTIDY_MARGIN = 200;

/** Text of about `max` characters. Normalising can take quadratic time, so far more is refused unread. */
export const untidyText = (max) =>
  z.string().check(({ value, issues }) => {
    if (value.length <= max * UNTIDY_FACTOR + UNTIDY_MARGIN) return;
    issues.push({ code: 'too_big', origin: 'string', maximum: max, inclusive: true, input: value });
  });

/** One item past `max` is enough to refuse a list, so the rest are never checked. */
export const list = (item, max, min = 0) =>
  z.preprocess(
    (value) => (Array.isArray(value) ? value.slice(0, max + 1) : value),
    z.array(item).min(min).max(max),
  );

// Lengths count code points, so a plain emoji is one character and not two.
const withLength = (schema, min, max) =>
  schema
    .check(({ value, issues }) => {
      const { length } = [...value];
      const issue = { origin: 'string', inclusive: true, input: value };
      if (length < min) issues.push({ ...issue, code: 'too_small', minimum: min });
      if (length > max) issues.push({ ...issue, code: 'too_big', maximum: max });
    })
    .meta({ minLength: min, maxLength: max });

export const line = (min, max) =>
  withLength(
    untidyText(max).overwrite((text) => printable(text).replace(/\s+/g, ' ').trim()),
    min,
    max,
  );

export const paragraphs = (min, max) =>
  withLength(
    untidyText(max).overwrite((text) => printable(text).replace(/\r\n?/g, '\n').trim()),
    min,
    max,
  );

// Only full-width forms are folded: NFKC on everything would read "2²" as 22.
const plainDigits = (text) =>
  text.replace(/[\uFF01-\uFF5E]/g, (wide) => wide.normalize('NFKC')).trim();

/** A code as it is read out or pasted: any width, with spaces, dashes and invisible marks. */
export const compactCode = (text) => text.normalize('NFKC').replace(/[\s\p{Cf}\p{Pd}\u2212]/gu, '');

function typedNumber(value) {
  if (typeof value !== 'string') return value;
  const text = plainDigits(value);
  if (text === '') return undefined;
  return /^-?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/.test(text) ? Number(text.replace(/,/g, '')) : value;
}

/** Numbers also come as text, from forms and query strings: "18,000" and "４" are numbers. */
export const typed = (numberSchema) => z.preprocess(typedNumber, numberSchema);

export const wholeNumber = (min, max) => typed(z.number().int().min(min).max(max));

export const id = z.string().regex(/^[\w-]{1,64}$/, 'Not an id');

const inThisCentury = [
  (text) => text.startsWith('20'),
  because('out_of_range', 'Use a year from 2000 to 2099'),
];

export const date = z
  .string()
  .overwrite(plainDigits)
  .check(z.iso.date('Use a real date, as YYYY-MM-DD'))
  .refine(...inThisCentury);

export const time = z
  .string()
  .overwrite((text) => plainDigits(text).replace(/^\d:/, '0$&'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time from 00:00 to 23:59');

export const instant = z.iso
  .datetime({ offset: true, message: 'Use ISO 8601 with a zone, as in 2030-01-09T19:00:00+09:00' })
  .refine(...inThisCentury)
  .transform((text) => Date.parse(text));

export const partySize = wholeNumber(1, LIMITS.partySize);
export const priceKrw = wholeNumber(0, LIMITS.priceKrw);
export const tableType = z.enum(Object.keys(TABLE_TYPES));
export const weekday = wholeNumber(0, 6);

export const paging = {
  limit: wholeNumber(1, LIMITS.pageSize).default(20),
  cursor: z
    .string()
    .regex(/^[\w.-]{1,200}$/, 'Use the nextCursor of the previous page')
    .optional(),
};
