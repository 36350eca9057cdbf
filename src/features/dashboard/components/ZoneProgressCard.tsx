import { computePercent, type Report } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { OutcomeBar, OutcomeLegend } from '../../../components/charts/OutcomeBar';
import { SplitRow } from '../../../components/supervision/SplitRow';
import { Touchable } from '../../../components/Touchable';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles } from '../../../theme/theme';
import { ReportCard } from './ReportCard';

export function ZoneProgressCard({
  report: { zones, from, to },
}: {
  report: Report;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatNumber, formatPercent } = useFormatter();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <ReportCard
      title={t('zoneProgress')}
      isEmpty={zones.every(({ progress }) => progress.total === 0)}
      emptyMessage={t('noOrders')}
    >
      <View>
        {zones.map(({ id, name, progress }) => {
          const countText = t('partOfTotal', {
            part: formatNumber(progress.delivered),
            total: formatNumber(progress.total),
          });
          const percentText = formatPercent(computePercent(progress.delivered, progress.total));
          return (
            <Touchable
              key={id}
              aria-label={`${name}: ${percentText}, ${countText}`}
              onPress={() =>
                navigation.navigate('TeamOrders', {
                  title: name,
                  zoneId: id,
                  dateRange: { from, to },
                })
              }
              style={styles.zone}
            >
              <SplitRow>
                <AppText variant="button">{name}</AppText>
                <AppText variant="footnote" color="secondary">
                  {countText} ·{' '}
                  <AppText variant="label" weight="bold">
                    {percentText}
                  </AppText>
                </AppText>
              </SplitRow>
              <OutcomeBar progress={progress} accessibilityLabel={name} />
            </Touchable>
          );
        })}
      </View>
      <OutcomeLegend />
    </ReportCard>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  zone: { gap: 6, minHeight: sizes.touchTarget, paddingBottom: spacing.sm },
}));
