import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Card } from '../../../components/Card';
import { ProgressRing } from '../../../components/charts/ProgressRing';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles } from '../../../theme/theme';

interface GoalCardProps {
  deliveredCount: number;
  dailyGoal: number;
  goalPercent: number | null;
}

export function GoalCard({ deliveredCount, dailyGoal, goalPercent }: GoalCardProps): ReactElement {
  const { t } = useTranslation('productivity');
  const { formatNumber, formatPercent } = useFormatter();
  const styles = useStyles();

  function getCaption(): string {
    const count = dailyGoal - deliveredCount;
    if (dailyGoal === 0) return t('goal.none');
    return count > 0
      ? t('goal.remaining', { count, total: formatNumber(count) })
      : t('goal.reached');
  }

  return (
    <Card style={styles.card} testID="daily-goal">
      <ProgressRing
        percent={goalPercent}
        accessibilityLabel={`${t('goal.label')}: ${formatPercent(goalPercent)}`}
      />
      <View style={styles.text}>
        <Typography variant="sectionLabel" color="secondary">
          {t('goal.label')}
        </Typography>
        {dailyGoal > 0 && (
          <Typography variant="title">
            {t('goal.progress', {
              delivered: formatNumber(deliveredCount),
              goal: formatNumber(dailyGoal),
            })}
          </Typography>
        )}
        <Typography variant="footnote" color={goalPercent === 100 ? 'success' : 'secondary'}>
          {getCaption()}
        </Typography>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
}));
