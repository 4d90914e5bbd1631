import { isBlankOverride, isSuperseded, scheduleOrphans } from './orphans';
import {
  applyOverride,
  createOverride,
  listOwnProperties,
  setStartDate,
  type Override,
} from './overrides';
import {
  continueSchedule,
  findScheduleSlot,
  hasSchedule,
  listScheduleSlots,
  type Schedule,
  type Slot,
} from './schedule';
import { MIN_DATE, type LocalDate } from '../dates/localDate';
import { deleteRow, putRow, updateRow, type Mutation } from '../records/mutations';
import { listChangedFields, pickFields } from '../records/tables';
import type { CalendarEvent } from '../records/types';
import { endRuleBefore } from '../recurrence/expand';
import { compareStrings } from '../text/text';

/** The slots from the start of a series, or from one of its ranges, up to the next range. */
export type SeriesPart = {
  /** The root or the range with which the part starts. */
  row: CalendarEvent;
  /** `row`, or the last row before it that has a rule. */
  scheduleRow: CalendarEvent & Schedule;
  /** Generates the slots of this part only. */
  schedule: Schedule;
  firstSlot: Slot;
};

export type SeriesException = {
  row: Override;
  /** Null if the series no longer has the exception's slot. It then shows on its own date. */
  part: SeriesPart | null;
  /** The occurrence as the series gives it, on the date of its slot. */
  base: CalendarEvent;
  /** The occurrence as it shows. */
  event: CalendarEvent;
};

export type Series = {
  root: CalendarEvent;
  /** Sorted by original date. */
  ranges: readonly Override[];
  /** Each has at least one slot. */
  parts: readonly SeriesPart[];
  exceptions: readonly SeriesException[];
  /** The stored overrides that are left out above, because a newer cancelled range covers them. */
  supersededRows: readonly Override[];
};

type SeriesSlots = Pick<Series, 'root' | 'ranges' | 'parts'>;

function listParts(root: CalendarEvent, ranges: readonly Override[]): SeriesPart[] {
  const effectiveRanges = ranges.filter(
    (range) => range.cancelled || range.rrule !== null || listOwnProperties(range).length > 0,
  );
  const parts: SeriesPart[] = [];
  let scheduleRow: SeriesPart['scheduleRow'] | undefined;

  for (const [index, row] of [root, ...effectiveRanges].entries()) {
    if (hasSchedule(row)) scheduleRow = row;
    if (row.cancelled || !scheduleRow) continue;

    const nextRange = effectiveRanges[index];
    const firstSlot = findScheduleSlot(scheduleRow, 'originalDate', row.original_date ?? MIN_DATE);
    const endSlot =
      nextRange && findScheduleSlot(scheduleRow, 'originalDate', nextRange.original_date);
    if (!firstSlot || firstSlot.date === endSlot?.date) continue;

    const schedule = continueSchedule(scheduleRow, firstSlot);
    const rrule = endSlot ? endRuleBefore(schedule.rrule, endSlot.date) : schedule.rrule;
    parts.push({ row, scheduleRow, schedule: { ...schedule, rrule }, firstSlot });
  }
  return parts;
}

/** The root, on the date of `slot`, under every range that covers the slot. */
export function getBaseEvent(
  { root, ranges }: Pick<Series, 'root' | 'ranges'>,
  slot: Slot,
): CalendarEvent {
  const coveringRanges = ranges.filter((range) => range.original_date <= slot.originalDate);
  return setStartDate(coveringRanges.reduce(applyOverride, root), slot.date);
}

/** The slot that an exception was made for, once its series no longer generates it. */
export function getDetachedSlot({ inherited, original_date }: Override): Slot {
  return { date: inherited?.date ?? original_date, originalDate: original_date };
}

