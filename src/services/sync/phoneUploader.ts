import type { DeviceAuditAction } from '@constancia/domain';
import { Mutex } from 'async-mutex';
import type { Platform } from '../../platform/platform';
import { openServerClock } from '../clock/serverClock';
import { storeAuditEntry } from '../outbox/deviceAudit';
import type { OutboxOwner } from '../outbox/outboxOwner';
import { getStorageName } from '../storage/storageName';
import { coalesceRuns } from '../tasks/coalesceRuns';
import { reportUnexpectedError } from '../tasks/failureLog';
import type { OutboxData } from './localData';
import { isTransientFailure, type ItemPredicate } from './outboxUploader';
import { isAwaitingLostWrite } from './storeRefusal';
import {
  inspectOutbox,
  runWithOutbox,
  runWithUploadToken,
  uploadCourierWork,
  watchUnsentWork,
  type TokenUploadDependencies,
} from './tokenUpload';

export const UNREACHABLE_RETRY_DELAY_MS = 30_000;
/** Nobody can press Retry for these outboxes, so a flagged item is tried again after this time. */
const FLAGGED_RETRY_DELAY_MS = 10 * 60_000;

/** The failed items that a pass tries before their retry time, from the fewest to all. */
const RETRY_SCOPES = {
  flagged: ({ state }) => state === 'flagged',
  transient: (item) => isTransientFailure(item) || isAwaitingLostWrite(item),
  all: () => true,
} satisfies Record<string, ItemPredicate>;

export interface PhoneUploaderDependencies extends Omit<TokenUploadDependencies, 'getClock'> {
  platform: TokenUploadDependencies['platform'] &
    Pick<Platform, 'appLifecycle' | 'connectivity' | 'keyValueStorage'>;
  /** Resolves once the revocation is stored. */
  revokeToken(token: string): Promise<void>;
}

export interface AttachedSession {
  data: OutboxData;
  /** False after an offline unlock and for a supervisor, whose token cannot send visits. */
  sendsCourierWrites: boolean;
  /** Called first in each background run. */
  flushOutbox(): Promise<void>;
}

/**
 * Sends every courier's outbox on the phone with its upload token, except the one that a signed-in
 * courier's session sends. A user's database is open either here or in their session, never in both.
 */
export class PhoneUploader {
  private readonly dependencies: PhoneUploaderDependencies & TokenUploadDependencies;
  private readonly mutex = new Mutex();
  private readonly runPass = coalesceRuns(() =>
    this.mutex.runExclusive(() => this.uploadOutboxes()),
  );
  private readonly retryScopes = new Set<ItemPredicate>();
  /** Whether each outbox had anything unsent when it was last read. */
  private readonly hasWorkByStorageName = new Map<string, boolean>();
  private session: (AttachedSession & { storageName: string; stopWatching(): void }) | null = null;
  private passController = new AbortController();
  private waitingOperationCount = 0;
  private isRegistryLoaded = false;
  /** Empty unless the uploader is started. */
  private subscriptions: (() => void)[] = [];
  private passTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(dependencies: PhoneUploaderDependencies) {
    this.dependencies = {
      ...dependencies,
      getClock: async () => this.session?.data.clock ?? openServerClock(dependencies.platform),
    };
  }

  /** Uploads now, on each reconnection and return to the foreground, and when a retry is due. */
  start(): void {
    const { appLifecycle, connectivity } = this.dependencies.platform;
    const requestPassIf = (condition: boolean | null): void => {
      if (condition) this.requestPass(RETRY_SCOPES.transient);
    };
    this.subscriptions = [
      connectivity.onConnectionChange(requestPassIf),
      appLifecycle.onForegroundChange(requestPassIf),
    ];
    this.retryAll();
  }

  /** Also sends the items that the server refused. */
  retryAll(): void {
    this.requestPass(RETRY_SCOPES.all);
  }

  /** Cancels requests and timers, and discards what was read from storage. */
  stop(): Promise<void> {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    return this.runBetweenPasses(async () => {
      clearTimeout(this.passTimer);
      this.hasWorkByStorageName.clear();
      this.isRegistryLoaded = false;
    });
  }

