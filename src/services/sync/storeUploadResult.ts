import { applyStatusChange, isStatusChange } from '../orders/localOrder';
import { buildFinalProgress, isResent, type OutboxItem } from '../outbox/outboxItem';
import type { Transaction } from '../storage/localDatabase';
import { recordEvidenceCopy } from '../visits/evidenceAccess';
import type { OutboxData } from './localData';
import type { CompletedResult, ResultOf } from './sendItem';
import { storeRefusal, type ItemUpdate } from './storeRefusal';
import type { OutboxEvent } from './syncEvents';

const HOLD_CAUSES = ['assignment_unknown', 'order_conflict'] as const;

/** Moves the item's effect from the in-memory overlay into the stored order. */
async function storeStatusChange(
  { orders, profile }: OutboxData,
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
  data: OutboxData,
  transaction: Transaction,
  item: OutboxItem,
  { orderVersion, visit }: ResultOf<'accepted'>,
): Promise<ItemUpdate> {
  if (item.kind === 'photo') await recordEvidenceCopy(transaction, data.clock, item.payload.path);
  if (item.kind === 'mistake' && !isResent(item) && visit?.reviewState === 'pending') {
    await data.orders.storeReportedMistake(transaction, item.orderId);
  }
  if (visit) {
    await data.visits.storeAcknowledgedVisit(transaction, visit);
    await data.outbox.dismissRouteStarts(transaction, item, 'refused');
  }
  if (orderVersion !== undefined) {
    await data.outbox.propagateVersion(transaction, item, orderVersion);
    await storeStatusChange(data, transaction, item, orderVersion);
  }
  return { progress: buildFinalProgress(data.clock, 'sent', null) };
}

// The visit's orderVersion is another user's work, so no successor may be sent with it.
async function storeHeldVisit(
  data: OutboxData,
  transaction: Transaction,
  item: OutboxItem,
  { visit, currentOrder }: ResultOf<'held'>,
): Promise<ItemUpdate> {
  if (currentOrder) await data.orders.storeConflictingOrder(transaction, currentOrder);
  const storedVisit = await data.visits.storeAcknowledgedVisit(transaction, visit);
  await data.outbox.dismissRouteStarts(transaction, item, 'refused');
  // A replay can find that a supervisor has accepted the visit meanwhile.
  if (visit.outcomeState === 'applied') {
    await storeStatusChange(data, transaction, item, visit.orderVersion);
  }
  if (visit.reviewState === 'pending' && storedVisit.reviewState === 'pending') {
    const cause = HOLD_CAUSES.find((reason) => visit.reviewReasons.includes(reason));
    return {
      progress: buildFinalProgress(data.clock, 'held', cause ?? 'approval_required'),
      eventType: cause === 'order_conflict' ? 'order_reassigned' : undefined,
    };
  }
  await data.outbox.dismissRouteStarts(transaction, item, 'superseded');
  return { progress: buildFinalProgress(data.clock, 'sent', null) };
}

/**
 * Stores an attempt's result, and everything that follows from it, in one transaction. Returns the
 * event, if any, of which a signed-in user is told.
 */
export function storeUploadResult(
  data: OutboxData,
  item: OutboxItem,
  result: CompletedResult,
): Promise<OutboxEvent | undefined> {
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
    return eventType && { type: eventType, item: { ...item, ...progress } };
  });
}
