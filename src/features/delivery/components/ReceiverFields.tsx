import {
  MAX_RECEIVER_NAME_LENGTH,
  MIN_RECEIVER_NAME_LENGTH,
  RECEIVER_RELATIONS,
  receiverDocumentSchema,
  type ReceiverRelation,
} from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { PillButton } from '../../../components/PillButton';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldError } from '../../../components/FieldError';
import { SectionLabel } from '../../../components/SectionLabel';
import { TextField } from '../../../components/TextField';
import {
  isSameCustomer,
  otherRelationSchema,
  type ProofDraft,
} from '../../../services/capture/draft';
import { createThemedStyles } from '../../../theme/theme';
import type { ProofFormControls } from '../hooks/useProofForm';

const NAME_LIMITS = { minLength: MIN_RECEIVER_NAME_LENGTH, maxLength: MAX_RECEIVER_NAME_LENGTH };
const DOCUMENT_LIMITS = {
  minLength: Number(receiverDocumentSchema.minLength),
  maxLength: Number(receiverDocumentSchema.maxLength),
};

interface ReceiverFieldsProps {
  form: ProofFormControls;
  draft: ProofDraft;
  isDocumentRequired: boolean;
}

export function ReceiverFields({
  form,
  draft,
  isDocumentRequired,
}: ReceiverFieldsProps): ReactElement {
  const { t } = useTranslation(['delivery', 'common']);
  const styles = useStyles();
  const [wasNameFocused, setWasNameFocused] = useState(false);
  const [{ order, scanMethod }] = draft.scans;
  const hasOtherCustomers = draft.scans.some((scan) => !isSameCustomer(scan.order, order));
  // A connected ring is a hardware keyboard, for which the phone can hide its own.
  const isRingInUse = scanMethod === 'ring';

  function suggestName(relation: ReceiverRelation): void {
    const { receiverName, receiverRelation: previousRelation } = form.getValues();
    const holderName = order.customer.name.slice(0, MAX_RECEIVER_NAME_LENGTH);
    if (relation === 'holder') {
      if (receiverName.trim() === '')
        form.setValue('receiverName', holderName, { shouldValidate: true });
    } else if (previousRelation === 'holder' && receiverName === holderName) {
      // Otherwise a corrected tap would record the customer as their own neighbour.
      form.setValue('receiverName', '');
    }
  }

  return (
    <View style={styles.fields}>
      <Controller
        control={form.control}
        name="receiverName"
        render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
          <TextField
            ref={ref}
            testID="receiver-name"
            label={t('proof.receiverName')}
            placeholder={t('proof.receiverNamePlaceholder')}
            value={value}
            maxLength={MAX_RECEIVER_NAME_LENGTH}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            error={fieldState.invalid ? t('proof.receiverNameError', NAME_LIMITS) : undefined}
            hint={isRingInUse && wasNameFocused ? t('proof.keyboardHint') : undefined}
            onChangeText={onChange}
            onFocus={() => setWasNameFocused(true)}
            onBlur={onBlur}
          />
        )}
      />
      <Controller
        control={form.control}
        name="receiverRelation"
        render={({ field, fieldState }) => (
          <>
            <ChipGroup role="radiogroup" aria-label={t('proof.receiverRelation')}>
              {RECEIVER_RELATIONS.map((relation) => (
                <PillButton
                  key={relation}
                  testID={`relation-${relation}`}
                  role="radio"
                  label={t(`common:relation.${relation}`)}
                  selected={field.value === relation}
                  onPress={() => {
                    suggestName(relation);
                    field.onChange(relation);
                    // With both fields filled in, the keyboard only hides the signature pad.
                    if (form.getValues('receiverName') !== '') Keyboard.dismiss();
                  }}
                />
              ))}
            </ChipGroup>
            <FieldError
              message={fieldState.invalid ? t('proof.receiverRelationError') : undefined}
            />
          </>
        )}
      />
      {draft.receiverRelation === 'holder' && hasOtherCustomers && (
        <>
          <SectionLabel style={styles.extraField} label={t('proof.otherRelation')} />
          <ChipGroup role="radiogroup" aria-label={t('proof.otherRelation')}>
            {otherRelationSchema.options.map((relation) => (
              <PillButton
                key={relation}
                testID={`other-relation-${relation}`}
                role="radio"
                label={t(`common:relation.${relation}`)}
                selected={draft.otherRelation === relation}
                onPress={() => form.setValue('otherRelation', relation)}
              />
            ))}
          </ChipGroup>
        </>
      )}
      {(isDocumentRequired || draft.receiverDocument !== '') && (
        <Controller
          control={form.control}
          name="receiverDocument"
          render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
            <View style={styles.extraField}>
              <TextField
                ref={ref}
                testID="receiver-document"
                label={t('proof.receiverDocument')}
                placeholder={t('proof.receiverDocumentPlaceholder')}
                value={value}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="done"
                error={
                  fieldState.invalid ? t('proof.receiverDocumentError', DOCUMENT_LIMITS) : undefined
                }
                onChangeText={onChange}
                onBlur={onBlur}
              />
            </View>
          )}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fields: { gap: spacing.xs },
  extraField: { marginTop: spacing.xxs },
}));
