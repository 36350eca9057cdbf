import { randomUUID } from 'node:crypto';
import {
  getBusinessDate,
  type Order,
  type Profile,
  type Signature,
  type SyncedOrder,
  type Zone,
} from '@constancia/domain';
import type { DeliveryInput, IncidentInput } from '../capture/courierCommands';

const BUSINESS_TIME_ZONE = 'America/Lima';

export const ZONE_FIXTURE: Zone = {
  id: 'zone-1',
  name: 'Miraflores',
  contractorId: 'contractor-1',
  polygon: [
    [-12.13, -77.04],
    [-12.13, -77.02],
    [-12.11, -77.02],
    [-12.11, -77.04],
  ],
};

export const SIGNATURE_FIXTURE: Signature = {
  width: 300,
  height: 150,
  strokes: [
    [
      [10, 10],
      [120, 80],
    ],
  ],
};

export function createProfileFixture(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'courier-1',
    name: 'Rosa Quispe',
    role: 'courier',
    zoneIds: [ZONE_FIXTURE.id],
    zones: [ZONE_FIXTURE],
    language: null,
    dailyGoal: 20,
    biometricEnabled: false,
    businessTimeZone: BUSINESS_TIME_ZONE,
    databaseEpoch: 'epoch-1',
    offlineUnlockHours: 0,
    contractorId: null,
    readOnly: false,
    minAppVersion: null,
    ...overrides,
  };
}

export function createOrderFixture(overrides: Partial<SyncedOrder> = {}): SyncedOrder {
  const id = overrides.id ?? randomUUID();
  const now = new Date().toISOString();
  return {
    id,
    receiptNumber: `R-${id}`,
    qrValue: `QR-${id}`,
    customerId: `customer-${id}`,
    zoneId: ZONE_FIXTURE.id,
    zoneName: ZONE_FIXTURE.name,
    courierId: 'courier-1',
    priority: 'normal',
    highValue: false,
    status: 'pending',
    dueDate: getBusinessDate(now, BUSINESS_TIME_ZONE),
    rescheduledTo: null,
    routeSequence: null,
    unattendedAllowed: false,
    requiredProof: [],
    cycle: null,
    proofIssue: null,
    statusChangedAt: now,
    updatedAt: now,
    version: 1,
    customer: {
      name: 'Ana Muñoz',
      address: 'Av. Larco 345',
      lat: -12.12,
      lng: -77.03,
      accountNumber: null,
      accessNote: null,
      isPositionVerified: false,
    },
    statusHistory: [],
    ...overrides,
  };
}

export function createDeliveryInput(
  order: Order,
  overrides: Partial<DeliveryInput> = {},
): DeliveryInput {
  return {
    id: randomUUID(),
    orderId: order.id,
    scannedValue: order.qrValue,
    scanMethod: 'ring',
    capturedAt: new Date().toISOString(),
    lat: order.customer.lat ?? -12.12,
    lng: order.customer.lng ?? -77.03,
    accuracyM: 8,
    receiverName: 'Ana Muñoz',
    receiverRelation: 'holder',
    photoPaths: [],
    ...overrides,
  };
}

export function createIncidentInput(
  order: Order,
  overrides: Partial<IncidentInput> = {},
): IncidentInput {
  return {
    id: randomUUID(),
    orderId: order.id,
    reason: 'customer_absent',
    outcome: 'rejected',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
