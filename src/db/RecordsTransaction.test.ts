import { randomUUID } from 'node:crypto';

import { listForeignKeys } from '@domain/records/tables';

import { EMPTY_RECORDS } from './buckets';
import { RecordsTransaction } from './RecordsTransaction';
import { buildTodo } from '../../test/support/rows';

function putTodo(records, todo) {
  const transaction = new RecordsTransaction(records);
  transaction.putRow('todos', todo);
  return transaction.getRecords();
}

test('putting an equal row returns the same records', () => {
  const todo = buildTodo();
  const records = putTodo(EMPTY_RECORDS, todo);

  expect(putTodo(records, { ...todo })).toBe(records);
});

test('a row whose bucket key changes leaves its former bucket', () => {
  const todo = buildTodo();
  const doneTodo = { ...todo, done: true, done_at: '2027-01-08T12:00:00.000Z' };

  expect(putTodo(putTodo(EMPTY_RECORDS, todo), doneTodo).todos).toEqual({
    open: {},
    '2027-01': { [todo.id]: doneTodo },
  });
});

test('the children of a row reflect earlier writes', () => {
  const goal_id = randomUUID();
  const [kept, unlinked, deleted, added] = Array.from({ length: 4 }, () => buildTodo({ goal_id }));
  const transaction = new RecordsTransaction(
    [kept, unlinked, deleted].reduce(putTodo, EMPTY_RECORDS),
  );
  transaction.putRow('todos', { ...unlinked, goal_id: null });
  transaction.deleteRow('todos', deleted.id);
  transaction.putRow('todos', added);

  const [goalLink] = listForeignKeys('todos');
  expect(transaction.listChildren('todos', goalLink, goal_id)).toEqual([kept, added]);
});
