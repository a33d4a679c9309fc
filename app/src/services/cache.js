import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { HOUR } from '#rules/koreaTime.js';
import { useConnection } from '../stores/connection';

// Android stores 2 MB an entry, and a Hangul syllable takes three bytes.
const STORED_CHARACTERS = 600_000;

// The `always` mode keeps TanStack Query from queueing work for later: offline, a call just fails.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: HOUR },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const readKey = (path, params = {}) => [path, params];

const isOwn = ({ queryKey: [path] }) => Number(/^\/me\b/.test(path));

/** The user's own data is kept first, then whatever was read last, for as long as there is room. */
export function withinStorageLimit(queries) {
  let room = STORED_CHARACTERS;
  return [...queries]
    .sort((a, b) => isOwn(b) - isOwn(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => (room -= JSON.stringify(query).length) >= 0);
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'binjari.cache',
  serialize: ({ clientState, ...stored }) =>
    JSON.stringify({
      ...stored,
      clientState: { mutations: [], queries: withinStorageLimit(clientState.queries) },
    }),
});

export const restoreCache = () =>
  persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });

export const keepCacheStored = () =>
  persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      // A read whose refresh failed still has data worth keeping.
      shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.offline) && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });

export function clearCache() {
  queryClient.clear();
  return persister.removeClient();
}

const isKeptCurrent = ({ meta, state }) =>
  meta?.pushed && state.data && useConnection.getState().live;

const awaitsFirstAnswer = ({ state }) =>
  state.fetchStatus === 'fetching' && state.data === undefined;

/** Fetches again the matching reads that are on screen; the others wait until they are. */
export async function refreshReads(matches = () => true) {
  const isOutdated = (query) => !isKeptCurrent(query) && matches(query);
  const loading = queryClient.getQueryCache().findAll({ predicate: awaitsFirstAnswer });
  await queryClient.invalidateQueries({ predicate: isOutdated });
  // TanStack Query only waits for a first fetch, whose answer may be older than the change.
  await queryClient.invalidateQueries(
    { predicate: (query) => loading.includes(query) && isOutdated(query) },
    { cancelRefetch: false },
  );
}

export const refreshPlans = () =>
  refreshReads(({ queryKey: [path] }) =>
    /^\/(me|alerts|bookings|purchases|waitlist-entries)\//.test(path),
  );
