import type { VisitRequest } from '../contract/visits';
import type { Order, OrderStatus } from '../model/order';
import { REVIEW_REASONS, type ReviewReason, type Visit, type VisitSnapshot } from '../model/visit';
import { getBusinessDate } from './business-date';
import {
  computeCustomerDistanceM,
  computeReviewReasons,
  evaluateDeliveryLocation,
} from './delivery-review';
import { computeDeviceSignals } from './device-signals';
import type { ZoneArea } from './geography';
import { findVisitConflict } from './order-conflict';

export interface VisitContext {
  /** The order now, with its effective status. */
  order: Parameters<typeof findVisitConflict>[0] & Pick<Order, 'requiredProof'>;
  snapshot: Pick<VisitSnapshot, 'lat' | 'lng' | 'dueDate'>;
  /** Undefined on a phone that has not downloaded the zone. */
  zone: ZoneArea | undefined;
  courierId: string;
  timeZone: string;
  deviceTime: string | null;
  serverTime: Date;
}

/** Returns the reasons for which a delivery applies only once a supervisor accepts it. */
export function listApprovalReasons(
  orderStatus: OrderStatus,
  { scannedValue }: { scannedValue: string | null },
): ReviewReason[] {
  const reasons: ReviewReason[] = scannedValue === null ? ['code_unreadable'] : [];
  if (orderStatus === 'rejected' || orderStatus === 'rescheduled') reasons.push('follows_incident');
  return reasons;
}

/** Builds the visit that a request yields. The phone shows its own result until the server's arrives. */
export function evaluateVisit(
  request: VisitRequest,
  { order, snapshot, zone, courierId, timeZone, deviceTime, serverTime }: VisitContext,
): { visit: Visit; conflict: string | null } {
  const isDelivery = request.kind === 'delivery';
  const occurredAt = new Date(isDelivery ? request.capturedAt : request.createdAt).toISOString();
  const outcome = isDelivery ? 'delivered' : request.outcome;
  const conflict = findVisitConflict(order, { ...request, courierId, outcome });
  const holdReasons = isDelivery ? listApprovalReasons(order.status, request) : [];
  if (conflict) holdReasons.push('order_conflict');
  const { id, orderId, accuracyM, photoPaths, locationMocked, deviceCapturedAt } = request;
  const integritySignals = computeDeviceSignals({
    locationMocked,
    capturedAt: occurredAt,
    deviceCapturedAt,
    deviceTime,
    serverTime,
  });
  const location = isDelivery && evaluateDeliveryLocation(request, zone, snapshot);
  const reasons = holdReasons.concat(
    integritySignals.map(({ type }) => type),
    isDelivery && location ? computeReviewReasons(request, order, location) : [],
  );
  const isApplied = holdReasons.length === 0;
  const commonFields = {
    id,
    orderId,
    courierId,
    accuracyM,
    photoPaths,
    integritySignals,
    distanceM: location ? location.distanceM : computeCustomerDistanceM(request, snapshot),
    onTime: getBusinessDate(occurredAt, timeZone) <= snapshot.dueDate,
    outcomeState: isApplied ? 'applied' : 'not_applied',
    reviewState: !isDelivery || reasons.length > 0 ? 'pending' : 'none',
    reviewReasons: REVIEW_REASONS.filter((reason) => reasons.includes(reason)),
    reviewComment: null,
    reviewedAt: null,
    orderVersion: order.version + Number(isApplied),
  } satisfies Partial<Visit>;

  // Object.assign, because V8 is several times slower at adding fields after a spread.
  const visit: Visit = isDelivery
    ? Object.assign(commonFields, {
        kind: request.kind,
        lat: request.lat,
        lng: request.lng,
        capturedAt: occurredAt,
        locationCapturedAt: new Date(request.locationCapturedAt ?? occurredAt).toISOString(),
        scannedValue: request.scannedValue,
        scanMethod: request.scanMethod,
        outOfZone: location && location.outOfZone,
        handoverMethod: request.handoverMethod,
        receiverName: request.receiverName,
        receiverRelation: request.receiverRelation,
        receiverDocument: request.receiverDocument ?? null,
        signaturePath: request.signaturePath,
        biometricPassed: request.biometricPassed,
      })
    : Object.assign(commonFields, {
        kind: request.kind,
        lat: request.lat,
        lng: request.lng,
        createdAt: occurredAt,
        reason: request.reason,
        note: request.note,
        outcome: request.outcome,
        rescheduledTo: request.rescheduledTo,
      });
  return { visit, conflict };
}
