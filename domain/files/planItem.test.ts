import { AccountIndex } from './AccountIndex';
import { planItem } from './planItem';
import { buildCalendarText, buildVevent } from '../../test/support/calendarFiles';
import { ImportAccount } from '../../test/support/ImportAccount';
import { buildLinkedRows } from '../../test/support/ops';
import { buildEvent, buildTodo, buildTodoList } from '../../test/support/rows';
import { deleteEvent } from '../events/deleteEvent';
import { editEvent, moveEvent } from '../events/editEvent';
import { listOccurrences } from '../events/occurrences';
import { findEventTarget } from '../events/target';
import { deriveId } from '../records/ids';
import { deleteRow, updateRow } from '../records/mutations';
import { completeTodo } from '../todos/actions';
import { indexTodos } from '../todos/rounds';

const SINGLE = ['SUMMARY:Pottery', 'DTSTART:20270301T100000', 'DTEND:20270301T110000'];
const WEEKLY = [...SINGLE, 'RRULE:FREQ=WEEKLY;COUNT=3'];
const MOVE = [
  'RECURRENCE-ID:20270315T100000',
  'SUMMARY:Pottery',
  'DTSTART:20270316T140000',
  'DURATION:PT1H',
];

const buildFile = (...events) => buildCalendarText(...events.map((lines) => buildVevent(...lines)));
const buildTodoFile = (...lines) =>
  buildCalendarText(['BEGIN:VTODO', 'UID:todo-1', 'SUMMARY:Glaze', ...lines, 'END:VTODO']);

let account;

beforeEach(() => {
  account = new ImportAccount();
});

function listMarch() {
  return listOccurrences(account.rows.events, { start: '2027-03-01', end: '2027-03-31' });
}

function listSchedule() {
  return listMarch().map(
    ({ date, event }) => `${date.slice(8)} ${event.start_time} ${event.title}`,
  );
}

function findTarget(date) {
  const { event } = listMarch().find((occurrence) => occurrence.date === date);
  return findEventTarget(account.rows.events, event.id, date);
}

function editOccurrence(date, changes, scope) {
  const target = findTarget(date);
  account.commit(editEvent(target, { ...target.draft, ...changes }, scope));
}

function editOnlyRow(table, patch) {
  account.commit([updateRow(table, account.rows[table][0].id, patch)]);
}

describe('the same file again', () => {
  describe.each(['this', 'following', 'all'])('after an action with the scope "%s"', (scope) => {
    test.each([
      ['an edit', (target) => editEvent(target, { ...target.draft, title: 'Raku' }, scope)],
      ['a move', (target) => moveEvent(target, '2027-03-09', scope)],
      ['a deletion', (target) => deleteEvent(target, scope)],
    ])('keeps %s', (_, act) => {
      account.importFile(buildFile(WEEKLY, MOVE));
      account.commit(act(findTarget('2027-03-08')));
      const { events } = account.rows;
      expect(account.importFile(buildFile(WEEKLY, MOVE)).events).toEqual(events);
    });
  });

  test.each([
    { note: 'Blue\nTwo coats' },
    { note: null },
    { priority: 'high' },
    { title: 'Glaze the bowls' },
    { due_date: '2027-04-01' },
    { done: true, done_at: '2027-01-08T12:00:00.000Z' },
  ])('is already here after the edit %j', (patch) => {
    const file = buildTodoFile('DESCRIPTION:Blue', 'DUE;VALUE=DATE:20270301');
    account.importFile(file);
    editOnlyRow('todos', patch);
    expect(account.planFile(file).items).toMatchObject([{ outcome: 'unchanged', mutations: [] }]);
  });

  describe('after the user deleted an item', () => {
    beforeEach(() => {
      const { events } = account.importFile(buildFile([...SINGLE, 'DESCRIPTION:Door code']));
      account.commit([deleteRow('events', events[0].id)]);
    });

    test('skips it with its reason', () => {
      expect(account.importFile(buildFile(SINGLE))).toMatchObject({
        items: [{ outcome: 'skipped', reason: 'You deleted it, so it stays deleted.' }],
        events: [],
      });
    });

    test('adds it if the user prefers the file', () => {
      expect(account.importFile(buildFile(SINGLE), { prefersFile: true }).events).toHaveLength(1);
    });

    test('the account holds none of its text', () => {
      expect(JSON.stringify(account.rows)).not.toMatch(/Pottery|Door code/);
    });
  });
});

