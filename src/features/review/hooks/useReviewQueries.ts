import type {
  ReviewFilter,
  ReviewGroupList,
  ReviewItem,
  ReviewListQuery,
  ReviewPage,
} from '@constancia/domain';
import type { InfiniteData } from '@tanstack/react-query';
import type { LiveResult, PagedLiveResult } from '../../../hooks/useLiveQuery';
import { useLivePages, useLiveQuery } from '../../../hooks/useLiveQuery';
import { useWriteOverlay } from '../../../hooks/useWriteOverlay';
import { findCachedListItem } from '../../../services/supervision/cachedListItem';
import {
  buildReviewList,
  overlayReviewGroups,
  overlayReviewItem,
  type ReviewList,
} from '../../../services/supervision/writeOverlay';
import { useUserSession } from '../../../store/UserSessionProvider';

const LIST_QUERY_KEY = 'reviews';
const GROUPS_QUERY_KEY = 'review-groups';

export type ReviewListFilter = Omit<ReviewListQuery, 'cursor' | 'limit'>;

/** One `kind` starts from the cached list of both kinds, so that it opens at once, and offline. */
export function useReviewList(
  filter: ReviewListFilter,
  isEnabled = true,
): PagedLiveResult<ReviewList> {
  const { supervision, queryClient } = useUserSession();
  const allKinds = queryClient.getQueryState<InfiniteData<ReviewPage, string | null>>([
    LIST_QUERY_KEY,
    { ...filter, kind: undefined },
  ]);
  const { data: pages, ...result } = useLivePages({
    queryKey: [LIST_QUERY_KEY, filter],
    fetchPage: (cursor, signal) => supervision.listReviews({ ...filter, cursor }, signal),
    enabled: isEnabled,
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
  const overlay = useWriteOverlay(result.updatedAtMs);
  return { ...result, data: pages && buildReviewList(pages, overlay) };
}

/** One `kind` starts from the cached groups of both kinds. */
export function useReviewGroups(
  filter: ReviewFilter,
  isEnabled = true,
): LiveResult<ReviewGroupList> {
  const { supervision, queryClient } = useUserSession();
  const allKinds = queryClient.getQueryState<ReviewGroupList>([
    GROUPS_QUERY_KEY,
    { ...filter, kind: undefined },
  ]);
  const { data: list, ...result } = useLiveQuery({
    queryKey: [GROUPS_QUERY_KEY, filter],
    queryFn: ({ signal }) => supervision.listReviewGroups(filter, signal),
    enabled: isEnabled,
    initialData: filter.kind &&
      allKinds?.data && {
        ...allKinds.data,
        items: allKinds.data.items.filter(({ kind }) => kind === filter.kind),
      },
    initialDataUpdatedAt: allKinds?.dataUpdatedAt,
  });
  const overlay = useWriteOverlay(result.updatedAtMs);
  return { ...result, data: list && overlayReviewGroups(list, overlay) };
}

export function useReviewItem(visitId: string): LiveResult<ReviewItem> {
  const { supervision, queryClient } = useUserSession();
  const cached = findCachedListItem<ReviewItem>(
    queryClient,
    [LIST_QUERY_KEY],
    ({ visit }) => visit.id === visitId,
  );
  const { data: item, ...result } = useLiveQuery({
    queryKey: ['review', visitId],
    queryFn: ({ signal }) => supervision.getReview(visitId, signal),
    initialData: cached?.item,
    initialDataUpdatedAt: cached?.updatedAtMs,
  });
  const overlay = useWriteOverlay(result.updatedAtMs);
  return { ...result, data: item && overlayReviewItem(item, overlay) };
}
