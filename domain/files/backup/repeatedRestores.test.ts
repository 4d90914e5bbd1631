import { createAppStore } from '../../../src/db/store';
import { buildCalendarText, buildVevent } from '../../../test/support/calendarFiles';
import { ImportAccount } from '../../../test/support/ImportAccount';
import { buildException, buildLinkedRows } from '../../../test/support/ops';
import {
  buildDiaryEntry,
  buildEvent,
  buildGoal,
  buildRoutine,
  buildRoutineDay,
  buildTodo,
  buildTodoList,
  buildVision,
} from '../../../test/support/rows';
import { listEntryRows } from '../../events/occurrences';
import { storeMissingPositions } from '../../goals/starPositions';
import { deriveId } from '../../records/ids';
import { deleteRow, updateRow } from '../../records/mutations';
import { listTexts } from '../../sync/diaryVersions';
import { completeTodo, reopenTodo, buildSuccessor, hasTouchedSuccessor } from '../../todos/actions';
import { indexTodos } from '../../todos/rounds';

const DATE = '2027-01-07';
const CALENDAR = buildCalendarText(
  buildVevent('SUMMARY:Pottery', 'DTSTART:20270301T100000', 'DURATION:PT1H'),
);

let accountA;
let accountB;

/** Both accounts read one clock, which advances by a second with each commit. */
beforeEach(() => {
  let epochMs = Date.parse('2027-01-08T12:00:00Z');
  const clock = { getEpochMs: () => (epochMs += 1000) };
  accountA = new ImportAccount();
  accountB = new ImportAccount();
  for (const account of [accountA, accountB]) account.store = createAppStore({ clock });
});

function restoreInto(target, source) {
  return target.importFile(source.exportFile('backup'));
}

function editFirstRow(account, table, patch) {
  account.commit([updateRow(table, account.rows[table][0].id, patch)]);
}

function listOutcomes({ items }) {
  return [...new Set(items.map(({ outcome }) => outcome))];
}

describe('an account with every kind of record', () => {
  beforeEach(() => {
    accountA.addRows(buildLinkedRows(accountA.userId));
  });

  describe('and two backups of it', () => {
    const NEWER = {
      goals: [{ title: 'Finish a marathon' }],
      diary_entries: [{ body: 'Thaw', other_versions: [] }],
    };
    let olderBackup;
    let newerBackup;

    beforeEach(() => {
      olderBackup = accountA.exportFile('backup');
      editFirstRow(accountA, 'goals', NEWER.goals[0]);
      editFirstRow(accountA, 'diary_entries', { body: 'Thaw' });
      newerBackup = accountA.exportFile('backup');
    });

    test('the newer arrives after the older', () => {
      accountB.importFile(olderBackup);
      expect(accountB.importFile(newerBackup)).toMatchObject(NEWER);
    });

    test('the newer arrives after the older in the same account', () => {
      const { visions, diary_entries } = accountA.rows;
      accountA.commit([
        deleteRow('visions', visions[0].id),
        deleteRow('diary_entries', diary_entries[0].id),
      ]);
      accountA.importFile(olderBackup);
      expect(accountA.importFile(newerBackup)).toMatchObject(NEWER);
    });

    test('the older does not replace the newer', () => {
      accountB.importFile(newerBackup);
      expect(accountB.importFile(olderBackup)).toMatchObject(NEWER);
    });

    test('the newer arrives around an edit of another field', () => {
      accountB.importFile(olderBackup);
      editFirstRow(accountB, 'goals', { deadline: '2028-01-31' });
      expect(accountB.importFile(newerBackup).goals).toMatchObject([
        { ...NEWER.goals[0], deadline: '2028-01-31' },
      ]);
    });

    test('the newer arrives again after its Undo', () => {
      accountB.importFile(olderBackup);
      accountB.undoImport(accountB.importFile(newerBackup).importId);
      expect(accountB.importFile(newerBackup)).toMatchObject(NEWER);
    });

    test('the newer arrives again after its Undo, on rows that no restore added', () => {
      const staleDevice = new ImportAccount({ userId: accountA.userId }).addRows(
        JSON.parse(olderBackup).tables,
      );
      staleDevice.undoImport(staleDevice.importFile(newerBackup).importId);
      expect(staleDevice.importFile(newerBackup)).toMatchObject(NEWER);
    });
  });

  describe('restored into another account and back', () => {
    beforeEach(() => {
      editFirstRow(accountA, 'todos', { note: 'Wool' });
      restoreInto(accountB, accountA);
    });

    test('is already here', () => {
      expect(listOutcomes(restoreInto(accountA, accountB))).toEqual(['unchanged']);
    });

    test('is already here after a later diary edit', () => {
      editFirstRow(accountA, 'diary_entries', { body: 'Thaw' });
      expect(listOutcomes(restoreInto(accountA, accountB))).toEqual(['unchanged']);
    });

    test('brings the edits of the other account', () => {
      editFirstRow(accountB, 'diary_entries', { body: 'Thaw' });
      expect(restoreInto(accountA, accountB).diary_entries).toMatchObject([{ body: 'Thaw' }]);
    });

    test('keeps the diary texts that both accounts wrote', () => {
      editFirstRow(accountA, 'diary_entries', { body: 'Frost' });
      editFirstRow(accountB, 'diary_entries', { body: 'Thaw' });
      expect(listTexts(restoreInto(accountA, accountB).diary_entries[0])).toEqual([
        'Thaw',
        'Frost',
      ]);
    });

    test('keeps the note lines that both accounts wrote', () => {
      editFirstRow(accountA, 'todos', { note: 'Size 42\nWool' });
      editFirstRow(accountB, 'todos', { note: 'Wool\nTwo pairs' });
      expect(restoreInto(accountA, accountB).todos[0].note).toBe('Size 42\nWool\nTwo pairs');
    });
  });

  test('an edit that was taken back stays so after a restore of the backup that has it', () => {
    restoreInto(accountB, accountA);
    editFirstRow(accountB, 'todos', { priority: 'high' });
    const backup = accountB.exportFile('backup');
    editFirstRow(accountB, 'todos', { priority: 'none' });
    expect(accountB.importFile(backup).todos).toMatchObject([{ priority: 'none' }]);
  });

  test('an override that an edit of its series removed goes with the newer backup', () => {
    restoreInto(accountB, accountA);
    const [series, exception] = accountA.rows.events;
    accountA.commit([
      updateRow('events', series.id, { rrule: 'FREQ=MONTHLY' }),
      deleteRow('events', exception.id),
    ]);
    expect(restoreInto(accountB, accountA).events).toMatchObject([{ rrule: 'FREQ=MONTHLY' }]);
  });
});

