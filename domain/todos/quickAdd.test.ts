import { randomUUID } from 'node:crypto';

import { addTodos, moveLinesToNote, moveOverflowToNote, parseQuickAdd } from './quickAdd';
import { suggestTags } from './tags';

const WORK = { id: randomUUID(), title: 'Work', color: 'gold' };
const HOUSE = { id: randomUUID(), title: 'Sunday jobs', color: 'teal' };
const MARATHON = { id: randomUUID(), title: 'Run a marathon by 3 May' };
const CLUB = { id: randomUUID(), title: 'Run the book club' };

const OPTIONS = { date: null, goalId: null, listId: null, priority: 'none' };
const CONTEXT = {
  today: '2027-02-03',
  weekStart: 'mon',
  isDayFirst: true,
  lists: [WORK, HOUSE],
  goals: [MARATHON, CLUB],
  dismissedTexts: [],
};

function parseDrafts(text, options = {}, dismissedTexts = []) {
  return parseQuickAdd(text, { ...OPTIONS, ...options }, { ...CONTEXT, dismissedTexts });
}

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
    const spans = parseDrafts(text).flatMap((draft) => draft.readings);
    expect(spans.map(({ start, end }) => text.slice(start, end))).toEqual([
      'tomorrow',
      'on Friday',
    ]);
  });

  test('a dismissed date leaves the whole title', () => {
    const title = 'Archive mail before 20 March';
    expect(parseDrafts(title, {}, ['before 20 March'])).toMatchObject([{ title, due_date: null }]);
  });

  test('a dismissed date leaves the date of the view', () => {
    const [draft] = parseDrafts('Archive mail before 20 March', { date: '2027-02-03' }, [
      'before 20 March',
    ]);
    expect(draft.due_date).toBe('2027-02-03');
  });

  test('a phrase after a dismissed one is read', () => {
    const drafts = parseDrafts('Archive mail before 20 March tomorrow', {}, ['before 20 March']);
    expect(drafts).toMatchObject([
      { title: 'Archive mail before 20 March', due_date: '2027-02-04' },
    ]);
  });

  test('a length fills duration_min', () => {
    expect(parseDrafts('Draft pitch Friday 2-4pm')).toMatchObject([
      { due_time: '14:00', duration_min: 120 },
    ]);
  });

  test('a range of days stays in the title', () => {
    const title = 'Book leave 10-12 May';
    expect(parseDrafts(title)).toMatchObject([{ title, due_date: null }]);
  });

  test('horizontal rules and empty items in a pasted list are skipped', () => {
    const drafts = parseDrafts('Milk\n---\n* * *\n=====\n- [ ]\nEggs');
    expect(drafts.map((draft) => draft.title)).toEqual(['Milk', 'Eggs']);
  });

  test('a pasted line marked [x] is done', () => {
    expect(parseDrafts('- [x] Milk\n[X] Eggs\n- [ ] Bread')).toMatchObject([
      { title: 'Milk', done: true },
      { title: 'Eggs', done: true },
      { title: 'Bread', done: false },
    ]);
  });

  test('a phrase alone is a title', () => {
    expect(parseDrafts('Tomorrow')).toMatchObject([{ title: 'Tomorrow', due_date: null }]);
  });

  test('a typed date takes precedence over the date option', () => {
    const drafts = parseDrafts('Call Sam tomorrow', { date: '2027-03-01' });
    expect(drafts).toMatchObject([{ title: 'Call Sam', due_date: '2027-02-04' }]);
  });
});

describe('tags', () => {
  test.each([
    ['p1', { priority: 'high' }],
    ['p2', { priority: 'medium' }],
    ['P3', { priority: 'low' }],
    ['!high', { priority: 'high' }],
    ['#work', { list_id: WORK.id, newListTitle: null }],
    ['#Sunday jobs', { list_id: HOUSE.id }],
    ['#sunday-jobs', { list_id: HOUSE.id }],
    ['#garden', { list_id: null, newListTitle: 'Garden' }],
    ['#買い物', { newListTitle: '買い物' }],
    ['@marathon', { goal_id: MARATHON.id }],
    ['@Run a marathon by 3 May', { goal_id: MARATHON.id }],
  ])('%s is read, and so is the date before it', (tag, fields) => {
    const expected = { title: 'Call Sam', due_date: '2027-02-05', ...fields };
    expect(parseDrafts(`Call Sam Friday ${tag}`)).toMatchObject([expected]);
  });

  test.each([
    'Fix bug #412',
    'Change the button to #ff6600',
    'Mail ann@example.com',
    'Thank @maria',
    'Ask @run',
    'Learn C# basics',
    'Fix P1 bug',
    'Read p12',
    '#work',
  ])('"%s" has no tag', (title) => {
    expect(parseDrafts(title)).toMatchObject([{ title, readings: [] }]);
  });

  test('a tag takes precedence over the list option', () => {
    expect(parseDrafts('Invoice #work', { listId: HOUSE.id })).toMatchObject([
      { list_id: WORK.id },
    ]);
  });

  test('a dismissed tag stays in the title', () => {
    const title = 'Post with #sunset';
    expect(parseDrafts(title, {}, ['#sunset'])).toMatchObject([{ title, newListTitle: null }]);
  });

  test.each([
    ['Call #', ['Call #Work ', 'Call #Sunday jobs ']],
    ['Call #jo', ['Call #Sunday jobs ']],
    ['Call @mara', ['Call @Run a marathon by 3 May ']],
    ['Mail ann@', []],
    ['Call #work ', []],
  ])('"%s" is completed to %j', (text, expected) => {
    expect(suggestTags(text, CONTEXT).map(({ completedText }) => completedText)).toEqual(expected);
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

  test('a joined emoji at the limit is left out whole', () => {
    const [draft] = parseDrafts(`${'a'.repeat(77)}👨‍👩‍👧`);
    expect(moveOverflowToNote(draft).title).toBe(`${'a'.repeat(77)}…`);
  });

  test('an overlong title is shortened at a word, and the note holds all of it', () => {
    const text = 'seventy '.repeat(12).trim();
    const expected = { title: `${'seventy '.repeat(9).trim()}…`, note: text };
    expect(moveOverflowToNote(parseDrafts(text)[0])).toMatchObject(expected);
  });
});

describe('addTodos', () => {
  const context = { userId: randomUUID(), now: '2027-02-03T10:00:00.000Z', createId: randomUUID };
  const addText = (text, lists = []) => addTodos(parseDrafts(text), { ...context, lists }).value;

  test('a repeat that is pasted as done gets its next round', () => {
    const { mutations } = addText('[ ] Dig\n[x] Weed every Friday');
    expect(mutations.at(-1).row).toMatchObject({
      title: 'Weed',
      due_date: '2027-02-12',
      done: false,
    });
  });

  test('lines that name the same new list create it once', () => {
    const { mutations, todos } = addText('Dig #garden\nWeed #Garden');
    expect(mutations.map(({ table }) => table)).toEqual(['todo_lists', 'todos', 'todos']);
    expect(todos.map((todo) => todo.list_id)).toEqual([mutations[0].id, mutations[0].id]);
  });

  test('the former name of a renamed list creates a new list', () => {
    const renamedList = { ...addText('Dig #garden').mutations[0].row, title: 'Allotment' };
    expect(addText('Weed #garden', [renamedList]).todos[0].list_id).not.toBe(renamedList.id);
  });

  test('a done line is completed now', () => {
    expect(addText('[x] Milk\n[ ] Eggs').todos.map((todo) => todo.done_at)).toEqual([
      context.now,
      null,
    ]);
  });
});
