import fc from 'fast-check';

import { buildPaceSeries } from './paceSeries';
import { formatPercent, getGoalProgress, getRoutineProgress } from './progress';
import { buildLog, buildMonthly, buildWeekdays, buildWeekly } from '../../test/support/routineLogs';
import { addDays, countDaysInMonth, getWeekday, listDates } from '../dates/localDate';
import { countExpectedChecks } from '../routines/expectation';

const listDays = (start, dayCount) => listDates({ start, end: addDays(start, dayCount - 1) });

const LOWERED_FREQUENCY = {
  ...buildWeekly(1),
  earlier_frequencies: [{ ...buildWeekly(2), end_date: '2027-01-08' }],
};

describe('getRoutineProgress', () => {
  test.each([
    ['3 a week', buildWeekly(3), '2027-01-07', '2027-01-19', 6, 5, 83],
    ['10 a month', buildMonthly(10), '2027-01-20', '2027-02-14', 9, 6, 67],
    ['31 a month in February', buildMonthly(31), '2027-02-01', '2027-02-28', 28, 28, 100],
    ['Mon, Wed, Fri', buildWeekdays(1, 3, 5), '2027-01-04', '2027-01-13', 5, 4, 80],
    ['2 a week, then 1 a week', LOWERED_FREQUENCY, '2026-12-28', '2027-01-09', 4, 3, 75],
  ])('measures %s', (_, frequency, start, today, expectedCount, checkCount, percent) => {
    const log = buildLog({ ...frequency, start_date: start, checks: listDays(start, checkCount) });
    expect(getRoutineProgress(log, today)).toEqual({ checkCount, expectedCount, percent });
  });

  test('stops on the day that the goal was completed', () => {
    const log = buildLog({
      checks: listDays('2027-01-01', 27),
      goal: { status: 'achieved', completed_on: '2027-01-30' },
    });
    expect(getRoutineProgress(log, '2027-03-31')).toEqual({
      checkCount: 27,
      expectedCount: 30,
      percent: 90,
    });
  });

  test('continues past the deadline of an active goal', () => {
    const log = buildLog({ goal: { deadline: '2027-01-10' } });
    expect(getRoutineProgress(log, '2027-01-20').expectedCount).toBe(20);
  });

  test('ignores checks outside the dates of the routine', () => {
    const log = buildLog({
      start_date: '2027-01-05',
      end_date: '2027-01-08',
      checks: ['2027-01-04', '2027-01-05', '2027-01-09'],
    });
    expect(getRoutineProgress(log, '2027-02-01')).toMatchObject({ checkCount: 1, percent: 25 });
  });

  test('caps the percentage at 100', () => {
    const log = buildLog({ ...buildWeekly(1), checks: listDays('2027-01-01', 7) });
    expect(getRoutineProgress(log, '2027-01-07').percent).toBe(100);
  });

  test('never rounds up to 100 while a check is missing', () => {
    const log = buildLog({ checks: listDays('2027-01-01', 364) });
    expect(getRoutineProgress(log, '2027-12-31').percent).toBe(99);
  });
});

describe('getGoalProgress', () => {
  test('divides all checks by all expected checks', () => {
    const logs = [buildLog({ checks: listDays('2027-01-01', 7) }), buildLog(buildWeekly(3))];
    expect(getGoalProgress(logs, '2027-01-07').percent).toBe(70);
  });

  test('shows a dash without routines', () => {
    expect(formatPercent(getGoalProgress([], '2027-01-07').percent)).toBe('–');
  });

  test('has no percentage before the first routine starts', () => {
    const logs = [buildLog({ start_date: '2027-02-01' })];
    expect(getGoalProgress(logs, '2027-01-07').percent).toBeNull();
  });
});

describe('countExpectedChecks', () => {
  const countChecks = (frequency, range) =>
    countExpectedChecks(buildLog({ ...frequency, start_date: range.start }), range);

  const rangeArbitrary = fc.tuple(fc.nat(1500), fc.nat(400)).map(([offset, length]) => ({
    start: addDays('2026-01-01', offset),
    end: addDays('2026-01-01', offset + length),
  }));

  test('equals the rational sum of daily shares for a monthly quota', () => {
    const property = fc.property(
      rangeArbitrary,
      fc.integer({ min: 1, max: 31 }),
      (range, count) => {
        const denominator = 28n * 29n * 30n * 31n;
        const numerator = listDates(range)
          .map(countDaysInMonth)
          .reduce(
            (sum, days) => sum + (BigInt(Math.min(count, days)) * denominator) / BigInt(days),
            0n,
          );
        const expected = Number((numerator + denominator - 1n) / denominator);
        expect(countChecks(buildMonthly(count), range)).toBe(expected);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  test('equals the number of matching days for chosen weekdays', () => {
    const weekdaysArbitrary = fc.uniqueArray(fc.nat(6), { minLength: 1 });
    const property = fc.property(rangeArbitrary, weekdaysArbitrary, (range, weekdays) => {
      const matchingDates = listDates(range).filter((date) => weekdays.includes(getWeekday(date)));
      expect(countChecks(buildWeekdays(...weekdays), range)).toBe(matchingDates.length);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('buildPaceSeries', () => {
  const log = buildLog({ ...buildMonthly(10), checks: listDays('2027-01-10', 12) });

  test('runs from the start of the goal to today', () => {
    const series = buildPaceSeries(log.goal, [log], '2027-02-14');
    expect(series[0].date).toBe('2027-01-01');
    expect(series.at(-1).date).toBe('2027-02-14');
  });

  test('agrees with the progress of the goal today', () => {
    const { checkCount, expectedCount } = getGoalProgress([log], '2027-02-15');
    const series = buildPaceSeries(log.goal, [log], '2027-02-15');
    expect(series.at(-1)).toEqual({
      date: '2027-02-15',
      checkCount,
      expectedCount,
    });
  });

  test('expects nothing before the goal starts', () => {
    expect(buildPaceSeries(log.goal, [log], '2026-12-20')).toEqual([
      { date: '2026-12-20', expectedCount: 0, checkCount: 0 },
    ]);
  });

  test('extends to today for an overdue goal', () => {
    expect(buildPaceSeries(log.goal, [log], '2028-01-09').at(-1).date).toBe('2028-01-09');
  });

  test('ends on the completion date', () => {
    const completed = buildLog({ goal: { status: 'achieved', completed_on: '2027-01-30' } });
    expect(buildPaceSeries(completed.goal, [completed], '2027-06-01').at(-1)).toEqual({
      date: '2027-01-30',
      expectedCount: 30,
      checkCount: 0,
    });
  });
});
