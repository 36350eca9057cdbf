import { randomUUID } from 'node:crypto';
import { deliveryRequestSchema, incidentRequestSchema } from '@constancia/domain';
import type { HistoryEntry, Visit, VisitOutcome } from '@constancia/domain';
import { onTestFinished } from 'vitest';
import { buildProvisionalDelivery, buildProvisionalIncident } from '../visits/provisionalVisit';
import {
  createDeliveryInput,
  createIncidentInput,
  createOrderFixture,
  ZONE_FIXTURE,
} from './fixtures';
import { openOfflineSession } from './openOfflineSession';

const order = createOrderFixture();
const delivery = buildProvisionalDelivery(
  deliveryRequestSchema.parse({ ...createDeliveryInput(order), version: 1 }),
  order,
  ZONE_FIXTURE,
  order.courierId,
);
const incident = buildProvisionalIncident(
  incidentRequestSchema.parse({ ...createIncidentInput(order), version: 1 }),
  order,
  order.courierId,
);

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
