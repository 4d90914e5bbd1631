import { randomUUID } from 'node:crypto';

import { buildCalendarText } from '../../../test/support/calendarFiles';
import { ImportAccount } from '../../../test/support/ImportAccount';
import { buildGoal, buildTodo, buildTodoList, buildVision } from '../../../test/support/rows';
import { updateRow } from '../../records/mutations';
import { completeTodo, hasTouchedSuccessor, rescheduleTodo } from '../../todos/actions';
import { indexTodos } from '../../todos/rounds';

const SHEET = 'Title,Due,Time,Repeat,Goal\nInvoice,';
const TICKTICK = 'List Name,Title,Is All Day,Due Date,Reminder,Repeat\nInbox,Invoice,';
const TIMED_TASK = `${TICKTICK}false,2027-01-20T10:00:00+0000,-PT15M,FREQ=WEEKLY`;

function buildVtodo(...lines) {
  return buildCalendarText(['BEGIN:VTODO', 'UID:1', 'SUMMARY:Invoice', ...lines, 'END:VTODO']);
}

describe('a later file', () => {
  test.each([
    ['a blank cell', `${SHEET}2027-01-20,10:00,every week`, `${SHEET}2027-01-20`, '2027-01-20'],
    ['a plain date', 'Title,Due\nA,2027-01-20 10:00', 'Title,Due\nA,2027-01-20', '2027-01-20'],
    ['an all-day task', TIMED_TASK, `${TICKTICK}true,2027-01-21T00:00:00+0000`, '2027-01-21'],
    ['an undated task', TIMED_TASK, TICKTICK, null],
    ['an undated VTODO', buildVtodo('DUE:20270120T100000'), buildVtodo(), null],
  ])('removes what %s no longer has', (_name, earlierText, laterText, due_date) => {
    const account = new ImportAccount();
    account.importFile(earlierText);
    expect(account.importFile(laterText).todos).toMatchObject([
      { due_date, due_time: null, remind_min: null, rrule: null },
    ]);
  });

  test.each([
    [',,', ',,every day', '2027-01-08', 'FREQ=DAILY'],
    ['Monday,,every day', 'Monday,,every week', '2027-01-11', 'FREQ=WEEKLY'],
    ['Monday,,every day', 'Monday,,', '2027-01-11', null],
  ])('changes an undated repeat from "%s" to "%s"', (earlierCells, laterCells, due_date, rrule) => {
    const account = new ImportAccount();
    account.importFile(SHEET + earlierCells);
    expect(account.importFile(SHEET + laterCells).todos).toMatchObject([{ due_date, rrule }]);
  });

  test.each([SHEET, TICKTICK])('keeps a schedule that it never had (%#)', (text) => {
    const account = new ImportAccount();
    const schedule = { due_date: '2027-01-20', due_time: '10:00', rrule: 'FREQ=DAILY' };
    account.commit([updateRow('todos', account.importFile(text).todos[0].id, schedule)]);
    expect(account.importFile(text).todos).toMatchObject([schedule]);
  });

  test.each([
    ['', 'Save'],
    ['Earn', 'Save'],
    ['Earn', ''],
  ])('changes the goal from "%s" to "%s"', (earlierTitle, laterTitle) => {
    const vision = buildVision();
    const goals = ['Earn', 'Save'].map((title) => buildGoal({ vision_id: vision.id, title }));
    const account = new ImportAccount().addRows({ visions: [vision], goals });
    account.importFile(`${SHEET},,,${earlierTitle}`);
    expect(account.importFile(`${SHEET},,,${laterTitle}`).todos).toMatchObject([
      { goal_id: goals.find(({ title }) => title === laterTitle)?.id ?? null },
    ]);
  });
});

