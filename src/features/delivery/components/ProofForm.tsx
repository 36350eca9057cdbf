import { HANDOVER_METHODS } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { DraftPhotos } from '../../../components/DraftPhotos';
import { DraftWriteWarning } from '../../../components/DraftWriteWarning';
import { PhotoFailureNotice } from '../../../components/PhotoFailureNotice';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { usePhotoCapture } from '../../../hooks/usePhotoCapture';
import type { DraftScan, ProofDraft } from '../../../services/capture/draft';
import { findScanBlocker, proofFormSchema } from '../../../services/capture/proofRules';
import { useCapture } from '../../../store/captureHooks';
import { createThemedStyles } from '../../../theme/theme';
import { useProofAssessment } from '../hooks/useProofAssessment';
import { useProofConfirmation } from '../hooks/useProofConfirmation';
import { useProofForm } from '../hooks/useProofForm';
import { ProofNotice } from './ProofNotice';
import { ProofScanFeedback } from './ProofScanFeedback';
import { ReceiverFields } from './ReceiverFields';
import { ScanSummaryCard } from './ScanSummaryCard';
import { SignaturePad } from './SignaturePad';

export function ProofForm({ draft }: { draft: ProofDraft }): ReactElement {
  const { t } = useTranslation(['delivery', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const capture = useCapture();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isSigning, setIsSigning] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isDiscardDialogVisible, setIsDiscardDialogVisible] = useState(false);
  const assessment = useProofAssessment(draft);
  const { allowsUnattended, isHighValue, missingProof, requiredProof } = assessment;
  const form = useProofForm(draft, allowsUnattended);
  const photos = usePhotoCapture(draft.photoPaths);
  const { confirmationState, confirmDelivery } = useProofConfirmation(draft, assessment);

  const { id: draftId, scans } = draft;
  const [firstScan, ...otherScans] = scans;
  const hasSeveralReceipts = otherScans.length > 0;
  const isUnscanned = firstScan.scannedValue === null;
  const isInPerson = draft.handoverMethod === 'in_person';

  function submitForm(): void {
    const areFieldsValid = proofFormSchema.safeParse(form.getValues()).success;
    // handleSubmit re-renders every field first, which only a form with errors needs.
    if (areFieldsValid && missingProof.length === 0) return void confirmDelivery();
    setWasSubmitted(true);
    const scrollToTop = (): void => scrollViewRef.current?.scrollTo({ y: 0 });
    void form.handleSubmit(() => {
      if (missingProof.includes('receiver_document')) form.setFocus('receiverDocument');
      else if (isUnscanned && missingProof.includes('photo')) scrollToTop();
      else if (!hasSeveralReceipts) scrollViewRef.current?.scrollToEnd();
    }, scrollToTop)();
  }

  function discardProof(): void {
    setIsDiscardDialogVisible(false);
    navigation.goBack();
    void capture.discardDraft(draftId);
  }

  const renderScan = (scan: DraftScan): ReactElement => (
    <ScanSummaryCard
      key={scan.order.id}
      scan={scan}
      onRemove={
        hasSeveralReceipts ? (orderId) => void capture.removeReceipt(draftId, orderId) : undefined
      }
    />
  );

  const photoSection = (
    <DraftPhotos
      photoPaths={photos.storedPaths}
      isCapturing={photos.isCapturing}
      isRequired={requiredProof.includes('photo')}
      onAdd={() => void photos.takePhoto(draftId)}
      onRemove={(path) => void capture.removePhoto(draftId, path)}
    />
  );

  return (
    <StackScreenLayout
      title={t('proof.title')}
      scrollViewRef={scrollViewRef}
      scrollEnabled={!isSigning}
      headerAction={
        <Button
          variant="dangerText"
          label={t('common:actions.discard')}
          onPress={() => setIsDiscardDialogVisible(true)}
        />
      }
      footer={
        <>
          <ProofScanFeedback draft={draft} />
          <PhotoFailureNotice failure={photos.failure} />
          <ProofNotice
            scans={scans}
            assessment={assessment}
            confirmationState={confirmationState}
            wasSubmitted={wasSubmitted}
          />
          <Button
            testID="confirm-delivery"
            label={
              hasSeveralReceipts
                ? t('proof.confirmSeveral', { deliveryCount: scans.length })
                : t('proof.confirm')
            }
            icon={isHighValue ? 'finger-print' : 'checkmark-circle-outline'}
            loading={confirmationState === 'saving'}
            disabled={photos.isCapturing || findScanBlocker(scans) !== null}
            consumesDoubleTap
            onPress={submitForm}
          />
        </>
      }
    >
      <DraftWriteWarning />
      {renderScan(firstScan)}
      {isUnscanned && photoSection}
      {allowsUnattended && (
        <SegmentedControl
          accessibilityLabel={t('proof.handoverMethod')}
          options={HANDOVER_METHODS.map((value) => ({
            value,
            label: t(`common:handoverMethod.${value}`),
          }))}
          value={draft.handoverMethod}
          onChange={(value) => form.setValue('handoverMethod', value)}
        />
      )}
      {isInPerson && (
        <>
          <ReceiverFields
            form={form}
            draft={draft}
            isDocumentRequired={requiredProof.includes('receiver_document')}
          />
          <SignaturePad
            value={draft.signature}
            isRequired={requiredProof.includes('signature')}
            onChange={(signature) => capture.updateProof(draftId, { signature })}
            onDrawingChange={setIsSigning}
          />
        </>
      )}
      {!isUnscanned && photoSection}
      {hasSeveralReceipts && (
        <View style={styles.otherReceipts}>
          <SectionLabel label={t('proof.otherReceipts', { count: otherScans.length })} />
          {otherScans.map(renderScan)}
        </View>
      )}
      <View style={styles.secondaryActions}>
        {isInPerson && (
          <Button
            compact
            variant="outlined"
            icon="add-circle-outline"
            label={t('proof.addReceipt')}
            onPress={() => navigation.navigate('Scan', { draftId })}
            style={styles.secondaryAction}
          />
        )}
        <Button
          compact
          variant="danger"
          icon="alert-circle-outline"
          label={t('common:visitKind.incident')}
          onPress={() =>
            navigation.navigate(
              'Incident',
              { orderId: firstScan.order.id, reason: 'customer_absent' },
              { pop: true },
            )
          }
          style={styles.secondaryAction}
        />
      </View>
      <ConfirmDialog
        visible={isDiscardDialogVisible}
        destructive
        icon="trash-outline"
        title={t('proof.discardTitle')}
        message={t('proof.discardMessage', { count: scans.length })}
        confirmLabel={t('common:actions.discard')}
        cancelLabel={t('drafts.keepEditing')}
        onConfirm={discardProof}
        onCancel={() => setIsDiscardDialogVisible(false)}
      />
    </StackScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  otherReceipts: { gap: spacing.xs },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 'auto' },
  secondaryAction: { flexGrow: 1, flexBasis: 136 },
}));
