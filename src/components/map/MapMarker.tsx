import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MapPin } from '../../platform/views';
import { useTheme } from '../../theme/theme';
import type { MapProjection } from './mapProjection';

const MARKER_SIZE = 44;
const PIN_PATH = 'M22 43C19 37 9 27.5 9 19a13 13 0 0 1 26 0c0 8.5-10 18-13 24Z';

export function MapMarker({
  pin,
  projection,
  onPress,
}: {
  pin: MapPin;
  projection: MapProjection;
  onPress?: (pinId: string) => void;
}): ReactElement | null {
  const { map, opacity } = useTheme();
  const { x, y } = projection.projectPoint(pin);
  // A clipped button would still take keyboard and screen-reader focus.
  if (x < 0 || x > projection.width || y < 0 || y > projection.height + MARKER_SIZE / 2)
    return null;

  const position = [styles.marker, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE }];
  const image = (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
      <Path
        d={PIN_PATH}
        fill={pin.color}
        stroke={map.pinOutline}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={22} cy={19} r={4.5} fill={map.pinOutline} />
    </Svg>
  );
  if (!onPress) return <View style={position}>{image}</View>;
  return (
    <Pressable
      role="button"
      aria-label={pin.label}
      onPress={() => onPress(pin.id)}
      style={({ pressed }) => [position, pressed && { opacity: opacity.pressed }]}
    >
      {image}
    </Pressable>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute' } });
