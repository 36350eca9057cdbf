import { applyStatusChange, isStatusChange } from '../orders/localOrder';
import type { OutboxItem, OutboxProgress } from '../outbox/outboxItem';
import type { Transaction } from '../storage/localDatabase';
import { recordEvidenceCopy } from '../visits/evidenceAccess';
import type { LocalData } from './localData';
import type { SendResult } from './sendItem';
import type { SyncEvents } from './syncEvents';

type ResultOf<Type> = Extract<SendResult, { type: Type }>;

interface ItemUpdate {
  progress: Partial<OutboxProgress>;
  eventType?: 'order_reassigned' | 'write_superseded' | 'review_already_decided';
}

function buildFinalProgress(
  state: OutboxProgress['state'],
  lastError: string | null,
): Partial<OutboxProgress> {
  return { state, lastError, nextAttemptAtMs: null, completedAt: new Date().toISOString() };
}

/** Moves the item's effect from the in-memory overlay into the stored order. */
async function storeStatusChange(
  { orders, profile }: LocalData,
  transaction: Transaction,
  item: OutboxItem,
  orderVersion: number,
): Promise<void> {
  if (!isStatusChange(item)) return;
  await orders.storeAcknowledgedOrder(transaction, item.orderId, orderVersion, (order) =>
    applyStatusChange(order, item, profile.getState()),
  );
}

async function storeAcceptance(
  data: LocalData,
  transaction: Transaction,
  item: OutboxItem,
  { orderVersion, visit }: ResultOf<'accepted'>,
): Promise<ItemUpdate> {
  if (item.kind === 'photo') await recordEvidenceCopy(transaction, item.payload.path);
  if (visit) await data.visits.storeAcknowledgedVisit(transaction, visit);
  if (orderVersion !== undefined) {
    await data.outbox.propagateVersion(transaction, item, orderVersion);
    await storeStatusChange(data, transaction, item, orderVersion);
  }
  return { progress: buildFinalProgress('sent', null) };
}

// The visit's orderVersion is another user's work, so no successor may be sent with it.
async function storeHeldVisit(
  data: LocalData,
  transaction: Transaction,
  item: OutboxItem,
  { visit }: ResultOf<'held'>,
): Promise<ItemUpdate> {
  const storedVisit = await data.visits.storeAcknowledgedVisit(transaction, visit);
  // A replay can find that a supervisor has accepted the visit meanwhile.
  if (visit.outcomeState === 'applied') {
    await storeStatusChange(data, transaction, item, visit.orderVersion);
  }
  if (visit.reviewState === 'pending' && storedVisit.reviewState === 'pending') {
    return {
      progress: buildFinalProgress('held', 'order_conflict'),
      eventType: 'order_reassigned',
    };
  }
  await data.outbox.dismissSupersededPredecessors(transaction, item);
  return { progress: buildFinalProgress('sent', null) };
}

async function storeRefusal(
  { orders, outbox, profile }: LocalData,
  transaction: Transaction,
  item: OutboxItem,
  { errorCode, currentOrder, skippedRecords }: ResultOf<'refused'>,
): Promise<ItemUpdate> {
  if (item.kind === 'delivery' || item.kind === 'incident' || item.kind === 'photo') {
    const attempts = item.attempts + 1;
    return {
      progress: { state: 'refused', attempts, lastError: errorCode, nextAttemptAtMs: null },
    };
  }
  if (currentOrder) {
    const { id, version } = currentOrder;
    await orders.storeAcknowledgedOrder(transaction, id, version, (order) => ({
      ...order,
      ...currentOrder,
    }));
  }
  const progress = {
    ...buildFinalProgress('superseded', errorCode),
    skippedRecords: skippedRecords ?? null,
  };
  if (item.kind === 'review' && item.payload.decision === 'rejected') {
    // The reopening that accompanies a rejection must not undo a visit that someone else accepted.
    const next = outbox
      .listOrderItems(item.orderId)
      .find(({ sequence }) => sequence > item.sequence);
    if (next?.kind === 'status') await outbox.updateItems(transaction, [next.id], progress);
  }
  if (errorCode === 'review_already_decided') return { progress, eventType: errorCode };
  const isReassigned = errorCode === 'order_conflict' && profile.getState().role === 'courier';
  return { progress, eventType: isReassigned ? 'order_reassigned' : 'write_superseded' };
}

/** Stores an attempt's result, and everything that follows from it, in one transaction. */
export function storeUploadResult(
  data: LocalData,
  events: SyncEvents,
  item: OutboxItem,
  result: Exclude<SendResult, { type: 'interrupted' }>,
): Promise<void> {
  function applyResult(transaction: Transaction): ItemUpdate | Promise<ItemUpdate> {
    switch (result.type) {
      case 'accepted':
        return storeAcceptance(data, transaction, item, result);
      case 'held':
        return storeHeldVisit(data, transaction, item, result);
      case 'refused':
        return storeRefusal(data, transaction, item, result);
      case 'failed':
        return { progress: data.outbox.planRetry(item, result.errorCode) };
    }
  }

  return data.database.write(async (transaction) => {
    const { progress, eventType } = await applyResult(transaction);
    await data.outbox.updateItems(transaction, [item.id], progress);
    if (!eventType) return;
    transaction.afterCommit(() =>
      events.emitEvent({ type: eventType, item: { ...item, ...progress } }),
    );
  });
}
