import { eq, inArray } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';
import type { DeviceClock } from '../../platform/device';
import { matchAnyValue } from '../storage/batchStatements';
import type { Transaction } from '../storage/localDatabase';
import { outbox } from '../storage/schema';
import {
  BACKOFF_SCHEDULE_MS,
  hasFailed,
  isDelayed,
  isUnsent,
  LISTED_STATES,
  MAX_FIRST_DELAY_MS,
  type NewOutboxItem,
  type OutboxItem,
  type OutboxProgress,
} from './outboxItem';

export const REQUEUED_PROGRESS: Partial<OutboxProgress> = {
  state: 'queued',
  attempts: 0,
  nextAttemptAtMs: null,
};

/** Items with the same key are sent in sequence and count as one pending upload. */
export function getGroupKey(item: OutboxItem): string {
  return item.orderId ?? item.id;
}

export interface OutboxCounts {
  /** Orders with something still to upload, plus unsent alerts. */
  pendingCount: number;
  unsentOrderIds: Pick<ReadonlySet<string>, 'has'>;
  /** The part of `pendingCount` with a flagged or refused item. */
  failedCount: number;
  /** Orders with a visit that the server holds for review. */
  heldCount: number;
  /** Orders, alerts and bulk writes with a superseded item that no held visit explains. */
  notAppliedCount: number;
}

type OrdersChangeHandler = (orderIds: Set<string>, changedItems: OutboxItem[]) => void;

function setMembership(keys: Set<string>, key: string, isMember: boolean): void {
  if (isMember) keys.add(key);
  else keys.delete(key);
}

/** The outbox table, and an in-memory index of its listed items that follows each commit. */
export class OutboxRepository {
  private readonly itemsByGroupKey = new Map<string, OutboxItem[]>();
  private readonly unsentGroupKeys = new Set<string>();
  private readonly failedGroupKeys = new Set<string>();
  private readonly heldGroupKeys = new Set<string>();
  private readonly notAppliedGroupKeys = new Set<string>();
  private readonly waitingItemById = new Map<string, OutboxItem>();
  private sortedItems: OutboxItem[] | null = null;

  private readonly orderChangeHandlers: OrdersChangeHandler[] = [];

  /** Changes whenever `listItems` does. */
  readonly store = createStore<OutboxCounts>(() => ({
    pendingCount: 0,
    unsentOrderIds: new Set(),
    failedCount: 0,
    heldCount: 0,
    notAppliedCount: 0,
  }));

  constructor(private readonly clock: DeviceClock) {}

  /** `handler` runs before `store` changes. */
  onOrdersChange(handler: OrdersChangeHandler): void {
    this.orderChangeHandlers.push(handler);
  }

  /** Oldest first. The array keeps its identity until an item changes. */
  listItems(): readonly OutboxItem[] {
    this.sortedItems ??= [...this.itemsByGroupKey.values()]
      .flat()
      .sort((left, right) => left.sequence - right.sequence);
    return this.sortedItems;
  }

  listGroups(): Iterable<readonly OutboxItem[]> {
    return this.itemsByGroupKey.values();
  }

  listOrderItems(orderId: string): readonly OutboxItem[] {
    return this.itemsByGroupKey.get(orderId) ?? [];
  }

  /** The time until the item's next attempt, or 0. */
  getRemainingDelayMs({ attempts, nextAttemptAtMs }: OutboxItem): number {
    if (nextAttemptAtMs === null) return 0;
    const delayMs = nextAttemptAtMs - this.clock.getMonotonicTimeMs();
    // A longer delay than was scheduled means that the phone has rebooted since.
    const maxDelayMs = BACKOFF_SCHEDULE_MS[attempts - 1] ?? MAX_FIRST_DELAY_MS;
    return delayMs > 0 && delayMs <= maxDelayMs ? delayMs : 0;
  }

  /** The shortest remaining delay above 0, or Infinity. */
  getNextDelayMs(): number {
    let minDelayMs = Infinity;
    for (const item of this.waitingItemById.values()) {
      minDelayMs = Math.min(minDelayMs, this.getRemainingDelayMs(item) || Infinity);
    }
    return minDelayMs;
  }

  planRetry({ attempts }: OutboxItem, lastError: string): Partial<OutboxProgress> {
    const delayMs = BACKOFF_SCHEDULE_MS[attempts];
    return {
      state: delayMs ? 'queued' : 'flagged',
      attempts: attempts + 1,
      lastError,
      nextAttemptAtMs: this.computeAttemptTime(delayMs),
    };
  }

  async loadItems(transaction: Transaction): Promise<void> {
    const rows = await transaction
      .select()
      .from(outbox)
      .where(inArray(outbox.state, LISTED_STATES))
      .orderBy(outbox.sequence);
    this.indexAfterCommit(transaction, rows);
  }

