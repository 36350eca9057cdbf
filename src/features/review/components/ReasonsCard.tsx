import type { ReviewItem } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Notice } from '../../../components/Notice';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles } from '../../../theme/theme';
import { explainAcceptance, explainReviewReason } from '../reviewExplanations';
import { useCauseBadge } from './ReviewBadges';

export function ReasonsCard({ item }: { item: ReviewItem }): ReactElement {
  const { t } = useTranslation('review');
  const getBadge = useCauseBadge();
  const formatter = useFormatter();
  const styles = useStyles();
  const acceptanceText = explainAcceptance(item, { t, formatter });
  return (
    <Card accessibilityLabel={t('detail.reasons')} style={styles.card}>
      <Typography role="heading" variant="button">
        {t('detail.reasons')}
      </Typography>
      {item.visit.reviewReasons.map((reason) => (
        <View key={reason} accessible style={styles.reason}>
          <IconCircle icon={getBadge(reason).icon} tone={getBadge(reason).tone} size={32} />
          <View style={styles.text}>
            <Typography variant="small" weight="bold">
              {getBadge(reason).label}
            </Typography>
            <Typography variant="small" color="secondary">
              {explainReviewReason(reason, item, { t, formatter })}
            </Typography>
          </View>
        </View>
      ))}
      {acceptanceText !== undefined && (
        <Notice tone="info" icon="information-circle-outline" message={acceptanceText} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  reason: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
}));
