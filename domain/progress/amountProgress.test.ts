import { getAmountProgress } from './amountProgress';
import { buildAmountSeries } from './amountSeries';
import { getForecastDate, getRequiredWeeklyAmount } from './forecast';
import { buildLog } from '../../test/support/routineLogs';
import { buildGoal, buildGoalEntry } from '../../test/support/rows';
import { MAX_DATE } from '../dates/localDate';

const books = buildGoal({ start_date: '2027-03-01', target_amount: 24, unit: 'books' });
const weight = buildGoal({ measure: 'latest', start_amount: 82, target_amount: 76, unit: 'kg' });

function getProgress(goal, amounts) {
  const entries = amounts.map((amount) => buildGoalEntry({ date: '2027-03-02', amount }));
  return getAmountProgress(goal, entries, []);
}

describe('getAmountProgress', () => {
  test('is null without a target', () => {
    expect(getProgress(buildGoal(), [1])).toBeNull();
  });

  test.each([
    ['6 of 24 books', books, [4, 2], { amount: 6, percent: 25, remainingAmount: 18 }],
    ['a start', { ...books, start_amount: 4 }, [5], { amount: 9, percent: 25 }],
    ['a negative entry', books, [4, -1], { amount: 3 }],
    ['decimals', books, [0.1, 0.2], { amount: 0.3 }],
    ['nearly the target', books, [23.99], { percent: 99, remainingAmount: 0.01 }],
    ['a passed target', books, [25], { percent: 100, remainingAmount: 0 }],
    ['no reading', weight, [], { amount: 82, percent: 0 }],
    ['80.5 from 82 to 76', weight, [80.5], { percent: 25, remainingAmount: 4.5 }],
    ['a reading in the wrong direction', weight, [83], { percent: 0, remainingAmount: 7 }],
    ['a reading below a lower target', weight, [75], { percent: 100, remainingAmount: 0 }],
  ])('measures %s', (_name, goal, amounts, expected) => {
    expect(getProgress(goal, amounts)).toMatchObject(expected);
  });

  test('takes the reading with the latest date, whenever it was entered', () => {
    const entries = [
      buildGoalEntry({ date: '2027-01-09', amount: 80, created_at: '2027-01-09T08:00:00.000Z' }),
      buildGoalEntry({ date: '2027-01-02', amount: 81, created_at: '2027-01-10T08:00:00.000Z' }),
    ];
    expect(getAmountProgress(weight, entries, []).amount).toBe(80);
  });

  test('takes the newer of two readings on one day', () => {
    const entries = [
      buildGoalEntry({ amount: 80, created_at: '2027-01-07T20:00:00.000Z' }),
      buildGoalEntry({ amount: 81, created_at: '2027-01-07T08:00:00.000Z' }),
    ];
    expect(getAmountProgress(weight, entries, []).amount).toBe(80);
  });

  test.each([
    ['in the same unit', {}, {}, 5],
    ['in the same unit with a capital', {}, { unit: 'Km' }, 5],
    ['in another unit', {}, { unit: 'miles' }, 0],
    ['when neither has a unit', { unit: null }, { unit: null }, 0],
    ['outside the dates of the routine', {}, { start_date: '2027-01-08' }, 0],
    ['for a goal that follows a reading', { measure: 'latest' }, {}, 0],
  ])('counts a routine amount %s', (_name, goalFields, routineFields, expected) => {
    const goal = buildGoal({ target_amount: 200, unit: 'km', ...goalFields });
    const days = { '2027-01-07': { amount: 5 } };
    const log = buildLog({ daily_amount: 5, unit: 'km', days, ...routineFields });
    expect(getAmountProgress(goal, [], [log]).amount).toBe(expected);
  });
});

describe('getForecastDate', () => {
  test.each([
    ['6 of 24 from 1 March', books, 6, '2027-04-29', '2027-10-26'],
    ['a falling reading', weight, 80.5, '2027-01-30', '2027-04-30'],
    ['the sixth day', books, 6, '2027-03-06', null],
    ['the seventh day', books, 6, '2027-03-07', '2027-03-28'],
    ['no movement', weight, 82, '2027-04-29', null],
    ['movement away from the target', weight, 83, '2027-04-29', null],
    ['a reached target', books, 24, '2027-04-29', null],
    ['a negligible rate', { ...books, target_amount: 1e9 }, 0.01, '2027-04-29', MAX_DATE],
  ])('for %s', (_name, goal, amount, today, expected) => {
    expect(getForecastDate(goal, getProgress(goal, [amount]), today)).toBe(expected);
  });
});

describe('getRequiredWeeklyAmount', () => {
  test.each([
    ['includes today', '2027-12-18', 9],
    ['rounds up to hundredths below 1', '2027-04-29', 0.52],
    ['rounds up to tenths below 10', '2027-12-01', 4.1],
    ['rounds up to whole units from 10', '2027-12-24', 16],
    ['counts from the start of a goal that has not begun', '2027-01-01', 0.42],
    ['is null in the last week', '2027-12-25', null],
    ['is null after the deadline', '2028-01-01', null],
  ])('%s', (_name, today, expected) => {
    expect(getRequiredWeeklyAmount(books, getProgress(books, [6]), today)).toBe(expected);
  });
});

describe('buildAmountSeries', () => {
  const buildSeries = (goal, today) => buildAmountSeries(goal, getProgress(goal, [18]), today);

  test.each([
    ['shortly after today at first', '2027-03-20', '2027-03-30'],
    ['on the deadline later on', '2027-08-01', '2027-12-31'],
    ['today when the goal is overdue', '2028-01-09', '2028-01-09'],
  ])('ends %s', (_name, today, end) => {
    expect(buildSeries(books, today).range).toEqual({ start: '2027-03-01', end });
  });

  test('ends on the completion date, without a forecast', () => {
    const goal = { ...books, status: 'abandoned', completed_on: '2027-06-01' };
    expect(buildSeries(goal, '2027-08-01')).toMatchObject({
      range: { end: '2027-06-01' },
      forecast: [],
    });
  });

  test('plots an entry from before the start on the first day', () => {
    expect(buildSeries({ ...books, start_date: '2027-04-01' }, '2027-04-05').recorded).toEqual([
      { date: '2027-03-31', amount: 0 },
      { date: '2027-04-01', amount: 18 },
      { date: '2027-04-05', amount: 18 },
    ]);
  });

  test('marks the target on the forecast date', () => {
    expect(buildSeries(books, '2027-08-27').target).toEqual({ date: '2027-10-26', amount: 24 });
  });
});
