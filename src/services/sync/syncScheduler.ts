import { uploadAuditEntries } from '../outbox/deviceAudit';
import { writeSyncState } from '../storage/syncState';
import { downloadNotifications, storeNotifications, uploadReadReceipts } from './notificationInbox';
import { getGroupKey } from '../outbox/outboxRepository';
import { OutboxUploader } from './outboxUploader';
import { subscribeToPush, type PushCredentials } from './pushSubscription';
import { refreshQueries } from './queryCache';
import type { SessionContext } from '../session/sessionContext';
import type { SettingsService } from '../settings/settingsService';
import { coalesceRuns, reportUnexpectedError, runInBackground } from '../tasks/backgroundTasks';
import { downloadOrderChanges } from './orderDownload';
import { deleteExpiredData } from './retention';
import { loadZones } from '../orders/zoneRepository';

export const SYNC_INTERVAL_MS = 5 * 60_000;

export interface SyncScheduler {
  /** Sends the outbox after a local write, unless the device is known to be offline. */
  requestUpload(): void;
  /** The same for profile fields, read receipts and audit entries. */
  requestMetadataUpload(): void;
  retryItem(itemId: string): Promise<void>;
  syncNow(): Promise<void>;
}

/** Decides when to upload and download. It runs until `context.signal` aborts. */
export function startSyncScheduler(
  context: SessionContext,
  settings: SettingsService,
  pushCredentials: PushCredentials,
): SyncScheduler {
  const { database, platform, reachability, stores } = context;
  const isCourier = stores.profile.getState().role === 'courier';
  let activeSyncCount = 0;
  let cleanupDate: string | null = null;

  function publishActivity(): void {
    const isSyncing = activeSyncCount > 0 || uploader.isUploading();
    if (isSyncing !== stores.syncStatus.getState().isSyncing) {
      stores.syncStatus.setState({ isSyncing });
    }
  }

  async function recordDownload(download: Promise<void>): Promise<void> {
    const isFirstDownload = stores.syncStatus.getState().firstDownload !== 'done';
    if (isFirstDownload) stores.syncStatus.setState({ firstDownload: 'loading' });
    try {
      await download;
    } catch (error) {
      if (isFirstDownload) stores.syncStatus.setState({ firstDownload: 'failed' });
      reachability.recordOutage();
      throw error;
    }
    const lastSyncAt = new Date().toISOString();
    stores.syncStatus.setState({ lastSyncAt, firstDownload: 'done' });
    await database.write((db) => writeSyncState(db, 'lastSyncAt', lastSyncAt));
    // Only after a download has confirmed that the server was not restored from a backup.
    if (cleanupDate === stores.businessDate.getState()) return;
    cleanupDate = stores.businessDate.getState();
    await deleteExpiredData(context);
  }

  const refreshData = coalesceRuns(async () => {
    if (isCourier) await recordDownload(downloadOrderChanges(context, requestUpload));
    await refreshQueries(context.queryClient);
  });
  const refreshNotifications = coalesceRuns(() => downloadNotifications(context));
  const syncProfile = coalesceRuns(async () => {
    const previousProfile = stores.profile.getState();
    // A supervisor has no order download, so the profile request marks the last sync.
    await (isCourier ? settings.syncProfile() : recordDownload(settings.syncProfile()));
    if (stores.profile.getState() === previousProfile) return;
    await database.write((transaction) => loadZones(context, transaction));
  });
  const syncReadReceipts = coalesceRuns(() => uploadReadReceipts(context));
  const syncAuditEntries = coalesceRuns(() => uploadAuditEntries(context));

  const uploader = new OutboxUploader(context, {
    onActivityChange: publishActivity,
    onRecordsSettled: () => {
      if (isCourier) runInBackground(refreshData());
    },
  });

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

  const push = subscribeToPush(context, pushCredentials, {
    onDataChanged: () => runInBackground(refreshData()),
    onNotification: (notification) =>
      runInBackground(storeNotifications(context, [notification], { shouldAnnounce: true })),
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
    const isReconnection = isConnected && !stores.syncStatus.getState().isOnline;
    reachability.recordConnectivity(isConnected);
    if (!isReconnection) return;
    push.reconnect();
    runInBackground(syncAll(retryTransientFailures()));
  });
  context.signal.addEventListener('abort', () => {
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
      const item = context.outbox.listItems().find(({ id }) => id === itemId);
      if (item) await uploader.retryItems((other) => getGroupKey(other) === getGroupKey(item));
    },
    syncNow: () => syncAll(retryAllItems()),
  };
}
