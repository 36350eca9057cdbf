import {
  alertRequestSchema,
  bulkReviewRequestSchema,
  MAX_BULK_ORDER_COUNT,
  MAX_BULK_REVIEW_COUNT,
  reviewRequestSchema,
} from '@constancia/domain';
import type { Order, Priority, ReviewItem } from '@constancia/domain';
import type { z } from 'zod';
import type { ServerClock } from '../clock/serverClock';
import { buildOutboxSubject, type OutboxSubject, type OutboxWrite } from '../outbox/outboxItem';
import type { OutboxRepository } from '../outbox/outboxRepository';
import type { LocalDatabase } from '../storage/localDatabase';
import type { OrderMove } from './orderMoves';

export type DecisionInput = Omit<z.input<typeof bulkReviewRequestSchema>, 'id' | 'visitIds'>;
export type AlertInput = Omit<z.input<typeof alertRequestSchema>, 'id'>;

/**
 * Each command queues its writes in one transaction, and resolves to their outbox item ids. Each
 * `order` and `item` is the one that the supervisor saw.
 */
export interface SupervisorCommands {
  reassignOrder(order: Order, courierId: string): Promise<string[]>;
  moveOrders(expectedCourierId: string, moves: OrderMove[]): Promise<string[]>;
  changePriority(order: Order, priority: Priority): Promise<string[]>;
  changePriorities(orderIds: string[], priority: Priority): Promise<string[]>;
  reopenOrder(order: Order): Promise<string[]>;
  resetPosition(order: Order): Promise<string[]>;
  /** Replaces the decision of an `item` that already has one. */
  decideVisit(item: ReviewItem, decision: DecisionInput): Promise<string[]>;
  decideVisits(visitIds: string[], decision: DecisionInput): Promise<string[]>;
  sendAlert(alert: AlertInput): Promise<string[]>;
}

export interface SupervisorCommandDependencies {
  outbox: OutboxRepository;
  commitWrite: LocalDatabase['write'];
  clock: ServerClock;
  generateId(): string;
}

type RecordWrite = Exclude<OutboxWrite, { kind: 'photo' }>;

function splitIntoChunks(ids: string[], chunkSize: number): string[][] {
  return Array.from({ length: Math.ceil(ids.length / chunkSize) }, (_, index) =>
    ids.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function createSupervisorCommands({
  outbox,
  commitWrite,
  clock,
  generateId,
}: SupervisorCommandDependencies): SupervisorCommands {
  async function enqueueWrites(
    writes: RecordWrite[],
    subject: OutboxSubject | null = null,
  ): Promise<string[]> {
    const items = writes.map((write) => ({ ...write, subject }));
    await commitWrite((transaction) => outbox.enqueueItems(transaction, items));
    return writes.map(({ payload }) => payload.id);
  }

  const enqueueOrderWrite = (order: Order, write: RecordWrite): Promise<string[]> =>
    enqueueWrites([write], buildOutboxSubject(order));

  return {
    reassignOrder: (order, courierId) =>
      enqueueOrderWrite(order, {
        kind: 'assignment',
        orderId: order.id,
        payload: { id: generateId(), courierId, expectedCourierId: order.courierId },
      }),
    moveOrders: (expectedCourierId, moves) =>
      enqueueWrites(
        moves.flatMap(({ courier, stops }) =>
          splitIntoChunks(
            stops.map(({ id }) => id),
            MAX_BULK_ORDER_COUNT,
          ).map((orderIds) => ({
            kind: 'bulk_assignment',
            orderId: null,
            payload: { id: generateId(), courierId: courier.id, expectedCourierId, orderIds },
          })),
        ),
      ),
    changePriority: (order, priority) =>
      enqueueOrderWrite(order, {
        kind: 'priority',
        orderId: order.id,
        payload: { id: generateId(), priority },
      }),
    changePriorities: (allOrderIds, priority) =>
      enqueueWrites(
        splitIntoChunks(allOrderIds, MAX_BULK_ORDER_COUNT).map((orderIds) => ({
          kind: 'bulk_priority',
          orderId: null,
          payload: { id: generateId(), priority, orderIds },
        })),
      ),
    reopenOrder: (order) =>
      enqueueOrderWrite(order, {
        kind: 'status',
        orderId: order.id,
        payload: {
          id: generateId(),
          status: 'pending',
          version: order.version,
          occurredAt: clock.readVisitTime().time,
        },
      }),
    resetPosition: (order) =>
      enqueueOrderWrite(order, {
        kind: 'position_reset',
        orderId: order.id,
        payload: { id: generateId() },
      }),
    async decideVisit({ order, visit: { id: visitId, reviewState } }, decision) {
      const replacedDecision = reviewState === 'pending' ? undefined : reviewState;
      const request = { ...decision, id: generateId(), visitId, replacedDecision };
      const payload = reviewRequestSchema.parse(request);
      return enqueueOrderWrite(order, { kind: 'review', orderId: order.id, payload });
    },
    decideVisits: async (allVisitIds, decision) =>
      enqueueWrites(
        splitIntoChunks(allVisitIds, MAX_BULK_REVIEW_COUNT).map((visitIds) => ({
          kind: 'bulk_review',
          orderId: null,
          payload: bulkReviewRequestSchema.parse({ ...decision, id: generateId(), visitIds }),
        })),
      ),
    async sendAlert(alert) {
      const payload = alertRequestSchema.parse({ ...alert, id: generateId() });
      return enqueueWrites([{ kind: 'alert', orderId: null, payload }]);
    },
  };
}