describe('the export, in another account', () => {
  const todo = buildTodo({
    due_date: '2026-11-15',
    due_time: '10:00',
    rrule: 'FREQ=MONTHLY',
    checklist: [{ id: randomUUID(), title: 'Hours' }],
  });

  test.each([
    ['2026-11-09', '2026-11-15'],
    [null, null],
  ])('follows a move to %s', (due_date, series_date) => {
    const [source, target] = [new ImportAccount().addRows({ todos: [todo] }), new ImportAccount()];
    target.importFile(source.exportFile('to-dos'));
    source.commit([rescheduleTodo(todo, due_date)]);
    const { todos } = target.importFile(source.exportFile('to-dos'));
    expect(todos).toMatchObject([{ due_date, series_date }]);
  });

  test('keeps the tabs in titles and steps', () => {
    const title = 'Acme\tSecond draft';
    const todos = [buildTodo({ title, checklist: [{ id: randomUUID(), title }] })];
    const text = new ImportAccount().addRows({ todos }).exportFile('to-dos');
    expect(new ImportAccount().importFile(text).todos).toMatchObject([
      { title, checklist: [{ title }] },
    ]);
  });

  test('keeps a list that is named with a dash', () => {
    const list = buildTodoList({ title: '-' });
    const rows = {
      todo_lists: [list],
      todos: [buildTodo({ list_id: list.id, sort_key: 'a0' }), buildTodo()],
    };
    const text = new ImportAccount().addRows(rows).exportFile('to-dos');
    const { todos, todo_lists } = new ImportAccount().importFile(text);
    expect(todos).toMatchObject([{ list_id: todo_lists[0].id }, { list_id: null }]);
  });

  test('never conflicts over the time at which each side completed a to-do', () => {
    const buildAccount = (done_at) =>
      new ImportAccount().addRows({ todos: [{ ...todo, rrule: null, done: true, done_at }] });
    const text = buildAccount('2026-11-15T12:00:00.000Z').exportFile('to-dos');
    const target = buildAccount('2026-11-16T12:00:00.000Z');
    target.importFile(text);
    expect(target.planFile(text).items).toMatchObject([{ outcome: 'unchanged' }]);
  });

  test('has a next round that reopening removes', () => {
    const source = new ImportAccount().addRows({ todos: [todo] });
    source.commit(completeTodo(todo, '2026-11-15T12:00:00.000Z', indexTodos([])));
    const { todos } = new ImportAccount().importFile(source.exportFile('to-dos'));
    const doneRound = todos.find(({ done }) => done);
    expect(todos).toHaveLength(2);
    expect(hasTouchedSuccessor(doneRound, indexTodos(todos))).toBe(false);
  });
});

describe('the export, edited and imported into its own account', () => {
  const todo = buildTodo({
    due_date: '2027-02-02',
    done: true,
    done_at: '2027-01-05T10:00:00.000Z',
  });

  test.each([
    [',yes,', ',no,', { done: false }],
    ['2027-02-02', '', { due_date: null }],
  ])('offers to replace "%s" with "%s"', (cell, editedCell, fields) => {
    const account = new ImportAccount().addRows({ todos: [todo] });
    const text = account.exportFile('to-dos').replace(cell, editedCell);
    expect(account.planFile(text).items).toMatchObject([{ outcome: 'skipped', isConflict: true }]);
    expect(account.importFile(text, { prefersFile: true }).todos).toMatchObject([fields]);
  });

  test('has no conflict for a series date that outlasted its repeat', () => {
    const account = new ImportAccount().addRows({
      todos: [{ ...todo, series_date: '2027-02-01' }],
    });
    expect(account.planFile(account.exportFile('to-dos')).items).toMatchObject([
      { outcome: 'unchanged' },
    ]);
  });
});

