import { ImportAccount } from '../../../test/support/ImportAccount';
import {
  buildCheck,
  buildDiaryEntry,
  buildEvent,
  buildGoal,
  buildReview,
  buildRoutine,
  buildTodo,
  buildTodoList,
  buildVision,
} from '../../../test/support/rows';
import { deriveId } from '../../records/ids';
import { deleteRow, updateRow } from '../../records/mutations';
import { buildRow } from '../../records/validation';

const DATE = '2027-01-05';

function createAccount(settings = {}) {
  const account = new ImportAccount();
  const user = buildRow(
    'users',
    { id: account.userId, email: `${account.userId}@example.com`, ...settings },
    account.getContext().now,
  );
  return account.addRows({ users: [user] });
}

function createFullAccount() {
  const account = createAccount({ week_start: 'sun' });
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  const routine = buildRoutine({ goal_id: goal.id });
  const list = buildTodoList();
  const series = buildEvent({ date: DATE, rrule: 'FREQ=DAILY' });
  return account.addRows({
    visions: [vision],
    vision_reviews: [buildReview(vision, DATE)],
    goals: [goal],
    routines: [routine],
    routine_checks: [buildCheck(routine, DATE)],
    events: [
      buildEvent({ id: deriveId(series.id, DATE), series_id: series.id, original_date: DATE }),
      series,
    ],
    todo_lists: [list],
    todos: [buildTodo({ goal_id: goal.id, list_id: list.id, duration_min: 45, lead_days: 5 })],
    diary_entries: [buildDiaryEntry(account.userId, { date: DATE, body: 'Frost.' })],
  });
}

function omitStamps({ import_sources, import_logs, ...rowsByTable }) {
  return new Set(
    Object.values(rowsByTable)
      .flat()
      .map((row) => ({ ...row, updated_at: null })),
  );
}

test('the preview says that a to-do is done', () => {
  const todo = buildTodo({ done: true, done_at: '2027-01-05T10:00:00.000Z' });
  const backup = createAccount()
    .addRows({ todos: [todo] })
    .exportFile('backup');
  const { items } = createAccount().planFile(backup);

  expect(items.find(({ table }) => table === 'todos').isDone).toBe(true);
});

describe('into the same account', () => {
  test('says so when the user has chosen to replace a newer edit', () => {
    const account = createFullAccount();
    const backup = account.exportFile('backup');
    account.commit([updateRow('goals', account.rows.goals[0].id, { title: 'Swim a mile' })]);
    const { items, notices } = account.planFile(backup, { prefersFile: true });

    expect(items.find(({ table }) => table === 'goals').reason).toContain('replaces a newer one');
    expect(notices).toEqual([expect.stringContaining('replace newer edits')]);
  });

  test('changes nothing when nothing has changed', () => {
    const account = createFullAccount();
    const { items } = account.planFile(account.exportFile('backup'));
    expect(items.filter(({ outcome }) => outcome !== 'unchanged')).toEqual([]);
  });

  test('gives back deleted records with their links', () => {
    const account = createFullAccount();
    const expected = omitStamps(account.rows);
    const backup = account.exportFile('backup');
    account.commit([deleteRow('visions', account.rows.visions[0].id)]);
    account.importFile(backup);
    expect(omitStamps(account.rows)).toEqual(expected);
  });

  describe('after a list was deleted', () => {
    const list = buildTodoList();
    const todo = buildTodo({ list_id: list.id });
    let account, backup;

    function planTodoItem(options) {
      return account.planFile(backup, options).items.find(({ table }) => table === 'todos');
    }

    beforeEach(() => {
      account = createAccount();
      account.addRows({ todo_lists: [list], todos: [todo] });
      backup = account.exportFile('backup');
      account.commit([deleteRow('todo_lists', list.id)]);
    });

    test.each([false, true])(
      'the lost link is no conflict when prefersFile is %s',
      (prefersFile) => {
        expect(planTodoItem({ prefersFile })).toMatchObject({
          reason: 'It is linked to its goal or list again.',
          isConflict: false,
        });
      },
    );

    test('a newer edit of an unlinked to-do is a conflict', () => {
      account.commit([updateRow('todos', todo.id, { title: 'Renamed' })]);
      expect(planTodoItem()).toMatchObject({ outcome: 'changed', isConflict: true });
    });
  });

  test('keeps an edit that is newer than the backup', () => {
    const account = createFullAccount();
    const backup = account.exportFile('backup');
    account.commit([updateRow('diary_entries', deriveId(account.userId, DATE), { body: 'Thaw.' })]);
    expect(account.importFile(backup).diary_entries).toMatchObject([
      { body: 'Thaw.', other_versions: [] },
    ]);
  });

  test('replaces a row that is older than the backup', () => {
    const account = createFullAccount();
    const staleDevice = new ImportAccount({ userId: account.userId }).addRows(account.rows);
    account.commit([updateRow('goals', account.rows.goals[0].id, { title: 'Finish a marathon' })]);
    expect(staleDevice.importFile(account.exportFile('backup')).goals).toMatchObject([
      { title: 'Finish a marathon' },
    ]);
  });
});

