import {
  getEffectiveStatus,
  getVisitOutcome,
  getVisitResult,
  isAppliedOnAcceptance,
  listMissingProof,
  LOCATION_FIX_TIMEOUT_MS,
  MAX_CLOCK_SKEW_SECONDS,
  MAX_CONFIRMATION_DELAY_MS,
  MAX_CUSTOMER_DISTANCE_M,
  MAX_EVIDENCE_DELAY_MS,
  MAX_ROUTE_SPEED_KMH,
  MAX_UNREVIEWED_ACCURACY_M,
} from '@constancia/domain';
import type { IntegritySignal, ReviewItem, ReviewReason } from '@constancia/domain';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/formatter';

interface TextContext {
  t: TFunction<'review'>;
  formatter: Formatter;
}

const DURATION_UNITS = [
  { symbol: 'd', seconds: 86_400 },
  { symbol: 'h', seconds: 3600 },
  { symbol: 'min', seconds: 60 },
];

/** 45 s, 12 min, or 2.5 h */
function formatDuration(seconds: number, { formatNumber }: Formatter): string {
  const unit = DURATION_UNITS.find((candidate) => seconds >= 2 * candidate.seconds);
  return unit
    ? `${formatNumber(seconds / unit.seconds)} ${unit.symbol}`
    : `${Math.ceil(seconds)} s`;
}

function explainSignal(signal: IntegritySignal, { t, formatter }: TextContext): string {
  switch (signal.type) {
    case 'mock_location':
      return t('explanation.mock_location');
    case 'clock_skew':
      return t(signal.skewSeconds > 0 ? 'explanation.clockAhead' : 'explanation.clockBehind', {
        skew: formatDuration(Math.abs(signal.skewSeconds), formatter),
        limit: formatDuration(MAX_CLOCK_SKEW_SECONDS, formatter),
      });
    case 'speed_threshold_exceeded':
      return t('explanation.speed_threshold_exceeded', {
        distance: formatter.formatDistance(signal.distanceM),
        elapsed: formatDuration(signal.elapsedSeconds, formatter),
        speed: formatter.formatNumber(signal.speedKmh),
        limit: MAX_ROUTE_SPEED_KMH,
      });
    case 'repeated_scan_location':
      return t('explanation.repeated_scan_location', {
        scanCount: signal.scanCount,
        spread: formatter.formatDistance(signal.addressSpreadM),
      });
  }
}

/** Returns the reason in plain words with its figures, or undefined when the visit lacks them. */
export function explainReviewReason(
  reason: ReviewReason,
  { visit, order, snapshot }: ReviewItem,
  context: TextContext,
): string | undefined {
  const { t, formatter } = context;
  // An exceeded distance must not round down to its limit.
  const formatExcess = (
    distanceM: number,
    limitM: number,
  ): { distance: string; limit: string } => ({
    distance: formatter.formatDistance(Math.max(distanceM, limitM + 1)),
    limit: formatter.formatDistance(limitM),
  });
  switch (reason) {
    case 'order_conflict':
    case 'biometric_unavailable':
    case 'predates_order':
    case 'outside_session':
    case 'follows_incident':
    case 'code_unreadable':
      return t(`explanation.${reason}`);
    case 'courier_inactive':
    case 'assignment_unknown':
    case 'mistake_reported':
      return t(`explanation.${reason}`, { name: snapshot.courierName });
    case 'outside_zone_polygon':
      return t('explanation.outside_zone_polygon', { zone: snapshot.zoneName });
    case 'customer_distance_exceeded':
      return t(
        'explanation.customer_distance_exceeded',
        formatExcess(visit.distanceM ?? 0, MAX_CUSTOMER_DISTANCE_M),
      );
    case 'low_accuracy':
      return visit.accuracyM === null
        ? t('explanation.unknownAccuracy')
        : t('explanation.low_accuracy', formatExcess(visit.accuracyM, MAX_UNREVIEWED_ACCURACY_M));
    case 'evidence_missing':
      return t('explanation.evidence_missing', {
        limit: formatDuration(MAX_EVIDENCE_DELAY_MS / 1000, formatter),
      });
    case 'late_confirmation':
      return t('explanation.late_confirmation', {
        limit: formatDuration(MAX_CONFIRMATION_DELAY_MS / 1000, formatter),
      });
    case 'required_proof_missing': {
      const kinds = visit.kind === 'delivery' ? listMissingProof(order.requiredProof, visit) : [];
      return [
        t('explanation.required_proof_missing'),
        ...kinds.map((kind) => t(`explanation.missingProof.${kind}`)),
      ].join(' ');
    }
    case 'late_location_fix': {
      if (visit.kind !== 'delivery') return undefined;
      const delayMs = Date.parse(visit.locationCapturedAt) - Date.parse(visit.capturedAt);
      return t('explanation.late_location_fix', {
        delay: formatDuration(delayMs / 1000, formatter),
        limit: formatDuration(LOCATION_FIX_TIMEOUT_MS / 1000, formatter),
      });
    }
    default: {
      const signal = visit.integritySignals.find(({ type }) => type === reason);
      return signal && explainSignal(signal, context);
    }
  }
}

/** Says what accepting does to the order, for the only visits whose acceptance can change it. */
export function explainAcceptance(
  { visit, order, snapshot }: ReviewItem,
  { t, formatter }: TextContext,
): string | undefined {
  if (getVisitResult(visit) !== 'in_review') return undefined;
  const status = getEffectiveStatus(order, formatter.today);
  if (!isAppliedOnAcceptance(visit, { ...order, status })) return t('conflict.closed');
  if (visit.reviewReasons.includes('mistake_reported')) return t('conflict.mistake');
  const effect = t(`conflict.${getVisitOutcome(visit)}`, { name: snapshot.courierName });
  return status === 'cancelled' ? `${t('conflict.cancelled')} ${effect}` : effect;
}
