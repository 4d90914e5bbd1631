import { applyNoteEdit } from './notes';
import { isBlankOverride } from './orphans';
import {
  copyProperties,
  listChangedProperties,
  setCancelled,
  setExceptionValues,
  setOriginalDate,
  setStartDate,
  type EventProperty,
  type EventValues,
  type Override,
} from './overrides';
import type { Slot } from './schedule';
import {
  findPart,
  findSlot,
  getBaseEvent,
  getDetachedSlot,
  type Series,
  type SeriesException,
} from './series';
import type { SeriesTarget } from './target';
import { addDays, countDaysBetween, MIN_DATE, type LocalDate } from '../dates/localDate';
import type { CalendarEvent } from '../records/types';
import { getDayShift, type SeriesMove } from '../recurrence/move';

/** An edit of "This and following" or "All events". */
export type SeriesEdit = {
  target: SeriesTarget;
  edited: CalendarEvent;
  /** The edit applies to the occurrences that show on or after this date. */
  firstDate: LocalDate;
  /** What changed, apart from the date and the rule. */
  properties: readonly EventProperty[];
  move: SeriesMove;
};

/** The exception rows of a revised series, and the earlier exceptions that it has no place for. */
export type Placement = { rows: Override[]; dropped: SeriesException[] };

/** `row` as the exception for `slot` of `series`, showing `values`. Without a slot it is detached. */
export function placeException(
  series: Series,
  row: Override,
  slot: Slot | null,
  values: EventValues,
): Override {
  const { date, originalDate } = slot ?? getDetachedSlot(row);
  const placedRow = { ...setOriginalDate(row, originalDate), detached: slot === null };
  if (row.cancelled) return placedRow;
  const base = getBaseEvent(series, { date, originalDate });
  return setExceptionValues(placedRow, base, values, 'series');
}

function isTarget({ target }: SeriesEdit, { row }: SeriesException): boolean {
  return row.id === target.exception.row.id;
}

/** The target takes every edited value. Another exception keeps its own values and lines. */
function getEditedValues(edit: SeriesEdit, exception: SeriesException, dayShift: number) {
  const { edited, firstDate, properties } = edit;
  const { row, base, event } = exception;
  if (isTarget(edit, exception)) return copyProperties(event, edited, [...properties, 'date']);
  if (event.date < firstDate) return event;

  const ownProperties = listChangedProperties(base, event);
  const inheritedProperties = properties.filter(
    (property) => !ownProperties.includes(property) || row.series_properties?.includes(property),
  );
  const note = properties.includes('note')
    ? applyNoteEdit({ base: base.note, current: edited.note, incoming: event.note })
    : event.note;
  const movedEvent = setStartDate({ ...event, note }, addDays(event.date, dayShift));
  return copyProperties(movedEvent, edited, inheritedProperties);
}

function findExactSlot(series: Series, field: keyof Slot, date: LocalDate): Slot | null {
  const slot = findSlot(series, field, date);
  return slot?.[field] === date ? slot : null;
}

/**
 * For `revised`, in which every slot has kept its original date. An exception that loses its
 * slot to an earlier end is dropped, unless it shows on or before `until`.
 */
export function placeByOriginalDate(
  edit: SeriesEdit,
  revised: Series,
  until: LocalDate | null,
): Placement {
  const { series } = edit.target;
  const rows: Override[] = [];
  const dropped: SeriesException[] = [];

  for (const exception of series.exceptions) {
    const { row, part, base } = exception;
    const slot = findExactSlot(revised, 'originalDate', row.original_date);
    const slotShift = part && slot ? countDaysBetween(base.date, slot.date) : 0;
    const rrule = findPart(series, row.original_date)?.schedule.rrule;
    const ruleShift = rrule ? getDayShift(rrule, edit.move, base.date) : edit.move.dayCount;
    const values = getEditedValues(edit, exception, slotShift || ruleShift);

    const isBeforeEnd = until !== null && values.date <= until && !row.cancelled;
    if (slot || !part || isBeforeEnd) rows.push(placeException(revised, row, slot, values));
    else dropped.push(exception);
  }
  return { rows, dropped };
}

/**
 * For `revised`, which has another pattern from the slot `from` on. The target takes the slot on
 * `anchorDate`. Another exception is dropped if no slot is left for its date.
 */
export function placeByDate(
  edit: SeriesEdit,
  revised: Series,
  from: Slot,
  anchorDate: LocalDate,
): Placement {
  const { series } = edit.target;
  const rows = new Map<LocalDate, Override>();
  const dropped: SeriesException[] = [];

  // The new pattern of a whole series can start before `from`.
  const isEarlierSlot = ({ originalDate }: Slot) =>
    edit.firstDate !== MIN_DATE && originalDate < from.originalDate;

  function place(exception: SeriesException, slot: Slot | null, dayShift: number): void {
    const values = getEditedValues(edit, exception, dayShift);
    const row = placeException(revised, exception.row, slot, values);
    rows.set(row.original_date, row);
  }

  function placeOnFreeSlot(exception: SeriesException, dates: readonly LocalDate[]): void {
    const slot = dates
      .map((date) => findExactSlot(revised, 'date', date))
      .find((free) => free && !isEarlierSlot(free) && !rows.has(free.originalDate));
    if (slot) place(exception, slot, countDaysBetween(exception.base.date, slot.date));
    else dropped.push(exception);
  }

  const others = series.exceptions.filter((exception) => !isTarget(edit, exception));
  const keepsOriginalDate = ({ row, event }: SeriesException) =>
    row.original_date < from.originalDate || (event.date < edit.firstDate && !row.cancelled);
  for (const exception of others.filter(keepsOriginalDate)) {
    const slot = findExactSlot(revised, 'originalDate', exception.row.original_date);
    if (slot || !exception.row.cancelled) place(exception, slot, 0);
  }

  const { row: targetRow } = edit.target.exception;
  // The slot that the target has left must not show an occurrence again.
  if (targetRow.original_date < from.originalDate) {
    rows.set(targetRow.original_date, setCancelled(targetRow, true));
  }
  placeOnFreeSlot(edit.target.exception, [anchorDate]);

  for (const exception of others.filter((other) => !keepsOriginalDate(other))) {
    const { date } = exception.base;
    placeOnFreeSlot(exception, [date, addDays(date, edit.move.dayCount)]);
  }
  // An unsaved target needs a row only if it differs from its slot.
  const storedIds = new Set(series.exceptions.map(({ row }) => row.id));
  const isNeeded = (row: Override) => storedIds.has(row.id) || !isBlankOverride(row);
  return { rows: [...rows.values()].filter(isNeeded), dropped };
}
