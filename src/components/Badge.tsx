import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ToneName } from '../theme/colors';
import { createThemedStyles, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText variant="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xxs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
}));
