import type { Notification } from '@constancia/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Platform } from '../../platform/platform';
import { insertAuditEntry, type RecordAudit } from '../outbox/deviceAudit';
import type { OutboxItem } from '../outbox/outboxItem';
import type { SettingsService } from '../settings/settingsService';
import type { LocalDatabase } from '../storage/localDatabase';
import { readSyncState } from '../storage/syncState';
import { adoptDatabaseEpoch } from './databaseEpoch';
import { loadNotifications, markNotificationsRead, type Inbox } from './notificationInbox';
import type { PushCredentials } from './pushSubscription';
import { createSyncEvents, type SyncEvents } from './syncEvents';
import {
  startSyncScheduler,
  type SchedulerDependencies,
  type SyncScheduler,
} from './syncScheduler';
import { persistUnsentCount } from './unsentCount';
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
  /** Returns the function that removes the handler. */
  onOutboxChange(handler: () => void): () => void;
  /** Sends the item, and the other unsent items of its order, without waiting for their timers. */
  retryOutboxItem(itemId: string): Promise<void>;
  /** Removes a superseded item from the list. No other item can be removed. */
  dismissOutboxItem(itemId: string): Promise<void>;
  /** Retries every unsent item and downloads changes. Failures appear in the sync status. */
  syncNow(): Promise<void>;
}

type SyncDependencies = Omit<SchedulerDependencies, 'inbox' | 'settings'> & {
  platform: Pick<Platform, 'generateId' | 'keyValueStorage'>;
};

export async function openSyncService(dependencies: SyncDependencies): Promise<SyncService> {
  const { data, platform, status } = dependencies;
  const { database, outbox, profile } = data;
  const inbox: Inbox = {
    database,
    store: createStore<Notification[]>(() => []),
    events: createSyncEvents(),
  };
  let scheduler: SyncScheduler | undefined;

  await database.write(async (transaction) => {
    await loadNotifications(inbox, transaction);
    const lastSyncAt = await readSyncState(transaction, 'lastSyncAt');
    if (lastSyncAt) status.setState({ lastSyncAt, firstDownload: 'done' });
  });
  persistUnsentCount(platform, data);

  return {
    notifications: inbox.store,
    onEvent: inbox.events.onEvent,
    async startSync(settings, credentials) {
      // Precedes the first upload, so that records which a restore lost precede their successors.
      await database.write((transaction) =>
        adoptDatabaseEpoch(outbox, transaction, profile.getState().databaseEpoch),
      );
      scheduler = startSyncScheduler({ ...dependencies, inbox, settings }, credentials);
    },
    async commitWrite(operation) {
      const result = await database.write(operation);
      scheduler?.requestUpload();
      return result;
    },
    waitForOutcome: (itemIds) =>
      waitForOutcome(
        outbox,
        itemIds,
        () => !!scheduler && !dependencies.reachability.isDisconnected,
      ),
    async recordAudit(action, entityId) {
      await database.write((db) => insertAuditEntry(db, platform.generateId(), action, entityId));
      scheduler?.requestMetadataUpload();
    },
    async markNotificationsRead(notificationIds) {
      await markNotificationsRead(inbox, notificationIds);
      scheduler?.requestMetadataUpload();
    },
    listOutboxItems: () => outbox.listItems(),
    onOutboxChange: outbox.store.subscribe,
    retryOutboxItem: async (itemId) => scheduler?.retryItem(itemId),
    dismissOutboxItem: (itemId) =>
      database.write(async (transaction) => {
        const item = outbox.listItems().find(({ id }) => id === itemId);
        if (item?.state !== 'superseded') return;
        await outbox.updateItems(transaction, [itemId], { state: 'dismissed' });
      }),
    syncNow: async () => scheduler?.syncNow(),
  };
}
