import {
  computeCustomerDistanceM,
  computeDeviceSignals,
  computeReviewReasons,
  evaluateDeliveryLocation,
  findVisitConflict,
  getZonedTime,
  planVisitTransitions,
  type DeliveryRequest,
  type IncidentRequest,
  type OrderStatus,
} from '@constancia/domain';
import type { VisitRow } from './serialize-visit';
import type { VisitedOrder } from './visit-statements';

export type VisitRequest =
  ({ kind: 'delivery' } & DeliveryRequest) | ({ kind: 'incident' } & IncidentRequest);

export interface VisitUpload {
  request: VisitRequest;
  requestHash: string;
  courierId: string;
  deviceTime: string | null;
  serverTime: Date;
  timeZone: string;
}

export interface VisitPlan {
  row: VisitRow;
  /** The statuses to add to the order's history; none on a conflict. */
  transitions: OrderStatus[];
  conflict: string | null;
}

function buildDeliveryFields(
  request: DeliveryRequest,
  order: VisitedOrder,
  hasConflict: boolean,
  { deviceTime, serverTime }: VisitUpload,
): Partial<VisitRow> {
  const { capturedAt, locationCapturedAt = capturedAt, locationMocked, biometricPassed } = request;
  const location = evaluateDeliveryLocation(request, order.polygon, order);
  const integritySignals = computeDeviceSignals({
    locationMocked,
    capturedAt,
    deviceTime,
    serverTime,
  });
  const reviewReasons = computeReviewReasons({
    location,
    capturedAt,
    locationCapturedAt,
    biometricPassed,
    highValue: order.highValue,
    hasConflict,
  }).concat(integritySignals.map((signal) => signal.type));
  return {
    scannedValue: request.scannedValue,
    scanMethod: request.scanMethod,
    locationCapturedAt: new Date(locationCapturedAt).toISOString(),
    handoverMethod: request.handoverMethod,
    receiverName: request.receiverName,
    receiverRelation: request.receiverRelation,
    signaturePath: request.signaturePath,
    biometricPassed,
    distanceM: location.distanceM,
    outOfZone: location.outOfZone,
    integritySignals,
    reviewReasons,
    reviewState: reviewReasons.length > 0 ? 'pending' : 'none',
  };
}

function buildIncidentFields(
  request: IncidentRequest,
  order: VisitedOrder,
  hasConflict: boolean,
): Partial<VisitRow> {
  return {
    reason: request.reason,
    note: request.note,
    rescheduledTo: request.rescheduledTo,
    distanceM: computeCustomerDistanceM(request, order),
    reviewReasons: hasConflict ? ['order_conflict'] : [],
    reviewState: 'pending',
  };
}

/** Applies the business rules to an upload. Nothing that the client derived is trusted. */
export function planVisit(upload: VisitUpload, order: VisitedOrder): VisitPlan {
  const { request, courierId } = upload;
  const isDelivery = request.kind === 'delivery';
  const outcome = isDelivery ? 'delivered' : request.outcome;
  const occurredAt = new Date(isDelivery ? request.capturedAt : request.createdAt);
  const businessTime = getZonedTime(occurredAt, upload.timeZone);
  const conflict = findVisitConflict(order, { ...request, courierId, outcome });
  const row: VisitRow = {
    id: request.id,
    kind: request.kind,
    orderId: order.id,
    courierId,
    zoneId: order.zoneId,
    occurredAt: occurredAt.toISOString(),
    businessDate: businessTime.date,
    businessHour: businessTime.hour,
    onTime: businessTime.date <= order.dueDate,
    lat: request.lat,
    lng: request.lng,
    accuracyM: request.accuracyM,
    distanceM: null,
    photoPaths: request.photoPaths,
    outcome,
    outcomeState: conflict ? 'not_applied' : 'applied',
    scannedValue: null,
    scanMethod: null,
    locationCapturedAt: null,
    outOfZone: false,
    handoverMethod: 'in_person',
    receiverName: null,
    receiverRelation: null,
    signaturePath: null,
    biometricPassed: null,
    integritySignals: [],
    reason: null,
    note: null,
    rescheduledTo: null,
    reviewState: 'none',
    reviewReasons: [],
    reviewComment: null,
    reviewedBy: null,
    reviewedAt: null,
    orderVersion: conflict ? order.version : order.version + 1,
    requestHash: upload.requestHash,
    receivedAt: upload.serverTime.toISOString(),
  };
  const hasConflict = conflict !== null;
  const kindFields = isDelivery
    ? buildDeliveryFields(request, order, hasConflict, upload)
    : buildIncidentFields(request, order, hasConflict);
  return {
    row: Object.assign(row, kindFields),
    transitions: (!conflict && planVisitTransitions(order.status, outcome)) || [],
    conflict,
  };
}
