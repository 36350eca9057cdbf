import type { Coordinates, MapBounds } from '@constancia/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polygon, Polyline } from 'react-native-maps';
import type { LatLng, Region } from 'react-native-maps';
import { applyOpacity } from '../../theme/colors';
import { buildHeatLayers } from '../../theme/heatScale';
import { useTheme } from '../../theme/theme';
import type { MapViewProps } from '../views';

// Circles have no gradient. They just cover their square cell, and are fainter because they overlap.
const HEAT_RADIUS_RATIO = Math.SQRT1_2;
const HEAT_OPACITY_RATIO = 0.7;
const DASH_PATTERN = [8, 6];

const convertToLatLng = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });

function convertToRegion({ south, west, north, east }: MapBounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function convertToBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): MapBounds {
  return {
    south: Math.max(-90, latitude - latitudeDelta / 2),
    west: Math.max(-180, longitude - Math.abs(longitudeDelta) / 2),
    north: Math.min(90, latitude + latitudeDelta / 2),
    east: Math.min(180, longitude + Math.abs(longitudeDelta) / 2),
  };
}

/**
 * Apple Maps on iOS, and Google Maps on Android, where it crashes without an API key. Heat cells
 * are circles because the library's `Heatmap` needs Google Maps.
 */
export function NativeMapView({
  bounds,
  accessibilityLabel,
  zones = [],
  pins = [],
  heatCells,
  radius,
  connector,
  onBoundsChange,
  onPinPress,
}: MapViewProps): ReactElement {
  const { colors, scheme } = useTheme();
  const canMove = onBoundsChange !== undefined;
  const isStatic = !canMove && !onPinPress;
  const region = convertToRegion(bounds);
  return (
    <View
      style={[styles.container, isStatic && styles.static]}
      accessible={isStatic}
      role={isStatic ? 'img' : undefined}
      aria-label={accessibilityLabel}
    >
      <MapView
        // Android reads userInterfaceStyle only when it creates the view.
        key={scheme}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={scheme}
        initialRegion={region}
        // Both platforms apply region only when its values change, so it does not undo a gesture.
        region={region}
        scrollEnabled={canMove}
        zoomEnabled={canMove}
        zoomControlEnabled={canMove}
        showsScale={canMove}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        onRegionChangeComplete={(visibleRegion) => onBoundsChange?.(convertToBounds(visibleRegion))}
      >
        {zones.map(({ id, polygon }) => (
          <Polygon
            key={id}
            coordinates={polygon.map(([latitude, longitude]) => ({ latitude, longitude }))}
            fillColor={applyOpacity(colors.accent, 0.07)}
            strokeColor={colors.accent}
            strokeWidth={2}
          />
        ))}
        {heatCells &&
          buildHeatLayers(heatCells.cells).flatMap(({ color, opacity, cells }, layerIndex) =>
            cells.map((cell) => (
              <Circle
                key={`${color},${cell.lat},${cell.lng}`}
                center={convertToLatLng(cell)}
                radius={heatCells.cellSizeM * HEAT_RADIUS_RATIO}
                fillColor={applyOpacity(color, opacity * HEAT_OPACITY_RATIO)}
                strokeColor={applyOpacity(color, 0)}
                zIndex={layerIndex + 1}
              />
            )),
          )}
        {radius && (
          <Circle
            center={convertToLatLng(radius.center)}
            radius={radius.radiusM}
            fillColor={applyOpacity(colors.accent, 0.1)}
            strokeColor={applyOpacity(colors.accent, 0.5)}
            lineDashPattern={DASH_PATTERN}
          />
        )}
        {connector && (
          <Polyline
            coordinates={[connector.from, connector.to].map(convertToLatLng)}
            strokeColor={connector.color}
            strokeWidth={2}
            // Android draws dots instead of dashes with the default round cap.
            lineCap="butt"
            lineDashPattern={DASH_PATTERN}
          />
        )}
        {pins.map((pin) => (
          <Marker
            key={`${pin.id},${pin.color}`}
            coordinate={convertToLatLng(pin)}
            pinColor={pin.color}
            accessibilityLabel={pin.label}
            onPress={() => onPinPress?.(pin.id)}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Touches go to the enclosing list or card.
  static: { pointerEvents: 'none' },
});
