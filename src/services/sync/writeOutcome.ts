import type { BulkWriteResult } from '@constancia/domain';
import { isUnsent, type OutboxItem } from '../outbox/outboxItem';
import type { OutboxRepository } from '../outbox/outboxRepository';

/** A write without an answer after this time is reported as queued. */
const OUTCOME_TIMEOUT_MS = 3000;

export type WriteOutcome =
  | { type: 'sent' }
  | { type: 'queued' }
  /** With `skippedRecords`, a bulk write was applied to its other records. */
  | { type: 'refused'; errorCode: string; skippedRecords: BulkWriteResult['skipped'] };

function getOutcome(listedItems: OutboxItem[]): WriteOutcome {
  const refusedItem = listedItems.find(({ state }) => state === 'superseded');
  if (!refusedItem) return { type: listedItems.some(isUnsent) ? 'queued' : 'sent' };
  return {
    type: 'refused',
    errorCode: refusedItem.lastError ?? 'unknown',
    skippedRecords: listedItems.flatMap(({ skippedRecords }) => skippedRecords ?? []),
  };
}

/** Resolves once every item is answered, an attempt has failed, or `canUpload` returns false. */
export function waitForOutcome(
  outbox: OutboxRepository,
  itemIds: string[],
  canUpload: () => boolean,
): Promise<WriteOutcome> {
  const listItems = (): OutboxItem[] => outbox.listItems().filter(({ id }) => itemIds.includes(id));
  return new Promise((resolve) => {
    function reportOutcome(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(getOutcome(listItems()));
    }

    function checkItems(): void {
      const unsentItems = listItems().filter(isUnsent);
      const hasFailed = unsentItems.some(({ attempts }) => attempts > 0);
      if (unsentItems.length === 0 || hasFailed || !canUpload()) reportOutcome();
    }

    const timer = setTimeout(reportOutcome, OUTCOME_TIMEOUT_MS);
    const unsubscribe = outbox.store.subscribe(checkItems);
    checkItems();
  });
}
