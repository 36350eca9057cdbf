import type { HeatMap } from '@constancia/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Icon } from '../../../components/Icon';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles, useTheme } from '../../../theme/theme';

const HORIZONTAL_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

export function HeatMapLegend({ heatMap }: { heatMap: HeatMap | undefined }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatNumber } = useFormatter();
  const { heat } = useTheme();
  const styles = useStyles();
  const count = heatMap?.deliveryCount;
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
      <View style={styles.row} aria-hidden>
        <Icon name="location" size={16} color="danger" />
        <Typography variant="footnote" color="secondary">
          {t('heatMap.outOfZonePin')}
        </Typography>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  legend: { gap: 6, paddingHorizontal: 14, paddingVertical: 10 },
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
