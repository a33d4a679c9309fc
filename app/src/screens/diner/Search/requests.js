import { keepPreviousData } from '@tanstack/react-query';
import { searchFields } from '#rules/inputs/search.js';
import { useOnline, usePagedRead } from '../../../hooks';
import { eachOnce, seenResults, useKeepResults } from '../shared/seenResults';
import { useSaves } from '../shared/useSaves';
import { resultOfPage, searchOffline } from './offlineSearch';

const PAGE_SIZE = 30;

/** The key of the words that say why this text cannot be searched for, if it cannot. */
export function faultOf(text) {
  const issue = searchFields.q.safeParse(text).error?.issues[0];
  return issue && (issue.params ? 'errors.too_many_words' : 'search.tooLong');
}

/** `{items, unmatched}` from the server, or with `offline` from what this phone has kept. */
export function useResults(search) {
  const online = useOnline();
  const query = usePagedRead('/restaurants', {
    params: { ...search, limit: PAGE_SIZE },
    placeholderData: keepPreviousData,
  });
  const saved = useSaves().data?.items ?? [];
  useKeepResults(query.items);

  if (online || (query.data && !query.isPlaceholderData)) {
    // A rating that changes between two pages can move a restaurant onto both.
    return { query, items: eachOnce(query.items), unmatched: query.data?.pages[0].unmatched ?? [] };
  }
  const kept = eachOnce([...seenResults(), ...saved.map(resultOfPage)]);
  return { query, offline: true, ...searchOffline(kept, search) };
}
