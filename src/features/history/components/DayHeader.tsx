import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { useFormatter } from '../../../i18n/useFormatter';
import type { HistoryDay } from '../../../services/visits/historyQueries';
import { createThemedStyles } from '../../../theme/theme';

export function DayHeader({
  date,
  visitCount,
  deliveredCount,
  incidentCount,
}: HistoryDay): ReactElement {
  const { t } = useTranslation('history');
  const { formatDayWithDate, formatNumber } = useFormatter();
  const styles = useStyles();
  const formatTotal = (
    key: 'deliveredCount' | 'incidentCount' | 'uncountedCount',
    count: number,
  ): string | false => count > 0 && t(key, { count, total: formatNumber(count) });
  const totals = [
    formatTotal('deliveredCount', deliveredCount),
    formatTotal('incidentCount', incidentCount),
    formatTotal('uncountedCount', visitCount - deliveredCount - incidentCount),
  ];

  return (
    <View accessible role="heading" style={styles.header} testID="history-day">
      <Typography variant="sectionLabel">{formatDayWithDate(date)}</Typography>
      <Typography variant="caption" weight="medium" color="secondary">
        {totals.filter(Boolean).join(' · ')}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    minHeight: 32,
    paddingVertical: spacing.xs,
  },
}));
