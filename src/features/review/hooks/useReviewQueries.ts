import type { ReviewItem, ReviewListQuery, ReviewPage } from '@constancia/domain';
import type { InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { LiveResult, PagedLiveResult } from '../../../hooks/useLiveQuery';
import { useLivePages, useLiveQuery } from '../../../hooks/useLiveQuery';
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
  const { supervision, queryClient } = useUserSession();
  const unsentItems = useUnsentItems();
  // One kind starts from the cached list of both kinds, so that it opens at once, and offline.
  const allKinds = queryClient.getQueryState<InfiniteData<ReviewPage, string | null>>([
    ...LIST_QUERY_KEY,
    { ...filter, kind: undefined },
  ]);
  const { data: pages, ...result } = useLivePages({
    queryKey: [...LIST_QUERY_KEY, filter],
    fetchPage: (cursor) => supervision.listReviews({ ...filter, cursor }),
    initialData: filter.kind &&
      allKinds?.data && {
        ...allKinds.data,
        pages: allKinds.data.pages.map((page) => ({
          ...page,
          items: page.items.filter(({ visit }) => visit.kind === filter.kind),
        })),
      },
    initialDataUpdatedAt: allKinds?.dataUpdatedAt,
  });
  const data = useMemo(() => pages && buildReviewList(pages, unsentItems), [pages, unsentItems]);
  return { ...result, data };
}

export function useReviewItem(visitId: string): LiveResult<ReviewItem> {
  const { supervision, queryClient } = useUserSession();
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
    queryFn: () => supervision.getReview(visitId),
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
