import { getBusinessDate } from '@constancia/domain';
import { sql } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../../platform/platform';
import { createHttpClient } from '../api/httpClient';
import { createSyncApi, type SyncApi } from '../api/syncApi';
import type { ServerClock } from '../clock/serverClock';
import { hasUnsentAuditEntries, uploadAuditEntries } from '../outbox/deviceAudit';
import { isCourierWrite } from '../outbox/outboxItem';
import { summarizeUnsentWork } from '../outbox/unsentWork';
import { drafts } from '../storage/schema';
import { openOutboxData, type OutboxData, type StoragePlatform } from './localData';
import type { OutboxRegistry } from './outboxRegistry';
import { OutboxUploader, type ItemPredicate } from './outboxUploader';
import { storeUploadResult } from './storeUploadResult';

/** Stands for the owner of an outbox that has no record of one, and therefore no token. */
const UNKNOWN_OWNER = { id: '', name: '', businessTimeZone: 'UTC' };

/** A summary reads the whole outbox, so a backlog is not summarised after each of its uploads. */
const SUMMARY_INTERVAL_MS = 250;

export interface TokenUploadDependencies {
  platform: StoragePlatform & Pick<Platform, 'apiBaseUrl' | 'appVersion'>;
  registry: OutboxRegistry;
  getDeviceId(): Promise<string>;
  getClock(): Promise<ServerClock>;
}

/** Opens an outbox that no session has open, for the duration of `operation`. */
export async function runWithOutbox<Result>(
  { platform, registry, getClock }: TokenUploadDependencies,
  storageName: string,
  operation: (data: OutboxData) => Promise<Result>,
): Promise<Result> {
  const owner = registry.findSummary(storageName)?.owner ?? UNKNOWN_OWNER;
  const businessDate = createStore(() => getBusinessDate(Date.now(), owner.businessTimeZone));
  const data = await openOutboxData(
    platform,
    await getClock(),
    storageName,
    { getState: () => owner },
    businessDate,
  );
  return operation(data).finally(data.database.close);
}

/**
 * Runs `operation` with the outbox's upload token, and resolves to undefined without one. A 401
 * cancels the operation's requests and deletes that token.
 */
export async function runWithUploadToken<Result>(
  { platform, registry, getClock, getDeviceId }: TokenUploadDependencies,
  storageName: string,
  signal: AbortSignal,
  operation: (api: SyncApi, signal: AbortSignal) => Promise<Result>,
): Promise<Result | undefined> {
  const [token, deviceId] = [await registry.readToken(storageName), await getDeviceId()];
  if (!token) return undefined;
  const { startContact } = await getClock();
  const controller = new AbortController();
  const cancelRequests = (): void => controller.abort();
  if (signal.aborted) cancelRequests();
  signal.addEventListener('abort', cancelRequests);
  let isUnauthorized = false;
  const http = createHttpClient({
    baseUrl: platform.apiBaseUrl,
    appVersion: platform.appVersion,
    startContact,
    deviceId,
    token,
    signal: controller.signal,
    onRequestSettled(error) {
      isUnauthorized = error?.kind === 'unauthorized';
      if (isUnauthorized) cancelRequests();
    },
  });
  try {
    return await operation(createSyncApi(http), controller.signal);
  } finally {
    cancelRequests();
    signal.removeEventListener('abort', cancelRequests);
    if (isUnauthorized) await registry.deleteToken(storageName);
  }
}

/** Keeps the summary's `work` current until the returned function is called. */
export function watchUnsentWork(
  registry: OutboxRegistry,
  storageName: string,
  { outbox }: OutboxData,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function publishWork(): void {
    clearTimeout(timer);
    timer = undefined;
    registry.publishSummary(storageName, { work: summarizeUnsentWork(outbox) });
  }
  publishWork();
  const unsubscribe = outbox.store.subscribe(({ pendingCount }, previous) => {
    // Timers stop in the background, where a reminder depends on whether anything is unsent.
    if (pendingCount === 0 || previous.pendingCount === 0) publishWork();
    else timer ??= setTimeout(publishWork, SUMMARY_INTERVAL_MS);
  });
  return () => {
    unsubscribe();
    publishWork();
  };
}

/** Publishes the outbox's counts, and resolves to whether anything is unsent. */
export async function inspectOutbox(
  registry: OutboxRegistry,
  storageName: string,
  { database, outbox }: OutboxData,
): Promise<boolean> {
  const draftCount = sql<number>`total(json_array_length(${drafts.content}, '$.drafts'))`;
  const [counts] = await database.read((db) =>
    db
      .select({ draftCount })
      .from(drafts)
      .where(sql`json_valid(${drafts.content})`),
  );
  const work = summarizeUnsentWork(outbox);
  registry.publishSummary(storageName, { ...counts, work });
  return work.totalCount > 0 || database.read(hasUnsentAuditEntries);
}

/** Sends the courier's items that are due or match `shouldRetry`, and then the audit entries. */
export async function uploadCourierWork(
  data: OutboxData,
  api: SyncApi,
  signal: AbortSignal,
  shouldRetry: ItemPredicate,
): Promise<void> {
  const uploader = new OutboxUploader({
    ...data,
    api,
    signal,
    canSend: isCourierWrite,
    storeResult: async (item, result) => void (await storeUploadResult(data, item, result)),
  });
  await uploader.retryItems(shouldRetry);
  await uploadAuditEntries(data.database, api);
}
