import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { useStore } from 'zustand';
import type { MapProjection, ScreenPoint } from '../../src/components/map/mapProjection';
import { SchematicMap } from '../../src/components/map/SchematicMap';
import type { MapViewProps } from '../../src/platform/views';
import { useTheme } from '../../src/theme/theme';
import {
  BLOCK_SIZE_M,
  convertToCoordinates,
  convertToGridPoint,
  getStreet,
  isParkBlock,
  type GridPoint,
} from '../seed/street-grid';
import { deviceSettings } from './deviceSettings';

const AXES = ['row', 'column'] as const;
// Detail appears as the size of a block on the screen reaches these values.
const MIN_BLOCK_PIXELS = { avenues: 2, streets: 7, centralName: 26, streetNames: 48 };
const LABEL_FONT_SIZE = 9;
const LABEL_INSET = 62;

function listIntegers(from: number, to: number): number[] {
  const first = Math.floor(from);
  return Array.from({ length: Math.ceil(to) - first + 1 }, (_, index) => first + index);
}

function createGridPoint(axis: keyof GridPoint, index: number, offset: number): GridPoint {
  return axis === 'row' ? { row: index, column: offset } : { column: index, row: offset };
}

function StreetLayer({ projection }: { projection: MapProjection }): ReactElement | null {
  const { map: colors, fonts } = useTheme();
  const { width, height } = projection;
  const blockPixels = BLOCK_SIZE_M / projection.metersPerPixel;
  if (blockPixels < MIN_BLOCK_PIXELS.avenues) return null;

  const center = convertToGridPoint(projection.center);
  // Reaches past the edges, because a pan moves this layer without redrawing it.
  const reach = (1.5 * Math.max(width, height)) / blockPixels;
  const listIndexes = (axis: keyof GridPoint): number[] =>
    listIntegers(center[axis] - reach, center[axis] + reach);
  const buildPath = (points: GridPoint[]): string =>
    `M${points
      .map((point) => {
        const { x, y } = projection.projectPoint(convertToCoordinates(point));
        return `${x.toFixed(1)} ${y.toFixed(1)}`;
      })
      .join('L')}`;

  const streets = AXES.flatMap((axis) => {
    const middle = axis === 'row' ? center.column : center.row;
    return listIndexes(axis).map((index) => ({
      ...getStreet(axis, index),
      axis,
      index,
      path: buildPath(
        [-reach, reach].map((offset) => createGridPoint(axis, index, middle + offset)),
      ),
    }));
  });
  const joinStreetPaths = (isAvenue: boolean): string =>
    streets.map((street) => (street.isAvenue === isAvenue ? street.path : '')).join('');

  const buildParkPath = (): string =>
    listIndexes('row')
      .flatMap((row) => listIndexes('column').map((column) => ({ column, row })))
      .filter(isParkBlock)
      .map(({ column, row }) =>
        buildPath([
          { column, row },
          { column: column + 1, row },
          { column: column + 1, row: row + 1 },
          { column, row: row + 1 },
        ]),
      )
      .join('');

  // Names keep away from the centre, where the pin is: rows at the left, columns at the top right.
  function renderName({
    name,
    axis,
    index,
    isAvenue,
  }: (typeof streets)[number]): ReactElement | null {
    const isCentral = axis === 'row' && index === Math.round(center.row);
    const detail = isAvenue ? 'streets' : isCentral ? 'centralName' : 'streetNames';
    if (blockPixels < MIN_BLOCK_PIXELS[detail]) return null;
    const projectOffset = (offset: number): ScreenPoint =>
      projection.projectPoint(convertToCoordinates(createGridPoint(axis, index, offset)));
    const [start, next] = [projectOffset(0), projectOffset(1)];
    const screenAxis = axis === 'row' ? 'x' : 'y';
    const { x, y } = projectOffset(
      (LABEL_INSET - start[screenAxis]) / (next[screenAxis] - start[screenAxis]),
    );
    const isVisible =
      axis === 'row' ? y > 18 && y < height - 34 : x > width * 0.6 && x < width - 18;
    if (!isVisible) return null;
    const angle = (Math.atan2(next.y - start.y, next.x - start.x) * 180) / Math.PI;
    return (
      <Text key={`${axis}${index}`} transform={`translate(${x} ${y}) rotate(${angle})`} y={3}>
        {name}
      </Text>
    );
  }

  return (
    <G>
      {blockPixels >= MIN_BLOCK_PIXELS.streets && (
        <>
          <Path d={buildParkPath()} fill={colors.park} />
          <Path
            d={joinStreetPaths(false)}
            stroke={colors.street}
            strokeWidth={blockPixels * 0.16}
          />
        </>
      )}
      <Path d={joinStreetPaths(true)} stroke={colors.avenue} strokeWidth={1 + blockPixels * 0.24} />
      <G
        fill={colors.label}
        fontFamily={fonts.semibold}
        fontSize={LABEL_FONT_SIZE}
        textAnchor="middle"
      >
        {streets.map(renderName)}
      </G>
    </G>
  );
}

/** The map stand-in: the app's schematic map over the street grid of the seed's addresses. */
export function StreetMap(props: MapViewProps): ReactElement {
  const hasStreetMap = useStore(deviceSettings, (settings) => settings.hasStreetMap);
  return <SchematicMap {...props} BackgroundLayer={hasStreetMap ? StreetLayer : undefined} />;
}
