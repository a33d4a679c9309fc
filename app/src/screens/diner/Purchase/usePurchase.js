import { useEffect, useRef } from 'react';
import { SECOND } from '#rules/koreaTime.js';
import { useRead } from '../../../hooks';
import { closeCheckout } from '../../../services/checkout';
import { haptics } from '../../../services/haptics';
import { usePlan } from '../shared/requests';

const POLL_MS = 1.5 * SECOND;

/** One purchase, asked for again and again until its checkout has an outcome. */
export function usePurchase(id) {
  const query = usePlan('purchases', id);
  const state = query.data?.state;
  const pending = state === 'pending';
  useRead(`/purchases/${id}`, { enabled: pending, dated: true, refetchInterval: POLL_MS });

  const wasPending = useRef(false);
  useEffect(() => {
    if (wasPending.current && !pending) {
      closeCheckout();
      if (state === 'paid') haptics.success();
    }
    wasPending.current = pending;
  }, [pending, state]);

  return query;
}
