import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { useLastDefinedValue } from '../../../hooks/useLastDefinedValue';
import { findProofDraft, findProofDraftById } from '../../../services/capture/draft';
import { useCapture, useDrafts } from '../../../store/captureHooks';
import type { StackScreenProps } from '../../../types/navigation';
import { ProofForm } from '../components/ProofForm';

export function ProofScreen({ navigation, route }: StackScreenProps<'Proof'>): ReactElement {
  const { orderId, returnsToScan } = route.params;
  const { t } = useTranslation('delivery');
  const capture = useCapture();
  // Resolved once, because the courier can remove this order and keep the other receipts.
  const [draftId] = useState(() => findProofDraft(capture.drafts.getState().drafts, orderId)?.id);
  const draft = useLastDefinedValue(useDrafts(({ drafts }) => findProofDraftById(drafts, draftId)));

  const closeProof = useCallback(() => {
    if (returnsToScan) navigation.goBack();
    else navigation.popTo('CourierTabs', { screen: 'Orders' });
  }, [navigation, returnsToScan]);

  if (draft) return <ProofForm draft={draft} onSaved={closeProof} />;
  return (
    <StackScreenLayout title={t('proof.title')}>
      <EmptyState
        icon="scan-outline"
        title={t('proof.missing')}
        message={t('proof.missingAdvice')}
        action={{ label: t('scan.title'), onPress: () => navigation.replace('Scan', { orderId }) }}
      />
    </StackScreenLayout>
  );
}
