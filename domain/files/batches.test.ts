import { randomUUID } from 'node:crypto';

import { listBatches, toBatches } from './batches';
import { planUndo } from './planUndo';
import { finishTask, ImportAccount } from '../../test/support/ImportAccount';
import { buildException } from '../../test/support/ops';
import { buildEvent, buildTodo } from '../../test/support/rows';
import { deleteRow, updateRow } from '../records/mutations';
import { getTableDefinition } from '../records/tables';

function planBatches(account, content) {
  const request = { importId: randomUUID(), fileName: 'file', appliesChanges: true };
  return finishTask(listBatches(account.planFile(content), request, account.getContext()));
}

test.each([1, 2, 3])('a restore that stops after %i batches completes when repeated', (count) => {
  const todo = buildTodo({ title: 'Old title' });
  const account = new ImportAccount().addRows({ todos: [todo] });
  const origin = new ImportAccount({ userId: account.userId }).addRows({ todos: [todo] });
  origin.commit([updateRow('todos', todo.id, { title: 'New title' })]);
  const backup = origin.exportFile('backup');

  account.commitBatches(planBatches(account, backup).slice(0, count));

  expect(account.importFile(backup).todos).toMatchObject([{ title: 'New title' }]);
});

test('a series without a rule is written before its exception, which is in another bucket', () => {
  const formerSeries = buildEvent({ date: '2027-03-01' });
  const exception = buildException(formerSeries, '2027-03-08');
  const events = [buildEvent({ rrule: 'FREQ=DAILY' }), formerSeries, exception];
  const backup = new ImportAccount().addRows({ events }).exportFile('backup');

  const ids = planBatches(new ImportAccount(), backup).flatMap(({ mutations }) =>
    mutations.map(({ id }) => id),
  );

  expect(ids.indexOf(formerSeries.id)).toBeLessThan(ids.indexOf(exception.id));
});

test('an Undo deletes the rows of each bucket consecutively', () => {
  const account = new ImportAccount();
  const titles = Array.from({ length: 200 }, (_, index) => `Task ${index}`);
  const { importId } = account.importFile(['Title', ...titles].join('\n'));

  const bucketKeys = finishTask(planUndo(importId, account.getContext()))
    .batches.flatMap(({ mutations }) => mutations)
    .filter(({ table }) => table === 'import_sources')
    .map(({ table, id }) => getTableDefinition(table).getBucketKey({ id }));

  const visitedKeys = bucketKeys.filter((key, index) => key !== bucketKeys[index - 1]);
  expect(visitedKeys).toEqual([...new Set(bucketKeys)]);
});

test('the number of batches does not grow with a large bucket', () => {
  const countBatches = (length) =>
    toBatches(Array.from({ length }, () => deleteRow('todos', 'id'))).length;

  expect(countBatches(100_000)).toBe(countBatches(10_000));
});

test('an Undo leaves no copy of its log on the device', () => {
  const account = new ImportAccount();
  account.undoImport(account.importFile('Title\nPay rent').importId);

  expect(account.store.getState().sync.removedRows).toEqual([]);
});
