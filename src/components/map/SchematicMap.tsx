import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { MapViewProps } from '../../platform/views';
import { createThemedStyles } from '../../theme/theme';
import { IconButton } from '../IconButton';
import { GridLayer } from './GridLayer';
import { MapLayers } from './MapLayers';
import { MapMarker, PositionMarker } from './MapMarker';
import type { MapProjection, MapSize } from './mapProjection';
import { MapScaleBar } from './MapScaleBar';
import { useMapCamera } from './useMapCamera';

const ZOOM_STEP = 2;
// On a lower map, a column of buttons would cover the pins at its middle.
const MIN_COLUMN_MAP_HEIGHT = 340;

export interface SchematicMapProps extends MapViewProps {
  /** Draws react-native-svg elements beneath the zones. */
  BackgroundLayer?: ComponentType<{ projection: MapProjection }>;
}

/** Returns the SVG transform that shows content drawn in `source` as `target` would draw it. */
function buildTransform(source: MapProjection, target: MapProjection): string {
  const scale = source.metersPerPixel / target.metersPerPixel;
  const { x, y } = target.projectPoint(source.center);
  const offset = [x - (scale * source.width) / 2, y - (scale * source.height) / 2];
  return `translate(${offset.map((value) => value.toFixed(1)).join(' ')}) scale(${scale.toFixed(4)})`;
}

function MapCanvas({ size, ...props }: SchematicMapProps & { size: MapSize }): ReactElement {
  const { accessibilityLabel, pins = [], userPosition, onPinPress } = props;
  const { BackgroundLayer = GridLayer, zones, heatCells, radius, connector } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { liveProjection, committedProjection, gesture, applyZoom, resetCamera } = useMapCamera(
    props,
    size,
  );
  const canMove = Boolean(props.onBoundsChange ?? props.onViewportChange);
  const pinsInDrawOrder = [
    ...pins.filter(({ isHighlighted }) => !isHighlighted),
    ...pins.filter(({ isHighlighted }) => isHighlighted),
  ];
  const drawing = (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      collapsable={false}
    >
      <Svg width={size.width} height={size.height}>
        <G transform={buildTransform(committedProjection, liveProjection)}>
          <BackgroundLayer projection={committedProjection} />
          <MapLayers
            projection={committedProjection}
            zones={zones}
            heatCells={heatCells}
            radius={radius}
            connector={connector}
            userPosition={userPosition}
          />
        </G>
      </Svg>
    </View>
  );
  return (
    <>
      {canMove ? <GestureDetector gesture={gesture}>{drawing}</GestureDetector> : drawing}
      <MapScaleBar metersPerPixel={liveProjection.metersPerPixel} />
      {pinsInDrawOrder.map((pin) => (
        <MapMarker key={pin.id} pin={pin} projection={liveProjection} onPress={onPinPress} />
      ))}
      {userPosition && <PositionMarker position={userPosition} projection={liveProjection} />}
      {canMove && (
        <View style={[styles.controls, size.height < MIN_COLUMN_MAP_HEIGHT && styles.controlRow]}>
          <IconButton
            icon="add"
            accessibilityLabel={t('map.zoomIn')}
            onPress={() => applyZoom(ZOOM_STEP)}
          />
          <IconButton
            icon="remove"
            accessibilityLabel={t('map.zoomOut')}
            onPress={() => applyZoom(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="contract-outline"
            accessibilityLabel={t('map.reset')}
            onPress={resetCamera}
          />
        </View>
      )}
    </>
  );
}

/** A map that needs no tiles, no API key and no connection. */
export function SchematicMap(props: SchematicMapProps): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();

  return (
    <View style={styles.container} onLayout={handleLayout}>
      {size && <MapCanvas size={size} {...props} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ map, spacing }) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: map.block },
  controls: { position: 'absolute', right: spacing.xs, bottom: spacing.xs, gap: spacing.xxs },
  controlRow: { flexDirection: 'row' },
}));
