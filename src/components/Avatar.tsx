import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { Typography } from './Typography';

const DEFAULT_SIZE = 40;

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  size = DEFAULT_SIZE,
}: {
  name: string;
  size?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius: size * 0.3 }]}
    >
      <Typography
        variant={size > DEFAULT_SIZE ? 'heading' : 'small'}
        weight="bold"
        color="accent"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentSoft },
}));
