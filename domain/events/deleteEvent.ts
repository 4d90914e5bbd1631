import { collectReplacedKeys, findRegularOccurrence } from './occurrences';
import { listFollowingExceptions, toException, type EditScope, type EventTarget } from './target';
import { deleteRow, putRow, updateRow, type Mutation } from '../records/mutations';
import type { CalendarEvent } from '../records/types';
import { endRuleBefore } from '../recurrence/expand';

function hasOccurrences(series: CalendarEvent, exceptions: readonly CalendarEvent[]): boolean {
  return (
    exceptions.some((exception) => !exception.cancelled) ||
    findRegularOccurrence(series, collectReplacedKeys(exceptions), series.date) !== null
  );
}

/** A series that would be left without occurrences is deleted whole. */
export function deleteEvent(target: EventTarget, scope: EditScope): Mutation[] {
  const { root, exceptions, originalDate, draft } = target;
  const rootDeletion = [deleteRow('events', root.id)];
  if (root.rrule === null || scope === 'all') return rootDeletion;

  if (scope === 'this') {
    const cancellation = toException({ ...draft, cancelled: true }, root.id, originalDate);
    const remaining = [...exceptions.filter(({ id }) => id !== cancellation.id), cancellation];
    return hasOccurrences(root, remaining) ? [putRow('events', cancellation)] : rootDeletion;
  }

  const rrule = endRuleBefore(root.rrule, originalDate);
  const following = listFollowingExceptions(target);
  const remaining = exceptions.filter((exception) => !following.includes(exception));
  if (originalDate <= root.date || !hasOccurrences({ ...root, rrule }, remaining)) {
    return rootDeletion;
  }
  return [
    updateRow('events', root.id, { rrule }),
    ...following.map(({ id }) => deleteRow('events', id)),
  ];
}
