import { computeBounds, listPolygonPoints } from '@constancia/domain';
import type { Coordinates, MapBounds } from '@constancia/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { CompactTextScope } from '../../../components/Typography';
import { useFormatter } from '../../../i18n/useFormatter';
import { findNextStop, isDeliverable } from '../../../services/orders/nextStop';
import { groupIntoStops, listStopPoints } from '../../../services/orders/routeStops';
import { useLocationState } from '../../../store/captureHooks';
import { useZones } from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';
import type { RouteView } from '../hooks/useRouteView';
import { DownloadNotice } from './DownloadNotice';
import { MapStopCard } from './MapStopCard';
import { RouteControls } from './RouteControls';
import { StopMap } from './StopMap';

const ROUTE_MARGIN_M = 80;

/** Fits `points` again only when `key` changes or a point is added, so a delivery moves nothing. */
function useHomeBounds(points: Coordinates[], key: string): MapBounds | null {
  const zones = useZones();
  const [fitted, setFitted] = useState({ key, points });
  if (fitted.key !== key || points.length > fitted.points.length) setFitted({ key, points });
  const fittedPoints = fitted.points.length > 0 ? fitted.points : listPolygonPoints(zones);
  return fittedPoints.length > 0 ? computeBounds(fittedPoints, ROUTE_MARGIN_M) : null;
}

export function RouteMap({ view }: { view: RouteView }): ReactElement {
  const { orders, sort, lastVisitedOrder } = view;
  const { t } = useTranslation('orders');
  const { today, formatNumber } = useFormatter();
  const styles = useStyles();
  const isLocationBlocked = useLocationState(
    ({ access }) => access !== null && access !== 'granted',
  );
  const [selectedOrderId, setSelectedOrderId] = useState<string>();
  // React Compiler would group the stops again on each selection.
  const stops = useMemo(() => groupIntoStops(orders.filter(isDeliverable)), [orders]);
  const points = listStopPoints(stops);
  const bounds = useHomeBounds(
    points,
    JSON.stringify([today, view.filter, view.searchInput, view.isSkippedOnly]),
  );

  const findStop = (orderId: string | undefined): (typeof stops)[number] | undefined =>
    orderId === undefined ? undefined : stops.find((stop) => stop.some(({ id }) => id === orderId));
  const nextStop =
    sort === 'route' ? findStop(findNextStop(orders, lastVisitedOrder)?.id) : stops[0];
  const selectedStop = findStop(selectedOrderId) ?? nextStop;
  const formatCount = (key: 'remaining' | 'unpositioned', count: number): string =>
    t(`map.${key}`, { count, total: formatNumber(count) });

  return (
    <ScrollView
      testID="route-map"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <CompactTextScope>
        <DownloadNotice />
        <RouteControls view={view} isCompact />
        <Card padded={false} style={styles.map}>
          {bounds && (
            <StopMap
              bounds={bounds}
              stops={stops}
              nextStop={nextStop}
              selectedStop={selectedStop}
              onSelect={(stop) => setSelectedOrderId(stop?.[0].id)}
            />
          )}
          <View style={styles.badges}>
            {stops.length > 0 && (
              <Badge label={formatCount('remaining', stops.length)} style={styles.count} />
            )}
            {points.length < stops.length && (
              <Badge
                tone="warning"
                label={formatCount('unpositioned', stops.length - points.length)}
              />
            )}
            {isLocationBlocked && <Badge tone="warning" label={t('map.noPosition')} />}
          </View>
        </Card>
        {selectedStop ? (
          <MapStopCard stop={selectedStop} isNext={selectedStop === nextStop} />
        ) : (
          <Notice
            tone="neutral"
            icon="checkmark-done-outline"
            title={t('map.emptyTitle')}
            message={t('map.emptyMessage')}
          />
        )}
      </CompactTextScope>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  content: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  map: { flex: 1, minHeight: 170 },
  badges: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    right: 2 * sizes.touchTarget + spacing.lg,
    gap: spacing.xxs,
    pointerEvents: 'none',
  },
  count: { backgroundColor: colors.card },
}));
