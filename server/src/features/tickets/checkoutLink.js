import { timingSafeEqual } from 'node:crypto';

// The browser that opens a checkout has no sign-in, so the address is its own credential.
const keyOf = (ctx, purchaseId) => ctx.keyedHash('checkout', purchaseId);

export const checkoutUrl = (ctx, purchaseId) =>
  `${ctx.config.publicUrl}/api/checkout/${purchaseId}/${keyOf(ctx, purchaseId)}`;

export function opensCheckout(ctx, { id, key }) {
  const [given, expected] = [Buffer.from(key), Buffer.from(keyOf(ctx, id))];
  return given.length === expected.length && timingSafeEqual(given, expected);
}
