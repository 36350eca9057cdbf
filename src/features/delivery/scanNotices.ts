import type { Zone } from '@constancia/domain';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import type { FeedbackKind } from '../../platform/device';
import {
  MAX_RECEIPTS_PER_PROOF,
  type DraftScan,
  type OrderSnapshot,
} from '../../services/capture/draft';
import type { ScanRefusal } from '../../services/capture/scanning/classifyScan';
import { evaluateScan } from './evaluateScan';

export const FEEDBACK_BY_NOTICE_TYPE = {
  matched: 'success',
  added: 'success',
  saved: 'success',
  delivered: 'duplicate',
  already_scanned: 'duplicate',
  // Not the usual sound, on which a courier who is scanning continuously walks on.
  needs_proof: 'warning',
  saved_out_of_zone: 'warning',
  saved_weak_fix: 'warning',
  mismatched: 'error',
  unknown: 'error',
  not_downloaded: 'error',
  rejected: 'error',
  cancelled: 'error',
  rescheduled: 'error',
  reassigned: 'error',
  in_other_proof: 'error',
  limit_reached: 'error',
  no_fix: 'error',
  not_saved: 'error',
} as const satisfies Record<string, FeedbackKind>;

/** What the courier sees and hears after a scan. */
export type ScanNotice =
  | ScanRefusal
  | {
      type: Exclude<keyof typeof FEEDBACK_BY_NOTICE_TYPE, ScanRefusal['type']>;
      order?: OrderSnapshot;
    };

export function buildSavedNotice(scan: DraftScan, zones: Zone[]): ScanNotice {
  const { location, isWeakFix } = evaluateScan(scan, zones);
  if (location?.outOfZone) return { type: 'saved_out_of_zone', order: scan.order };
  return { type: isWeakFix ? 'saved_weak_fix' : 'saved', order: scan.order };
}

export function useScanNoticeText(): (notice: ScanNotice) => { title: string; message?: string } {
  const { t } = useTranslation('delivery');
  const { formatTime, formatDateTime } = useFormatter();
  return (notice) => {
    if (notice.type === 'delivered') {
      const { statusChangedAt, customer } = notice.order;
      return {
        title: t('result.delivered', { time: formatTime(statusChangedAt) }),
        message: `${customer.address} · ${formatDateTime(statusChangedAt)}`,
      };
    }
    const title = t(`result.${notice.type}`, { maxCount: MAX_RECEIPTS_PER_PROOF });
    if ('isLayoutSuspected' in notice && notice.isLayoutSuspected)
      return { title, message: t('result.layoutAdvice') };
    switch (notice.type) {
      case 'mismatched':
        return { title };
      case 'unknown':
      case 'not_downloaded':
      case 'reassigned':
        return { title, message: t(`result.${notice.type}Advice`) };
      case 'rejected':
      case 'rescheduled':
        return { title, message: t('result.reopenAdvice') };
      default:
        return { title, message: notice.order?.customer.address };
    }
  };
}
