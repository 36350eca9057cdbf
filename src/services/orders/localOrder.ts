import {
  getEffectiveStatus,
  hasCountedDelivery,
  listApprovalReasons,
  planStatusChange,
  type StatusChange,
  type SyncedOrder,
} from '@constancia/domain';
import { isUnsent, type OutboxItem } from '../outbox/outboxItem';
import type { OutboxOwner } from '../outbox/outboxOwner';

/** An order as the courier sees it: queued changes are applied, and `status` is the effective one. */
export interface LocalOrder extends SyncedOrder {
  /** The result of `buildOrderSearchText`. */
  searchText: string;
  /** Parsed once, because the list sorts and groups every order by it after each visit. */
  statusChangedAtMs: number;
  /** True while a record or a file of this order is still to be uploaded. */
  isUnsent: boolean;
}

type StatusChangingItem = Extract<OutboxItem, { kind: 'status' | 'delivery' | 'incident' }>;

export function isStatusChange(item: OutboxItem): item is StatusChangingItem {
  return item.kind === 'status' || item.kind === 'delivery' || item.kind === 'incident';
}

function getStatusChange(item: StatusChangingItem): StatusChange {
  switch (item.kind) {
    case 'status':
      return item.payload;
    case 'delivery':
      return { status: 'delivered', occurredAt: item.payload.capturedAt };
    case 'incident':
      return {
        status: item.payload.outcome,
        occurredAt: item.payload.createdAt,
        rescheduledTo: item.payload.rescheduledTo,
      };
  }
}

/** Returns `order` after the item's status change. The version is the server's to assign. */
export function applyStatusChange(
  order: SyncedOrder,
  item: StatusChangingItem,
  user: OutboxOwner,
): SyncedOrder {
  const change = getStatusChange(item);
  // After a lost response, a download can bring the entry while the item is still queued.
  const isRecorded = order.statusHistory.some(
    ({ status, occurredAt }) =>
      status === change.status && Date.parse(occurredAt) === Date.parse(change.occurredAt),
  );
  const { changes, history } = planStatusChange(order, change);
  const newEntries = isRecorded
    ? []
    : history.map((entry) => ({ ...entry, userId: user.id, userName: user.name }));
  return { ...order, ...changes, statusHistory: [...order.statusHistory, ...newEntries] };
}

export function buildLocalOrder(
  stored: { content: SyncedOrder; searchText: string },
  items: readonly OutboxItem[],
  user: OutboxOwner,
  businessDate: string,
): LocalOrder {
  const unsentItems = items.filter(isUnsent);
  let order = stored.content;
  for (const item of unsentItems.filter(isStatusChange)) {
    // A refused record can stay indefinitely, and must not mask what happened to the order since.
    if (item.state === 'refused' && item.payload.version < order.version) continue;
    const status = getEffectiveStatus(order, businessDate);
    const needsApproval =
      item.kind === 'delivery' && listApprovalReasons(status, item.payload).length > 0;
    order = needsApproval
      ? { ...order, proofIssue: 'in_review' }
      : applyStatusChange({ ...order, status }, item, user);
  }
  const hasHeldDelivery = items.some(({ kind, state }) => kind === 'delivery' && state === 'held');
  const isInReview =
    unsentItems.some(({ kind }) => kind === 'mistake') ||
    (hasHeldDelivery && !hasCountedDelivery(order));
  if (isInReview) order = { ...order, proofIssue: 'in_review' };
  return {
    ...order,
    status: getEffectiveStatus(order, businessDate),
    searchText: stored.searchText,
    statusChangedAtMs: Date.parse(order.statusChangedAt),
    isUnsent: unsentItems.length > 0,
  };
}
