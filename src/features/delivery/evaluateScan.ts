import { evaluateDeliveryLocation, type LocationEvaluation, type Zone } from '@constancia/domain';
import type { DraftScan } from '../../services/capture/draft';
import { isAccurateFix } from '../../services/capture/location/locationFix';

interface ScanEvaluation {
  /** Null without a fix, or when the phone lacks the order's zone. */
  location: LocationEvaluation | null;
  isWeakFix: boolean;
}

/** Previews what the server will conclude about the scan's position. */
export function evaluateScan({ fix, isLocating, order }: DraftScan, zones: Zone[]): ScanEvaluation {
  const zone = zones.find(({ id }) => id === order.zoneId);
  return {
    location: fix && zone ? evaluateDeliveryLocation(fix, zone, order.customer) : null,
    isWeakFix: fix !== null && !isLocating && !isAccurateFix(fix),
  };
}
