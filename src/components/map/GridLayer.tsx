import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { computeScaleBarLengthM, type MapProjection } from './mapProjection';
import { MAX_SCALE_BAR_WIDTH } from './MapScaleBar';

/** Returns line offsets that reach one `length` past each edge, because a pan does not redraw. */
function listLineOffsets(origin: number, spacing: number, length: number): number[] {
  const firstOffset = ((origin + length) % spacing) - length;
  const lineCount = Math.ceil((3 * length) / spacing) + 1;
  return Array.from({ length: lineCount }, (_, index) => Math.round(firstOffset + index * spacing));
}

/** Squares with the side of the scale bar, which convey distance and movement without tiles. */
export function GridLayer({ projection }: { projection: MapProjection }): ReactElement {
  const { map } = useTheme();
  const { width, height, center, metersPerPixel } = projection;
  const spacing = computeScaleBarLengthM(metersPerPixel, MAX_SCALE_BAR_WIDTH) / metersPerPixel;
  // A nearby fixed origin keeps the lines on the same ground after a pan.
  const origin = projection.projectPoint({
    lat: Math.round(center.lat),
    lng: Math.round(center.lng),
  });
  const columns = listLineOffsets(origin.x, spacing, width).map(
    (x) => `M${x} ${-height}V${2 * height}`,
  );
  const rows = listLineOffsets(origin.y, spacing, height).map(
    (y) => `M${-width} ${y}H${2 * width}`,
  );
  return <Path d={[...columns, ...rows].join('')} stroke={map.street} strokeWidth={1} />;
}
