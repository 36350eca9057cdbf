import type { Polygon } from '../model/organization';
import type { Coordinates } from '../model/primitives';
import type { ReviewReason } from '../model/visit';
import {
  computeDistanceM,
  getCoordinates,
  isPointInPolygon,
  type OptionalCoordinates,
} from './geography';

export const MAX_CUSTOMER_DISTANCE_M = 150;
export const LOCATION_FIX_TIMEOUT_MS = 15_000;
export const MAX_FIX_AGE_MS = 10_000;
export const TARGET_ACCURACY_M = 50;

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
  polygon: Polygon,
  customer: OptionalCoordinates,
): LocationEvaluation {
  const isInsidePolygon = isPointInPolygon(point, polygon);
  const distanceM = computeCustomerDistanceM(point, customer);
  const isDistanceExceeded = distanceM !== null && distanceM > MAX_CUSTOMER_DISTANCE_M;
  return {
    isInsidePolygon,
    distanceM,
    isDistanceExceeded,
    outOfZone: !isInsidePolygon || isDistanceExceeded,
  };
}

export interface DeliveryReviewInput {
  location: LocationEvaluation;
  capturedAt: string;
  locationCapturedAt: string;
  highValue: boolean;
  biometricPassed: boolean | null;
  hasConflict: boolean;
}

export function computeReviewReasons(input: DeliveryReviewInput): ReviewReason[] {
  const fixDelayMs = Date.parse(input.locationCapturedAt) - Date.parse(input.capturedAt);
  const reasons: ReviewReason[] = [];
  if (!input.location.isInsidePolygon) reasons.push('outside_zone_polygon');
  if (input.location.isDistanceExceeded) reasons.push('customer_distance_exceeded');
  if (fixDelayMs > LOCATION_FIX_TIMEOUT_MS) reasons.push('late_location_fix');
  if (input.highValue && input.biometricPassed !== true) reasons.push('biometric_unavailable');
  if (input.hasConflict) reasons.push('order_conflict');
  return reasons;
}
