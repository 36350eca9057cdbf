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
const NO_BREAK_SPACE = '\u00a0';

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
  const { t } = useTranslation(['cycles', 'dashboard']);
  const { formatNumber, formatPercent } = useFormatter();
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function renderGroup(group: ResultGroup): ReactElement {
    const { id, name, totals } = group;
    const { delivered, total } = computeCycleProgress(totals);
    const countText = t('dashboard:partOfTotal', {
      part: formatNumber(delivered),
      total: formatNumber(total),
    });
    const percentText = formatPercent(computePercent(delivered, total));
    const resultTexts = ORDER_RESULTS.filter((result) => totals[result] > 0).map(
      (result) => `${t(`result.${result}`)} ${formatNumber(totals[result])}`,
    );
    return (
      <Touchable
        key={id}
        aria-label={`${name}: ${[percentText, ...resultTexts].join(', ')}`}
        onPress={() => onGroupPress(group)}
        style={styles.group}
      >
        <View style={styles.figures}>
          <SplitRow>
            <Typography variant="button">{name}</Typography>
            <Typography variant="footnote" color="secondary">
              {countText} ·{' '}
              <Typography variant="label" weight="bold">
                {percentText}
              </Typography>
            </Typography>
          </SplitRow>
          <ResultBar totals={totals} />
          <Typography variant="caption" color="secondary">
            {resultTexts
              .map((text) => text.replace(/ (?=\d)/, NO_BREAK_SPACE))
              .join(`${NO_BREAK_SPACE}· `)}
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
