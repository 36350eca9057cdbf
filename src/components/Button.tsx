import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, resolveColor, useTheme } from '../theme/theme';
import { Typography } from './Typography';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable, type DoubleTapProps } from './Touchable';

const VARIANTS = {
  primary: { shape: 'filled', color: 'onAccent' },
  outlined: { shape: 'outlined', color: 'text' },
  danger: { shape: 'outlined', color: 'danger' },
  text: { shape: 'bare', color: 'accent' },
  dangerText: { shape: 'bare', color: 'danger' },
} as const;

const LABEL_VARIANTS = { filled: 'cardTitle', outlined: 'button', bare: 'small' } as const;

export const DIAGONAL_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction, DoubleTapProps {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner in place of the icon, and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Uses the height and label size of a secondary action. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  accessibilityLabel?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  compact = false,
  consumesDoubleTap,
  style,
  accessibilityLabel,
  testID,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { shape, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      consumesDoubleTap={consumesDoubleTap}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        styles[shape],
        compact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}
    >
      {shape === 'filled' && (
        <LinearGradient
          colors={theme.colors.accentGradient}
          {...DIAGONAL_GRADIENT}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.content}>
        {loading && <ActivityIndicator aria-hidden color={resolveColor(theme, color)} />}
        {!loading && icon && <Icon name={icon} color={color} />}
        <Typography
          variant={compact && shape === 'filled' ? 'button' : LABEL_VARIANTS[shape]}
          weight="bold"
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii, sizes, spacing }) => ({
  button: { justifyContent: 'center', paddingVertical: spacing.xxs, borderRadius: radii.md },
  filled: {
    minHeight: sizes.primaryAction,
    paddingHorizontal: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.accent,
  },
  outlined: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  bare: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  compact: { minHeight: sizes.touchTarget },
  disabled: { opacity: opacity.disabled },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
}));
