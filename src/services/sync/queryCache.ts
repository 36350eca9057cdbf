import { DAY_MS } from '@constancia/domain';
import {
  dehydrate,
  hydrate,
  QueryClient,
  type DehydratedState,
  type Query,
} from '@tanstack/react-query';
import type { LocalDatabase } from '../storage/localDatabase';
import { readSyncState, writeSyncState } from '../storage/syncState';
import { runInBackground } from '../tasks/failureLog';

const CACHE_MAX_AGE_MS = DAY_MS;
const SAVE_DELAY_MS = 2000;

interface StoredQueryCache {
  /** Another version of the app can expect other shapes under the same keys. */
  appVersion: string;
  queries: DehydratedState['queries'];
}

/** A query whose key starts with `local` reads the phone's own data. */
const isLocalQuery = ({ queryKey }: Query): boolean => queryKey[0] === 'local';

export function createQueryClient(): QueryClient {
  // The sync engine decides when the server is reachable, and invalidates the queries then.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches what came from the server, and any local query that failed, such as a download. */
export function refreshQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => !isLocalQuery(query) || query.state.status === 'error',
  });
}

/**
 * Restores the last results and saves later ones, until the returned function is called. They are
 * kept in SQLite because AsyncStorage cannot read a value over 2 MB on Android.
 */
export async function persistQueryCache(
  queryClient: QueryClient,
  database: LocalDatabase,
  appVersion: string,
): Promise<() => void> {
  queryClient.setQueryDefaults([], { gcTime: CACHE_MAX_AGE_MS });

  const json = await database.read((db) => readSyncState(db, 'queryCache'));
  const stored: StoredQueryCache | null = JSON.parse(json ?? 'null');
  if (stored?.appVersion === appVersion) {
    const oldestTimeMs = Date.now() - CACHE_MAX_AGE_MS;
    const queries = stored.queries.filter(({ state }) => state.dataUpdatedAt > oldestTimeMs);
    hydrate(queryClient, { queries });
  }

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  function saveCache(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const { queries } = dehydrate(queryClient, {
      // The default drops a result as soon as its refetch fails, which is when it is needed.
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !isLocalQuery(query),
    });
    const value = JSON.stringify({ appVersion, queries } satisfies StoredQueryCache);
    runInBackground(database.write((db) => writeSyncState(db, 'queryCache', value)));
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated') saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    if (saveTimer) saveCache();
  };
}
