import { z } from 'zod';

// Reply schemas turn stored rows into what the API sends, and drop every field they don't name.

export const id = z.string();

export const instant = z
  .number()
  .transform((milliseconds) => new Date(milliseconds).toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

export const flag = z.coerce.boolean();

export const storedList = (item) =>
  z
    .string()
    .transform((json) => JSON.parse(json))
    .pipe(z.array(item));

export const listOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable().default(null) });

export const nothing = z.null().optional().describe('No content');

export const error = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
