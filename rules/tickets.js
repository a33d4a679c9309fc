import { koreaDate, MINUTE, toInstant } from './koreaTime.js';

export const TICKET_LIMITS = { stock: 10_000, openDeals: 50, wrongCodesPerMinute: 10 };

export const HOLD = 10 * MINUTE;

export const PURCHASE_STATES = ['pending', 'paid', 'redeemed', 'refunded', 'expired'];

/** Why a purchase is `expired`. Only an `unused` one was ever charged. */
export const EXPIRY_REASONS = ['declined', 'lapsed', 'soldOut', 'offSale', 'cancelled', 'unused'];

export const CODE_LENGTH = 8;

/** No 0, O, 1, I or L, nor both of 2 and Z, 5 and S, 8 and B, or U and V. */
export const CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTUWXY';

/** In two halves, for reading aloud. */
export const spacedCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;

/** Rounded down, so that a deal never claims more than it gives. */
export const discountPercent = ({ originalKrw, priceKrw }) =>
  Math.floor(((originalKrw - priceKrw) * 100) / originalKrw);

export const isNotYetValid = ({ validFrom }, now) => koreaDate(now) < validFrom;

export const isPastValidity = ({ validTo }, now) => koreaDate(now) > validTo;

/** A purchase's `state` and `reason` by the clock, whatever was last stored. */
export function purchaseStanding(purchase, now) {
  const { state, reason, holdEndsAt } = purchase;
  if (state === 'pending' && now >= toInstant(holdEndsAt)) {
    return { state: 'expired', reason: 'lapsed' };
  }
  if (state === 'paid' && isPastValidity(purchase, now)) {
    return { state: 'expired', reason: 'unused' };
  }
  return { state, reason };
}

/** A checkout left open past its hold may still be paid, if a ticket is left. */
export const isPayable = ({ state, reason }) => state === 'pending' || reason === 'lapsed';
