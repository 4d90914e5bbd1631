import {
  countQuotaShortfall,
  describePeriodCount,
  getDayCompletion,
  getPeriodCount,
  isDueOn,
  isPendingOn,
} from './dueRule';
import {
  buildLog,
  buildMonthly,
  buildWeekdays,
  buildWeekly,
  DAILY,
} from '../../test/support/routineLogs';

// 1 February 2027 is a Monday.

describe('getPeriodCount', () => {
  test.each([
    ['mon', 0],
    ['sun', 1],
  ])('follows the week start %s', (weekStart, checkCount) => {
    const log = buildLog({ ...buildWeekly(2), checks: ['2027-02-06', '2027-02-07'] });
    expect(getPeriodCount(log, '2027-02-08', weekStart)).toMatchObject({ checkCount, target: 2 });
  });

  test('covers the days after the viewed day', () => {
    const log = buildLog({ checks: ['2027-02-01', '2027-02-07'] });
    expect(getPeriodCount(log, '2027-02-02', 'mon')).toMatchObject({ checkCount: 2, target: 7 });
  });

  test('targets the number of chosen weekdays', () => {
    expect(getPeriodCount(buildLog(buildWeekdays(2, 4)), '2027-02-02', 'mon').target).toBe(2);
  });

  test('limits a monthly target to the length of the month', () => {
    expect(getPeriodCount(buildLog(buildMonthly(31)), '2027-02-02', 'mon').target).toBe(28);
  });

  test.each([
    ['2 to 3 a week', buildWeekly(2), buildWeekly(3), 2, 3],
    ['3 to 2 a week', buildWeekly(3), buildWeekly(2), 2, 2],
    ['daily to 5 a week', DAILY, buildWeekly(5), 5, 5],
    ['4 a month to 3 a week', buildMonthly(4), buildWeekly(3), 1, 3],
  ])(
    'targets the lower frequency in the week of a change from %s',
    (_, before, after, ...targets) => {
      const log = buildLog({
        ...after,
        earlier_frequencies: [{ ...before, end_date: '2027-02-02' }],
      });
      const dates = ['2027-02-03', '2027-02-08'];
      expect(dates.map((date) => getPeriodCount(log, date, 'mon').target)).toEqual(targets);
    },
  );
});

test('describePeriodCount has no count for a period before the start', () => {
  const log = buildLog({ start_date: '2027-02-01' });
  expect(describePeriodCount(log, '2027-01-28', '2027-02-04', 'mon')).toBe('not started yet');
});

describe('isDueOn', () => {
  test('is false outside the dates of the routine', () => {
    const log = buildLog({ start_date: '2027-02-02', end_date: '2027-02-03' });
    const dates = ['2027-02-01', '2027-02-02', '2027-02-03', '2027-02-04'];
    expect(dates.map((date) => isDueOn(log, date, 'mon'))).toEqual([false, true, true, false]);
  });

  test('follows the frequency in force on each day', () => {
    const earlier_frequencies = [{ ...DAILY, end_date: '2027-02-02' }];
    const log = buildLog({ ...buildWeekdays(4), earlier_frequencies });
    const dates = ['2027-02-02', '2027-02-03', '2027-02-04'];
    expect(dates.map((date) => isDueOn(log, date, 'mon'))).toEqual([true, false, true]);
  });

  test('is false on a day off', () => {
    expect(isDueOn(buildLog(buildWeekdays(2, 4)), '2027-02-10', 'mon')).toBe(false);
  });

  test('stays true after a check that leaves the quota unmet', () => {
    const log = buildLog({ ...buildWeekly(3), checks: ['2027-02-01', '2027-02-03'] });
    expect(isDueOn(log, '2027-02-03', 'mon')).toBe(true);
  });

  test('is false once the quota is met', () => {
    const log = buildLog({ ...buildWeekly(2), checks: ['2027-02-01', '2027-02-03'] });
    expect(isDueOn(log, '2027-02-04', 'mon')).toBe(false);
  });

  test('is unchanged for the days up to the completion of the goal', () => {
    const log = buildLog({ goal: { status: 'achieved', completed_on: '2027-02-03' } });
    expect(isDueOn(log, '2027-02-03', 'mon')).toBe(true);
    expect(isDueOn(log, '2027-02-04', 'mon')).toBe(false);
  });
});

describe('isPendingOn', () => {
  test('is false on a checked day only', () => {
    const log = buildLog({ checks: ['2027-02-03'] });
    expect(isPendingOn(log, '2027-02-03', 'mon')).toBe(false);
    expect(isPendingOn(log, '2027-02-04', 'mon')).toBe(true);
  });

  test('is false on the day that the goal was completed', () => {
    const log = buildLog({ goal: { status: 'achieved', completed_on: '2027-02-03' } });
    expect(isPendingOn(log, '2027-02-03', 'mon')).toBe(false);
  });
});

describe('getDayCompletion', () => {
  const getRing = (logs, date) => Object.values(getDayCompletion(logs, date, '2027-02-04', 'mon'));

  test('counts an unmet quota today', () => {
    const logs = [buildLog({ checks: ['2027-02-04'] }), buildLog(buildWeekly(3))];
    expect(getRing(logs, '2027-02-04')).toEqual([1, 2]);
  });

  test('counts a quota on a past day only if it was checked', () => {
    const logs = [buildLog(), buildLog({ ...buildWeekly(3), checks: ['2027-02-02'] })];
    expect(getRing(logs, '2027-02-02')).toEqual([1, 2]);
    expect(getRing(logs, '2027-02-03')).toEqual([0, 1]);
  });

  test('leaves out a quota that was met on earlier days', () => {
    const logs = [buildLog({ ...buildWeekly(1), checks: ['2027-02-02'] })];
    expect(getRing(logs, '2027-02-04')).toEqual([0, 0]);
  });

  test('keeps a quota that was met today', () => {
    const logs = [buildLog({ ...buildWeekly(1), checks: ['2027-02-04'] })];
    expect(getRing(logs, '2027-02-04')).toEqual([1, 1]);
  });
});

describe('countQuotaShortfall', () => {
  const START = '2027-02-01';

  function countInFebruary(fields, today) {
    const log = buildLog({ start_date: START, checks: ['2027-02-02'], ...fields });
    return countQuotaShortfall(log, START, '2027-02-28', today, 'mon');
  }

  test.each([
    ['the weeks that are over', buildWeekly(3), '2027-02-15', 5],
    ['no week on its last day', buildWeekly(3), '2027-02-07', 0],
    ['no partial first week', { ...buildWeekly(3), start_date: '2027-02-02' }, '2027-02-08', 0],
    ['no partial last week', { ...buildWeekly(3), end_date: '2027-02-10' }, '2027-03-01', 2],
    ['no week of a break', { ...buildWeekly(3), breaks: [['2027-02-08', null]] }, '2027-03-01', 2],
    ['a month that is over', buildMonthly(4), '2027-03-01', 3],
    ['nothing for a daily routine', DAILY, '2027-03-01', 0],
  ])('counts %s', (_, fields, today, expectedCount) => {
    expect(countInFebruary(fields, today)).toBe(expectedCount);
  });

  test('counts no week twice in a month that began with a weekly quota', () => {
    const earlier_frequencies = [{ ...buildWeekly(3), weekdays: null, end_date: '2027-02-21' }];
    expect(countInFebruary({ ...buildMonthly(12), earlier_frequencies }, '2027-03-01')).toBe(8);
  });
});
