import { dequal } from 'dequal/lite';

import { findSlot, type Series } from './series';
import {
  createSeriesTarget,
  findFollowingSlot,
  findRowSlot,
  getOccurrenceRowId,
  isStored,
  rebaseTarget,
  type EventTarget,
  type SeriesTarget,
} from './target';
import type { LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';

// An original date identifies an occurrence until a new pattern gives it another. A page that
// shows one therefore follows it edit by edit, each time from its latest state.

export function hasSameDateAndRule(left: EventTarget, right: EventTarget): boolean {
  return left.draft.date === right.draft.date && left.draft.rrule === right.draft.rrule;
}

function isShown(target: SeriesTarget): boolean {
  const slot = findRowSlot(target.series, getOccurrenceRowId(target), target.draft.date);
  return slot?.originalDate === target.exception.row.original_date;
}

function findUnmovedTarget(target: EventTarget, series: Series): SeriesTarget | undefined {
  if (!target.series) return undefined;
  const rebased = rebaseTarget(target, series);
  return isShown(rebased) && hasSameDateAndRule(target, rebased) ? rebased : undefined;
}

/** Undefined unless `series` has the schedules of `formerTarget` again, as after an Undo. */
function findRestoredTarget(formerTarget: EventTarget, series: Series): SeriesTarget | undefined {
  const listSchedules = ({ parts }: Series) => parts.map(({ schedule }) => schedule);
  const isRestored =
    formerTarget.series && dequal(listSchedules(formerTarget.series), listSchedules(series));
  return isRestored ? findUnmovedTarget(formerTarget, series) : undefined;
}

/** A new pattern puts the target in the first slot of "This and following", or else on its date. */
function findMovedTarget(target: SeriesTarget, series: Series): SeriesTarget {
  const rebased = rebaseTarget(target, series);
  const hasLostRow = isStored(target) && !isStored(rebased);
  if (isShown(rebased) && !hasLostRow) return rebased;

  const from = findFollowingSlot(target);
  const followingPart = series.parts.find(
    ({ row }) => row.rrule !== null && row.original_date === from?.originalDate,
  );
  const slot = followingPart?.firstSlot ?? findSlot(series, 'date', target.draft.date);
  return slot ? createSeriesTarget(series, slot) : rebased;
}

/**
 * The occurrence of `target` in `series`, which is at most one edit later. `formerTarget` is its
 * state before its date or rule last changed. A single event that gets a rule is the first slot.
 */
export function trackTarget(
  series: Series,
  target: EventTarget,
  formerTarget?: EventTarget,
): SeriesTarget {
  const { date } = series.root;
  return (
    findUnmovedTarget(target, series) ??
    (formerTarget && findRestoredTarget(formerTarget, series)) ??
    (target.series
      ? findMovedTarget(target, series)
      : createSeriesTarget(series, { date, originalDate: date }))
  );
}

/** The current `event.id` of the occurrence that the flat row `id` had on `date`, if it still shows. */
export function findOccurrenceRowId(series: Series, id: Id, date: LocalDate): Id | undefined {
  const rowIds = [id, ...series.parts.map(({ row }) => row.id)];
  const [slot] = rowIds.flatMap((rowId) => findRowSlot(series, rowId, date) ?? []);
  return slot && getOccurrenceRowId(createSeriesTarget(series, slot));
}
