import type { Notification } from '@constancia/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { storeAuditEntry, type RecordAudit } from '../outbox/deviceAudit';
import { buildFinalProgress, isDismissible, type OutboxItem } from '../outbox/outboxItem';
import type { SettingsService } from '../settings/settingsService';
import type { LocalDatabase } from '../storage/localDatabase';
import { readSyncState } from '../storage/syncState';
import { adoptDatabaseEpoch } from './databaseEpoch';
import { loadNotifications, markNotificationsRead, type Inbox } from './notificationInbox';
import type { PushCredentials } from './pushSubscription';
import { storeUploadResult } from './storeUploadResult';
import { createSyncEvents, type SyncEvents } from './syncEvents';
import {
  startSyncScheduler,
  type SchedulerDependencies,
  type SyncScheduler,
} from './syncScheduler';
import { waitForOutcome, type WriteOutcome } from './writeOutcome';

export interface SyncService {
  /** Newest first. */
  notifications: StoreApi<Notification[]>;
  onEvent: SyncEvents['onEvent'];
  /** Starts uploads and downloads. Until then, work is only stored. */
  startSync(settings: SettingsService, credentials: PushCredentials): Promise<void>;
  /** Runs a transaction that adds outbox items, and then sends them. */
  commitWrite: LocalDatabase['write'];
  /** Resolves to the server's answer to the items, or to `queued` within 3 s. */
  waitForOutcome(itemIds: string[]): Promise<WriteOutcome>;
  recordAudit: RecordAudit;
  markNotificationsRead(notificationIds: string[]): Promise<void>;
  listOutboxItems(): readonly OutboxItem[];
  /** In epoch milliseconds. Null when the item waits for no timer. */
  getNextAttemptTimeMs(item: OutboxItem): number | null;
  /** Returns the function that removes the handler. */
  onOutboxChange(handler: () => void): () => void;
  /** Sends the item, and the other unsent items of its order, without waiting for their timers. */
  retryOutboxItem(itemId: string): Promise<void>;
  /** Does nothing unless the item `isDismissible`. */
  dismissOutboxItem(itemId: string): Promise<void>;
  /** Uploads without downloading. Failures appear in the sync status. */
  flushOutbox(): Promise<void>;
  /** Retries every unsent item and downloads changes. Failures appear in the sync status. */
  syncNow(): Promise<void>;
}

type SyncDependencies = Omit<
  SchedulerDependencies,
  'inbox' | 'settings' | 'storeResult' | 'isNewEpoch'
>;

export async function openSyncService(dependencies: SyncDependencies): Promise<SyncService> {
  const { data, status } = dependencies;
  const { database, outbox, profile } = data;
  const inbox: Inbox = {
    database,
    store: createStore<Notification[]>(() => []),
    events: createSyncEvents(),
  };
  const awaitedItemIds = new Set<string>();
  let scheduler: SyncScheduler | undefined;

  await database.write(async (transaction) => {
    await loadNotifications(inbox, transaction);
    const lastSyncAt = await readSyncState(transaction, 'lastSyncAt');
    if (lastSyncAt) status.setState({ lastSyncAt, firstDownload: 'done' });
  });

  const storeResult: SchedulerDependencies['storeResult'] = async (item, result) => {
    const isReportedByCaller = awaitedItemIds.has(item.id);
    const event = await storeUploadResult(data, item, result);
    if (event && !isReportedByCaller) inbox.events.emitEvent(event);
  };

  return {
    notifications: inbox.store,
    onEvent: inbox.events.onEvent,
    async startSync(settings, credentials) {
      const isNewEpoch = await database.write((transaction) =>
        adoptDatabaseEpoch(outbox, transaction, profile.getState().databaseEpoch),
      );
      scheduler = startSyncScheduler(
        { ...dependencies, inbox, settings, storeResult, isNewEpoch },
        credentials,
      );
    },
    async commitWrite(operation) {
      const result = await database.write(operation);
      scheduler?.requestUpload();
      return result;
    },
    async waitForOutcome(itemIds) {
      const canUpload = (): boolean => !!scheduler && !dependencies.reachability.isDisconnected;
      for (const id of itemIds) awaitedItemIds.add(id);
      const outcome = await waitForOutcome(outbox, itemIds, canUpload);
      for (const id of itemIds) awaitedItemIds.delete(id);
      return outcome;
    },
    async recordAudit(action, entityId) {
      await storeAuditEntry(data, action, entityId);
      scheduler?.requestMetadataUpload();
    },
    async markNotificationsRead(notificationIds) {
      await markNotificationsRead(inbox, notificationIds);
      scheduler?.requestMetadataUpload();
    },
    listOutboxItems: () => outbox.listItems(),
    getNextAttemptTimeMs: (item) =>
      item.nextAttemptAtMs === null ? null : Date.now() + outbox.getRemainingDelayMs(item),
    onOutboxChange: outbox.store.subscribe,
    retryOutboxItem: async (itemId) => scheduler?.retryItem(itemId),
    async dismissOutboxItem(itemId) {
      await database.write(async (transaction) => {
        const item = outbox.listItems().find(({ id }) => id === itemId);
        if (!item || !isDismissible(item)) return;
        await outbox.updateItems(
          transaction,
          [itemId],
          buildFinalProgress(data.clock, 'dismissed', null),
        );
        // A failed write has been blocking its successors.
        if (item.state !== 'superseded') transaction.afterCommit(() => scheduler?.requestUpload());
      });
    },
    flushOutbox: async () => scheduler?.flushOutbox(),
    async syncNow() {
      dependencies.phoneUploader?.retryAll();
      await scheduler?.syncNow();
    },
  };
}
