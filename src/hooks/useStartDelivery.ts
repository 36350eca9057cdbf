import { useNavigation } from '@react-navigation/native';
import { findProofDraft } from '../services/capture/draft';
import { useCapture } from '../store/captureHooks';

/** Returns a function that starts or resumes one proof for an order, or for a stop's orders. */
export function useStartDelivery(): (orderIds: readonly string[]) => void {
  const navigation = useNavigation();
  const capture = useCapture();
  return (orderIds) => {
    const [orderId] = orderIds;
    if (orderId === undefined) return;
    if (orderIds.length > 1) return navigation.navigate('Scan', { stopOrderIds: orderIds });
    const draft = findProofDraft(capture.drafts.getState().drafts, orderId);
    if (draft) navigation.navigate('Proof', { orderId, draftId: draft.id }, { pop: true });
    else navigation.navigate('Scan', { orderId });
  };
}
