import { selectRows } from '@/db/selectors/rows';

import { isCertainlyLater, listCalendarFacts, splitLines } from './facts';

const OCCURRENCE_REMOVALS = ['deleteEvent', 'changeRepeat'];

/**
 * Whether the line that `write` added to an event may show on no occurrence, although no action
 * removed it from the last occurrence on its own device.
 */
export function mayBeHiddenEventLine(write, actions, state) {
  const { key } = write;
  if (!key.startsWith('events/')) return false;

  const countShown = (source) =>
    listCalendarFacts(source).filter((fact) => fact.key === key).length;
  const partialRemovals = actions.filter(
    ({ before, after }) => countShown(after) < countShown(before),
  );
  const isRemovedJointly = new Set(partialRemovals.map(({ device }) => device)).size > 1;

  const hasNewerRemoval = actions
    .filter((action) => OCCURRENCE_REMOVALS.includes(action.name))
    .filter((action) => !isCertainlyLater(write, { action }))
    .some((action) => partialRemovals.includes(action) || countShown(action.before) === 0);

  // A line for several occurrences shows on none if each of them has a note of its own.
  const isInSeriesNote = selectRows(state, 'events')
    .filter((row) => row.rrule !== null || row.this_and_following)
    .some(({ note }) => splitLines(note).some((line) => key.endsWith(line)));
  const nextAction = actions
    .slice(actions.indexOf(write.action) + 1)
    .find(({ device }) => device === write.action.device);

  return isRemovedJointly || hasNewerRemoval || isInSeriesNote || nextAction?.name === 'undo';
}
