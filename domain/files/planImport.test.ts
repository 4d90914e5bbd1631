import { readFileSync } from 'node:fs';

import { assertFileSize, MAX_FILE_BYTES, MAX_ITEM_COUNT } from './limits';
import { ImportAccount } from '../../test/support/ImportAccount';
import { buildTodo } from '../../test/support/rows';

test.each([
  ['an empty file', ' \n', 'is empty'],
  ['Windows-1252 text', Buffer.from('Title\nCafé', 'latin1'), 'CSV UTF-8'],
  ['UTF-16 text', Buffer.from('\uFEFFTitle\nCall', 'utf16le'), 'CSV UTF-8'],
  ['a JPEG photo', Buffer.from('ffd8ffe000104a464946000101', 'hex'), 'isn’t a kind of file'],
  [
    'a PNG picture',
    Buffer.from('89504e470d0a1a0a0000000d4948445200000001', 'hex'),
    'isn’t a kind of file',
  ],
  ['prose', 'Dear diary, it rained.', 'a column called “Title”'],
  ['a header without rows', 'Title,Date\n', 'no to-dos'],
  ['an unclosed quote', 'Title,Note\nCall,"about the', 'Row 2'],
  ['too many rows', `Title\n${'Call\n'.repeat(MAX_ITEM_COUNT + 1)}`, 'more than 100,000'],
  ['a truncated calendar', 'BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:Pot', 'stops before its end'],
  ['an empty calendar', 'BEGIN:VCALENDAR\nEND:VCALENDAR', 'no events'],
  ['truncated JSON', '{"format":"waylight-backup","ver', 'cut short'],
  ['JSON with an unclosed string', `{"format":"${'a'.repeat(5_000_000)}`, 'cut short'],
  ['unrelated JSON', '{"name":"other"}', 'isn’t a Waylight backup'],
  ['a newer backup', '{"format":"waylight-backup","version":999}', 'Update the app'],
  ['a backup without tables', '{"format":"waylight-backup","version":1}', 'is damaged'],
])('rejects %s and names the cause', (_, content, message) => {
  expect(() => new ImportAccount().planFile(content)).toThrow(message);
});

test.each([
  ['backup_2027_01_07.daylio', 'as CSV'],
  ['Loop Habits Backup 2027-01-07.db', 'Export as CSV'],
  ['tasks.xlsx', 'workbook'],
])('explains what to do with %s', (name, message) => {
  expect(() => new ImportAccount().planFile('PK', { name })).toThrow(message);
});

test('states the size and the limit of an oversized file', () => {
  expect(() => assertFileSize(250_000_000)).toThrow('250 MB, and the limit is 64 MB');
});

describe('a file above 64 MB', () => {
  test('is restored if it is a backup', () => {
    const note = `{"${'달'.repeat(9990)}\\}`;
    const todos = Array.from({ length: 2200 }, () => buildTodo({ note }));
    const backup = JSON.parse(readFileSync('test/fixtures/release-1.0.0/backup.json', 'utf8'));
    const bytes = Buffer.from(JSON.stringify({ ...backup, tables: { ...backup.tables, todos } }));
    expect(bytes.length).toBeGreaterThan(MAX_FILE_BYTES);

    const restoredTodos = new ImportAccount().importFile(bytes).todos;

    expect(restoredTodos.filter((todo) => todo.note === note)).toHaveLength(todos.length);
  });

  test('is refused if only its name is that of a backup', () => {
    const bytes = Buffer.alloc(MAX_FILE_BYTES + 1, 'Title\n');
    expect(() => new ImportAccount().planFile(bytes, { name: 'backup.json' })).toThrow('64 MB');
  });
});

test('no character, line ending or quoted cell is split between the chunks of a large file', () => {
  const notes = Array.from(
    { length: 300 },
    (_, index) => `${index}, "${'달\n'.repeat(index * 3)}😀`,
  );
  const lines = notes.map((note) => `Call,"${note.replaceAll('"', '""')}"`);
  const text = ['Title,Note', ...lines].join('\n').replaceAll('\n', '\r\n');
  const { todos } = new ImportAccount().importFile(text);
  expect(todos.map(({ note }) => note)).toEqual(notes);
});

describe('a table as a Windows tool saves it', () => {
  const TABLE = 'Title,Due\r\nPaint,2027-03-19\r\n';

  test('is refused in UTF-16 without a byte order mark', () => {
    expect(() => new ImportAccount().planFile(Buffer.from(TABLE, 'utf16le'))).toThrow('UTF-8');
  });

  test.each([
    ['an end-of-file mark', '\x1A'],
    ['NUL padding', '\0\0'],
    ['a repeated header', 'Title,Due\r\n'],
  ])('gains no item from %s', (_name, suffix) => {
    expect(new ImportAccount().planFile(TABLE + suffix).items).toHaveLength(1);
  });
});
