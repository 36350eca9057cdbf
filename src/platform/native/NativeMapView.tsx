import { listZoneParts, type Coordinates, type MapBounds, type Zone } from '@constancia/domain';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polygon, Polyline } from 'react-native-maps';
import type { LatLng, Region } from 'react-native-maps';
import { applyOpacity } from '../../theme/colors';
import { buildHeatLayers } from '../../theme/heatScale';
import { useTheme } from '../../theme/theme';
import { PinSymbol, PositionSymbol } from '../map/MapSymbols';
import { computePinLayout } from '../map/pinLayout';
import { useTargetBounds } from '../map/useTargetBounds';
import { createViewport } from '../map/viewport';
import type { MapPin, MapViewProps } from '../views';

// Circles have no gradient. They just cover their square cell, and are fainter because they overlap.
const HEAT_RADIUS_RATIO = Math.SQRT1_2;
const HEAT_OPACITY_RATIO = 0.7;
const DASH_PATTERN = [8, 6];
const MOVE_DURATION_MS = 300;
// The position is lowest, because a native marker takes the presses of those beneath it.
const MARKER_Z_INDEX = { position: 0, pin: 1, highlightedPin: 2 };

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

function ZonePolygons({ zone }: { zone: Zone }): ReactElement[] {
  const { colors } = useTheme();
  return listZoneParts(zone).map(([outerRing = [], ...holes], partIndex) => (
    <Polygon
      key={partIndex}
      coordinates={outerRing.map(convertToLatLng)}
      holes={holes.map((hole) => hole.map(convertToLatLng))}
      fillColor={applyOpacity(colors.accent, 0.07)}
      strokeColor={colors.accent}
      strokeWidth={2}
    />
  ));
}

function PinMarker({
  pin,
  onPress,
}: {
  pin: MapPin;
  onPress?: (pinId: string) => void;
}): ReactElement {
  const layout = computePinLayout(pin);
  return (
    <Marker
      // Android draws the symbol into a bitmap, which a change inside the SVG does not refresh.
      key={[pin.color, layout.shape, layout.caption, layout.size].join()}
      coordinate={convertToLatLng(pin)}
      // Google Maps reads anchor, and Apple Maps reads centerOffset.
      anchor={{ x: 0.5, y: layout.anchorY }}
      centerOffset={{ x: 0, y: layout.size * (0.5 - layout.anchorY) }}
      zIndex={pin.isHighlighted ? MARKER_Z_INDEX.highlightedPin : MARKER_Z_INDEX.pin}
      accessibilityLabel={pin.label}
      onPress={() => onPress?.(pin.id)}
    >
      <PinSymbol layout={layout} color={pin.color} />
    </Marker>
  );
}

/**
 * Apple Maps on iOS, and Google Maps on Android, where it crashes without an API key. Heat cells
 * are circles because the library's `Heatmap` needs Google Maps.
 */
export function NativeMapView({
  bounds,
  focusBounds,
  accessibilityLabel,
  zones = [],
  pins = [],
  userPosition,
  heatCells,
  radius,
  connector,
  onBoundsChange,
  onViewportChange,
  onPinPress,
}: MapViewProps): ReactElement {
  const { colors, tones, scheme } = useTheme();
  const canMove = Boolean(onBoundsChange ?? onViewportChange);
  const isStatic = !canMove && !onPinPress;

  const [width, setWidth] = useState(0);
  const mapRef = useRef<MapView>(null);
  const targetBounds = useTargetBounds(bounds, focusBounds);
  const appliedBoundsRef = useRef(targetBounds);
  useEffect(() => {
    // Google Maps throws when it fits a region before its first layout.
    if (width === 0 || appliedBoundsRef.current === targetBounds) return;
    appliedBoundsRef.current = targetBounds;
    mapRef.current?.animateToRegion(convertToRegion(targetBounds), MOVE_DURATION_MS);
  }, [targetBounds, width]);

  const [visibleBounds, setVisibleBounds] = useState(targetBounds);
  const reportViewport = useEffectEvent(() =>
    onViewportChange?.(createViewport(visibleBounds, width)),
  );
  useEffect(() => {
    if (width > 0) reportViewport();
  }, [visibleBounds, width]);

  function handleRegionChange(region: Region): void {
    const changedBounds = convertToBounds(region);
    setVisibleBounds(changedBounds);
    onBoundsChange?.(changedBounds);
  }

  return (
    <View
      style={[styles.container, isStatic && styles.static]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      accessible={isStatic}
      role={isStatic ? 'img' : undefined}
      aria-label={accessibilityLabel}
    >
      <MapView
        // Android reads userInterfaceStyle only when it creates the view.
        key={scheme}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={scheme}
        // Android would apply a region prop again on each return from another screen.
        initialRegion={convertToRegion(targetBounds)}
        scrollEnabled={canMove}
        zoomEnabled={canMove}
        zoomControlEnabled={canMove}
        showsScale={canMove}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        onRegionChangeComplete={handleRegionChange}
      >
        {zones.map((zone) => (
          <ZonePolygons key={zone.id} zone={zone} />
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
          <PinMarker key={pin.id} pin={pin} onPress={onPinPress} />
        ))}
        {userPosition && (
          <>
            <Circle
              center={convertToLatLng(userPosition)}
              radius={userPosition.accuracyM ?? 0}
              fillColor={applyOpacity(tones.info.solid, 0.12)}
              strokeColor={applyOpacity(tones.info.solid, 0)}
            />
            <Marker
              coordinate={convertToLatLng(userPosition)}
              anchor={{ x: 0.5, y: 0.5 }}
              zIndex={MARKER_Z_INDEX.position}
            >
              <PositionSymbol />
            </Marker>
          </>
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Touches go to the enclosing list or card.
  static: { pointerEvents: 'none' },
});
