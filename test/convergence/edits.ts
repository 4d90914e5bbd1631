import { deriveId } from '@domain/records/ids';
import { deleteRow, putRow, updateRow } from '@domain/records/mutations';

import {
  buildCheck,
  buildDiaryEntry,
  buildEvent,
  buildGoal,
  buildReview,
  buildRoutine,
  buildTodo,
  buildVision,
} from '../support/rows';

/** Few dates, so that devices often write the same derived id. */
const DATES = ['2027-01-04', '2027-01-05'];

const TITLED_TABLES = ['visions', 'goals', 'routines', 'events', 'todos'];
const COMPLETED_AT = '2027-01-05T10:00:00.000Z';

export function buildInitialMutations(userId) {
  const [vision, otherVision] = [buildVision({ title: 'A' }), buildVision({ title: 'B' })];
  const goal = buildGoal({ vision_id: vision.id });
  const routine = buildRoutine({ goal_id: goal.id });
  return [
    putRow('visions', vision),
    putRow('visions', otherVision),
    putRow('goals', goal),
    putRow('routines', routine),
    putRow('routine_checks', buildCheck(routine, DATES[0])),
    putRow('todos', buildTodo({ goal_id: goal.id })),
    putRow('events', buildEvent({ date: DATES[0], rrule: 'FREQ=DAILY' })),
    putRow('diary_entries', buildDiaryEntry(userId, { date: DATES[0], body: '<initial>' })),
  ];
}

/** `choice` selects rows and values. `text` is unique within the history. */
export function createEditContext(device, choice, text, undoMutations) {
  let remainingChoice = choice;

  function pickItem(items) {
    const item = items[remainingChoice % items.length];
    remainingChoice = Math.floor(remainingChoice / Math.max(items.length, 1));
    return item;
  }

  /** Orders by title or date, because ids are random and a seed must replay the same history. */
  function withRow(table, buildMutation, isEligible = () => true) {
    const getSortKey = (row) => row.title ?? row.date;
    const rows = device.listRows(table).filter(isEligible);
    const row = pickItem(
      rows.sort((left, right) => getSortKey(left).localeCompare(getSortKey(right))),
    );
    return row && buildMutation(row);
  }

  function toggleRow(table, row) {
    return device.getRow(table, row.id) ? deleteRow(table, row.id) : putRow(table, row);
  }

  return { device, text, undoMutations, pickItem, withRow, toggleRow };
}

/** Each edit returns its mutations, or undefined if the device has no suitable row. */
export const EDITS = {
  addVision: ({ text }) => putRow('visions', buildVision({ title: text })),
  addGoal: ({ text, withRow }) =>
    withRow('visions', ({ id }) => putRow('goals', buildGoal({ vision_id: id, title: text }))),
  addRoutine: ({ text, withRow }) =>
    withRow('goals', ({ id }) => putRow('routines', buildRoutine({ goal_id: id, title: text }))),
  addTodo: ({ text, withRow }) =>
    putRow('todos', buildTodo({ title: text, goal_id: withRow('goals', ({ id }) => id) })),
  editOccurrence: ({ text, pickItem, withRow }) =>
    withRow(
      'events',
      (series) => {
        const date = pickItem(DATES);
        const fields = { id: deriveId(series.id, date), series_id: series.id, original_date: date };
        return putRow('events', buildEvent({ ...fields, date, title: text }));
      },
      (event) => event.rrule !== null,
    ),
  toggleCheck: ({ pickItem, toggleRow, withRow }) =>
    withRow('routines', (routine) =>
      toggleRow('routine_checks', buildCheck(routine, pickItem(DATES))),
    ),
  toggleReview: ({ pickItem, toggleRow, withRow }) =>
    withRow('visions', (vision) =>
      toggleRow('vision_reviews', buildReview(vision, pickItem(DATES))),
    ),
  toggleTodo: ({ withRow }) =>
    withRow('todos', ({ id, done }) =>
      updateRow('todos', id, { done: !done, done_at: done ? null : COMPLETED_AT }),
    ),
  renameRow({ text, pickItem, withRow }) {
    const table = pickItem(TITLED_TABLES);
    return withRow(table, ({ id }) => updateRow(table, id, { title: text }));
  },
  renameGoal: ({ text, withRow }) =>
    withRow('goals', ({ id }) => updateRow('goals', id, { title: text })),
  completeGoal: ({ pickItem, withRow }) =>
    withRow('goals', ({ id }) =>
      updateRow('goals', id, {
        status: pickItem(['achieved', 'abandoned']),
        completed_at: COMPLETED_AT,
        completed_on: DATES[1],
      }),
    ),
  moveGoal: ({ withRow }) =>
    withRow('goals', (goal) =>
      withRow('visions', (vision) => updateRow('goals', goal.id, { vision_id: vision.id })),
    ),
  moveRoutine: ({ withRow }) =>
    withRow('routines', (routine) =>
      withRow('goals', (goal) => updateRow('routines', routine.id, { goal_id: goal.id })),
    ),
  setWeekStart: ({ device, pickItem }) =>
    updateRow('users', device.getUserId(), { week_start: pickItem(['mon', 'sun']) }),
  writeDiary({ device, text, pickItem }) {
    const entry = buildDiaryEntry(device.getUserId(), { date: pickItem(DATES), body: text });
    return device.getRow('diary_entries', entry.id)
      ? updateRow('diary_entries', entry.id, { body: text })
      : putRow('diary_entries', entry);
  },
  discardDiaryVersion: ({ withRow }) =>
    withRow('diary_entries', ({ id, other_versions }) =>
      updateRow('diary_entries', id, { other_versions: other_versions.slice(1) }),
    ),
  removeRow({ pickItem, withRow }) {
    const table = pickItem([...TITLED_TABLES, 'diary_entries']);
    return withRow(table, ({ id }) => deleteRow(table, id));
  },
  undoLastEdit: ({ undoMutations }) => undoMutations,
};
