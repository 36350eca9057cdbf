import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { deleteSyncState, readSyncState, writeSyncState } from '../database/syncState';
import type { SessionContext } from './sessionContext';

const CACHE_MAX_AGE_MS = 24 * 60 * 60_000;

export function createQueryClient(): QueryClient {
  // The sync engine decides when the server is reachable, and invalidates the queries then.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/**
 * Restores the last results and saves later ones, until the returned function is called. They are
 * kept in SQLite because AsyncStorage cannot read a value over 2 MB on Android.
 */
export async function persistQueryCache(context: SessionContext): Promise<() => void> {
  const { database, queryClient } = context;
  queryClient.setQueryDefaults([], { gcTime: CACHE_MAX_AGE_MS });
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    maxAge: CACHE_MAX_AGE_MS,
    buster: context.platform.appVersion,
    // The default would drop a result as soon as its refetch fails, which is when it is needed.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.isPersisted !== false,
    },
    persister: createAsyncStoragePersister({
      storage: {
        getItem: () => database.read((db) => readSyncState(db, 'queryCache')),
        setItem: (_key, value) => database.write((db) => writeSyncState(db, 'queryCache', value)),
        removeItem: () => database.write((db) => deleteSyncState(db, 'queryCache')),
      },
    }),
  });
  // An unreadable cache is discarded by the library, and the session starts without it.
  await restoration.catch(() => undefined);
  return stopPersisting;
}
