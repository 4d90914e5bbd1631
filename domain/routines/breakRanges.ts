import { findPartitionPoint } from '../collections';
import {
  addDays,
  countDaysBetween,
  MAX_DATE,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import type { Break } from '../records/types';
import { compareStrings } from '../text/text';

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

/** The union of `breaks`, as ascending ranges that neither overlap nor touch. */
function uniteBreaks(breaks: readonly Break[]): DateRange[] {
  const ranges = breaks.map(getBreakRange);
  const union: DateRange[] = [];
  for (const range of ranges.sort((left, right) => compareStrings(left.start, right.start))) {
    const last = union.at(-1);
    if (!last || countDaysBetween(last.end, range.start) > 1) union.push(range);
    else if (range.end > last.end) last.end = range.end;
  }
  return union;
}

/** The union of `breaks` without `checkDates`, as ascending, disjoint ranges. */
export function listBreakRanges(
  breaks: readonly Break[],
  checkDates: readonly LocalDate[],
): DateRange[] {
  return uniteBreaks(breaks).flatMap((range) => {
    const startIndex = findPartitionPoint(checkDates, (date) => date < range.start);
    const endIndex = findPartitionPoint(checkDates, (date) => date <= range.end);
    if (startIndex === endIndex) return range;
    const checkedDates = checkDates.slice(startIndex, endIndex);
    return subtractRanges(
      range,
      checkedDates.map((date) => ({ start: date, end: date })),
    );
  });
}
