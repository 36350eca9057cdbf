import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme';
import { Typography, COMPACT_FONT_SCALE } from './Typography';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  /** `overlay` is for the camera preview. */
  variant?: 'default' | 'overlay';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  variant = 'default',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, scanner } = useTheme();
  const styles = useStyles();
  const palette =
    variant === 'overlay'
      ? { track: scanner.track, text: scanner.text, accent: scanner.text, onAccent: scanner.onText }
      : colors;
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: palette.track }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? palette.onAccent : palette.text;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, options.length > 2 && styles.proportionalTarget]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: palette.accent }]}>
              {option.icon && <Icon name={option.icon} size={18} color={color} />}
              <Typography
                variant="label"
                color={color}
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  track: { flexDirection: 'row', borderRadius: radii.md },
  target: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minHeight: sizes.touchTarget, padding: 3 },
  // Three equal segments are too narrow for a long label on a small phone.
  proportionalTarget: { flexBasis: 'auto' },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xxs,
    borderRadius: radii.md - 3,
  },
  label: { flexShrink: 1 },
}));