/** Answers which occurrences the series `root` has. Every reader and every edit starts here. */
export function resolveSeries(root: CalendarEvent, overrides: readonly Override[]): Series {
  const rows = [...overrides].sort((left, right) =>
    compareStrings(left.original_date, right.original_date),
  );
  const rangeRows = rows.filter((row) => row.this_and_following);
  const ranges = scheduleOrphans(
    root,
    rangeRows.filter((row) => !isSuperseded(row, rangeRows)),
  );
  const exceptionRows = rows.filter((row) => !row.this_and_following);
  const parts = root.cancelled ? [] : listParts(root, ranges);

  const originalDates = exceptionRows.map((row) => row.original_date);
  const positions = new Map(
    parts.flatMap((part) =>
      listScheduleSlots(part.schedule, originalDates).map(
        (slot) => [slot.originalDate, { part, slot }] as const,
      ),
    ),
  );
  const keepsItsDate = (row: Override) =>
    !row.this_and_following && (positions.has(row.original_date) || row.detached);
  const supersededRows = rows.filter((row) => !keepsItsDate(row) && isSuperseded(row, rangeRows));

  const series = { root, ranges, parts };
  const usedDates = new Set(originalDates);
  const exceptions = exceptionRows.flatMap((row) => {
    const position = positions.get(row.original_date);
    if (!position && (isBlankOverride(row) || supersededRows.includes(row))) return [];
    if (position || row.detached) return buildException(series, row, position);
    const orphan = resolveOrphan(series, row, usedDates);
    usedDates.add(orphan.row.original_date);
    return orphan;
  });
  return { ...series, exceptions, supersededRows };
}

function buildException(
  series: SeriesSlots,
  row: Override,
  position?: { part: SeriesPart; slot: Slot },
): SeriesException {
  const base = getBaseEvent(series, position?.slot ?? getDetachedSlot(row));
  return { row, part: position?.part ?? null, base, event: applyOverride(base, row) };
}

/** An orphaned exception takes the slot on the date for which it was made, if that is free. */
function resolveOrphan(
  series: SeriesSlots,
  row: Override,
  usedDates: ReadonlySet<LocalDate>,
): SeriesException {
  const { date } = getDetachedSlot(row);
  const slot = findSlot(series, 'date', date);
  const isFree = slot?.date === date && !usedDates.has(slot.originalDate);
  const part = isFree && findPart(series, slot.originalDate);
  return part
    ? buildException(series, { ...row, original_date: slot.originalDate }, { part, slot })
    : buildException(series, row);
}

/** The first slot whose `field` is on or after `from`. */
export function findSlot(series: SeriesSlots, field: keyof Slot, from: LocalDate): Slot | null {
  for (const { schedule } of series.parts) {
    const slot = findScheduleSlot(schedule, field, from);
    if (slot) return slot;
  }
  return null;
}

/** The part that covers `originalDate`, or else the nearest one. */
export function findPart({ parts }: SeriesSlots, originalDate: LocalDate): SeriesPart | undefined {
  return parts.findLast(({ firstSlot }) => firstSlot.originalDate <= originalDate) ?? parts[0];
}

/** The exception for `slot`, or an unsaved one that changes nothing. */
export function getException(series: Series, slot: Slot): SeriesException {
  const { originalDate } = slot;
  const stored = series.exceptions.find(({ row }) => row.original_date === originalDate);
  if (stored) return stored;

  const base = getBaseEvent(series, slot);
  const row = createOverride(base, originalDate, 'exception');
  return { row, part: findPart(series, originalDate) ?? null, base, event: base };
}

/** The range that starts at `slot`, or an unsaved one that changes nothing. */
export function getRange(series: Series, slot: Slot): Override {
  return (
    series.ranges.find((range) => range.original_date === slot.originalDate) ??
    createOverride(getBaseEvent(series, slot), slot.originalDate, 'range')
  );
}

export function listOverrides({ ranges, exceptions }: Series): Override[] {
  return [...ranges, ...exceptions.map(({ row }) => row)];
}

export function putOverride(series: Series, override: Override): Series {
  const others = listOverrides(series).filter(({ id }) => id !== override.id);
  return resolveSeries(series.root, [...others, override]);
}

/** The mutations that turn `before` into `after`. They write only the fields that differ. */
export function diffSeries(before: Series, after: Series): Mutation[] {
  const indexRows = (series: Series) =>
    new Map([series.root, ...listOverrides(series)].map((row) => [row.id, row]));
  const beforeRows = indexRows(before);
  const afterRows = indexRows(after);

  // A superseded row would show again without the range that cancelled it.
  const exposedIds = before.supersededRows
    .filter((row) => !isSuperseded(row, after.ranges))
    .map(({ id }) => id);
  const deletedIds = [...beforeRows.keys(), ...exposedIds].filter((id) => !afterRows.has(id));
  const writes = [...afterRows.values()].flatMap((row) => {
    const beforeRow = beforeRows.get(row.id);
    if (!beforeRow) return putRow('events', row);
    const fields = listChangedFields('events', beforeRow, row);
    return fields.length > 0 ? updateRow('events', row.id, pickFields(row, fields)) : [];
  });
  return [...deletedIds.map((id) => deleteRow('events', id)), ...writes];
}
