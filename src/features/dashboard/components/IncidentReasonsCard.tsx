import type { Report } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { ProgressBar } from '../../../components/ProgressBar';
import { SplitRow } from '../../../components/supervision/SplitRow';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles } from '../../../theme/theme';
import { ReportCard } from './ReportCard';

export function IncidentReasonsCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const reasons = report.incidentsByReason;
  const total = reasons.reduce((sum, { count }) => sum + count, 0);
  return (
    <ReportCard
      title={t('incidentsByReason')}
      isEmpty={total === 0}
      emptyMessage={t('noIncidents')}
    >
      {reasons.map(({ reason, count }) => (
        <View key={reason} style={styles.reason}>
          <SplitRow>
            <Typography variant="small" weight="medium">
              {t(`common:incidentReason.${reason}`)}
            </Typography>
            <Typography variant="label" weight="bold">
              {formatNumber(count)}
            </Typography>
          </SplitRow>
          <ProgressBar
            total={total}
            segments={[{ value: count, tone: 'violet' }]}
            accessibilityLabel={t(`common:incidentReason.${reason}`)}
          />
        </View>
      ))}
    </ReportCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  reason: { gap: spacing.xxs, paddingBottom: 2 },
}));