  /** Calls `openSession` while the owner's database is closed here. */
  attachSession<Session extends AttachedSession>(
    owner: OutboxOwner,
    openSession: () => Promise<Session>,
  ): Promise<Session> {
    const { registry } = this.dependencies;
    const storageName = getStorageName(owner.id);
    return this.runBetweenPasses(async () => {
      await registry.recordSignIn(storageName, owner);
      const session = await openSession();
      const subscriptions = [
        watchUnsentWork(registry, storageName, session.data),
        session.data.outbox.store.subscribe(({ pendingCount }, previous) => {
          if (!session.sendsCourierWrites && pendingCount > previous.pendingCount)
            this.requestPass();
        }),
      ];
      const stopWatching = (): void => subscriptions.forEach((unsubscribe) => unsubscribe());
      this.session = { ...session, storageName, stopWatching };
      return session;
    });
  }

  /** Takes over the attached session's outbox once `closeSession` has closed its database. */
  detachSession(closeSession: () => Promise<void>, { isSignedOut = false } = {}): Promise<void> {
    return this.runBetweenPasses(async () => {
      await closeSession();
      const { session } = this;
      if (!session) return;
      this.session = null;
      session.stopWatching();
      this.hasWorkByStorageName.delete(session.storageName);
      if (isSignedOut) await this.dependencies.registry.recordSignOut(session.storageName);
    });
  }

  /** Stores the user's new upload token, and revokes the one that it replaces. */
  storeToken(userId: string, token: string, signInTimeMs: number): Promise<void> {
    const { registry, revokeToken } = this.dependencies;
    const storageName = getStorageName(userId);
    return this.runBetweenPasses(async () => {
      const previousToken = await registry.readToken(storageName);
      await registry.writeToken(storageName, token, signInTimeMs);
      if (previousToken) await revokeToken(previousToken);
    });
  }

  /** Stores the entry in the user's own database, whether or not they are signed in. */
  recordAudit(userId: string, action: DeviceAuditAction): Promise<void> {
    const storageName = getStorageName(userId);
    return this.runBetweenPasses(() => {
      this.hasWorkByStorageName.delete(storageName);
      return this.runWithData(storageName, (data) => storeAuditEntry(data, action, userId));
    });
  }

  /** Names the owner of an outbox whose session ended in an earlier process. */
  registerLockedOwner(owner: OutboxOwner): Promise<void> {
    const { registry } = this.dependencies;
    return this.runBetweenPasses(() => registry.recordSignIn(getStorageName(owner.id), owner));
  }

  /** Sends every outbox once, also without `start`. It resolves soon after `signal` aborts. */
  async uploadAll(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    let cancelRun = (): void => {};
    const cancellation = new Promise<void>((resolve) => {
      cancelRun = () => resolve(this.passController.abort());
    });
    signal.addEventListener('abort', cancelRun);
    await Promise.race([this.session?.flushOutbox(), cancellation]);
    while (!signal.aborted) {
      this.retryScopes.add(RETRY_SCOPES.transient);
      await this.runPass();
      // A sign-in or a lock cancels the pass, which is then repeated.
      if (!this.passController.signal.aborted) break;
    }
    signal.removeEventListener('abort', cancelRun);
  }

  /** The unread count of the courier who has not signed out. Undefined without a token. */
  countUnreadNotifications(signal: AbortSignal): Promise<number | undefined> {
    return this.runBetweenPasses(async () => {
      const summary = this.dependencies.registry.store.getState().find((item) => !item.isSignedOut);
      if (!summary || this.waitingOperationCount > 1) return undefined;
      // As a pass, this request gives way to a sign-in or a lock.
      const controller = (this.passController = new AbortController());
      signal.addEventListener('abort', () => controller.abort());
      const { storageName } = summary;
      const response = await runWithUploadToken(
        this.dependencies,
        storageName,
        controller.signal,
        (api) => api.countUnreadNotifications(),
      );
      return response?.unreadCount;
    });
  }

  private requestPass(retryScope?: ItemPredicate): void {
    if (this.subscriptions.length === 0) return;
    if (retryScope) this.retryScopes.add(retryScope);
    void this.runPass();
  }