describe.each([
  ['a calendar', CALENDAR],
  ['a spreadsheet', 'Title,Checklist\nGlaze,Mix'],
])('%s', (_, file) => {
  test('is already here in an account that restored its import', () => {
    accountA.importFile(file);
    restoreInto(accountB, accountA);
    expect(listOutcomes(accountB.planFile(file))).toEqual(['unchanged']);
  });

  test('that two accounts imported is not doubled by a restore', () => {
    accountA.importFile(file);
    accountB.importFile(file);
    expect(listOutcomes(restoreInto(accountB, accountA))).toEqual(['unchanged']);
  });
});

test('an imported event that was deleted stays deleted in another account', () => {
  accountA.commit([deleteRow('events', accountA.importFile(CALENDAR).events[0].id)]);
  restoreInto(accountB, accountA);
  expect(accountB.importFile(CALENDAR).events).toEqual([]);
});

test('reopening a restored round retracts its successor', () => {
  const todo = buildTodo({ due_date: DATE, rrule: 'FREQ=WEEKLY' });
  accountA
    .addRows({ todos: [todo] })
    .commit(completeTodo(todo, accountA.getContext().now, indexTodos([])));
  const { todos } = restoreInto(accountB, accountA);

  accountB.commit(
    reopenTodo(
      todos.find(({ done }) => done),
      indexTodos(todos),
    ),
  );
  expect(accountB.rows.todos).toMatchObject([{ due_date: DATE, done: false }]);
});

test('a restored list joins the list that has its name', () => {
  const [listA, listB] = [buildTodoList(), buildTodoList()];
  accountA.addRows({ todo_lists: [listA], todos: [buildTodo({ list_id: listA.id })] });
  expect(restoreInto(accountB.addRows({ todo_lists: [listB] }), accountA)).toMatchObject({
    todo_lists: [{ id: listB.id }],
    todos: [{ list_id: listB.id }],
  });
});

test('a next round is still untouched after its list has joined another', () => {
  const list = buildTodoList();
  const todo = buildTodo({ list_id: list.id, due_date: '2027-01-08', rrule: 'FREQ=DAILY' });
  accountA.addRows({ todo_lists: [list], todos: [buildSuccessor(todo, todo.created_at)] });
  const { todos } = restoreInto(accountB.addRows({ todo_lists: [buildTodoList()] }), accountA);
  expect(hasTouchedSuccessor(todo, indexTodos(todos))).toBe(false);
});

test('a restore counts lists that share a name as one, and keeps both rows', () => {
  accountA.addRows({ todo_lists: [buildTodoList(), buildTodoList()] });
  const { items, todo_lists } = restoreInto(accountB, accountA);
  expect(items.filter(({ table }) => table === 'todo_lists')).toHaveLength(1);
  expect(todo_lists).toHaveLength(2);
});

