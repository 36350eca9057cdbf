import { isOverdue } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconText } from '../../../components/IconText';
import { HighValueBadge, PriorityBadge } from '../../../components/orders/OrderBadges';
import { StopNumber } from '../../../components/orders/StopNumber';
import { PillButton } from '../../../components/PillButton';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useStartDelivery } from '../../../hooks/useStartDelivery';
import { useFormatter } from '../../../i18n/useFormatter';
import type { LocalOrder } from '../../../services/orders/localOrder';
import { getBuildingAddress, type RouteStop } from '../../../services/orders/routeStops';
import { createThemedStyles, STATUS_TONES } from '../../../theme/theme';

interface StopRowProps {
  orders: RouteStop<LocalOrder>;
  distanceM: number | null;
  isExpanded: boolean;
  onToggle: () => void;
}

/** Several receipts at one building. */
export function StopRow({ orders, distanceM, isExpanded, onToggle }: StopRowProps): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { today, formatDistance, formatNumber } = useFormatter();
  const styles = useStyles();
  const startDelivery = useStartDelivery();
  const [firstOrder] = orders;
  const address = getBuildingAddress(firstOrder.customer.address);
  const countText = t('stop.receiptCount', {
    count: orders.length,
    total: formatNumber(orders.length),
  });
  const status = orders.some((order) => order.status === 'en_route') ? 'en_route' : 'pending';
  const hasOverdue = orders.some((order) => isOverdue(order, today));
  const hasHighPriority = orders.some(({ priority }) => priority === 'high');
  const hasHighValue = orders.some(({ highValue }) => highValue);
  const labelParts = [
    address,
    countText,
    distanceM !== null && formatDistance(distanceM),
    hasOverdue && t('common:overdue'),
    hasHighPriority && t('row.priority.high'),
    hasHighValue && t('common:highValue'),
  ];

  return (
    <Card testID="stop-row" stripeTone={STATUS_TONES[status]} style={styles.card}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.summary}
      >
        <View style={styles.line}>
          <StopNumber value={firstOrder.routeSequence} />
          <Typography variant="cardTitle" style={styles.title}>
            {address}
          </Typography>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" />
        </View>
        <Typography variant="small" numberOfLines={1}>
          {orders.map(({ customer }) => customer.name).join(' · ')}
        </Typography>
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.marks}>
          <IconText icon="business-outline" text={countText} tone="neutral" />
          {distanceM !== null && (
            <IconText icon="walk-outline" text={formatDistance(distanceM)} tone="info" />
          )}
          {hasOverdue && <Badge label={t('common:overdue')} tone="danger" />}
          {hasHighPriority && <PriorityBadge priority="high" />}
          {hasHighValue && <HighValueBadge />}
        </View>
        <PillButton
          selected
          icon="scan-outline"
          label={t('stop.deliverAll')}
          accessibilityLabel={t('stop.deliverAllLabel', { address })}
          onPress={() => startDelivery(orders.map(({ id }) => id))}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { marginBottom: 10, paddingTop: 0, paddingBottom: 10 },
  summary: { gap: spacing.xxs, paddingTop: spacing.sm, paddingBottom: 6 },
  line: { flexDirection: 'row', gap: spacing.xs },
  title: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
    width: '35%',
  },
}));
