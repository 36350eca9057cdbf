import type { Platform } from '../../platform/platform';
import { uploadAuditEntries } from '../outbox/deviceAudit';
import { isCourierWrite } from '../outbox/outboxItem';
import { getGroupKey } from '../outbox/outboxRepository';
import { coalesceRuns } from '../tasks/coalesceRuns';
import { reportUnexpectedError, runInBackground } from '../tasks/failureLog';
import { createDownloads, type DownloadDependencies } from './downloads';
import {
  downloadNotifications,
  storeNotifications,
  uploadReadReceipts,
  type Inbox,
} from './notificationInbox';
import {
  isTransientFailure,
  OutboxUploader,
  type ItemPredicate,
  type UploaderOptions,
} from './outboxUploader';
import { subscribeToPush, type PushCredentials } from './pushSubscription';
import { isAwaitingLostWrite } from './storeRefusal';

export const SYNC_INTERVAL_MS = 5 * 60_000;

export interface SyncScheduler {
  /** Sends the outbox after a local write, unless the device is known to be offline. */
  requestUpload(): void;
  /** The same for profile fields, read receipts and audit entries. */
  requestMetadataUpload(): void;
  /** Sends every item that was not refused, without waiting for its retry time. */
  flushOutbox(): Promise<void>;
  retryItem(itemId: string): Promise<void>;
  syncNow(): Promise<void>;
}

export interface PhoneUploaderLink {
  /** True when it can send what this user recorded as a courier, before a promotion. */
  hasToken(): boolean;
  retryAll(): void;
}

export interface SchedulerDependencies extends DownloadDependencies {
  platform: Pick<Platform, 'appLifecycle' | 'connectivity' | 'createPushChannel'>;
  inbox: Inbox;
  signal: AbortSignal;
  storeResult: UploaderOptions['storeResult'];
  phoneUploader?: PhoneUploaderLink;
}

/** Decides when a session uploads and downloads. It runs until `signal` aborts. */
export function startSyncScheduler(
  dependencies: SchedulerDependencies,
  pushCredentials: PushCredentials,
): SyncScheduler {
  const { api, data, inbox, platform, reachability, settings, signal, status } = dependencies;
  const isCourier = data.profile.getState().role === 'courier';
  let activeTaskCount = 0;
  let reportedUnsentCount: number | null = null;

  function publishActivity(): void {
    const isSyncing = activeTaskCount > 0 || uploader.isUploading();
    if (isSyncing !== status.getState().isSyncing) status.setState({ isSyncing });
  }

  async function trackActivity(task: Promise<unknown>): Promise<void> {
    activeTaskCount += 1;
    publishActivity();
    await task.catch(reportUnexpectedError);
    activeTaskCount -= 1;
    publishActivity();
  }

  const retryItems = (predicate: ItemPredicate): Promise<void> =>
    trackActivity(uploader.retryItems((item) => predicate(item) || isAwaitingLostWrite(item)));
  const flushOutbox = (): Promise<void> => retryItems(isTransientFailure);
  const downloads = createDownloads(dependencies, () => void flushOutbox());
  // On a new phone, the backlog fills the inbox without a toast for each entry.
  const refreshNotifications = coalesceRuns(() =>
    downloadNotifications(inbox, api, { shouldAnnounce: status.getState().lastSyncAt !== null }),
  );
  const syncReadReceipts = coalesceRuns(() => uploadReadReceipts(inbox, api));
  const syncAuditEntries = coalesceRuns(() => uploadAuditEntries(data.database, api));
  const reportUnsentCount = coalesceRuns(async () => {
    if (!isCourier) return;
    reportedUnsentCount = status.getState().pendingCount;
    await api.reportDeviceStatus({ unsentCount: reportedUnsentCount });
  });

  const uploader = new OutboxUploader({
    ...data,
    api,
    signal,
    storeResult: dependencies.storeResult,
    canSend: (item) =>
      isCourier || !isCourierWrite(item) || !dependencies.phoneUploader?.hasToken(),
    isPaused: downloads.isRecovering,
    isDisconnected: () => reachability.isDisconnected,
    onRecordsAnswered: () => void downloads.refreshData(),
    onActivityChange() {
      // Between syncs, only the end of a reported backlog is sent, so a delivery adds no request.
      if (reportedUnsentCount && status.getState().pendingCount === 0) void reportUnsentCount();
      publishActivity();
    },
  });

  function syncAll(shouldRetry: ItemPredicate): Promise<void> {
    push.ensureRegistered();
    return trackActivity(
      Promise.all([
        retryItems(shouldRetry),
        downloads.refreshAndVerify(),
        refreshNotifications(),
        downloads.syncProfile(),
        syncReadReceipts(),
        syncAuditEntries(),
        reportUnsentCount(),
      ]),
    );
  }

  const syncNow = (): Promise<void> => syncAll(() => true);
  // These attempts are made whatever the connectivity report says, because it can be wrong.
  const syncOnSchedule = (): void => void syncAll(() => false);

  const push = subscribeToPush(dependencies, pushCredentials, {
    onDataChanged: () => void downloads.refreshData(),
    onNotification: (notification) =>
      runInBackground(storeNotifications(inbox, [notification], { shouldAnnounce: true })),
    onConnected: () =>
      void Promise.all([flushOutbox(), downloads.refreshData(), refreshNotifications()]),
  });

  reachability.onRecovery(() => void flushOutbox());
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
    void syncAll(isTransientFailure);
  });
  signal.addEventListener('abort', () => {
    clearInterval(interval);
    removeForegroundHandler();
    removeConnectionHandler();
  });

  void syncNow();

  return {
    flushOutbox,
    syncNow,
    requestUpload() {
      if (reachability.isDisconnected) return;
      // A supervisor's new write waits behind any failed one, so that one is tried again at once.
      runInBackground(isCourier ? uploader.flushOutbox() : uploader.retryItems(isTransientFailure));
    },
    requestMetadataUpload() {
      if (reachability.isDisconnected) return;
      if (settings.hasUnsentProfileUpdate()) void downloads.syncProfile();
      void Promise.all([syncReadReceipts(), syncAuditEntries()]);
    },
    async retryItem(itemId) {
      const item = data.outbox.listItems().find(({ id }) => id === itemId);
      if (item) await uploader.retryItems((other) => getGroupKey(other) === getGroupKey(item));
    },
  };
}
