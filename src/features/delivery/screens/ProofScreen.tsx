import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { useLastDefinedValue } from '../../../hooks/useLastDefinedValue';
import { useLeaveForm } from '../../../hooks/useLeaveForm';
import { useLocationWatch } from '../../../hooks/useLocationWatch';
import { findProofDraftById } from '../../../services/capture/draft';
import { useCapture, useDrafts } from '../../../store/captureHooks';
import type { StackScreenProps } from '../../../types/navigation';
import { ProofForm } from '../components/ProofForm';

export function ProofScreen({ route }: StackScreenProps<'Proof'>): ReactElement {
  const { orderId, draftId } = route.params;
  const { t } = useTranslation('delivery');
  const capture = useCapture();
  const isFocused = useIsFocused();
  const leaveForm = useEffectEvent(useLeaveForm());
  const storedDraft = useDrafts(({ drafts }) => findProofDraftById(drafts, draftId));
  const draft = useLastDefinedValue(storedDraft);
  const hasEnded = storedDraft === undefined;
  useLocationWatch();

  useEffect(() => {
    capture.stopAutomaticSave(orderId);
    return () => {
      capture.dismissOffer(draftId);
      capture.clearNotice();
    };
  }, [capture, draftId, orderId]);

  // The form lasts only as long as its draft, whatever ended that.
  useEffect(() => {
    if (hasEnded && isFocused) leaveForm();
  }, [hasEnded, isFocused]);

  return draft ? (
    <ProofForm key={draft.id} draft={draft} />
  ) : (
    <StackScreenLayout title={t('proof.title')} />
  );
}
