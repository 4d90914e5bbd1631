import { choosePrompt, isNewAccount, isSlipSnoozed, listDueGoals } from './prompts';
import { buildGoal, buildVision } from '../../test/support/rows';
import { resolveInstant } from '../dates/instant';
import { listDates } from '../dates/localDate';

const TODAY = '2027-01-15';
const absence = { start: '2027-01-05', end: '2027-01-14' };

const buildUser = (fields) => ({
  absence_dismissed_on: null,
  slip_dismissed_on: null,
  deadline_dismissed_on: null,
  ...fields,
});

describe('choosePrompt', () => {
  test('returns undefined when nothing is due', () => {
    expect(choosePrompt({ absence: null, slip: false }, {}, TODAY)).toBeUndefined();
  });

  test('gives every unanswered prompt a day in turn', () => {
    const due = { absence, reminders: true, slip: true, deadline: true, email: true };
    const shownDates = {};
    const kinds = listDates({ start: TODAY, end: '2027-01-20' }).map((date) => {
      const kind = choosePrompt(due, shownDates, date);
      shownDates[kind] = date;
      return kind;
    });
    expect(kinds).toEqual(['absence', 'reminders', 'slip', 'deadline', 'email', 'absence']);
  });

  test('keeps the prompt that was shown today', () => {
    expect(choosePrompt({ slip: true, email: true }, { email: TODAY }, TODAY)).toBe('email');
  });

  test('puts a new absence first', () => {
    const due = { absence, weekReview: true, slip: true };
    expect(choosePrompt(due, { absence: '2027-01-04' }, TODAY)).toBe('absence');
  });

  test('offers the week review on its second day too', () => {
    const due = { weekReview: true, slip: true };
    expect(choosePrompt(due, { weekReview: '2027-01-14' }, TODAY)).toBe('weekReview');
  });
});

test.each([
  ['on its first day', TODAY, [], true],
  ['on its second day', '2027-01-14', [], false],
  ['with a restored vision', TODAY, [buildVision()], false],
])('isNewAccount %s', (_, signUpDate, visions, expected) => {
  const user = buildUser({ created_at: resolveInstant(signUpDate, '08:00') });
  expect(isNewAccount(user, visions, TODAY)).toBe(expected);
});

test.each([
  [{ slip_dismissed_on: '2027-01-09' }, true],
  [{ slip_dismissed_on: '2027-01-08' }, false],
  [{ absence_dismissed_on: '2027-01-13' }, true],
  [{ absence_dismissed_on: '2027-01-12' }, false],
])('isSlipSnoozed with %j is %p', (fields, expected) => {
  expect(isSlipSnoozed(buildUser(fields), TODAY)).toBe(expected);
});

describe('listDueGoals', () => {
  const goals = ['2027-01-10', '2027-01-22', '2027-01-23'].map((deadline) =>
    buildGoal({ deadline }),
  );
  const [overdue, dueInWeek] = goals;

  test('lists the goals that are overdue or due within a week', () => {
    expect(listDueGoals(goals, buildUser(), TODAY)).toEqual([overdue, dueInWeek]);
  });

  test('hides only the goals that were due at the dismissal', () => {
    const user = buildUser({ deadline_dismissed_on: '2027-01-14' });
    expect(listDueGoals(goals, user, TODAY)).toEqual([dueInWeek]);
  });

  test('lists a dismissed goal again after a week', () => {
    const user = buildUser({ deadline_dismissed_on: '2027-01-08' });
    expect(listDueGoals(goals, user, TODAY)).toEqual([overdue, dueInWeek]);
  });
});
