import type { HeatCell } from '@constancia/domain';
import { FIXED_COLORS } from './colors';

const [LOW_COLOR, MIDDLE_COLOR, HIGH_COLOR] = FIXED_COLORS.heat;

/** From the fewest deliveries to the most. */
export const HEAT_LEVELS = [
  { color: LOW_COLOR, opacity: 0.7 },
  { color: '#FACC15', opacity: 0.7 },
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
  return HEAT_LEVELS.map((level, levelIndex) => ({
    ...level,
    cells: cells.filter(
      ({ count }) => Math.ceil((count * HEAT_LEVELS.length) / maxCount) === levelIndex + 1,
    ),
  }));
}
