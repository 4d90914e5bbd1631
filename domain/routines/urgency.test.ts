import { describeUrgency } from './urgency';
import { buildLog, buildMonthly, buildWeekly } from '../../test/support/routineLogs';

// 1 February 2027 is a Monday.
const toDate = (day) => `2027-02-0${day}`;

describe('describeUrgency', () => {
  test.each([
    [[1], 5, null],
    [[1], 6, '2 to go, 2 days left'],
    [[], 6, 'Room for 2 more'],
    [[6], 6, 'Room for 1 more'],
    [[1, 6], 6, '1 to go, 1 day left'],
    [[1, 6, 7], 7, 'Made it just in time'],
    [[1, 7], 7, 'A fresh start tomorrow'],
    [[1, 2, 3], 7, null],
    [[1, 2, 3, 7], 7, null],
  ])('for 3 a week checked on days %j is on day %i %j', (days, day, expected) => {
    const log = buildLog({ ...buildWeekly(3), checks: days.map(toDate) });
    expect(describeUrgency(log, toDate(day), 'mon')).toBe(expected);
  });

  test('counts to the end of the month for a monthly quota', () => {
    expect(describeUrgency(buildLog(buildMonthly(3)), '2027-02-26', 'mon')).toBe(
      '3 to go, 3 days left',
    );
  });

  test('names the next period if a break covers the rest of this one', () => {
    const breaks = [[toDate(4), toDate(7)]];
    const log = buildLog({ ...buildWeekly(3), checks: [toDate(3)], breaks });
    expect(describeUrgency(log, toDate(3), 'mon')).toBe('A fresh start next week');
  });

  test.each([
    ['the routine ends today', { end_date: toDate(7) }],
    ['a break starts tomorrow', { breaks: [[toDate(8), null]] }],
  ])('promises no fresh start if %s', (_name, fields) => {
    const log = buildLog({ ...buildWeekly(3), checks: [toDate(7)], ...fields });
    expect(describeUrgency(log, toDate(7), 'mon')).toBe('No days left this week');
  });

  test('does not count break days as days left', () => {
    const log = buildLog({ ...buildWeekly(3), breaks: [[toDate(5), null]] });
    expect(describeUrgency(log, toDate(3), 'mon')).toBe('2 to go, 2 days left');
  });

  test('is null in a first period that is too short for the quota', () => {
    const log = buildLog({ ...buildWeekly(3), start_date: toDate(6) });
    expect(describeUrgency(log, toDate(6), 'mon')).toBeNull();
  });
});
