import type { DeliveryRequest } from '../contract/visits';
import type { Order, ProofKind } from '../model/order';
import type { Coordinates } from '../model/primitives';
import type { ReviewReason } from '../model/visit';
import {
  computeDistanceM,
  getCoordinates,
  isPointInZone,
  type OptionalCoordinates,
  type ZoneArea,
} from './geography';

export const MAX_CUSTOMER_DISTANCE_M = 150;
export const LOCATION_FIX_TIMEOUT_MS = 15_000;
export const MAX_FIX_AGE_MS = 10_000;
export const TARGET_ACCURACY_M = 50;
export const MAX_UNREVIEWED_ACCURACY_M = 150;
export const MAX_CONFIRMATION_DELAY_MS = 30 * 60_000;

export interface LocationEvaluation {
  isInsidePolygon: boolean;
  /** Null when the customer has no coordinates. */
  distanceM: number | null;
  isDistanceExceeded: boolean;
  outOfZone: boolean;
}

/** Rounded to centimetres, so that floating-point error cannot put exactly 150 m outside. */
export function computeCustomerDistanceM(
  point: OptionalCoordinates,
  customer: OptionalCoordinates,
): number | null {
  const [from, to] = [getCoordinates(point), getCoordinates(customer)];
  return from && to ? Math.round(computeDistanceM(from, to) * 100) / 100 : null;
}

export function evaluateDeliveryLocation(
  point: Coordinates,
  zone: ZoneArea | undefined,
  customer: OptionalCoordinates,
): LocationEvaluation {
  const isInsidePolygon = !zone || isPointInZone(point, zone);
  const distanceM = computeCustomerDistanceM(point, customer);
  const isDistanceExceeded = distanceM !== null && distanceM > MAX_CUSTOMER_DISTANCE_M;
  return {
    isInsidePolygon,
    distanceM,
    isDistanceExceeded,
    outOfZone: !isInsidePolygon || isDistanceExceeded,
  };
}

type Evidence = Pick<DeliveryRequest, 'signaturePath' | 'photoPaths' | 'receiverDocument'>;

export function listMissingProof(requiredProof: ProofKind[], evidence: Evidence): ProofKind[] {
  const isMissing = {
    signature: !evidence.signaturePath,
    photo: evidence.photoPaths.length === 0,
    receiver_document: !evidence.receiverDocument,
  };
  return requiredProof.filter((kind) => isMissing[kind]);
}

/** Returns the reasons for review that a delivery's own content shows. */
export function computeReviewReasons(
  request: DeliveryRequest,
  order: Pick<Order, 'highValue' | 'requiredProof'>,
  location: LocationEvaluation,
): ReviewReason[] {
  const computeDelayMs = (time = request.capturedAt): number =>
    Date.parse(time) - Date.parse(request.capturedAt);
  const reasons: ReviewReason[] = [];
  if (!location.isInsidePolygon) reasons.push('outside_zone_polygon');
  if (location.isDistanceExceeded) reasons.push('customer_distance_exceeded');
  if (computeDelayMs(request.locationCapturedAt) > LOCATION_FIX_TIMEOUT_MS) {
    reasons.push('late_location_fix');
  }
  if (order.highValue && request.biometricPassed !== true) reasons.push('biometric_unavailable');
  if ((request.accuracyM ?? Infinity) > MAX_UNREVIEWED_ACCURACY_M) reasons.push('low_accuracy');
  if (listMissingProof(order.requiredProof, request).length > 0) {
    reasons.push('required_proof_missing');
  }
  if (computeDelayMs(request.confirmedAt) > MAX_CONFIRMATION_DELAY_MS) {
    reasons.push('late_confirmation');
  }
  return reasons;
}
