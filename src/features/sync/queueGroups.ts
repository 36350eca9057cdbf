import type { OutboxItem } from '../../services/outbox/outboxItem';
import { getGroupKey } from '../../services/outbox/outboxRepository';

/** From the state that most needs the user to the one that least does. */
const QUEUE_STATES = ['refused', 'flagged', 'retrying', 'held', 'queued', 'superseded'] as const;
export type QueueState = (typeof QUEUE_STATES)[number];

/** The outbox items of one order. */
export interface QueueGroup {
  key: string;
  items: OutboxItem[];
  /** The item whose state, attempts and error the group shows. */
  primaryItem: OutboxItem;
}

export function getQueueState({ state, attempts }: OutboxItem): QueueState {
  if (state === 'queued' && attempts > 0) return 'retrying';
  return QUEUE_STATES.find((queueState) => queueState === state) ?? 'superseded';
}

export function isPartlyApplied({ state, payload, skippedRecords }: OutboxItem): boolean {
  if (state !== 'superseded' || !skippedRecords) return false;
  const recordIds =
    'orderIds' in payload ? payload.orderIds : 'visitIds' in payload && payload.visitIds;
  return recordIds && skippedRecords.length < recordIds.length;
}

const getStateRank = (item: OutboxItem): number => QUEUE_STATES.indexOf(getQueueState(item));

/** Groups items by order. Failures come first; equal states keep the order of `items`. */
export function groupOutboxItems(items: readonly OutboxItem[]): QueueGroup[] {
  const groupByKey = new Map<string, QueueGroup>();
  for (const item of items) {
    const key = getGroupKey(item);
    const group = groupByKey.get(key) ?? { key, items: [], primaryItem: item };
    group.items.push(item);
    if (getStateRank(item) < getStateRank(group.primaryItem)) group.primaryItem = item;
    groupByKey.set(key, group);
  }
  return [...groupByKey.values()].sort(
    (left, right) => getStateRank(left.primaryItem) - getStateRank(right.primaryItem),
  );
}

type ItemLabel = OutboxItem['kind'] | 'reopening' | 'signature';

function getItemLabel(item: OutboxItem): ItemLabel {
  if (item.kind === 'status' && item.payload.status === 'pending') return 'reopening';
  if (item.kind === 'photo' && item.payload.path.endsWith('.json')) return 'signature';
  return item.kind;
}

export function countItemsByLabel(items: readonly OutboxItem[]): [ItemLabel, number][] {
  const countByLabel = new Map<ItemLabel, number>();
  for (const label of items.map(getItemLabel))
    countByLabel.set(label, (countByLabel.get(label) ?? 0) + 1);
  return [...countByLabel];
}
