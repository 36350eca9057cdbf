import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from '../../../theme/theme';

const WIDTH = 390;
const HEIGHT = 124;
const ROUTE_PATH =
  'M-6 112C22 114 40 110 62 100S106 72 138 74S176 82 200 88S252 102 274 74S300 42 324 36S366 28 396 30';
/** The tip is at the origin. */
const PIN_PATH = 'M0 0C-4-6-12-12-12-21a12 12 0 0 1 24 0C12-12 4-6 0 0z';
const PINS = [
  { x: 62, y: 100, scale: 1.2, colorName: 'startPin' },
  { x: 200, y: 88, scale: 1, colorName: 'pin' },
  { x: 324, y: 36, scale: 0.85, colorName: 'pin' },
] as const;

/** Drawn behind its siblings, `bottom` points above its parent's lower edge. */
export function RouteArtwork({ bottom }: { bottom: number }): ReactElement {
  const { signIn: colors } = useTheme();
  return (
    <View aria-hidden style={[styles.artwork, { bottom }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={ROUTE_PATH} fill="none" stroke={colors.route} strokeWidth={10} opacity={0.14} />
        <Path d={ROUTE_PATH} fill="none" stroke={colors.route} strokeWidth={3} />
        {PINS.map(({ x, y, scale, colorName }) => (
          <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
            <Ellipse rx={11} ry={4.5} fill={colors[colorName]} opacity={0.3} />
            <Path
              d={PIN_PATH}
              fill={colors[colorName]}
              stroke={colors.text}
              strokeWidth={1.6}
              strokeLinejoin="round"
            />
            <Circle cy={-21} r={4.2} fill={colors.text} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { position: 'absolute', left: 0, right: 0, aspectRatio: WIDTH / HEIGHT },
});
