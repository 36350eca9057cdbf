import { REVIEW_REASONS, type Delivery, type IntegritySignal } from '../model/visit';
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
  const reasons = new Set([...retainedReasons, ...addedSignals.map(({ type }) => type)]);
  const undecidedState = reasons.size > 0 ? 'pending' : 'none';
  return {
    integritySignals,
    reviewReasons: REVIEW_REASONS.filter((reason) => reasons.has(reason)),
    reviewState: delivery.reviewState === 'rejected' ? 'rejected' : undecidedState,
  };
}
