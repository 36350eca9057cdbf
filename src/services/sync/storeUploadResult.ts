import type { Transaction } from '../storage/localDatabase';
import { recordEvidenceCopy } from '../visits/evidenceAccess';
import type { SessionContext } from '../session/sessionContext';
import { applyStatusChange, isStatusChange } from '../orders/localOrder';
import { storeAcknowledgedVisit } from '../visits/visitStorage';
import type { OutboxItem, OutboxProgress } from '../outbox/outboxItem';
import type { SendResult } from './sendItem';

export const BACKOFF_SCHEDULE_MS = [30_000, 2 * 60_000, 10 * 60_000];

type ResultOf<Type> = Extract<SendResult, { type: Type }>;

interface Settlement {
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
  { orders, stores }: SessionContext,
  transaction: Transaction,
  item: OutboxItem,
  orderVersion: number,
): Promise<void> {
  if (!isStatusChange(item)) return;
  await orders.storeAcknowledgedOrder(transaction, item.orderId, orderVersion, (order) =>
    applyStatusChange(order, item, stores.profile.getState()),
  );
}

async function settleAccepted(
  context: SessionContext,
  transaction: Transaction,
  item: OutboxItem,
  { orderVersion, visit }: ResultOf<'accepted'>,
): Promise<Settlement> {
  if (item.kind === 'photo') await recordEvidenceCopy(transaction, item.payload.path);
  if (visit) await storeAcknowledgedVisit(context, transaction, visit);
  if (orderVersion !== undefined) {
    await context.outbox.propagateVersion(transaction, item, orderVersion);
    await storeStatusChange(context, transaction, item, orderVersion);
  }
  return { progress: buildFinalProgress('sent', null) };
}

// The visit's orderVersion is another user's work, so no successor may be sent with it.
async function settleHeld(
  context: SessionContext,
  transaction: Transaction,
  item: OutboxItem,
  { visit }: ResultOf<'held'>,
): Promise<Settlement> {
  const storedVisit = await storeAcknowledgedVisit(context, transaction, visit);
  // A replay can find that a supervisor has accepted the visit meanwhile.
  if (visit.outcomeState === 'applied') {
    await storeStatusChange(context, transaction, item, visit.orderVersion);
  }
  if (visit.reviewState === 'pending' && storedVisit.reviewState === 'pending') {
    return {
      progress: buildFinalProgress('held', 'order_conflict'),
      eventType: 'order_reassigned',
    };
  }
  await context.outbox.dismissSupersededPredecessors(transaction, item);
  return { progress: buildFinalProgress('sent', null) };
}

async function settleRefused(
  { orders, outbox, stores }: SessionContext,
  transaction: Transaction,
  item: OutboxItem,
  { errorCode, currentOrder }: ResultOf<'refused'>,
): Promise<Settlement> {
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
  const progress = buildFinalProgress('superseded', errorCode);
  if (item.kind === 'review' && item.payload.decision === 'rejected') {
    // The reopening that accompanies a rejection must not undo a visit that someone else accepted.
    const next = outbox
      .listOrderItems(item.orderId)
      .find(({ sequence }) => sequence > item.sequence);
    if (next?.kind === 'status') await outbox.updateItems(transaction, [next.id], progress);
  }
  if (errorCode === 'review_already_decided') return { progress, eventType: errorCode };
  const isReassigned =
    errorCode === 'order_conflict' && stores.profile.getState().role === 'courier';
  return { progress, eventType: isReassigned ? 'order_reassigned' : 'write_superseded' };
}

function settleFailed(item: OutboxItem, { errorCode }: ResultOf<'failed'>): Settlement {
  const delayMs = BACKOFF_SCHEDULE_MS[item.attempts];
  return {
    progress: {
      state: delayMs === undefined ? 'flagged' : 'queued',
      attempts: item.attempts + 1,
      lastError: errorCode,
      nextAttemptAtMs: delayMs === undefined ? null : Date.now() + delayMs,
    },
  };
}

/** Stores an attempt's result, and everything that follows from it, in one transaction. */
export function storeUploadResult(
  context: SessionContext,
  item: OutboxItem,
  result: Exclude<SendResult, { type: 'interrupted' }>,
): Promise<void> {
  function applyResult(transaction: Transaction): Settlement | Promise<Settlement> {
    switch (result.type) {
      case 'accepted':
        return settleAccepted(context, transaction, item, result);
      case 'held':
        return settleHeld(context, transaction, item, result);
      case 'refused':
        return settleRefused(context, transaction, item, result);
      case 'failed':
        return settleFailed(item, result);
    }
  }

  return context.database.write(async (transaction) => {
    const { progress, eventType } = await applyResult(transaction);
    await context.outbox.updateItems(transaction, [item.id], progress);
    if (!eventType) return;
    transaction.afterCommit(() =>
      context.events.emitEvent({ type: eventType, item: { ...item, ...progress } }),
    );
  });
}
