import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { displayToast } from '../../../store/toast';
import { useFeedback } from '../../../hooks/useFeedback';
import type { ConfirmationResult } from '../../../services/capture/confirmProof';
import type { ProofDraft } from '../../../services/capture/draft';
import type { ProofAssessment } from '../../../services/capture/proofRules';
import { useCapture } from '../../../store/captureHooks';

// A confirmation usually ends sooner, and rendering a spinner would only delay it.
const SPINNER_DELAY_MS = 200;
const SAVED_TOAST_DURATION_MS = 2500;

/** Every state but `editing` and `saving` is the failure of the last attempt. */
export type ConfirmationState =
  'editing' | 'saving' | Exclude<ConfirmationResult, 'saved' | 'ignored'>;

export function useProofConfirmation(
  draft: ProofDraft,
  { approvalReasons, conflict }: ProofAssessment,
): { confirmationState: ConfirmationState; confirmDelivery: () => Promise<void> } {
  const { t } = useTranslation(['delivery', 'common']);
  const capture = useCapture();
  const playFeedback = useFeedback();
  const [confirmationState, setConfirmationState] = useState<ConfirmationState>('editing');

  async function confirmDelivery(): Promise<void> {
    Keyboard.dismiss();
    setConfirmationState('editing');
    const spinnerTimer = setTimeout(() => setConfirmationState('saving'), SPINNER_DELAY_MS);
    const result = await capture.confirmProof(draft.id, {
      promptMessage: t('proof.biometricPrompt'),
      cancelLabel: t('common:actions.cancel'),
    });
    clearTimeout(spinnerTimer);
    if (result === 'ignored') return;
    if (result !== 'saved') {
      playFeedback('error');
      return setConfirmationState(result);
    }
    playFeedback('success');
    const needsApproval = approvalReasons.length > 0 || conflict !== null;
    displayToast({
      tone: needsApproval ? 'info' : 'success',
      title: needsApproval
        ? t('proof.savedForApproval')
        : t('proof.saved', { count: draft.scans.length }),
      message: needsApproval ? t('proof.approvalAdvice') : draft.scans[0].order.customer.address,
      durationMs: SAVED_TOAST_DURATION_MS,
    });
  }

  return { confirmationState, confirmDelivery };
}
