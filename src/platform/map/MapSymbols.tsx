import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { FIXED_COLORS, TONES } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import type { PinLayout } from './pinLayout';

export const POSITION_SYMBOL_SIZE = 32;

// Each path has its origin at the pin's coordinates.
const DROP_PATH = 'M0-1C-3-7-13-16.5-13-25a13 13 0 0 1 26 0c0 8.5-10 18-13 24Z';
const CONTENT_CENTER_Y = { drop: -25, tag: -20, disc: 0 };
const HALO_WIDTH = 5;
// White and near-black text have equal contrast on a fill of this relative luminance.
const LIGHT_FILL_LUMINANCE = 0.2;

function buildBodyPath({ shape, bodyWidth }: PinLayout): string {
  const radius = bodyWidth / 2;
  if (shape === 'drop') return DROP_PATH;
  if (shape === 'disc') {
    const arc = `a${radius} ${radius} 0 0 0`;
    return `M${-radius} 0${arc} ${bodyWidth} 0${arc} ${-bodyWidth} 0Z`;
  }
  const edgeX = radius - 8;
  return `M0-1L-5-8H${-edgeX}a8 8 0 0 1-8-8v-8a8 8 0 0 1 8-8H${edgeX}a8 8 0 0 1 8 8v8a8 8 0 0 1-8 8H5Z`;
}

/** Returns the text colour with the higher contrast on the `#RRGGBB` colour `fill`. */
export function selectCaptionColor(fill: string): string {
  const luminance = [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(fill.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * channel ** 2.2;
  }, 0);
  return luminance > LIGHT_FILL_LUMINANCE ? FIXED_COLORS.scanner.onText : FIXED_COLORS.scanner.text;
}

export function PinSymbol({ layout, color }: { layout: PinLayout; color: string }): ReactElement {
  const { map, fonts, typography } = useTheme();
  const { shape, caption, bodyWidth, scale, size, anchorY } = layout;
  const { fontSize } = typography.caption;
  const extent = size / scale;
  return (
    // Android sizes a marker's bitmap from this view, so it must not be flattened.
    <View collapsable={false} style={{ width: size, height: size }}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-extent / 2} ${-extent * anchorY} ${extent} ${extent}`}
      >
        {shape === 'disc' && (
          <Circle r={bodyWidth / 2 + HALO_WIDTH} fill={color} fillOpacity={0.22} />
        )}
        <Path
          d={buildBodyPath(layout)}
          fill={color}
          stroke={map.pinOutline}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {shape === 'drop' ? (
          <Circle cy={CONTENT_CENTER_Y.drop} r={4.5} fill={map.pinOutline} />
        ) : (
          <Text
            y={CONTENT_CENTER_Y[shape] + fontSize * 0.36}
            textAnchor="middle"
            fill={selectCaptionColor(color)}
            fontFamily={fonts.bold}
            fontSize={fontSize}
          >
            {caption}
          </Text>
        )}
      </Svg>
    </View>
  );
}

export function PositionSymbol(): ReactElement {
  const size = POSITION_SYMBOL_SIZE;
  const color = TONES.light.info.solid;
  return (
    <View collapsable={false} testID="map-user-position" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <Circle r={size / 2} fill={color} fillOpacity={0.22} />
        <Circle r={8} fill={color} stroke={FIXED_COLORS.scanner.text} strokeWidth={3} />
      </Svg>
    </View>
  );
}
