import { describeFrequency } from './frequency';
import { buildMonthly, buildWeekdays, buildWeekly } from '../../test/support/routineLogs';
import { buildRoutine } from '../../test/support/rows';

describe('describeFrequency', () => {
  test.each([
    ['Every day', {}],
    ['Once a week', buildWeekly(1)],
    ['3 times a week', buildWeekly(3)],
    ['Twice a month', buildMonthly(2)],
    ['Monday to Friday', buildWeekdays(5, 4, 3, 2, 1)],
    ['Weekends', buildWeekdays(6, 0)],
    ['Wed, Sun', buildWeekdays(0, 3)],
  ])('returns "%s"', (expected, frequency) => {
    expect(describeFrequency(buildRoutine(frequency), 'mon')).toBe(expected);
  });

  test('orders weekdays by the week start', () => {
    expect(describeFrequency(buildRoutine(buildWeekdays(0, 3)), 'sun')).toBe('Sun, Wed');
  });
});
