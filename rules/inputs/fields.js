import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { TABLE_TYPES } from '../vocabulary.js';

/** Options for a refinement: the API sends `message`, and forms translate `reason`. */
export const because = (reason, message, field) => ({
  message,
  params: { reason },
  ...(field && { path: [field] }),
});

// Control characters, lone surrogates, zero-width spaces and direction overrides.
const UNPRINTABLE = /[^\P{Cc}\s]|[\p{Cs}\u200B\u202A-\u202E\u2066-\u2069\uFEFF]/gu;

const printable = (text) => text.replace(UNPRINTABLE, '').normalize('NFC');

// Lengths count characters as people do, so an emoji is one.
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
    z.string().overwrite((text) => printable(text).replace(/\s+/g, ' ').trim()),
    min,
    max,
  );

export const paragraphs = (min, max) =>
  withLength(
    z.string().overwrite((text) => printable(text).replace(/\r\n?/g, '\n').trim()),
    min,
    max,
  );

const plainDigits = (text) => text.normalize('NFKC').trim();

/** A code as it is read out or pasted: any width, with spaces and dashes. */
export const compactCode = (text) => text.normalize('NFKC').replace(/[\s\p{Pd}\u2212]/gu, '');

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
  .overwrite((text) => plainDigits(text).padStart(5, '0'))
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
