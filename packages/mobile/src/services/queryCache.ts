// The cache of server data, persisted so that the app opens offline.

import { DAY_MS } from '@spokewatch/shared';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../dependencies/storage';

// Increment this when a cached response changes shape. The old cache is then discarded and fetched again.
const CACHE_FORMAT_VERSION = '1';
const MAX_UNUSED_DATA_AGE_MS = 30 * DAY_MS;
// The whole cache is rewritten after each poll, so a very long list, such as the dealers, stays in memory only.
const MAX_PERSISTED_LIST_LENGTH = 1000;

export interface QueryCache {
  queryClient: QueryClient;
  persistOptions: PersistQueryClientProviderProps['persistOptions'];
  clear(): Promise<void>;
}

/** The default drops a query whose last fetch failed, which would empty the cache exactly when the phone is offline. */
function shouldPersistQuery(query: Query): boolean {
  const { data, dataUpdatedAt } = query.state;
  const isTooLong =
    Array.isArray(data) && data.length > MAX_PERSISTED_LIST_LENGTH;
  return (
    data !== undefined &&
    !isTooLong &&
    (query.isActive() || Date.now() - dataUpdatedAt < MAX_UNUSED_DATA_AGE_MS)
  );
}

export function createQueryCache(storage: KeyValueStorage): QueryCache {
  // A failed request reports at once, and is neither retried nor paused. useConnectivityMonitor refetches on recovery.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  const persister = createAsyncStoragePersister({ storage, key: 'queryCache' });

  return {
    queryClient,
    persistOptions: {
      persister,
      buster: CACHE_FORMAT_VERSION,
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateQuery: shouldPersistQuery,
        shouldDehydrateMutation: () => false,
      },
    },
    async clear() {
      queryClient.clear();
      await persister.removeClient();
    },
  };
}
