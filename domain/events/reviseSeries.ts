import {
  applyOverride,
  copyProperties,
  isOverride,
  setCancelled,
  resetProperties,
  setOriginalDate,
  setOverrideValues,
  setStartDate,
  type EventProperty,
  type EventValues,
  type Override,
} from './overrides';
import {
  continueSchedule,
  findScheduleSlot,
  hasSchedule,
  type Schedule,
  type Slot,
} from './schedule';
import {
  findPart,
  findSlot,
  getBaseEvent,
  getRange,
  resolveSeries,
  type Series,
  type SeriesPart,
} from './series';
import { sumBy } from '../collections';
import { addDays, countDaysBetween, getEarliestDate } from '../dates/localDate';
import { EVENT_PROPERTIES } from '../records/schemas/event';
import type { CalendarEvent } from '../records/types';
import { countOccurrences } from '../recurrence/expand';
import { moveRecurrence, type SeriesMove } from '../recurrence/move';
import { getRuleEnd, NO_END, setRuleEnd, type RuleEnd } from '../recurrence/rule';

// These functions revise the root and the ranges of a series from the slot `from` on. Each returns
// a series without exceptions, which the caller places in it afterwards.

/** The rows that a revision changes: the root or a range at `from`, and the ranges after it. */
function listRevisedRows(series: Series, from: Slot): [CalendarEvent, ...Override[]] {
  const { root, ranges, parts } = series;
  if (from.originalDate === parts[0]?.firstSlot.originalDate) return [root, ...ranges];
  const laterRanges = ranges.filter((range) => range.original_date > from.originalDate);
  return [setCancelled(getRange(series, from), false), ...laterRanges];
}

/** `series` with `rows` in place of those that `listRevisedRows` returns. */
function replaceRevisedRows(series: Series, from: Slot, rows: readonly CalendarEvent[]): Series {
  const root = rows.find((row) => row.series_id === null);
  const ranges = rows.filter(isOverride);
  if (root) return resolveSeries(root, ranges);
  const earlierRanges = series.ranges.filter((range) => range.original_date < from.originalDate);
  return resolveSeries(series.root, [...earlierRanges, ...ranges]);
}

function setSchedule<Event extends CalendarEvent>(row: Event, schedule: Schedule): Event {
  const { date, rrule, original_schedule } = schedule;
  return { ...setStartDate(row, date), rrule, original_schedule };
}

export function setSeriesValues(
  series: Series,
  from: Slot,
  values: EventValues,
  properties: readonly EventProperty[],
): Series {
  if (properties.length === 0) return resolveSeries(series.root, series.ranges);

  function setOwnValues(row: CalendarEvent): CalendarEvent {
    if (!isOverride(row)) return copyProperties(row, values, properties);
    const originalDate = addDays(row.original_date, -1);
    const base = getBaseEvent(series, { date: row.date, originalDate });
    return setOverrideValues(
      row,
      base,
      copyProperties(applyOverride(base, row), values, properties),
    );
  }

  const [firstRow, ...laterRanges] = listRevisedRows(series, from);
  return replaceRevisedRows(series, from, [
    setOwnValues(firstRow),
    ...laterRanges.map((range) =>
      range.cancelled ? range : resetProperties(range, values, properties),
    ),
  ]);
}

/** Every slot keeps its original date. Returns null if a rule cannot follow `move`. */
export function moveSeries(series: Series, from: Slot, move: SeriesMove): Series | null {
  function moveRow(row: CalendarEvent): CalendarEvent | null {
    if (!hasSchedule(row) || row.cancelled) return row;
    const moved = moveRecurrence(row, move);
    const original_schedule = row.original_schedule ?? {
      date: row.date,
      rrule: setRuleEnd(row.rrule, NO_END),
      day_offset: 0,
    };
    return moved && setSchedule(row, { ...moved, original_schedule });
  }

  const part = findPart(series, from.originalDate);
  if (!part) return null;
  const [firstRow, ...laterRanges] = listRevisedRows(series, from);
  const schedule = continueSchedule(part.scheduleRow, from);
  const rows = [setSchedule(firstRow, schedule), ...laterRanges].map(moveRow);
  return rows.every((row) => row !== null) ? replaceRevisedRows(series, from, rows) : null;
}

/** Blanks the cancelled ones of `ranges`. Deleting one would take another device's edit with it. */
function clearCancellations({ root }: Series, ranges: readonly Override[]): Override[] {
  const blankFields = { rrule: null, original_schedule: null, cancelled: false, sequence: 0 };
  return ranges.map((range) =>
    range.cancelled ? { ...resetProperties(range, root, EVENT_PROPERTIES), ...blankFields } : range,
  );
}

