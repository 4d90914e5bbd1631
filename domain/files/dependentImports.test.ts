import { listDependentImports } from './dependentImports';
import { finishTask, ImportAccount } from '../../test/support/ImportAccount';
import { buildLoopZip } from '../../test/support/trackerFiles';

/** Imports `files` under their indexes as names, and lists those that depend on the first. */
function listDependentNames(...files) {
  const account = new ImportAccount();
  const [first] = files.map((file, index) => account.importFile(file, { name: String(index) }));
  const logs = finishTask(listDependentImports(first.importId, account.getContext()));
  return logs.map(({ file_name }) => file_name);
}

test('lists the imports that changed its rows, newest first', () => {
  const files = ['Socks', 'Boots', 'Hat'].map((note) => `Title,Note\nPack,${note}`);
  expect(listDependentNames(...files)).toEqual(['2', '1']);
});

test('lists an import that added a month to its routine', () => {
  const buildFile = (...entries) => buildLoopZip([{ name: 'Vocab', entries }]);
  const files = [buildFile('2026-12-05,2,'), buildFile('2027-01-05,2,', '2026-12-05,2,')];
  expect(listDependentNames(...files)).toEqual(['1']);
});

test('leaves out an import that only added a to-do to its list', () => {
  expect(listDependentNames('Title,List\nPack,Trip', 'Title,List\nBook,Trip')).toEqual([]);
});
