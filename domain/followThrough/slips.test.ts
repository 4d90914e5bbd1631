import { findEasierAmount, listEasierFrequencies, listSlippingLogs } from './slips';
import {
  buildLog,
  buildMonthly,
  buildWeekdays,
  buildWeekly,
  DAILY,
} from '../../test/support/routineLogs';
import { buildRoutine } from '../../test/support/rows';
import { describeFrequency } from '../routines/frequency';

test('listSlippingLogs starts with the routine that has missed the most', () => {
  const [kept, recent, oldest] = ['14', '11', '05'].map((day) =>
    buildLog({ checks: [`2027-01-${day}`] }),
  );
  expect(listSlippingLogs([kept, recent, oldest], '2027-01-15', 'mon')).toEqual([oldest, recent]);
});

test.each([
  [DAILY, ['5 times a week', '3 times a week', 'Once a week']],
  [buildWeekdays(1, 3, 5), ['Twice a week', 'Once a week']],
  [buildWeekly(2), ['Once a week']],
  [buildWeekly(1), ['Twice a month', 'Once a month']],
  [buildMonthly(10), ['5 times a month', 'Once a month']],
  [buildMonthly(1), []],
])('listEasierFrequencies of %j is %j', (fields, expected) => {
  const frequencies = listEasierFrequencies(buildRoutine(fields));
  expect(frequencies.map((frequency) => describeFrequency(frequency, 'mon'))).toEqual(expected);
});

test.each([
  [20, 10],
  [5, 3],
  [1, null],
  [null, null],
])('findEasierAmount of %p is %p', (daily_amount, expected) => {
  expect(findEasierAmount(buildRoutine({ daily_amount }))).toBe(expected);
});
