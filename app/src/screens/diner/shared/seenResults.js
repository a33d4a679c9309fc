import { useEffect } from 'react';
import { queryClient, readKey } from '../../../services/cache';

// One stored list for all searches, so that they never crowd whole pages out of the phone's storage.
const KEY = readKey('seen results');
const KEPT = 200;

queryClient.setQueryDefaults(KEY, { meta: { offline: true }, gcTime: Infinity });

export const seenResults = () => queryClient.getQueryData(KEY) ?? [];

export const eachOnce = (restaurants) =>
  restaurants.filter(
    ({ id }, index) => restaurants.findIndex((other) => other.id === id) === index,
  );

/** Keeps these results for searching offline, without what was true of one date only. */
export function useKeepResults(results) {
  useEffect(() => {
    if (results.length === 0) return;
    const fresh = results.slice(0, KEPT).map(({ full, ...result }) => result);
    queryClient.setQueryData(KEY, eachOnce([...fresh, ...seenResults()]).slice(0, KEPT));
  }, [results]);
}
