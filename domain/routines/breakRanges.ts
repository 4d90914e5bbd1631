import { addDays, MAX_DATE, MIN_DATE, type DateRange, type LocalDate } from '../dates/localDate';
import type { Break } from '../records/types';
import { compareStrings } from '../text/text';

const ALL_DATES: DateRange = { start: MIN_DATE, end: MAX_DATE };

/** An open end is `MAX_DATE`. */
export function getBreakRange({ start_date, end_date }: Break): DateRange {
  return { start: start_date, end: end_date ?? MAX_DATE };
}

/** The parts of `range` outside `exclusions`, which ascend by `start` and may overlap. */
export function subtractRanges(range: DateRange, exclusions: readonly DateRange[]): DateRange[] {
  const parts: DateRange[] = [];
  let { start } = range;
  for (const exclusion of exclusions) {
    if (exclusion.start > range.end) break;
    if (exclusion.end < start) continue;
    if (exclusion.start > start) parts.push({ start, end: addDays(exclusion.start, -1) });
    if (exclusion.end >= range.end) return parts;
    start = addDays(exclusion.end, 1);
  }
  return [...parts, { start, end: range.end }];
}

function sortByStart(ranges: DateRange[]): DateRange[] {
  return ranges.sort((left, right) => compareStrings(left.start, right.start));
}

/** The union of `breaks` without `checkDates`, as ascending, disjoint ranges. */
export function listBreakRanges(
  breaks: readonly Break[],
  checkDates: readonly LocalDate[],
): DateRange[] {
  if (breaks.length === 0) return [];
  const uncoveredRanges = subtractRanges(ALL_DATES, sortByStart(breaks.map(getBreakRange)));
  const checkedRanges = checkDates.map((date) => ({ start: date, end: date }));
  return subtractRanges(ALL_DATES, sortByStart([...uncoveredRanges, ...checkedRanges]));
}
