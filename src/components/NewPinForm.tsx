import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PIN_LENGTH, validatePin } from '../services/auth/offlinePin';
import { logFailure } from '../services/tasks/failureLog';
import { useAuthActions } from '../store/AuthContext';
import { Button } from './Button';
import { Notice } from './Notice';
import { PinField } from './PinField';

/** `onClose` follows a stored PIN, or the user's choice to go on after it could not be stored. */
export function NewPinForm({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const { choosePin } = useAuthActions();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { pin: '', repeatedPin: '' },
  });

  const submitForm = handleSubmit(({ pin }) =>
    choosePin(pin).then(onClose, (error: unknown) => {
      logFailure('choosePin', error);
      setError('root', { type: 'storage' });
    }),
  );

  return (
    <>
      <Controller
        control={control}
        name="pin"
        rules={{ validate: (pin) => validatePin(pin) === null }}
        render={({ field, fieldState }) => (
          <PinField
            ref={field.ref}
            label={t('pin.newLabel')}
            value={field.value}
            error={fieldState.error && t(`pin.errors.${validatePin(field.value) ?? 'length'}`)}
            onChangeText={(pin) => {
              field.onChange(pin);
              if (pin.length === PIN_LENGTH && !validatePin(pin)) setFocus('repeatedPin');
            }}
            testID="new-pin"
          />
        )}
      />
      <Controller
        control={control}
        name="repeatedPin"
        rules={{ validate: (value, { pin }) => value === pin }}
        render={({ field, fieldState }) => (
          <PinField
            ref={field.ref}
            label={t('pin.repeatLabel')}
            value={field.value}
            error={fieldState.error && t('pin.errors.mismatch')}
            onChangeText={field.onChange}
            testID="repeated-pin"
          />
        )}
      />
      {formState.errors.root && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title={t('pin.errors.storage')}
          action={{ label: t('pin.skip'), onPress: onClose }}
        />
      )}
      <Button
        label={t('pin.save')}
        icon="checkmark-outline"
        loading={formState.isSubmitting}
        onPress={() => void submitForm()}
        testID="save-pin"
      />
    </>
  );
}
