import { randomUUID } from 'node:crypto';

import {
  appendLine,
  editText,
  listOtherVersions,
  moveEntry,
  resolveVersion,
  setMood,
  undoDelete,
  undoMove,
  undoResolution,
} from './edits';
import { buildDiaryEntry } from '../../test/support/rows';
import { deriveId } from '../records/ids';

const NOW = '2027-01-07T20:00:00.000Z';
const userId = randomUUID();

function buildDay(fields, date = '2027-01-07') {
  return { userId, date, entry: fields && buildDiaryEntry(userId, { date, ...fields }) };
}

describe('setMood', () => {
  test('creates an entry from a mood alone', () => {
    expect(setMood(buildDay(), 4, NOW).row).toMatchObject({
      id: deriveId(userId, '2027-01-07'),
      mood: 4,
      body: '',
    });
  });

  test('deletes an entry that has nothing left', () => {
    expect(setMood(buildDay({ mood: 4 }), null, NOW).kind).toBe('delete');
  });
});

describe('appendLine', () => {
  test('creates an entry for a day that has none', () => {
    expect(appendLine(buildDay(), 'A heron', NOW).row).toMatchObject({ body: 'A heron' });
  });

  test('writes only the body, and keeps its text', () => {
    const day = buildDay({ body: 'Frost.', mood: 4, other_versions: ['Snow.'] });
    expect(appendLine(day, 'A heron', NOW).patch).toEqual({ body: 'Frost.\n\nA heron' });
  });

  test('refuses a line that takes the entry past its length limit', () => {
    expect(appendLine(buildDay({ body: 'a'.repeat(9995) }), 'A heron', NOW)).toBeNull();
  });
});

describe('editText', () => {
  test('replaces the text that the editor saved last', () => {
    expect(editText(buildDay({ body: 'Fro' }), 'Fro', 'Frost', NOW).patch).toEqual({
      body: 'Frost',
      other_versions: [],
    });
  });

  test('keeps a pulled body as another version', () => {
    expect(editText(buildDay({ body: 'Rain' }), 'Fro', 'Frost', NOW).patch).toEqual({
      body: 'Frost',
      other_versions: ['Rain'],
    });
  });

  test('sets aside the text past the limit without splitting a character', () => {
    const { patch } = editText(buildDay({ mood: 3 }), '', '😀'.repeat(10_002), NOW);
    expect(patch).toEqual({ body: '😀'.repeat(10_000), other_versions: ['😀😀'] });
  });

  test('drops the overflow once the text is shortened', () => {
    const body = 'a'.repeat(10_000);
    const { patch } = editText(buildDay({ body, other_versions: ['bc'] }), `${body}bc`, body, NOW);
    expect(patch.other_versions).toEqual([]);
  });
});

test('does not list the editor’s own text as another version after it lost a merge', () => {
  const { entry } = buildDay({ body: 'Rain', other_versions: ['Frost'] });
  expect(listOtherVersions(entry, 'Frost')).toEqual(['Rain']);
});

test.each([
  ['keep', 'Rain'],
  ['append', 'Frost\n\nRain'],
  ['discard', 'Frost'],
])('resolves one version with %s and leaves the others', (choice, expected) => {
  const day = buildDay({ body: 'Frost', other_versions: ['Rain', 'Fog'] });
  expect(resolveVersion(day, { editorText: 'Frost', version: 'Rain', choice }, NOW)).toMatchObject({
    text: expected,
    mutation: { patch: { body: expected, other_versions: ['Fog'] } },
  });
});

test.each([
  ['nothing', { body: 'Rain' }, { body: 'Frost', other_versions: ['Rain'] }],
  ['typing', { body: 'Rain!' }, { body: 'Rain!', other_versions: ['Frost'] }],
  [
    'a pulled version',
    { body: 'Rain', other_versions: ['Fog'] },
    { body: 'Frost', other_versions: ['Rain', 'Fog'] },
  ],
])('undoing the choice of a version after %s loses no text', (_name, fields, expected) => {
  const { entry } = buildDay({ body: 'Frost', other_versions: ['Rain'] });
  expect(undoResolution(entry, 'Rain', buildDay(fields), NOW).patch).toEqual(expected);
});