describe('a newer file', () => {
  test.each([
    [false, 'It keeps the set of dates that it has here.'],
    [true, 'The file has a different set of dates.'],
  ])(
    'names a cancelled date of an unrecorded import if prefersFile is %s',
    (prefersFile, reason) => {
      account.importFile(buildFile(WEEKLY, MOVE));
      account.commit(account.rows.import_sources.map(({ id }) => deleteRow('import_sources', id)));
      const file = buildFile([...WEEKLY, 'EXDATE:20270315T100000']);
      expect(account.planFile(file, { prefersFile }).items).toMatchObject([{ reason }]);
    },
  );

  test('changes its own field and leaves the user’s', () => {
    account.importFile(buildFile(SINGLE));
    editOnlyRow('events', { title: 'Raku' });
    expect(account.importFile(buildFile([...SINGLE, 'LOCATION:Shed'])).events).toMatchObject([
      { title: 'Raku', location: 'Shed' },
    ]);
  });

  test('merges a note line by line', () => {
    account.importFile(buildTodoFile('DESCRIPTION:Blue\\nMatt'));
    editOnlyRow('todos', { note: 'Blue\nMatt\nTwo coats' });
    const { todos } = account.importFile(buildTodoFile('DESCRIPTION:Green\\nMatt'));
    expect(todos[0].note).toBe('Green\nMatt\nTwo coats');
  });

  test('merges a checklist step by step', () => {
    const { todos } = account.importFile('Title,Checklist\nGlaze,"Mix\nDip"');
    editOnlyRow('todos', { checklist: [{ ...todos[0].checklist[0], title: 'Stir', done: true }] });
    const [{ checklist }] = account.importFile('Title,Checklist\nGlaze,"Wax\nMix\nDip"').todos;
    expect(checklist).toMatchObject([{ title: 'Wax' }, { title: 'Stir', done: true }]);
  });

  test.each([
    [false, 'Shed'],
    [true, 'Hall'],
  ])('with prefersFile %s resolves a field that both changed to %s', (prefersFile, location) => {
    account.importFile(buildFile(SINGLE));
    editOnlyRow('events', { location: 'Shed' });
    expect(
      account.importFile(buildFile([...SINGLE, 'LOCATION:Hall']), { prefersFile }),
    ).toMatchObject({
      items: [{ isConflict: true }],
      events: [{ location }],
    });
  });

  test('offers a declined change again', () => {
    account.importFile(buildFile(SINGLE));
    const file = buildFile([...SINGLE, 'LOCATION:Hall']);
    account.importFile(file, { appliesChanges: false });
    expect(account.planFile(file).items).toMatchObject([{ outcome: 'changed' }]);
  });

  test('does not move a round that the user has completed', () => {
    const { todos } = account.importFile(
      buildTodoFile('DUE;VALUE=DATE:20270301', 'RRULE:FREQ=WEEKLY'),
    );
    account.commit(completeTodo(todos[0], account.getContext().now, indexTodos([])));
    const file = buildTodoFile('DUE;VALUE=DATE:20270308', 'RRULE:FREQ=WEEKLY');
    expect(account.planFile(file).items).toMatchObject([{ outcome: 'unchanged' }]);
  });

  test('is not reverted by the older file', () => {
    const olderFile = buildFile([...SINGLE, 'DTSTAMP:20270101T000000Z']);
    account.importFile(olderFile);
    account.importFile(buildFile([...SINGLE, 'DTSTAMP:20270102T000000Z', 'LOCATION:Hall']));
    expect(account.importFile(olderFile).events).toMatchObject([{ location: 'Hall' }]);
  });

  test.each([
    ['a status', buildFile([...WEEKLY, 'STATUS:CANCELLED'])],
    ['a message without dates', buildCalendarText(['METHOD:CANCEL'], buildVevent())],
  ])('removes an event that it cancels with %s', (_, file) => {
    account.importFile(buildFile([...WEEKLY, 'EXDATE:20270308T100000'], MOVE));
    expect(account.importFile(file)).toMatchObject({
      items: [{ title: 'Pottery', isRemoval: true, reason: 'It was cancelled, so it is removed.' }],
      events: [],
    });
  });

  test.each(['this', 'all'])('keeps a cancelled event with a note of the scope "%s"', (scope) => {
    account.importFile(buildFile(WEEKLY));
    editOccurrence('2027-03-08', { note: 'Bring an apron' }, scope);
    const { items } = account.importFile(buildFile([...WEEKLY, 'STATUS:CANCELLED']));
    expect(items).toMatchObject([{ outcome: 'skipped', isConflict: true }]);
    expect(listSchedule()).toHaveLength(3);
  });

  test('gives a new override the title that the user gave its series', () => {
    account.importFile(buildFile(WEEKLY));
    editOccurrence('2027-03-08', { title: 'Raku' }, 'following');
    account.importFile(buildFile(WEEKLY, MOVE));
    expect(listSchedule()).toEqual(['01 10:00 Pottery', '08 10:00 Raku', '16 14:00 Raku']);
  });

  test('adds no override for a date that the user has removed', () => {
    account.importFile(buildFile(WEEKLY));
    account.commit(deleteEvent(findTarget('2027-03-08'), 'following'));
    account.importFile(buildFile(WEEKLY, MOVE));
    expect(listSchedule()).toEqual(['01 10:00 Pottery']);
  });
});

