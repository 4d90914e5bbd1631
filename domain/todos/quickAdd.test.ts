import { randomUUID } from 'node:crypto';

import { buildDraft, buildTodoRows, moveOverflowToNote, splitLines } from './quickAdd';
import { EMPTY_SCHEDULE } from './schedule';
import { parseRow } from '../records/validation';

const OPTIONS = { date: null, goalId: null, priority: 'none' };
const NOW = '2027-02-03T10:00:00.000Z';

test('splitLines drops blank lines and list markers', () => {
  const text = '- Milk\r\n\r\n  2. Eggs\n* [ ] Bread\n• 3 lemons\n1.5 kg flour\n';
  expect(splitLines(text)).toEqual(['Milk', 'Eggs', 'Bread', '3 lemons', '1.5 kg flour']);
});

describe('buildDraft', () => {
  test('without a parsed phrase, the whole text is the title', () => {
    const expected = { title: 'Archive mail before 20 March', due_date: null };
    expect(buildDraft(' Archive mail before 20 March ', null, OPTIONS)).toMatchObject(expected);
  });

  test('a parsed date takes precedence over the date option', () => {
    const schedule = { ...EMPTY_SCHEDULE, due_date: '2027-02-04' };
    const parsed = { schedule, spans: [{ start: 9, end: 17 }] };
    const draft = buildDraft('Call Sam tomorrow', parsed, { ...OPTIONS, date: '2027-02-03' });
    expect(draft).toMatchObject({ title: 'Call Sam', due_date: '2027-02-04' });
  });
});

describe('moveOverflowToNote', () => {
  test('79 letters and an emoji stay whole', () => {
    const draft = buildDraft(`${'a'.repeat(79)}😀`, null, OPTIONS);
    expect(moveOverflowToNote(draft)).toBe(draft);
  });

  test('an overlong title is shortened at a word, and the note holds all of it', () => {
    const text = 'seventy '.repeat(12).trim();
    const expected = { title: `${'seventy '.repeat(9).trim()}…`, note: text };
    expect(moveOverflowToNote(buildDraft(text, null, OPTIONS))).toMatchObject(expected);
  });
});

test('buildTodoRows sets every field of the schema', () => {
  const [row] = buildTodoRows([buildDraft('Milk', null, OPTIONS)], NOW, randomUUID);
  expect(parseRow('todos', row)).toEqual({ ok: true, value: row });
});
