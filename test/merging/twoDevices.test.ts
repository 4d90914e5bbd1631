import { randomUUID } from 'node:crypto';

import { buildSaveMutation } from '@/db/drafts';
import { selectDiaryDay } from '@/db/selectors/diary';
import { describeRejectedOp } from '@/sync/describeRejectedOp';
import { addDays } from '@domain/dates/localDate';
import { editText, moveEntry, setMood } from '@domain/diary/edits';
import { copyGoal, getNextCopyId } from '@domain/goals/copyGoal';
import { deleteRow, putRow, updateRow } from '@domain/records/mutations';
import { MAX_PUSH_OPS } from '@domain/sync/protocol';
import { completeTodo, reopenTodo, toggleChecklistItem } from '@domain/todos/actions';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildLinkedRows } from '../support/ops';
import { buildCheck, buildGoal, buildRoutine, buildRoutineDay, buildTodo } from '../support/rows';
import { SeriesCalendar } from '../support/SeriesCalendar';
import { startTestServer } from '../support/server';

// Password hashing would take most of the run time.
jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const clock = createClock();
let server, group, phone, tablet, laptop;

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 3);
  [phone, tablet, laptop] = group.devices;
});
afterAll(() => server.close());

const buildStep = (title) => ({ id: randomUUID(), title, done: false });

function listIds(device) {
  return Object.entries(device.getAllRows()).flatMap(([table, rows]) =>
    rows.map(({ id }) => `${table}/${id}`),
  );
}

