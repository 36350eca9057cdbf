import { computePercent, ORDER_STATUSES, type Progress, type Report } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { OutcomeBar } from '../../../components/charts/OutcomeBar';
import { SplitRow } from '../../../components/supervision/SplitRow';
import { Touchable } from '../../../components/Touchable';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import type { DashboardScope } from '../hooks/useDashboardQueries';
import { useOpenOrderList } from '../hooks/useOpenOrderList';
import { ReportCard } from './ReportCard';

const COUNTED_STATUSES = ORDER_STATUSES.filter((status) => status !== 'cancelled');

function ProgressLegend({
  progress: { delivered, rejected, pending, enRoute, rescheduled, proofInReview, proofRejected },
}: {
  progress: Progress;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatNumber } = useFormatter();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const entries = [
    { name: 'delivered', count: delivered, color: tones.success.solid },
    { name: 'rejected', count: rejected, color: tones.danger.solid },
    { name: 'open', count: pending + enRoute + rescheduled, color: colors.inputBorder },
  ] as const;
  const proofEntries = [
    { name: 'proofInReview', count: proofInReview, color: tones.info.solid },
    { name: 'proofRejected', count: proofRejected, color: tones.warning.solid },
  ] as const;
  return (
    <View style={styles.legend}>
      {[...entries, ...proofEntries.filter(({ count }) => count > 0)].map(
        ({ name, count, color }) => (
          <View key={name} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Typography variant="caption" color="secondary">
              {t(`legend.${name}`)} {formatNumber(count)}
            </Typography>
          </View>
        ),
      )}
    </View>
  );
}

export function ZoneProgressCard({
  report: { zones, from, to, progress: overallProgress },
  scope,
}: {
  report: Report;
  scope: DashboardScope;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatNumber, formatPercent } = useFormatter();
  const styles = useStyles();
  const openOrderList = useOpenOrderList(scope);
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
                openOrderList({
                  title: name,
                  query: { status: COUNTED_STATUSES },
                  zoneId: id,
                  dateRange: { from, to },
                })
              }
              style={styles.zone}
            >
              <SplitRow>
                <Typography variant="button">{name}</Typography>
                <Typography variant="footnote" color="secondary">
                  {countText} ·{' '}
                  <Typography variant="label" weight="bold">
                    {percentText}
                  </Typography>
                </Typography>
              </SplitRow>
              <OutcomeBar progress={progress} accessibilityLabel={name} />
            </Touchable>
          );
        })}
      </View>
      <ProgressLegend progress={overallProgress} />
    </ReportCard>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  swatch: { width: spacing.xs, height: spacing.xs, borderRadius: radii.pill },
  zone: { gap: 6, minHeight: sizes.touchTarget, paddingBottom: spacing.sm },
}));
