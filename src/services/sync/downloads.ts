import { addCalendarDays, type Profile } from '@constancia/domain';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { AccountApi } from '../api/accountApi';
import { ApiError } from '../api/apiError';
import type { SyncApi } from '../api/syncApi';
import type { SettingsService } from '../settings/settingsService';
import { readSyncState, writeSyncState } from '../storage/syncState';
import { coalesceRuns } from '../tasks/coalesceRuns';
import { adoptDatabaseEpoch } from './databaseEpoch';
import type { LocalData } from './localData';
import { downloadOrderChanges } from './orderDownload';
import { refreshQueries } from './queryCache';
import type { Reachability } from './reachability';
import { deleteExpiredData } from './retention';
import { sendItem } from './sendItem';
import { storeUploadResult } from './storeUploadResult';
import type { SyncStatus } from './syncStatus';
import { createUploadVerifier } from './uploadVerification';

export interface DownloadDependencies {
  api: SyncApi & Pick<AccountApi, 'getProfile'>;
  data: LocalData;
  settings: Pick<SettingsService, 'syncProfile' | 'hasUnsentProfileUpdate'>;
  queryClient: QueryClient;
  reachability: Reachability;
  businessDate: StoreApi<string>;
  status: StoreApi<SyncStatus>;
  /** True when the session's profile came from another epoch than the phone's data. */
  isNewEpoch: boolean;
}

/** No function rejects: a failure appears in the sync status. */
export interface Downloads {
  /** Downloads what a change on the server can have affected. */
  refreshData(): Promise<void>;
  /** Also verifies that the server still holds the uploads that it acknowledged. */
  refreshAndVerify(): Promise<void>;
  syncProfile(): Promise<void>;
  /** While it is true, uploads must wait, so that lost records precede their successors. */
  isRecovering(): boolean;
}

const formatAccess = ({ zoneIds, contractorId, readOnly, databaseEpoch }: Profile): string =>
  JSON.stringify([zoneIds, contractorId, readOnly, databaseEpoch]);

/** `onWritesRequeued` is called when writes that the server lost are in the outbox again. */
export function createDownloads(
  dependencies: DownloadDependencies,
  onWritesRequeued: () => void,
): Downloads {
  const { api, businessDate, data, queryClient, reachability, settings, status } = dependencies;
  const { database, profile } = data;
  const isCourier = profile.getState().role === 'courier';
  const verifyUploads = createUploadVerifier(data, api);
  let isVerificationRequested = false;
  let isRecovering = isCourier && dependencies.isNewEpoch;

  async function recordDownload(download: Promise<void>): Promise<void> {
    const isFirstDownload = status.getState().firstDownload !== 'done';
    if (isFirstDownload) status.setState({ firstDownload: 'loading' });
    await download.catch((error: unknown) => {
      if (isFirstDownload) status.setState({ firstDownload: 'failed' });
      status.setState({ downloadError: error instanceof ApiError ? error.code : 'unknown' });
      reachability.recordOutage();
      throw error;
    });
    const lastSyncAt = new Date().toISOString();
    status.setState({ lastSyncAt, firstDownload: 'done', downloadError: null });
    await database.write((db) => writeSyncState(db, 'lastSyncAt', lastSyncAt));
  }

  const readVerificationDate = (): Promise<string | null> =>
    database.read((db) => readSyncState(db, 'fullVerificationDate'));

  /** Downloads omit a visit whose assignment was lost, so only a repeat shows its rejection. */
  async function refreshUnassignedVisits(): Promise<void> {
    for (const item of data.outbox.listItems()) {
      if (item.state !== 'held' || item.lastError !== 'assignment_unknown') continue;
      const result = await sendItem({ ...data, api }, item);
      if (result.type === 'held') await storeUploadResult(data, item, result);
    }
  }

  /** Once a day it verifies every retained upload, and only then deletes the expired ones. */
  async function maintainLocalData(): Promise<void> {
    const today = businessDate.getState();
    const isDue = (await readVerificationDate()) !== today;
    const shouldVerify = isCourier && !isRecovering && (isDue || isVerificationRequested);
    isVerificationRequested = false;
    if (shouldVerify) {
      if (await verifyUploads(isDue ? undefined : addCalendarDays(today, -1))) onWritesRequeued();
      await refreshUnassignedVisits();
    }
    if (!isDue) return;
    await deleteExpiredData(data, today);
    await database.write((db) => writeSyncState(db, 'fullVerificationDate', today));
  }

  /** After a restore, lost visits are queued first, so that their orders never appear as open. */
  async function downloadOrders(isNewEpoch: boolean): Promise<void> {
    if (isNewEpoch || (status.getState().lastSyncAt && !(await readVerificationDate()))) {
      isRecovering = true;
      await verifyUploads();
    }
    const result = await downloadOrderChanges({ ...data, api, businessDate, status });
    if (result === 'new_epoch') await downloadOrders(true);
  }

  async function syncOrders(): Promise<void> {
    try {
      await recordDownload(downloadOrders(isRecovering));
      await maintainLocalData();
    } finally {
      const wasRecovering = isRecovering;
      isRecovering = false;
      if (wasRecovering) onWritesRequeued();
    }
  }

  /** A supervisor has no order download, so her profile carries the epoch and marks the last sync. */
  async function downloadSupervisorProfile(): Promise<void> {
    await recordDownload(settings.syncProfile());
    const { databaseEpoch } = profile.getState();
    if (await database.write((db) => adoptDatabaseEpoch(data.outbox, db, databaseEpoch))) {
      onWritesRequeued();
    }
    await maintainLocalData();
  }

  const syncProfile = coalesceRuns(async () => {
    const previousProfile = profile.getState();
    await (isCourier ? settings.syncProfile() : downloadSupervisorProfile());
    if (profile.getState() === previousProfile) return;
    await database.write((transaction) => data.zones.loadZones(transaction));
  });

  /** Runs on every change in her zones, so it downloads their polygons only after a difference. */
  async function checkSupervisorAccess(): Promise<void> {
    const current = await api.getProfile({ includeZones: false });
    const hasChanged = formatAccess(current) !== formatAccess(profile.getState());
    if (hasChanged || status.getState().downloadError) await syncProfile();
  }

  const refreshData = coalesceRuns(async () => {
    if (isCourier) await syncOrders();
    await Promise.all([refreshQueries(queryClient), isCourier || checkSupervisorAccess()]);
  });

  return {
    refreshData,
    syncProfile,
    isRecovering: () => isRecovering,
    refreshAndVerify() {
      isVerificationRequested = true;
      return refreshData();
    },
  };
}
