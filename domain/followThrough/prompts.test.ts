import { choosePrompt, isNewAccount, isSlipSnoozed, listDueGoals, recordPrompt } from './prompts';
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
  const NOTHING_DUE = { absence: null, weekReview: false };

  /** The kinds that Today shows on `dates` while the user answers none of them. */
  function listShownKinds(due, dates, initialHistory = []) {
    let history = initialHistory;
    return dates.map((date) => {
      const prompt = choosePrompt({ ...NOTHING_DUE, ...due }, history, date);
      history = recordPrompt(history, prompt);
      return prompt.kind;
    });
  }

  test('returns undefined when nothing is due', () => {
    expect(choosePrompt(NOTHING_DUE, [], TODAY)).toBeUndefined();
  });

  test('gives every unanswered prompt a day in turn', () => {
    const due = { absence, reminders: true, slip: true, deadline: true, email: true };
    const kinds = listShownKinds(due, listDates({ start: TODAY, end: '2027-01-20' }));
    expect(kinds).toEqual(['absence', 'reminders', 'slip', 'deadline', 'email', 'absence']);
  });

  test('keeps the prompt that was shown today', () => {
    const history = [{ kind: 'email', date: TODAY }];
    expect(listShownKinds({ slip: true, email: true }, [TODAY], history)).toEqual(['email']);
  });

  test('puts a new absence first', () => {
    const due = { absence, weekReview: true, slip: true };
    const history = [{ kind: 'absence', date: '2027-01-04' }];
    expect(listShownKinds(due, [TODAY], history)).toEqual(['absence']);
  });

  test('puts an absence first again after a visit in the middle of it', () => {
    const history = [{ kind: 'absence', date: '2027-01-10' }];
    expect(listShownKinds({ absence, slip: true }, [TODAY], history)).toEqual(['absence']);
  });

  test('asks about reminders before the week review, but only the first time', () => {
    const kinds = listShownKinds({ weekReview: true, reminders: true }, [
      '2027-01-10',
      '2027-01-11',
    ]);
    expect(kinds).toEqual(['reminders', 'weekReview']);
  });

  test('gives another prompt a turn if the app is opened only on review days', () => {
    const dates = ['2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18', '2027-01-24'];
    const kinds = listShownKinds({ weekReview: true, email: true }, dates);
    expect(kinds).toEqual(['weekReview', 'weekReview', 'weekReview', 'weekReview', 'email']);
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

  test.each([
    [TODAY, 0],
    ['2027-01-14', 2],
  ])('after an answer about an absence on %s lists %i goals', (absence_dismissed_on, count) => {
    expect(listDueGoals(goals, buildUser({ absence_dismissed_on }), TODAY)).toHaveLength(count);
  });

  test('lists a dismissed goal again after a week', () => {
    const user = buildUser({ deadline_dismissed_on: '2027-01-08' });
    expect(listDueGoals(goals, user, TODAY)).toEqual([overdue, dueInWeek]);
  });
});
