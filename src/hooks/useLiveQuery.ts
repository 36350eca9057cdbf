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

export const POLL_INTERVAL_MS = 30_000;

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

/** Only the focused screen refetches on an event. It polls when the push stream is blocked. */
function useRefreshOptions(): { subscribed: boolean; refetchInterval: number | false } {
  const needsPolling = useSyncStatus(
    ({ isOnline, isPushConnected }) => isOnline && !isPushConnected,
  );
  return { subscribed: useIsFocused(), refetchInterval: needsPolling && POLL_INTERVAL_MS };
}

export function useLiveQuery<Data>(options: UseQueryOptions<Data>): LiveResult<Data> {
  return buildLiveResult(useQuery({ ...options, ...useRefreshOptions() }));
}

/**
 * For a result that is too costly to request on every event. It is requested when the screen gains
 * focus or the connection returns, and with `intervalMs` also at that interval.
 */
export function usePolledQuery<Data>(
  options: UseQueryOptions<Data> & { enabled?: boolean },
  intervalMs?: number,
): LiveResult<Data> {
  const isEnabled = options.enabled ?? true;
  const isFocused = useIsFocused();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const query = useQuery({
    ...options,
    subscribed: isFocused,
    enabled: ({ state }) => isEnabled && state.data === undefined,
  });
  const { refetch } = query;
  const shouldPoll = isEnabled && isFocused && isOnline;
  const queryHash = hashKey(options.queryKey);
  useEffect(() => {
    if (!shouldPoll) return;
    const requestResult = (): void => void refetch({ cancelRefetch: false });
    requestResult();
    const intervalId =
      intervalMs === undefined ? undefined : setInterval(requestResult, intervalMs);
    return () => clearInterval(intervalId);
  }, [shouldPoll, queryHash, intervalMs, refetch]);
  return buildLiveResult(query);
}

export function useLivePages<Page extends { nextCursor: string | null }>({
  fetchPage,
  enabled = true,
  ...options
}: {
  queryKey: QueryKey;
  /** `signal` aborts when `queryKey` changes, so that a superseded request is cancelled. */
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page>;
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
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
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
