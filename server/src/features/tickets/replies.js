import { z } from 'zod';
import { EXPIRY_REASONS, PURCHASE_STATES } from '#rules/tickets.js';
import { flag, id, instant } from '../../http/replies.js';
import { restaurantName } from '../restaurants/replies.js';

const offer = {
  restaurantId: id,
  originalKrw: z.int(),
  validFrom: z.string(),
  validTo: z.string(),
  restaurant: restaurantName.extend({ address: z.string(), photo: z.string().nullable() }),
  program: z.object({ id, name: z.string(), description: z.string() }),
};

export const deal = z.object({
  id,
  programId: id,
  priceKrw: z.int(),
  stock: z.int(),
  onSale: flag.describe('False once stopped or past validTo. A sold-out deal is still on sale'),
  stoppedAt: instant.nullable(),
  ...offer,
});

export const purchase = z.object({
  id,
  userId: id,
  dealId: id,
  amountKrw: z.int(),
  state: z.enum(PURCHASE_STATES),
  reason: z.enum(EXPIRY_REASONS).nullable(),
  paymentRef: z.string().nullable(),
  code: z.string().nullable(),
  checkoutUrl: z.string().nullable(),
  createdAt: instant,
  holdEndsAt: instant,
  paidAt: instant.nullable(),
  endedAt: instant.nullable(),
  ...offer,
});
