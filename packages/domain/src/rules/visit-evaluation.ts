import { UPLOAD_RETENTION_DAYS } from '../contract/uploads';
import type { VisitRequest } from '../contract/visits';
import type { Order, OrderStatus } from '../model/order';
import {
  getVisitTime,
  sortReviewReasons,
  type ReviewReason,
  type Visit,
  type VisitSnapshot,
} from '../model/visit';
import { DAY_MS, getZonedTime, type ZonedTime } from './business-date';
import {
  computeCustomerDistanceM,
  computeReviewReasons,
  evaluateDeliveryLocation,
} from './delivery-review';
import { computeDeviceSignals, MAX_CLOCK_SKEW_SECONDS } from './device-signals';
import type { ZoneArea } from './geography';
import { findContentConflict, findWriteConflict, isIncidentStatus } from './order-conflict';

export interface VisitContext {
  /** The order now, with its effective status. Only the server knows its `createdAt`. */
  order: Parameters<typeof findContentConflict>[0] &
    Pick<Order, 'courierId' | 'version' | 'requiredProof'> & { createdAt?: string };
  snapshot: Pick<VisitSnapshot, 'lat' | 'lng' | 'dueDate'>;
  /** Undefined on a phone that has not downloaded the zone. */
  zone: ZoneArea | undefined;
  courierId: string;
  timeZone: string;
  deviceTime: string | null;
  serverTime: Date;
  /** True when the server has no record that the order was ever with `courierId`. */
  isAssignmentUnknown?: boolean;
  /** Set when the visit arrives without a session. */
  uploadGrant?: { isActiveCourier: boolean; captureDeadline: string };
}

/** Returns the reasons for which a delivery applies only once a supervisor accepts it. */
export function listApprovalReasons(
  orderStatus: OrderStatus,
  { scannedValue }: { scannedValue: string | null },
): ReviewReason[] {
  const reasons: ReviewReason[] = scannedValue === null ? ['code_unreadable'] : [];
  if (isIncidentStatus(orderStatus)) reasons.push('follows_incident');
  return reasons;
}

function findConflict(
  request: VisitRequest,
  { order, courierId, isAssignmentUnknown }: VisitContext,
): string | null {
  const writeConflict = isAssignmentUnknown ? null : findWriteConflict(order, request, courierId);
  return writeConflict ?? findContentConflict(order, request);
}

/** Returns the reasons to doubt that the courier was entitled to make the visit. */
function listAuthorityReasons(
  occurredAtMs: number,
  { isAssignmentUnknown, uploadGrant }: VisitContext,
): ReviewReason[] {
  const reasons: ReviewReason[] = isAssignmentUnknown ? ['assignment_unknown'] : [];
  if (!uploadGrant) return reasons;
  if (!uploadGrant.isActiveCourier) reasons.push('courier_inactive');
  if (occurredAtMs > Date.parse(uploadGrant.captureDeadline)) reasons.push('outside_session');
  return reasons;
}

function predatesOrder(occurredAtMs: number, { createdAt }: VisitContext['order']): boolean {
  return !!createdAt && occurredAtMs < Date.parse(createdAt) - MAX_CLOCK_SKEW_SECONDS * 1000;
}

/** Builds the visit that a request yields. The phone shows its own result until the server's arrives. */
export function evaluateVisit(
  request: VisitRequest,
  context: VisitContext,
): { visit: Visit; conflict: string | null; businessTime: ZonedTime } {
  const { order, snapshot, zone, courierId, timeZone, deviceTime, serverTime } = context;
  const isDelivery = request.kind === 'delivery';
  const occurredAtMs = Date.parse(getVisitTime(request));
  const occurredAt = new Date(occurredAtMs).toISOString();
  const businessTime = getZonedTime(occurredAtMs, timeZone);
  const conflict = findConflict(request, context);
  const holdReasons = listAuthorityReasons(occurredAtMs, context);
  if (isDelivery) holdReasons.push(...listApprovalReasons(order.status, request));
  if (conflict) holdReasons.push('order_conflict');
  // After a restore, the company's systems create the order again, later than its resent visit.
  const resendToleranceMs = request.isResent ? UPLOAD_RETENTION_DAYS * DAY_MS : 0;
  const isBackdated = predatesOrder(occurredAtMs + resendToleranceMs, order);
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
  if (isBackdated) reasons.push('predates_order');
  const isApplied = holdReasons.length === 0;
  const commonFields = {
    id,
    orderId,
    courierId,
    accuracyM,
    photoPaths,
    integritySignals,
    distanceM: location ? location.distanceM : computeCustomerDistanceM(request, snapshot),
    onTime: !isBackdated && businessTime.date <= snapshot.dueDate,
    outcomeState: isApplied ? 'applied' : 'not_applied',
    reviewState: !isDelivery || reasons.length > 0 ? 'pending' : 'none',
    reviewReasons: sortReviewReasons(reasons),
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
  return { visit, conflict, businessTime };
}
