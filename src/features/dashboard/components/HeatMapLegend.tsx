import type { HeatMap } from '@constancia/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SplitRow } from '../../../components/supervision/SplitRow';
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
      <View style={styles.row} aria-hidden>
        <AppText variant="footnote" color="secondary">
          {t('heatMap.fewer')}
        </AppText>
        <LinearGradient colors={heat} {...HORIZONTAL_GRADIENT} style={styles.scale} />
        <AppText variant="footnote" color="secondary">
          {t('heatMap.more')}
        </AppText>
      </View>
      <SplitRow>
        <View style={styles.row}>
          <Icon name="location" size={16} color="danger" />
          <AppText variant="footnote" color="secondary">
            {t('metric.outOfZone')}
          </AppText>
        </View>
        <AppText variant="label" weight="bold">
          {count === undefined
            ? t('common:loading')
            : t('deliveryCount', { count, total: formatNumber(count) })}
        </AppText>
      </SplitRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  legend: { gap: 6, paddingHorizontal: 14, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  scale: { flex: 1, height: spacing.xs, marginHorizontal: spacing.xxs, borderRadius: radii.pill },
}));
