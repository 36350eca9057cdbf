import { computeBounds, computeDistanceM, getCoordinates } from '@constancia/domain';
import type { Coordinates, MapBounds } from '@constancia/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useFormatter } from '../../../i18n/useFormatter';
import type { MapPin, MapViewport } from '../../../platform/views';
import type { LocalOrder } from '../../../services/orders/localOrder';
import { listStopPoints, type RouteStop } from '../../../services/orders/routeStops';
import { clusterStops, type StopCluster } from '../../../services/orders/stopClusters';
import { useLocationState } from '../../../store/captureHooks';
import { usePlatform } from '../../../store/PlatformContext';
import { useZones } from '../../../store/sessionHooks';
import { createThemedStyles, useTheme } from '../../../theme/theme';

const FOCUS_MARGIN_M = 70;
const CLUSTER_MARGIN_M = 15;
// Zooming cannot separate the stops of a smaller cluster.
const MIN_SEPARABLE_SIZE_M = 20;

type Stop = RouteStop<LocalOrder>;

interface StopMapProps {
  bounds: MapBounds;
  stops: Stop[];
  nextStop: Stop | undefined;
  selectedStop: Stop | undefined;
  onSelect: (stop: Stop | undefined) => void;
}

function computeDiagonalM(points: Coordinates[]): number {
  const { south, west, north, east } = computeBounds(points, 0);
  return computeDistanceM({ lat: south, lng: west }, { lat: north, lng: east });
}

/** Draws the zones, the courier's position and `stops`, clustered apart from `nextStop`. */
export function StopMap({
  bounds,
  stops,
  nextStop,
  selectedStop,
  onSelect,
}: StopMapProps): ReactElement {
  const { t } = useTranslation('orders');
  const { formatNumber } = useFormatter();
  const { MapView } = usePlatform();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const zones = useZones();
  const fix = useLocationState(({ latestFix }) => latestFix);
  const [viewport, setViewport] = useState<MapViewport>();
  const [focusBounds, setFocusBounds] = useState<MapBounds>();
  const zoomLevel = viewport ? Math.floor(viewport.zoom) : null;
  // React Compiler would rebuild the index on each pan.
  const listClusters = useMemo(
    () =>
      zoomLevel === null
        ? null
        : clusterStops(
            stops.filter((stop) => stop !== nextStop),
            zoomLevel,
          ),
    [stops, nextStop, zoomLevel],
  );
  const clusters = viewport && listClusters ? listClusters(viewport.bounds) : [];
  const nextPoint = nextStop && getCoordinates(nextStop[0].customer);

  function buildStopPin(stop: Stop, { lat, lng }: Coordinates): MapPin {
    const [{ id, customer, routeSequence }] = stop;
    const isNext = stop === nextStop;
    const isSelected = stop === selectedStop;
    return {
      id,
      lat,
      lng,
      color: isNext ? colors.accent : tones[isSelected ? 'info' : 'neutral'].text,
      text: routeSequence?.toString(),
      label: isNext ? `${t('map.nextStop')}: ${customer.address}` : customer.address,
      isHighlighted: isNext || isSelected,
    };
  }

  function buildClusterPin({
    id,
    lat,
    lng,
    stopCount: count,
    listStops,
  }: StopCluster<LocalOrder>): MapPin {
    const [onlyStop] = count === 1 ? listStops() : [];
    if (onlyStop) return buildStopPin(onlyStop, { lat, lng });
    const isSelected =
      selectedStop && selectedStop !== nextStop && listStops().includes(selectedStop);
    const label = t('map.cluster', { count, total: formatNumber(count) });
    return { id, lat, lng, count, label, color: tones[isSelected ? 'info' : 'neutral'].text };
  }

  /** Zooms into a cluster, or selects its stops in turn. */
  function handlePinPress(pinId: string): void {
    const members = clusters.find(({ id }) => id === pinId)?.listStops();
    if (!members) return onSelect(undefined);
    const points = listStopPoints(members);
    if (computeDiagonalM(points) >= MIN_SEPARABLE_SIZE_M)
      return setFocusBounds(computeBounds(points, CLUSTER_MARGIN_M));
    const selectedIndex = selectedStop ? members.indexOf(selectedStop) : -1;
    onSelect(members[(selectedIndex + 1) % members.length]);
  }

  const focusPoint = (point: Coordinates): void =>
    setFocusBounds(computeBounds([point], FOCUS_MARGIN_M));

  return (
    <>
      <MapView
        accessibilityLabel={t('map.label')}
        bounds={bounds}
        focusBounds={focusBounds}
        zones={zones}
        pins={[
          ...clusters.map(buildClusterPin),
          ...(nextPoint ? [buildStopPin(nextStop, nextPoint)] : []),
        ]}
        userPosition={fix}
        onViewportChange={setViewport}
        onPinPress={handlePinPress}
      />
      <View style={styles.buttons}>
        {nextPoint && (
          <IconButton
            icon="flag-outline"
            accessibilityLabel={t('map.showNextStop')}
            onPress={() => {
              onSelect(undefined);
              focusPoint(nextPoint);
            }}
          />
        )}
        <IconButton
          icon="locate-outline"
          accessibilityLabel={t('map.showPosition')}
          disabled={!fix}
          onPress={() => fix && focusPoint(fix)}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  buttons: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    flexDirection: 'row',
    gap: spacing.xxs,
  },
}));
