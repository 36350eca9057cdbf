import { refreshQueries } from './queryCache';
import type { SessionContext } from '../session/sessionContext';
import { reportUnexpectedError, runInBackground } from '../tasks/backgroundTasks';
import { isUnsent, type OutboxItem } from '../outbox/outboxItem';
import { getGroupKey, REQUEUED_PROGRESS } from '../outbox/outboxRepository';
import { sendItem, type SendResult } from './sendItem';
import { BACKOFF_SCHEDULE_MS, storeUploadResult } from './storeUploadResult';

const MAX_CONCURRENT_UPLOADS = 5;
// Ends a flush during an outage, in which each of hundreds of items would wait for its timeout.
const MAX_CONSECUTIVE_FAILURES = 5;
const MAX_RETRY_DELAY_MS = Math.max(...BACKOFF_SCHEDULE_MS);

/** The request in flight for each group key, oldest first. */
type ActiveUploads = Map<string, AbortController>;

interface CompletedUpload {
  item: OutboxItem;
  result: Exclude<SendResult, { type: 'interrupted' }>;
}

export interface UploaderHandlers {
  onActivityChange(): void;
  /** The server has answered one or more records, and no other record is in flight. */
  onRecordsSettled(): void;
}

function isDue({ state, nextAttemptAtMs }: OutboxItem, nowMs: number): boolean {
  const delayMs = (nextAttemptAtMs ?? nowMs) - nowMs;
  // A longer delay than any that is scheduled means that the clock was set back.
  return state === 'queued' && (delayMs <= 0 || delayMs > MAX_RETRY_DELAY_MS);
}

/** A record waits for the earlier records of its order, except those that the server refused. */
function findDueRecord(group: readonly OutboxItem[], nowMs: number): OutboxItem | undefined {
  const record = group.find(
    ({ kind, state }) => kind !== 'photo' && (state === 'queued' || state === 'flagged'),
  );
  return record && isDue(record, nowMs) ? record : undefined;
}

/** A file waits only until the server has stored its visit. */
function findDueFile(group: readonly OutboxItem[], nowMs: number): OutboxItem | undefined {
  return group.find(
    (item) =>
      item.kind === 'photo' &&
      isDue(item, nowMs) &&
      !group.some((other) => other.id === item.payload.visitId && isUnsent(other)),
  );
}

