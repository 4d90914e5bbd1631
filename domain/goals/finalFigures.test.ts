import { getFinalFigures } from './finalFigures';
import { buildGoalHistory } from '../../test/support/goalHistory';
import { buildGoalEntry, buildTodo } from '../../test/support/rows';
import { listDates } from '../dates/localDate';

const getFigures = (fields) => getFinalFigures(buildGoalHistory(fields), 'mon');

test('has only the duration for a goal on which nothing was recorded', () => {
  expect(getFigures({ goal: { target_amount: 10 }, todos: [buildTodo()] })).toEqual({
    quantity: null,
    progress: null,
    bestStreak: null,
    todoProgress: null,
    dayCount: 31,
  });
});

test('counts checks and the streak up to the closing day', () => {
  const checks = listDates({ start: '2027-01-22', end: '2027-02-05' });
  expect(getFigures({ checks })).toMatchObject({
    progress: { checkCount: 10 },
    bestStreak: { length: 10, start: '2027-01-22', end: '2027-01-31' },
  });
});

test('reports a final measurement of zero', () => {
  const goal = { measure: 'latest', start_amount: 900, target_amount: 0, unit: '£' };
  const { quantity } = getFigures({ goal, entries: [buildGoalEntry({ amount: 0 })] });
  expect(quantity).toEqual({ amount: 0, unit: '£' });
});

test('sums the routine amounts of a goal without a target', () => {
  const days = { '2027-01-02': { amount: 5.1 }, '2027-01-03': { amount: 3.2 } };
  const { quantity } = getFigures({ daily_amount: 5, unit: 'km', days });
  expect(quantity).toEqual({ amount: 8.3, unit: 'km' });
});

test('counts done to-dos', () => {
  const { todoProgress } = getFigures({ todos: [buildTodo({ done: true }), buildTodo()] });
  expect(todoProgress).toEqual({ doneCount: 1, totalCount: 2 });
});

test('omits the rounds of a repeating to-do after the closing day', () => {
  const todos = ['2027-01-31', '2027-02-07'].map((due_date) =>
    buildTodo({ due_date, done: true, generated_hash: '0123456789ab' }),
  );
  expect(getFigures({ todos }).todoProgress).toEqual({ doneCount: 1, totalCount: 1 });
});
