import type { DateRange } from '../model/primitives';
import { addCalendarDays } from './business-date';

export const DATE_RANGE_PRESETS = [
  'today',
  'yesterday',
  'tomorrow',
  'last7Days',
  'last30Days',
  'next7Days',
] as const;
export type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number];

/** The first and last day of each preset, counted from today. */
const PRESET_DAY_OFFSETS: Record<DateRangePreset, [number, number]> = {
  today: [0, 0],
  yesterday: [-1, -1],
  tomorrow: [1, 1],
  last7Days: [-6, 0],
  last30Days: [-29, 0],
  next7Days: [0, 6],
};

export function getPresetRange(preset: DateRangePreset, today: string): DateRange {
  const [fromOffset, toOffset] = PRESET_DAY_OFFSETS[preset];
  return { from: addCalendarDays(today, fromOffset), to: addCalendarDays(today, toOffset) };
}
