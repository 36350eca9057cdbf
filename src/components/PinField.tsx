import type { ComponentProps, ReactElement } from 'react';
import { PIN_LENGTH } from '../services/auth/offlinePin';
import { createThemedStyles } from '../theme/theme';
import { TextField } from './TextField';

export function PinField({
  onChangeText,
  ...props
}: ComponentProps<typeof TextField>): ReactElement {
  const styles = useStyles();
  return (
    <TextField
      secureTextEntry
      inputMode="numeric"
      autoComplete="off"
      placeholder={'–'.repeat(PIN_LENGTH)}
      maxLength={PIN_LENGTH}
      onChangeText={(text) => onChangeText?.(text.replace(/\D/g, ''))}
      style={styles.input}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ spacing, typography }) => ({
  input: { fontSize: typography.title.fontSize, letterSpacing: spacing.xs, textAlign: 'center' },
}));
