import { overlayPendingOps } from './overlayOps';
import { MergedAccount, USER_ID } from '../../test/support/MergedAccount';
import { buildDelete, buildEdit, buildPut, getStamp } from '../../test/support/ops';
import { buildDiaryEntry, buildEvent, buildTodo, buildTodoList } from '../../test/support/rows';
import { createOverride } from '../events/overrides';

const todo = buildTodo();
const rename = buildEdit('todos', todo, { title: 'Renamed' }, 1);
const tombstone = buildDelete('todos', todo, 0);

function overlayOnRow(table, row, ops) {
  return overlayPendingOps({ table, row_id: row.id, op: 'upsert', payload: row }, ops);
}

test('lays only the changed fields over the pulled row', () => {
  expect(overlayOnRow('todos', { ...todo, note: 'Pulled' }, [rename]).row).toMatchObject({
    title: 'Renamed',
    note: 'Pulled',
  });
});

test('stamps a pending value that the pulled row already has', () => {
  const { stamps } = overlayOnRow('todos', { ...todo, title: 'Renamed' }, [rename]);
  expect(stamps.field_stamps).toEqual({ title: getStamp(1) });
});

test('shows pulled lines beside pending lines', () => {
  const edit = buildEdit('todos', todo, { note: 'Pending' }, 1);
  const { row } = overlayOnRow('todos', { ...todo, note: 'Pulled' }, [edit]);
  expect(row.note).toBe('Pulled\nPending');
});

test('hides a pulled row under a pending delete', () => {
  expect(overlayOnRow('todos', todo, [buildDelete('todos', todo, 1)])).toBeUndefined();
});

test('shows a deleted row until its pending edit has been merged', () => {
  expect(overlayPendingOps(tombstone, [rename]).row).toEqual(rename.payload);
});

test('keeps the stamps of the device for a deleted row with a pending edit', () => {
  const stamps = { stamp: todo.updated_at, field_stamps: { title: getStamp(1) } };
  expect(overlayPendingOps(tombstone, [rename], stamps).stamps).toBe(stamps);
});

test('shows a pending whole row over a tombstone', () => {
  const { row } = overlayPendingOps(tombstone, [buildPut('todos', todo), rename]);
  expect(row).toEqual(rename.payload);
});

test('keeps a pulled link under a pending recovery of another link', () => {
  const [pulledList, recoveredList] = [buildTodoList(), buildTodoList()];
  const recovery = {
    ...buildPut('todos', { ...todo, list_id: recoveredList.id }),
    intent: 'recover',
  };
  const { row } = overlayOnRow('todos', { ...todo, list_id: pulledList.id }, [recovery]);
  expect(row.list_id).toBe(pulledList.id);
});

test('shows pulled diary text as another version of the pending text', () => {
  const entry = buildDiaryEntry(USER_ID, { date: '2027-01-07', body: 'Original' });
  const edit = buildEdit('diary_entries', entry, { body: 'Pending' }, 1);
  expect(overlayOnRow('diary_entries', { ...entry, body: 'Pulled' }, [edit]).row).toMatchObject({
    body: 'Pending',
    other_versions: ['Pulled'],
  });
});

test('merges a pending creation into a pulled one as the server does', () => {
  const series = buildEvent({ rrule: 'FREQ=WEEKLY', note: 'Room 4' });
  function buildCreation(seriesNote, values, minute) {
    const override = createOverride({ ...series, note: seriesNote }, series.date, 'exception');
    return { ...buildPut('events', { ...override, ...values }, minute), intent: 'create' };
  }
  const pulled = buildCreation('Room 4', { title: 'Exam' }, 1);
  const pending = buildCreation('Room 4\nBring ID', { note: 'Room 5\nBring ID' }, 2);

  const { row } = overlayOnRow('events', pulled.payload, [pending]);

  const account = new MergedAccount([buildPut('events', series), pulled, pending]);
  expect(row).toEqual(account.getRow('events', pulled.payload));
});
