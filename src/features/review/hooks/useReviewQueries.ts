import type { ReviewItem, ReviewListQuery } from '@constancia/domain';
import { useMemo } from 'react';
import { useLivePages, useLiveQuery } from '../../../hooks/useLiveQuery';
import type { LiveResult, PagedLiveResult } from '../../../hooks/useLiveQuery';
import { useUnsentItems } from '../../../hooks/useUnsentItems';
import { findCachedListItem } from '../../../services/supervision/cachedListItem';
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

export function useReviewItem(visitId: string): LiveResult<ReviewItem> {
  const { api, queryClient } = useUserSession();
  const unsentItems = useUnsentItems();
  const cached = useMemo(
    () =>
      findCachedListItem<ReviewItem>(
        queryClient,
        LIST_QUERY_KEY,
        ({ visit }) => visit.id === visitId,
      ),
    [queryClient, visitId],
  );
  const { data: item, ...result } = useLiveQuery({
    queryKey: ['review', visitId],
    queryFn: () => api.getReview(visitId),
    initialData: cached?.item,
    initialDataUpdatedAt: cached?.updatedAtMs,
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