describe('an exported cell that has its last imported value again', () => {
  const [home, work] = ['Home', 'Work'].map((title) => buildTodoList({ title }));
  const step = { id: randomUUID(), title: 'Hours', done: false };
  const todo = buildTodo({ due_date: '2027-02-02', list_id: home.id, checklist: [step] });

  function importAndEdit(edit) {
    const account = new ImportAccount().addRows({ todo_lists: [home, work], todos: [todo] });
    const text = account.exportFile('to-dos');
    account.importFile(text);
    account.commit([updateRow('todos', todo.id, edit)]);
    return { account, text };
  }

  describe.each([
    ['due_date', '2027-03-03'],
    ['priority', 'high'],
    ['list_id', work.id],
    ['checklist', [{ ...step, done: true }]],
  ])('for %s', (field, value) => {
    test('is offered', () => {
      const { account, text } = importAndEdit({ [field]: value });
      expect(account.planFile(text).items.at(-1)).toMatchObject({
        outcome: 'skipped',
        isConflict: true,
      });
    });

    test('applies if the user prefers the file', () => {
      const { account, text } = importAndEdit({ [field]: value });
      expect(account.importFile(text, { prefersFile: true }).todos).toMatchObject([
        { [field]: todo[field] },
      ]);
    });
  });
});

describe('a goal that a file names', () => {
  const vision = buildVision();
  const [earn, save] = ['Earn', 'Save'].map((title) => buildGoal({ vision_id: vision.id, title }));
  const newGoal = buildGoal({ vision_id: vision.id, title: 'Save' });

  function importWithGoal(title) {
    const account = new ImportAccount().addRows({ visions: [vision], goals: [earn, save] });
    account.importFile(`${SHEET},,,${title}`);
    return account;
  }

  test('is not written into the note after it was renamed', () => {
    const account = importWithGoal('Save');
    account.commit([updateRow('goals', save.id, { title: 'Save in 2026' })]);
    expect(account.planFile(`${SHEET},,,Save`).items).toMatchObject([{ mutations: [] }]);
  });

  test('keeps its to-dos after another goal has taken its title', () => {
    const account = importWithGoal('Save');
    account.commit([updateRow('goals', save.id, { title: 'Save in 2026' })]);
    account.addRows({ goals: [newGoal] });
    expect(account.importFile(`${SHEET},,,Save`).todos).toMatchObject([{ goal_id: save.id }]);
  });

  test('is the active one of several with that title', () => {
    const account = importWithGoal('Earn');
    account.commit([updateRow('goals', save.id, { status: 'achieved' })]);
    account.addRows({ goals: [newGoal] });
    expect(account.importFile(`${SHEET},,,Save`).todos).toMatchObject([{ goal_id: newGoal.id }]);
  });

  test('is unlinked by a blank cell after an unchanged import', () => {
    const account = importWithGoal('Save');
    account.importFile(`${SHEET},,,Save`);
    expect(account.importFile(SHEET).todos).toMatchObject([{ goal_id: null }]);
  });

  test('is linked once it exists', () => {
    const account = importWithGoal('Travel');
    const goal = buildGoal({ vision_id: vision.id, title: 'Travel' });
    account.addRows({ goals: [goal] });
    const { todos } = account.importFile(`${SHEET},,,Travel`);
    expect(todos).toMatchObject([{ goal_id: goal.id, note: null }]);
  });
});

