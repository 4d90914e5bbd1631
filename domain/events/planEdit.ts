import { truncateSeries } from './deleteEvent';
import {
  getEventValues,
  isOverride,
  listChangedProperties,
  listOwnProperties,
  setCancelled,
  setExceptionValues,
} from './overrides';
import {
  placeByDate,
  placeByOriginalDate,
  type Placement,
  type SeriesEdit,
} from './placeExceptions';
import {
  hasOverlappingParts,
  moveSeries,
  setSeriesEnd,
  setSeriesPattern,
  setSeriesValues,
} from './reviseSeries';
import { getRuleChanges, getSeriesMove } from './ruleChanges';
import type { Slot } from './schedule';
import {
  findSlot,
  getBaseEvent,
  putOverride,
  resolveSeries,
  type Series,
  type SeriesException,
} from './series';
import {
  findFollowingSlot,
  getSlot,
  isFirstOccurrence,
  type EditScope,
  type SeriesTarget,
} from './target';
import { addDays, getEarliestDate, MIN_DATE, type LocalDate } from '../dates/localDate';
import type { CalendarEvent } from '../records/types';
import { isPatternDate, listPatternDatesNear } from '../recurrence/anchor';
import { getRuleEnd, NO_END, setRuleEnd } from '../recurrence/rule';
import { compareStrings } from '../text/text';

type EditPlan = {
  series: Series;
  /** The changed occurrences that `series` no longer has, by date. */
  dropped: CalendarEvent[];
};

/** The occurrences among `exceptions`, and at the start of a lost range, that the user changed. */
function listDropped(
  series: Series,
  exceptions: readonly SeriesException[],
  isRangeLost: (firstSlot: Slot) => boolean,
): CalendarEvent[] {
  const changedEvents = exceptions
    .filter(
      ({ row, base, event }) => !row.cancelled && listChangedProperties(base, event).length > 0,
    )
    .map(({ event }) => event);
  const rangeEvents = series.parts
    .filter(({ row }) => isOverride(row) && listOwnProperties(row).some((name) => name !== 'date'))
    .filter(({ firstSlot }) => isRangeLost(firstSlot))
    .map(({ firstSlot }) => getBaseEvent(series, firstSlot))
    .filter(({ date }) => !changedEvents.some((event) => event.date === date));
  return [...changedEvents, ...rangeEvents].sort((left, right) =>
    compareStrings(left.date, right.date),
  );
}

function editOccurrence({ series, exception }: SeriesTarget, edited: CalendarEvent): Series {
  const row = setExceptionValues(exception.row, exception.base, edited, 'occurrence');
  return row === exception.row ? series : putOverride(series, setCancelled(row, false));
}

/** The target becomes the last occurrence, or with "all" the only one. */
function planNoRepeat(target: SeriesTarget, edited: CalendarEvent, scope: EditScope): EditPlan {
  const { series, exception, draft } = target;
  const isRemoved = ({ row, event }: SeriesException) =>
    row.id !== exception.row.id && (scope === 'all' || event.date >= draft.date);
  const dropped = listDropped(series, series.exceptions.filter(isRemoved), (slot) =>
    scope === 'all' ? slot !== exception.part?.firstSlot : slot.date > draft.date,
  );

  if (scope === 'all') {
    const root = {
      ...series.root,
      ...getEventValues(edited),
      rrule: null,
      original_schedule: null,
    };
    return { series: resolveSeries(root, []), dropped };
  }
  const nextSlot = findSlot(series, 'date', addDays(draft.date, 1));
  return { series: truncateSeries(editOccurrence(target, edited), nextSlot, isRemoved), dropped };
}

