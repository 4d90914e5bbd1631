import { selectEventTarget } from '@/db/selectors/events';
import { selectRows } from '@/db/selectors/rows';
import { listOccurrences as expandEvents } from '@domain/events/occurrences';

import { CALENDAR_RANGE, isCertainlyLater, listOccurrences, splitLines } from './facts';

const OCCURRENCE_REMOVALS = ['deleteEvent', 'changeRepeat'];

/**
 * Whether the line that `write` added to an event may show on no occurrence, although no action
 * removed it from the last occurrence on its own device.
 */
export function mayBeHiddenEventLine(write, actions, state) {
  const { key } = write;
  if (!key.startsWith('events/')) return false;

  const hasLine = ({ note }) => splitLines(note).some((line) => key.endsWith(line));

  /** The original dates of the occurrences that show the line. */
  function listShowingDates(source) {
    return listOccurrences(source)
      .filter(({ event }) => hasLine(event))
      .map(({ event, date }) => selectEventTarget(source, event.id, date))
      .filter(({ draft }) => key.includes(draft.series_id ?? draft.id))
      .map(({ exception, draft }) => exception?.row.original_date ?? draft.date);
  }

  function listRemovedDates({ before, after }) {
    const remainingDates = listShowingDates(after);
    const dates = listShowingDates(before);
    if (remainingDates.length >= dates.length) return [];
    return dates.filter((date) => !remainingDates.includes(date));
  }

  const removedDates = actions.flatMap(listRemovedDates);
  // "This and following" also covers the dates that only another device's repeat has.
  const removingRanges = actions
    .filter((action) => listRemovedDates(action).length > 0)
    .flatMap(({ after }) => selectRows(after, 'events'))
    .filter((row) => row.this_and_following && hasLine(row.inherited) && !hasLine(row));
  const isRemovedJointly = listShowingDates(write.action.after).every(
    (date) =>
      removedDates.includes(date) || removingRanges.some((row) => row.original_date <= date),
  );

  const hasNewerRemoval = actions
    .filter((action) => OCCURRENCE_REMOVALS.includes(action.name))
    .filter((action) => !isCertainlyLater(write, { action }))
    .some(
      (action) =>
        listRemovedDates(action).length > 0 || listShowingDates(action.before).length === 0,
    );

  // An edit of several occurrences restores none that were deleted before it.
  const liveRows = selectRows(state, 'events').filter(({ cancelled }) => !cancelled);
  const isOnDeletedOccurrences =
    liveRows.some((row) => (row.rrule !== null || row.this_and_following) && hasLine(row)) &&
    expandEvents(liveRows, CALENDAR_RANGE).some(({ event }) => hasLine(event));

  const isStored = (source) => selectRows(source, 'events').some(hasLine);
  const isUndone = actions.some(
    ({ name, before, after }) => name === 'undo' && isStored(before) && !isStored(after),
  );

  return isRemovedJointly || hasNewerRemoval || isOnDeletedOccurrences || isUndone;
}