describe('a file with one occurrence', () => {
  test('moves it and leaves the rest of its series', () => {
    account.importFile(buildFile([...WEEKLY, 'EXDATE:20270308T100000']));
    const { items } = account.importFile(buildFile(MOVE));
    expect(items).toMatchObject([{ outcome: 'changed', reason: 'One of its dates is moved.' }]);
    expect(listSchedule()).toEqual(['01 10:00 Pottery', '16 14:00 Pottery']);
  });

  test('keeps the title that the user gave its series', () => {
    account.importFile(buildFile(WEEKLY));
    editOccurrence('2027-03-08', { title: 'Raku' }, 'all');
    account.importFile(buildFile(MOVE));
    expect(listSchedule().at(-1)).toBe('16 14:00 Raku');
  });

  test('cancels it', () => {
    account.importFile(buildFile(WEEKLY, MOVE));
    account.importFile(buildFile([MOVE[0], 'STATUS:CANCELLED']));
    expect(listSchedule()).toEqual(['01 10:00 Pottery', '08 10:00 Pottery']);
  });

  test('finds it on another local date, in both parts of a night', () => {
    const start = 'DTSTART;TZID=Asia/Seoul:20270302T070000';
    account.importFile(
      buildFile(['SUMMARY:Call', start, 'DURATION:PT2H', 'RRULE:FREQ=WEEKLY;COUNT=2']),
    );
    const reference = 'RECURRENCE-ID;TZID=Asia/Seoul:20270309T070000';
    account.importFile(buildFile([reference, 'DTSTART:20270310T120000', 'DURATION:PT2H']));
    expect(listSchedule()).toEqual(['01 23:00 Call', '02 00:00 Call', '10 12:00 Call']);
  });

  test('is already here the second time', () => {
    account.importFile(buildFile(WEEKLY));
    account.importFile(buildFile(MOVE));
    expect(account.planFile(buildFile(MOVE)).items).toMatchObject([{ outcome: 'unchanged' }]);
  });

  test('adds nothing to a series that the user deleted', () => {
    const { events } = account.importFile(buildFile(WEEKLY));
    account.commit([deleteRow('events', events[0].id)]);
    expect(account.importFile(buildFile(MOVE), { prefersFile: true }).events).toEqual([]);
  });

  test('is not doubled when its series follows', () => {
    account.importFile(buildFile(MOVE));
    account.importFile(buildFile(WEEKLY, MOVE));
    expect(listSchedule()).toEqual(['01 10:00 Pottery', '08 10:00 Pottery', '16 14:00 Pottery']);
  });
});

