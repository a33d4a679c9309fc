import { purchaseStanding } from '#rules/tickets.js';

/** A purchase's state by the clock or, once that is `expired`, its reason. */
export function purchasePhase(purchase, now) {
  const { state, reason } = purchaseStanding(purchase, now);
  return reason ?? state;
}

export const isOutstanding = (phase) => phase === 'pending' || phase === 'paid';
