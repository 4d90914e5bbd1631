import { randomUUID } from 'node:crypto';

import { listDates } from '@domain/dates/localDate';
import { mapPredecessors } from '@domain/routines/lineage';
import { buildRoutineLog } from '@domain/routines/routineLog';
import { isSlipping } from '@domain/routines/slipping';

import { buildSampleAccount } from './buildSampleAccount';

const rows = buildSampleAccount(randomUUID(), '2027-01-07');

test.each([
  ['todos', 'list_id'],
  ['todos', 'duration_min'],
  ['todos', 'lead_days'],
  ['todos', 'rrule'],
  ['goals', 'target_amount'],
  ['goals', 'closing_note'],
  ['goal_entries', 'note'],
  ['routines', 'daily_amount'],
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

test('one routine continues another', () => {
  const routinesById = Object.fromEntries(rows.routines.map((routine) => [routine.id, routine]));
  expect(mapPredecessors(routinesById).size).toBe(1);
});

test.each(listDates({ start: '2027-01-04', end: '2027-01-10' }))(
  'a routine is slipping on %s',
  (today) => {
    const { routines, goals, routine_checks } = buildSampleAccount(randomUUID(), today);
    const routine = routines.find(({ title }) => title === 'Plank and bridges');
    const goal = goals.find(({ id }) => id === routine.goal_id);
    const checks = routine_checks.filter(({ routine_id }) => routine_id === routine.id);

    expect(isSlipping(buildRoutineLog(routine, goal, checks, [], []), today, 'mon')).toBe(true);
  },
);
