import { randomUUID } from 'node:crypto';

import { MAX_ITEM_STAMPS } from './stamps';
import { MergedAccount, USER_ID } from '../../test/support/MergedAccount';
import { buildDelete, buildEdit, buildPut, getStamp } from '../../test/support/ops';
import { buildDiaryEntry, buildGoal, buildTodo, buildVision } from '../../test/support/rows';

const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id });
const todo = buildTodo({ note: 'Wool', due_date: '2027-02-01', rrule: 'FREQ=WEEKLY' });

function mergeOps(...ops) {
  const puts = [buildPut('visions', vision), buildPut('goals', goal), buildPut('todos', todo)];
  return new MergedAccount([...puts, ...ops]);
}

/** The op of a client that sends neither `changed` nor the optional fields of a to-do. */
function buildMinimalOp(fields) {
  const payload = { id: todo.id, title: todo.title, updated_at: getStamp(1), ...fields };
  return { id: 'minimal', table: 'todos', row_id: todo.id, op: 'upsert', payload };
}

describe('edits', () => {
  test('the newest stamp wins even if it arrives first', () => {
    const account = mergeOps(
      buildEdit('todos', todo, { title: 'Newer' }, 2),
      buildEdit('todos', todo, { title: 'Older' }, 1),
    );
    expect(account.getRow('todos', todo)).toMatchObject({
      title: 'Newer',
      updated_at: getStamp(2),
    });
  });

  test('equal stamps have the same winner in either order', () => {
    const left = buildEdit('todos', todo, { title: 'Left' }, 1);
    const right = buildEdit('todos', todo, { title: 'Right' }, 1);
    expect(mergeOps(left, right).getRowsByKey()).toEqual(mergeOps(right, left).getRowsByKey());
  });

  test('a later rename does not reopen an achieved goal', () => {
    const account = mergeOps(
      buildEdit('goals', goal, { status: 'achieved' }, 1),
      buildEdit('goals', goal, { title: 'Renamed' }, 2),
    );
    expect(account.getRow('goals', goal)).toMatchObject({ title: 'Renamed', status: 'achieved' });
  });

  test('an older edit wins a field that no newer edit changed', () => {
    const account = mergeOps(
      buildEdit('todos', todo, { title: 'Renamed' }, 2),
      buildEdit('todos', todo, { note: 'Cotton' }, 1),
    );
    expect(account.getRow('todos', todo)).toMatchObject({ title: 'Renamed', note: 'Cotton' });
  });

  test('a field group moves as a whole even if `changed` names one member', () => {
    const account = mergeOps(buildEdit('goals', goal, { start_date: '2027-11-01' }, 1), {
      ...buildEdit('goals', goal, { deadline: '2027-02-01' }, 2),
      changed: ['deadline'],
    });
    expect(account.getRow('goals', goal)).toMatchObject({
      start_date: goal.start_date,
      deadline: '2027-02-01',
    });
  });

  test('an edit of an unknown row creates it', () => {
    const account = new MergedAccount([buildEdit('todos', todo, { title: 'Renamed' }, 1)]);
    expect(account.getRow('todos', todo)).toMatchObject({ title: 'Renamed', note: 'Wool' });
  });
});

describe('ops without `changed`', () => {
  test('leave alone the fields that they do not carry', () => {
    const account = mergeOps(buildMinimalOp({ due_date: '2027-03-01' }));
    expect(account.getRow('todos', todo)).toEqual({
      ...todo,
      due_date: '2027-03-01',
      updated_at: getStamp(1),
    });
  });

  test('reset the rest of a field group if it would otherwise be invalid', () => {
    const account = mergeOps(buildMinimalOp({ due_date: null }));
    expect(account.getRow('todos', todo)).toMatchObject({ due_date: null, rrule: null });
  });
});

