import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Typography } from '../../../components/Typography';
import { Card } from '../../../components/Card';
import { BarChart } from '../../../components/charts/BarChart';
import { useFormatter } from '../../../i18n/useFormatter';
import type { DailyOutcomes } from '../../../services/visits/dailyOutcomes';
import { createThemedStyles, useTheme } from '../../../theme/theme';

const LEGEND_LINE_WIDTH = 20;

export function WeekChartCard({
  days,
  dailyGoal,
}: {
  days: DailyOutcomes[];
  dailyGoal: number;
}): ReactElement {
  const { t } = useTranslation(['productivity', 'common']);
  const { today, formatLongDate, formatNumber, formatWeekday } = useFormatter();
  const { tones } = useTheme();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Typography role="heading" variant="button" style={styles.title}>
          {t('common:dates.last7Days')}
        </Typography>
        {dailyGoal > 0 && (
          <>
            <Svg width={LEGEND_LINE_WIDTH} height={2}>
              <Line
                x2={LEGEND_LINE_WIDTH}
                y1={1}
                y2={1}
                stroke={tones.neutral.solid}
                strokeDasharray="4 4"
              />
            </Svg>
            <Typography variant="footnote" color="secondary">
              {t('chart.goal', { goal: formatNumber(dailyGoal) })}
            </Typography>
          </>
        )}
      </View>
      <BarChart
        goal={dailyGoal}
        highlightedIndex={days.length - 1}
        bars={days.map(({ date, delivered }) => ({
          label: date === today ? t('common:dates.today') : formatWeekday(date),
          value: delivered,
          accessibilityLabel: t('chart.bar', { day: formatLongDate(date), count: delivered }),
        }))}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
}));
