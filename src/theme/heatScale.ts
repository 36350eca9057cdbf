import type { HeatCell } from '@constancia/domain';
import { FIXED_COLORS } from './colors';

const [LOW_COLOR, MIDDLE_COLOR, HIGH_COLOR] = FIXED_COLORS.heat;

/** From the fewest deliveries to the most. */
const HEAT_LEVELS = [
  { color: LOW_COLOR, opacity: 0.6 },
  { color: '#FACC15', opacity: 0.62 },
  { color: MIDDLE_COLOR, opacity: 0.72 },
  { color: '#EF6C1A', opacity: 0.78 },
  { color: HIGH_COLOR, opacity: 0.88 },
] as const;

export interface HeatLayer {
  color: string;
  opacity: number;
  cells: HeatCell[];
}

/** Groups cells by their share of the highest count. The densest layer is last, so it is on top. */
export function buildHeatLayers(cells: HeatCell[]): HeatLayer[] {
  // The lower bound keeps a single delivery from being drawn as a hot spot.
  const maxCount = Math.max(HEAT_LEVELS.length, ...cells.map(({ count }) => count));
  // The square root keeps one dense building from flattening the rest of the map.
  const getLevelIndex = ({ count }: HeatCell): number =>
    Math.round(Math.sqrt((count - 1) / (maxCount - 1)) * (HEAT_LEVELS.length - 1));
  return HEAT_LEVELS.map((level, levelIndex) => ({
    ...level,
    cells: cells.filter((cell) => getLevelIndex(cell) === levelIndex),
  }));
}
