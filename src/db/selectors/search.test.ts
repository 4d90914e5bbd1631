import { searchRecords } from './search';
import { buildEvent, buildTodo } from '../../../test/support/rows';
import { EMPTY_RECORDS } from '../buckets';
import { RecordsTransaction } from '../RecordsTransaction';

function searchRows(table, rows, terms) {
  const transaction = new RecordsTransaction(EMPTY_RECORDS);
  rows.forEach((row) => transaction.putRow(table, row));
  return searchRecords(transaction.getRecords(), terms).flatMap(({ results }) =>
    results.map(({ row }) => row),
  );
}

describe('searchRecords', () => {
  test('returns nothing without terms', () => {
    expect(searchRows('todos', [buildTodo()], [])).toEqual([]);
  });

  test('orders dated rows from the newest, across months', () => {
    const events = ['2026-12-31', '2027-01-05', '2027-01-20'].map((date) => buildEvent({ date }));
    expect(searchRows('events', events, ['physio'])).toEqual([...events].reverse());
  });

  test('lists open to-dos before completed ones', () => {
    const doneTodo = buildTodo({ done: true });
    const openTodo = buildTodo();
    expect(searchRows('todos', [doneTodo, openTodo], ['socks'])).toEqual([openTodo, doneTodo]);
  });

  test('omits cancelled occurrences', () => {
    expect(searchRows('events', [{ ...buildEvent(), cancelled: true }], ['physio'])).toEqual([]);
  });
});
