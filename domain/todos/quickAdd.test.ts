import { randomUUID } from 'node:crypto';

import { buildTodoRows, moveLinesToNote, moveOverflowToNote, parseQuickAdd } from './quickAdd';
import { parseRow } from '../records/validation';

const OPTIONS = { date: null, goalId: null, priority: 'none' };
const CONTEXT = { today: '2027-02-03', weekStart: 'mon', isDayFirst: true };
const NOW = '2027-02-03T10:00:00.000Z';

const parseDrafts = (text, options = OPTIONS) => parseQuickAdd(text, options, CONTEXT).drafts;

describe('parseQuickAdd', () => {
  test('blank text has no drafts', () => {
    expect(parseDrafts(' \n\t')).toEqual([]);
  });

  test('each pasted line is a draft, without its list marker', () => {
    const drafts = parseDrafts('- Milk\r\n\r\n  2. Eggs\n* [ ] Bread\n• 3 lemons\n1.5 kg flour\n');
    const expectedTitles = ['Milk', 'Eggs', 'Bread', '3 lemons', '1.5 kg flour'];
    expect(drafts.map((draft) => draft.title)).toEqual(expectedTitles);
  });

  test('a single line keeps what looks like a list marker', () => {
    expect(parseDrafts('2. draft')).toMatchObject([{ title: '2. draft' }]);
  });

  test('spans are offsets into the whole text', () => {
    const text = '- Milk tomorrow\n- Eggs\n- Bread on Friday';
    const { spans } = parseQuickAdd(text, OPTIONS, CONTEXT);
    expect(spans.map(({ start, end }) => text.slice(start, end))).toEqual([
      'tomorrow',
      'on Friday',
    ]);
  });

  test('a dismissed date leaves the whole title', () => {
    const title = 'Archive mail before 20 March';
    expect(parseQuickAdd(title, OPTIONS, null).drafts).toMatchObject([{ title, due_date: null }]);
  });

  test('a phrase alone is a title', () => {
    expect(parseDrafts('Tomorrow')).toMatchObject([{ title: 'Tomorrow', due_date: null }]);
  });

  test('a typed date takes precedence over the date option', () => {
    const drafts = parseDrafts('Call Sam tomorrow', { ...OPTIONS, date: '2027-03-01' });
    expect(drafts).toMatchObject([{ title: 'Call Sam', due_date: '2027-02-04' }]);
  });
});

test('moveLinesToNote keeps the later lines as they were pasted', () => {
  const text = '\nShopping\n\n- Milk\n- Eggs\n';
  const expected = { title: 'Shopping', note: '- Milk\n- Eggs' };
  expect(moveLinesToNote(parseDrafts(text)[0], text)).toMatchObject(expected);
});

describe('moveOverflowToNote', () => {
  test('79 letters and an emoji stay whole', () => {
    const [draft] = parseDrafts(`${'a'.repeat(79)}😀`);
    expect(moveOverflowToNote(draft)).toBe(draft);
  });

  test('an overlong title is shortened at a word, and the note holds all of it', () => {
    const text = 'seventy '.repeat(12).trim();
    const expected = { title: `${'seventy '.repeat(9).trim()}…`, note: text };
    expect(moveOverflowToNote(parseDrafts(text)[0])).toMatchObject(expected);
  });
});

test('buildTodoRows sets every field of the schema', () => {
  const [row] = buildTodoRows(parseDrafts('Milk'), NOW, randomUUID);
  expect(parseRow('todos', row)).toEqual({ ok: true, value: row });
});
