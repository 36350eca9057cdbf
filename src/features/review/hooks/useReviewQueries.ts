import type { ReviewItem, ReviewListQuery, ReviewPage } from '@constancia/domain';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLivePages, useLiveQuery } from '../../../hooks/useLiveQuery';
import type { LiveResult, PagedLiveResult } from '../../../hooks/useLiveQuery';
import { useUnsentItems } from '../../../hooks/useUnsentItems';
import {
  applyQueuedDecision,
  applyQueuedOrderWrites,
  buildReviewList,
  type ReviewList,
} from '../../../services/supervision/queuedWrites';
import { useUserSession } from '../../../store/UserSessionProvider';

const LIST_QUERY_KEY = ['reviews'];

export type ReviewFilter = Omit<ReviewListQuery, 'cursor' | 'limit'>;

export function useReviewList(filter: ReviewFilter): PagedLiveResult<ReviewList> {
  const { api } = useUserSession();
  const unsentItems = useUnsentItems();
  const { data: pages, ...result } = useLivePages({
    queryKey: [...LIST_QUERY_KEY, filter],
    fetchPage: (cursor) => api.listReviews({ ...filter, cursor }),
  });
  const data = useMemo(() => pages && buildReviewList(pages, unsentItems), [pages, unsentItems]);
  return { ...result, data };
}

/** Finds the item's latest copy in the cached lists, so that it opens at once, and offline. */
function findListedItem(
  queryClient: QueryClient,
  visitId: string,
): { initialData?: ReviewItem; initialDataUpdatedAt?: number } | undefined {
  return queryClient
    .getQueriesData<InfiniteData<ReviewPage>>({ queryKey: LIST_QUERY_KEY })
    .map(([queryKey, list]) => ({
      initialData: list?.pages
        .flatMap(({ items }) => items)
        .find(({ visit }) => visit.id === visitId),
      initialDataUpdatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
    }))
    .filter(({ initialData }) => initialData !== undefined)
    .sort((left, right) => right.initialDataUpdatedAt - left.initialDataUpdatedAt)[0];
}

export function useReviewItem(visitId: string): LiveResult<ReviewItem> {
  const { api, queryClient } = useUserSession();
  const unsentItems = useUnsentItems();
  const listedItem = useMemo(() => findListedItem(queryClient, visitId), [queryClient, visitId]);
  const { data: item, ...result } = useLiveQuery({
    ...listedItem,
    queryKey: ['review', visitId],
    queryFn: () => api.getReview(visitId),
  });
  return {
    ...result,
    data: item && {
      ...item,
      visit: applyQueuedDecision(item.visit, unsentItems),
      order: applyQueuedOrderWrites(item.order, unsentItems),
    },
  };
}
