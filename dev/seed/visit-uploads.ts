import type { Handover, IncidentReason, ReceiverRelation, VisitRequest } from '@constancia/domain';
import { planVisit, type VisitedOrder, type VisitPlan } from '../../server/src/visits/plan-visit';
import { BUSINESS_TIME_ZONE, formatTimestamp } from './business-time';
import { samplePersonName, sampleRelativeName } from './names';
import { getOrderId, type PlannedOrder, type PlannedVisit } from './plan';
import type { Random } from './random';
import type { RouteAddress } from './route-addresses';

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

function sampleHandover(random: Random, { customer, unattendedAllowed }: PlannedOrder): Handover {
  if (unattendedAllowed) {
    const handoverMethod = random.sampleBoolean(0.7) ? 'mailbox' : 'under_door';
    return { handoverMethod, receiverName: null, receiverRelation: null };
  }
  const receiverRelation = random.sampleItem(RELATIONS[customer.premises]);
  const namesByRelation: Partial<Record<ReceiverRelation, string>> = {
    holder: customer.name,
    family: sampleRelativeName(random, customer.name),
  };
  const receiverName = namesByRelation[receiverRelation] ?? samplePersonName(random);
  return { handoverMethod: 'in_person', receiverName, receiverRelation };
}

function sampleRequest(
  random: Random,
  order: PlannedOrder,
  visit: PlannedVisit,
  version: number,
): VisitRequest {
  const { timeMs, position, incident } = visit;
  const id = `v_${order.receiptNumber}_${order.visits.indexOf(visit) + 1}`;
  const photoCount = visit.photoCount ?? Number(random.sampleBoolean(incident ? 0.6 : 0.08));
  const sharedFields = {
    id,
    orderId: getOrderId(order),
    version,
    ...position,
    accuracyM: random.sampleInteger(5, 18),
    photoPaths: Array.from({ length: photoCount }, (_, index) => `${id}_${index + 1}.jpg`),
  };
  if (incident) {
    return {
      ...sharedFields,
      ...incident,
      kind: 'incident',
      createdAt: formatTimestamp(timeMs),
      outcome: incident.rescheduledTo ? 'rescheduled' : 'rejected',
      note: random.sampleItem(INCIDENT_NOTES[incident.reason]),
    };
  }
  const isSigned = !order.unattendedAllowed && (photoCount > 0 || random.sampleBoolean(0.4));
  return {
    ...sharedFields,
    ...sampleHandover(random, order),
    kind: 'delivery',
    scannedValue: order.qrValue,
    scanMethod: order.unattendedAllowed || random.sampleBoolean(0.6) ? 'ring' : 'camera',
    capturedAt: formatTimestamp(timeMs),
    locationCapturedAt: formatTimestamp(timeMs + (visit.fixDelayMs ?? -500)),
    locationMocked: visit.isLocationMocked ?? false,
    signaturePath: isSigned ? `${id}.json` : null,
    biometricPassed: order.highValue && !visit.isBiometricUnavailable ? true : null,
    ...visit.requestValues,
  };
}

/** Passes a phone's upload of `visit` through the server's own rules. */
export function simulateUpload(
  random: Random,
  plan: PlannedOrder,
  visit: PlannedVisit,
  order: VisitedOrder,
): VisitPlan {
  const request = sampleRequest(random, plan, visit, order.version);
  const uploadTimeMs = visit.timeMs + UPLOAD_DELAY_MS;
  const upload = {
    request,
    requestHash: request.id,
    courierId: plan.courierId,
    deviceTime: formatTimestamp(uploadTimeMs + (visit.clockSkewMs ?? 0)),
    serverTime: new Date(uploadTimeMs),
    timeZone: BUSINESS_TIME_ZONE,
    ...visit.uploadValues,
  };
  return planVisit(upload, order);
}