describe('a completed round', () => {
  const DONE_AT = '2027-01-08T10:00:00.000Z';
  const REPEATS = 'Title,Due,Repeat,Done\nCall,,,yes\nInvoice,';
  const listOpenTodos = ({ todos }) => todos.filter(({ done }) => !done);

  function importAndComplete(text) {
    const account = new ImportAccount();
    const [todo] = listOpenTodos(account.importFile(text));
    account.commit(completeTodo(todo, DONE_AT, indexTodos([])));
    return account;
  }

  test.each([
    ['every month', [{ due_date: '2027-02-08', rrule: 'FREQ=MONTHLY' }]],
    ['', []],
  ])('passes the file’s new repeat "%s" on to the next one', (repeat, expectedTodos) => {
    const account = importAndComplete(`${REPEATS}2027-01-08,every week`);
    const result = account.importFile(`${REPEATS}2027-01-08,${repeat}`);
    expect(listOpenTodos(result)).toMatchObject(expectedTodos);
  });

  test.each(['every month', ''])('has its next one back after an Undo of "%s"', (repeat) => {
    const account = importAndComplete(`${REPEATS}2027-01-08,every week`);
    const { importId } = account.importFile(`${REPEATS}2027-01-08,${repeat}`);
    expect(listOpenTodos(account.undoImport(importId))).toMatchObject([
      { due_date: '2027-01-15', rrule: 'FREQ=WEEKLY' },
    ]);
  });

  test('is rescheduled by the file that reopens it', () => {
    const account = new ImportAccount();
    account.importFile(`${REPEATS}2027-01-01,every week,yes`);
    account.importFile(`${REPEATS}2027-01-01,every week,yes`);
    const result = account.importFile(`${REPEATS}2027-01-08,every week,no`);
    expect(listOpenTodos(result)).toMatchObject([{ due_date: '2027-01-08' }]);
    expect(result.items.at(-1).reason).toMatch(/^It was rescheduled/);
  });

  test('loses its next one when a later export reopens it', () => {
    const todo = buildTodo({ due_date: '2027-01-08', rrule: 'FREQ=WEEKLY' });
    const source = new ImportAccount().addRows({ todos: [todo] });
    const reopenedText = source.exportFile('to-dos');
    source.commit(completeTodo(todo, DONE_AT, indexTodos([])));
    const target = new ImportAccount();
    target.importFile(source.exportFile('to-dos'));
    expect(target.importFile(reopenedText).todos).toMatchObject([{ id: todo.id, done: false }]);
  });
});

describe('a repeating to-do that a file marks as done', () => {
  const HEADER = 'Title,Due,Repeat,Done\n';
  const OPEN_SHEET = `${HEADER}Invoice,2027-01-08,every week,no`;
  const DONE_SHEET = `${HEADER}Invoice,2027-01-08,every week,yes`;
  const listOpenDates = ({ todos }) =>
    todos.filter(({ done }) => !done).map(({ due_date }) => due_date);

  let account;

  beforeEach(() => {
    account = new ImportAccount();
  });

  test('gets its next round from an edited export', () => {
    account.addRows({ todos: [buildTodo({ due_date: '2027-01-08', rrule: 'FREQ=WEEKLY' })] });
    const text = account.exportFile('to-dos').replace(',no,', ',yes,');
    expect(listOpenDates(account.importFile(text, { prefersFile: true }))).toEqual(['2027-01-15']);
  });

  test('gets one next round, however often the spreadsheet is imported', () => {
    for (const text of [OPEN_SHEET, DONE_SHEET, DONE_SHEET]) account.importFile(text);
    expect(listOpenDates(account.rows)).toEqual(['2027-01-15']);
  });

  test('gets no next round beside one that the spreadsheet adds', () => {
    account.importFile(OPEN_SHEET);
    const result = account.importFile(`${DONE_SHEET}\nInvoice,2027-01-16,every week,no`);
    expect(listOpenDates(result)).toEqual(['2027-01-16']);
  });

  test('completes its next round when the done row moves to that date', () => {
    const texts = [OPEN_SHEET, DONE_SHEET, DONE_SHEET.replace('01-08', '01-15')];
    for (const text of texts) account.importFile(`${text}\nCall,,,yes`);
    expect(listOpenDates(account.rows)).toEqual(['2027-01-22']);
  });

  test('loses its next round in an Undo', () => {
    account.importFile(OPEN_SHEET);
    const { importId } = account.importFile(DONE_SHEET);
    expect(listOpenDates(account.undoImport(importId))).toEqual(['2027-01-08']);
  });

  test('has ended if the file is a calendar', () => {
    const lines = ['DUE;VALUE=DATE:20270108', 'RRULE:FREQ=WEEKLY'];
    account.importFile(buildVtodo(...lines));
    expect(listOpenDates(account.importFile(buildVtodo(...lines, 'STATUS:COMPLETED')))).toEqual([]);
  });
});
