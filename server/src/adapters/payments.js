import { randomUUID } from 'node:crypto';

/**
 * A payment processor has four calls, and none of them runs inside a transaction.
 *
 * - `authorize({purchaseId, amountKrw, form})` reserves the money, given what the checkout page
 *   posted. It gives a new `paymentRef`, or null if the payment is declined.
 * - `capture`, `release` and `refund` each take `{paymentRef, amountKrw}`. They charge a
 *   reservation, drop one, and return a charge. Each is retried until it succeeds, so it must be
 *   safe to repeat.
 */
const standIn = {
  authorize: async ({ form }) => (form.outcome === 'paid' ? `test-${randomUUID()}` : null),
  // No money was reserved, so there is none to move.
  capture: async () => {},
  release: async () => {},
  refund: async () => {},
};

const PROCESSORS = { 'stand-in': standIn };

/** Null unless the owner has chosen a processor, and then no ticket is sold. */
export const createPayments = ({ payments }) => PROCESSORS[payments] ?? null;
