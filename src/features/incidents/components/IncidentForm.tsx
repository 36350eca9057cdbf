import { MAX_NOTE_LENGTH, MAX_RESCHEDULE_DAYS, type Order } from '@constancia/domain';
import { useRef, useState, type ReactElement } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { DraftPhotos } from '../../../components/DraftPhotos';
import { DraftWriteWarning } from '../../../components/DraftWriteWarning';
import { FieldError } from '../../../components/FieldError';
import { Notice } from '../../../components/Notice';
import { PhotoFailureNotice } from '../../../components/PhotoFailureNotice';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { TextField } from '../../../components/TextField';
import { Typography } from '../../../components/Typography';
import { useLeaveForm } from '../../../hooks/useLeaveForm';
import { useLocationWatch } from '../../../hooks/useLocationWatch';
import { usePhotoCapture } from '../../../hooks/usePhotoCapture';
import { useFormatter } from '../../../i18n/useFormatter';
import type { OrderSnapshot } from '../../../services/capture/draft';
import { findOrderClosure, type OrderClosure } from '../../../services/capture/proofRules';
import { isDeliverable } from '../../../services/orders/nextStop';
import { logFailure } from '../../../services/tasks/failureLog';
import { useCapture } from '../../../store/captureHooks';
import { useOrder } from '../../../store/sessionHooks';
import { displayToast } from '../../../store/toast';
import { createThemedStyles } from '../../../theme/theme';
import { useIncidentForm, type IncidentPrefill } from '../hooks/useIncidentForm';
import { DiscardIncidentDialog } from './DiscardIncidentDialog';
import { IncidentOrderCard } from './IncidentOrderCard';
import { ReasonList } from './ReasonList';
import { RescheduleDateChips } from './RescheduleDateChips';

interface IncidentFormProps {
  order: OrderSnapshot;
  prefill: IncidentPrefill;
}

function findConflict(order: Order | undefined): OrderClosure | 'reassigned' | 'incident' | null {
  if (!order) return 'reassigned';
  return isDeliverable(order) ? null : (findOrderClosure(order) ?? 'incident');
}

export function IncidentForm({ order, prefill }: IncidentFormProps): ReactElement {
  const { t } = useTranslation(['incidents', 'common', 'delivery']);
  const { formatDayWithDate } = useFormatter();
  const styles = useStyles();
  const capture = useCapture();
  const scrollViewRef = useRef<ScrollView>(null);
  const leaveForm = useLeaveForm();
  const [saveState, setSaveState] = useState<'editing' | 'saving' | 'failed'>('editing');
  const { form, storedDraft, hasContent, storeDraft, submitIncident, selectReason, selectOutcome } =
    useIncidentForm(order, prefill);
  const [reason, outcome, rescheduledTo] = useWatch({
    control: form.control,
    name: ['reason', 'outcome', 'rescheduledTo'],
  });
  const { errors } = useFormState({ control: form.control });

  useLocationWatch();
  const photos = usePhotoCapture(storedDraft?.photoPaths ?? []);
  const conflict = findConflict(useOrder(order.id));

  const outcomeSummary = rescheduledTo
    ? t('rescheduledSummary', { date: formatDayWithDate(rescheduledTo) })
    : t('rejectedSummary');

  async function saveIncident(): Promise<void> {
    setSaveState('saving');
    try {
      if (!(await submitIncident())) return;
    } catch (error) {
      logFailure(`submitIncident with orderId=${order.id}`, error);
      return setSaveState('failed');
    }
    displayToast({
      tone: 'success',
      title: t('saved'),
      message: conflict ? t('heldSummary') : outcomeSummary,
    });
    leaveForm();
  }

  function submitForm(): void {
    void form.handleSubmit(saveIncident, (fieldErrors) => {
      if (fieldErrors.reason) scrollViewRef.current?.scrollTo({ y: 0 });
      else if (fieldErrors.rescheduledTo) scrollViewRef.current?.scrollToEnd();
    })();
  }

  return (
    <StackScreenLayout
      title={t('common:visitKind.incident')}
      scrollViewRef={scrollViewRef}
      footer={
        <>
          {saveState === 'failed' && (
            <Notice
              tone="danger"
              icon="alert-circle-outline"
              title={t('notSaved')}
              message={t('delivery:storageAdvice')}
            />
          )}
          <PhotoFailureNotice failure={photos.failure} />
          {conflict && saveState !== 'saving' && (
            <Notice
              testID="incident-notice"
              icon="swap-horizontal"
              title={t(`delivery:conflict.${conflict}`)}
              message={t('conflictAdvice')}
            />
          )}
          {outcome !== null && !conflict && (
            <Typography
              variant="label"
              color={outcome === 'rejected' ? 'danger' : 'violet'}
              align="center"
            >
              {outcomeSummary}
            </Typography>
          )}
          <Button
            testID="save-incident"
            label={t('save')}
            loading={saveState === 'saving'}
            disabled={photos.isCapturing}
            consumesDoubleTap
            onPress={submitForm}
          />
        </>
      }
    >
      <DraftWriteWarning />
      <IncidentOrderCard order={order} stamp={storedDraft?.stamp ?? null} />
      <View style={styles.section}>
        <SectionLabel label={t('reason')} />
        <FieldError message={errors.reason && t('reasonError')} />
        <ReasonList value={reason} onChange={selectReason} />
      </View>
      <View style={styles.section}>
        <SectionLabel label={t('outcome')} />
        <SegmentedControl
          accessibilityLabel={t('outcome')}
          options={[
            { value: 'rescheduled', label: t('reschedule'), icon: 'calendar-outline' },
            { value: 'rejected', label: t('common:actions.reject'), icon: 'close-circle-outline' },
          ]}
          value={outcome}
          onChange={selectOutcome}
        />
        {outcome === 'rescheduled' && (
          <RescheduleDateChips
            value={rescheduledTo}
            onChange={(date) => form.setValue('rescheduledTo', date, { shouldValidate: true })}
          />
        )}
        <FieldError
          message={errors.rescheduledTo && t('dateError', { maxDays: MAX_RESCHEDULE_DAYS })}
        />
      </View>
      <Controller
        control={form.control}
        name="note"
        render={({ field: { ref, value, onChange, onBlur } }) => (
          <TextField
            ref={ref}
            testID="incident-note"
            label={t(reason === 'other' ? 'requiredNote' : 'optionalNote')}
            placeholder={t('notePlaceholder')}
            multiline
            showCounter
            maxLength={MAX_NOTE_LENGTH}
            value={value}
            error={errors.note && t('noteError')}
            onChangeText={onChange}
            onBlur={onBlur}
          />
        )}
      />
      <DraftPhotos
        photoPaths={photos.storedPaths}
        isCapturing={photos.isCapturing}
        onAdd={() => void photos.takePhoto(storeDraft())}
        onRemove={(path) => void capture.removePhoto(storeDraft(), path)}
      />
      <DiscardIncidentDialog draftId={storedDraft?.id} hasContent={hasContent} />
    </StackScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ section: { gap: spacing.xs } }));
