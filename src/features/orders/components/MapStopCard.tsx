import { computeCustomerDistanceM, getCoordinates } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { AccessNote } from '../../../components/orders/AccessNote';
import { StopNumber } from '../../../components/orders/StopNumber';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useOpenInMaps } from '../../../hooks/useOpenInMaps';
import { useStartDelivery } from '../../../hooks/useStartDelivery';
import { useFormatter } from '../../../i18n/useFormatter';
import type { LocalOrder } from '../../../services/orders/localOrder';
import { getBuildingAddress, type RouteStop } from '../../../services/orders/routeStops';
import { useLocationState } from '../../../store/captureHooks';
import { createThemedStyles } from '../../../theme/theme';

interface MapStopCardProps {
  stop: RouteStop<LocalOrder>;
  isNext: boolean;
}

export function MapStopCard({ stop, isNext }: MapStopCardProps): ReactElement {
  const { t } = useTranslation('orders');
  const { formatDistance, formatNumber } = useFormatter();
  const navigation = useNavigation();
  const styles = useStyles();
  const startDelivery = useStartDelivery();
  const openInMaps = useOpenInMaps();
  const fix = useLocationState(({ latestFix }) => latestFix);
  const [{ id: orderId, customer, routeSequence }] = stop;
  const isBuilding = stop.length > 1;
  const distanceM = fix && computeCustomerDistanceM(fix, customer);
  const details = [
    isBuilding
      ? t('stop.receiptCount', { count: stop.length, total: formatNumber(stop.length) })
      : customer.name,
    distanceM !== null && formatDistance(distanceM).replace(' ', '\u00a0'),
  ];

  return (
    <Card testID="map-stop" style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('OrderDetail', { orderId })}
        style={styles.summary}
      >
        <View style={styles.line}>
          <StopNumber value={routeSequence} />
          <Typography variant="cardTitle" style={styles.title}>
            {isBuilding ? getBuildingAddress(customer.address) : customer.address}
          </Typography>
        </View>
        <Typography variant="footnote" color="secondary">
          {isNext && (
            <Typography variant="footnote" weight="bold" color="accent">
              {`${t('map.nextStop')} · `}
            </Typography>
          )}
          {details.filter(Boolean).join(' · ')}
        </Typography>
        <AccessNote note={stop.find((order) => order.customer.accessNote)?.customer.accessNote} />
      </Touchable>
      <View style={styles.line}>
        <Button
          label={t('detail.openInMaps')}
          variant="outlined"
          disabled={!getCoordinates(customer)}
          onPress={() => openInMaps(customer)}
          style={styles.action}
        />
        <Button
          compact
          label={t('detail.deliver')}
          icon="scan-outline"
          onPress={() => startDelivery(stop.map(({ id }) => id))}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  card: { gap: spacing.xs, padding: spacing.sm },
  summary: { gap: spacing.xxs, minHeight: sizes.touchTarget },
  line: { flexDirection: 'row', gap: spacing.xs },
  title: { flex: 1 },
  action: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
}));
