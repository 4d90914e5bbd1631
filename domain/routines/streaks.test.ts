import { findLongestStreak, getBestStreak, getCurrentStreak } from './streaks';
import {
  buildLog,
  buildMonthly,
  buildWeekdays,
  buildWeekly,
  DAILY,
} from '../../test/support/routineLogs';

// 1 February 2027 is a Monday.
const listFebruaryDates = (...days) => days.map((day) => `2027-02-${String(day).padStart(2, '0')}`);

const getLength = (log, today) => getCurrentStreak(log, today, 'mon').length;

describe('getCurrentStreak', () => {
  test('skips days off', () => {
    const log = buildLog({ ...buildWeekdays(2, 4), checks: listFebruaryDates(2, 4, 9) });
    expect(getCurrentStreak(log, '2027-02-10', 'mon')).toMatchObject({ length: 3, unit: 'day' });
  });

  test('survives an unfinished current day', () => {
    expect(getLength(buildLog({ checks: listFebruaryDates(1, 2) }), '2027-02-03')).toBe(2);
  });

  test('ends at a missed due day', () => {
    expect(getLength(buildLog({ checks: listFebruaryDates(1, 2) }), '2027-02-04')).toBe(0);
  });

  test('survives an unfinished current week', () => {
    const log = buildLog({ ...buildWeekly(2), checks: listFebruaryDates(1, 2, 9, 14) });
    expect(getCurrentStreak(log, '2027-02-21', 'mon')).toMatchObject({ length: 2, unit: 'week' });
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
    expect(getCurrentStreak(log, '2027-03-20', 'mon')).toMatchObject({ length: 2, unit: 'month' });
  });

  test('continues across a frequency change in mid-week', () => {
    const log = buildLog({
      ...buildWeekly(3),
      earlier_frequencies: [{ ...buildWeekly(2), end_date: '2027-02-09' }],
      checks: listFebruaryDates(1, 2, 8, 12, 15, 16, 17),
    });
    expect(getLength(log, '2027-02-18')).toBe(3);
  });

  test('ends at a week with a frequency change that misses both targets', () => {
    const log = buildLog({
      ...buildWeekly(3),
      earlier_frequencies: [{ ...buildWeekly(2), end_date: '2027-02-09' }],
      checks: listFebruaryDates(1, 2, 8, 15, 16, 17),
    });
    expect(getLength(log, '2027-02-18')).toBe(1);
  });

  test('continues from daily to chosen weekdays', () => {
    const log = buildLog({
      ...buildWeekdays(4),
      earlier_frequencies: [{ ...DAILY, end_date: '2027-02-02' }],
      checks: listFebruaryDates(1, 2, 4),
    });
    expect(getLength(log, '2027-02-06')).toBe(3);
  });

  test('restarts when the unit changes', () => {
    const log = buildLog({
      earlier_frequencies: [{ ...buildWeekly(1), end_date: '2027-02-02' }],
      checks: listFebruaryDates(2, 3),
    });
    expect(getCurrentStreak(log, '2027-02-03', 'mon')).toMatchObject({ length: 1, unit: 'day' });
  });
});

describe('getBestStreak', () => {
  test('includes a streak in an earlier unit', () => {
    const log = buildLog({
      ...buildWeekly(3),
      earlier_frequencies: [{ ...DAILY, end_date: '2027-02-09' }],
      checks: listFebruaryDates(6, 7, 8, 9),
    });
    expect(getBestStreak(log, '2027-02-20', 'mon')).toMatchObject({ length: 4, unit: 'day' });
  });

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
