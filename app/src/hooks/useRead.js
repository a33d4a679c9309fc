import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { readKey } from '../services/cache';
import { http } from '../services/http';
import { watchFeed } from '../stores/feeds';

/** Receives a feed of the socket for as long as this screen is in front. */
export function useFeed(feed) {
  const focused = useIsFocused();
  useEffect(() => (feed && focused ? watchFeed(feed) : undefined), [feed, focused]);
}

export const readOptions = (path, { params, feed, offline, pushed, dated, ...options }) => ({
  queryKey: readKey(path, params),
  async queryFn({ signal, pageParam: cursor }) {
    const askedAt = Date.now();
    const { data } = await http.get(path, { params: { ...params, cursor }, signal });
    return dated ? { ...data, askedAt } : data;
  },
  meta: { feed, offline, pushed },
  ...(offline && { gcTime: Infinity }),
  ...options,
});

// A screen that is not in front leaves its query, and fetches again when it comes back.
function useScreenOptions(path, options) {
  useFeed(options.enabled === false ? undefined : options.feed);
  return { ...readOptions(path, options), subscribed: useIsFocused() };
}

/**
 * A GET, as a TanStack query. Besides that library's options it takes `params`, `offline` (keep it
 * on the device), `feed` (fetch again when it changes) and `pushed` (the feed brings the data).
 * `dated` adds `askedAt` to the data, to weigh it against a frame: a slow answer may arrive after
 * a frame and still be the older of the two.
 */
export const useRead = (path, options = {}) => useQuery(useScreenOptions(path, options));

/** The same for a list that comes in pages: adds `items` and `loadMore`. */
export function usePagedRead(path, options = {}) {
  const { queryKey, ...screenOptions } = useScreenOptions(path, options);
  const query = useInfiniteQuery({
    ...screenOptions,
    queryKey: [...queryKey, 'pages'],
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const { data, hasNextPage, isFetching, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  return { ...query, items, loadMore: () => hasNextPage && !isFetching && fetchNextPage() };
}
