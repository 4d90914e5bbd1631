import { describePace, getGoalTrailShare, getVisionTrailShare, isOnPace } from './pace';
import { buildGoal } from '../../test/support/rows';

const goal = buildGoal({ start_date: '2027-01-01', deadline: '2027-01-10' });

describe('isOnPace', () => {
  test.each([
    [null, false],
    [79, false],
    [80, true],
    [100, true],
  ])('at %s percent is %s', (percent, expected) => {
    expect(isOnPace({ percent })).toBe(expected);
  });
});

describe('describePace', () => {
  test.each([
    [0, 'Ready for a first step'],
    [6, '4 check-offs to catch up'],
    [8, 'On pace'],
  ])('at %d of 10 checks reads "%s"', (checkCount, expected) => {
    expect(describePace({ checkCount, expectedCount: 10, percent: checkCount * 10 })).toBe(
      expected,
    );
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

  test('ignores abandoned goals', () => {
    const goals = [goal, buildGoal({ status: 'achieved' }), buildGoal({ status: 'abandoned' })];
    expect(getVisionTrailShare(goals, () => 0, '2027-01-05')).toBe(0.5);
  });
});
