import { randomUUID } from 'node:crypto';

import { deriveId } from '@domain/records/ids';
import { buildRow } from '@domain/records/validation';
import { buildDeleteOp, buildUpsertOp } from '@domain/sync/ops';

import {
  buildBreak,
  buildCheck,
  buildDiaryEntry,
  buildEvent,
  buildGoal,
  buildGoalEntry,
  buildReview,
  buildRoutine,
  buildRoutineDay,
  buildTodo,
  buildTodoList,
  buildVision,
} from './rows';

/** An instant in the past, and after the creation of every row from `rows.ts`. */
export function getStamp(minute) {
  return new Date(Date.UTC(2021, 0, 1, 0, minute)).toISOString();
}

export function buildPut(table, row, minute = 0) {
  return buildUpsertOp(randomUUID(), table, { ...row, updated_at: getStamp(minute) });
}

/** The op of a device that holds `row` and applies `patch`. */
export function buildEdit(table, row, patch, minute) {
  const after = { ...row, ...patch, updated_at: getStamp(minute) };
  return buildUpsertOp(randomUUID(), table, after, row);
}

export function buildDelete(table, row, minute) {
  return buildDeleteOp(randomUUID(), table, row.id, getStamp(minute), row);
}

export function buildException(series, date) {
  return buildEvent({ id: deriveId(series.id, date), series_id: series.id, original_date: date });
}

/** Rows for every table but `users`, in which every foreign key is used. */
export function buildLinkedRows(userId) {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  const routine = buildRoutine({ goal_id: goal.id });
  const series = buildEvent({ rrule: 'FREQ=WEEKLY', goal_id: goal.id });
  const list = buildTodoList();
  const snapshots = { [series.id]: { date: series.date } };
  const source = { kind: 'item', target_id: series.id, snapshots };
  const log = { import_id: randomUUID(), file_name: 'club.ics', summary: '', changes: '[]' };
  return {
    visions: [vision],
    vision_reviews: [buildReview(vision, '2027-01-07')],
    goals: [goal],
    goal_entries: [buildGoalEntry({ goal_id: goal.id })],
    routines: [routine],
    routine_checks: [buildCheck(routine, '2027-01-07')],
    routine_days: [buildRoutineDay(routine, '2027-01-07', { amount: 5 })],
    breaks: [buildBreak({ routine_id: routine.id })],
    events: [series, buildException(series, '2027-01-14')],
    todo_lists: [list],
    todos: [buildTodo({ goal_id: goal.id, list_id: list.id })],
    diary_entries: [buildDiaryEntry(userId, { date: '2027-01-07', body: 'A quiet day' })],
    import_sources: [
      buildRow('import_sources', { id: randomUUID(), ...source }, series.created_at),
    ],
    import_logs: [buildRow('import_logs', { id: randomUUID(), ...log }, series.created_at)],
  };
}