/** Schedules the outbox's requests. It stops when `context.signal` aborts. */
export class OutboxUploader {
  private readonly recordUploads: ActiveUploads = new Map();
  private readonly fileUploads: ActiveUploads = new Map();
  /** A supervisor's answered writes by group key, until `settleDeferredUploads` stores them. */
  private readonly deferredUploads = new Map<string, CompletedUpload>();
  private readonly idleCallbacks: (() => void)[] = [];
  private consecutiveFailureCount = 0;
  private hasSettledRecords = false;
  private isSettlingDeferred = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: SessionContext,
    private readonly handlers: UploaderHandlers,
  ) {
    context.signal.addEventListener('abort', () => {
      clearTimeout(this.retryTimer);
      for (const upload of this.fileUploads.values()) upload.abort();
    });
  }

  isUploading(): boolean {
    return this.countActiveUploads() > 0 || this.deferredUploads.size > 0;
  }

  /** Sends the items that are due, and resolves when no request is in flight. */
  flushOutbox(): Promise<void> {
    this.consecutiveFailureCount = 0;
    return new Promise((resolve) => {
      this.idleCallbacks.push(resolve);
      this.dispatchUploads();
    });
  }

  /** Restarts the retry schedule of the unsent items that match, and flushes the outbox. */
  async retryItems(predicate: (item: OutboxItem) => boolean): Promise<void> {
    const { database, outbox } = this.context;
    const listItemIds = (): string[] =>
      outbox
        .listItems()
        .filter((item) => isUnsent(item) && item.attempts > 0 && predicate(item))
        .map(({ id }) => id);
    // An upload's failure can be waiting to be stored, so the list is read again in the transaction.
    if (this.isUploading() || listItemIds().length > 0) {
      await database.write((transaction) =>
        outbox.updateItems(transaction, listItemIds(), REQUEUED_PROGRESS),
      );
    }
    await this.flushOutbox();
  }

  private countActiveUploads(): number {
    return this.recordUploads.size + this.fileUploads.size;
  }

  private dispatchUploads(): void {
    const nowMs = Date.now();
    const isActive = !this.context.signal.aborted;
    if (isActive && this.consecutiveFailureCount < MAX_CONSECUTIVE_FAILURES) {
      this.preemptFileUpload(nowMs);
      this.startUploads(this.recordUploads, findDueRecord, nowMs);
      this.startUploads(this.fileUploads, findDueFile, nowMs);
    }
    if (isActive) this.scheduleRetry(nowMs);
    if (
      this.deferredUploads.size > 0 &&
      this.recordUploads.size === 0 &&
      !this.isSettlingDeferred
    ) {
      runInBackground(this.settleDeferredUploads());
    }
    if (this.hasSettledRecords && this.recordUploads.size === 0) {
      this.hasSettledRecords = false;
      this.handlers.onRecordsSettled();
    }
    this.handlers.onActivityChange();
    if (this.isUploading()) return;
    for (const callback of this.idleCallbacks.splice(0)) callback();
  }

  /** Slow photos never delay a record: when they hold every slot, the newest one is cancelled. */
  private preemptFileUpload(nowMs: number): void {
    if (this.fileUploads.size < MAX_CONCURRENT_UPLOADS) return;
    const groups = [...this.context.outbox.listGroups()];
    if (groups.some((group) => findDueRecord(group, nowMs))) {
      [...this.fileUploads.values()].pop()?.abort();
    }
  }

  private startUploads(
    uploads: ActiveUploads,
    findDueItem: typeof findDueRecord,
    nowMs: number,
  ): void {
    for (const group of this.context.outbox.listGroups()) {
      if (this.countActiveUploads() >= MAX_CONCURRENT_UPLOADS) return;
      const item = findDueItem(group, nowMs);
      if (!item || uploads.has(getGroupKey(item))) continue;
      if (this.deferredUploads.has(getGroupKey(item))) continue;
      const controller = new AbortController();
      uploads.set(getGroupKey(item), controller);
      runInBackground(
        this.uploadItem(item, controller.signal).finally(() => {
          uploads.delete(getGroupKey(item));
          this.dispatchUploads();
        }),
      );
    }
  }

  private async uploadItem(item: OutboxItem, signal: AbortSignal): Promise<void> {
    const { context } = this;
    const result = await sendItem(context, item, signal);
    if (result.type === 'interrupted') return;
    const hasFailed = result.type === 'failed';
    if (hasFailed && context.reachability.isDisconnected) {
      // Time without a connection consumes no attempts.
      this.consecutiveFailureCount = MAX_CONSECUTIVE_FAILURES;
      return;
    }
    if (!hasFailed && context.stores.profile.getState().role === 'supervisor') {
      this.consecutiveFailureCount = 0;
      this.deferredUploads.set(getGroupKey(item), { item, result });
    } else {
      await this.settleUpload({ item, result });
    }
  }

  /**
   * Screens overlay a supervisor's queued writes, so settling one before a refetch would flash old
   * data. The writes of a flush share one refetch. After a crash meanwhile they are replayed.
   */
  private async settleDeferredUploads(): Promise<void> {
    this.isSettlingDeferred = true;
    const uploads = [...this.deferredUploads];
    await refreshQueries(this.context.queryClient).catch(reportUnexpectedError);
    for (const [groupKey, upload] of uploads) {
      await this.settleUpload(upload);
      this.deferredUploads.delete(groupKey);
    }
    this.isSettlingDeferred = false;
    this.dispatchUploads();
  }

  private async settleUpload({ item, result }: CompletedUpload): Promise<void> {
    const hasFailed = result.type === 'failed';
    try {
      await storeUploadResult(this.context, item, result);
      this.consecutiveFailureCount = hasFailed ? this.consecutiveFailureCount + 1 : 0;
      if (!hasFailed && item.kind !== 'photo') this.hasSettledRecords = true;
    } catch (error) {
      // The item is still due, as on a full disk, so continuing would send it in a tight loop.
      this.consecutiveFailureCount = MAX_CONSECUTIVE_FAILURES;
      reportUnexpectedError(error);
    }
  }

  private scheduleRetry(nowMs: number): void {
    clearTimeout(this.retryTimer);
    let delayMs = Infinity;
    for (const retryAtMs of this.context.outbox.listRetryTimes()) {
      if (retryAtMs > nowMs) delayMs = Math.min(delayMs, retryAtMs - nowMs, MAX_RETRY_DELAY_MS);
    }
    if (delayMs === Infinity) return;
    this.retryTimer = setTimeout(() => runInBackground(this.flushOutbox()), delayMs);
  }
}
