import { combineEdits } from './ops';
import { MergedAccount, USER_ID } from '../../test/support/MergedAccount';
import { buildEdit, buildPut } from '../../test/support/ops';
import { buildDiaryEntry, buildTodo } from '../../test/support/rows';

const todo = buildTodo();
const rename = buildEdit('todos', todo, { title: 'Renamed' }, 1);
const entry = buildDiaryEntry(USER_ID, { date: '2027-01-07', body: 'Original' });

describe('buildUpsertOp', () => {
  test('lists the whole group of a changed field', () => {
    expect(buildEdit('todos', todo, { done: true }, 1).changed).toEqual(['done', 'done_at']);
  });

  test('lists no fields for a new row', () => {
    expect(buildPut('todos', todo)).not.toHaveProperty('changed');
  });
});

describe('combineEdits', () => {
  test('bases two edits on the values before the first', () => {
    const second = buildEdit('todos', rename.payload, { title: 'Again', note: 'Wool' }, 2);
    expect(combineEdits(rename, second).base).toEqual({
      title: todo.title,
      note: null,
      updated_at: todo.updated_at,
    });
  });

  test('bases two diary edits on the text before the first', () => {
    const first = buildEdit('diary_entries', entry, { body: 'First' }, 1);
    const second = buildEdit('diary_entries', first.payload, { body: 'Second' }, 2);
    const ops = [buildPut('diary_entries', entry), combineEdits(first, second)];
    expect(new MergedAccount(ops).getRow('diary_entries', entry)).toEqual(second.payload);
  });
});
