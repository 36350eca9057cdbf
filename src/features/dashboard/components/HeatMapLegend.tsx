import type { HeatMap } from '@constancia/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles, useTheme } from '../../../theme/theme';

const HORIZONTAL_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

export function HeatMapLegend({
  heatMap,
  onShowAll,
}: {
  heatMap: HeatMap | undefined;
  onShowAll: () => void;
}): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatNumber } = useFormatter();
  const { heat } = useTheme();
  const styles = useStyles();
  const count = heatMap?.deliveryCount;
  const hiddenCount = heatMap ? heatMap.totalDeliveryCount - heatMap.deliveryCount : 0;
  return (
    <View style={styles.legend}>
      <View style={styles.row}>
        <Typography aria-hidden variant="footnote" color="secondary">
          {t('heatMap.fewer')}
        </Typography>
        <LinearGradient colors={heat} {...HORIZONTAL_GRADIENT} style={styles.scale} />
        <Typography aria-hidden variant="footnote" color="secondary">
          {t('heatMap.more')}
        </Typography>
        <Typography variant="label" weight="bold" style={styles.count}>
          {count === undefined
            ? t('common:loading')
            : t('deliveryCount', { count, total: formatNumber(count) })}
        </Typography>
      </View>
      <View style={styles.pinRow}>
        <Icon name="location" size={16} color="danger" />
        <Typography aria-hidden variant="footnote" color="secondary" style={styles.pinLabel}>
          {t('heatMap.outOfZonePin', { count: 1 })}
        </Typography>
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={t('heatMap.showHidden', { total: formatNumber(hiddenCount) })}
            onPress={onShowAll}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  legend: { paddingHorizontal: 14, paddingTop: spacing.sm },
  // As high as its button, whose appearance must not resize the map.
  pinRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
  },
  pinLabel: { flex: 1 },
  count: { marginLeft: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xxs },
  scale: {
    flex: 1,
    minWidth: spacing.xxl,
    height: spacing.xs,
    marginHorizontal: spacing.xxs,
    borderRadius: radii.pill,
  },
}));
