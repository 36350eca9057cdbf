import {
  computeReviewReasons,
  evaluateDeliveryLocation,
  getZonedTime,
  type IncidentReason,
  type ReceiverRelation,
} from '@constancia/domain';
import type { visits } from '../../server/src/database/schema/visits';
import { BUSINESS_TIME_ZONE, formatTimestamp } from './business-time';
import { drawPersonName, drawRelativeName } from './names';
import { SUPERVISORS } from './organization';
import { getOrderId, type PlannedOrder, type PlannedVisit } from './plan';
import type { Random } from './random';
import type { RouteAddress } from './route-addresses';

export type VisitRow = typeof visits.$inferInsert &
  Pick<typeof visits.$inferSelect, 'photoPaths' | 'reviewReasons' | 'integritySignals'> & {
    lat: number;
    lng: number;
    accuracyM: number;
  };

const UPLOAD_DELAY_MS = 50_000;

const INCIDENT_NOTES: Record<IncidentReason, string[]> = {
  customer_absent: [
    'Toqué dos veces. Una vecina dice que vuelve mañana.',
    'Nadie contesta el intercomunicador.',
    '',
  ],
  wrong_address: ['Aquí no conocen al titular.', 'El titular se mudó hace dos meses.'],
  refused: [
    'No quiere recibirlo: tiene un reclamo por el monto.',
    'Dice que ya lo recibe por correo.',
  ],
  address_not_found: ['Ese número no existe en la cuadra.', 'El predio fue demolido.'],
  unsafe_area: ['Hay un perro suelto en la entrada.'],
  other: ['La calle está cerrada por obras.'],
};

const RELATIONS: Record<RouteAddress['premises'], ReceiverRelation[]> = {
  house: ['holder', 'holder', 'holder', 'family', 'family', 'neighbour'],
  apartment: ['doorman', 'holder', 'family'],
  business: ['other'],
};

function drawHandover(
  random: Random,
  { customer, unattendedAllowed }: PlannedOrder,
): Partial<VisitRow> {
  if (unattendedAllowed)
    return { handoverMethod: random.drawBoolean(0.7) ? 'mailbox' : 'under_door' };
  const receiverRelation = random.drawItem(RELATIONS[customer.premises]);
  if (receiverRelation === 'holder') return { receiverRelation, receiverName: customer.name };
  const receiverName =
    receiverRelation === 'family'
      ? drawRelativeName(random, customer.name)
      : drawPersonName(random);
  return { receiverRelation, receiverName };
}

export function buildVisitRow(
  random: Random,
  order: PlannedOrder,
  visit: PlannedVisit,
): Omit<VisitRow, 'orderVersion' | 'outcomeState'> {
  const { timeMs, position, incident, review, deviceSignals = [] } = visit;
  const id = `v_${order.receiptNumber}_${order.visits.indexOf(visit) + 1}`;
  const occurredAt = formatTimestamp(timeMs);
  const { date, hour } = getZonedTime(timeMs, BUSINESS_TIME_ZONE);
  const location = evaluateDeliveryLocation(position, order.zone.polygon, order.customer);
  const photoCount = visit.photoCount ?? Number(random.drawBoolean(incident ? 0.6 : 0.08));
  const sharedValues = {
    id,
    orderId: getOrderId(order),
    courierId: order.courierId,
    zoneId: order.zone.id,
    occurredAt,
    businessDate: date,
    businessHour: hour,
    onTime: date <= order.dueDate,
    ...position,
    accuracyM: random.drawInteger(5, 18),
    distanceM: location.distanceM,
    photoPaths: Array.from({ length: photoCount }, (_, index) => `${id}_${index + 1}.jpg`),
    integritySignals: deviceSignals,
    requestHash: id,
    receivedAt: formatTimestamp(timeMs + UPLOAD_DELAY_MS),
    reviewedBy: review && SUPERVISORS.sofia.id,
    reviewedAt: review && formatTimestamp(review.timeMs),
    reviewComment: review?.comment,
  };
  if (incident) {
    return {
      ...sharedValues,
      ...incident,
      kind: 'incident',
      outcome: incident.rescheduledTo ? 'rescheduled' : 'rejected',
      note: random.drawItem(INCIDENT_NOTES[incident.reason]),
      reviewState: review?.decision ?? 'pending',
      reviewReasons: [],
    };
  }

  const locationCapturedAt = formatTimestamp(timeMs + (visit.fixDelayMs ?? -500));
  const biometricPassed = order.highValue && !visit.isBiometricUnavailable ? true : null;
  const reviewReasons = [
    ...computeReviewReasons({
      location,
      capturedAt: occurredAt,
      locationCapturedAt,
      highValue: order.highValue,
      biometricPassed,
      hasConflict: order.reassignment !== undefined,
    }),
    ...deviceSignals.map(({ type }) => type),
  ];
  const isSigned =
    !order.unattendedAllowed && (reviewReasons.length > 0 || random.drawBoolean(0.4));
  return {
    ...sharedValues,
    ...drawHandover(random, order),
    kind: 'delivery',
    outcome: 'delivered',
    scannedValue: order.qrValue,
    scanMethod: order.unattendedAllowed || random.drawBoolean(0.6) ? 'ring' : 'camera',
    locationCapturedAt,
    outOfZone: location.outOfZone,
    signaturePath: isSigned ? `${id}.json` : null,
    biometricPassed,
    reviewReasons,
    reviewState: review?.decision ?? (reviewReasons.length > 0 ? 'pending' : 'none'),
  };
}
