import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { Typography } from './Typography';
import { ThemedTextInput } from './ThemedTextInput';
import type { ThemedTextInputProps } from './ThemedTextInput';
import { FieldError } from './FieldError';

interface TextFieldProps extends ThemedTextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shows the length of `value` out of `maxLength`. */
  showCounter?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  showCounter,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Typography aria-hidden variant="sectionLabel" color="secondary" style={styles.label}>
          {label}
        </Typography>
        {showCounter && (
          <Typography
            variant="caption"
            color="secondary"
          >{`${inputProps.value?.length ?? 0}/${inputProps.maxLength}`}</Typography>
        )}
      </View>
      <ThemedTextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        style={[inputProps.multiline && styles.multiline, Boolean(error) && styles.invalid, style]}
      />
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Typography variant="footnote" color="secondary">
          {hint}
        </Typography>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, tones }) => ({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderColor: tones.danger.text, outlineColor: tones.danger.fill },
}));