describe.each([
  ['the phone reconnects first', [0, 2, 1]],
  ['the tablet reconnects first', [1, 2, 0]],
])('when %s', (_name, order) => {
  const reconnect = () => group.reconnect(order);

  describe('a to-do', () => {
    const [milk, bread] = [buildStep('Milk'), buildStep('Bread')];
    const todo = buildTodo({ note: 'Corner shop', checklist: [milk, bread] });
    const getTodo = (device = phone) => device.getRow('todos', todo.id);
    const editTodo = (device, patch) => group.commit(device, updateRow('todos', todo.id, patch));
    const toggleStep = (device, { id }) =>
      group.commit(device, toggleChecklistItem(getTodo(device), id));

    beforeEach(() => group.shareRows({ todos: [todo] }));

    test('keeps the ticks and steps of both', async () => {
      toggleStep(phone, milk);
      editTodo(phone, { checklist: [...getTodo().checklist, buildStep('Insulin')] });
      toggleStep(tablet, bread);
      await reconnect();
      expect(getTodo().checklist).toMatchObject([
        { title: 'Milk', done: true },
        { title: 'Bread', done: true },
        { title: 'Insulin', done: false },
      ]);
    });

    test('keeps the line that each added to its note', async () => {
      editTodo(phone, { note: 'Corner shop\nTake a bag' });
      editTodo(tablet, { note: 'Corner shop\nShuts at six' });
      await reconnect();
      expect(getTodo().note).toBe('Corner shop\nTake a bag\nShuts at six');
    });

    test('shows its writer the note that no longer fits', async () => {
      const notes = ['a', 'b'].map((letter) => letter.repeat(6000));
      editTodo(phone, { note: notes[0], priority: 'high' });
      editTodo(tablet, { note: notes[1], title: 'Renamed' });
      await reconnect();
      expect(getTodo()).toMatchObject({
        note: notes[order[0]],
        priority: 'high',
        title: 'Renamed',
      });
      const [{ op }] = group.devices[order[2]].getState().sync.rejectedOps;
      expect(describeRejectedOp(op).text).toContain(notes[order[2]]);
    });

    test('survives a delete that is older than its note', async () => {
      group.commit(phone, deleteRow('todos', todo.id));
      editTodo(tablet, { note: 'Still needed' });
      await reconnect();
      expect(getTodo().note).toBe('Still needed');
    });

    test('survives with the edit that preceded the delete', async () => {
      editTodo(phone, { title: 'Renamed' });
      group.commit(phone, deleteRow('todos', todo.id));
      editTodo(tablet, { note: 'Still needed' });
      await reconnect();
      expect(getTodo()).toMatchObject({ title: 'Renamed', note: 'Still needed' });
    });

    test('survives with an edit whose device missed both the delete and the revival', async () => {
      editTodo(laptop, { title: 'Renamed', note: 'Corner shop\nTake a bag' });
      await group.sync(laptop);
      group.commit(phone, deleteRow('todos', todo.id));
      editTodo(tablet, { priority: 'high' });
      await group.sync(phone, tablet);
      await reconnect();
      expect(getTodo()).toMatchObject({ title: 'Renamed', note: 'Corner shop\nTake a bag' });
    });

    test('survives with an edit that had lost to the delete', async () => {
      editTodo(laptop, { note: 'Corner shop\nTake a bag' });
      group.commit(phone, deleteRow('todos', todo.id));
      await group.sync(tablet, phone, laptop);
      editTodo(tablet, { priority: 'high' });
      await reconnect();
      expect(getTodo().note).toBe('Corner shop\nTake a bag');
    });

    test('stays deleted if its note is older than the delete', async () => {
      editTodo(tablet, { note: 'Too early' });
      group.commit(phone, deleteRow('todos', todo.id));
      await reconnect();
      expect(getTodo()).toBeUndefined();
    });

    test('does not repeat an edit that preceded its undone delete', async () => {
      editTodo(phone, { note: 'Market' });
      group.commit(phone, group.commit(phone, deleteRow('todos', todo.id)));
      editTodo(phone, { note: 'Bakery' });
      await reconnect();
      expect(getTodo().note).toBe('Bakery');
    });

    test('keeps a pulled tick when another tick is undone', async () => {
      const undoMutations = toggleStep(phone, milk);
      toggleStep(tablet, bread);
      await reconnect();
      group.commit(phone, undoMutations);
      expect(getTodo().checklist).toMatchObject([{ done: false }, { done: true }]);
    });

    test('keeps a line that was pulled while its editor was open', async () => {
      const initialRow = getTodo();
      editTodo(tablet, { note: 'Corner shop\nShuts at six' });
      await reconnect();
      const draft = { ...initialRow, note: 'Market' };
      group.commit(phone, buildSaveMutation(phone.getState(), 'todos', draft, initialRow));
      expect(getTodo().note).toBe('Market\nShuts at six');
    });

    test('keeps an unseen edit when its delete is undone', async () => {
      const undoMutations = group.commit(phone, deleteRow('todos', todo.id));
      editTodo(tablet, { title: 'Renamed' });
      group.commit(phone, undoMutations);
      await reconnect();
      expect(getTodo().title).toBe('Renamed');
    });
  });

  describe('a repeating to-do', () => {
    const first = buildTodo({ due_date: '2027-01-11', rrule: 'FREQ=WEEKLY' });
    const listOpenRounds = (device = phone) => device.listRows('todos').filter(({ done }) => !done);
    const tick = (device) =>
      group.commit(
        device,
        completeTodo(listOpenRounds(device)[0], group.getNow(), device.todoIndex),
      );
    const reopenFirst = (device) =>
      group.commit(device, reopenTodo(device.getRow('todos', first.id), device.todoIndex));
    const deleteOpenRound = (device) =>
      group.commit(device, deleteRow('todos', listOpenRounds(device)[0].id));

    beforeEach(() => group.shareRows({ todos: [first] }));

    test('has one open round, as edited, after both tick the first', async () => {
      tick(phone);
      tick(phone);
      group.commit(phone, updateRow('todos', listOpenRounds()[0].id, { title: 'Edited' }));
      tick(tablet);
      await reconnect();
      expect(listOpenRounds()).toMatchObject([{ title: 'Edited', due_date: '2027-01-25' }]);
    });

    test('does not get back a round that the other device deleted', async () => {
      tick(phone);
      deleteOpenRound(phone);
      tick(tablet);
      await reconnect();
      expect(listOpenRounds()).toEqual([]);
    });

    test('goes on after one device reopens it and the other ticks it', async () => {
      tick(phone);
      reopenFirst(phone);
      tick(tablet);
      await reconnect();
      expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-18' }]);
    });

    test('keeps a round that the other device edited before it was reopened', async () => {
      tick(phone);
      await reconnect();
      group.commit(tablet, updateRow('todos', listOpenRounds()[0].id, { note: 'Edited' }));
      reopenFirst(phone);
      await reconnect();
      expect(listOpenRounds().map(({ note }) => note)).toContain('Edited');
    });

    test('has one open round after both tick it and one undoes that', async () => {
      tick(tablet);
      group.commit(phone, tick(phone));
      await reconnect();
      expect(listOpenRounds()).toMatchObject([{ id: first.id }]);
    });

    test('goes on when the device that deleted a round ticks the first again', async () => {
      tick(phone);
      deleteOpenRound(phone);
      reopenFirst(phone);
      tick(phone);
      await reconnect();
      expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-18' }]);
    });

    test('goes on when a device that pulled the delete ticks the first again', async () => {
      tick(phone);
      deleteOpenRound(phone);
      await reconnect();
      reopenFirst(tablet);
      tick(tablet);
      await reconnect();
      expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-18' }]);
    });
  });

  describe('a deleted goal', () => {
    let rows, goal, otherGoal, routine, sharedIds;
    const deleteGoal = () => group.commit(phone, deleteRow('goals', goal.id));
    const addRoutine = (device) => {
      const added = buildRoutine({ goal_id: goal.id });
      group.commit(device, putRow('routines', added));
      return added;
    };
    const checkDays = (device, firstDate, length) =>
      group.commit(
        device,
        Array.from({ length }, (_, offset) =>
          putRow('routine_checks', buildCheck(routine, addDays(firstDate, offset))),
        ),
      );

    beforeEach(async () => {
      rows = buildLinkedRows(phone.getUserId());
      [goal, routine] = [rows.goals[0], rows.routines[0]];
      otherGoal = buildGoal({ vision_id: goal.vision_id });
      const routines = [routine, buildRoutine({ goal_id: goal.id })];
      await group.shareRows({ ...rows, goals: [goal, otherGoal], routines });
      sharedIds = listIds(phone);
    });

    test.each([
      ['checks its routine for three weeks', () => checkDays(tablet, '2027-01-09', 21), 21],
      ['adds a routine', () => addRoutine(tablet), 1],
      [
        'moves a routine to another goal',
        () => group.commit(tablet, updateRow('routines', routine.id, { goal_id: otherGoal.id })),
        0,
      ],
    ])('survives whole if the other device later %s', async (_work, doWork, addedCount) => {
      deleteGoal();
      doWork();
      await reconnect();
      expect(listIds(phone)).toEqual(expect.arrayContaining(sharedIds));
      expect(listIds(phone)).toHaveLength(sharedIds.length + addedCount);
    });

    test('survives with its deleted vision', async () => {
      group.commit(phone, deleteRow('visions', goal.vision_id));
      checkDays(tablet, '2027-01-09', 1);
      await reconnect();
      expect(listIds(phone)).toEqual(expect.arrayContaining(sharedIds));
    });

    test.each(['todos', 'events'])('gets back the links of its %s', async (table) => {
      deleteGoal();
      checkDays(tablet, '2027-01-09', 1);
      await reconnect();
      expect(phone.getRow(table, rows[table][0].id).goal_id).toBe(goal.id);
    });

    test('gets back a routine that only the deleting device saw, after a restart', async () => {
      const added = addRoutine(phone);
      deleteGoal();
      await phone.restart();
      checkDays(tablet, '2027-01-09', 1);
      await reconnect();
      expect(tablet.getRow('routines', added.id)).toBeDefined();
    });

    test('gets back a routine that only a third device saw', async () => {
      const added = addRoutine(laptop);
      await group.sync(laptop);
      deleteGoal();
      checkDays(tablet, '2027-01-09', 1);
      await reconnect();
      expect(phone.getRow('routines', added.id)).toBeDefined();
    });

    test('keeps older checks that were pushed in an earlier batch', async () => {
      checkDays(tablet, '2024-01-01', MAX_PUSH_OPS);
      deleteGoal();
      checkDays(tablet, '2027-01-09', 1);
      await reconnect();
      expect(phone.listRows('routine_checks')).toHaveLength(MAX_PUSH_OPS + 2);
    });

    test('does not get back a check that was removed before the delete', async () => {
      group.commit(phone, deleteRow('routine_checks', rows.routine_checks[0].id));
      deleteGoal();
      addRoutine(tablet);
      await reconnect();
      expect(phone.listRows('routine_checks')).toEqual([]);
    });

    test('stays deleted with older work', async () => {
      checkDays(tablet, '2027-01-09', 3);
      deleteGoal();
      await reconnect();
      expect(phone.getAllRows()).toMatchObject({ routines: [], routine_checks: [] });
      expect(group.listRejectedOps()).toEqual([]);
    });

    test('stays deleted if the newer check was undone', async () => {
      deleteGoal();
      group.commit(tablet, checkDays(tablet, '2027-01-09', 1));
      await reconnect();
      expect(phone.getRow('goals', goal.id)).toBeUndefined();
    });

    test('does not take a routine that had been moved away', async () => {
      group.commit(tablet, updateRow('routines', routine.id, { goal_id: otherGoal.id }));
      deleteGoal();
      await reconnect();
      expect(phone.getAllRows()).toMatchObject({
        goals: [{ id: otherGoal.id }],
        routines: [{ id: routine.id }],
        routine_checks: [{ id: rows.routine_checks[0].id }],
      });
    });

    test('returns by Undo with a routine that the deleting device never saw', async () => {
      const added = addRoutine(tablet);
      await group.sync(tablet);
      const undoMutations = deleteGoal();
      await reconnect();
      group.commit(phone, undoMutations);
      await reconnect();
      expect(phone.getRow('routines', added.id)).toBeDefined();
    });
  });

  describe('a row that both create', () => {
    let goal, routine;

    beforeEach(async () => {
      const { visions, goals, routines } = buildLinkedRows(phone.getUserId());
      [goal, routine] = [goals[0], routines[0]];
      await group.shareRows({ visions, goals, routines });
    });

    test('has the amount of one routine day and the note of the other', async () => {
      const putDay = (fields) =>
        putRow('routine_days', buildRoutineDay(routine, '2027-01-09', fields));
      group.commit(phone, putDay({ amount: 5 }));
      group.commit(tablet, putDay({ note: 'Windy' }));
      await reconnect();
      expect(phone.listRows('routine_days')).toMatchObject([{ amount: 5, note: 'Windy' }]);
    });

    test('has what each changed in one occurrence of an event', async () => {
      const calendar = SeriesCalendar.create({}, phone.runtime.store);
      await reconnect();
      calendar.edit('02-08', 'this', { title: 'Concert', note: 'Wear black' });
      clock.nowMs += 1000;
      new SeriesCalendar(tablet.runtime.store).edit('02-08', 'this', { location: 'Town hall' });
      await reconnect();
      expect(calendar.listOccurrences()[1].event).toMatchObject({
        title: 'Concert',
        note: 'Wear black',
        location: 'Town hall',
      });
    });

    test('is one goal with its edited routine after "Go again"', async () => {
      const copy = { ...goal, id: getNextCopyId(goal, [goal]) };
      const listCopiedRoutines = () =>
        phone.listRows('routines').filter(({ goal_id }) => goal_id === copy.id);
      group.commit(phone, copyGoal(goal, [routine], { ...copy, target_amount: 10 }));
      group.commit(phone, updateRow('routines', listCopiedRoutines()[0].id, { title: 'Edited' }));
      group.commit(tablet, copyGoal(goal, [routine], copy));
      await reconnect();
      expect(phone.getRow('goals', copy.id).target_amount).toBe(10);
      expect(listCopiedRoutines()).toMatchObject([{ title: 'Edited' }]);
    });
  });

  test('a later move of a series does not make its deletion newer than a note', async () => {
    const calendar = SeriesCalendar.create({}, phone.runtime.store);
    calendar.move('02-08', '02-09', 'following');
    await reconnect();
    calendar.delete('02-09', 'following');
    clock.nowMs += 1000;
    new SeriesCalendar(tablet.runtime.store).edit('02-16', 'this', { note: 'Wear black' });
    clock.nowMs += 1000;
    new SeriesCalendar(laptop.runtime.store).move('02-01', '02-02', 'all');
    await reconnect();
    expect(calendar.listValues('note')).toEqual([null, 'Wear black']);
  });

  test('a new repeat that takes back a partial move takes an edited occurrence back too', async () => {
    const calendar = SeriesCalendar.create({}, phone.runtime.store);
    calendar.move('02-08', '02-09', 'following');
    await reconnect();
    calendar.edit('02-01', 'all', { rrule: 'FREQ=DAILY;COUNT=20' });
    new SeriesCalendar(tablet.runtime.store).edit('02-16', 'this', { note: 'Wear black' });
    await reconnect();
    const notedOccurrences = calendar.listOccurrences().filter(({ event }) => event.note);
    expect(notedOccurrences).toMatchObject([{ date: '2027-02-15' }]);
  });

  describe('diary text', () => {
    const getDay = (device, date = '2027-01-09') => selectDiaryDay(device.getState(), date);
    const tapMood = (device, mood) =>
      group.commit(device, setMood(getDay(device), mood, group.getNow()));
    const writeText = (device, text) => {
      const day = getDay(device);
      group.commit(device, editText(day, day.entry?.body ?? '', text, group.getNow()));
    };

    test('stays when the other device taps a mood on and off', async () => {
      writeText(tablet, 'Fro');
      writeText(tablet, 'Frost');
      tapMood(phone, 4);
      tapMood(phone, null);
      await reconnect();
      expect(getDay(phone).entry).toMatchObject({ body: 'Frost', mood: null, other_versions: [] });
    });

    test('stays when the other device moves the entry', async () => {
      writeText(phone, 'Frost');
      await reconnect();
      writeText(tablet, 'Frost, then rain');
      const target = getDay(phone, '2027-01-08');
      group.commit(phone, moveEntry(getDay(phone).entry, target, group.getNow()));
      await reconnect();
      expect(getDay(phone).entry.body).toBe('Frost, then rain');
    });
  });
});
