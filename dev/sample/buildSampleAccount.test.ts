import { randomUUID } from 'node:crypto';

import { listRecentImports } from '@domain/files/importLog';
import { mapPredecessors } from '@domain/routines/lineage';
import { buildRoutineLog } from '@domain/routines/routineLog';
import { isSlipping } from '@domain/routines/slipping';

import { buildSampleAccount } from './buildSampleAccount';

const TODAY = '2027-01-07';
const rows = buildSampleAccount(randomUUID(), TODAY);

test.each([
  ['todos', 'list_id'],
  ['todos', 'duration_min'],
  ['todos', 'lead_days'],
  ['todos', 'rrule'],
  ['goals', 'target_amount'],
  ['goals', 'closing_note'],
  ['goal_entries', 'note'],
  ['routines', 'daily_amount'],
  ['routines', 'sort_key'],
  ['routine_days', 'note'],
  ['routine_days', 'planned'],
  ['breaks', 'reason'],
  ['events', 'color'],
  ['events', 'goal_id'],
  ['events', 'second_remind_min'],
  ['events', 'continuation_end_time'],
])('a row of %s sets %s', (table, field) => {
  expect(rows[table].some((row) => row[field])).toBe(true);
});

test('two imports are recent', () => {
  expect(listRecentImports(rows.import_logs, TODAY)).toMatchObject([
    { file_name: 'running-club.ics', summary: expect.stringContaining('2 events') },
    { file_name: 'daylio_export.csv', summary: expect.stringContaining('2 diary entries') },
  ]);
});

test('one break has no end', () => {
  expect(rows.breaks.filter(({ end_date }) => end_date === null)).toHaveLength(1);
});

test('one routine continues another', () => {
  const routinesById = Object.fromEntries(rows.routines.map((routine) => [routine.id, routine]));
  expect(mapPredecessors(routinesById).size).toBe(1);
});

test('one routine is slipping', () => {
  const routine = rows.routines.find(({ title }) => title === 'Phone away by ten');
  const goal = rows.goals.find(({ id }) => id === routine.goal_id);
  const checks = rows.routine_checks.filter(({ routine_id }) => routine_id === routine.id);

  expect(isSlipping(buildRoutineLog(routine, goal, checks, [], []), TODAY, 'mon')).toBe(true);
});
