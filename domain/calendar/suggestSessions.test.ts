import { listItems } from './items';
import { estimateLoad, suggestSessions } from './suggestSessions';
import { buildOccurrence, buildSpan } from '../../test/support/dayContents';
import { buildLog, buildMonthly, buildWeekly } from '../../test/support/routineLogs';
import { buildTodo } from '../../test/support/rows';
import { getDayOfMonth, getWeekRange } from '../dates/localDate';

const TODAY = '2027-01-07';
const NOW = '2027-01-07T09:20:00.000Z';

/** `loads` maps days of January to minutes. Returns days of the month. */
function suggestDays(logs, { loads = {}, weekDate = '2027-01-11' } = {}) {
  const context = { week: getWeekRange(weekDate, 'mon'), today: TODAY, weekStart: 'mon' };
  const loadsByDate = new Map(Object.entries(loads).map(([day, load]) => [`2027-01-${day}`, load]));
  return suggestSessions(logs, loadsByDate, context, NOW).map(({ row }) => getDayOfMonth(row.date));
}

describe('suggestSessions', () => {
  test('spreads sessions over an empty week', () => {
    expect(suggestDays([buildLog(buildWeekly(3))])).toEqual([11, 14, 17]);
  });

  test('avoids booked days', () => {
    const loads = { 11: 480, 12: 480, 16: 480 };
    expect(suggestDays([buildLog(buildWeekly(3))], { loads })).toEqual([13, 15, 17]);
  });

  test('avoids the days of a break', () => {
    const log = buildLog({ ...buildWeekly(3), breaks: [['2027-01-11', '2027-01-13']] });
    expect(suggestDays([log])).toEqual([14, 17]);
  });

  test('keeps its distance from a planned day', () => {
    const log = buildLog({ ...buildWeekly(2), days: { '2027-01-12': { planned: true } } });
    expect(suggestDays([log])).toEqual([15]);
  });

  test('uses no past day, and keeps its distance from a check', () => {
    const log = buildLog({ ...buildWeekly(3), checks: ['2027-01-06'] });
    expect(suggestDays([log], { weekDate: TODAY })).toEqual([8, 10]);
  });

  test('puts two routines on different days', () => {
    const logs = [buildLog(buildWeekly(2)), buildLog(buildWeekly(2))];
    expect(suggestDays(logs)).toEqual([11, 14, 12, 15]);
  });

  test('places the sessions of each month within that month', () => {
    const log = buildLog({ ...buildMonthly(1), checks: ['2027-03-02'] });
    expect(suggestDays([log], { weekDate: '2027-03-29' })).toEqual([1]);
  });
});

test.each([
  ['a timed event', { occurrences: [buildOccurrence({})] }, 45],
  ['a single all-day event', { occurrences: [buildOccurrence({ all_day: true })] }, 0],
  ['a day of a trip', { occurrences: [buildSpan('Trip', TODAY, '2027-01-09')] }, 240],
  ['a to-do with a duration', { todos: [buildTodo({ duration_min: 90 })] }, 90],
  ['a completed to-do', { todos: [buildTodo({ duration_min: 90, done: true })] }, 0],
])('estimateLoad of %s', (_name, sources, expectedMinutes) => {
  expect(estimateLoad(listItems(sources), TODAY)).toBe(expectedMinutes);
});
