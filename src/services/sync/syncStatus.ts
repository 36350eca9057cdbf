import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OutboxCounts } from '../outbox/outboxRepository';

export interface SyncStatus extends OutboxCounts {
  isOnline: boolean;
  isSyncing: boolean;
  firstDownload: 'loading' | 'failed' | 'done';
  lastSyncAt: string | null;
  /** The error code of the latest download, if it failed. */
  downloadError: string | null;
  isPushConnected: boolean;
}

export function createSyncStatusStore(
  outboxCounts: StoreApi<OutboxCounts>,
  hasToken: boolean,
): StoreApi<SyncStatus> {
  const store = createStore<SyncStatus>(() => ({
    ...outboxCounts.getState(),
    isOnline: hasToken,
    isSyncing: false,
    firstDownload: hasToken ? 'loading' : 'failed',
    lastSyncAt: null,
    downloadError: null,
    isPushConnected: false,
  }));
  outboxCounts.subscribe((counts) => store.setState(counts));
  return store;
}
