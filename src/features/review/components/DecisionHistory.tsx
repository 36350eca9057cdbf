import type { ReviewDecisionRecord } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { REVIEW_STATE_ICONS } from '../../../components/evidence/ReviewResult';
import { IconCircle } from '../../../components/IconCircle';
import { Typography } from '../../../components/Typography';
import { useFormatter } from '../../../i18n/useFormatter';
import { createThemedStyles, REVIEW_STATE_TONES } from '../../../theme/theme';

/** Lists `decisions`, which are oldest first, from the newest. */
export function DecisionHistory({
  decisions,
}: {
  decisions: ReviewDecisionRecord[];
}): ReactElement {
  const { t } = useTranslation('review');
  const { formatDateTime } = useFormatter();
  const styles = useStyles();
  return (
    <Card accessibilityLabel={t('detail.decisions')} style={styles.card}>
      <Typography role="heading" variant="button">
        {t('detail.decisions')}
      </Typography>
      {[...decisions].reverse().map(({ decision, comment, reviewerName, decidedAt }, index) => (
        <View key={index} accessible style={styles.entry}>
          <IconCircle
            icon={REVIEW_STATE_ICONS[decision]}
            tone={REVIEW_STATE_TONES[decision]}
            size={32}
          />
          <View style={styles.text}>
            <Typography variant="small" weight="bold">
              {t(`marker.${decision}`)} · {reviewerName}
            </Typography>
            {Boolean(comment) && <Typography variant="small">“{comment}”</Typography>}
            <Typography variant="footnote" color="secondary">
              {formatDateTime(decidedAt)}
            </Typography>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  entry: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
}));
