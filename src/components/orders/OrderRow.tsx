import { getEffectiveStatus, isOpenStatus, isOverdue, type Order } from '@constancia/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { STATUS_TONES } from '../../theme/theme';
import { IconText } from '../IconText';
import { HighValueBadge, PriorityBadge, ProofIssueBadge, UnsentBadge } from './OrderBadges';
import { StopNumber } from './StopNumber';
import { StripedRow } from './StripedRow';

interface OrderRowProps {
  order: Order;
  isUnsent?: boolean;
  distanceM?: number | null;
  courierName?: string;
  onPress: (orderId: string) => void;
  style?: ViewStyle;
}

/** The row's one date: when it was finished, or the scheduled date by which lists sort and filter. */
function useOrderDate(order: Order): ComponentProps<typeof IconText> {
  const { t } = useTranslation(['common', 'orders']);
  const { today, formatDate, formatDateTime, formatDay } = useFormatter();
  if (!isOpenStatus(order.status))
    return { icon: 'time-outline', text: formatDateTime(order.statusChangedAt) };

  const movedText =
    order.rescheduledTo && `${t('orders:row.rescheduledTo')} ${formatDate(order.rescheduledTo)}`;
  if (isOverdue(order, today) && getEffectiveStatus(order, today) !== 'rescheduled') {
    const text = `${t('overdue')} · ${movedText ?? formatDate(order.dueDate)}`;
    return { icon: 'calendar-outline', text, tone: 'danger' };
  }
  return movedText
    ? { icon: 'arrow-redo-outline', text: movedText, tone: 'violet' }
    : { icon: 'calendar-outline', text: formatDay(order.dueDate) };
}

export function OrderRow({
  order,
  isUnsent = false,
  distanceM = null,
  courierName,
  onPress,
  style,
}: OrderRowProps): ReactElement {
  const { t } = useTranslation(['common', 'orders']);
  const { today, formatDistance } = useFormatter();
  const { customer, proofIssue, routeSequence } = order;
  const status = getEffectiveStatus(order, today);
  const statusLabel = t(`status.${status}`);
  const date = useOrderDate(order);
  const distanceText = distanceM !== null && formatDistance(distanceM);
  const labelParts = [
    customer.name,
    customer.address,
    statusLabel,
    proofIssue && t(`orders:proofIssue.${proofIssue}.label`),
    routeSequence !== null && t('orders:row.stop', { number: routeSequence }),
    order.receiptNumber,
    distanceText,
    courierName,
    order.zoneName,
    date.text,
    t(`orders:row.priority.${order.priority}`),
    order.highValue && t('highValue'),
    isUnsent && t('orders:row.notSent'),
  ];

  return (
    <StripedRow
      testID="order-row"
      tone={STATUS_TONES[status]}
      statusLabel={statusLabel}
      prefix={<StopNumber value={routeSequence} />}
      customerName={customer.name}
      address={customer.address}
      badge={<PriorityBadge priority={order.priority} />}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(order.id)}
      style={style}
    >
      {distanceText !== false && <IconText icon="walk-outline" text={distanceText} tone="info" />}
      <IconText icon="receipt-outline" text={order.receiptNumber} />
      {courierName !== undefined && <IconText icon="person-outline" text={courierName} />}
      <IconText icon="location-outline" text={order.zoneName} />
      <IconText {...date} />
      {proofIssue !== null && <ProofIssueBadge issue={proofIssue} />}
      {order.highValue && <HighValueBadge />}
      {isUnsent && <UnsentBadge />}
    </StripedRow>
  );
}
