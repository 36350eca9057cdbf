import { DAY_MS } from '@constancia/domain';
import type { QueryClient } from '@tanstack/react-query';
import { isUnsent, type OutboxItem } from '../outbox/outboxItem';
import type { OutboxRepository } from '../outbox/outboxRepository';
import { runInBackground } from '../tasks/failureLog';

export const ACKNOWLEDGED_WRITES_KEY = ['acknowledged-writes'];
const MAX_ACKNOWLEDGED_WRITE_COUNT = 500;

export interface AcknowledgedWrite {
  item: OutboxItem;
  /** In `Date.now()` time, as is a query's `dataUpdatedAt`. */
  acknowledgedAtMs: number;
}

/** A superseded bulk write was applied to the records other than its `skippedRecords`. */
function isApplied({ state, skippedRecords }: OutboxItem): boolean {
  return state === 'sent' || (state === 'superseded' && skippedRecords !== null);
}

/**
 * Records each write that the server applies, because results cached before it do not contain it.
 * The record is itself a cached query, so that it is stored and restored with those results.
 */
export function trackAcknowledgedWrites(outbox: OutboxRepository, queryClient: QueryClient): void {
  outbox.onOrdersChange((_orderIds, changedItems) => {
    const acknowledgedAtMs = Date.now();
    const writes = changedItems.filter(isApplied).map((item) => ({ item, acknowledgedAtMs }));
    if (writes.length === 0) return;
    queryClient.setQueryData<AcknowledgedWrite[]>(ACKNOWLEDGED_WRITES_KEY, (earlierWrites = []) =>
      [...earlierWrites, ...writes]
        .filter((write) => write.acknowledgedAtMs > acknowledgedAtMs - DAY_MS)
        .slice(-MAX_ACKNOWLEDGED_WRITE_COUNT),
    );
    // Restarts each request that could be read before the write and received after this moment.
    runInBackground(queryClient.invalidateQueries({ fetchStatus: 'fetching' }));
  });
}

/** Returns, oldest first, the writes that a result received at `updatedAtMs` can lack. */
export function listOverlayWrites(
  acknowledgedWrites: AcknowledgedWrite[],
  outboxItems: readonly OutboxItem[],
  updatedAtMs: number,
): OutboxItem[] {
  return [
    ...acknowledgedWrites
      .filter(({ acknowledgedAtMs }) => acknowledgedAtMs >= updatedAtMs)
      .map(({ item }) => item),
    ...outboxItems.filter(isUnsent),
  ];
}
