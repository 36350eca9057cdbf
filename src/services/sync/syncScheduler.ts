import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { Platform } from '../../platform/platform';
import type { SyncApi } from '../api/syncApi';
import { uploadAuditEntries } from '../outbox/deviceAudit';
import { getGroupKey } from '../outbox/outboxRepository';
import type { SettingsService } from '../settings/settingsService';
import { writeSyncState } from '../storage/syncState';
import { coalesceRuns } from '../tasks/coalesceRuns';
import { reportUnexpectedError, runInBackground } from '../tasks/failureLog';
import type { LocalData } from './localData';
import {
  downloadNotifications,
  storeNotifications,
  uploadReadReceipts,
  type Inbox,
} from './notificationInbox';
import { downloadOrderChanges } from './orderDownload';
import { OutboxUploader } from './outboxUploader';
import { subscribeToPush, type PushCredentials } from './pushSubscription';
import { refreshQueries } from './queryCache';
import type { Reachability } from './reachability';
import { deleteExpiredData } from './retention';
import { storeUploadResult } from './storeUploadResult';
import type { SyncStatus } from './syncStatus';

export const SYNC_INTERVAL_MS = 5 * 60_000;

export interface SyncScheduler {
  /** Sends the outbox after a local write, unless the device is known to be offline. */
  requestUpload(): void;
  /** The same for profile fields, read receipts and audit entries. */
  requestMetadataUpload(): void;
  retryItem(itemId: string): Promise<void>;
  syncNow(): Promise<void>;
}

export interface SchedulerDependencies {
  platform: Pick<Platform, 'appLifecycle' | 'connectivity' | 'createPushChannel'>;
  api: SyncApi;
  data: LocalData;
  inbox: Inbox;
  settings: SettingsService;
  queryClient: QueryClient;
  reachability: Reachability;
  businessDate: StoreApi<string>;
  status: StoreApi<SyncStatus>;
  signal: AbortSignal;
}

/** Decides when to upload and download. It runs until `signal` aborts. */
export function startSyncScheduler(
  dependencies: SchedulerDependencies,
  pushCredentials: PushCredentials,
): SyncScheduler {
  const { api, businessDate, data, inbox, platform, queryClient } = dependencies;
  const { reachability, settings, signal, status } = dependencies;
  const { database, profile } = data;
  const isCourier = profile.getState().role === 'courier';
  let activeSyncCount = 0;
  let cleanupDate: string | null = null;

  function publishActivity(): void {
    const isSyncing = activeSyncCount > 0 || uploader.isUploading();
    if (isSyncing !== status.getState().isSyncing) {
      status.setState({ isSyncing });
    }
  }

  async function recordDownload(download: Promise<void>): Promise<void> {
    const isFirstDownload = status.getState().firstDownload !== 'done';
    if (isFirstDownload) status.setState({ firstDownload: 'loading' });
    try {
      await download;
    } catch (error) {
      if (isFirstDownload) status.setState({ firstDownload: 'failed' });
      reachability.recordOutage();
      throw error;
    }
    const lastSyncAt = new Date().toISOString();
    status.setState({ lastSyncAt, firstDownload: 'done' });
    await database.write((db) => writeSyncState(db, 'lastSyncAt', lastSyncAt));
    // Only after a download has confirmed that the server was not restored from a backup.
    if (cleanupDate === businessDate.getState()) return;
    cleanupDate = businessDate.getState();
    await deleteExpiredData(data);
  }

  const refreshData = coalesceRuns(async () => {
    if (isCourier)
      await recordDownload(
        downloadOrderChanges({ ...data, api, businessDate, status }, requestUpload),
      );
    await refreshQueries(queryClient);
  });
  // On a new phone, the backlog fills the inbox without a toast for each entry.
  const refreshNotifications = coalesceRuns(() =>
    downloadNotifications(inbox, api, { shouldAnnounce: status.getState().lastSyncAt !== null }),
  );
  const syncProfile = coalesceRuns(async () => {
    const previousProfile = profile.getState();
    // A supervisor has no order download, so the profile request marks the last sync.
    await (isCourier ? settings.syncProfile() : recordDownload(settings.syncProfile()));
    if (profile.getState() === previousProfile) return;
    await database.write((transaction) => data.zones.loadZones(transaction));
  });
  const syncReadReceipts = coalesceRuns(() => uploadReadReceipts(inbox, api));
  const syncAuditEntries = coalesceRuns(() => uploadAuditEntries(database, api));

  const uploader = new OutboxUploader(
    { ...data, api, reachability, signal },
    {
      storeResult: ({ item, result }) => storeUploadResult(data, inbox.events, item, result),
      // Screens overlay a supervisor's queued writes, which must stay queued until the refetch ends.
      beforeStoringResults: isCourier ? undefined : () => refreshQueries(queryClient),
      onActivityChange: publishActivity,
      onRecordsAnswered: () => {
        if (isCourier) runInBackground(refreshData());
      },
    },
  );

  async function syncAll(upload: Promise<void>): Promise<void> {
    activeSyncCount += 1;
    publishActivity();
    push.ensureRegistered();
    await Promise.all([
      upload.catch(reportUnexpectedError),
      refreshData(),
      refreshNotifications(),
      syncProfile(),
      syncReadReceipts(),
      syncAuditEntries(),
    ]);
    activeSyncCount -= 1;
    publishActivity();
  }

  function requestUpload(): void {
    if (!reachability.isDisconnected) runInBackground(uploader.flushOutbox());
  }

  const retryAllItems = (): Promise<void> => uploader.retryItems(() => true);
  const retryTransientFailures = (): Promise<void> =>
    uploader.retryItems(({ state }) => state !== 'refused');
  // These attempts are made whatever the connectivity report says, because it can be wrong.
  const syncOnSchedule = (): void => runInBackground(syncAll(uploader.flushOutbox()));

  const push = subscribeToPush(dependencies, pushCredentials, {
    onDataChanged: () => runInBackground(refreshData()),
    onNotification: (notification) =>
      runInBackground(storeNotifications(inbox, [notification], { shouldAnnounce: true })),
    onConnected: () =>
      runInBackground(
        Promise.all([retryTransientFailures(), refreshData(), refreshNotifications()]),
      ),
  });

  reachability.onRecovery(() => runInBackground(retryTransientFailures()));
  const interval = setInterval(syncOnSchedule, SYNC_INTERVAL_MS);
  const removeForegroundHandler = platform.appLifecycle.onForegroundChange((isForeground) => {
    if (!isForeground) return;
    push.reconnect();
    syncOnSchedule();
  });
  const removeConnectionHandler = platform.connectivity.onConnectionChange((isConnected) => {
    if (isConnected === null) return;
    const isReconnection = isConnected && !status.getState().isOnline;
    reachability.recordConnectivity(isConnected);
    if (!isReconnection) return;
    push.reconnect();
    runInBackground(syncAll(retryTransientFailures()));
  });
  signal.addEventListener('abort', () => {
    clearInterval(interval);
    removeForegroundHandler();
    removeConnectionHandler();
  });

  runInBackground(syncAll(retryAllItems()));

  return {
    requestUpload,
    requestMetadataUpload() {
      if (reachability.isDisconnected) return;
      if (settings.hasUnsentProfileUpdate()) runInBackground(syncProfile());
      runInBackground(Promise.all([syncReadReceipts(), syncAuditEntries()]));
    },
    async retryItem(itemId) {
      const item = data.outbox.listItems().find(({ id }) => id === itemId);
      if (item) await uploader.retryItems((other) => getGroupKey(other) === getGroupKey(item));
    },
    syncNow: () => syncAll(retryAllItems()),
  };
}
