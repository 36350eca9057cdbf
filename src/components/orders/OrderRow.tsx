import { getEffectiveStatus, isOpenStatus, isOverdue, type Order } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { HighValueBadge, PriorityBadge, UnsentBadge } from './OrderBadges';
import { IconText } from '../IconText';
import { StripedRow } from './StripedRow';

interface OrderRowProps {
  order: Order;
  isUnsent?: boolean;
  distanceM?: number | null;
  onPress: (orderId: string) => void;
}

export function OrderRow({
  order,
  isUnsent = false,
  distanceM = null,
  onPress,
}: OrderRowProps): ReactElement {
  const { t } = useTranslation(['common', 'orders']);
  const { today, formatDate, formatDay, formatDistance } = useFormatter();
  const status = getEffectiveStatus(order, today);
  const isPastDue = isOverdue(order, today);
  const dueText = isPastDue
    ? `${t('overdue')} · ${formatDate(order.dueDate)}`
    : formatDay(order.dueDate);
  const rescheduledText =
    order.rescheduledTo !== null &&
    isOpenStatus(status) &&
    `${t('orders:row.rescheduledTo')} ${formatDate(order.rescheduledTo)}`;
  const distanceText = distanceM !== null && formatDistance(distanceM);
  const labelParts = [
    order.customer.name,
    order.customer.address,
    t(`status.${status}`),
    distanceText,
    order.zoneName,
    dueText,
    rescheduledText,
    t(`orders:row.priority.${order.priority}`),
    order.highValue && t('highValue'),
    isUnsent && t('orders:row.notSent'),
  ];

  return (
    <StripedRow
      testID="order-row"
      status={status}
      customerName={order.customer.name}
      address={order.customer.address}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(order.id)}
    >
      {distanceText && <IconText icon="walk-outline" text={distanceText} tone="info" />}
      <IconText icon="location-outline" text={order.zoneName} />
      <IconText icon="calendar-outline" text={dueText} tone={isPastDue ? 'danger' : undefined} />
      {rescheduledText && (
        <IconText icon="arrow-redo-outline" text={rescheduledText} tone="violet" />
      )}
      {order.highValue && <HighValueBadge />}
      {isUnsent && <UnsentBadge />}
      <PriorityBadge priority={order.priority} style={styles.priority} />
    </StripedRow>
  );
}

const styles = StyleSheet.create({ priority: { marginLeft: 'auto' } });
