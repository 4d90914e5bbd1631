import { selectEventTarget } from '@/db/selectors/events';
import { useToday } from '@/shared/clock';
import { createId } from '@/shared/createId';
import { formatRelativeDay } from '@/shared/format';
import { editEvent, listEditScopes } from '@domain/events/editEvent';
import type { EventFields } from '@domain/events/eventFields';
import type { EventTarget } from '@domain/events/target';
import type { Mutation } from '@domain/records/mutations';
import { listChangedFields } from '@domain/records/tables';
import type { CalendarEvent } from '@domain/records/types';

import { useAppStore } from '../store';
import { useRecordForm } from '../useRecordForm';
import { useChooseScope } from './useChooseScope';

/** Creates an event, or edits `target`. Saving a change to a series asks for its scope. */
export function useEventForm(initialValues: EventFields, target?: EventTarget) {
  const store = useAppStore();
  const today = useToday();
  const chooseScope = useChooseScope();

  async function buildMutations(edited: CalendarEvent, mutation: Mutation) {
    if (!target?.root.rrule) return [mutation];
    const { root, originalDate, draft } = target;
    if (listChangedFields('events', draft, edited).length === 0) return [];

    const scope = await chooseScope('edit', listEditScopes(target, edited));
    if (scope === null) return null;

    // A pull may have changed the series or its exceptions since the editor opened.
    const current = selectEventTarget(store.getState(), root.id, originalDate);
    if (!current) return [mutation];
    return editEvent({ ...current, originalDate, draft }, edited, scope, createId());
  }

  // The screen that the editor closes to may not show the date of a new event.
  const getUndoMessage = ({ date }: CalendarEvent) =>
    target ? undefined : `Event added · ${formatRelativeDay(date, today)}`;

  return useRecordForm({
    table: 'events',
    row: target?.draft,
    initialValues,
    buildMutations,
    getUndoMessage,
  });
}
