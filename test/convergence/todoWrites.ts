import { selectRow } from '@/db/selectors/rows';

// The writes to a to-do that change no value on the device that makes them.

const SCHEDULE_FIELDS = [
  'due_date',
  'due_time',
  'remind_min',
  'rrule',
  'repeat_from',
  'series_date',
];

function listWrittenScheduleFields(before, after) {
  if (!before || !after) return [];
  if (SCHEDULE_FIELDS.every((field) => before[field] === after[field])) return [];
  return after.due_date === null ? SCHEDULE_FIELDS : ['due_date', 'series_date'];
}

/** Any change of a schedule writes its date. Removing the date writes all. */
export function listScheduleWriteKeys(action, mutations) {
  return mutations
    .filter(({ table }) => table === 'todos')
    .flatMap(({ id }) => {
      const rows = [action.before, action.after].map((state) => selectRow(state, 'todos', id));
      return listWrittenScheduleFields(...rows).map((field) => `todos/${id}.${field}`);
    });
}

/** If `key` is that of a step's tick: one write of false for each skip of its to-do. */
export function listSkipWrites(key, log) {
  const rowKey = key.match(/^(todos\/.+)\.checklist\/.+\.done$/)?.[1];
  return log
    .listWrites(`${rowKey}.updated_at`)
    .filter(({ action }) => action.name === 'skipTodo')
    .map(({ action }) => ({ action, value: false }));
}
