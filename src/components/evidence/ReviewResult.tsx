import type { ReviewState, Visit } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { REVIEW_STATE_TONES } from '../../theme/theme';
import type { IconName } from '../Icon';
import { Notice } from '../Notice';

export const REVIEW_STATE_ICONS: Record<Exclude<ReviewState, 'none'>, IconName> = {
  pending: 'hourglass-outline',
  accepted: 'shield-checkmark-outline',
  rejected: 'close-circle-outline',
};

export interface ReviewResultProps {
  visit: Visit;
  reviewerName?: string | null;
}

export function ReviewResult({ visit, reviewerName }: ReviewResultProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { reviewState, reviewReasons, reviewComment, reviewedAt } = visit;
  if (reviewState === 'none') return null;

  const lines = [
    reviewReasons.map((reason) => t(`reviewReason.${reason}`)).join(' · '),
    reviewComment && `“${reviewComment}”`,
    [reviewedAt && formatDateTime(reviewedAt), reviewerName].filter(Boolean).join(' · '),
  ];
  return (
    <Notice
      tone={REVIEW_STATE_TONES[reviewState]}
      icon={REVIEW_STATE_ICONS[reviewState]}
      title={t(`reviewState.${reviewState}`)}
      message={lines.filter(Boolean).join('\n') || undefined}
    />
  );
}
