import type { Order, ScanMethod } from '@constancia/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useFeedback } from '../../../hooks/useFeedback';
import type {
  AutomaticResult,
  UnattendedMethod,
} from '../../../services/capture/continuousScanning';
import type { MatchedScan } from '../../../services/capture/proofScans';
import { classifyScan } from '../../../services/capture/scanning/classifyScan';
import { useRecordActivity } from '../../../store/ActivityContext';
import { useUserSession } from '../../../store/UserSessionProvider';
import type { StackScreenProps } from '../../../types/navigation';
import {
  buildSavedNotice,
  FEEDBACK_BY_NOTICE_TYPE,
  useScanNoticeText,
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
  const getNoticeText = useScanNoticeText();
  const { capture, stores } = useUserSession();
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
    if (navigationTimerRef.current !== undefined) return;
    navigationTimerRef.current = setTimeout(navigate, NAVIGATION_DELAY_MS);
  }

  function announceNotice(nextNotice: ScanNotice): void {
    const { title, message = '' } = getNoticeText(nextNotice);
    setNotice(nextNotice);
    playFeedback(FEEDBACK_BY_NOTICE_TYPE[nextNotice.type]);
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }

  function reportAutomaticResult(result: AutomaticResult, matchNotice: ScanNotice): void {
    if (result.type === 'interrupted') return;
    if (result.type !== 'saved')
      return announceNotice({ type: result.type, order: result.scan.order });
    setDeliveredCount((count) => count + 1);
    // The scan has already beeped, and the result of a later one must stay on screen.
    const savedNotice = buildSavedNotice(result.scan, stores.zones.getState());
    setNotice((current) => (current === matchNotice ? savedNotice : current));
  }

  function handleContinuousScan(scan: MatchedScan, method: UnattendedMethod): void {
    const { order } = scan;
    const outcome = capture.deliverUnattended(scan, method);
    const scanNotice: ScanNotice = { type: outcome.type, order };
    announceNotice(scanNotice);
    if (outcome.type === 'matched') {
      void outcome.result.then((result) => reportAutomaticResult(result, scanNotice));
    } else if (outcome.type === 'needs_proof') {
      capture.recordScan(scan);
      scheduleNavigation(() =>
        navigation.push('Proof', { orderId: order.id, returnsToScan: true }),
      );
    }
  }

  function handleMatchedScan(scan: MatchedScan): void {
    const { order } = scan;
    setLastOrder(order);
    if (unattendedMethod) return handleContinuousScan(scan, unattendedMethod);
    if (draftId !== undefined && expectedOrderId === undefined) {
      return announceNotice({ type: capture.addReceipt(draftId, scan), order });
    }
    capture.recordScan(scan);
    announceNotice({ type: 'matched', order });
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
    const result = classifyScan(code, stores.orders.getState(), expectedOrderId);
    if (result.type === 'matched') return handleMatchedScan({ order: result.order, scanMethod });
    const hasAllOrders = stores.syncStatus.getState().firstDownload === 'done';
    announceNotice(
      result.type === 'unknown' && !hasAllOrders ? { type: 'not_downloaded' } : result,
    );
    if (result.type === 'mismatched' && expectedOrderId !== undefined) {
      void capture.recordMismatch(expectedOrderId);
    }
  }

  return { handleCode, notice, lastOrder, deliveredCount };
}
