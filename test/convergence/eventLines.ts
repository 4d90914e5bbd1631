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

  /** The occurrences that show the line, each as the id that its exception would have. */
  function listShowingIds(source) {
    return listOccurrences(source)
      .filter(({ event }) => hasLine(event))
      .map(({ event, date }) => selectEventTarget(source, event.id, date))
      .filter(({ draft }) => key.includes(draft.series_id ?? draft.id))
      .map(({ exception, draft }) => exception?.row.id ?? draft.id);
  }

  function listRemovedIds({ before, after }) {
    const remainingIds = listShowingIds(after);
    const ids = listShowingIds(before);
    return remainingIds.length < ids.length ? ids.filter((id) => !remainingIds.includes(id)) : [];
  }

  const removedIds = actions.flatMap(listRemovedIds);
  const isRemovedJointly = listShowingIds(write.action.after).every((id) =>
    removedIds.includes(id),
  );

  const hasNewerRemoval = actions
    .filter((action) => OCCURRENCE_REMOVALS.includes(action.name))
    .filter((action) => !isCertainlyLater(write, { action }))
    .some(
      (action) => listRemovedIds(action).length > 0 || listShowingIds(action.before).length === 0,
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
