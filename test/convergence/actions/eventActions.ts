import { selectEventTarget } from '@/db/selectors/events';
import { addDays } from '@domain/dates/localDate';
import { copyEventToDates } from '@domain/events/copyEvent';
import { deleteEvent } from '@domain/events/deleteEvent';
import { editEvent, listEditScopes, listMoveScopes, moveEvent } from '@domain/events/editEvent';
import { canRepeat, listScopes } from '@domain/events/target';

import { listOccurrences } from '../facts';

const RULES = [
  'FREQ=WEEKLY;INTERVAL=2;COUNT=3',
  'FREQ=DAILY;COUNT=16',
  'FREQ=WEEKLY;COUNT=5',
  null,
];

const TIMINGS = [
  { start_time: '18:00', end_time: '19:00', continuation_end_time: null },
  { start_time: '22:00', end_time: '23:59', continuation_end_time: '06:00' },
];

/** An action on one of the occurrences that the device's calendar shows. */
function createOccurrenceAction(buildMutations) {
  return (context) => {
    const occurrence = context.pickItem(listOccurrences(context.state));
    if (!occurrence) return [];
    const target = selectEventTarget(context.state, occurrence.event.id, occurrence.date);
    return buildMutations(target, context);
  };
}

function createEditAction(getFields) {
  return createOccurrenceAction((target, context) => {
    const edited = { ...target.draft, ...getFields(target, context) };
    const scope = context.pickItem(listEditScopes(target, edited));
    return scope ? editEvent(target, edited, scope) : [];
  });
}

export const EVENT_ACTIONS = {
  renameEvent: createEditAction((_target, { text }) => ({ title: text })),
  noteEvent: createEditAction(({ draft }, { editLines }) => ({
    note: editLines(draft.note) || null,
  })),
  colorEvent: createEditAction((_target, { pickItem }) => ({ color: pickItem(['rose', 'teal']) })),
  retimeEvent: createEditAction((_target, { pickItem }) => pickItem(TIMINGS)),
  linkEvent: createEditAction((_target, { pickRow }) => ({
    goal_id: pickRow('goals')?.id ?? null,
  })),

  moveEvent: createOccurrenceAction((target, { pickItem }) => {
    const date = addDays(target.draft.date, pickItem([1, -1, 10, -10]));
    return moveEvent(target, date, pickItem(listMoveScopes(target, date)));
  }),

  copyEvent: createOccurrenceAction(({ draft }, { now, createId }) =>
    copyEventToDates(draft, [addDays(draft.date, 3)], now, createId),
  ),

  deleteEvent: createOccurrenceAction((target, { pickItem }) =>
    deleteEvent(target, pickItem(listScopes(target))),
  ),
};

export const changeRepeat = createEditAction((target, { pickItem }) =>
  canRepeat(target) ? { rrule: pickItem(RULES) } : {},
);