  /** Cancels the pass in progress, which on a slow link can take minutes, and starts another later. */
  private async runBetweenPasses<Result>(operation: () => Promise<Result>): Promise<Result> {
    this.waitingOperationCount += 1;
    this.passController.abort();
    return this.mutex.runExclusive(async () => {
      try {
        await this.loadRegistry();
        return await operation();
      } finally {
        this.waitingOperationCount -= 1;
        this.requestPass(RETRY_SCOPES.transient);
      }
    });
  }

  private async loadRegistry(): Promise<void> {
    if (!this.isRegistryLoaded) await this.dependencies.registry.loadRecords();
    this.isRegistryLoaded = true;
  }

  private runWithData<Result>(
    storageName: string,
    operation: (data: OutboxData) => Promise<Result>,
  ): Promise<Result> {
    if (this.session?.storageName === storageName) return operation(this.session.data);
    return runWithOutbox(this.dependencies, storageName, operation);
  }

  private async uploadOutboxes(): Promise<void> {
    if (this.waitingOperationCount > 0) return;
    clearTimeout(this.passTimer);
    const { signal } = (this.passController = new AbortController());
    const scopes = [RETRY_SCOPES.flagged, ...this.retryScopes];
    this.retryScopes.clear();
    const shouldRetry: ItemPredicate = (item) => scopes.some((isInScope) => isInScope(item));
    await this.loadRegistry();

    let nextPassDelayMs = Infinity;
    for (const { storageName } of this.dependencies.registry.store.getState()) {
      const delayMs = await this.uploadOutbox(storageName, signal, shouldRetry).catch((error) => {
        reportUnexpectedError(error);
        return UNREACHABLE_RETRY_DELAY_MS;
      });
      nextPassDelayMs = Math.min(nextPassDelayMs, delayMs);
    }
    if (signal.aborted) scopes.forEach((scope) => this.retryScopes.add(scope));
    if (nextPassDelayMs === Infinity || this.subscriptions.length === 0) return;
    this.passTimer = setTimeout(() => this.requestPass(), nextPassDelayMs);
  }

  /** Resolves to the time until the outbox needs another pass. */
  private async uploadOutbox(
    storageName: string,
    passSignal: AbortSignal,
    shouldRetry: ItemPredicate,
  ): Promise<number> {
    const { dependencies, hasWorkByStorageName } = this;
    const { registry, revokeToken } = dependencies;
    const isAttached = this.session?.storageName === storageName;
    if (isAttached && this.session?.sendsCourierWrites) return Infinity;
    if (passSignal.aborted) return UNREACHABLE_RETRY_DELAY_MS;
    const getUnsentCount = (): number => registry.findSummary(storageName)?.work.totalCount ?? 0;
    const inspectData = async (data: OutboxData): Promise<void> =>
      void hasWorkByStorageName.set(storageName, await inspectOutbox(registry, storageName, data));
    if (isAttached || !hasWorkByStorageName.has(storageName)) {
      await this.runWithData(storageName, inspectData);
    }

    let delayMs = Infinity;
    if (hasWorkByStorageName.get(storageName)) {
      await runWithUploadToken(dependencies, storageName, passSignal, async (api, signal) => {
        const unsentCount = getUnsentCount();
        // While the server is unreachable this fails first, so no item consumes an attempt.
        await api.reportDeviceStatus({ unsentCount }).catch((error: unknown) => {
          this.retryScopes.add(RETRY_SCOPES.transient);
          throw error;
        });
        await this.runWithData(storageName, async (data) => {
          const stopWatching = watchUnsentWork(registry, storageName, data);
          await uploadCourierWork(data, api, signal, shouldRetry).finally(stopWatching);
          if (unsentCount > 0) await api.reportDeviceStatus({ unsentCount: getUnsentCount() });
          await inspectData(data);
          if (!registry.findSummary(storageName)?.work.isUploadable) return;
          const isQueued = data.outbox.store.getState().failedCount < getUnsentCount();
          delayMs = Math.min(
            data.outbox.getNextDelayMs(),
            isQueued ? UNREACHABLE_RETRY_DELAY_MS : FLAGGED_RETRY_DELAY_MS,
          );
        });
      });
    }

    if (registry.findSummary(storageName)?.isSignedOut && getUnsentCount() === 0) {
      const token = await registry.readToken(storageName);
      if (token) await revokeToken(token);
      await registry.deleteRecord(storageName);
    }
    return delayMs;
  }
}
