import type { Order, ScanMethod } from '@constancia/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormatter } from '../../../i18n/useFormatter';
import { runBestEffort } from '../../../services/drafts/failureLog';
import { deliverUnattended } from '../../../services/drafts/continuousScanning';
import type {
  AutomaticResult,
  UnattendedMethod,
} from '../../../services/drafts/continuousScanning';
import { addReceipt, recordScan, type MatchedScan } from '../../../services/drafts/proofScans';
import { classifyScan } from '../../../services/scanning/classifyScan';
import { useRecordActivity } from '../../../store/ActivityContext';
import { useCapture } from '../../../store/captureHooks';
import type { StackScreenProps } from '../../../types/navigation';
import {
  describeAddResult,
  describeRefusal,
  describeSavedScan,
  type ScanNotice,
} from '../scanNotices';

// The scanner field must outlive a ring's trailing keys, which would press a button on the next screen.
const NAVIGATION_DELAY_MS = 200;

interface ScanHandler {
  handleCode: (code: string, scanMethod: ScanMethod) => void;
  notice: ScanNotice | null;
  /** The order of the latest matching scan. */
  lastOrder: Order | null;
  /** Deliveries that continuous scanning has saved since the screen opened. */
  deliveredCount: number;
}

export function useScanHandler(
  { navigation, route }: StackScreenProps<'Scan'>,
  unattendedMethod: UnattendedMethod | null,
): ScanHandler {
  const { orderId: expectedOrderId, draftId } = route.params ?? {};
  const { t } = useTranslation('delivery');
  const formatter = useFormatter();
  const capture = useCapture();
  const playFeedback = useFeedback();
  const recordActivity = useRecordActivity();
  const [notice, setNotice] = useState<ScanNotice | null>(null);
  const [lastOrder, setLastOrder] = useState<Order | null>(null);
  const [deliveredCount, setDeliveredCount] = useState(0);
  const navigationTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useFocusEffect(
    useCallback(() => {
      navigationTimerRef.current = undefined;
      setNotice(null);
      return () => clearTimeout(navigationTimerRef.current);
    }, []),
  );

  function scheduleNavigation(navigate: () => void): void {
    navigationTimerRef.current ??= setTimeout(navigate, NAVIGATION_DELAY_MS);
  }

  function announceNotice(nextNotice: ScanNotice): void {
    setNotice(nextNotice);
    playFeedback(nextNotice.kind);
    AccessibilityInfo.announceForAccessibility(`${nextNotice.title}. ${nextNotice.message ?? ''}`);
  }

  function reportAutomaticResult(result: AutomaticResult, scanNotice: ScanNotice): void {
    if (result.type === 'interrupted') return;
    if (result.type !== 'saved') {
      const message = result.scan.order.customer.address;
      return announceNotice({ kind: 'error', title: t(`result.${result.type}`), message });
    }
    setDeliveredCount((count) => count + 1);
    // The scan has already beeped, and the result of a later one must stay on screen.
    const savedNotice = describeSavedScan(result.scan, capture.stores.zones.getState(), t);
    setNotice((current) => (current === scanNotice ? savedNotice : current));
  }

  function handleContinuousScan(
    scan: MatchedScan,
    method: UnattendedMethod,
    matchNotice: ScanNotice,
  ): void {
    const outcome = deliverUnattended(capture, scan, method);
    if (outcome.type === 'accepted') {
      announceNotice(matchNotice);
      void outcome.result.then((result) => reportAutomaticResult(result, matchNotice));
    } else if (outcome.type === 'already_scanned') {
      announceNotice(describeAddResult('already_added', scan.order, t));
    } else {
      // A different sound, because a courier who hears the usual one walks on.
      recordScan(capture, scan);
      announceNotice({ ...matchNotice, kind: 'warning', title: t('continuous.inPerson') });
      scheduleNavigation(() =>
        navigation.push('Proof', { orderId: scan.order.id, returnsToScan: true }),
      );
    }
  }

  function handleMatchedScan(scan: MatchedScan): void {
    const { order } = scan;
    const matchNotice: ScanNotice = {
      kind: 'success',
      title: t('result.matched'),
      message: order.customer.address,
    };
    setLastOrder(order);
    if (unattendedMethod) return handleContinuousScan(scan, unattendedMethod, matchNotice);
    if (draftId !== undefined && expectedOrderId === undefined) {
      return announceNotice(describeAddResult(addReceipt(capture, draftId, scan), order, t));
    }
    recordScan(capture, scan);
    announceNotice(matchNotice);
    scheduleNavigation(() =>
      draftId === undefined
        ? navigation.replace('Proof', { orderId: order.id })
        : navigation.goBack(),
    );
  }

  function handleCode(code: string, scanMethod: ScanMethod): void {
    recordActivity();
    // Recording activity locks a session whose time has run out.
    if (capture.signal.aborted) return;
    if (navigationTimerRef.current !== undefined && !unattendedMethod) return;
    const result = classifyScan(code, capture.stores.orders.getState(), expectedOrderId);
    if (result.type === 'matched') return handleMatchedScan({ order: result.order, scanMethod });
    if (
      result.type === 'unknown' &&
      capture.stores.syncStatus.getState().firstDownload !== 'done'
    ) {
      return announceNotice({
        kind: 'error',
        title: t('result.notDownloaded'),
        message: t('result.notDownloadedAdvice'),
      });
    }
    announceNotice(describeRefusal(result, t, formatter));
    if (result.type === 'mismatched' && expectedOrderId !== undefined) {
      void runBestEffort('recordAudit', capture.recordAudit('scan.mismatched', expectedOrderId));
    }
  }

  return { handleCode, notice, lastOrder, deliveredCount };
}
