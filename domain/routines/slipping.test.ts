import { isSlipping } from './slipping';
import { buildLog, buildMonthly, buildWeekdays, buildWeekly } from '../../test/support/routineLogs';

// 4 January 2027 is a Monday.
const toDate = (day) => `2027-01-${String(day).padStart(2, '0')}`;
const toDates = (...days) => days.map(toDate);

/** A Thursday. */
const TODAY = toDate(14);

const ONCE_A_WEEK_UNTIL_MONDAY = [{ ...buildWeekly(1), end_date: toDate(11) }];

describe('isSlipping', () => {
  test.each([
    ['three missed days', { checks: toDates(10) }],
    ['three missed weekdays, on a day off', { ...buildWeekdays(1, 3), checks: toDates(4) }],
    ['three missed days around a break', { checks: toDates(8), breaks: [toDates(11, 12)] }],
    ['a last week under half its target', { ...buildWeekly(3), checks: toDates(5) }],
    ['a last month under half its target', { ...buildMonthly(2), start_date: '2026-12-01' }],
    [
      'a last week under half of an earlier, higher quota',
      {
        ...buildWeekly(2),
        earlier_frequencies: [{ ...buildWeekly(3), end_date: toDate(11) }],
        checks: toDates(5),
      },
    ],
  ])('is true for %s', (_, fields) => {
    expect(isSlipping(buildLog(fields), TODAY, 'mon')).toBe(true);
  });

  test.each([
    ['two missed days', { checks: toDates(11) }],
    ['two missed weekdays', { ...buildWeekdays(1, 3), checks: toDates(6) }],
    ['a routine checked today', { checks: [TODAY] }],
    ['a routine that started two days ago', { start_date: toDate(12) }],
    ['a routine on a break', { breaks: [[TODAY, null]] }],
    ['unchecked days within a break', { checks: toDates(8), breaks: [toDates(9, 12)] }],
    ['an ended routine', { end_date: toDate(13) }],
    ['a completed goal', { goal: { status: 'abandoned', completed_on: TODAY } }],
    ['a last week at half its target', { ...buildWeekly(4), checks: toDates(5, 6) }],
    ['a quota with a check this week', { ...buildWeekly(3), checks: toDates(11) }],
    ['a partial last week', { ...buildWeekly(3), start_date: toDate(5) }],
    ['a last week within a break', { ...buildWeekly(3), breaks: [toDates(4, 10)] }],
    [
      'a last week that met an earlier, lower quota',
      { ...buildWeekly(5), earlier_frequencies: ONCE_A_WEEK_UNTIL_MONDAY, checks: toDates(5) },
    ],
    [
      'a last week under a monthly quota',
      {
        ...buildWeekly(2),
        earlier_frequencies: [{ ...buildMonthly(1), end_date: toDate(13) }],
        start_date: toDate(1),
        checks: toDates(1),
      },
    ],
    ['two missed days after a quota', { earlier_frequencies: ONCE_A_WEEK_UNTIL_MONDAY }],
  ])('is false for %s', (_, fields) => {
    expect(isSlipping(buildLog(fields), TODAY, 'mon')).toBe(false);
  });
});
