import { seatState } from '#rules/alerts.js';
import { slotsFeed } from '#rules/feeds.js';
import { koreaDate, toInstant } from '#rules/koreaTime.js';
import { hasStarted } from '#rules/slots.js';
import { slotsPath } from '../services/feeds';
import { haptics } from '../services/haptics';
import { offerPush } from '../services/push/permission';
import { useFeeds } from '../stores/feeds';
import { useNow } from './useNow';
import { useFeed, useRead } from './useRead';
import { useWrite } from './useWrite';

export const usePlans = (options) =>
  useRead('/me/plans', { offline: true, dated: true, ...options });

const itemsOf = (page) => page.items;

/** The bookable slots of one Korean date, kept current by the socket. */
export function useSlots(restaurantId, date) {
  const feed = slotsFeed(restaurantId, date);
  const received = useFeeds((state) => feed in state.latest);
  return useRead(slotsPath(restaurantId), {
    params: { date },
    feed,
    pushed: true,
    select: itemsOf,
    staleTime: received ? Infinity : 0,
  });
}

/**
 * What became of a fired alert's seat, live, and that day's `slots`. It makes no request: the
 * alert's own `seat` holds until the socket brings something newer than `knownAt`.
 */
export function useSeat({ restaurantId, slot, partySize, seat }, knownAt = 0) {
  const now = useNow();
  const settled = !slot || seat === 'booked' || hasStarted(slot, now);
  const feed = settled ? null : slotsFeed(restaurantId, koreaDate(toInstant(slot.start)));
  useFeed(feed);
  const latest = useFeeds((state) => state.latest[feed]);

  if (!slot || (!settled && !(latest?.receivedAt >= knownAt))) return { seat, slots: latest?.data };
  const current = latest?.data.find(({ id }) => id === slot.id);
  const facts = { slot: current ?? slot, partySize, offered: !!current, held: seat === 'booked' };
  return { seat: seatState(facts, now), slots: latest?.data };
}

/** Making a plan is felt in the hand, and is the moment to ask for notifications. */
export function usePlanWrite(request, { onSuccess, onError, ...options } = {}) {
  return useWrite(request, {
    ...options,
    onSuccess(...answer) {
      haptics.success();
      onSuccess?.(...answer);
      offerPush();
    },
    onError(...failure) {
      haptics.warning();
      onError?.(...failure);
    },
  });
}

export const useBook = (options) => usePlanWrite((data) => ({ url: '/bookings', data }), options);

export const useSetAlert = (options) => usePlanWrite((data) => ({ url: '/alerts', data }), options);

export const useWatchAgain = (options) =>
  usePlanWrite((alertId) => ({ url: `/alerts/${alertId}/renew` }), options);
