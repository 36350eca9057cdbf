import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import type { ToneName } from '../theme/colors';
import { useToneStyles } from '../theme/colorStyles';
import { createThemedStyles } from '../theme/theme';
import { Typography } from './Typography';
import { InlineIcon } from './Icon';
import type { IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
  style?: TextStyle;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): ReactElement {
  const { fill } = useToneStyles()[tone];
  const styles = useStyles();
  return (
    <Typography
      aria-label={icon && label}
      variant="badge"
      color={tone}
      style={[styles.badge, fill, style]}
    >
      {icon && <InlineIcon name={icon} />}
      {icon ? ` ${label}` : label}
    </Typography>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
  },
}));
