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
