import { getVisitTime, isVisitCounted, type HistoryEntry } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { REVIEW_STATE_ICONS } from '../../../components/evidence/ReviewResult';
import { IconText } from '../../../components/IconText';
import { UnsentBadge } from '../../../components/orders/OrderBadges';
import { StripedRow } from '../../../components/orders/StripedRow';
import { useFormatter } from '../../../i18n/useFormatter';
import { REVIEW_STATE_TONES } from '../../../theme/theme';
import { useVisitStatus } from '../hooks/useVisitStatus';

interface VisitRowProps {
  entry: HistoryEntry;
  isUnsent: boolean;
  /** For a row that no day's header precedes. */
  hasDate: boolean;
  onPress: (visitId: string) => void;
}

export function VisitRow({ entry, isUnsent, hasDate, onPress }: VisitRowProps): ReactElement {
  const { t } = useTranslation(['common', 'orders', 'history']);
  const { formatDateTime, formatTime } = useFormatter();
  const { visit, customerName, address, receiptNumber } = entry;
  const status = useVisitStatus(visit);
  const isCounted = isVisitCounted(visit);
  const reviewState = isCounted ? visit.reviewState : 'none';
  const timeText = (hasDate ? formatDateTime : formatTime)(getVisitTime(visit));
  const reasonText = visit.kind === 'incident' && t(`incidentReason.${visit.reason}`);
  const labelParts = [
    customerName,
    address,
    status.label,
    !isCounted && t('history:notCounted'),
    timeText,
    receiptNumber,
    reasonText,
    reviewState !== 'none' && t(`reviewState.${reviewState}`),
    isUnsent && t('orders:row.notSent'),
  ];

  return (
    <StripedRow
      testID="history-row"
      tone={status.tone}
      statusLabel={status.label}
      customerName={customerName}
      address={address}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(visit.id)}
    >
      <IconText icon="time-outline" text={timeText} />
      <IconText icon="receipt-outline" text={receiptNumber} />
      {reasonText !== false && <IconText icon="alert-circle-outline" text={reasonText} />}
      {!isCounted && (
        <IconText icon="remove-circle-outline" text={t('history:notCounted')} tone="neutral" />
      )}
      {isUnsent && <UnsentBadge />}
      {!isUnsent && reviewState !== 'none' && (
        <Badge
          label={t(`reviewState.${reviewState}`)}
          tone={REVIEW_STATE_TONES[reviewState]}
          icon={REVIEW_STATE_ICONS[reviewState]}
        />
      )}
    </StripedRow>
  );
}
