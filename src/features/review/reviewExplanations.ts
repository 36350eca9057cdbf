import {
  getVisitOutcome,
  isOpenStatus,
  LOCATION_FIX_TIMEOUT_MS,
  MAX_CLOCK_SKEW_SECONDS,
  MAX_CUSTOMER_DISTANCE_M,
  MAX_ROUTE_SPEED_KMH,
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
  { visit, order }: ReviewItem,
  context: TextContext,
): string | undefined {
  const { t, formatter } = context;
  if (reason === 'order_conflict' || reason === 'biometric_unavailable')
    return t(`explanation.${reason}`);
  if (visit.kind !== 'delivery') return undefined;
  switch (reason) {
    case 'outside_zone_polygon':
      return t('explanation.outside_zone_polygon', { zone: order.zoneName });
    case 'customer_distance_exceeded':
      return t('explanation.customer_distance_exceeded', {
        // An exceeded distance must not round down to the limit.
        distance: formatter.formatDistance(
          Math.max(visit.distanceM ?? 0, MAX_CUSTOMER_DISTANCE_M + 1),
        ),
        limit: formatter.formatDistance(MAX_CUSTOMER_DISTANCE_M),
      });
    case 'late_location_fix': {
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
  { visit, order, courierName }: ReviewItem,
  t: TextContext['t'],
): string | undefined {
  if (visit.reviewState !== 'pending' || visit.outcomeState !== 'not_applied') return undefined;
  return isOpenStatus(order.status)
    ? t(`conflict.${getVisitOutcome(visit)}`, { name: courierName })
    : t('conflict.closed');
}
