import { deleteRow, putRow, updateRow } from '@domain/records/mutations';
import { completeTodo, reopenTodo } from '@domain/todos/actions';
import { findOrCreateList } from '@domain/todos/namedLists';
import { indexTodos } from '@domain/todos/rounds';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildCalendarText, buildVevent } from '../support/calendarFiles';
import { ImportAccount } from '../support/ImportAccount';
import { buildLinkedRows } from '../support/ops';
import { buildCheck, buildDiaryEntry, buildTodo } from '../support/rows';
import { startTestServer } from '../support/server';
import { buildDaylioText, buildLoopZip } from '../support/trackerFiles';

// Password hashing would take most of the run time.
jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const clock = createClock();
let server, group, deviceA, deviceB;

const FIRST_ROUND = buildTodo({ due_date: '2027-01-08', rrule: 'FREQ=WEEKLY' });

const findTodo = (id) => deviceA.listRows('todos').find((todo) => todo.id === id);

function buildFile(...lines) {
  return buildCalendarText(buildVevent('SUMMARY:Pottery', 'DTSTART;VALUE=DATE:20270301', ...lines));
}

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [deviceA, deviceB] = group.devices;
});
afterEach(() => expect(group.listRejectedOps()).toEqual([]));

describe.each([[[0, 1]], [[1, 0]]])('when devices reconnect in the order %j', (order) => {
  test('an offline import overwrites no edit of the same file’s event', async () => {
    const { events } = group.createImporter(deviceA).importFile(buildFile());
    group.commit(deviceA, updateRow('events', events[0].id, { title: 'Raku' }));
    clock.nowMs += 1000;
    group.createImporter(deviceB).importFile(buildFile());
    await group.reconnect(order);

    expect(deviceB.listRows('events')).toMatchObject([{ title: 'Raku' }]);
  });

  describe('a day that another device wrote during an offline Daylio import', () => {
    async function importAndUndo(fields, { isSynced }) {
      const entry = buildDiaryEntry(deviceB.getUserId(), { date: '2026-11-03', ...fields });
      group.commit(deviceB, putRow('diary_entries', entry));
      clock.nowMs += 1000;
      const file = buildDaylioText([{ note: 'Tea', mood: 'good' }]);
      const { importId } = group.createImporter(deviceA).importFile(file);
      if (isSynced) await group.reconnect(order);
      group.createImporter(deviceA).undoImport(importId);
      await group.reconnect(order);
      return deviceA.listRows('diary_entries');
    }

    test.each([
      [2, true],
      [2, false],
      [4, true],
      [4, false],
      [null, true],
      [null, false],
    ])('has only its text and the mood %s after Undo (synced: %s)', async (mood, isSynced) => {
      expect(await importAndUndo({ body: 'Frost.', mood }, { isSynced })).toMatchObject([
        { body: 'Frost.', mood, other_versions: [] },
      ]);
    });
  });

  describe.each([true, false])('Undo of an import that was sent (%s) keeps the same', (isSent) => {
    /** Device B has written `mutations` earlier, and device A has not pulled them. */
    async function undoBeside(mutations, file) {
      group.commit(deviceB, mutations);
      clock.nowMs += 1000;
      const { importId } = group.createImporter(deviceA).importFile(file);
      if (isSent) await group.sync(deviceA);
      group.createImporter(deviceA).undoImport(importId);
      await group.reconnect(order);
    }

    test('day, which another device gave only a mood', async () => {
      const fields = { date: '2026-11-03', body: '', mood: 2 };
      const entry = buildDiaryEntry(deviceB.getUserId(), fields);
      await undoBeside(putRow('diary_entries', entry), buildDaylioText([{ note: 'Tea' }]));

      expect(deviceA.listRows('diary_entries')).toMatchObject([fields]);
    });

    test('list, which another device created', async () => {
      const context = { lists: [], userId: deviceB.getUserId(), now: group.getNow() };
      await undoBeside(findOrCreateList('Work', context).mutations, 'Title,List\nInvoice,Work');

      expect(deviceA.listRows('todo_lists')).toMatchObject([{ title: 'Work' }]);
    });

    test('check, which another device made', async () => {
      const buildHabitFile = (...entries) => buildLoopZip([{ name: 'Vocab', entries }]);
      const { routines } = group
        .createImporter(deviceA)
        .importFile(buildHabitFile('2027-01-05,2,'));
      await group.reconnect(order);
      const check = putRow('routine_checks', buildCheck(routines[0], '2027-01-06'));
      await undoBeside(check, buildHabitFile('2027-01-06,2,', '2027-01-05,2,'));

      expect(deviceA.listRows('routine_checks')).toHaveLength(2);
    });
  });

  describe('an offline check during the Undo of a Loop import', () => {
    const FILE = buildLoopZip([
      { name: 'Vocab', entries: ['2027-01-05,2,Verbs', '2027-01-04,3,', '2027-01-03,2,'] },
      { name: 'Gym', entries: ['2027-01-05,2,'] },
    ]);
    const listCheckDates = () =>
      deviceA
        .listRows('routine_checks')
        .map(({ date }) => date)
        .sort();

    beforeEach(async () => {
      const { importId, routines } = group.createImporter(deviceA).importFile(FILE);
      await group.reconnect(order);
      const routine = routines.find(({ title }) => title === 'Vocab');
      group.commit(deviceB, putRow('routine_checks', buildCheck(routine, '2027-01-06')));
      group.createImporter(deviceA).undoImport(importId);
      await group.reconnect(order);
    });

    test('keeps its routine with the whole history', () => {
      expect(listCheckDates()).toEqual(['2027-01-03', '2027-01-05', '2027-01-06']);
      expect(deviceA.listRows('routine_days')).toMatchObject([{ note: 'Verbs' }]);
      expect(deviceA.listRows('breaks')).toMatchObject([{ start_date: '2027-01-04' }]);
    });

    test('keeps no other routine', () => {
      expect(deviceA.listRows('routines')).toMatchObject([{ title: 'Vocab' }]);
    });

    test('lets the next import add only the other routine', async () => {
      const { items } = group.createImporter(deviceA).importFile(FILE);
      await group.reconnect(order);

      expect(items).toMatchObject([{ outcome: 'unchanged' }, { outcome: 'added' }]);
      expect(listCheckDates()).toHaveLength(4);
    });
  });

  test('Undo keeps the excluded dates of a series that an offline device has edited', async () => {
    const file = buildFile('RRULE:FREQ=WEEKLY', 'EXDATE;VALUE=DATE:20270308');
    const { importId, events } = group.createImporter(deviceA).importFile(file);
    await group.reconnect(order);
    const series = events.find(({ rrule }) => rrule !== null);
    group.commit(deviceB, updateRow('events', series.id, { note: 'Apron' }));
    group.createImporter(deviceA).undoImport(importId);
    await group.reconnect(order);

    expect(deviceA.listRows('events').filter(({ cancelled }) => cancelled)).toHaveLength(1);
  });

  test('an import that follows an Undo regains no check that its file lacks', async () => {
    const buildHabitFile = (...entries) => buildLoopZip([{ name: 'Vocab', entries }]);
    const { importId } = group
      .createImporter(deviceA)
      .importFile(buildHabitFile('2027-01-05,2,', '2027-01-04,2,'));
    await group.reconnect(order);
    group.createImporter(deviceA).undoImport(importId);
    await group.reconnect(order);
    group.createImporter(deviceA).importFile(buildHabitFile('2027-01-04,2,'));
    await group.reconnect(order);

    expect(deviceA.listRows('routine_checks')).toMatchObject([{ date: '2027-01-04' }]);
  });

  test('habits return to the goal that an offline check kept through an Undo', async () => {
    const file = buildLoopZip(
      ['Vocab', 'Gym'].map((name) => ({ name, entries: ['2027-01-05,2,'] })),
    );
    const { importId, routines } = group.createImporter(deviceA).importFile(file);
    await group.reconnect(order);
    group.commit(deviceB, putRow('routine_checks', buildCheck(routines[0], '2027-01-06')));
    group.createImporter(deviceA).undoImport(importId);
    await group.reconnect(order);
    group.createImporter(deviceA).importFile(file);

    expect(deviceA.listRows('goals')).toHaveLength(1);
  });

  describe.each([
    [
      'an older export',
      (file) => group.createImporter(deviceA).importFile(file, { prefersFile: true }),
    ],
    [
      'a user',
      () => group.commit(deviceA, reopenTodo(findTodo(FIRST_ROUND.id), deviceA.todoIndex)),
    ],
  ])('the imported successor of a round that %s reopens', (_, reopenFirstRound) => {
    let olderFile, successor;

    beforeEach(async () => {
      const source = new ImportAccount().addRows({ todos: [FIRST_ROUND] });
      olderFile = source.exportFile('to-dos');
      source.commit(completeTodo(FIRST_ROUND, source.now, indexTodos([])));
      const { todos } = group.createImporter(deviceA).importFile(source.exportFile('to-dos'));
      successor = todos.find(({ done }) => !done);
      await group.reconnect(order);
    });

    test('is retracted if no device has edited it', async () => {
      reopenFirstRound(olderFile);
      await group.reconnect(order);

      expect(deviceB.listRows('todos')).toMatchObject([{ id: FIRST_ROUND.id, done: false }]);
    });

    test('stays if an offline device has edited it', async () => {
      group.commit(deviceB, updateRow('todos', successor.id, { note: 'Ring' }));
      clock.nowMs += 1000;
      reopenFirstRound(olderFile);
      await group.reconnect(order);

      expect(findTodo(successor.id)).toMatchObject({ note: 'Ring' });
    });

    test('returns when that round is completed again', async () => {
      reopenFirstRound(olderFile);
      await group.reconnect(order);
      group.commit(
        deviceB,
        completeTodo(findTodo(FIRST_ROUND.id), group.getNow(), deviceA.todoIndex),
      );
      await group.reconnect(order);

      expect(findTodo(successor.id)).toMatchObject({ done: false });
    });
  });

  test('two Undos keep an offline edit that is newer than the second import’s change', async () => {
    const firstImport = group.createImporter(deviceA).importFile(buildFile());
    await group.reconnect(order);
    const secondImport = group.createImporter(deviceA).importFile(buildFile('LOCATION:Hall'));
    group.commit(deviceB, updateRow('events', firstImport.events[0].id, { note: 'Apron' }));
    clock.nowMs += 1000;
    for (const { importId } of [secondImport, firstImport])
      group.createImporter(deviceA).undoImport(importId);
    await group.reconnect(order);

    expect(deviceA.listRows('events')).toMatchObject([{ note: 'Apron' }]);
  });

  test('Undo keeps an event that an offline device has edited', async () => {
    const { importId, events } = group.createImporter(deviceA).importFile(buildFile());
    await group.reconnect(order);
    group.commit(deviceB, updateRow('events', events[0].id, { note: 'Apron' }));
    clock.nowMs += 1000;
    group.createImporter(deviceA).undoImport(importId);
    await group.reconnect(order);

    expect(deviceA.listRows('events')).toMatchObject([{ note: 'Apron' }]);
  });
});