describe('rows of release 1.0.0', () => {
  const FIELDS = { title: 'Pottery', date: '2027-03-01', start_time: '10:00', end_time: '11:00' };
  const buildReleasedEvent = (fields) =>
    buildEvent({ id: deriveId(account.userId, 'event:event-1'), ...FIELDS, ...fields });

  test('an unedited event is already here', () => {
    account.addRows({ events: [buildReleasedEvent()] });
    expect(account.planFile(buildFile(SINGLE)).items).toMatchObject([{ outcome: 'unchanged' }]);
  });

  test('an unedited event is removed when it is cancelled', () => {
    account.addRows({ events: [buildReleasedEvent()] });
    expect(account.importFile(buildFile([...SINGLE, 'STATUS:CANCELLED'])).events).toEqual([]);
  });

  describe('a series that was split in two', () => {
    const SCHEDULE = ['01 10:00 Pottery', '08 10:00 Raku', '15 10:00 Raku'];

    beforeEach(() => {
      const secondHalf = { title: 'Raku', date: '2027-03-08', rrule: 'FREQ=WEEKLY;COUNT=2' };
      const events = [
        buildReleasedEvent({ rrule: 'FREQ=WEEKLY;UNTIL=20270307' }),
        buildEvent({ ...FIELDS, ...secondHalf, created_at: account.getContext().now }),
      ];
      account.addRows({ events });
    });

    test.each([false, true])('is not doubled with prefersFile %s', (prefersFile) => {
      account.importFile(buildFile(WEEKLY, MOVE), { prefersFile });
      expect(listSchedule()).toEqual(SCHEDULE);
    });

    test('is not doubled by a newer rule', () => {
      account.importFile(buildFile(WEEKLY));
      account.importFile(buildFile([...SINGLE, 'RRULE:FREQ=WEEKLY']), { prefersFile: true });
      expect(listSchedule()).toEqual(SCHEDULE);
    });

    test.each([
      ['with its series', buildFile(WEEKLY, MOVE)],
      ['alone', buildFile(MOVE)],
    ])('skips a move in its second half that comes %s, with the reason', (_, file) => {
      account.importFile(buildFile(WEEKLY));
      expect(account.planFile(file).items).toMatchObject([
        { outcome: 'skipped', reason: expect.stringContaining('Its later dates') },
      ]);
    });
  });

  test('a series that was only shortened regains its dates if the user prefers the file', () => {
    account.addRows({ events: [buildReleasedEvent({ rrule: 'FREQ=WEEKLY;UNTIL=20270307' })] });
    account.importFile(buildFile(WEEKLY), { prefersFile: true });
    expect(listSchedule()).toHaveLength(3);
  });

  test('a to-do whose date got another year is not doubled', () => {
    const id = deriveId(account.userId, 'todo:0:Glaze/2026-11-20');
    account.addRows({ todos: [buildTodo({ id, title: 'Glaze', due_date: '2026-11-20' })] });
    expect(account.importFile('Title,Due\nGlaze,20-Nov').todos).toHaveLength(1);
  });

  describe('a to-do whose list and length were not read', () => {
    const FILE = 'Title,Due,List,Length (minutes)\nGlaze,2027-03-01,Studio,30';

    function addReleasedTodo(fields) {
      const id = deriveId(account.userId, 'todo:0:Glaze/2027-03-01');
      const todo = buildTodo({ id, title: 'Glaze', due_date: '2027-03-01', ...fields });
      account.addRows({ todos: [todo] });
    }

    test('gains them without a conflict', () => {
      addReleasedTodo();
      const { items, todos, todo_lists } = account.importFile(FILE);
      expect(items.at(-1)).toMatchObject({ outcome: 'changed', isConflict: false });
      expect(todos).toMatchObject([{ list_id: todo_lists[0].id, duration_min: 30 }]);
    });

    test('keeps a list that the user has given it', () => {
      const list = buildTodoList({ title: 'Home' });
      account.addRows({ todo_lists: [list] });
      addReleasedTodo({ list_id: list.id });
      expect(account.importFile(FILE).todos).toMatchObject([{ list_id: list.id }]);
    });
  });

  describe('that a restore gave other ids', () => {
    const CHOIR = ['UID:2', 'SUMMARY:Choir', 'DTSTART:20270320T100000', 'DURATION:PT1H'];
    const buildRestoredEvent = (fields) =>
      buildReleasedEvent({ id: deriveId(account.userId, JSON.stringify(fields)), ...fields });

    beforeEach(() => {
      account.addRows({ events: [buildRestoredEvent({ title: 'Choir', date: '2027-03-20' })] });
    });

    test.each([
      { title: 'Raku' },
      { date: '2027-03-02' },
      { start_time: '09:00' },
      { location: 'Shed' },
    ])('are not doubled after the edit %j', (edit) => {
      account.addRows({ events: [buildRestoredEvent(edit)] });
      expect(account.importFile(buildFile(SINGLE, CHOIR)).events).toMatchObject([{}, edit]);
    });

    test.each([
      ['lose an event that the file cancels', [], 1],
      ['keep a cancelled event that an identical one replaces', [['UID:3', ...SINGLE]], 2],
    ])('%s', (_, replacements, count) => {
      account.addRows({ events: [buildRestoredEvent({})] });
      const file = buildFile([...SINGLE, 'STATUS:CANCELLED'], CHOIR, ...replacements);
      expect(account.importFile(file).events).toHaveLength(count);
    });

    test('do not absorb a similar event if another import created them', () => {
      const created_at = '2026-06-01T12:00:00.000Z';
      account.addRows({ events: [buildRestoredEvent({ date: '2027-03-02', created_at })] });
      expect(account.importFile(buildFile(SINGLE, CHOIR)).events).toHaveLength(3);
    });

    test('are already here in both parts of a night', () => {
      const night = ['SUMMARY:Pottery', 'DTSTART:20270301T220000', 'DURATION:PT4H'];
      const { events } = new ImportAccount().importFile(buildFile(night));
      account.addRows({
        events: events.map((row) => ({ ...row, id: deriveId(account.userId, row.id) })),
      });
      expect(account.planFile(buildFile(night), { prefersFile: true }).items).toMatchObject([
        { outcome: 'unchanged' },
      ]);
    });
  });

  test('an edited to-do keeps its edits and takes later changes of the file', () => {
    const edits = { title: 'Glaze the bowls', note: null, priority: 'high' };
    const todo = buildTodo({ id: deriveId(account.userId, 'todo:0:todo-1'), ...edits });
    account.addRows({ todos: [todo] }).importFile(buildTodoFile('DESCRIPTION:Blue'));
    const { todos } = account.importFile(
      buildTodoFile('DESCRIPTION:Blue', 'DUE;VALUE=DATE:20270301'),
    );
    expect(todos).toMatchObject([{ ...edits, due_date: '2027-03-01' }]);
  });

  test('an event that a restore gave another id is found by its content', () => {
    const id = deriveId(account.userId, 'an id from another account');
    account.addRows({ events: [buildReleasedEvent({ id, note: 'Bring an apron' })] });
    expect(account.importFile(buildFile(SINGLE)).events).toMatchObject([
      { id, note: 'Bring an apron' },
    ]);
  });
});

test('a check that is gone is removed without the logged day that shares its id', () => {
  const { routines, routine_checks, routine_days } = buildLinkedRows(account.userId);
  function importRows(rowsByTable) {
    const context = account.getContext();
    const rows = Object.entries(rowsByTable).map(([table, [fields]]) => ({ table, fields }));
    const item = {
      key: 'run',
      id: routines[0].id,
      label: { table: 'routines' },
      rows,
      adaptations: [],
    };
    account.commit(planItem(item, { ...context, account: new AccountIndex(context) }).mutations);
  }

  importRows({ routines, routine_checks, routine_days });
  importRows({ routines, routine_days });
  expect(account.rows).toMatchObject({ routine_checks: [], routine_days: [{ amount: 5 }] });
});

test('an outdated export of the account reverts no edit', () => {
  const file = account.addRows({ events: [buildEvent()] }).exportFile('events');
  editOnlyRow('events', { title: 'Raku' });
  expect(account.importFile(file).events).toMatchObject([{ title: 'Raku' }]);
});
