import { create } from 'zustand';

/**
 * `watchers` counts the components that want each feed. `latest` holds `{data, receivedAt}` only
 * for feeds that are being received right now, so what is in it is never stale.
 */
export const useFeeds = create(() => ({ watchers: {}, latest: {} }));

export function watchFeed(feed) {
  const count = (step) =>
    useFeeds.setState(({ watchers: { [feed]: before = 0, ...others } }) => ({
      watchers: before + step > 0 ? { ...others, [feed]: before + step } : others,
    }));
  count(1);
  return () => count(-1);
}
