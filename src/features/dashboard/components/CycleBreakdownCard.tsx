import { computePercent, ORDER_RESULTS, type ResultGroup } from '@constancia/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { SplitRow } from '../../../components/supervision/SplitRow';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles } from '../../../theme/theme';
import { computeCycleProgress } from '../reportSeries';
import { ReportCard } from './ReportCard';
import { ResultBar } from './ResultBar';

// The card is not virtualized, and a cycle can have a thousand couriers.
const PAGE_SIZE = 15;

interface CycleBreakdownCardProps {
  title: string;
  groups: ResultGroup[];
  onGroupPress: (group: ResultGroup) => void;
}

/** A stacked bar for each contractor, zone or courier. */
export function CycleBreakdownCard({
  title,
  groups,
  onGroupPress,
}: CycleBreakdownCardProps): ReactElement {
  const { t } = useTranslation('cycles');
  const { formatNumber, formatPercent } = useFormatter();
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function renderGroup(group: ResultGroup): ReactElement {
    const { id, name, totals } = group;
    const { delivered, total } = computeCycleProgress(totals);
    const onTimeText = t('onTime', {
      percent: formatPercent(computePercent(totals.delivered_on_time, total)),
    });
    const resultTexts = ORDER_RESULTS.filter((result) => totals[result] > 0).map(
      (result) => `${t(`result.${result}`)} ${formatNumber(totals[result])}`,
    );
    return (
      <Touchable
        key={id}
        aria-label={`${name}: ${[onTimeText, ...resultTexts].join(', ')}`}
        onPress={() => onGroupPress(group)}
        style={styles.group}
      >
        <View style={styles.figures}>
          <SplitRow>
            <Typography variant="button">{name}</Typography>
            <Typography variant="label" weight="bold">
              {onTimeText}
            </Typography>
          </SplitRow>
          <ResultBar totals={totals} />
          <Typography variant="footnote" color="secondary">
            {t('delivered', { part: formatNumber(delivered), total: formatNumber(total) })}
          </Typography>
        </View>
        <Icon name="chevron-forward" size={16} color="secondary" />
      </Touchable>
    );
  }

  return (
    <ReportCard title={title} isEmpty={groups.length === 0} emptyMessage={t('noOrders')}>
      {groups.slice(0, visibleCount).map(renderGroup)}
      {groups.length > visibleCount && (
        <Button
          variant="text"
          label={t('showMore', { total: formatNumber(groups.length - visibleCount) })}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </ReportCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.xxs,
  },
  figures: { flex: 1, gap: spacing.xxs },
}));
