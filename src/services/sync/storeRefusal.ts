import {
  buildFinalProgress,
  isCourierWrite,
  isResent,
  isVisit,
  type NewOutboxItem,
  type OutboxItem,
  type OutboxProgress,
} from '../outbox/outboxItem';
import type { Transaction } from '../storage/localDatabase';
import type { OutboxData } from './localData';
import type { ResultOf } from './sendItem';
import type { OutboxEvent } from './syncEvents';

export interface ItemUpdate {
  progress: Partial<OutboxProgress>;
  eventType?: OutboxEvent['type'];
}

type Refusal = ResultOf<'refused'>;

function buildRefusedProgress(
  { attempts }: OutboxItem,
  lastError: string,
): Partial<OutboxProgress> {
  return { state: 'refused', attempts: attempts + 1, lastError, nextAttemptAtMs: null };
}

/** True when a resent write depends on a lost one, which another phone or system has yet to resend. */
function dependsOnLostWrite(item: OutboxItem, errorCode: string): boolean {
  if (!isResent(item)) return false;
  if (errorCode !== 'order_conflict') return errorCode === 'not_found';
  return item.kind === 'assignment' || item.kind === 'bulk_assignment';
}

/** Matches the refused items that each sync tries again. */
export function isAwaitingLostWrite({ state, lastError }: OutboxItem): boolean {
  return state === 'refused' && (lastError === 'not_found' || lastError === 'order_conflict');
}

async function storeResentBulkResult(
  data: OutboxData,
  transaction: Transaction,
  item: OutboxItem,
  skippedRecords: NonNullable<Refusal['skippedRecords']>,
): Promise<ItemUpdate> {
  const { outbox, generateId } = data;
  const reportedIds = new Set(item.skippedRecords?.map(({ id }) => id));
  const newRecords = skippedRecords.filter(({ id }) => !reportedIds.has(id));
  const waitingRecords = newRecords.filter(({ cause }) => dependsOnLostWrite(item, cause));
  if (waitingRecords[0]) {
    // The server answers a repeated id with its first result, so the remainder needs a new one.
    const idsField = item.kind === 'bulk_review' ? 'visitIds' : 'orderIds';
    const id = generateId();
    const payload = { ...item.payload, id, [idsField]: waitingRecords.map((record) => record.id) };
    const remainder = { kind: item.kind, orderId: null, subject: null, payload } as NewOutboxItem;
    await outbox.enqueueItems(transaction, [remainder]);
    await outbox.updateItems(transaction, [id], {
      ...buildRefusedProgress(item, waitingRecords[0].cause),
      completedAt: item.completedAt,
    });
  }
  // A dismissal clears `lastError`, and earlier records stay listed until then.
  const refusedRecord =
    newRecords.find(({ cause }) => !dependsOnLostWrite(item, cause)) ??
    (item.lastError ? item.skippedRecords?.[0] : undefined);
  if (!refusedRecord)
    return { progress: { ...buildFinalProgress(data.clock, 'sent', null), skippedRecords } };
  return {
    progress: {
      ...buildFinalProgress(data.clock, 'superseded', refusedRecord.cause),
      skippedRecords,
    },
    eventType: 'write_superseded',
  };
}

export async function storeRefusal(
  data: OutboxData,
  transaction: Transaction,
  item: OutboxItem,
  { errorCode, currentOrder, skippedRecords }: Refusal,
): Promise<ItemUpdate> {
  const { orders, outbox } = data;
  if (skippedRecords && isResent(item)) {
    return storeResentBulkResult(data, transaction, item, skippedRecords);
  }
  if (isVisit(item) && errorCode === 'not_found') {
    // The server may have lost the assignment, so the next attempt has `isResent`.
    const completedAt = item.completedAt ?? new Date(data.clock.getTimeMs()).toISOString();
    return { progress: { ...buildRefusedProgress(item, errorCode), completedAt } };
  }
  const isEvidence =
    isVisit(item) ||
    item.kind === 'photo' ||
    (item.kind === 'mistake' && errorCode === 'not_found');
  if (isEvidence || dependsOnLostWrite(item, errorCode)) {
    return { progress: buildRefusedProgress(item, errorCode) };
  }
  if (currentOrder) await orders.storeConflictingOrder(transaction, currentOrder);
  if (item.kind === 'status' && isCourierWrite(item) && isResent(item)) {
    return { progress: buildFinalProgress(data.clock, 'dismissed', errorCode) };
  }
  const progress = {
    ...buildFinalProgress(data.clock, 'superseded', errorCode),
    skippedRecords: skippedRecords ?? null,
  };
  if (item.kind === 'review' && item.payload.decision === 'rejected') {
    // The reopening that accompanies a rejection must not undo a visit that someone else accepted.
    const next = outbox
      .listOrderItems(item.orderId)
      .find(({ sequence }) => sequence > item.sequence);
    if (next?.kind === 'status') await outbox.updateItems(transaction, [next.id], progress);
  }
  if (errorCode === 'review_already_decided' && !skippedRecords) {
    return { progress, eventType: errorCode };
  }
  const isReassigned = errorCode === 'order_conflict' && isCourierWrite(item);
  return { progress, eventType: isReassigned ? 'order_reassigned' : 'write_superseded' };
}
