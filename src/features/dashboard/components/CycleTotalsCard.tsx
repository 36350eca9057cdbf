import { computePercent, ORDER_RESULTS } from '@constancia/domain';
import type { CycleReport, OrderResult } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ProgressRing } from '../../../components/charts/ProgressRing';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { CompactTextScope, Typography } from '../../../components/Typography';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { computeCycleProgress } from '../reportSeries';
import { getResultColor, ResultBar } from './ResultBar';

interface CycleTotalsCardProps {
  report: CycleReport;
  onResultPress: (result: OrderResult) => void;
}

/** A cycle's progress, and a row for each result, which is also the legend of every `ResultBar`. */
export function CycleTotalsCard({
  report: { totals, firstDueDate: from, lastDueDate: to },
  onResultPress,
}: CycleTotalsCardProps): ReactElement {
  const { t } = useTranslation('cycles');
  const { formatDate, formatNumber } = useFormatter();
  const theme = useTheme();
  const styles = useStyles();
  const { delivered, total } = computeCycleProgress(totals);
  const deliveredText = t('delivered', {
    part: formatNumber(delivered),
    total: formatNumber(total),
  });
  return (
    <Card accessibilityLabel={t('results')} style={styles.card}>
      <View style={styles.summary}>
        <ProgressRing
          size={72}
          percent={computePercent(delivered, total)}
          accessibilityLabel={deliveredText}
        />
        <View style={styles.label}>
          <CompactTextScope>
            <Typography variant="title">{deliveredText}</Typography>
          </CompactTextScope>
          {from !== null && to !== null && (
            <Typography variant="footnote" color="secondary">
              {t('due', { date: [...new Set([from, to])].map(formatDate).join(' – ') })}
            </Typography>
          )}
        </View>
      </View>
      <ResultBar totals={totals} />
      <View>
        {ORDER_RESULTS.filter((result) => totals[result] > 0).map((result, index) => (
          <Touchable
            key={result}
            aria-label={`${t(`result.${result}`)}: ${formatNumber(totals[result])}`}
            onPress={() => onResultPress(result)}
            style={[styles.row, index > 0 && styles.divider]}
          >
            <View style={[styles.swatch, { backgroundColor: getResultColor(theme, result) }]} />
            <Typography variant="small" weight="medium" style={styles.label}>
              {t(`result.${result}`)}
            </Typography>
            <Typography variant="label" weight="bold">
              {formatNumber(totals[result])}
            </Typography>
            <Icon name="chevron-forward" size={16} color="secondary" />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  card: { gap: spacing.xxs, paddingBottom: spacing.xxs },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  label: { flex: 1 },
}));