describe('into another account', () => {
  test('links every record to the new ids', () => {
    const account = createAccount();
    const rows = account.importFile(createFullAccount().exportFile('backup'));
    const [[vision], [goal], [routine], [series]] = [
      rows.visions,
      rows.goals,
      rows.routines,
      rows.events,
    ];
    expect(rows).toMatchObject({
      vision_reviews: [{ id: deriveId(vision.id, DATE), vision_id: vision.id }],
      goals: [{ vision_id: vision.id }],
      routines: [{ goal_id: goal.id }],
      routine_checks: [{ id: deriveId(routine.id, DATE), routine_id: routine.id }],
      events: [{ rrule: 'FREQ=DAILY' }, { id: deriveId(series.id, DATE), series_id: series.id }],
      todos: [{ goal_id: goal.id }],
      diary_entries: [{ id: deriveId(account.userId, DATE) }],
    });
  });

  test('takes the settings but not the e-mail address', () => {
    const account = createAccount();
    expect(account.importFile(createFullAccount().exportFile('backup')).users).toMatchObject([
      { id: account.userId, email: `${account.userId}@example.com`, week_start: 'sun' },
    ]);
  });

  test('takes the settings after the new address was confirmed', () => {
    const backup = createFullAccount().exportFile('backup');
    const account = new ImportAccount();
    const user = buildRow('users', { id: account.userId }, '2099-01-01T09:00:00.000Z');
    account.addRows({ users: [{ ...user, updated_at: '2099-01-01T09:05:00.000Z' }] });
    expect(account.importFile(backup).users).toMatchObject([{ week_start: 'sun' }]);
  });

  test('adds nothing the second time', () => {
    const account = createAccount();
    const backup = createFullAccount().exportFile('backup');
    account.importFile(backup);
    expect(account.planFile(backup).items.filter(({ outcome }) => outcome !== 'unchanged')).toEqual(
      [],
    );
  });

  test('keeps both texts of a day that both accounts wrote', () => {
    const account = createAccount();
    const entry = buildDiaryEntry(account.userId, { date: DATE, body: 'Thaw.' });
    account.addRows({ diary_entries: [{ ...entry, created_at: '2027-01-05T20:00:00.000Z' }] });
    const [{ body, other_versions }] = account.importFile(
      createFullAccount().exportFile('backup'),
    ).diary_entries;
    expect([body, ...other_versions].sort()).toEqual(['Frost.', 'Thaw.']);
  });
});

test('skips the descendants of a record that the backup lacks', () => {
  const backup = JSON.parse(createFullAccount().exportFile('backup'));
  backup.tables.visions = [];
  expect(createAccount().importFile(JSON.stringify(backup))).toMatchObject({
    goals: [],
    routine_checks: [],
    todos: [{ goal_id: null }],
  });
});

test('rejects a backup that has an invalid row', () => {
  const backup = createFullAccount().exportFile('backup').replace('2027-12-31', '2027-02-30');
  expect(() => createAccount().planFile(backup)).toThrow('1 goal can’t be read');
});
