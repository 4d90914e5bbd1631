import { randomUUID } from 'node:crypto';

import {
  countKeptStreaks,
  getPostponedDeadline,
  listCheckableDates,
  resumeAfterAbsence,
} from './resume';
import { buildLog, buildWeekdays, buildWeekly } from '../../test/support/routineLogs';
import { buildGoal, buildTodo } from '../../test/support/rows';
import { getDayOfMonth } from '../dates/localDate';

const TODAY = '2027-02-11';
const userId = randomUUID();
const absence = { start: '2027-01-30', end: '2027-02-10' };

function listPatches(table, choices) {
  const defaults = { isBreak: false, checks: [], todosToSpread: [], goalsToPostpone: [] };
  return resumeAfterAbsence(
    { userId, absence, ...defaults, ...choices },
    TODAY,
    `${TODAY}T09:00:00Z`,
  )
    .filter((mutation) => mutation.table === table)
    .map(({ id, patch }) => ({ id, ...patch }));
}

const buildLateTodo = (fields) => buildTodo({ due_date: '2027-02-01', ...fields });

describe('spreading late to-dos', () => {
  test.each([
    [3, [11, 12, 13]],
    [9, [11, 11, 12, 13, 14, 14, 15, 16, 17]],
  ])('distributes %i of them from today on', (length, days) => {
    const todosToSpread = Array.from({ length }, () => buildLateTodo());
    const patches = listPatches('todos', { todosToSpread });
    expect(patches.map(({ due_date }) => getDayOfMonth(due_date))).toEqual(days);
  });

  test('puts the highest priority first', () => {
    const urgent = buildLateTodo({ priority: 'high', due_date: '2027-02-09' });
    const patches = listPatches('todos', { todosToSpread: [buildLateTodo(), urgent] });
    expect(patches[0]).toMatchObject({ id: urgent.id, due_date: TODAY });
  });

  test('moves a repeating one to today and leaves its series', () => {
    const daily = buildLateTodo({ rrule: 'FREQ=DAILY' });
    const todosToSpread = [buildLateTodo({ priority: 'high' }), daily];
    expect(listPatches('todos', { todosToSpread })).toContainEqual({
      id: daily.id,
      due_date: TODAY,
      series_date: '2027-02-01',
    });
  });
});

describe('postponing a goal', () => {
  test.each([
    ['by the 12 days of the absence', { deadline: '2027-02-20' }, '2027-03-04'],
    [
      'by the days since its start',
      { start_date: '2027-02-08', deadline: '2027-02-20' },
      '2027-02-23',
    ],
    ['to at least a week from today', { deadline: '2027-01-10' }, '2027-02-18'],
  ])('moves the deadline %s', (_, fields, expected) => {
    expect(getPostponedDeadline(buildGoal(fields), absence, TODAY)).toBe(expected);
  });

  test('extends a routine that ended on the deadline', () => {
    const log = buildLog({ end_date: '2027-02-08', goal: { deadline: '2027-02-08' } });
    const goalsToPostpone = [{ goal: log.goal, logs: [log] }];
    expect(listPatches('routines', { goalsToPostpone })).toMatchObject([
      { end_date: '2027-02-20' },
    ]);
  });
});

test('countKeptStreaks omits a streak that had ended before the absence', () => {
  const logs = [buildLog({ checks: ['2027-01-29'] }), buildLog({ checks: ['2027-01-27'] })];
  expect(countKeptStreaks(logs, userId, absence, 'mon')).toBe(1);
});

test('countKeptStreaks omits a streak that only the break would start', () => {
  const log = buildLog({ ...buildWeekly(4), checks: ['2027-01-25', '2027-01-26', '2027-01-27'] });
  expect(countKeptStreaks([log], userId, absence, 'mon')).toBe(0);
});

test('countKeptStreaks omits a routine that ended during the absence', () => {
  const log = buildLog({ checks: ['2027-01-29'], end_date: '2027-02-05' });
  expect(countKeptStreaks([log], userId, absence, 'mon')).toBe(0);
});

test('listCheckableDates omits rest days', () => {
  const log = buildLog(buildWeekdays(1));
  expect(listCheckableDates(log, absence)).toEqual(['2027-02-01', '2027-02-08']);
});
