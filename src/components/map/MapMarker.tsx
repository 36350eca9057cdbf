import type { Coordinates } from '@constancia/domain';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { PinSymbol, POSITION_SYMBOL_SIZE, PositionSymbol } from '../../platform/map/MapSymbols';
import { computePinLayout } from '../../platform/map/pinLayout';
import type { MapPin } from '../../platform/views';
import { useTheme } from '../../theme/theme';
import type { MapProjection } from './mapProjection';

interface MapMarkerProps {
  pin: MapPin;
  projection: MapProjection;
  onPress?: (pinId: string) => void;
}

export function MapMarker({ pin, projection, onPress }: MapMarkerProps): ReactElement | null {
  const { opacity } = useTheme();
  const layout = computePinLayout(pin);
  const symbol = <PinSymbol layout={layout} color={pin.color} />;
  const { x, y } = projection.projectPoint(pin);
  const top = y - layout.size * layout.anchorY;
  // A clipped button would still take keyboard and screen-reader focus.
  if (x < 0 || x > projection.width || y < 0 || top + layout.size / 2 > projection.height) {
    return null;
  }

  const position = [styles.marker, { left: x - layout.size / 2, top }];
  if (!onPress) return <View style={[position, styles.passive]}>{symbol}</View>;
  return (
    <Pressable
      role="button"
      aria-label={pin.label}
      testID={`map-pin-${pin.id}`}
      onPress={() => onPress(pin.id)}
      style={({ pressed }) => [position, pressed && { opacity: opacity.pressed }]}
    >
      {symbol}
    </Pressable>
  );
}

export function PositionMarker({
  position,
  projection,
}: {
  position: Coordinates;
  projection: MapProjection;
}): ReactElement {
  const { x, y } = projection.projectPoint(position);
  const offset = POSITION_SYMBOL_SIZE / 2;
  return (
    <View style={[styles.marker, styles.passive, { left: x - offset, top: y - offset }]}>
      <PositionSymbol />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  passive: { pointerEvents: 'none' },
});
