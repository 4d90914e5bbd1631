import { writeBackupParts } from './backupParts';
import { buildSampleAccount } from '../../../dev/sample/buildSampleAccount';
import { finishTask, ImportAccount } from '../../../test/support/ImportAccount';
import { buildTodo } from '../../../test/support/rows';

function listContent({ users, import_sources, import_logs, ...tables }) {
  return Object.values(tables)
    .flat()
    .map(({ id, updated_at, ...fields }) => JSON.stringify(fields))
    .sort();
}

describe('a backup above the size limit', () => {
  const source = new ImportAccount();
  source.addRows(buildSampleAccount(source.userId, '2027-01-07'));
  const maxBytes = Math.round(Buffer.byteLength(source.exportFile('backup')) / 2);
  const parts = finishTask(writeBackupParts(source.getContext(), maxBytes));

  test('is written as parts that are each within the limit', () => {
    expect(parts.map((part) => Buffer.byteLength(part) <= maxBytes)).toEqual([true, true, true]);
  });

  test('is whole once its parts are restored, in any order', () => {
    const target = new ImportAccount();
    for (const part of [...parts].reverse()) target.importFile(part);
    expect(listContent(target.rows)).toEqual(listContent(source.rows));
  });
});

test.each([0, 2])('a backup that was reformatted with an indent of %d restores', (indent) => {
  const note = 'A "quoted" {brace}}, and a backslash \\';
  const source = new ImportAccount().addRows({ todos: [buildTodo({ note })] });
  const text = JSON.stringify(JSON.parse(source.exportFile('backup')), null, indent);
  expect(new ImportAccount().importFile(text).todos).toMatchObject([{ note }]);
});
