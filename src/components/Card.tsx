import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ToneName } from '../theme/colors';
import { createThemedStyles, useTheme } from '../theme/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  tone?: ToneName;
  stripeColor?: string;
  /** When false, the content reaches the edges and is clipped by the corners. */
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  accessibilityLabel?: string;
  testID?: string;
}

export function Card({
  onPress,
  tone,
  stripeColor,
  padded = true,
  style,
  accessibilityLabel,
  ...viewProps
}: CardProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    padded ? styles.padded : styles.clipped,
    tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].border },
    stripeColor !== undefined && { borderLeftWidth: 4, borderLeftColor: stripeColor },
    style,
  ];
  return onPress ? (
    <Touchable
      {...viewProps}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    />
  ) : (
    <View
      {...viewProps}
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  card: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  padded: { padding: 14 },
  clipped: { overflow: 'hidden' },
}));
