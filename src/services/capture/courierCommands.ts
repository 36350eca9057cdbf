import {
  deliveryRequestSchema,
  evaluateVisit,
  incidentRequestSchema,
  listEvidencePaths,
  validateStatusTransition,
  type Order,
  type Visit,
  type VisitRequest,
} from '@constancia/domain';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { ServerClock } from '../clock/serverClock';
import { buildOutboxSubject, type NewOutboxItem, type OutboxWrite } from '../outbox/outboxItem';
import type { LocalDatabase, Transaction } from '../storage/localDatabase';
import { drafts } from '../storage/schema';
import type { LocalData } from '../sync/localData';
import type { JournalEntry } from '../visits/evidenceJournal';

export type DeliveryInput = Omit<z.input<typeof deliveryRequestSchema>, 'version'>;
export type IncidentInput = Omit<z.input<typeof incidentRequestSchema>, 'version'>;

/**
 * A visit's evidence files must exist before the call. Its transaction also deletes the order's
 * draft. Repeating an `id` does nothing. A visit to an order that has left the courier is saved
 * too, and the server holds it for review.
 */
export interface CourierCommands {
  /** Does nothing unless the order is pending. */
  startRoute(orderId: string): Promise<void>;
  /** Saves all of `deliveries` and the `journalEntries` of their new files, or nothing. */
  confirmDelivery(deliveries: DeliveryInput[], journalEntries?: JournalEntry[]): Promise<void>;
  reportIncident(incident: IncidentInput): Promise<void>;
}

interface CourierCommandDependencies extends Omit<LocalData, 'database' | 'evidenceFiles'> {
  commitWrite: LocalDatabase['write'];
  clock: ServerClock;
  generateId(): string;
}

export function createCourierCommands(dependencies: CourierCommandDependencies): CourierCommands {
  const { clock, commitWrite, evidenceJournal, generateId, orders, outbox, visits, zones } =
    dependencies;
  const courierId = dependencies.profile.getState().id;

  async function getOrder(transaction: Transaction, orderId: string): Promise<Order> {
    const order = await orders.findOrder(transaction, orderId);
    if (!order) throw new Error(`No local order with orderId=${orderId}`);
    return order;
  }

  function buildVisit(request: VisitRequest, order: Order): Visit {
    return evaluateVisit(request, {
      order,
      snapshot: { ...order.customer, dueDate: order.dueDate },
      zone: zones.store.getState().find(({ id }) => id === order.zoneId),
      courierId,
      timeZone: dependencies.profile.getState().businessTimeZone,
      deviceTime: null,
      serverTime: new Date(clock.getTimeMs()),
    }).visit;
  }

  async function saveVisit(
    transaction: Transaction,
    { id: visitId, orderId }: { id: string; orderId: string },
    buildRecord: (order: Order) => { write: OutboxWrite; visit: Visit },
  ): Promise<void> {
    await transaction.delete(drafts).where(eq(drafts.orderId, orderId));
    const order = await getOrder(transaction, orderId);
    const { write, visit } = buildRecord(order);
    const subject = buildOutboxSubject(order);
    const entry = { visit, ...subject, zoneName: order.zoneName };
    if (!(await visits.insertProvisionalVisit(transaction, entry))) return;
    const fileItems = [...new Set(listEvidencePaths(visit))].map((path): NewOutboxItem => ({
      kind: 'photo',
      orderId,
      subject,
      payload: { visitId, path },
    }));
    await outbox.enqueueItems(transaction, [{ ...write, subject }, ...fileItems]);
  }

  return {
    startRoute: (orderId) =>
      commitWrite(async (transaction) => {
        const order = await getOrder(transaction, orderId);
        if (!validateStatusTransition(order.status, 'en_route', 'courier')) return;
        const payload = {
          id: generateId(),
          status: 'en_route' as const,
          version: order.version,
          occurredAt: clock.readVisitTime().time,
        };
        const subject = buildOutboxSubject(order);
        await outbox.enqueueItems(transaction, [{ kind: 'status', orderId, subject, payload }]);
      }),

    confirmDelivery: (deliveries, journalEntries = []) =>
      commitWrite(async (transaction) => {
        if (journalEntries.length > 0) {
          await evidenceJournal.storeEntries(transaction, journalEntries);
        }
        for (const delivery of deliveries) {
          await saveVisit(transaction, delivery, (order) => {
            const payload = deliveryRequestSchema.parse({ ...delivery, version: order.version });

            return {
              write: { kind: 'delivery', orderId: order.id, payload },
              visit: buildVisit({ kind: 'delivery', ...payload }, order),
            };
          });
        }
      }),

    reportIncident: (incident) =>
      commitWrite((transaction) =>
        saveVisit(transaction, incident, (order) => {
          const payload = incidentRequestSchema.parse({ ...incident, version: order.version });
          return {
            write: { kind: 'incident', orderId: order.id, payload },
            visit: buildVisit({ kind: 'incident', ...payload }, order),
          };
        }),
      ),
  };
}
