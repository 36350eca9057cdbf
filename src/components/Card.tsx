import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ToneName } from '../theme/colors';
import { useToneStyles } from '../theme/colorStyles';
import { createThemedStyles } from '../theme/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  tone?: ToneName;
  stripeTone?: ToneName;
  /** When false, the content reaches the edges and is clipped by the corners. */
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  accessibilityLabel?: string;
  testID?: string;
}

export function Card({
  onPress,
  tone,
  stripeTone,
  padded = true,
  style,
  accessibilityLabel,
  ...viewProps
}: CardProps): ReactElement {
  const toneStyles = useToneStyles();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    padded ? styles.padded : styles.clipped,
    tone && [toneStyles[tone].fill, toneStyles[tone].border],
    stripeTone && toneStyles[stripeTone].stripe,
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
