import { isCourierWrite, isDelayed, isUnsent, type OutboxItem } from '../outbox/outboxItem';
import { getGroupKey, REQUEUED_PROGRESS, type OutboxRepository } from '../outbox/outboxRepository';
import type { LocalDatabase } from '../storage/localDatabase';
import { reportUnexpectedError, runInBackground } from '../tasks/failureLog';
import { findDueFile, findDueRecord, findDueSupervisorWrite } from './dueItems';
import { PhotoThrottle } from './photoThrottle';
import { sendItem, type CompletedResult, type SendResult, type Transport } from './sendItem';

const MAX_CONCURRENT_UPLOADS = 5;
// Ends a flush during an outage, in which each of hundreds of items would wait for its timeout.
const MAX_CONSECUTIVE_FAILURES = 5;

/** The request in flight for each group key, oldest first. */
type ActiveUploads = Map<string, AbortController>;

export type ItemPredicate = (item: OutboxItem) => boolean;

export const isTransientFailure: ItemPredicate = ({ state }) => state !== 'refused';

const isPhoto: ItemPredicate = (item) =>
  item.kind === 'photo' && item.payload.path.endsWith('.jpg');

export interface UploaderOptions extends Transport {
  database: LocalDatabase;
  outbox: OutboxRepository;
  /** Stops the uploader. It must also cancel the requests of `api`. */
  signal: AbortSignal;
  /** False for the items that the token of `api` must not send. */
  canSend: ItemPredicate;
  storeResult(item: OutboxItem, result: CompletedResult): Promise<void>;
  /** While it returns true, items are queued again but not sent. */
  isPaused?(): boolean;
  /** While it returns true, a failure consumes no attempt. */
  isDisconnected?(): boolean;
  onActivityChange?(): void;
  /** The server has answered one or more records, and no other record is in flight. */
  onRecordsAnswered?(): void;
}

/** Schedules the requests of one outbox. */
export class OutboxUploader {
  private readonly recordUploads: ActiveUploads = new Map();
  private readonly fileUploads: ActiveUploads = new Map();
  private readonly idleCallbacks: (() => void)[] = [];
  private readonly photoThrottle = new PhotoThrottle();
  private consecutiveFailureCount = 0;
  private hasAnsweredRecords = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: UploaderOptions) {
    options.signal.addEventListener('abort', () => clearTimeout(this.retryTimer));
  }

  isUploading(): boolean {
    return this.countActiveUploads() > 0;
  }

  /** Sends the items that are due, and resolves when no request is in flight. */
  flushOutbox(): Promise<void> {
    this.consecutiveFailureCount = 0;
    return new Promise((resolve) => {
      this.idleCallbacks.push(resolve);
      this.dispatchUploads();
    });
  }

  /** Restarts the retry schedule of the failed items that match, and flushes the outbox. */
  async retryItems(predicate: ItemPredicate): Promise<void> {
    const { database, outbox, canSend } = this.options;
    const listItemIds = (): string[] =>
      outbox
        .listItems()
        .filter((item) => isUnsent(item) && item.attempts > 0 && canSend(item) && predicate(item))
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
    if (!this.options.signal.aborted && !this.options.isPaused?.()) {
      // In this order, an item that becomes due between the two calls is missed by neither.
      this.scheduleRetry();
      if (this.consecutiveFailureCount < MAX_CONSECUTIVE_FAILURES) this.startDueUploads();
    }
    if (this.hasAnsweredRecords && this.recordUploads.size === 0) {
      this.hasAnsweredRecords = false;
      this.options.onRecordsAnswered?.();
    }
    this.options.onActivityChange?.();
    if (this.isUploading()) return;
    for (const callback of this.idleCallbacks.splice(0)) callback();
  }

  private startDueUploads(): void {
    const { recordUploads, fileUploads } = this;
    const { outbox, canSend } = this.options;
    const hasCapacity = (): boolean => this.countActiveUploads() < MAX_CONCURRENT_UPLOADS;
    const canSendFile: ItemPredicate = (item) =>
      canSend(item) && (!isPhoto(item) || this.photoThrottle.hasCapacity());

    const supervisorWrite = recordUploads.size === 0 && findDueSupervisorWrite(outbox);
    if (supervisorWrite && canSend(supervisorWrite))
      this.startUpload(recordUploads, supervisorWrite);

    for (const group of outbox.listGroups()) {
      const record = findDueRecord(outbox, group);
      if (!record || !isCourierWrite(record) || !canSend(record)) continue;
      // Slow files never delay a record: when they hold every slot, the newest one is cancelled.
      if (fileUploads.size >= MAX_CONCURRENT_UPLOADS) [...fileUploads.values()].pop()?.abort();
      if (!hasCapacity()) return;
      this.startUpload(recordUploads, record);
    }

    for (const group of outbox.listGroups()) {
      if (!hasCapacity()) return;
      const file = findDueFile(outbox, group, canSendFile);
      if (file) this.startUpload(fileUploads, file);
    }
  }

  private startUpload(uploads: ActiveUploads, item: OutboxItem): void {
    const groupKey = getGroupKey(item);
    if (uploads.has(groupKey)) return;
    const controller = new AbortController();
    uploads.set(groupKey, controller);
    runInBackground(
      this.uploadItem(item, controller)
        .catch((error: unknown) => {
          // The item is still due, as on a full disk, so continuing would send it in a tight loop.
          this.consecutiveFailureCount = MAX_CONSECUTIVE_FAILURES;
          reportUnexpectedError(error);
        })
        .then(() => {
          uploads.delete(groupKey);
          this.dispatchUploads();
        }),
    );
  }

  /** Ends the time in which the item can be withdrawn. Returns false if a withdrawal came first. */
  private async releaseDelayedItem(item: OutboxItem): Promise<boolean> {
    const { database, outbox } = this.options;
    await database.write((db) => outbox.updateItems(db, [item.id], { nextAttemptAtMs: null }));
    return outbox.listOrderItems(getGroupKey(item)).some(({ id }) => id === item.id);
  }

  private async uploadItem(item: OutboxItem, controller: AbortController): Promise<void> {
    if (isDelayed(item) && !(await this.releaseDelayedItem(item))) return;
    const sendRequest = (): Promise<SendResult> => sendItem(this.options, item, controller.signal);
    const result = await (isPhoto(item)
      ? this.photoThrottle.runUpload(controller, sendRequest)
      : sendRequest());
    if (result.type === 'interrupted') return;
    const hasFailed = result.type === 'failed';
    if (hasFailed && this.options.isDisconnected?.()) {
      this.consecutiveFailureCount = MAX_CONSECUTIVE_FAILURES;
      return;
    }
    await this.options.storeResult(item, result);
    this.consecutiveFailureCount = hasFailed ? this.consecutiveFailureCount + 1 : 0;
    if (!hasFailed && item.kind !== 'photo') this.hasAnsweredRecords = true;
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    const delayMs = this.options.outbox.getNextDelayMs();
    if (delayMs === Infinity) return;
    this.retryTimer = setTimeout(() => runInBackground(this.flushOutbox()), delayMs);
  }
}
