import { getYearActivity } from './yearActivity';
import { buildLog } from '../../test/support/routineLogs';
import {
  buildCheck,
  buildGoal,
  buildGoalEntry,
  buildRoutine,
  buildTodo,
} from '../../test/support/rows';
import { resolveInstant } from '../dates/instant';
import { listDates } from '../dates/localDate';
import { buildContinuedLog } from '../routines/lineage';

function getActivity({ entries = [], todos = [], ...fields }) {
  const log = buildLog({ start_date: '2026-12-01', ...fields });
  const goalEntries = entries.map((entry) => ({ ...entry, goal_id: log.goal.id }));
  const history = { goals: [log.goal], logs: [log], entries: goalEntries, todos };
  return getYearActivity(history, 2027, '2027-03-01', 'mon');
}

test('counts only the part of a streak inside the year', () => {
  const checks = listDates({ start: '2026-12-20', end: '2027-01-05' });
  expect(getActivity({ checks }).bestStreaks).toMatchObject([{ length: 5, start: '2027-01-01' }]);
});

test('finds a comeback from a lapse that began in the previous year', () => {
  const { comebacks } = getActivity({ checks: ['2026-12-01', '2026-12-20', '2027-01-02'] });
  expect(comebacks).toMatchObject([{ date: '2027-01-02', gapDayCount: 12 }]);
});

test('finds each comeback of a carried-on routine once, under the goal that it returned to', () => {
  const earlierDates = ['2027-01-01', '2027-01-10'];
  const earlierLog = buildLog({ end_date: '2027-01-20', checks: earlierDates });
  const goal = buildGoal();
  const buildRows = (routine, dates) => {
    const checks = dates.map((date) => buildCheck(routine, date));
    return { routine, checks, breaks: [], dayRows: [] };
  };
  const log = buildContinuedLog(
    buildRows(buildRoutine({ goal_id: goal.id, start_date: '2027-01-21' }), ['2027-01-25']),
    [buildRows(earlierLog.routine, earlierDates)],
    goal,
  );
  const history = {
    goals: [goal, earlierLog.goal],
    logs: [earlierLog, log],
    entries: [],
    todos: [],
  };
  expect(getYearActivity(history, 2027, '2027-03-01', 'mon').comebacks).toEqual([
    { date: '2027-01-25', gapDayCount: 14, goal },
    { date: '2027-01-10', gapDayCount: 8, goal: earlierLog.goal },
  ]);
});

test('counts a return to two goals on one day as one comeback', () => {
  const logs = ['2027-01-02', '2027-01-01'].map((date) =>
    buildLog({ checks: [date, '2027-01-20'] }),
  );
  const history = { goals: logs.map(({ goal }) => goal), logs, entries: [], todos: [] };
  const { comebacks } = getYearActivity(history, 2027, '2027-03-01', 'mon');
  expect(comebacks).toMatchObject([{ gapDayCount: 18 }]);
});

test("counts a routine's amounts once when its goal includes them", () => {
  const { amounts } = getActivity({
    goal: { target_amount: 500, unit: 'km' },
    daily_amount: 5,
    unit: 'km',
    days: { '2026-12-30': { amount: 9 }, '2027-01-02': { amount: 5 } },
    entries: [buildGoalEntry({ amount: 2.5 })],
  });
  expect(amounts).toMatchObject([{ amount: 7.5, unit: 'km' }]);
});

test('reports a measurement from its last value of the previous year', () => {
  const { amounts } = getActivity({
    goal: { measure: 'latest', start_amount: 82, target_amount: 76 },
    entries: [buildGoalEntry({ date: '2026-12-20', amount: 81 }), buildGoalEntry({ amount: 79 })],
  });
  expect(amounts).toMatchObject([{ initialAmount: 81, amount: 79 }]);
});

test('counts to-dos by the local day of completion', () => {
  const todos = [resolveInstant('2026-12-31', '23:59'), resolveInstant('2027-01-01', '00:00')].map(
    (done_at) => buildTodo({ done: true, done_at }),
  );
  expect(getActivity({ todos }).doneTodoCount).toBe(1);
});
