import { queueFeed } from '#rules/feeds.js';
import { entryAt, isOpen, placeAt } from '#rules/waitlist.js';
import { queuePath } from '../services/feeds';
import { useFeeds } from '../stores/feeds';
import { usePlans, usePlanWrite } from './useBooking';
import { useNow } from './useNow';
import { useFeed, useRead } from './useRead';

/** A restaurant's queue, kept current by the socket. `live` says that it is so right now. */
export function useQueue(restaurantId, options) {
  const feed = queueFeed(restaurantId);
  const live = useFeeds((state) => feed in state.latest);
  const query = useRead(queuePath(restaurantId), {
    feed,
    pushed: true,
    offline: true,
    staleTime: live ? Infinity : 0,
    ...options,
  });
  return { ...query, live };
}

/**
 * An entry as it stands now, with the number of parties `behind` it if that is known. It makes no
 * request: the entry's own position holds until the socket brings something newer than `knownAt`.
 */
export function useLiveEntry(known, knownAt = 0) {
  const entry = entryAt(known, useNow());
  const waiting = entry.state === 'waiting';
  useFeed(waiting && queueFeed(entry.restaurantId));
  const { data: queue, dataUpdatedAt, live } = useQueue(entry.restaurantId, { enabled: false });

  const usable = waiting && queue && (live || dataUpdatedAt >= knownAt);
  const position = usable ? queue.waiting.indexOf(entry.seq) : -1;
  if (position < 0) return { ...entry, asOf: knownAt };
  return {
    ...entry,
    ...placeAt(position, queue.avgSeatMinutes),
    behind: queue.waiting.length - 1 - position,
    asOf: Math.max(knownAt, dataUpdatedAt),
  };
}

/** The diner's waiting or called entry at this restaurant, if any. */
export function useHeldEntry(restaurantId) {
  const now = useNow();
  return usePlans().data?.waitlistEntries.find(
    (entry) => entry.restaurantId === restaurantId && isOpen(entryAt(entry, now)),
  );
}

export const useJoinQueue = (options) =>
  usePlanWrite((data) => ({ url: '/waitlist-entries', data }), options);
