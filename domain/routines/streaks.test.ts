import { findLongestStreak, getBestStreak, getCurrentStreak } from './streaks';
import { buildLog, buildMonthly, buildWeekdays, buildWeekly } from '../../test/support/routineLogs';

// 1 February 2027 is a Monday.
const listFebruaryDates = (...days) => days.map((day) => `2027-02-${String(day).padStart(2, '0')}`);

const getLength = (log, today) => getCurrentStreak(log, today, 'mon').length;

describe('getCurrentStreak', () => {
  test('skips days off', () => {
    const log = buildLog({ ...buildWeekdays(2, 4), checks: listFebruaryDates(2, 4, 9) });
    expect(getCurrentStreak(log, '2027-02-10', 'mon')).toEqual({ length: 3, unit: 'day' });
  });

  test('survives an unfinished current day', () => {
    expect(getLength(buildLog({ checks: listFebruaryDates(1, 2) }), '2027-02-03')).toBe(2);
  });

  test('ends at a missed due day', () => {
    expect(getLength(buildLog({ checks: listFebruaryDates(1, 2) }), '2027-02-04')).toBe(0);
  });

  test('survives an unfinished current week', () => {
    const log = buildLog({ ...buildWeekly(2), checks: listFebruaryDates(1, 2, 9, 14) });
    expect(getCurrentStreak(log, '2027-02-21', 'mon')).toEqual({ length: 2, unit: 'week' });
  });

  test('ends at a missed week', () => {
    const log = buildLog({ ...buildWeekly(2), checks: listFebruaryDates(1, 2, 9, 15, 16) });
    expect(getLength(log, '2027-02-17')).toBe(1);
  });

  test('survives a partial first week', () => {
    const checks = listFebruaryDates(7, 8, 9);
    const log = buildLog({ ...buildWeekly(2), start_date: '2027-02-07', checks });
    expect(getLength(log, '2027-02-15')).toBe(1);
  });

  test('counts met months', () => {
    const log = buildLog({ ...buildMonthly(1), checks: ['2027-01-31', '2027-02-01'] });
    expect(getCurrentStreak(log, '2027-03-20', 'mon')).toEqual({ length: 2, unit: 'month' });
  });

  test('continues across a frequency change in mid-week', () => {
    const predecessor = buildLog({
      ...buildWeekly(2),
      end_date: '2027-02-09',
      checks: listFebruaryDates(1, 2, 8),
    });
    const checks = listFebruaryDates(12, 15, 16, 17);
    const log = buildLog({ ...buildWeekly(3), start_date: '2027-02-10', checks, predecessor });
    expect(getLength(log, '2027-02-18')).toBe(3);
  });

  test('continues from daily to chosen weekdays', () => {
    const predecessor = buildLog({ end_date: '2027-02-02', checks: listFebruaryDates(1, 2) });
    const checks = listFebruaryDates(4);
    const log = buildLog({ ...buildWeekdays(4), start_date: '2027-02-03', checks, predecessor });
    expect(getLength(log, '2027-02-06')).toBe(3);
  });

  test('restarts when the unit changes', () => {
    const predecessor = buildLog({
      ...buildWeekly(1),
      end_date: '2027-02-02',
      checks: listFebruaryDates(2),
    });
    const log = buildLog({ start_date: '2027-02-03', checks: listFebruaryDates(3), predecessor });
    expect(getLength(log, '2027-02-03')).toBe(1);
  });
});

describe('getBestStreak', () => {
  test('finds the longest run', () => {
    const log = buildLog({ checks: listFebruaryDates(1, 3, 4, 5, 8, 9) });
    expect(getBestStreak(log, '2027-02-09', 'mon').length).toBe(3);
  });
});

describe('findLongestStreak', () => {
  test('compares streaks by the days that they span', () => {
    const weeks = { length: 3, unit: 'week' };
    expect(findLongestStreak([{ length: 20, unit: 'day' }, weeks])).toBe(weeks);
  });

  test('is null if every streak is empty', () => {
    expect(findLongestStreak([{ length: 0, unit: 'day' }])).toBeNull();
  });
});