describe('an older backup that is restored after a newer one', () => {
  let olderBackup, newerImportId;

  async function restoreBackup(backup) {
    const { importId } = group.createImporter(deviceA).importFile(backup);
    await group.reconnect([0, 1]);
    return importId;
  }

  beforeEach(async () => {
    const source = new ImportAccount();
    const [olderFile, newerFile] = [
      ['2027-01-04,2,Nouns'],
      ['2027-01-05,2,', '2027-01-04,2,Verbs'],
    ].map((entries) => buildLoopZip([{ name: 'Vocab', entries }]));
    source.importFile(olderFile);
    olderBackup = source.exportFile('backup');
    source.importFile(newerFile);
    newerImportId = await restoreBackup(source.exportFile('backup'));
  });

  describe.each([true, false])('was undone (and pulled by another device: %s)', (isPulled) => {
    let olderImportId;

    beforeEach(async () => {
      group.createImporter(deviceA).undoImport(newerImportId);
      await (isPulled ? group.reconnect([0, 1]) : group.sync(deviceA));
      olderImportId = await restoreBackup(olderBackup);
    });

    test('regains no newer check', () => {
      expect(deviceA.listRows('routine_checks')).toMatchObject([{ date: '2027-01-04' }]);
    });

    test('regains no newer note', () => {
      expect(deviceA.listRows('routine_days')).toMatchObject([{ note: 'Nouns' }]);
    });

    test('is undone whole', async () => {
      group.createImporter(deviceA).undoImport(olderImportId);
      await group.reconnect([0, 1]);
      expect(deviceB.listRows('routines')).toEqual([]);
    });
  });

  test('regains the newer checks of a routine that a user deleted', async () => {
    group.commit(deviceA, deleteRow('routines', deviceA.listRows('routines')[0].id));
    await group.reconnect([0, 1]);
    await restoreBackup(olderBackup);

    expect(deviceB.listRows('routine_checks')).toHaveLength(2);
  });
});

