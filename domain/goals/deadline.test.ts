import { describeTimeLeft, isGoalOverdue, moveGoalDates, suggestDeadline } from './deadline';
import { buildGoal } from '../../test/support/rows';

describe('describeTimeLeft', () => {
  test.each([
    ['2027-01-07', '73 days left'],
    ['2027-03-20', '1 day left'],
    ['2027-03-21', 'Due today'],
    ['2027-03-22', 'Overdue by 1 day'],
    ['2027-03-29', 'Overdue by 8 days'],
  ])('on %s reads "%s"', (today, expected) => {
    expect(describeTimeLeft('2027-03-21', today)).toBe(expected);
  });
});

describe('isGoalOverdue', () => {
  test.each([
    ['active', '2027-03-21', false],
    ['active', '2027-03-22', true],
    ['achieved', '2027-03-22', false],
    ['abandoned', '2027-03-22', false],
  ])('for an %s goal due on 21 March, on %s is %s', (status, today, expected) => {
    expect(isGoalOverdue(buildGoal({ status, deadline: '2027-03-21' }), today)).toBe(expected);
  });
});

describe('moveGoalDates', () => {
  test('keeps the length of the span', () => {
    expect(
      moveGoalDates({ start_date: '2027-01-01', deadline: '2027-01-31' }, '2027-02-01'),
    ).toEqual({ start_date: '2027-02-01', deadline: '2027-03-03' });
  });

  test('clamps to the last valid date', () => {
    expect(
      moveGoalDates({ start_date: '2027-01-01', deadline: '9999-12-31' }, '2027-02-01').deadline,
    ).toBe('9999-12-31');
  });
});

describe('suggestDeadline', () => {
  test.each([
    ['2027-03-21', '2027-03-21'],
    ['2027-03-22', '2027-04-22'],
  ])('on %s is %s for a goal due on 21 March', (today, expected) => {
    expect(suggestDeadline(buildGoal({ deadline: '2027-03-21' }), today)).toBe(expected);
  });
});
