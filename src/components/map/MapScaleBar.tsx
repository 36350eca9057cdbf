import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { applyOpacity } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import { Typography } from '../Typography';
import { computeScaleBarLengthM } from './mapProjection';

export const MAX_SCALE_BAR_WIDTH = 64;

export function MapScaleBar({ metersPerPixel }: { metersPerPixel: number }): ReactElement {
  const styles = useStyles();
  const { formatDistance } = useFormatter();
  const lengthM = computeScaleBarLengthM(metersPerPixel, MAX_SCALE_BAR_WIDTH);
  return (
    <View style={styles.container} aria-hidden>
      <View style={[styles.bar, { width: lengthM / metersPerPixel }]} />
      <Typography variant="badge" weight="medium" color="secondary" maxFontSizeMultiplier={1.3}>
        {formatDistance(lengthM)}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  container: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    borderRadius: spacing.xxs,
    backgroundColor: applyOpacity(colors.card, 0.85),
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: colors.textSecondary },
}));
