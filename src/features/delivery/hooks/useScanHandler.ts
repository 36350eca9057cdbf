import type { ScanMethod } from '@constancia/domain';
import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import {
  findProofDraftById,
  listDraftOrderIds,
  type ProofReference,
} from '../../../services/capture/draft';
import { useRecordActivity } from '../../../store/ActivityContext';
import { useUserSession } from '../../../store/UserSessionProvider';
import { getScanTarget, type StackRoute } from '../scanTarget';

/** Scan shows its result for this long before Proof opens. */
const RESULT_DISPLAY_MS = 200;

/** Returns the function that applies a code to the screen in view, and shows what follows. */
export function useScanHandler(): (code: string, scanMethod: ScanMethod) => void {
  const navigation = useNavigation();
  const { capture, stores } = useUserSession();
  const recordActivity = useRecordActivity();
  const openingProofRef = useRef<{ params: ProofReference; timer: ReturnType<typeof setTimeout> }>(
    null,
  );
  useEffect(() => () => clearTimeout(openingProofRef.current?.timer), []);

  const getRoute = (): StackRoute | undefined =>
    navigation.getState()?.routes.at(-1) as StackRoute | undefined;

  function openProofFromScan(params: ProofReference, keepsScan: boolean): void {
    const timer = setTimeout(() => {
      openingProofRef.current = null;
      if (getRoute()?.name !== 'Scan') return;
      if (keepsScan) navigation.navigate('Proof', params, { pop: true });
      else navigation.dispatch(StackActions.popTo('Proof', params));
    }, RESULT_DISPLAY_MS);
    openingProofRef.current = { params, timer };
  }

  function openCompletedStop(draftId: string | undefined, stopOrderIds: readonly string[]): void {
    const draft = findProofDraftById(capture.drafts.getState().drafts, draftId);
    if (!draft) return;
    const scannedIds = new Set(listDraftOrderIds(draft));
    if (!stopOrderIds.every((id) => scannedIds.has(id))) return;
    openProofFromScan({ draftId: draft.id, orderId: draft.scans[0].order.id }, false);
  }

  return (code, scanMethod) => {
    recordActivity();
    const openingProof = openingProofRef.current;
    const route: StackRoute | undefined = openingProof
      ? { name: 'Proof', params: openingProof.params }
      : getRoute();
    const target = getScanTarget(route, stores.orders.getState().orderById);
    const proof = capture.handleCode(code, scanMethod, target);

    if (target.type === 'receipts') {
      if (proof) navigation.dispatch(CommonActions.setParams({ draftId: proof.draftId }));
      if (target.orderIds) openCompletedStop(proof?.draftId ?? target.draftId, target.orderIds);
    } else if (route?.name === 'Scan') {
      const isRunning = target.type === 'route' && capture.run.getState().unattendedMethod !== null;
      if (proof) openProofFromScan(proof, isRunning);
    } else if (proof) {
      navigation.navigate('Proof', proof, { pop: true });
    } else if (target.type !== 'proof') {
      const params = target.type === 'order' ? { orderId: target.orderId } : {};
      navigation.navigate('Scan', params, { pop: route?.name === 'ScanRun' });
    }
  };
}
