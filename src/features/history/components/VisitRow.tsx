import { getVisitOutcome, getVisitTime, type HistoryEntry } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { REVIEW_STATE_ICONS } from '../../../components/evidence/ReviewResult';
import { UnsentBadge } from '../../../components/orders/OrderBadges';
import { IconText } from '../../../components/IconText';
import { StripedRow } from '../../../components/orders/StripedRow';
import { useFormatter } from '../../../i18n/useFormatter';
import { REVIEW_STATE_TONES, STATUS_TONES } from '../../../theme/theme';

interface VisitRowProps {
  entry: HistoryEntry;
  isUnsent: boolean;
  onPress: (visitId: string) => void;
}

export function VisitRow({ entry, isUnsent, onPress }: VisitRowProps): ReactElement {
  const { t } = useTranslation(['common', 'orders']);
  const { formatTime } = useFormatter();
  const { visit, customerName, address, receiptNumber } = entry;
  const { reviewState } = visit;
  const outcome = getVisitOutcome(visit);
  const timeText = formatTime(getVisitTime(visit));
  const reasonText = visit.kind === 'incident' && t(`incidentReason.${visit.reason}`);
  const labelParts = [
    customerName,
    address,
    t(`status.${outcome}`),
    timeText,
    receiptNumber,
    reasonText,
    reviewState !== 'none' && t(`reviewState.${reviewState}`),
    isUnsent && t('orders:row.notSent'),
  ];

  return (
    <StripedRow
      testID="history-row"
      tone={STATUS_TONES[outcome]}
      statusLabel={t(`status.${outcome}`)}
      customerName={customerName}
      address={address}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(visit.id)}
    >
      <IconText icon="time-outline" text={timeText} />
      <IconText icon="receipt-outline" text={receiptNumber} />
      {reasonText && <IconText icon="alert-circle-outline" text={reasonText} />}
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
