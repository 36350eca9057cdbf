import {
  computeBounds,
  getCoordinates,
  getEffectiveStatus,
  isOverdue,
  MAX_CUSTOMER_DISTANCE_M,
  isHandoverAllowed,
} from '@constancia/domain';
import type { Coordinates, Order } from '@constancia/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBusinessDate } from '../../store/sessionHooks';
import { usePlatform } from '../../store/PlatformContext';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { Typography } from '../Typography';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { AccessNote } from './AccessNote';
import {
  HighValueBadge,
  PriorityBadge,
  ProofIssueBadge,
  OrderStatusBadge,
  UnsentBadge,
} from './OrderBadges';
import { IconText } from '../IconText';

const MAP_MARGIN_M = MAX_CUSTOMER_DISTANCE_M * 1.3;

function AddressMap({ point, address }: { point: Coordinates; address: string }): ReactElement {
  const { t } = useTranslation('orders');
  const { MapView } = usePlatform();
  const { colors } = useTheme();
  return (
    <View style={useStyles().map}>
      <MapView
        accessibilityLabel={t('detail.map', { address })}
        bounds={computeBounds([point], MAP_MARGIN_M)}
        pins={[{ ...point, id: 'address', color: colors.accent }]}
        radius={{ center: point, radiusM: MAX_CUSTOMER_DISTANCE_M }}
      />
    </View>
  );
}

export function OrderSummaryCard({
  order,
  isUnsent = false,
  map,
}: {
  order: Order;
  isUnsent?: boolean;
  /** Replaces the map of the address. */
  map?: ReactNode;
}): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const today = useBusinessDate();
  const styles = useStyles();
  const { customer } = order;
  const point = getCoordinates(customer);

  return (
    <Card padded={false} testID="order-summary">
      {map ?? (point && <AddressMap point={point} address={customer.address} />)}
      <View style={styles.content}>
        <View style={styles.badges}>
          <OrderStatusBadge status={getEffectiveStatus(order, today)} />
          {order.proofIssue !== null && <ProofIssueBadge issue={order.proofIssue} />}
          <PriorityBadge priority={order.priority} />
          {order.highValue && <HighValueBadge />}
          {isOverdue(order, today) && (
            <Badge label={t('common:overdue')} tone="danger" icon="alarm-outline" />
          )}
          {isHandoverAllowed(order, 'mailbox') && (
            <Badge label={t('detail.unattendedAllowed')} tone="info" icon="mail-outline" />
          )}
          {isUnsent && <UnsentBadge />}
        </View>
        <Typography role="heading" variant="title">
          {customer.name}
        </Typography>
        <Typography variant="small" selectable>
          {customer.address} · {order.zoneName}
        </Typography>
        <AccessNote note={customer.accessNote} />
        {!point && <IconText icon="map-outline" text={t('detail.noCoordinates')} />}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  map: { height: 144 },
  content: { gap: spacing.xxs, padding: 14 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
