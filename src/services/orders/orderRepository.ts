import {
  addCalendarDays,
  buildOrderSearchText,
  canonicalizeCode,
  getBusinessDate,
  hasCountedDelivery,
  isOpenStatus,
  SYNC_WINDOW_DAYS,
  type OrderAcknowledgement,
  type SyncedOrder,
} from '@constancia/domain';
import { eq } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OwnerSource } from '../outbox/outboxOwner';
import type { OutboxRepository } from '../outbox/outboxRepository';
import { matchAnyValue, upsertRows } from '../storage/batchStatements';
import type { Queryable, Transaction } from '../storage/localDatabase';
import { drafts, orders } from '../storage/schema';
import { readSyncState, writeSyncState } from '../storage/syncState';
import { buildLocalOrder, type LocalOrder } from './localOrder';

/** Reads the latest orders, and is replaced whenever they change. */
export type OrderLookup<Item = LocalOrder> = Pick<ReadonlyMap<string, Item>, 'get' | 'has'>;

export interface OrdersState {
  orders: readonly LocalOrder[];
  orderById: OrderLookup;
  /** Keys are the result of `canonicalizeCode`. */
  orderByQrValue: OrderLookup;
}

type StoredOrder = typeof orders.$inferSelect;

function buildStoredOrder(content: SyncedOrder, isHidden: boolean): StoredOrder {
  const searchText = buildOrderSearchText(content.receiptNumber, content.customer);
  return { id: content.id, content, searchText, isHidden };
}

/** Gives a map that changes in place the new identity that memoization needs, without a copy. */
function createLookup(orderByKey: ReadonlyMap<string, LocalOrder>): OrderLookup {
  return { get: (key) => orderByKey.get(key), has: (key) => orderByKey.has(key) };
}

/** The orders table, and the orders store that follows each commit. */
export class OrderRepository {
  private readonly visibleRowById = new Map<string, StoredOrder>();
  private readonly orderById = new Map<string, LocalOrder>();
  private readonly orderByQrValue = new Map<string, LocalOrder>();
  /** The states acknowledged since the download started, which any of its pages can predate. */
  private readonly acknowledgedOrderById = new Map<string, SyncedOrder>();

  /** The courier's visible orders. Empty for a supervisor. */
  readonly store = createStore<OrdersState>(() => ({
    orders: [],
    orderById: new Map(),
    orderByQrValue: new Map(),
  }));

  constructor(
    private readonly outbox: OutboxRepository,
    private readonly profile: OwnerSource,
    private readonly businessDate: StoreApi<string>,
  ) {
    outbox.onOrdersChange((orderIds) => this.publishOrders(orderIds));
    businessDate.subscribe(() => this.publishRescheduledOrders());
  }

  async loadOrders(transaction: Transaction): Promise<void> {
    const rows = await transaction.select().from(orders).where(eq(orders.isHidden, false));
    this.indexAfterCommit(transaction, rows, []);
  }

  /** Also finds a hidden order. */
  async findOrder(db: Queryable, orderId: string): Promise<LocalOrder | null> {
    const row = await this.findRow(db, orderId);
    return row ? this.buildOrder(row) : null;
  }

  recordDownloadStart(): void {
    this.acknowledgedOrderById.clear();
  }

  /** With `isFirstPage`, every order that the page omits is hidden until a later page has it. */
  async storeDownloadedOrders(
    transaction: Transaction,
    page: { items: SyncedOrder[]; removedOrderIds: string[] },
    isFirstPage: boolean,
  ): Promise<void> {
    const downloadedIds = new Set(page.items.map(({ id }) => id));
    const removedIds = (
      isFirstPage ? [...this.visibleRowById.keys()] : page.removedOrderIds
    ).filter((id) => !downloadedIds.has(id) && this.visibleRowById.has(id));
    const changedRows = page.items
      .map((order) => this.selectLatestState(order))
      .filter((order) => {
        const stored = this.visibleRowById.get(order.id)?.content;
        if (!stored) return true;
        // After a restore, the server's versions are legitimately lower.
        if (order.version < stored.version) return isFirstPage;
        return JSON.stringify(order) !== JSON.stringify(stored);
      })
      .map((order) => buildStoredOrder(order, false));

    await upsertRows(transaction, orders, changedRows);
    if (removedIds.length > 0) {
      await transaction
        .update(orders)
        .set({ isHidden: true })
        .where(matchAnyValue(orders.id, removedIds));
    }
    this.indexAfterCommit(transaction, changedRows, removedIds);
  }

  /** Stores the state that an upload's response implies, unless a download has overtaken it. */
  async storeAcknowledgedOrder(
    transaction: Transaction,
    orderId: string,
    version: number,
    updateOrder: (order: SyncedOrder) => SyncedOrder,
  ): Promise<void> {
    const stored = await this.findRow(transaction, orderId);
    if (!stored) return;
    const order = { ...updateOrder(stored.content), version };
    this.acknowledgedOrderById.set(orderId, this.selectLatestState(order));
    if (stored.content.version < version) await this.replaceContent(transaction, stored, order);
  }

