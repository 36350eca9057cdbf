import { sortReviewReasons, type Delivery, type IntegritySignal, type Visit } from '../model/visit';
import { ROUTE_SIGNAL_TYPES, type RouteSignal } from './route-signals';

export type SignalReview = Pick<Delivery, 'integritySignals' | 'reviewReasons' | 'reviewState'>;

function isRouteSignalType(type: string): boolean {
  return ROUTE_SIGNAL_TYPES.some((routeType) => routeType === type);
}

function serializeSignals(signals: IntegritySignal[]): string {
  return String(signals.map((signal) => String(Object.entries(signal).sort())).sort());
}

/**
 * Returns a delivery's review fields under newly computed route signals, or null when they stay.
 * An undecided delivery takes exactly those signals, since a later upload can withdraw one. A
 * decided one keeps what the supervisor saw, and only a new reason reopens an accepted one.
 */
export function planSignalUpdate(
  delivery: SignalReview,
  routeSignals: RouteSignal[],
): SignalReview | null {
  const isDecided = delivery.reviewState === 'accepted' || delivery.reviewState === 'rejected';
  const isRetained = (type: string): boolean => isDecided || !isRouteSignalType(type);
  const retainedReasons = delivery.reviewReasons.filter(isRetained);
  const addedSignals = routeSignals.filter(({ type }) => !retainedReasons.includes(type));
  const integritySignals = [
    ...delivery.integritySignals.filter(({ type }) => isRetained(type)),
    ...addedSignals,
  ];
  if (serializeSignals(integritySignals) === serializeSignals(delivery.integritySignals)) {
    return null;
  }
  const reasons = sortReviewReasons([...retainedReasons, ...addedSignals.map(({ type }) => type)]);
  const undecidedState = reasons.length > 0 ? 'pending' : 'none';
  return {
    integritySignals,
    reviewReasons: reasons,
    reviewState: delivery.reviewState === 'rejected' ? 'rejected' : undecidedState,
  };
}

export const MAX_EVIDENCE_DELAY_MS = 72 * 3_600_000;

type EvidenceReview = Pick<Visit, 'reviewReasons' | 'reviewState'>;

/**
 * Returns a visit's review fields once its files are overdue or complete, or null when they stay.
 * A decision that was made without the files stands.
 */
export function planEvidenceUpdate(
  { kind, reviewReasons, reviewState }: EvidenceReview & Pick<Visit, 'kind'>,
  isMissing: boolean,
): EvidenceReview | null {
  const isDecided = reviewState === 'accepted' || reviewState === 'rejected';
  if (isMissing === reviewReasons.includes('evidence_missing') || (isMissing && isDecided)) {
    return null;
  }
  const reasons = isMissing
    ? sortReviewReasons([...reviewReasons, 'evidence_missing'])
    : reviewReasons.filter((reason) => reason !== 'evidence_missing');
  const undecidedState = kind === 'incident' || reasons.length > 0 ? 'pending' : 'none';
  return { reviewReasons: reasons, reviewState: isDecided ? reviewState : undecidedState };
}
