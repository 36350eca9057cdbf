import { computeBounds, listZoneParts } from '@constancia/domain';
import type { Coordinates, MapBounds, Zone } from '@constancia/domain';
import { useId } from 'react';
import type { ReactElement } from 'react';
import { Circle, Defs, G, Line, Path, RadialGradient, Rect, Stop, Text } from 'react-native-svg';
import type { MapViewProps } from '../../platform/views';
import { buildHeatLayers } from '../../theme/heatScale';
import type { HeatLayer } from '../../theme/heatScale';
import { estimateTextWidth } from '../../theme/textWidth';
import { useTheme } from '../../theme/theme';
import type { MapProjection, ScreenPoint } from './mapProjection';

// A radius above the cell size makes neighbouring cells blend.
const HEAT_RADIUS_RATIO = 1.15;
const MIN_HEAT_RADIUS = 16;
const MIN_SEGMENT_LENGTH = 1.5;

function HeatCircles({
  layer: { color, opacity, cells },
  cellSizeM,
  projection,
}: {
  layer: HeatLayer;
  cellSizeM: number;
  projection: MapProjection;
}): ReactElement {
  const gradientId = useId();
  const radius = Math.max(
    MIN_HEAT_RADIUS,
    (cellSizeM * HEAT_RADIUS_RATIO) / projection.metersPerPixel,
  );
  return (
    <G>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.2} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.6} stopColor={color} stopOpacity={opacity / 2} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {cells.map(projection.projectPoint).map(({ x, y }, index) => (
        <Circle
          key={index}
          testID="heat-cell"
          cx={x}
          cy={y}
          r={radius}
          fill={`url(#${gradientId})`}
        />
      ))}
    </G>
  );
}

/** Omits points that the screen cannot resolve, because a zone can have tens of thousands. */
function buildRingPath(ring: Coordinates[], { projectPoint }: MapProjection): string {
  const points: ScreenPoint[] = [];
  for (const point of ring.map(projectPoint)) {
    const previous = points.at(-1);
    if (!previous || Math.hypot(point.x - previous.x, point.y - previous.y) >= MIN_SEGMENT_LENGTH) {
      points.push(point);
    }
  }
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}

function ZoneShape({ zone, projection }: { zone: Zone; projection: MapProjection }): ReactElement {
  const { colors } = useTheme();
  const rings = listZoneParts(zone).flat();
  return (
    <Path
      testID="map-zone"
      d={rings.map((ring) => buildRingPath(ring, projection)).join('')}
      fillRule="evenodd"
      fill={colors.accent}
      fillOpacity={0.09}
      stroke={colors.accent}
      strokeWidth={1.75}
      strokeLinejoin="round"
    />
  );
}

const computeBoxArea = ({ south, west, north, east }: MapBounds): number =>
  (north - south) * (east - west);

/** Drawn on the zone's largest part, between its centre and its northern edge. */
function ZoneLabel({ zone, projection }: { zone: Zone; projection: MapProjection }): ReactElement {
  const { colors, typography, spacing } = useTheme();
  const { fontFamily, fontSize } = typography.badge;
  const { south, west, north, east } = listZoneParts(zone)
    .map(([outerRing = []]) => computeBounds(outerRing, 0))
    .reduce((largest, part) => (computeBoxArea(part) > computeBoxArea(largest) ? part : largest));
  const { x, y } = projection.projectPoint({
    lat: (south + 3 * north) / 4,
    lng: (west + east) / 2,
  });
  const width = estimateTextWidth(zone.name, fontSize) + spacing.xs;
  const height = spacing.md;
  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={colors.card}
        fillOpacity={0.85}
      />
      <Text
        x={x}
        y={y + fontSize * 0.35}
        textAnchor="middle"
        fill={colors.accent}
        fontFamily={fontFamily}
        fontSize={fontSize}
      >
        {zone.name}
      </Text>
    </G>
  );
}

type MapLayersProps = Pick<
  MapViewProps,
  'zones' | 'heatCells' | 'radius' | 'connector' | 'userPosition'
> & {
  projection: MapProjection;
};

export function MapLayers({
  projection,
  zones = [],
  heatCells,
  radius,
  connector,
  userPosition,
}: MapLayersProps): ReactElement {
  const { colors, tones } = useTheme();
  const { projectPoint, metersPerPixel } = projection;
  return (
    <G>
      {zones.map((zone) => (
        <ZoneShape key={zone.id} zone={zone} projection={projection} />
      ))}
      {heatCells &&
        buildHeatLayers(heatCells.cells).map((layer) => (
          <HeatCircles
            key={layer.color}
            layer={layer}
            cellSizeM={heatCells.cellSizeM}
            projection={projection}
          />
        ))}
      {zones.length > 1 &&
        zones.map((zone) => <ZoneLabel key={zone.id} zone={zone} projection={projection} />)}
      {radius && (
        <Circle
          cx={projectPoint(radius.center).x}
          cy={projectPoint(radius.center).y}
          r={radius.radiusM / metersPerPixel}
          fill={colors.accent}
          fillOpacity={0.1}
          stroke={colors.accent}
          strokeOpacity={0.5}
          strokeDasharray="4 4"
        />
      )}
      {connector && (
        <Line
          x1={projectPoint(connector.from).x}
          y1={projectPoint(connector.from).y}
          x2={projectPoint(connector.to).x}
          y2={projectPoint(connector.to).y}
          stroke={connector.color}
          strokeWidth={2}
          strokeDasharray="5 4"
        />
      )}
      {userPosition && (
        <Circle
          cx={projectPoint(userPosition).x}
          cy={projectPoint(userPosition).y}
          r={(userPosition.accuracyM ?? 0) / metersPerPixel}
          fill={tones.info.solid}
          fillOpacity={0.12}
        />
      )}
    </G>
  );
}
