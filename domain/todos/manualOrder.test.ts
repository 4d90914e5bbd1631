import fc from 'fast-check';

import { createSortKeys, reorderTodo } from './manualOrder';
import { sortTodos } from './sorting';
import { buildTodo } from '../../test/support/rows';
import { parseRow } from '../records/validation';

const NOW = '2027-02-03T10:00:00.000Z';

const listTitles = (todos) => sortTodos(todos, 'manual').map((todo) => todo.title);

function applyUpdate(todos, { id, patch }) {
  return todos.map((todo) => (todo.id === id ? { ...todo, ...patch } : todo));
}

test('to-dos without a sort key are ordered by creation', () => {
  const later = buildTodo({ title: 'Later', created_at: '2027-01-02T00:00:00.000Z' });
  const earlier = buildTodo({ title: 'Earlier', created_at: '2027-01-01T00:00:00.000Z' });
  expect(listTitles([later, earlier])).toEqual(['Earlier', 'Later']);
});

test('valid sort keys keep their order when one is a prefix of another', () => {
  const keys = ['Zz', 'a0', 'a00V', 'a0V', 'a1'];
  const todos = keys.map((key) => buildTodo({ title: key, sort_key: key }));
  expect(listTitles(todos.reverse())).toEqual(keys);
});

test('a batch of new to-dos is appended in its own order', () => {
  const batch = createSortKeys(NOW, 3).map((sort_key, index) =>
    buildTodo({ title: `New ${index}`, sort_key, created_at: NOW }),
  );
  const todos = [...batch, buildTodo({ title: 'Old' })];
  expect(listTitles(todos)).toEqual(['Old', 'New 0', 'New 1', 'New 2']);
});

test.each([
  ['to the same index', 0, 0],
  ['before the first index', 0, -1],
  ['past the last index', 1, 2],
])('a move %s writes nothing', (_name, fromIndex, toIndex) => {
  const todos = sortTodos([buildTodo(), buildTodo()], 'manual');
  expect(reorderTodo(todos, fromIndex, toIndex)).toEqual([]);
});

test('each move writes one valid row, also among null, duplicate and malformed keys', () => {
  const sortKey = fc.oneof(
    fc.constantFrom(null, 'a0', 'a1', 'a0V', 'a10', 'z', '', '42', 'a 1', 'a1'.padEnd(1000, 'z')),
    fc.string({ maxLength: 4 }),
  );
  const rows = fc.uniqueArray(fc.record({ id: fc.uuid({ version: 4 }), sort_key: sortKey }), {
    minLength: 2,
    selector: (row) => row.id,
  });
  const moves = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 20 });

  fc.assert(
    fc.property(rows, moves, (fields, indexPairs) => {
      let todos = sortTodos(fields.map(buildTodo), 'manual');
      for (const pair of indexPairs) {
        const [fromIndex, toIndex] = pair.map((index) => index % todos.length);
        if (fromIndex === toIndex) continue;
        const expectedIds = todos.map((todo) => todo.id);
        expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));

        const mutations = reorderTodo(todos, fromIndex, toIndex);
        todos = sortTodos(applyUpdate(todos, mutations[0]), 'manual');

        expect(mutations).toHaveLength(1);
        expect(todos.map((todo) => todo.id)).toEqual(expectedIds);
        expect(parseRow('todos', todos[toIndex]).ok).toBe(true);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