test('another device merges a newer file after a restart', async () => {
  const { events } = group.createImporter(deviceA).importFile(buildFile());
  group.commit(deviceA, updateRow('events', events[0].id, { title: 'Raku' }));
  await group.reconnect([0, 1]);
  await deviceB.restart();

  expect(group.createImporter(deviceB).importFile(buildFile('LOCATION:Hall')).events).toMatchObject(
    [{ title: 'Raku', location: 'Hall' }],
  );
});

test('another device undoes a cancellation, a change and then the first import', async () => {
  const importIds = [buildFile(), buildFile('LOCATION:Hall'), buildFile('STATUS:CANCELLED')].map(
    (file) => group.createImporter(deviceA).importFile(file).importId,
  );
  await group.reconnect([0, 1]);

  const locations = [];
  for (const importId of importIds.reverse()) {
    group.createImporter(deviceB).undoImport(importId);
    await group.reconnect([1, 0]);
    locations.push(deviceA.listRows('events').map(({ location }) => location));
  }
  expect(locations).toEqual([['Hall'], [null], []]);
});

test('a restore into another account on the same server leaves the first account alone', async () => {
  await group.shareRows(buildLinkedRows(deviceA.getUserId()));
  const otherGroup = await DeviceGroup.start(server.url, clock, 2);
  const [otherDevice] = otherGroup.devices;
  const { goals } = group
    .createImporter(otherDevice)
    .importFile(group.createImporter(deviceA).exportFile('backup'));
  otherGroup.commit(otherDevice, updateRow('goals', goals[0].id, { title: 'Swim a mile' }));
  await otherGroup.reconnect([0, 1]);
  await group.reconnect([0, 1]);

  expect(otherGroup.listRejectedOps()).toEqual([]);
  expect(deviceA.listRows('goals')).toMatchObject([{ title: 'Finish a half marathon' }]);
});
