import { LOCATION_FIX_TIMEOUT_MS } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { findScanBlocker } from '../../../services/capture/confirmProof';
import { isDeliverable } from '../../../services/orders/nextStop';
import { SCAN_EXPIRY_MINUTES, type ProofDraft } from '../../../services/capture/draft';
import { useCapture } from '../../../store/captureHooks';
import { useZones } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import { evaluateScan } from '../evaluateScan';
import { useLocationSettings } from '../hooks/useLocationSettings';
import type { ConfirmationState } from '../hooks/useProofConfirmation';

interface ProofNoticeProps {
  draft: ProofDraft;
  nowMs: number;
  confirmationState: ConfirmationState;
}

/**
 * The one thing to know before confirming. It sits beside the button, where it is always in view
 * and cannot move the signature pad under a finger.
 */
export function ProofNotice({
  draft,
  nowMs,
  confirmationState,
}: ProofNoticeProps): ReactElement | null {
  const { t } = useTranslation(['delivery', 'common']);
  const navigation = useNavigation();
  const capture = useCapture();
  const zones = useZones();
  const { blockedAccess, openSettings } = useLocationSettings();
  const { id: draftId, scans } = draft;
  const conflictTitleKey = useStore(useUserSession().stores.orders, ({ orderById }) => {
    const orders = scans.flatMap(({ order }) => orderById.get(order.id) ?? []);
    if (orders.length < scans.length) return 'result.reassigned';
    // This proof's own commit also changes the status.
    const isCommitting = !capture.isDraftEditable(draftId);
    return isCommitting || orders.every(isDeliverable) ? null : 'proof.orderChanged';
  });

  function getContent(): ComponentProps<typeof Notice> | null {
    switch (findScanBlocker(scans, nowMs)) {
      case 'expired': {
        const orderId = scans.length === 1 ? scans[0].order.id : undefined;
        return {
          icon: 'time-outline',
          title: t('proof.expired'),
          message: t('proof.expiredAdvice', { minutes: SCAN_EXPIRY_MINUTES }),
          action: {
            label: t('proof.rescan'),
            onPress: () => navigation.navigate('Scan', { draftId, orderId }),
          },
        };
      }
      case 'locating':
        return {
          tone: 'info',
          icon: 'locate-outline',
          title: t('proof.locating'),
          message: t('proof.locatingAdvice', { seconds: LOCATION_FIX_TIMEOUT_MS / 1000 }),
        };
      case 'no_fix':
        return {
          icon: 'location-outline',
          title: t(blockedAccess ? `location.${blockedAccess}` : 'proof.noFix'),
          message: t(blockedAccess ? `location.${blockedAccess}Advice` : 'proof.noFixAdvice'),
          action: blockedAccess
            ? { label: t('common:actions.openSettings'), onPress: openSettings }
            : {
                label: t('common:actions.retry'),
                onPress: () => void capture.retryLocation(draftId),
              },
        };
    }
    if (confirmationState !== 'editing' && confirmationState !== 'saving') {
      const message = t(
        confirmationState === 'write_failed'
          ? 'storageAdvice'
          : `proof.failure.${confirmationState}`,
      );
      return { tone: 'danger', icon: 'alert-circle-outline', title: t('proof.notSaved'), message };
    }
    if (conflictTitleKey) {
      return {
        icon: 'swap-horizontal',
        title: t(conflictTitleKey),
        message: t('proof.conflictAdvice'),
      };
    }
    const evaluations = scans.map((scan) => evaluateScan(scan, zones));
    if (evaluations.some(({ location }) => location?.outOfZone)) {
      return {
        icon: 'warning-outline',
        title: t('proof.outOfZone'),
        message: t('proof.outOfZoneAdvice'),
      };
    }
    if (evaluations.some(({ isWeakFix }) => isWeakFix)) {
      return {
        icon: 'warning-outline',
        title: t('proof.weakFix'),
        message: t('proof.weakFixAdvice'),
      };
    }
    return null;
  }

  const content = getContent();
  useAnnouncement(content && `${content.title}. ${content.message}`);
  return content && <Notice testID="proof-notice" {...content} />;
}
