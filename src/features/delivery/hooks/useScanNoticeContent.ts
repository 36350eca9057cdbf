import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { useFormatter } from '../../../i18n/useFormatter';
import type { FeedbackSound } from '../../../platform/device';
import { useCorrectionCause } from '../../../hooks/useCorrectionCause';
import { MAX_RECEIPTS_PER_PROOF } from '../../../services/capture/draft';
import { SOUND_BY_NOTICE_TYPE, type ScanNotice } from '../../../services/capture/scanNotices';
import { useCapture } from '../../../store/captureHooks';
import { useSyncStatus } from '../../../store/sessionHooks';
import type { ToastContent } from '../../../store/toast';

export interface ScanNoticeContent {
  tone: ToastContent['tone'];
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

const APPEARANCE_BY_SOUND: Record<FeedbackSound, Pick<ScanNoticeContent, 'tone' | 'icon'>> = {
  success: { tone: 'success', icon: 'checkmark-circle' },
  prompt: { tone: 'info', icon: 'scan-circle' },
  duplicate: { tone: 'info', icon: 'information-circle' },
  warning: { tone: 'warning', icon: 'warning' },
  error: { tone: 'danger', icon: 'close-circle' },
};

export function useScanNoticeContent(): (notice: ScanNotice) => ScanNoticeContent {
  const { t } = useTranslation('delivery');
  const { formatTime, formatDateTime } = useFormatter();
  const capture = useCapture();
  const describeCause = useCorrectionCause();
  const hasAllOrders = useSyncStatus(({ firstDownload }) => firstDownload === 'done');

  function getText(notice: ScanNotice): Omit<ScanNoticeContent, 'tone' | 'icon'> {
    switch (notice.type) {
      case 'delivered': {
        const { statusChangedAt, customer } = notice.order;
        return {
          title: t('result.delivered', { time: formatTime(statusChangedAt) }),
          message: `${customer.address} · ${formatDateTime(statusChangedAt)}`,
        };
      }
      case 'altered':
        return {
          title: t('result.altered'),
          message: describeCause(notice.correction),
          action: {
            label: t('correction.apply'),
            onPress: () => capture.correctScanner(notice.correction),
          },
        };
      case 'unknown': {
        const type = hasAllOrders ? 'unknown' : 'not_downloaded';
        return { title: t(`result.${type}`), message: t(`result.${type}Advice`) };
      }
      case 'reassigned':
      case 'cancelled':
      case 'proof_rejected':
      case 'payment_code':
      case 'location_lost':
      case 'scanner_corrected':
        return { title: t(`result.${notice.type}`), message: t(`result.${notice.type}Advice`) };
      default:
        return {
          title: t(`result.${notice.type}`, { maxCount: MAX_RECEIPTS_PER_PROOF }),
          message: notice.order?.customer.address,
        };
    }
  }

  return (notice) => ({
    ...APPEARANCE_BY_SOUND[SOUND_BY_NOTICE_TYPE[notice.type]],
    ...getText(notice),
  });
}