describe('deletes', () => {
  test('a delete wins over an edit with the same stamp', () => {
    const account = mergeOps(
      buildEdit('todos', todo, { title: 'Renamed' }, 1),
      buildDelete('todos', todo, 1),
    );
    expect(account.getRow('todos', todo)).toBeNull();
  });

  test('a delete loses to a newer edit that arrived before it', () => {
    const account = mergeOps(
      buildEdit('todos', todo, { title: 'Renamed' }, 2),
      buildDelete('todos', todo, 1),
    );
    expect(account.getRow('todos', todo).title).toBe('Renamed');
  });

  test('a delete loses to a newer edit that arrives after it', () => {
    const account = mergeOps(
      buildDelete('todos', todo, 1),
      buildEdit('todos', todo, { title: 'Renamed' }, 2),
    );
    expect(account.getRow('todos', todo)).toMatchObject({ title: 'Renamed', note: 'Wool' });
  });

  test('a newer whole row replaces a tombstone', () => {
    const account = mergeOps(buildDelete('todos', todo, 1), buildPut('todos', todo, 2));
    expect(account.getRow('todos', todo).title).toBe(todo.title);
  });

  test('a delete that arrives before its row keeps the row out', () => {
    const account = new MergedAccount([buildDelete('todos', todo, 2), buildPut('todos', todo, 1)]);
    expect(account.getRow('todos', todo)).toBeNull();
  });
});

describe('an import on a device that has not pulled a row', () => {
  const importId = randomUUID();
  const markImported = (op) => ({ ...op, import_id: importId });
  const entry = buildDiaryEntry(USER_ID, { date: '2027-01-07', body: 'From the phone' });

  test('keeps an edit that the file does not have', () => {
    const account = mergeOps(
      buildEdit('todos', todo, { title: 'Edited' }, 1),
      markImported(buildPut('todos', todo, 2)),
    );
    expect(account.getRow('todos', todo).title).toBe('Edited');
  });

  test('brings back a deleted row', () => {
    const account = mergeOps(
      buildDelete('todos', todo, 1),
      markImported(buildPut('todos', todo, 2)),
    );
    expect(account.getRow('todos', todo).title).toBe(todo.title);
  });

  test('keeps both texts of diary entries that were begun separately', () => {
    const imported = { ...entry, body: 'From the file', created_at: getStamp(1) };
    const account = mergeOps(
      buildPut('diary_entries', entry),
      markImported(buildPut('diary_entries', imported, 2)),
    );
    expect(account.getRow('diary_entries', entry)).toMatchObject({
      body: 'From the phone',
      other_versions: ['From the file'],
    });
  });

  test('is undone without deleting a row that already existed', () => {
    const ops = [buildPut('todos', todo, 1), buildDelete('todos', todo, 2)];
    expect(mergeOps(...ops.map(markImported)).getRow('todos', todo)).not.toBeNull();
  });

  test('is undone by deleting a row that it created', () => {
    const newTodo = buildTodo();
    const ops = [buildPut('todos', newTodo, 1), buildDelete('todos', newTodo, 2)];
    expect(mergeOps(...ops.map(markImported)).getRow('todos', newTodo)).toBeNull();
  });
});

describe('the item stamps of copies', () => {
  function buildResendOp(itemCount) {
    const entries = Array.from({ length: itemCount }, () => [randomUUID(), { id: getStamp(0) }]);
    const stamps = { stamp: getStamp(0), item_stamps: Object.fromEntries(entries) };
    return { ...buildPut('todos', todo), intent: 'resend', stamps };
  }

  test('do not accumulate past their limit', () => {
    const { written } = mergeOps().push([buildResendOp(MAX_ITEM_STAMPS), buildResendOp(1)]);
    expect(Object.keys(written[0].state.item_stamps)).toHaveLength(MAX_ITEM_STAMPS);
  });

  test('cannot enlarge a full account', () => {
    const op = buildResendOp(1);
    expect(mergeOps().push([op], { isAccountFull: true }).rejected).toMatchObject([{ id: op.id }]);
  });
});
