import {
  MAX_RECEIVER_NAME_LENGTH,
  MIN_RECEIVER_NAME_LENGTH,
  RECEIVER_RELATIONS,
  type ReceiverRelation,
} from '@constancia/domain';
import { memo, useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { PillButton } from '../../../components/PillButton';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldError } from '../../../components/FieldError';
import { TextField } from '../../../components/TextField';
import { createThemedStyles } from '../../../theme/theme';
import type { ProofFormControls } from '../hooks/useProofForm';

const NAME_LIMITS = { minLength: MIN_RECEIVER_NAME_LENGTH, maxLength: MAX_RECEIVER_NAME_LENGTH };

interface ReceiverFieldsProps {
  form: ProofFormControls;
  customerName: string;
  /** A connected ring is a hardware keyboard, for which the phone can hide its own. */
  isRingInUse: boolean;
}

export const ReceiverFields = memo(function ReceiverFields({
  form,
  customerName,
  isRingInUse,
}: ReceiverFieldsProps): ReactElement {
  const { t } = useTranslation(['delivery', 'common']);
  const styles = useStyles();
  const [wasNameFocused, setWasNameFocused] = useState(false);

  function suggestName(relation: ReceiverRelation): void {
    const { receiverName, receiverRelation: previousRelation } = form.getValues();
    const holderName = customerName.slice(0, MAX_RECEIVER_NAME_LENGTH);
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
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({ fields: { gap: spacing.xs } }));
