import { randomUUID } from 'node:crypto';

import { listBatches } from './batches';
import { deleteExpiredLogs, listRecentImports } from './importLog';
import { buildCalendarText, buildVevent } from '../../test/support/calendarFiles';
import { finishTask, ImportAccount } from '../../test/support/ImportAccount';
import { buildException, buildLinkedRows } from '../../test/support/ops';
import { buildCheck } from '../../test/support/rows';
import { updateRow } from '../records/mutations';

const POTTERY = ['SUMMARY:Pottery', 'DTSTART:20270301T100000', 'DURATION:PT1H'];
const NIGHT_TRAIN = ['UID:2', 'SUMMARY:Night train', 'DTSTART:20270305T220000', 'DURATION:PT26H'];

const buildFile = (...events) => buildCalendarText(...events.map((lines) => buildVevent(...lines)));

let account;

beforeEach(() => {
  account = new ImportAccount();
});

test('leaves no row of an unedited import', () => {
  const { importId } = account.importFile(buildFile(POTTERY, NIGHT_TRAIN));
  account.undoImport(importId);
  expect(Object.values(account.rows).flat()).toEqual([]);
});

test('reverts an import that was cancelled before any of its batches', () => {
  const buildTable = (length, note) =>
    ['Title,Note', ...Array.from({ length }, (_, index) => `Task ${index},${note}`)].join('\n');
  const listContent = ({ todos, import_logs }) => [
    ...todos.map(({ title, note }) => `${title} ${note}`),
    ...import_logs.map(({ id }) => id),
  ];
  for (const length of [30, 60, 90, 120, 150]) account.importFile(buildTable(length, 'Old'));
  const expectedContent = listContent(account.rows);

  for (let batchCount = 0; ; batchCount += 1) {
    const request = { importId: randomUUID(), fileName: 'file', appliesChanges: true };
    const plan = account.planFile(buildTable(300, 'New'));
    const batches = finishTask(listBatches(plan, request, account.getContext()));
    if (batchCount >= batches.length) break;
    account.commitBatches(batches.slice(0, batchCount));
    expect(listContent(account.undoImport(request.importId))).toEqual(expectedContent);
  }
});

test('lets the same file be imported again', () => {
  account.undoImport(account.importFile(buildFile(POTTERY)).importId);
  expect(account.importFile(buildFile(POTTERY)).events).toHaveLength(1);
});

test('lets a to-do be imported again whose source a later import has rewritten', () => {
  const { importId } = account.importFile('Title\nCall');
  const [source] = account.rows.import_sources;
  account.commit([updateRow('import_sources', source.id, { modified_at: account.now })]);
  account.undoImport(importId);
  expect(account.importFile('Title\nCall').todos).toHaveLength(1);
});

test('keeps every part of an edited event', () => {
  const { importId, events } = account.importFile(buildFile(POTTERY, NIGHT_TRAIN));
  account.commit([updateRow('events', events.at(-1).id, { note: 'Coach 4' })]);
  expect(account.undoImport(importId)).toMatchObject({
    keepsEdits: true,
    events: [{ title: 'Night train' }, { title: 'Night train', note: 'Coach 4' }],
  });
});

test('keeps a series and its excluded dates if the user changed an occurrence', () => {
  const file = buildFile([...POTTERY, 'RRULE:FREQ=WEEKLY', 'EXDATE:20270308T100000']);
  const { importId, events } = account.importFile(file);
  account.addRows({ events: [buildException(events[0], '2027-03-15')] });
  expect(account.undoImport(importId).events).toHaveLength(3);
});

test('takes back a change around a later edit', () => {
  account.importFile(buildFile([...POTTERY, 'DESCRIPTION:Clay']));
  const { importId, events } = account.importFile(
    buildFile([...POTTERY, 'DESCRIPTION:Porcelain', 'LOCATION:Hall']),
  );
  account.commit([updateRow('events', events[0].id, { note: 'Porcelain\nApron' })]);
  expect(account.undoImport(importId).events).toMatchObject([
    { note: 'Clay\nApron', location: null },
  ]);
});

test('offers an undone change again', () => {
  account.importFile(buildFile(POTTERY));
  const file = buildFile([...POTTERY, 'LOCATION:Hall']);
  account.undoImport(account.importFile(file).importId);
  expect(account.importFile(file).events).toMatchObject([{ location: 'Hall' }]);
});

test('brings back a removed series with its exceptions', () => {
  account.importFile(buildFile([...POTTERY, 'RRULE:FREQ=WEEKLY', 'EXDATE:20270308T100000']));
  const { importId } = account.importFile(buildFile([...POTTERY, 'STATUS:CANCELLED']));
  expect(account.undoImport(importId).events).toMatchObject([
    { cancelled: false },
    { cancelled: true },
  ]);
});

test('keeps a restored routine that was checked since, with its history, goal and vision', () => {
  const source = new ImportAccount();
  const backup = source.addRows(buildLinkedRows(source.userId)).exportFile('backup');
  const { importId, routines } = account.importFile(backup);
  account.addRows({ routine_checks: [buildCheck(routines[0], '2027-01-08')] });
  expect(account.undoImport(importId)).toMatchObject({
    visions: [{}],
    goals: [{}],
    routine_checks: [{}, {}],
    todos: [],
    events: [],
  });
});

test('keeps the checks of a restored routine that has an edited day', () => {
  const source = new ImportAccount();
  source.addRows(buildLinkedRows(source.userId));
  source.addRows({ routine_checks: [buildCheck(source.rows.routines[0], '2027-01-06')] });
  const { importId, routine_days } = account.importFile(source.exportFile('backup'));
  account.commit([updateRow('routine_days', routine_days[0].id, { note: 'Windy' })]);
  expect(account.undoImport(importId)).toMatchObject({
    routine_checks: [{}, {}],
    routine_days: [{ note: 'Windy' }],
  });
});

describe('recent imports', () => {
  const listNames = (today) =>
    listRecentImports(account.rows.import_logs, today).map((log) => log.file_name);

  test('are the last five, newest first', () => {
    for (const name of 'abcdef') account.importFile(`Title\n${name}`, { name });
    expect(listNames('2027-01-08')).toEqual([...'fedcb']);
  });

  test.each([
    ['2027-02-05', 1],
    ['2027-02-10', 0],
  ])('on %s leave %d logs in the account', (today, count) => {
    const { import_logs } = account.importFile(buildFile(POTTERY));
    account.commit(deleteExpiredLogs(import_logs, today));
    expect(account.rows.import_logs).toHaveLength(count);
  });

  test('are at most 30 days old', () => {
    account.importFile(buildFile(POTTERY));
    expect(listNames('2027-02-10')).toEqual([]);
  });
});