function completePlan(
  { target }: SeriesEdit,
  revised: Series,
  { rows, dropped }: Placement,
  slotField: keyof Slot,
): EditPlan | null {
  if (hasOverlappingParts(revised) && !hasOverlappingParts(target.series)) return null;
  const isRangeLost = (slot: Slot) => findSlot(revised, slotField, slot[slotField]) === null;
  return {
    series: resolveSeries(revised.root, [...revised.ranges, ...rows]),
    dropped: listDropped(target.series, dropped, isRangeLost),
  };
}

function planNewPattern(edit: SeriesEdit, from: Slot, rrule: string): EditPlan | null {
  const { target, edited, properties, move, firstDate } = edit;
  const isOnPattern = (date: LocalDate) => isPatternDate(rrule, edited.date, date);
  const anchorDate =
    [edited.date, addDays(move.from, move.dayCount)].find(isOnPattern) ?? edited.date;

  // With "all", the pattern that passes through the target extends back to the series' start.
  const earliestDate = addDays(from.date, Math.min(move.dayCount, 0));
  const earlierDates =
    firstDate === MIN_DATE && !isFirstOccurrence(target)
      ? listPatternDatesNear(rrule, anchorDate, earliestDate).filter((date) => date >= earliestDate)
      : [];
  const start = getEarliestDate(anchorDate, ...earlierDates);

  const withValues = setSeriesValues(target.series, from, edited, properties);
  // As in any move, the target keeps its original date.
  const slot = getSlot(target.exception);
  const targetSlot = move.dayCount === 0 ? slot : { ...slot, date: anchorDate };
  const withPattern = setSeriesPattern(withValues, from, targetSlot, {
    date: start,
    rrule: setRuleEnd(rrule, NO_END),
  });
  const revised = setSeriesEnd(withPattern, getRuleEnd(rrule));
  const requiredDate = move.dayCount === 0 ? start : anchorDate;
  if (findSlot(revised, 'date', requiredDate)?.date !== requiredDate) return null;
  const placement = placeByDate(edit, revised, from, anchorDate);
  if (move.dayCount !== 0 && placement.dropped.includes(target.exception)) return null;
  return completePlan(edit, revised, placement, 'date');
}

function planSamePattern(edit: SeriesEdit, from: Slot | null, newEndRule: string | null) {
  const { target, edited, properties, move } = edit;
  const withValues = from
    ? setSeriesValues(target.series, from, edited, properties)
    : target.series;
  const moved = from && move.dayCount !== 0 ? moveSeries(withValues, from, move) : withValues;
  if (!moved) return null;

  const end = newEndRule === null ? null : getRuleEnd(newEndRule);
  const revised = end ? setSeriesEnd(moved, end) : moved;
  const placement = placeByOriginalDate(edit, revised, end?.until ?? null);
  return completePlan(edit, revised, placement, 'originalDate');
}

/** The series after `edited` is saved with `scope`, or null if that scope cannot be honoured. */
export function planEdit(
  target: SeriesTarget,
  edited: CalendarEvent,
  scope: EditScope,
): EditPlan | null {
  const { series, draft } = target;
  const { rrule, date } = edited;
  const removesRule = rrule === null && draft.rrule !== null;
  const ruleChanges = rrule === null ? undefined : getRuleChanges(target, rrule, date);

  if (scope === 'this') {
    const changesRule = removesRule || ruleChanges?.changesPattern || ruleChanges?.changesEnd;
    return changesRule ? null : { series: editOccurrence(target, edited), dropped: [] };
  }
  if (removesRule) return planNoRepeat(target, edited, scope);

  const from = scope === 'all' ? findSlot(series, 'date', MIN_DATE) : findFollowingSlot(target);
  const edit = {
    target,
    edited,
    firstDate: scope === 'all' ? MIN_DATE : draft.date,
    properties: listChangedProperties(draft, edited).filter((property) => property !== 'date'),
    move: getSeriesMove(target, date),
  };
  if (rrule !== null && ruleChanges?.changesPattern)
    return from && planNewPattern(edit, from, rrule);
  return planSamePattern(edit, from, ruleChanges?.changesEnd ? rrule : null);
}