describe('a day that is only planned', () => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  const routine = buildRoutine({ goal_id: goal.id });
  const plannedDay = buildRoutineDay(routine, DATE, { planned: true });
  const listDayItems = ({ items }) => items.filter(({ table }) => table === 'routine_days');

  beforeEach(() => {
    accountA.addRows({ visions: [vision], goals: [goal], routines: [routine] });
  });

  test('is restored with its routine, and not counted as logged', () => {
    const result = restoreInto(accountB, accountA.addRows({ routine_days: [plannedDay] }));
    expect(listDayItems(result)).toEqual([]);
    expect(result.routine_days).toMatchObject([{ planned: true }]);
  });

  test('is not counted among the records that are already there', () => {
    const result = restoreInto(accountA, accountA.addRows({ routine_days: [plannedDay] }));
    expect(listDayItems(result)).toEqual([]);
  });

  test('is listed if its routine is already there', () => {
    restoreInto(accountB, accountA);
    const result = restoreInto(accountB, accountA.addRows({ routine_days: [plannedDay] }));
    expect(listDayItems(result)).toMatchObject([{ outcome: 'added' }]);
  });
});

test('a restore counts events as the export does', () => {
  const series = buildEvent({ rrule: 'FREQ=WEEKLY' });
  const formerSeries = buildEvent();
  const events = [
    series,
    buildException(series, '2027-01-14'),
    formerSeries,
    buildException(formerSeries, '2027-01-14'),
  ];
  const { items } = restoreInto(accountB, accountA.addRows({ events }));
  expect(items).toHaveLength(listEntryRows(events, 'event').length);
});

test('a series without any date left is restored but not counted', () => {
  const series = buildEvent({ date: DATE, rrule: 'FREQ=WEEKLY;COUNT=1' });
  const events = [series, { ...buildException(series, DATE), cancelled: true }];
  expect(restoreInto(accountB, accountA.addRows({ events }))).toMatchObject({
    items: [],
    events: [{}, {}],
  });
});

test('a deleted former series is not counted beside its detached event', () => {
  const root = buildEvent();
  const events = [{ ...root, cancelled: true }, buildException(root, '2027-01-14')];
  expect(restoreInto(accountB, accountA.addRows({ events })).items).toHaveLength(1);
});

describe('rows of release 1.0.0', () => {
  describe('that it restored into another account', () => {
    beforeEach(() => {
      const todo = buildTodo();
      const buildEntry = ({ userId }) => buildDiaryEntry(userId, { date: DATE, body: 'Frost' });
      accountA.addRows({ todos: [todo], diary_entries: [buildEntry(accountA)] });
      editFirstRow(accountA, 'todos', { title: 'Buy wool socks' });
      editFirstRow(accountA, 'diary_entries', { body: 'Thaw' });
      accountB.addRows({
        todos: [{ ...todo, id: deriveId(accountB.userId, todo.id) }],
        diary_entries: [buildEntry(accountB)],
      });
    });

    test('are not doubled by another restore', () => {
      expect(restoreInto(accountB, accountA).todos).toHaveLength(1);
    });

    test('neither double nor replace their edited originals', () => {
      expect(restoreInto(accountA, accountB)).toMatchObject({
        todos: [{ title: 'Buy wool socks' }],
        diary_entries: [{ body: 'Thaw' }],
      });
    });
  });

  test('that it restored take the rounds after a deleted one into their repeat', () => {
    const todo = buildTodo({ due_date: DATE, rrule: 'FREQ=WEEKLY' });
    const copy = { ...todo, id: deriveId(accountB.userId, todo.id) };
    const buildThirdRound = (first) =>
      buildSuccessor(buildSuccessor(first, accountA.now), accountA.now);
    const completion = { done: true, done_at: accountA.now };
    accountA.addRows({ todos: [{ ...todo, ...completion }, buildThirdRound(todo)] });
    accountB.addRows({ todos: [{ ...copy, ...completion }, buildThirdRound(copy)] });
    expect(restoreInto(accountB, accountA).todos).toHaveLength(2);
  });

  describe('that it imported', () => {
    beforeEach(() => {
      accountA.addRows({
        events: [buildEvent({ id: deriveId(accountA.userId, 'event:event-1') })],
      });
    });

    test('are not doubled by an import after two restores', () => {
      const accountC = new ImportAccount();
      restoreInto(accountB, accountA);
      restoreInto(accountC, accountB);
      expect(accountC.importFile(CALENDAR).events).toHaveLength(1);
    });

    test('and restored are found whatever was edited, once their first account is known', () => {
      const id = deriveId(accountB.userId, accountA.rows.events[0].id);
      restoreInto(accountB.addRows({ events: [buildEvent({ id })] }), accountA);
      expect(accountB.importFile(CALENDAR).events).toHaveLength(1);
    });

    test('are not doubled by a restore into an account that imported the same file', () => {
      accountA.importFile(CALENDAR);
      accountB.importFile(CALENDAR);
      expect(restoreInto(accountB, accountA).events).toHaveLength(1);
    });
  });
});

test('a goal whose star was first shown after the backup is unchanged', () => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id, status: 'achieved' });
  accountA.addRows({ visions: [vision], goals: [goal] });
  const backup = accountA.exportFile('backup');
  accountA.commit(storeMissingPositions(accountA.rows.goals));
  expect(listOutcomes(accountA.planFile(backup))).toEqual(['unchanged']);
});