  async enqueueItems(transaction: Transaction, items: NewOutboxItem[]): Promise<void> {
    const createdAt = new Date().toISOString();
    const values = items.map(({ delayMs, ...item }) => ({
      ...item,
      nextAttemptAtMs: this.computeAttemptTime(delayMs),
      id: item.kind === 'photo' ? `${item.payload.visitId}/${item.payload.path}` : item.payload.id,
      state: 'queued' as const,
      createdAt,
    }));
    this.indexAfterCommit(transaction, await transaction.insert(outbox).values(values).returning());
  }

  /** Deletes an item whose first attempt is still delayed. Returns false once it may have been sent. */
  async withdrawItem(transaction: Transaction, itemId: string): Promise<boolean> {
    const item = this.waitingItemById.get(itemId);
    if (!item || !isDelayed(item) || this.getRemainingDelayMs(item) === 0) return false;
    await transaction.delete(outbox).where(eq(outbox.id, itemId));
    this.indexAfterCommit(transaction, [{ ...item, state: 'dismissed', nextAttemptAtMs: null }]);
    return true;
  }

  async updateItems(
    transaction: Transaction,
    itemIds: string[],
    progress: Partial<OutboxProgress>,
  ): Promise<void> {
    if (itemIds.length === 0) return;
    const rows = await transaction
      .update(outbox)
      .set(progress)
      .where(matchAnyValue(outbox.id, itemIds))
      .returning();
    this.indexAfterCommit(transaction, rows);
  }

  /** Removes the route starts in `state` that precede a visit, which has made them irrelevant. */
  dismissRouteStarts(
    transaction: Transaction,
    visitItem: OutboxItem,
    state: OutboxItem['state'],
  ): Promise<void> {
    const itemIds = this.listOrderItems(getGroupKey(visitItem))
      .filter((item) => item.kind === 'status' && item.state === state)
      .filter(({ sequence }) => sequence < visitItem.sequence)
      .map(({ id }) => id);
    return this.updateItems(transaction, itemIds, { state: 'dismissed' });
  }

  /** Gives the later items of the same order the version that an applied write returned. */
  async propagateVersion(
    transaction: Transaction,
    predecessor: OutboxItem,
    version: number,
  ): Promise<void> {
    for (const item of this.listOrderItems(getGroupKey(predecessor))) {
      const { payload } = item;
      const isSuccessor = item.sequence > predecessor.sequence && isUnsent(item);
      if (!isSuccessor || !('version' in payload) || payload.version >= version) continue;
      const rows = await transaction
        .update(outbox)
        .set({ payload: { ...payload, version } })
        .where(eq(outbox.id, item.id))
        .returning();
      this.indexAfterCommit(transaction, rows);
    }
  }

  private computeAttemptTime(delayMs: number | undefined): number | null {
    return delayMs ? Math.floor(this.clock.getMonotonicTimeMs() + delayMs) : null;
  }

  private indexAfterCommit(transaction: Transaction, rows: (typeof outbox.$inferSelect)[]): void {
    // The table's type cannot express that `kind` determines `payload`.
    transaction.afterCommit(() => this.indexItems(rows as OutboxItem[]));
  }

  private indexItems(items: OutboxItem[]): void {
    const orderIds = new Set<string>();
    for (const item of items) {
      const key = getGroupKey(item);
      const group = this.listOrderItems(key).filter(({ id }) => id !== item.id);
      if (LISTED_STATES.includes(item.state)) group.push(item);
      group.sort((left, right) => left.sequence - right.sequence);
      if (group.length > 0) this.itemsByGroupKey.set(key, group);
      else this.itemsByGroupKey.delete(key);

      const isHeld = group.some(({ state }) => state === 'held');
      const isSuperseded = group.some(({ state }) => state === 'superseded');
      setMembership(this.unsentGroupKeys, key, group.some(isUnsent));
      setMembership(this.failedGroupKeys, key, group.some(hasFailed));
      setMembership(this.heldGroupKeys, key, isHeld);
      setMembership(this.notAppliedGroupKeys, key, isSuperseded && !isHeld);
      if (item.nextAttemptAtMs === null) this.waitingItemById.delete(item.id);
      else this.waitingItemById.set(item.id, item);
      if (item.orderId !== null) orderIds.add(item.orderId);
    }
    this.sortedItems = null;
    for (const handler of this.orderChangeHandlers) handler(orderIds, items);
    this.store.setState({
      pendingCount: this.unsentGroupKeys.size,
      unsentOrderIds: { has: (orderId) => this.unsentGroupKeys.has(orderId) },
      failedCount: this.failedGroupKeys.size,
      heldCount: this.heldGroupKeys.size,
      notAppliedCount: this.notAppliedGroupKeys.size,
    });
  }
}
