import { flattenSeries } from './flatten';
import { findFirstOccurrence } from './occurrences';
import { setCancelled } from './overrides';
import { placeException } from './placeExceptions';
import type { Slot } from './schedule';
import {
  diffSeries,
  getRange,
  putOverride,
  resolveSeries,
  type Series,
  type SeriesException,
} from './series';
import { findFollowingSlot, type EditScope, type EventTarget } from './target';
import type { LocalDate } from '../dates/localDate';
import { deleteRow, updateRow, type Mutation } from '../records/mutations';

/** Cancels the slots from `from` on. An exception goes by `isRemoved`, wherever its slot is. */
export function truncateSeries(
  series: Series,
  from: Slot | null,
  isRemoved: (exception: SeriesException) => boolean,
): Series {
  const keepsSlot = (originalDate: LocalDate) => !from || originalDate < from.originalDate;
  const ranges = series.ranges.filter((range) => keepsSlot(range.original_date));
  if (from) ranges.push(setCancelled(getRange(series, from), true));
  const truncated = resolveSeries(series.root, ranges);

  const exceptions = series.exceptions.flatMap((exception) => {
    const { row, event } = exception;
    if (keepsSlot(row.original_date)) {
      return isRemoved(exception) && !row.cancelled ? setCancelled(row, true) : row;
    }
    return row.cancelled || isRemoved(exception) ? [] : placeException(truncated, row, null, event);
  });
  return resolveSeries(series.root, [...ranges, ...exceptions]);
}

/** A series that would be left without occurrences is deleted whole. */
export function deleteEvent(target: EventTarget, scope: EditScope): Mutation[] {
  // Deleting the row would also delete its overrides, which the user sees as other events.
  if (!target.series && target.hasDetachedEvents) {
    return [updateRow('events', target.draft.id, { cancelled: true })];
  }

  const rootDeletion = [deleteRow('events', target.draft.id)];
  if (!target.series || scope === 'all') return rootDeletion;

  const { series, exception, draft } = target;
  const remaining =
    scope === 'this'
      ? putOverride(series, setCancelled(exception.row, true))
      : truncateSeries(series, findFollowingSlot(target), ({ event }) => event.date >= draft.date);
  const isEmpty = findFirstOccurrence(flattenSeries(remaining)) === undefined;
  return isEmpty ? rootDeletion : diffSeries(series, remaining);
}
