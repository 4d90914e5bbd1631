import { describeDayGroup, groupDayRoutines } from './dayGroups';
import { isWholeDayBreak } from './dueRule';
import { buildLog, buildMonthly, buildWeekdays, buildWeekly } from '../../test/support/routineLogs';

/** A Thursday. */
const TODAY = '2027-02-04';

function findGroup(log, date = TODAY) {
  const groups = groupDayRoutines([log], date, TODAY, 'mon');
  return Object.keys(groups).find((group) => groups[group].includes(log.routine.id));
}

describe('groupDayRoutines', () => {
  test('keeps a checked daily routine among the due routines', () => {
    expect(findGroup(buildLog({ checks: [TODAY] }))).toBe('due');
  });

  test('lists a met quota under its period', () => {
    expect(findGroup(buildLog({ ...buildWeekly(1), checks: ['2027-02-01'] }))).toBe('week');
    expect(findGroup(buildLog({ ...buildMonthly(1), checks: ['2027-02-01'] }))).toBe('month');
  });

  test('lists a day off only if it is checked', () => {
    expect(findGroup(buildLog(buildWeekdays(1)))).toBeUndefined();
    expect(findGroup(buildLog({ ...buildWeekdays(1), checks: [TODAY] }))).toBe('due');
  });

  test('lists a routine on a break apart, except on its days off', () => {
    const breaks = [[TODAY, null]];
    expect(findGroup(buildLog({ breaks }))).toBe('break');
    expect(findGroup(buildLog({ ...buildWeekdays(1), breaks }))).toBeUndefined();
  });

  test('drops the routine of a goal completed today, but not from earlier days', () => {
    const log = buildLog({ goal: { status: 'achieved', completed_on: TODAY } });
    expect(findGroup(log)).toBeUndefined();
    expect(findGroup(log, '2027-02-03')).toBe('due');
  });
});

describe('isWholeDayBreak', () => {
  const breaks = [[TODAY, TODAY]];

  test('is false while another routine is due', () => {
    expect(isWholeDayBreak([buildLog({ breaks }), buildLog()], TODAY)).toBe(false);
  });

  test('stays true when one routine is checked during the break', () => {
    const logs = [buildLog({ breaks }), buildLog({ breaks, checks: [TODAY] })];
    expect(isWholeDayBreak(logs, TODAY)).toBe(true);
  });
});

test.each([
  ['week', '2027-02-01', 'Done this week'],
  ['week', '2027-01-31', 'Done that week'],
  ['month', '2027-02-28', 'Done this month'],
  ['month', '2027-01-31', 'Done that month'],
])('the %s group of %s is headed "%s"', (group, date, heading) => {
  expect(describeDayGroup(group, date, TODAY, 'mon')).toBe(heading);
});
