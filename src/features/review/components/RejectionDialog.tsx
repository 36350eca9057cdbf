import {
  getEffectiveStatus,
  getVisitOutcome,
  MAX_NOTE_LENGTH,
  reviewRequestSchema,
} from '@constancia/domain';
import type { ReviewItem } from '@constancia/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Typography } from '../../../components/Typography';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Icon } from '../../../components/Icon';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { useBusinessDate } from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';

export interface Rejection {
  comment: string;
  shouldReopen: boolean;
}

interface RejectionDialogProps {
  visible: boolean;
  item: ReviewItem;
  onConfirm: (rejection: Rejection) => void;
  onCancel: () => void;
}

export function RejectionDialog({
  visible,
  item: { visit, order, courierName },
  onConfirm,
  onCancel,
}: RejectionDialogProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const styles = useStyles();
  const today = useBusinessDate();
  const [isReopenChecked, setIsReopenChecked] = useState(false);
  // The form is the request itself, so the server's rule for the comment applies to it.
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reviewRequestSchema),
    defaultValues: { id: visit.id, visitId: visit.id, decision: 'rejected' as const, comment: '' },
  });
  // Rejecting an earlier visit must not offer to undo a later one.
  const canReopen =
    visit.outcomeState === 'applied' && getEffectiveStatus(order, today) === getVisitOutcome(visit);
  const submitRejection = handleSubmit(({ comment }) =>
    onConfirm({ comment, shouldReopen: canReopen && isReopenChecked }),
  );
  return (
    <ConfirmDialog
      destructive
      visible={visible}
      title={t(`rejection.title.${visit.kind}`)}
      message={t('rejection.message', { courierName, receiptNumber: order.receiptNumber })}
      confirmLabel={t('common:actions.reject')}
      onConfirm={() => void submitRejection()}
      onCancel={onCancel}
    >
      <Controller
        control={control}
        name="comment"
        render={({ field, fieldState }) => (
          <TextField
            multiline
            showCounter
            label={t('rejection.comment')}
            maxLength={MAX_NOTE_LENGTH}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.invalid ? t('rejection.commentRequired') : undefined}
          />
        )}
      />
      {canReopen && (
        <Touchable
          role="checkbox"
          aria-label={t('rejection.reopen')}
          aria-checked={isReopenChecked}
          onPress={() => setIsReopenChecked(!isReopenChecked)}
          style={styles.checkbox}
        >
          <Icon
            name={isReopenChecked ? 'checkbox' : 'square-outline'}
            size={24}
            color={isReopenChecked ? 'accent' : 'secondary'}
          />
          <Typography weight="medium" style={styles.label}>
            {t('rejection.reopen')}
          </Typography>
        </Touchable>
      )}
    </ConfirmDialog>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
  },
  label: { flex: 1 },
}));
