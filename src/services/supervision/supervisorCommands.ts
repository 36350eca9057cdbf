import {
  alertRequestSchema,
  reviewRequestSchema,
  type Order,
  type Priority,
  type ReviewItem,
} from '@constancia/domain';
import type { z } from 'zod';
import type { ServerClock } from '../clock/serverClock';
import { buildOutboxSubject, type NewOutboxItem, type OutboxWrite } from '../outbox/outboxItem';
import type { OutboxRepository } from '../outbox/outboxRepository';
import type { LocalDatabase } from '../storage/localDatabase';

export type ReviewInput = Omit<z.input<typeof reviewRequestSchema>, 'id'>;
export type AlertInput = Omit<z.input<typeof alertRequestSchema>, 'id'>;

/** Each `order` is the one that the supervisor saw. */
export interface SupervisorCommands {
  reassignOrder(order: Order, courierId: string): Promise<void>;
  changePriority(order: Order, priority: Priority): Promise<void>;
  reopenOrder(order: Order): Promise<void>;
  decideReview(order: Order, review: ReviewInput): Promise<void>;
  /** Queues every acceptance in one transaction. */
  acceptReviews(items: ReviewItem[]): Promise<void>;
  sendAlert(alert: AlertInput): Promise<void>;
}

export interface SupervisorCommandDependencies {
  outbox: OutboxRepository;
  commitWrite: LocalDatabase['write'];
  clock: ServerClock;
  generateId(): string;
}

export function createSupervisorCommands({
  outbox,
  commitWrite,
  clock,
  generateId,
}: SupervisorCommandDependencies): SupervisorCommands {
  const enqueueItems = (items: NewOutboxItem[]): Promise<void> =>
    commitWrite((transaction) => outbox.enqueueItems(transaction, items));

  function buildDecisionItem(order: Order, review: ReviewInput): NewOutboxItem {
    return {
      kind: 'review',
      orderId: order.id,
      payload: reviewRequestSchema.parse({ ...review, id: generateId() }),
      subject: buildOutboxSubject(order),
    };
  }

  async function enqueueCommand(
    order: Order | null,
    buildWrite: (id: string) => OutboxWrite,
  ): Promise<void> {
    const subject = order && buildOutboxSubject(order);
    return enqueueItems([{ ...buildWrite(generateId()), subject }]);
  }

  return {
    reassignOrder: (order, courierId) =>
      enqueueCommand(order, (id) => ({
        kind: 'assignment',
        orderId: order.id,
        payload: { id, courierId },
      })),
    changePriority: (order, priority) =>
      enqueueCommand(order, (id) => ({
        kind: 'priority',
        orderId: order.id,
        payload: { id, priority },
      })),
    reopenOrder: (order) =>
      enqueueCommand(order, (id) => ({
        kind: 'status',
        orderId: order.id,
        payload: {
          id,
          status: 'pending',
          version: order.version,
          occurredAt: clock.readVisitTime().time,
        },
      })),
    decideReview: async (order, review) => enqueueItems([buildDecisionItem(order, review)]),
    acceptReviews: async (items) =>
      enqueueItems(
        items.map(({ order, visit }) =>
          buildDecisionItem(order, { visitId: visit.id, decision: 'accepted' }),
        ),
      ),
    sendAlert: (alert) =>
      enqueueCommand(null, (id) => ({
        kind: 'alert',
        orderId: null,
        payload: alertRequestSchema.parse({ ...alert, id }),
      })),
  };
}
