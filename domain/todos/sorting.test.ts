import { sortTodos } from './sorting';
import { buildTodo } from '../../test/support/rows';

const TODOS = [
  buildTodo({ title: 'Undated, high', priority: 'high', sort_key: 'a0' }),
  buildTodo({ title: 'All day', due_date: '2027-02-03', sort_key: 'a1' }),
  buildTodo({ title: 'Evening', due_date: '2027-02-03', due_time: '18:00', sort_key: 'a2' }),
  buildTodo({ title: 'All day, low', due_date: '2027-02-03', priority: 'low', sort_key: 'a3' }),
  buildTodo({ title: 'Earlier day', due_date: '2027-02-01', sort_key: 'a4' }),
];

test.each([
  ['date', ['Earlier day', 'Evening', 'All day, low', 'All day', 'Undated, high']],
  ['priority', ['Undated, high', 'All day, low', 'Earlier day', 'Evening', 'All day']],
  ['manual', ['Undated, high', 'All day', 'Evening', 'All day, low', 'Earlier day']],
])('sorts in %s order', (sort, expectedTitles) => {
  expect(sortTodos(TODOS, sort).map((todo) => todo.title)).toEqual(expectedTitles);
});
