import type { User } from '../model/organization';
import { INCIDENT_REASONS, type ReviewReason, type Visit } from '../model/visit';
import { TARGET_ACCURACY_M } from './delivery-review';

export const INTEGRITY_REASONS = [
  'mock_location',
  'repeated_scan_location',
  'speed_threshold_exceeded',
  'clock_skew',
] as const satisfies ReviewReason[];

/** A contractor's lead cannot accept a delivery that has one of these. */
export const ANALYST_ONLY_REASONS = [
  ...INTEGRITY_REASONS,
  'assignment_unknown',
  'code_unreadable',
  'required_proof_missing',
  'evidence_missing',
  'late_confirmation',
] as const satisfies ReviewReason[];

/**
 * Most serious first. A visit's cause is the first of these that it has, so the cause
 * `customer_distance_exceeded` implies that a delivery has no other reason.
 */
export const REVIEW_CAUSES = [
  ...ANALYST_ONLY_REASONS,
  'mistake_reported',
  'courier_inactive',
  'outside_session',
  'predates_order',
  'order_conflict',
  'follows_incident',
  'biometric_unavailable',
  'outside_zone_polygon',
  'low_accuracy',
  'late_location_fix',
  'customer_distance_exceeded',
  ...INCIDENT_REASONS,
] as const;
export type ReviewCause = (typeof REVIEW_CAUSES)[number];

export type Reviewer = Pick<User, 'contractorId' | 'readOnly'>;
type ReviewedVisit = Pick<Visit, 'kind' | 'reviewReasons'>;

function findIntegrityReason({ reviewReasons }: ReviewedVisit): ReviewReason | undefined {
  return INTEGRITY_REASONS.find((reason) => reviewReasons.includes(reason));
}

export function hasIntegritySignal(visit: ReviewedVisit): boolean {
  return findIntegrityReason(visit) !== undefined;
}

/** An analyst may accept any visit, change a past decision, and verify or clear a position. */
export function isAnalyst({ contractorId, readOnly }: Reviewer): boolean {
  return contractorId === null && !readOnly;
}

export function isAnalystRequired({ kind, reviewReasons }: ReviewedVisit): boolean {
  return kind === 'delivery'
    ? ANALYST_ONLY_REASONS.some((reason) => reviewReasons.includes(reason))
    : reviewReasons.includes('assignment_unknown');
}

export function canAcceptVisit(reviewer: Reviewer, visit: ReviewedVisit): boolean {
  return isAnalystRequired(visit) ? isAnalyst(reviewer) : !reviewer.readOnly;
}

/** A visit with an integrity signal is accepted only with those of the same signal and courier. */
export function canAcceptTogether(visits: (ReviewedVisit & Pick<Visit, 'courierId'>)[]): boolean {
  const groupKeys = visits.map((visit) => {
    const reason = findIntegrityReason(visit);
    return reason && `${reason},${visit.courierId}`;
  });
  return new Set(groupKeys).size <= 1;
}

/** True when the delivery's fix may become the verified position of its address. */
export function isPositionVerifiable({
  reviewReasons,
  accuracyM,
  outcomeState,
}: Pick<Visit, 'reviewReasons' | 'accuracyM' | 'outcomeState'>): boolean {
  return (
    outcomeState !== 'reopened' &&
    reviewReasons.length === 1 &&
    reviewReasons[0] === 'customer_distance_exceeded' &&
    (accuracyM ?? Infinity) <= TARGET_ACCURACY_M
  );
}
