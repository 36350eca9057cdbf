import {
  applyMistakeReport,
  canReportMistake,
  deliveryRequestSchema,
  evaluateVisit,
  incidentRequestSchema,
  listEvidencePaths,
  validateStatusTransition,
  type Order,
  type Visit,
  type VisitRequest,
} from '@constancia/domain';
import type { z } from 'zod';
import type { ServerClock } from '../clock/serverClock';
import { buildOutboxSubject, type NewOutboxItem, type OutboxWrite } from '../outbox/outboxItem';
import type { LocalDatabase, Transaction } from '../storage/localDatabase';
import type { LocalData } from '../sync/localData';
import type { JournalEntry } from '../visits/evidenceJournal';
import { findHistoryEntry } from '../visits/visitQueries';
import type { WriteDrafts } from './draftRepository';

export type DeliveryInput = Omit<z.input<typeof deliveryRequestSchema>, 'version'>;
export type IncidentInput = Omit<z.input<typeof incidentRequestSchema>, 'version'>;

interface DeliveryOptions {
  journalEntries?: JournalEntry[];
  /** Delays the upload. Until then, `withdrawDelivery` succeeds. */
  delayMs?: number;
  writeDrafts?: WriteDrafts;
}

/**
 * A visit's evidence files must exist before the call. Repeating an `id` does nothing. A visit to
 * an order that has left the courier is saved too, and the server holds it for review.
 */
export interface CourierCommands {
  /** Does nothing unless the order is pending. */
  startRoute(orderId: string): Promise<void>;
  /** Saves all of `deliveries` and the `journalEntries` of their new files, or nothing. */
  confirmDelivery(deliveries: DeliveryInput[], options?: DeliveryOptions): Promise<void>;
  /** Deletes a delivery whose upload is still delayed. Returns false for any other. */
  withdrawDelivery(visitId: string): Promise<boolean>;
  /** Stops the delivery counting, and sends it to Review. A repeated call does nothing. */
  reportMistake(visitId: string): Promise<void>;
  reportIncident(incident: IncidentInput, writeDrafts?: WriteDrafts): Promise<void>;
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
    order: Order,
    write: Extract<OutboxWrite, { kind: VisitRequest['kind'] }>,
    delayMs?: number,
  ): Promise<void> {
    const request: VisitRequest =
      write.kind === 'delivery'
        ? { kind: 'delivery', ...write.payload }
        : { kind: 'incident', ...write.payload };
    const visit = buildVisit(request, order);
    const subject = buildOutboxSubject(order);
    const entry = { visit, ...subject, zoneName: order.zoneName };
    if (!(await visits.insertProvisionalVisit(transaction, entry))) return;
    const fileItems = [...new Set(listEvidencePaths(visit))].map((path): NewOutboxItem => ({
      kind: 'photo',
      orderId: order.id,
      subject,
      payload: { visitId: visit.id, path },
    }));
    await outbox.enqueueItems(transaction, [{ ...write, subject, delayMs }, ...fileItems]);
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

    confirmDelivery: (deliveries, { journalEntries = [], delayMs, writeDrafts } = {}) =>
      commitWrite(async (transaction) => {
        await writeDrafts?.(transaction);
        if (journalEntries.length > 0) {
          await evidenceJournal.storeEntries(transaction, journalEntries);
        }
        for (const delivery of deliveries) {
          const order = await getOrder(transaction, delivery.orderId);
          const payload = deliveryRequestSchema.parse({ ...delivery, version: order.version });
          await saveVisit(
            transaction,
            order,
            { kind: 'delivery', orderId: order.id, payload },
            delayMs,
          );
        }
      }),

    withdrawDelivery: (visitId) =>
      commitWrite(async (transaction) => {
        if (!(await outbox.withdrawItem(transaction, visitId))) return false;
        await visits.deleteProvisionalVisit(transaction, visitId);
        return true;
      }),

    reportMistake: (visitId) =>
      commitWrite(async (transaction) => {
        const entry = await findHistoryEntry(transaction, visitId);
        if (!entry) throw new Error(`No local visit with visitId=${visitId}`);
        const { visit, receiptNumber, customerName, address } = entry;
        if (!canReportMistake(visit)) return;
        await visits.storeVisits(transaction, [{ ...entry, visit: applyMistakeReport(visit) }], {
          isDownloaded: false,
        });
        await outbox.enqueueItems(transaction, [
          {
            kind: 'mistake',
            orderId: visit.orderId,
            subject: { receiptNumber, customerName, address },
            payload: { id: generateId(), visitId, reportedAt: clock.readVisitTime().time },
          },
        ]);
      }),

    reportIncident: (incident, writeDrafts) =>
      commitWrite(async (transaction) => {
        await writeDrafts?.(transaction);
        const order = await getOrder(transaction, incident.orderId);
        const payload = incidentRequestSchema.parse({ ...incident, version: order.version });
        await saveVisit(transaction, order, { kind: 'incident', orderId: order.id, payload });
      }),
  };
}
