import {
  computeBounds,
  computeDistanceM,
  listPolygonPoints,
  type MapBounds,
} from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { getBoundsCenter } from '../../../components/map/mapProjection';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { QueryFallback } from '../../../components/supervision/QueryFallback';
import { useRecordActivity } from '../../../store/ActivityContext';
import { usePlatform } from '../../../store/PlatformContext';
import { useProfile } from '../../../store/sessionHooks';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { useHeatMap, type DashboardScope } from '../hooks/useDashboardQueries';
import { HeatMapLegend } from './HeatMapLegend';

const MAP_MARGIN_M = 200;
const MIN_PAN_DISTANCE_M = 10;

export function HeatMapView({ scope }: { scope: DashboardScope }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { tones } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const recordActivity = useRecordActivity();
  const { MapView } = usePlatform();
  const allZones = useProfile().zones;
  const zones = useMemo(
    () => allZones.filter(({ id }) => id === (scope.zoneId ?? id)),
    [allZones, scope.zoneId],
  );
  const [visibleBounds, setVisibleBounds] = useState<MapBounds | null>(null);
  const result = useHeatMap(scope, visibleBounds);
  const heatMap = result.data;
  const outOfZonePoints = heatMap?.outOfZonePoints ?? [];

  // Fitted once to the first result, so that a live update never moves the map.
  const [fittedBounds, setFittedBounds] = useState<MapBounds | null>(null);
  const bounds =
    fittedBounds ?? computeBounds([...listPolygonPoints(zones), ...outOfZonePoints], MAP_MARGIN_M);
  if (heatMap && !fittedBounds) setFittedBounds(bounds);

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
            zones={zones}
            heatCells={heatMap}
            pins={outOfZonePoints.map(({ visitId, ...point }) => ({
              ...point,
              id: visitId,
              color: tones.danger.text,
              label: t('heatMap.outOfZonePin'),
            }))}
            onBoundsChange={handleBoundsChange}
            onPinPress={(visitId) => navigation.navigate('ReviewDetail', { visitId })}
          />
          <HeatMapLegend heatMap={heatMap} />
        </Card>
      )}
    </>
  );
}

const useStyles = createThemedStyles(() => ({ card: { flex: 1, minHeight: 280 } }));
