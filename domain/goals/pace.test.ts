import {
  describeCatchUp,
  describePaceStatus,
  getGoalTrailShare,
  getPaceStatus,
  getVisionTrailShare,
} from './pace';
import { buildLog, buildWeekdays, buildWeekly } from '../../test/support/routineLogs';
import { buildGoal } from '../../test/support/rows';
import { addDays, listDates } from '../dates/localDate';

const goal = buildGoal({ start_date: '2027-01-01', deadline: '2027-01-10' });

const TODAY = '2027-01-20';

/** A daily routine from 1 January, checked on the `count` days up to `end`. */
function buildCheckedLog(count, end = TODAY, fields = {}) {
  return buildLog({ checks: listDates({ start: addDays(end, 1 - count), end }), ...fields });
}

describe('getPaceStatus', () => {
  test.each([
    ['at 80%', 'on_pace', [buildCheckedLog(16)]],
    ['at 75%', 'behind', [buildCheckedLog(15)]],
    ['at 80% after three missed days', 'slipping', [buildCheckedLog(16, '2027-01-16')]],
    ['without routines', null, []],
    ['with only an ended routine', null, [buildCheckedLog(20, TODAY, { end_date: '2027-01-19' })]],
    ['with nothing expected yet', null, [buildLog({ breaks: [['2027-01-01', null]] })]],
    [
      'at 50% without a missed day',
      'behind',
      [buildLog({ start_date: '2027-01-19', checks: ['2027-01-19'] })],
    ],
    ['after a missed first day', 'behind', [buildLog({ start_date: '2027-01-19' })]],
  ])('%s is %s', (_, status, logs) => {
    expect(getPaceStatus(logs, TODAY, 'mon')).toBe(status);
  });
});

test.each([
  [null, 'On pace'],
  [5000, 'Routines on pace'],
])('describePaceStatus with the target %p is "%s"', (target_amount, expected) => {
  expect(describePaceStatus(buildGoal({ target_amount }), 'on_pace')).toBe(expected);
});

describe('describeCatchUp', () => {
  test.each([
    [0, '2027-12-31', 'Ready for a first check-off.'],
    [15, '2027-12-31', 'Keep to your plan today and you’re back on pace.'],
    [14, '2027-01-25', 'Keep to your plan for 6 days and you’re back on pace.'],
    [14, '2027-01-24', 'Every check-off from here counts.'],
    [14, '2027-01-10', 'Every check-off from here counts.'],
    [2, '2027-12-31', 'Every check-off from here counts.'],
  ])('at %i of 19 past days with the deadline %s reads "%s"', (count, deadline, expected) => {
    const logs = [buildCheckedLog(count, '2027-01-19')];
    expect(describeCatchUp({ ...goal, deadline }, logs, TODAY, 'mon')).toBe(expected);
  });

  test('counts a check today that makes up for an earlier miss', () => {
    const checks = ['04', '11', '13', '18', '20', '24'].map((day) => `2027-01-${day}`);
    const log = buildLog({ ...buildWeekly(3), start_date: '2027-01-04', checks });
    // 6 of 9 today, and 12 of 15 on Friday 5 February.
    expect(describeCatchUp(log.goal, [log], '2027-01-24', 'mon')).toContain('for 13 days');
  });

  test('counts an extra check today while another routine is still unchecked', () => {
    const dailyLog = buildCheckedLog(15, '2027-01-19');
    const mondayLog = buildLog({ ...buildWeekdays(1), checks: ['2027-01-18', TODAY] });
    // 17 of 23 now, 18 of 23 tonight, and 20 of 25 on Friday.
    expect(describeCatchUp(dailyLog.goal, [dailyLog, mondayLog], TODAY, 'mon')).toContain(
      'for 3 days',
    );
  });

  test('includes the next due day of a slipping routine', () => {
    const dailyLog = buildCheckedLog(18, '2027-01-19');
    const mondayLog = buildLog(buildWeekdays(1));
    // Today's check reaches 19 of 23, but the goal is slipping until Monday 25 January.
    expect(describeCatchUp(dailyLog.goal, [dailyLog, mondayLog], TODAY, 'mon')).toContain(
      'for 6 days',
    );
  });

  test('counts no further check in a week whose quota is met', () => {
    const checks = ['04', '05', '11', '18', '19', '20'].map((day) => `2027-01-${day}`);
    const log = buildLog({ ...buildWeekly(3), start_date: '2027-01-04', checks });
    // Monday 25 January reaches only 7 of 10, and Tuesday 8 of 10.
    expect(describeCatchUp(log.goal, [log], '2027-01-21', 'mon')).toContain('for 6 days');
  });
});

describe('getGoalTrailShare', () => {
  test('is 0 before the goal starts', () => {
    expect(getGoalTrailShare(goal, null, '2026-12-01')).toBe(0);
  });

  test('stays at 0 while nothing is checked', () => {
    expect(getGoalTrailShare(goal, 0, '2027-01-09')).toBe(0);
  });

  test('stays below 1 for an overdue goal with full progress', () => {
    expect(getGoalTrailShare(goal, 100, '2028-01-01')).toBeCloseTo(0.85);
  });

  test('is 1 for an achieved goal', () => {
    expect(getGoalTrailShare(buildGoal({ status: 'achieved' }), 10, '2027-01-02')).toBe(1);
  });
});

describe('getVisionTrailShare', () => {
  test('is 0 without goals', () => {
    expect(getVisionTrailShare([], () => null, '2027-01-05')).toBe(0);
  });

  test('is not rounded up to 1 while a goal is active', () => {
    const goals = [goal, ...Array(9).fill(buildGoal({ status: 'achieved' }))];
    expect(getVisionTrailShare(goals, () => 100, '2027-01-10')).toBe(0.95);
  });

  test('ignores abandoned goals', () => {
    const goals = [goal, buildGoal({ status: 'achieved' }), buildGoal({ status: 'abandoned' })];
    expect(getVisionTrailShare(goals, () => 0, '2027-01-05')).toBe(0.5);
  });
});
