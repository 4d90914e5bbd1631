import { randomUUID } from 'node:crypto';

import {
  excludesInactiveRange,
  findInactiveRange,
  hasMissedDay,
  listActivityDates,
} from './absence';
import { buildLog, buildMonthly, buildWeekdays, buildWeekly } from '../../test/support/routineLogs';
import {
  buildCheck,
  buildDiaryEntry,
  buildGoal,
  buildGoalEntry,
  buildReview,
  buildRoutine,
  buildRoutineDay,
  buildTodo,
  buildVision,
} from '../../test/support/rows';
import { resolveInstant } from '../dates/instant';

const TODAY = '2027-01-15';

describe('findInactiveRange', () => {
  test.each([
    ['three inactive days', ['01-11'], null],
    ['four inactive days', ['01-10'], { start: '2027-01-11', end: '2027-01-14' }],
    ['activity today', ['01-10', '01-15'], { start: '2027-01-11', end: '2027-01-14' }],
    ['a future entry', ['01-10', '01-20'], { start: '2027-01-11', end: '2027-01-14' }],
    ['the third day back', ['01-08', '01-13', '01-14'], { start: '2027-01-09', end: '2027-01-12' }],
    ['the fourth day back', ['01-07', '01-12'], null],
    ['no earlier activity', ['01-15'], null],
  ])('with %s', (_, days, expected) => {
    const dates = days.map((day) => `2027-${day}`);
    expect(findInactiveRange(dates, TODAY)).toEqual(expected);
  });
});

test.each([
  [['01-11'], true],
  [['01-12', '01-13', '01-14'], true],
  [['01-10'], false],
  [['01-13', '01-14'], false],
  [[], false],
])('excludesInactiveRange of %j is %s', (days, expected) => {
  const dates = days.map((day) => `2027-${day}`);
  expect(excludesInactiveRange(dates, TODAY)).toBe(expected);
});

describe('listActivityDates', () => {
  test('returns the three latest distinct dates before today', () => {
    const todos = ['02', '09', '15', '09', '14', '05'].map((day) =>
      buildTodo({ created_at: resolveInstant(`2027-01-${day}`, '00:00') }),
    );
    expect(listActivityDates('todos', todos, TODAY)).toEqual([
      '2027-01-14',
      '2027-01-09',
      '2027-01-05',
    ]);
  });

  test('counts the days on which a to-do was added and completed', () => {
    const todo = buildTodo({
      created_at: resolveInstant('2027-01-03', '23:30'),
      done: true,
      done_at: resolveInstant('2027-01-09', '00:30'),
    });
    expect(listActivityDates('todos', [todo], TODAY)).toEqual(['2027-01-09', '2027-01-03']);
  });

  test.each([
    ['diary_entries', buildDiaryEntry(randomUUID(), { date: '2027-01-12', body: 'Exam day' })],
    ['routine_days', buildRoutineDay(buildRoutine(), '2027-01-12', { note: 'Bring spikes' })],
  ])('counts a row of %s for a later date on the day of its writing', (table, row) => {
    const instant = resolveInstant('2027-01-05', '12:00');
    const rows = [{ ...row, created_at: instant, updated_at: instant }];
    expect(listActivityDates(table, rows, TODAY)).toEqual(['2027-01-05']);
  });

  test.each([
    ['routine_checks', buildCheck(buildRoutine(), '2027-01-12')],
    ['routine_days', buildRoutineDay(buildRoutine(), '2027-01-12', { amount: 5 })],
    ['vision_reviews', buildReview(buildVision(), '2027-01-12')],
    ['goal_entries', buildGoalEntry({ date: '2027-01-12' })],
  ])('counts a late row of %s on the day of its writing', (table, row) => {
    const instant = resolveInstant('2027-01-14', '12:00');
    const rows = [{ ...row, created_at: instant, updated_at: instant }];
    expect(listActivityDates(table, rows, TODAY)).toEqual(['2027-01-14']);
  });

  test('does not count a closing day that was set back', () => {
    const goal = {
      ...buildGoal({ status: 'achieved', completed_on: '2027-01-12' }),
      created_at: resolveInstant('2027-01-05', '12:00'),
      updated_at: resolveInstant(TODAY, '12:00'),
    };
    expect(listActivityDates('goals', [goal], TODAY)).toEqual(['2027-01-05']);
  });

  test('does not count a day that was only planned', () => {
    const day = buildRoutineDay(buildRoutine(), '2027-01-12', { planned: true });
    expect(listActivityDates('routine_days', [day], TODAY)).toEqual([]);
  });
});

describe('hasMissedDay from Monday to Thursday', () => {
  const range = { start: '2027-01-11', end: '2027-01-14' };

  test.each([
    ['a daily routine', {}, true],
    ['a daily routine on a break', { breaks: [['2027-01-11', null]] }, false],
    ['a weekend routine', buildWeekdays(0, 6), false],
    ['a weekly quota that can still be met', buildWeekly(3), false],
    ['a weekly quota that can no longer be met', buildWeekly(4), true],
    ['a monthly quota', buildMonthly(2), false],
    ['an achieved goal', { goal: { status: 'achieved', completed_on: TODAY } }, false],
  ])('for %s', (_, fields, expected) => {
    expect(hasMissedDay(buildLog(fields), range, TODAY, 'mon')).toBe(expected);
  });

  test('for a routine that was carried on from an achieved goal', () => {
    const log = buildLog({ goal: { status: 'achieved', completed_on: TODAY } });
    expect(hasMissedDay({ ...log, isContinued: true }, range, TODAY, 'mon')).toBe(true);
  });
});
