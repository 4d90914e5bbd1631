import { MergedAccount } from '../../test/support/MergedAccount';
import { buildDelete, buildEdit, buildPut, getStamp } from '../../test/support/ops';
import { buildTodo, buildTodoList } from '../../test/support/rows';
import { buildSuccessor } from '../todos/actions';

const ORDERS = [
  ['deleting', 'retracting', 'editing'],
  ['deleting', 'editing', 'retracting'],
  ['retracting', 'deleting', 'editing'],
  ['retracting', 'editing', 'deleting'],
  ['editing', 'deleting', 'retracting'],
  ['editing', 'retracting', 'deleting'],
];

const firstRound = buildTodo({ due_date: '2021-01-04', rrule: 'FREQ=WEEKLY' });
const round = buildSuccessor(firstRound, getStamp(1));

function buildInsertion(minute, intent = 'insert') {
  return { ...buildPut('todos', round, minute), intent };
}

function buildRetraction(minute) {
  return { ...buildDelete('todos', round, minute), is_retraction: true };
}

describe.each(ORDERS)('when the %s, the %s and the %s device push in turn', (...order) => {
  function mergeBatches(batches) {
    const account = new MergedAccount([buildInsertion(1)]);
    for (const device of order) account.push(batches[device]);
    return account;
  }

  test.each([
    ['older', 3],
    ['newer', 5],
  ])('a deleted round stays deleted if the retraction is %s', (_age, minute) => {
    const account = mergeBatches({
      editing: [buildEdit('todos', round, { title: 'Edited' }, 2)],
      deleting: [buildDelete('todos', round, 4)],
      retracting: [buildRetraction(minute)],
    });
    expect(account.getRow('todos', round)).toBeNull();
  });

  test('an edit that is newer than the delete keeps the round', () => {
    const account = mergeBatches({
      deleting: [buildDelete('todos', round, 2)],
      editing: [buildEdit('todos', round, { title: 'Edited' }, 3)],
      retracting: [buildRetraction(4)],
    });
    expect(account.getRow('todos', round)).toMatchObject({ title: 'Edited' });
  });

  test('a retraction does not let an insert undo an unseen delete', () => {
    const account = mergeBatches({
      deleting: [buildDelete('todos', round, 2)],
      retracting: [buildRetraction(3)],
      editing: [buildInsertion(4)],
    });
    expect(account.getRow('todos', round)).toBeNull();
  });

  test('an undone creation does not let an older creation undo a delete', () => {
    const list = buildTodoList();
    const buildCreation = (minute) => ({
      ...buildPut('todo_lists', { ...list, created_at: getStamp(minute) }, minute),
      intent: 'create',
    });
    const creation = { created_at: getStamp(4), updated_at: getStamp(4) };
    const retraction = { ...buildDelete('todo_lists', list, 5), is_retraction: true, creation };
    const account = mergeBatches({
      editing: [buildCreation(1)],
      deleting: [buildCreation(2), buildDelete('todo_lists', list, 3)],
      retracting: [buildCreation(4), retraction],
    });
    expect(account.getRow('todo_lists', list)).toBeNull();
  });
});

describe('the replay of a delete', () => {
  const deletion = buildDelete('todos', round, 2);
  const ops = [buildInsertion(1), deletion, buildInsertion(3, 'reinsert')];

  test('keeps a round that was generated again', () => {
    expect(new MergedAccount([...ops, deletion]).getRow('todos', round)).not.toBeNull();
  });

  test('does not block the insert that follows a later retraction', () => {
    const account = new MergedAccount([...ops, buildRetraction(4), deletion, buildInsertion(5)]);
    expect(account.getRow('todos', round)).not.toBeNull();
  });
});

test('a replayed delete does not refuse a round from a device that has pulled the delete', () => {
  const account = new MergedAccount([buildInsertion(1)]);
  const deletion = buildDelete('todos', round, 2);
  account.push([deletion], { now: getStamp(3) });
  account.push([deletion], { now: getStamp(6) });
  account.push([{ ...buildInsertion(5), pulled_at: getStamp(4) }]);
  expect(account.getRow('todos', round)).toMatchObject({ id: round.id });
});
