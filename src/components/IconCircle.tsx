import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ToneName } from '../theme/colors';
import { createThemedStyles, useTheme } from '../theme/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  /** Defaults to the role's accent. */
  tone?: ToneName;
  size?: number;
}

export function IconCircle({ icon, tone, size = 76 }: IconCircleProps): ReactElement {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const backgroundColor = tone ? tones[tone].fill : colors.accentSoft;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={tone ?? 'accent'} />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
