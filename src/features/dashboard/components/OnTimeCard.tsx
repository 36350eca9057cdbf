import { computePercent, type Report } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { ProgressRing } from '../../../components/charts/ProgressRing';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles } from '../../../theme/theme';
import { ReportCard } from './ReportCard';

export function OnTimeCard({
  report: { onTimeCount, deliveryCount },
}: {
  report: Report;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  return (
    <ReportCard
      title={t('onTime.title')}
      isEmpty={deliveryCount === 0}
      emptyMessage={t('noDeliveries')}
    >
      <View style={styles.row}>
        <ProgressRing
          size={88}
          percent={computePercent(onTimeCount, deliveryCount)}
          accessibilityLabel={t('onTime.title')}
        />
        <View style={styles.text}>
          <Typography variant="title">
            {t('partOfTotal', {
              part: formatNumber(onTimeCount),
              total: formatNumber(deliveryCount),
            })}
          </Typography>
          <Typography variant="footnote" color="secondary">
            {t('onTime.caption')}
          </Typography>
        </View>
      </View>
    </ReportCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