  /** Stores the state that a 409 carries. The next download completes it. */
  storeConflictingOrder(transaction: Transaction, order: OrderAcknowledgement): Promise<void> {
    return this.storeAcknowledgedOrder(transaction, order.id, order.version, (stored) => ({
      ...stored,
      ...order,
    }));
  }

  /** Covers the time between a mistake report's acknowledgement and the next download. */
  async storeReportedMistake(transaction: Transaction, orderId: string): Promise<void> {
    const stored = await this.findRow(transaction, orderId);
    if (!stored || !hasCountedDelivery(stored.content)) return;
    await this.replaceContent(transaction, stored, { ...stored.content, proofIssue: 'in_review' });
  }

  /**
   * Deletes finished orders outside the sync window, and orders that had already left the courier
   * at the previous call, unless a draft or an outbox item refers to them.
   */
  async deleteExpiredOrders(transaction: Transaction): Promise<void> {
    const { businessTimeZone } = this.profile.getState();
    const firstDate = addCalendarDays(this.businessDate.getState(), -SYNC_WINDOW_DAYS);
    const latestExpiryBound = addCalendarDays(firstDate, 2);
    // A draft with several receipts names its other orders only in its content.
    const draftsJson = JSON.stringify(await transaction.select().from(drafts));
    const expiredIds = [...this.orderById.values()]
      .filter(({ status }) => !isOpenStatus(status))
      // Skips the time zone conversion for most orders, because it is slow on Hermes.
      .filter((order) => order.statusChangedAt < latestExpiryBound)
      .filter((order) => getBusinessDate(order.statusChangedAt, businessTimeZone) < firstDate)
      .map(({ id }) => id)
      .concat(await this.listDepartedOrderIds(transaction))
      .filter((id) => !draftsJson.includes(JSON.stringify(id)))
      .filter((id) => this.outbox.listOrderItems(id).length === 0);
    await transaction.delete(orders).where(matchAnyValue(orders.id, expiredIds));
    this.indexAfterCommit(transaction, [], expiredIds);
  }

  private async replaceContent(
    transaction: Transaction,
    { isHidden }: StoredOrder,
    content: SyncedOrder,
  ): Promise<void> {
    const row = buildStoredOrder(content, isHidden);
    await upsertRows(transaction, orders, [row]);
    if (!isHidden) this.indexAfterCommit(transaction, [row], []);
  }

  private selectLatestState(order: SyncedOrder): SyncedOrder {
    const acknowledged = this.acknowledgedOrderById.get(order.id);
    return acknowledged && acknowledged.version > order.version ? acknowledged : order;
  }

  /** A form can still be open on an order that has only just left, so that one is not listed yet. */
  private async listDepartedOrderIds(db: Queryable): Promise<string[]> {
    const previousIds = new Set(JSON.parse((await readSyncState(db, 'departedOrderIds')) ?? '[]'));
    const rows = await db.select({ id: orders.id }).from(orders).where(eq(orders.isHidden, true));
    const hiddenIds = rows.map(({ id }) => id);
    await writeSyncState(db, 'departedOrderIds', JSON.stringify(hiddenIds));
    return hiddenIds.filter((id) => previousIds.has(id));
  }

  /** Applies a new business date, which can return a rescheduled order to pending. */
  private publishRescheduledOrders(): void {
    const rescheduled = [...this.orderById.values()].filter((order) => order.rescheduledTo);
    this.publishOrders(rescheduled.map(({ id }) => id));
  }

  /** Rebuilds the given orders. Every other order keeps its identity. */
  private publishOrders(orderIds: Iterable<string>): void {
    const { orderById, orderByQrValue } = this;
    let hasChanged = false;
    for (const orderId of orderIds) {
      const previous = orderById.get(orderId);
      const row = this.visibleRowById.get(orderId);
      if (previous && orderByQrValue.get(canonicalizeCode(previous.qrValue)) === previous) {
        orderByQrValue.delete(canonicalizeCode(previous.qrValue));
      }
      if (row) {
        const order = this.buildOrder(row);
        orderById.set(orderId, order);
        orderByQrValue.set(canonicalizeCode(order.qrValue), order);
      } else {
        orderById.delete(orderId);
      }
      if (previous || row) hasChanged = true;
    }
    if (!hasChanged) return;
    this.store.setState({
      orders: [...orderById.values()],
      orderById: createLookup(orderById),
      orderByQrValue: createLookup(orderByQrValue),
    });
  }

  private async findRow(db: Queryable, orderId: string): Promise<StoredOrder | undefined> {
    const visibleRow = this.visibleRowById.get(orderId);
    return visibleRow ?? db.select().from(orders).where(eq(orders.id, orderId)).get();
  }

  private buildOrder(row: StoredOrder): LocalOrder {
    const items = this.outbox.listOrderItems(row.id);
    return buildLocalOrder(row, items, this.profile.getState(), this.businessDate.getState());
  }

  private indexAfterCommit(
    transaction: Transaction,
    rows: StoredOrder[],
    removedIds: string[],
  ): void {
    transaction.afterCommit(() => {
      for (const id of removedIds) this.visibleRowById.delete(id);
      for (const row of rows) this.visibleRowById.set(row.id, row);
      this.publishOrders([...removedIds, ...rows.map(({ id }) => id)]);
    });
  }
}