test.each([
  ['a line', 'Frost\nRan', 'Frost\nRead', 'Frost\nRan\n\nRead'],
  ['a sentence', 'Frost. Ran.', 'Frost. Read. Slept.', 'Frost. Ran.\n\nRead. Slept.'],
  ['a decimal number', 'Ran 3.5 km', 'Ran 3.7 km', 'Ran 3.5 km\n\nRan 3.7 km'],
  ['two paragraphs', 'Frost', 'Frost\n\nRead\n\nSlept', 'Frost\n\nRead\n\nSlept'],
  ['a Japanese sentence', '霜。走った。', '霜。読んだ。', '霜。走った。\n\n読んだ。'],
  ['nothing', 'Frost. Ran.', 'Frost.', 'Frost. Ran.'],
])('appends only what differs in a version: %s', (_name, editorText, version, expected) => {
  const day = buildDay({ body: editorText, other_versions: [version] });
  expect(resolveVersion(day, { editorText, version, choice: 'append' }, NOW).text).toBe(expected);
});

describe('moveEntry', () => {
  const { entry } = buildDay({ body: 'Frost', mood: 2 });

  test('moves an entry to a free date', () => {
    expect(moveEntry(entry, buildDay(undefined, '2027-01-06'), NOW)).toMatchObject([
      {
        kind: 'put',
        row: { id: deriveId(userId, '2027-01-06'), date: '2027-01-06', body: 'Frost', mood: 2 },
      },
      { kind: 'delete', id: entry.id },
    ]);
  });

  test('keeps the text and mood of an entry on the target date', () => {
    const [{ patch }] = moveEntry(entry, buildDay({ body: 'Rain', mood: 5 }, '2027-01-06'), NOW);
    expect(patch).toEqual({ body: 'Rain\n\nFrost', mood: 5, other_versions: [] });
  });

  test('loses no text when the target entry is full', () => {
    const [{ patch }] = moveEntry(entry, buildDay({ body: 'a'.repeat(10_000) }, '2027-01-06'), NOW);
    expect(patch.other_versions).toEqual(['\n\nFrost']);
  });
});

describe('undoMove', () => {
  const TARGET_DATE = '2027-01-06';
  const { entry } = buildDay({ body: 'Frost', mood: 2 });

  function undo({ targetBefore, targetNow, sourceNow }) {
    const getCurrentDay = (date) => buildDay(date === TARGET_DATE ? targetNow : sourceNow, date);
    const [source, target] = undoMove(
      entry,
      buildDay(targetBefore, TARGET_DATE),
      getCurrentDay,
      NOW,
    );
    return { source, target };
  }

  test('moves the entry back from a date that was free', () => {
    expect(undo({ targetNow: { body: 'Frost', mood: 2 } })).toMatchObject({
      source: { row: { id: entry.id, body: 'Frost', mood: 2 } },
      target: { kind: 'delete' },
    });
  });

  test('returns an entry on the target date to what it was', () => {
    const targetNow = { body: 'Rain\n\nFrost', mood: 2 };
    const { target } = undo({ targetBefore: { body: 'Rain' }, targetNow });
    expect(target.patch).toEqual({ body: 'Rain', mood: null, other_versions: [] });
  });

  test('keeps a line that was added on the target date', () => {
    const targetNow = { body: 'Rain\n\nFrost\nSun', mood: 2 };
    expect(undo({ targetBefore: { body: 'Rain' }, targetNow }).target.patch.body).toBe('Rain\nSun');
  });

  test('keeps a new entry on the original date', () => {
    const { source } = undo({ targetNow: { body: 'Frost', mood: 2 }, sourceNow: { body: 'Fog' } });
    expect(source.patch.body).toBe('Fog\n\nFrost');
  });
});

test('undoDelete keeps what was written after the delete', () => {
  const { entry } = buildDay({ body: 'Frost.', mood: 2 });
  const mutation = undoDelete(entry, buildDay({ body: 'Sun.', mood: 4 }), NOW);

  expect(mutation.patch).toMatchObject({ body: 'Sun.\n\nFrost.', mood: 4 });
});
