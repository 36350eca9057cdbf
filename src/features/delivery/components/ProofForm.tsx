import { HANDOVER_METHODS, type Signature } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { DraftPhotos } from '../../../components/DraftPhotos';
import { DraftWriteWarning } from '../../../components/DraftWriteWarning';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { findScanBlocker, proofFormSchema } from '../../../services/capture/confirmProof';
import { isScanExpired, type DraftScan, type ProofDraft } from '../../../services/capture/draft';
import { useCapture } from '../../../store/captureHooks';
import { createThemedStyles } from '../../../theme/theme';
import { useProofConfirmation } from '../hooks/useProofConfirmation';
import { useProofForm } from '../hooks/useProofForm';
import { ProofNotice } from './ProofNotice';
import { ReceiverFields } from './ReceiverFields';
import { ScanSummaryCard } from './ScanSummaryCard';
import { SignaturePad } from './SignaturePad';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

interface ProofFormProps {
  draft: ProofDraft;
  onSaved: () => void;
}

export const ProofForm = memo(function ProofForm({ draft, onSaved }: ProofFormProps): ReactElement {
  const { t } = useTranslation(['delivery', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const capture = useCapture();
  const nowMs = useCurrentTime(EXPIRY_CHECK_INTERVAL_MS);
  const scrollViewRef = useRef<ScrollView>(null);
  const [isSigning, setIsSigning] = useState(false);
  const [isCapturingPhoto, setIsCapturingPhoto] = useState(false);
  const [isDiscardDialogVisible, setIsDiscardDialogVisible] = useState(false);
  const { form, allowsUnattended } = useProofForm(draft);
  const { confirmationState, confirmDelivery } = useProofConfirmation(draft, onSaved);

  const { id: draftId, scans } = draft;
  const [firstScan, ...otherScans] = scans;
  const hasSeveralReceipts = otherScans.length > 0;
  const isInPerson = draft.handoverMethod === 'in_person';

  const saveSignature = useCallback(
    (signature: Signature | null) => capture.updateProof(draftId, { signature }),
    [capture, draftId],
  );
  const removeReceipt = useCallback(
    (orderId: string) => void capture.removeReceipt(draftId, orderId),
    [capture, draftId],
  );

  function submitForm(): void {
    // handleSubmit re-renders every field first, which only a form with errors needs.
    if (proofFormSchema.safeParse(form.getValues()).success) return void confirmDelivery();
    void form.handleSubmit(confirmDelivery, () => scrollViewRef.current?.scrollTo({ y: 0 }))();
  }

  function discardProof(): void {
    setIsDiscardDialogVisible(false);
    void capture.discardDraft(draftId);
    navigation.goBack();
  }

  const renderScan = (scan: DraftScan): ReactElement => (
    <ScanSummaryCard
      key={scan.order.id}
      scan={scan}
      isExpired={isScanExpired(scan, nowMs)}
      onRemove={hasSeveralReceipts ? removeReceipt : undefined}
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
          <ProofNotice draft={draft} nowMs={nowMs} confirmationState={confirmationState} />
          <Button
            testID="confirm-delivery"
            label={
              hasSeveralReceipts
                ? t('proof.confirmSeveral', { deliveryCount: scans.length })
                : t('proof.confirm')
            }
            icon={
              scans.some(({ order }) => order.highValue)
                ? 'finger-print'
                : 'checkmark-circle-outline'
            }
            loading={confirmationState === 'saving'}
            disabled={isCapturingPhoto || findScanBlocker(scans, nowMs) !== null}
            onPress={submitForm}
          />
        </>
      }
    >
      <DraftWriteWarning />
      {renderScan(firstScan)}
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
            customerName={firstScan.order.customer.name}
            isRingInUse={firstScan.scanMethod === 'ring'}
          />
          <SignaturePad
            value={draft.signature}
            onChange={saveSignature}
            onDrawingChange={setIsSigning}
          />
        </>
      )}
      <DraftPhotos
        draftId={draftId}
        photoPaths={draft.photoPaths}
        isCapturing={isCapturingPhoto}
        onCapturingChange={setIsCapturingPhoto}
      />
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
            navigation.navigate('Incident', {
              orderId: firstScan.order.id,
              reason: 'customer_absent',
            })
          }
          style={styles.secondaryAction}
        />
      </View>
      <ConfirmDialog
        visible={isDiscardDialogVisible}
        destructive
        icon="trash-outline"
        title={t('proof.discardTitle')}
        message={t('proof.discardMessage')}
        confirmLabel={t('common:actions.discard')}
        cancelLabel={t('drafts.keepEditing')}
        onConfirm={discardProof}
        onCancel={() => setIsDiscardDialogVisible(false)}
      />
    </StackScreenLayout>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  otherReceipts: { gap: spacing.xs },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 'auto' },
  secondaryAction: { flexGrow: 1, flexBasis: 136 },
}));
