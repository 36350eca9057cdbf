import type { Page } from '@constancia/domain';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

/** Returns an item's latest copy in the cached lists, with which its detail opens offline too. */
export function findCachedListItem<Item>(
  queryClient: QueryClient,
  listQueryKey: QueryKey,
  predicate: (item: Item) => boolean,
): { item: Item; updatedAtMs: number } | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: listQueryKey })
    .flatMap(([queryKey, list]) => {
      const item = list?.pages.flatMap(({ items }) => items).find(predicate);
      const updatedAtMs = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return item ? [{ item, updatedAtMs }] : [];
    })
    .sort((left, right) => right.updatedAtMs - left.updatedAtMs)[0];
}
