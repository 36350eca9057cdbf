import { useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { useRingAwareInput } from '../hooks/useRingAwareInput';
import { useRecordActivity } from '../store/ActivityContext';
import { createThemedStyles, useTheme } from '../theme/theme';
import { MAX_FONT_SCALE } from './Typography';

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The bordered input of every field. Typing counts as activity, which touches alone would miss. */
export function ThemedTextInput({
  ref,
  style,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: ThemedTextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const recordActivity = useRecordActivity();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  const ringProps = useRingAwareInput(inputRef, {
    ...inputProps,
    onChangeText(text) {
      recordActivity();
      onChangeText?.(text);
    },
  });
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      {...ringProps}
      ref={inputRef}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[styles.input, isFocused && styles.focused, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing, typography }) => ({
  input: {
    minHeight: sizes.field,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
    color: colors.text,
    // No line height: iOS shifts the text of a single-line input that has one.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accentSoft,
    outlineStyle: 'solid',
    outlineWidth: 2,
  },
}));
