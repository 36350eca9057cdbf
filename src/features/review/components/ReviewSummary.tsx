import { getBusinessDate, getVisitTime, type ReviewItem } from '@constancia/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoThumbnail } from '../../../components/evidence/PhotoTile';
import { ReviewResult } from '../../../components/evidence/ReviewResult';
import { Typography } from '../../../components/Typography';
import { useFormatter } from '../../../i18n/useFormatter';
import { useProfile } from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';
import { explainAcceptance, explainReviewReason } from '../reviewExplanations';
import { listOtherReasons, ReviewBadges } from './ReviewBadges';

const THUMBNAIL_SIZE = 56;
const NO_BREAK_SPACE = '\u00a0';

export function ReviewSummary({
  item,
  selectionIcon,
}: {
  item: ReviewItem;
  selectionIcon: ReactNode;
}): ReactElement {
  const { t } = useTranslation('review');
  const { t: translateCommon } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const { visit, snapshot, reviewerName } = item;
  const time = getVisitTime(visit);
  const isToday = getBusinessDate(time, useProfile().businessTimeZone) === formatter.today;
  const [photoPath] = visit.photoPaths;

  const facts =
    visit.kind === 'delivery'
      ? [
          translateCommon(`scanMethod.${visit.scanMethod ?? 'none'}`),
          visit.accuracyM !== null &&
            `±${formatter.formatDistance(visit.accuracyM).replace(' ', NO_BREAK_SPACE)}`,
        ]
      : [
          visit.rescheduledTo
            ? t('card.rescheduledTo', { date: formatter.formatDate(visit.rescheduledTo) })
            : t('card.orderRejected'),
        ];
  const explanations = [
    visit.kind === 'incident' && visit.note,
    ...listOtherReasons(visit).map((reason) => explainReviewReason(reason, item, { t, formatter })),
    explainAcceptance(item, { t, formatter }),
  ].filter(Boolean);

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        {selectionIcon}
        <ReviewBadges visit={visit} />
        <Typography variant="footnote" color="secondary" style={styles.time}>
          {isToday ? formatter.formatTime(time) : formatter.formatDateTime(time)}
        </Typography>
      </View>
      <View style={styles.row}>
        <View style={styles.identity}>
          <Typography variant="cardTitle" numberOfLines={2}>
            {snapshot.customerName}
          </Typography>
          <Typography variant="small" numberOfLines={2}>
            {snapshot.address}
          </Typography>
          <Typography variant="footnote" color="secondary">
            {[snapshot.receiptNumber, snapshot.courierName, ...facts]
              .filter(Boolean)
              .join(`${NO_BREAK_SPACE}· `)}
          </Typography>
        </View>
        {photoPath !== undefined && <PhotoThumbnail path={photoPath} size={THUMBNAIL_SIZE} />}
      </View>
      {explanations.length > 0 && (
        <View style={styles.explanation}>
          {explanations.map((text, index) => (
            <Typography key={index} variant="small">
              {text}
            </Typography>
          ))}
        </View>
      )}
      {visit.reviewState !== 'pending' && (
        <ReviewResult visit={{ ...visit, reviewReasons: [] }} reviewerName={reviewerName} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing, tones }) => ({
  summary: { gap: spacing.xs, padding: 14 },
  row: { flexDirection: 'row', gap: spacing.xs },
  time: { maxWidth: '40%', paddingTop: 2 },
  identity: { flex: 1 },
  explanation: {
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: tones.neutral.fill,
  },
}));