/**
 * Replaces the dates with those of the endless `rrule` from `start`. The offset between the date
 * and the original date of `targetSlot` carries on, because the new pattern passes through its part.
 * An occurrence of that part which moves as the target does therefore keeps its identity.
 */
export function setSeriesPattern(
  series: Series,
  from: Slot,
  targetSlot: Slot,
  { date: start, rrule }: Pick<Schedule, 'date' | 'rrule'>,
): Series {
  const [firstRow, ...laterRanges] = listRevisedRows(series, from);
  // A range covers no original date before its own.
  const day_offset = isOverride(firstRow)
    ? countDaysBetween(getEarliestDate(start, from.date), from.originalDate)
    : countDaysBetween(targetSlot.date, targetSlot.originalDate);
  const original_schedule = day_offset === 0 ? null : { date: start, rrule, day_offset };

  function removeSchedule(range: Override): Override {
    const date = findSlot(series, 'originalDate', range.original_date)?.date;
    const row = { ...range, rrule: null, original_schedule: null };
    return setOriginalDate(
      setStartDate(row, range.inherited?.date ?? range.date),
      date ? addDays(date, day_offset) : range.original_date,
    );
  }

  return replaceRevisedRows(series, from, [
    setSchedule(firstRow, { date: start, rrule, original_schedule }),
    ...clearCancellations(series, laterRanges).map(removeSchedule),
  ]);
}

function countSlots(parts: readonly SeriesPart[]): number {
  return sumBy(parts, ({ schedule }) => countOccurrences(schedule.rrule, schedule.date));
}

/** The end of the whole series. As in RFC 5545, a count includes cancelled occurrences. */
export function getSeriesEnd({ parts }: Series): RuleEnd {
  const lastPart = parts.at(-1);
  if (!lastPart) return NO_END;
  const isCounted = getRuleEnd(lastPart.scheduleRow.rrule).count !== null;
  return isCounted
    ? { until: null, count: countSlots(parts) }
    : getRuleEnd(lastPart.schedule.rrule);
}

/** `series` without cancelled ranges, and without any end that leaves a gap before a part. */
function removeEarlyEnds(series: Series): Series {
  const ranges = clearCancellations(series, series.ranges);
  const { parts } = resolveSeries(series.root, ranges);
  function removeEarlyEnd<Event extends CalendarEvent>(row: Event): Event {
    const index = parts.findLastIndex(({ scheduleRow }) => scheduleRow.id === row.id);
    const nextDate = parts[index + 1]?.row.original_date;
    if (index < 0 || !nextDate || !hasSchedule(row)) return row;
    const reachesNextPart = findScheduleSlot(row, 'originalDate', nextDate) !== null;
    return reachesNextPart ? row : { ...row, rrule: setRuleEnd(row.rrule, NO_END) };
  }
  return resolveSeries(removeEarlyEnd(series.root), ranges.map(removeEarlyEnd));
}

/** Lengthens or shortens the whole series. Ranges that start after `end` are removed. */
export function setSeriesEnd(series: Series, { until, count }: RuleEnd): Series {
  const { root, ranges, parts } = removeEarlyEnds(series);
  const isReached = ({ schedule }: SeriesPart, index: number) =>
    index === 0 ||
    ((until === null || schedule.date <= until) &&
      (count === null || countSlots(parts.slice(0, index)) < count));
  const lastPart = parts.findLast(isReached);
  if (!lastPart) return series;

  const { scheduleRow, firstSlot } = lastPart;
  const scheduleIndex = parts.findIndex((part) => part.scheduleRow === scheduleRow);
  const remainingCount = count && count - countSlots(parts.slice(0, scheduleIndex));
  const rrule = setRuleEnd(scheduleRow.rrule, { until, count: remainingCount });
  const setRule = <Event extends CalendarEvent>(row: Event) =>
    row.id === scheduleRow.id ? { ...row, rrule } : row;
  const isKept = (range: Override) =>
    range.original_date <= firstSlot.originalDate ||
    (range.rrule === null &&
      findScheduleSlot(setRule(scheduleRow), 'originalDate', range.original_date) !== null);
  return resolveSeries(setRule(root), ranges.filter(isKept).map(setRule));
}

/** Whether a part starts before the previous one has ended. */
export function hasOverlappingParts({ parts }: Series): boolean {
  return parts.some(({ schedule }, index) => {
    const nextStart = parts[index + 1]?.schedule.date;
    return nextStart !== undefined && findScheduleSlot(schedule, 'date', nextStart) !== null;
  });
}
