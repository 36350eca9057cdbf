import type { Zone } from '@constancia/domain';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/formatter';
import type { FeedbackKind } from '../../platform/device';
import {
  MAX_RECEIPTS_PER_PROOF,
  type DraftScan,
  type OrderSnapshot,
} from '../../services/drafts/draft';
import type { AddReceiptResult } from '../../services/drafts/proofScans';
import type { ScanRefusal } from '../../services/scanning/classifyScan';
import { evaluateScan } from './evaluateScan';

/** What the courier sees and hears after a scan. */
export interface ScanNotice {
  kind: FeedbackKind;
  title: string;
  message?: string;
}

type Translate = TFunction<'delivery'>;

const FEEDBACK_BY_ADD_RESULT: Record<AddReceiptResult, FeedbackKind> = {
  added: 'success',
  already_added: 'duplicate',
  in_other_proof: 'error',
  limit_reached: 'error',
};

export function describeRefusal(
  refusal: ScanRefusal,
  t: Translate,
  formatter: Formatter,
): ScanNotice {
  switch (refusal.type) {
    case 'delivered': {
      const { statusChangedAt, customer } = refusal.order;
      return {
        kind: 'duplicate',
        title: t('result.delivered', { time: formatter.formatTime(statusChangedAt) }),
        message: `${customer.address} · ${formatter.formatDateTime(statusChangedAt)}`,
      };
    }
    case 'rejected':
    case 'rescheduled':
      return {
        kind: 'error',
        title: t(`result.${refusal.type}`),
        message: t('result.reopenAdvice'),
      };
    case 'reassigned':
      return {
        kind: 'error',
        title: t('result.reassigned'),
        message: t('result.reassignedAdvice'),
      };
    case 'mismatched':
    case 'unknown': {
      const advice = refusal.type === 'unknown' ? t('result.unknownAdvice') : undefined;
      return {
        kind: 'error',
        title: t(`result.${refusal.type}`),
        message: refusal.isLayoutSuspected ? t('result.layoutAdvice') : advice,
      };
    }
  }
}

export function describeAddResult(
  result: AddReceiptResult,
  order: OrderSnapshot,
  t: Translate,
): ScanNotice {
  return {
    kind: FEEDBACK_BY_ADD_RESULT[result],
    title: t(`result.${result}`, { maxCount: MAX_RECEIPTS_PER_PROOF }),
    message: order.customer.address,
  };
}

export function describeSavedScan(scan: DraftScan, zones: Zone[], t: Translate): ScanNotice {
  const { location, isWeakFix } = evaluateScan(scan, zones);
  const message = scan.order.customer.address;
  if (location?.outOfZone) return { kind: 'warning', title: t('result.savedOutOfZone'), message };
  if (isWeakFix) return { kind: 'warning', title: t('result.savedWeakFix'), message };
  return { kind: 'success', title: t('result.saved'), message };
}
