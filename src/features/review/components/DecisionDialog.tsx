import {
  getEffectiveStatus,
  isOutcomeInForce,
  MAX_NOTE_LENGTH,
  REVIEW_DECISIONS,
  reviewRequestSchema,
  TARGET_ACCURACY_M,
} from '@constancia/domain';
import type { ReviewItem } from '@constancia/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { CheckboxField } from '../../../components/supervision/CheckboxField';
import { TextField } from '../../../components/TextField';
import { useFormatter } from '../../../i18n/useFormatter';
import {
  getCommonKind,
  type AcceptancePlan,
  type ReviewCandidate,
} from '../../../services/supervision/reviewCandidates';
import type { DecisionInput } from '../../../services/supervision/supervisorCommands';
import { useUserSession } from '../../../store/UserSessionProvider';

const EXCLUSION_NAMES = ['separateCount', 'analystOnlyCount'] as const;

export interface DecisionRequest {
  decision: DecisionInput['decision'];
  candidates: ReviewCandidate[];
  /** Set for the decision of one card, which can also replace a past decision. */
  item?: ReviewItem;
  subject?: string;
  /** The selected visits that `candidates` omits. */
  exclusions?: Pick<AcceptancePlan, (typeof EXCLUSION_NAMES)[number]>;
  offersPosition: boolean;
  /** The key under which an unsent comment is kept. */
  draftKey: string;
}

interface DecisionDialogProps {
  request: DecisionRequest;
  onConfirm: (input: DecisionInput) => void;
  onCancel: () => void;
}

function ExclusionNotices({ exclusions }: Pick<DecisionRequest, 'exclusions'>): ReactElement[] {
  const { t } = useTranslation('review');
  const { formatNumber } = useFormatter();
  return EXCLUSION_NAMES.flatMap((name) => {
    const count = exclusions?.[name] ?? 0;
    const message = t(`decision.excluded.${name}`, { count, total: formatNumber(count) });
    return count === 0 ? [] : <Notice key={name} icon="warning-outline" message={message} />;
  });
}

function DecisionForm({ request, onConfirm, onCancel }: DecisionDialogProps): ReactElement {
  const { candidates, decision, draftKey, exclusions, item, offersPosition, subject } = request;
  const { t } = useTranslation(['review', 'common']);
  const { today, formatDistance, formatNumber } = useFormatter();
  const { drafts } = useUserSession().supervision;
  const count = candidates.length;
  const kind = getCommonKind(candidates);
  const isRejection = decision === 'rejected';
  const replacedDecision = REVIEW_DECISIONS.find((value) => value === item?.visit.reviewState);
  const canReopen =
    isRejection &&
    (!item ||
      isOutcomeInForce(item.visit, {
        ...item.order,
        status: getEffectiveStatus(item.order, today),
      }));
  const [shouldReopen, setShouldReopen] = useState(kind !== 'incident');
  const [shouldUpdatePosition, setShouldUpdatePosition] = useState(false);
  // The form is a request for the first visit, so the server's rule for the comment applies to it.
  const visitId = candidates[0]?.id;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reviewRequestSchema),
    defaultValues: {
      id: visitId,
      visitId,
      decision,
      replacedDecision,
      comment: drafts.getComment(draftKey),
    },
  });
  const submitForm = handleSubmit(({ comment }) =>
    onConfirm({
      decision,
      comment,
      ...(canReopen && shouldReopen && { reopen: true }),
      ...(shouldUpdatePosition && { updateCustomerPosition: true }),
    }),
  );

  function buildMessage(): string | undefined {
    if (!isRejection && !replacedDecision) return subject;
    if (!item) return [subject, t('decision.bulkRejectionMessage')].filter(Boolean).join('\n');
    const { courierName, receiptNumber } = item.snapshot;
    return replacedDecision
      ? t('decision.changeMessage', { receiptNumber })
      : t('decision.rejectionMessage', { courierName, receiptNumber });
  }

  return (
    <ConfirmDialog
      visible
      destructive={isRejection}
      title={t(`decision.title.${decision}.${kind}`, { count, total: formatNumber(count) })}
      message={buildMessage()}
      confirmLabel={t(isRejection ? 'common:actions.reject' : 'common:actions.accept')}
      onConfirm={() => void submitForm()}
      onCancel={onCancel}
    >
      <ExclusionNotices exclusions={exclusions} />
      {(isRejection || replacedDecision !== undefined) && (
        <Controller
          control={control}
          name="comment"
          render={({ field, fieldState }) => (
            <TextField
              multiline
              showCounter
              label={t('decision.comment')}
              maxLength={MAX_NOTE_LENGTH}
              value={field.value}
              onChangeText={(text) => {
                field.onChange(text);
                drafts.saveComment(draftKey, text);
              }}
              error={fieldState.invalid ? t(`decision.commentRequired.${decision}`) : undefined}
            />
          )}
        />
      )}
      {canReopen && (
        <CheckboxField
          label={t('decision.reopen', { count })}
          hint={t(shouldReopen ? 'decision.reopenHint' : 'decision.keepClosedHint', { count })}
          isChecked={shouldReopen}
          onChange={setShouldReopen}
        />
      )}
      {offersPosition && (
        <CheckboxField
          label={t('position.use', { count })}
          hint={t('position.useHint', { count, accuracy: formatDistance(TARGET_ACCURACY_M) })}
          isChecked={shouldUpdatePosition}
          onChange={setShouldUpdatePosition}
        />
      )}
    </ConfirmDialog>
  );
}

/** Confirms a decision, with the comment and the options that apply to it. */
export function DecisionDialog(props: DecisionDialogProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { request, onCancel } = props;
  if (request.candidates.length > 0) return <DecisionForm {...props} />;
  return (
    <Dialog
      visible
      title={t('decision.noneAcceptable')}
      onClose={onCancel}
      actions={<Button variant="outlined" label={t('common:actions.close')} onPress={onCancel} />}
    >
      <ExclusionNotices exclusions={request.exclusions} />
    </Dialog>
  );
}
