import { useIsFocused } from '@react-navigation/native';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {
  InfiniteData,
  QueryKey,
  QueryObserverBaseResult,
  UseQueryOptions,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ApiError } from '../services/api/apiError';
import { useSyncStatus } from '../store/sessionHooks';

// For a network that blocks the push stream.
const POLL_INTERVAL_MS = 30_000;

/** A server result that the session refreshes on each push event and keeps for offline use. */
export interface LiveResult<Data> {
  data: Data | undefined;
  error: Error | null;
  updatedAtMs: number;
  /** True while `data` still belongs to the previous query key. */
  isPlaceholder: boolean;
  retry: () => void;
}

export interface PagedLiveResult<Data> extends LiveResult<Data> {
  hasNextPage: boolean;
  requestNextPage: () => void;
}

function buildLiveResult<Data>(query: QueryObserverBaseResult<Data>): LiveResult<Data> {
  // After a refusal, such as the loss of a zone, the stored result is no longer the user's to see.
  const isRefused = query.error instanceof ApiError && query.error.kind === 'refused';
  return {
    data: isRefused ? undefined : query.data,
    error: query.error,
    updatedAtMs: query.dataUpdatedAt,
    isPlaceholder: query.isPlaceholderData,
    retry: () => void query.refetch(),
  };
}

/** Only the focused screen refetches on an event. The others refetch when they regain focus. */
function useRefreshOptions(): { subscribed: boolean; refetchInterval: number | false } {
  const needsPolling = useSyncStatus(
    ({ isOnline, isPushConnected }) => isOnline && !isPushConnected,
  );
  return { subscribed: useIsFocused(), refetchInterval: needsPolling && POLL_INTERVAL_MS };
}

export function useLiveQuery<Data>(options: UseQueryOptions<Data>): LiveResult<Data> {
  return buildLiveResult(useQuery({ ...options, ...useRefreshOptions() }));
}

export function useLivePages<Page extends { nextCursor: string | null }>({
  fetchPage,
  enabled = true,
  ...options
}: {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page>;
  enabled?: boolean;
  gcTime?: number;
  initialData?: InfiniteData<Page, string | null>;
  initialDataUpdatedAt?: number;
}): PagedLiveResult<Page[]> {
  const [requestedPageKey, setRequestedPageKey] = useState<string>();
  const state = useQueryClient().getQueryState<InfiniteData<Page>>(options.queryKey);
  const nextPageKey = hashKey([options.queryKey, state?.data?.pages.length]);
  const hasNextPage = Boolean(state?.data?.pages.at(-1)?.nextCursor);
  const isPageRequested = hasNextPage && requestedPageKey === nextPageKey && !state?.error;

  const query = useInfiniteQuery({
    ...options,
    ...useRefreshOptions(),
    // A refresh cancels a page request, so frequent events would otherwise prevent paging.
    enabled: enabled && !isPageRequested,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  const { fetchNextPage } = query;
  const shouldFetchPage = isPageRequested && !query.isFetchingNextPage;
  useEffect(() => {
    if (shouldFetchPage) void fetchNextPage();
  }, [shouldFetchPage, nextPageKey, fetchNextPage]);

  const { data, ...result } = buildLiveResult(query);
  return {
    ...result,
    data: data?.pages,
    hasNextPage,
    requestNextPage: () => setRequestedPageKey(nextPageKey),
  };
}
