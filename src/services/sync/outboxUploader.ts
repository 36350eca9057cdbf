import { isDelayed, isUnsent, type OutboxItem } from '../outbox/outboxItem';
import { getGroupKey, OutboxRepository, REQUEUED_PROGRESS } from '../outbox/outboxRepository';
import type { LocalDatabase } from '../storage/localDatabase';
import { reportUnexpectedError, runInBackground } from '../tasks/failureLog';
import type { Reachability } from './reachability';
import { sendItem, type SendResult, type Transport } from './sendItem';

const MAX_CONCURRENT_UPLOADS = 5;
// Ends a flush during an outage, in which each of hundreds of items would wait for its timeout.
const MAX_CONSECUTIVE_FAILURES = 5;

/** The request in flight for each group key, oldest first. */
type ActiveUploads = Map<string, AbortController>;

interface CompletedUpload {
  item: OutboxItem;
  result: Exclude<SendResult, { type: 'interrupted' }>;
}

export interface UploaderDependencies extends Transport {
  database: LocalDatabase;
  outbox: OutboxRepository;
  reachability: Pick<Reachability, 'isDisconnected'>;
  signal: AbortSignal;
}

export interface UploaderHandlers {
  storeResult(upload: CompletedUpload): Promise<void>;
  /** When given, the answered writes of a flush are stored after one shared call. */
  beforeStoringResults?: () => Promise<void>;
  onActivityChange(): void;
  /** The server has answered one or more records, and no other record is in flight. */
  onRecordsAnswered(): void;
}

function isDue(item: OutboxItem, outbox: OutboxRepository): boolean {
  return item.state === 'queued' && outbox.getRemainingDelayMs(item) === 0;
}

/** A record waits for the earlier records of its order, except those that the server refused. */
function findDueRecord(
  group: readonly OutboxItem[],
  outbox: OutboxRepository,
): OutboxItem | undefined {
  const record = group.find(
    ({ kind, state }) => kind !== 'photo' && (state === 'queued' || state === 'flagged'),
  );
  return record && isDue(record, outbox) ? record : undefined;
}

/** A file waits only until the server has stored its visit. */
function findDueFile(
  group: readonly OutboxItem[],
  outbox: OutboxRepository,
): OutboxItem | undefined {
  return group.find(
    (item) =>
      item.kind === 'photo' &&
      isDue(item, outbox) &&
      !group.some((other) => other.id === item.payload.visitId && isUnsent(other)),
  );
}

/** Schedules the outbox's requests. It stops when `dependencies.signal` aborts. */
export class OutboxUploader {
  private readonly recordUploads: ActiveUploads = new Map();
  private readonly fileUploads: ActiveUploads = new Map();
  /** Answered writes by group key, until `storeDeferredResults` stores them. */
  private readonly deferredUploads = new Map<string, CompletedUpload>();
  private readonly idleCallbacks: (() => void)[] = [];
  private consecutiveFailureCount = 0;
  private hasAnsweredRecords = false;
  private isStoringDeferredResults = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly dependencies: UploaderDependencies,
    private readonly handlers: UploaderHandlers,
  ) {
    dependencies.signal.addEventListener('abort', () => {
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
    const { database, outbox } = this.dependencies;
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
    const { outbox } = this.dependencies;
    const isActive = !this.dependencies.signal.aborted;
    if (isActive && this.consecutiveFailureCount < MAX_CONSECUTIVE_FAILURES) {
      this.preemptFileUpload(outbox);
      this.startUploads(this.recordUploads, findDueRecord, outbox);
      this.startUploads(this.fileUploads, findDueFile, outbox);
    }
    if (isActive) this.scheduleRetry(outbox);
    if (
      this.deferredUploads.size > 0 &&
      this.recordUploads.size === 0 &&
      !this.isStoringDeferredResults
    ) {
      runInBackground(this.storeDeferredResults());
    }
    if (this.hasAnsweredRecords && this.recordUploads.size === 0) {
      this.hasAnsweredRecords = false;
      this.handlers.onRecordsAnswered();
    }
    this.handlers.onActivityChange();
    if (this.isUploading()) return;
    for (const callback of this.idleCallbacks.splice(0)) callback();
  }

  /** Slow photos never delay a record: when they hold every slot, the newest one is cancelled. */
  private preemptFileUpload(outbox: OutboxRepository): void {
    if (this.fileUploads.size < MAX_CONCURRENT_UPLOADS) return;
    const groups = [...this.dependencies.outbox.listGroups()];
    if (groups.some((group) => findDueRecord(group, outbox))) {
      [...this.fileUploads.values()].pop()?.abort();
    }
  }

  private startUploads(
    uploads: ActiveUploads,
    findDueItem: typeof findDueRecord,
    outbox: OutboxRepository,
  ): void {
    for (const group of this.dependencies.outbox.listGroups()) {
      if (this.countActiveUploads() >= MAX_CONCURRENT_UPLOADS) return;
      const item = findDueItem(group, outbox);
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
    const { dependencies } = this;
    if (isDelayed(item)) {
      const { database, outbox } = dependencies;
      await database.write((db) => outbox.updateItems(db, [item.id], { nextAttemptAtMs: null }));
      if (!outbox.listItems().some(({ id }) => id === item.id)) return;
    }
    const result = await sendItem(dependencies, item, signal);
    if (result.type === 'interrupted') return;
    const hasFailed = result.type === 'failed';
    if (hasFailed && dependencies.reachability.isDisconnected) {
      // Time without a connection consumes no attempts.
      this.consecutiveFailureCount = MAX_CONSECUTIVE_FAILURES;
      return;
    }
    if (!hasFailed && this.handlers.beforeStoringResults) {
      this.consecutiveFailureCount = 0;
      this.deferredUploads.set(getGroupKey(item), { item, result });
    } else {
      await this.storeResult({ item, result });
    }
  }

  /** After a crash before their results are stored, the writes are replayed. */
  private async storeDeferredResults(): Promise<void> {
    this.isStoringDeferredResults = true;
    const uploads = [...this.deferredUploads];
    await this.handlers.beforeStoringResults?.().catch(reportUnexpectedError);
    for (const [groupKey, upload] of uploads) {
      await this.storeResult(upload);
      this.deferredUploads.delete(groupKey);
    }
    this.isStoringDeferredResults = false;
    this.dispatchUploads();
  }

  private async storeResult({ item, result }: CompletedUpload): Promise<void> {
    const hasFailed = result.type === 'failed';
    try {
      await this.handlers.storeResult({ item, result });
      this.consecutiveFailureCount = hasFailed ? this.consecutiveFailureCount + 1 : 0;
      if (!hasFailed && item.kind !== 'photo') this.hasAnsweredRecords = true;
    } catch (error) {
      // The item is still due, as on a full disk, so continuing would send it in a tight loop.
      this.consecutiveFailureCount = MAX_CONSECUTIVE_FAILURES;
      reportUnexpectedError(error);
    }
  }

  private scheduleRetry(outbox: OutboxRepository): void {
    clearTimeout(this.retryTimer);
    const delayMs = outbox.getNextDelayMs();
    if (delayMs === Infinity) return;
    this.retryTimer = setTimeout(() => runInBackground(this.flushOutbox()), delayMs);
  }
}
