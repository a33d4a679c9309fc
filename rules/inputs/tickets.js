import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { CODE_LENGTH, TICKET_LIMITS } from '../tickets.js';
import * as field from './fields.js';

const price = field.wholeNumber(1, LIMITS.priceKrw);

export const dealInput = z
  .object({
    programId: field.id,
    originalKrw: price,
    priceKrw: price,
    stock: field.wholeNumber(0, TICKET_LIMITS.stock),
    validFrom: field.date,
    validTo: field.date,
  })
  .refine(
    ({ originalKrw, priceKrw }) => priceKrw < originalKrw,
    field.because('not_a_discount', 'The price must be below the original', 'priceKrw'),
  )
  .refine(
    ({ validFrom, validTo }) => validFrom <= validTo,
    field.because('ends_before_start', 'The last day is before the first', 'validTo'),
  );

export const purchaseInput = z.object({ dealId: field.id });

export const redemptionInput = z.object({
  code: field
    .untidyText(CODE_LENGTH)
    .overwrite((text) => field.compactCode(text).toUpperCase())
    .refine(
      (code) => code.length === CODE_LENGTH && /^[A-Z\d]+$/.test(code),
      field.because('bad_ticket_code', `A ticket's code has ${CODE_LENGTH} letters and digits`),
    ),
});
