import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable, type DoubleTapProps } from './Touchable';

interface IconButtonProps extends DoubleTapProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `overlay` is for the camera preview and full-screen photos. */
  variant?: 'square' | 'round' | 'overlay' | 'plain';
  /** A visual highlight. `accessibilityLabel` must describe the state. */
  selected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'square',
  selected = false,
  disabled,
  consumesDoubleTap,
  style,
  testID,
}: IconButtonProps): ReactElement {
  const { scanner } = useTheme();
  const styles = useStyles();
  const appearance =
    variant === 'overlay'
      ? {
          color: scanner.text,
          selectedColor: scanner.onText,
          selectedStyle: styles.overlaySelected,
        }
      : { color: 'text', selectedColor: 'accent', selectedStyle: styles.selected };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      consumesDoubleTap={consumesDoubleTap}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        styles[variant],
        selected && appearance.selectedStyle,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={22} color={selected ? appearance.selectedColor : appearance.color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii, scanner, sizes }) => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  square: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  round: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  overlay: { backgroundColor: scanner.control },
  plain: {},
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  overlaySelected: { backgroundColor: scanner.text },
  disabled: { opacity: opacity.disabled },
}));
