import { randomUUID } from 'node:crypto';
import { deliveryRequestSchema, evaluateVisit, incidentRequestSchema } from '@constancia/domain';
import type { HistoryEntry, Visit, VisitOutcome } from '@constancia/domain';
import { onTestFinished } from 'vitest';

import {
  createDeliveryInput,
  createIncidentInput,
  createOrderFixture,
  ZONE_FIXTURE,
} from './fixtures';
import { openOfflineSession } from './openOfflineSession';

const order = createOrderFixture();
const buildVisit = (request) =>
  evaluateVisit(request, {
    order,
    snapshot: { ...order.customer, dueDate: order.dueDate },
    zone: ZONE_FIXTURE,
    courierId: order.courierId,
    timeZone: 'America/Lima',
    deviceTime: null,
    serverTime: new Date(),
  }).visit;
const delivery = buildVisit({
  kind: 'delivery',
  ...deliveryRequestSchema.parse({ ...createDeliveryInput(order), version: 1 }),
});
const incident = buildVisit({
  kind: 'incident',
  ...incidentRequestSchema.parse({ ...createIncidentInput(order), version: 1 }),
});

export function createHistoryEntry(
  outcome: VisitOutcome,
  occurredAt: string,
  { visit, ...overrides }: Partial<Omit<HistoryEntry, 'visit'>> & { visit?: Partial<Visit> } = {},
): HistoryEntry {
  const baseVisit =
    outcome === 'delivered'
      ? { ...delivery, capturedAt: occurredAt }
      : { ...incident, outcome, createdAt: occurredAt };
  return {
    visit: { ...baseVisit, id: randomUUID(), orderId: randomUUID(), ...visit } as Visit,
    receiptNumber: 'S001-0000001',
    customerName: order.customer.name,
    address: order.customer.address,
    zoneName: order.zoneName,
    ...overrides,
  };
}

/** Opens an offline session that holds `entries`, until the end of the test. */
export async function openSessionWithVisits(entries: HistoryEntry[]) {
  const session = await openOfflineSession();
  onTestFinished(session.dispose);
  const { database, visits } = session.data;
  await database.write((transaction) => visits.storeMissingVisits(transaction, entries));
  return session;
}
