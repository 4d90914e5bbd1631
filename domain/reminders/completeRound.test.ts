import { completeRound, findReminderRound } from './completeRound';
import { buildTodo } from '../../test/support/rows';
import { resolveInstant } from '../dates/instant';
import { buildSuccessor } from '../todos/actions';
import { indexTodos } from '../todos/rounds';

const todo = buildTodo({ due_date: '2027-01-05', due_time: '07:00', rrule: 'FREQ=WEEKLY' });

/** Applies each `[reminderDate, responseDate]` to `todo`, and returns the open rounds' due dates. */
function listOpenDatesAfter(responses) {
  const rows = new Map([[todo.id, todo]]);
  for (const [reminderDate, responseDate] of responses) {
    const now = resolveInstant(responseDate, '19:00');
    const mutations = completeRound(
      rows.get(todo.id),
      reminderDate,
      now,
      indexTodos([...rows.values()]),
    );
    for (const { id, row, patch } of mutations) rows.set(id, row ?? { ...rows.get(id), ...patch });
  }
  return [...rows.values()].filter(({ done }) => !done).map(({ due_date }) => due_date);
}

test('completes the open round for its own reminder', () => {
  expect(listOpenDatesAfter([['2027-01-05', '2027-01-04']])).toEqual(['2027-01-12']);
});

describe.each([
  ['on its date', '2027-01-12'],
  ['the day before', '2027-01-11'],
])('a response to the reminder after a missed round, %s,', (_name, responseDate) => {
  const response = ['2027-01-12', responseDate];

  test('completes the round of that reminder', () => {
    expect(listOpenDatesAfter([response])).toEqual(['2027-01-19']);
  });

  test('is idempotent', () => {
    expect(listOpenDatesAfter([response, response])).toEqual(['2027-01-19']);
  });

  test('completes the successor if the missed round was completed meanwhile', () => {
    expect(listOpenDatesAfter([['2027-01-05', '2027-01-11'], response])).toEqual(['2027-01-19']);
  });
});

test('a reminder opens its round although the one before it was deleted', () => {
  const second = buildSuccessor(todo, resolveInstant('2027-01-05', '19:00'));
  const third = buildSuccessor(second, resolveInstant('2027-01-12', '19:00'));
  const todos = indexTodos([third]);
  expect(findReminderRound({ ...todo, done: true }, '2027-01-19', todos)).toBe(third);
});
