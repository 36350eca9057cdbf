import { addCalendarDays, type DateRange } from '@constancia/domain';

/** Returns disjoint ranges, oldest first. Ranges that overlap or touch become one. */
export function mergeDateRanges(ranges: readonly DateRange[]): DateRange[] {
  const mergedRanges: DateRange[] = [];
  for (const { from, to } of [...ranges].sort((left, right) => (left.from < right.from ? -1 : 1))) {
    const previousRange = mergedRanges.at(-1);
    if (!previousRange || from > addCalendarDays(previousRange.to, 1))
      mergedRanges.push({ from, to });
    else if (to > previousRange.to) previousRange.to = to;
  }
  return mergedRanges;
}

/** Returns the parts of `range` that lie in none of `excludedRanges`, oldest first. */
export function subtractDateRanges(
  range: DateRange,
  excludedRanges: readonly DateRange[],
): DateRange[] {
  const remainingRanges: DateRange[] = [];
  let { from } = range;
  for (const excluded of mergeDateRanges(excludedRanges)) {
    if (excluded.to < from || excluded.from > range.to) continue;
    if (excluded.from > from)
      remainingRanges.push({ from, to: addCalendarDays(excluded.from, -1) });
    from = addCalendarDays(excluded.to, 1);
  }
  return from <= range.to ? [...remainingRanges, { from, to: range.to }] : remainingRanges;
}
