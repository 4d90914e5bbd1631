import { clearDeletedLinks } from '@/db/drafts';
import { selectCurrentSeries } from '@/db/selectors/events';
import { selectRow } from '@/db/selectors/rows';
import { useToday } from '@/shared/clock';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { formatRelativeDay, formatShortDate } from '@/shared/format';
import type { LocalDate } from '@domain/dates/localDate';
import {
  editEvent,
  listDroppedOccurrences,
  listEditScopes,
  rebaseEdit,
} from '@domain/events/editEvent';
import type { EventFields } from '@domain/events/eventFields';
import { listOverrides } from '@domain/events/series';
import {
  isFirstOccurrence,
  type EventTarget,
  type SeriesTarget,
  type SingleTarget,
} from '@domain/events/target';
import { shortenText } from '@domain/files/fitText';
import { undeleteRow, type Mutation } from '@domain/records/mutations';
import { listChangedFields } from '@domain/records/tables';
import type { CalendarEvent } from '@domain/records/types';
import { formatCount } from '@domain/text/text';

import { useAppStore } from '../store';
import { useRecordForm } from '../useRecordForm';
import { useChooseScope } from './useChooseScope';

// A dialog does not scroll, so its message must fit a small phone.
const MAX_NAMED_COUNT = 3;
const MAX_NAME_LENGTH = 18;

function describeEvent({ title, date }: CalendarEvent, today: LocalDate): string {
  return `${formatShortDate(date, today)} · ${shortenText(title, MAX_NAME_LENGTH)}`;
}

/** The confirmation for an edit that deletes the changed occurrences `events`. */
function describeDroppedEvents(events: readonly CalendarEvent[], today: LocalDate) {
  const lines = events.slice(0, MAX_NAMED_COUNT).map((event) => describeEvent(event, today));
  if (events.length > lines.length) lines.push(`and ${events.length - lines.length} more`);
  const subject = events.length === 1 ? 'This one' : 'These';
  const notes = events.some(({ note }) => note) ? ', notes included' : '';
  return {
    title: `Remove ${formatCount(events.length, 'event')} you changed?`,
    message: [`${subject} would go${notes}:`, ...lines].join('\n'),
  };
}

/** Creates an event, or edits `target`. Saving a change to a series asks for its scope. */
export function useEventForm(initialValues: EventFields, target?: EventTarget) {
  const store = useAppStore();
  const today = useToday();
  const chooseScope = useChooseScope();
  const { confirm } = useDialog();

  /** A pull may have changed the series since the editor opened. */
  function getCurrentEdit(openedTarget: SeriesTarget, edited: CalendarEvent) {
    const series = selectCurrentSeries(store.getState(), openedTarget);
    if (!series) return { target: openedTarget, edited };
    const draft = clearDeletedLinks(store.getState(), 'events', openedTarget.draft);
    return rebaseEdit({ ...openedTarget, draft }, edited, series);
  }

  /** Saving an edit restores a series that another device deleted meanwhile. */
  function restoreSeries({ series }: SeriesTarget): Mutation[] {
    if (selectRow(store.getState(), 'events', series.root.id)) return [];
    return [series.root, ...listOverrides(series)].map((row) => undeleteRow('events', row));
  }

  /** Undefined if the row was deleted meanwhile. */
  function buildSingleEventMutations(openedTarget: SingleTarget, edited: CalendarEvent) {
    if (!selectRow(store.getState(), 'events', edited.id)) return undefined;
    const draft = clearDeletedLinks(store.getState(), 'events', openedTarget.draft);
    const isChanged = listChangedFields('events', draft, edited).length > 0;
    return isChanged ? editEvent({ ...openedTarget, draft }, edited, 'this') : [];
  }

  async function buildMutations(row: CalendarEvent, mutation: Mutation) {
    if (!target) return [mutation];
    if (!target.series) return buildSingleEventMutations(target, row) ?? [mutation];
    if (listChangedFields('events', target.draft, row).length === 0) return [];

    const { target: current, edited } = getCurrentEdit(target, row);
    const scopes = listEditScopes(current, edited);
    // A new repeat on the first occurrence can only mean the whole series.
    const isImplied = !scopes.includes('this') && isFirstOccurrence(current);
    const scope = isImplied && scopes[0] ? scopes[0] : await chooseScope('edit', scopes);
    if (scope === null) return null;

    const dropped = listDroppedOccurrences(current, edited, scope);
    const isConfirmed =
      dropped.length === 0 ||
      (await confirm({
        ...describeDroppedEvents(dropped, today),
        confirmLabel: 'Remove and save',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));

    // A pull can also arrive while a dialog is open.
    const latest = getCurrentEdit(target, row);
    if (!isConfirmed || !listEditScopes(latest.target, latest.edited).includes(scope)) return null;
    return [...restoreSeries(latest.target), ...editEvent(latest.target, latest.edited, scope)];
  }

  function getUndoMessage({ date }: CalendarEvent): string | undefined {
    // The screen that the editor closes to may not show the date of a new event.
    if (!target) return `Event added · ${formatRelativeDay(date, today)}`;
    return target.series ? 'Repeating event changed' : undefined;
  }

  return useRecordForm({
    table: 'events',
    row: target?.draft,
    initialValues,
    buildMutations,
    getUndoMessage,
  });
}
