import {
  computeBounds,
  computeDistanceM,
  listPolygonPoints,
  METERS_PER_DEGREE_LATITUDE,
  type Coordinates,
  type MapBounds,
} from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { getBoundsCenter } from '../../../components/map/mapProjection';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { QueryFallback } from '../../../components/supervision/QueryFallback';
import { useRecordActivity } from '../../../store/ActivityContext';
import { usePlatform } from '../../../store/PlatformContext';
import { useProfile } from '../../../store/sessionHooks';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { buildReportQuery, useHeatMap, type DashboardScope } from '../hooks/useDashboardQueries';
import { HeatMapLegend } from './HeatMapLegend';

const MAP_MARGIN_M = 200;
const MIN_PAN_DISTANCE_M = 10;

/** The margin grows with the height, because a pin is drawn above its point. */
function computeHomeBounds(points: Coordinates[]): MapBounds {
  const { south, north } = computeBounds(points, 0);
  const heightM = (north - south) * METERS_PER_DEGREE_LATITUDE;
  return computeBounds(points, Math.max(MAP_MARGIN_M, heightM / 10));
}

export function HeatMapView({ scope }: { scope: DashboardScope }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { tones } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const recordActivity = useRecordActivity();
  const { MapView } = usePlatform();
  const zones = useProfile().zones.filter(({ id }) => id === (scope.zoneId ?? id));
  const [visibleBounds, setVisibleBounds] = useState<MapBounds | null>(null);
  const result = useHeatMap(scope, visibleBounds);
  const heatMap = result.data;
  const outOfZonePoints = heatMap?.outOfZonePoints ?? [];
  const bounds = computeHomeBounds([
    ...listPolygonPoints(zones),
    ...(result.overview?.outOfZonePoints ?? []),
  ]);
  const [focusBounds, setFocusBounds] = useState<MapBounds>();

  function showAllDeliveries(): void {
    setVisibleBounds(null);
    setFocusBounds({ ...(heatMap?.extent ?? bounds) });
  }

  function openPin(visitId: string): void {
    const point = outOfZonePoints.find((other) => other.visitId === visitId);
    if (point && point.count > 1) {
      navigation.navigate('OutOfZoneDeliveries', { ...buildReportQuery(scope), ...point.bounds });
    } else {
      navigation.navigate('ReviewDetail', { visitId });
    }
  }

  function handleBoundsChange(changedBounds: MapBounds): void {
    // A native map also reports a resize, as when the banner appears, which must not delay the lock.
    const distanceM = computeDistanceM(
      getBoundsCenter(visibleBounds ?? bounds),
      getBoundsCenter(changedBounds),
    );
    if (distanceM > MIN_PAN_DISTANCE_M) recordActivity();
    setVisibleBounds(changedBounds);
  }

  return (
    <>
      <ConnectionStatus result={result} />
      {!heatMap && result.error ? (
        <QueryFallback result={result} errorTitle={t('heatMap.loadFailed')} />
      ) : (
        <Card padded={false} style={styles.card}>
          <MapView
            accessibilityLabel={t('heatMap.description')}
            bounds={bounds}
            focusBounds={focusBounds}
            zones={zones}
            heatCells={heatMap}
            pins={outOfZonePoints.map(({ visitId, lat, lng, count }) => ({
              id: visitId,
              lat,
              lng,
              count,
              color: tones.danger.text,
              label: t('heatMap.outOfZonePin', { count }),
            }))}
            onBoundsChange={handleBoundsChange}
            onPinPress={openPin}
          />
          <HeatMapLegend heatMap={heatMap} onShowAll={showAllDeliveries} />
        </Card>
      )}
    </>
  );
}

const useStyles = createThemedStyles(() => ({ card: { flex: 1, minHeight: 280 } }));
