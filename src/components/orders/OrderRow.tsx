import { getEffectiveStatus, isOpenStatus, isOverdue, type Order } from '@constancia/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { HighValueBadge, PriorityBadge, UnsentBadge } from './OrderBadges';
import { RowDetail, StripedRow } from './StripedRow';

interface OrderRowProps {
  order: Order;
  isUnsent?: boolean;
  distanceM?: number | null;
  onPress: (orderId: string) => void;
}

export const OrderRow = memo(function OrderRow({
  order,
  isUnsent = false,
  distanceM = null,
  onPress,
}: OrderRowProps) {
  const { t } = useTranslation(['orders', 'common']);
  const { today, formatDate, formatDay, formatDistance } = useFormatter();
  const status = getEffectiveStatus(order, today);
  const isPastDue = isOverdue(order, today);
  const dueText = isPastDue
    ? `${t('common:overdue')} · ${formatDate(order.dueDate)}`
    : formatDay(order.dueDate);
  const rescheduledText =
    order.rescheduledTo !== null &&
    isOpenStatus(status) &&
    t('row.rescheduledTo', { date: formatDate(order.rescheduledTo) });
  const distanceText = distanceM !== null && formatDistance(distanceM);
  const labelParts = [
    order.customer.name,
    order.customer.address,
    t(`common:status.${status}`),
    distanceText,
    order.zoneName,
    dueText,
    rescheduledText,
    t(`row.priority.${order.priority}`),
    order.highValue && t('common:highValue'),
    isUnsent && t('row.notSent'),
  ];

  return (
    <StripedRow
      testID="order-row"
      status={status}
      customerName={order.customer.name}
      address={order.customer.address}
      trailingBadge={<PriorityBadge priority={order.priority} />}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(order.id)}
    >
      {distanceText && <RowDetail icon="walk-outline" text={distanceText} tone="info" />}
      <RowDetail icon="location-outline" text={order.zoneName} />
      <RowDetail icon="calendar-outline" text={dueText} tone={isPastDue ? 'danger' : undefined} />
      {rescheduledText && (
        <RowDetail icon="arrow-redo-outline" text={rescheduledText} tone="violet" />
      )}
      {order.highValue && <HighValueBadge />}
      {isUnsent && <UnsentBadge />}
    </StripedRow>
  );
});
