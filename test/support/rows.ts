import { randomUUID } from 'node:crypto';

import { deriveId } from '@domain/records/ids';
import { buildRow } from '@domain/records/validation';

const CREATED_AT = '2020-01-01T00:00:00.000Z';

function createBuilder(table, getDefaults) {
  return (fields = {}) =>
    buildRow(
      table,
      { id: randomUUID(), ...getDefaults(), ...fields },
      fields.created_at ?? CREATED_AT,
    );
}

export const buildVision = createBuilder('visions', () => ({ title: 'Run a marathon' }));

export const buildGoal = createBuilder('goals', () => ({
  vision_id: randomUUID(),
  title: 'Finish a half marathon',
  start_date: '2027-01-01',
  deadline: '2027-12-31',
}));

export const buildRoutine = createBuilder('routines', () => ({
  goal_id: randomUUID(),
  title: 'Easy run',
  freq_type: 'daily',
  start_date: '2027-01-01',
}));

export const buildEvent = createBuilder('events', () => ({
  title: 'Physio appointment',
  date: '2027-01-07',
  start_time: '10:00',
  end_time: '10:45',
}));

export const buildTodo = createBuilder('todos', () => ({ title: 'Buy running socks' }));

export const buildTodoList = createBuilder('todo_lists', () => ({ title: 'Shopping' }));

export const buildBreak = createBuilder('breaks', () => ({ start_date: '2027-01-07' }));

export const buildGoalEntry = createBuilder('goal_entries', () => ({
  goal_id: randomUUID(),
  date: '2027-01-07',
  amount: 12.5,
}));

export function buildRoutineDay(routine, date, fields = {}) {
  const key = { id: deriveId(routine.id, date), routine_id: routine.id, date };
  return buildRow('routine_days', { ...key, ...fields }, CREATED_AT);
}

/** Created on its own date. */
export function buildCheck(routine, date) {
  const fields = { id: deriveId(routine.id, date), routine_id: routine.id, date };
  return { ...buildRow('routine_checks', fields, CREATED_AT), created_at: `${date}T12:00:00.000Z` };
}

/** Created on its own date. */
export function buildReview(vision, date) {
  const fields = { id: deriveId(vision.id, date), vision_id: vision.id, date };
  return { ...buildRow('vision_reviews', fields, CREATED_AT), created_at: `${date}T12:00:00.000Z` };
}

export function buildDiaryEntry(userId, fields) {
  return buildRow('diary_entries', { id: deriveId(userId, fields.date), ...fields }, CREATED_AT);
}
