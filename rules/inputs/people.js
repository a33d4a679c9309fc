import { z } from 'zod';
import { CONTACT_LIMITS } from '../people.js';
import { list } from './fields.js';

const sha256 = z
  .string()
  .toLowerCase()
  .regex(/^[\da-f]{64}$/, 'Send the SHA-256, in hex, of the number in E.164');

export const contactMatch = z.object({ hashes: list(sha256, CONTACT_LIMITS.perMatch) });
