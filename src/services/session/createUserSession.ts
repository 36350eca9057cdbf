import type { Profile } from '@constancia/domain';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../../platform/platform';
import { createApiClient, type ApiClient } from '../api/apiClient';
import { createHttpClient } from '../api/httpClient';
import { openCaptureService } from '../capture/captureService';
import { createCourierCommands } from '../capture/courierCommands';
import { startBusinessDateTimer } from '../clock/businessDateTimer';
import { openServerClock } from '../clock/serverClock';
import { createOrderService } from '../orders/orderService';
import { openSettingsService } from '../settings/settingsService';
import { createSupervisionService } from '../supervision/supervisionService';
import { openLocalData, type LocalData } from '../sync/localData';
import { createQueryClient, persistQueryCache } from '../sync/queryCache';
import { Reachability } from '../sync/reachability';
import type { PhoneUploaderLink } from '../sync/syncScheduler';
import { openSyncService } from '../sync/syncService';
import { createSyncStatusStore } from '../sync/syncStatus';
import { createEvidenceAccess } from '../visits/evidenceAccess';
import { createHistoryService } from '../visits/historyService';
import type { UserSession } from './userSession';

export type SessionPlatform = Pick<
  Platform,
  | 'apiBaseUrl'
  | 'appVersion'
  | 'generateId'
  | 'systemClock'
  | 'keyValueStorage'
  | 'openSqliteConnection'
  | 'openEvidenceFiles'
  | 'createPushChannel'
  | 'connectivity'
  | 'appLifecycle'
  | 'location'
  | 'biometrics'
  | 'photoCapture'
>;

export interface UserSessionOptions {
  deviceId: string;
  /** Called at most once, and never after `dispose`. */
  onUnauthorized(): void;
  phoneUploader?: PhoneUploaderLink;
}

/** Opens the user's local data and starts syncing. It never waits for the network. */
export async function createUserSession(
  platform: SessionPlatform,
  initialProfile: Profile,
  token: string | null,
  { deviceId, onUnauthorized, phoneUploader }: UserSessionOptions,
): Promise<UserSession & { data: LocalData; api: ApiClient }> {
  const { appLifecycle, appVersion, generateId, keyValueStorage } = platform;
  const abortController = new AbortController();
  const { signal } = abortController;
  /** Run in reverse order of registration. */
  const cleanups: (() => unknown)[] = [];
  let disposal: Promise<void> | undefined;

  async function runCleanups(): Promise<void> {
    abortController.abort();
    for (const cleanup of cleanups.reverse()) await cleanup();
  }

  function handleUnauthorized(): void {
    if (signal.aborted) return;
    abortController.abort();
    onUnauthorized();
  }

  try {
    const profile = createStore(() => initialProfile);
    const clock = await openServerClock(platform);
    const businessDate = startBusinessDateTimer({ profile, clock, appLifecycle, signal });
    const data = await openLocalData(platform, clock, profile, businessDate);
    cleanups.push(data.database.close);

    const status = createSyncStatusStore(data.outbox.store, token !== null);
    const reachability = new Reachability(status);
    const http = createHttpClient({
      baseUrl: platform.apiBaseUrl,
      appVersion,
      startContact: clock.startContact,
      deviceId,
      token,
      signal,
      onRequestSettled: (error, request) =>
        error?.kind === 'unauthorized'
          ? handleUnauthorized()
          : reachability.recordRequest(error, request),
    });
    const api = createApiClient(http);
    const queryClient = createQueryClient();
    cleanups.push(() => queryClient.clear());
    if (initialProfile.role === 'supervisor') {
      cleanups.push(await persistQueryCache(queryClient, data.database, appVersion));
    }

    const sync = await openSyncService({
      platform,
      api,
      data,
      queryClient,
      reachability,
      businessDate,
      status,
      signal,
      phoneUploader,
    });
    const { commitWrite, recordAudit } = sync;
    const settings = await openSettingsService({ api, keyValueStorage, profile, recordAudit });
    const dependencies = {
      ...data,
      api,
      http,
      businessDate,
      queryClient,
      commitWrite,
      recordAudit,
      generateId,
      platform,
      signal,
    };
    const commands = createCourierCommands(dependencies);
    const capture = await openCaptureService({ ...dependencies, commands });
    cleanups.push(capture.close);
    if (token !== null) {
      const credentials = { token, deviceId, appVersion, onUnauthorized: handleUnauthorized };
      await sync.startSync(settings, credentials);
    }

    return {
      hasToken: token !== null,
      stores: {
        profile,
        businessDate,
        settings: settings.store,
        orders: data.orders.store,
        zones: data.zones.store,
        visitsRevision: data.visits.revision,
        syncStatus: status,
        notifications: sync.notifications,
      },
      api,
      data,
      clock,
      queryClient,
      settings,
      sync,
      commands,
      capture,
      orders: createOrderService(dependencies),
      history: createHistoryService(dependencies),
      evidence: createEvidenceAccess(dependencies),
      supervision: createSupervisionService(dependencies),
      dispose: () => (disposal ??= runCleanups()),
    };
  } catch (error) {
    await runCleanups();
    throw error;
  }
}
