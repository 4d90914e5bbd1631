import { selectRoutineLog } from '@/db/selectors/routines';
import { continueRoutine } from '@domain/goals/continueRoutine';
import { copyGoal, getNextCopyId } from '@domain/goals/copyGoal';
import { deleteRow, updateRow } from '@domain/records/mutations';
import { skipDay } from '@domain/routines/breaks';
import { writeCheck } from '@domain/routines/checks';
import { createList } from '@domain/todos/namedLists';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildGoal, buildRoutine, buildVision } from '../support/rows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const TODAY = '2027-01-09';

const clock = createClock();
const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id });
const targetGoal = buildGoal({ vision_id: vision.id });
const routine = buildRoutine({ goal_id: goal.id });
const copyId = getNextCopyId(goal, []);
let server, group, phone, tablet;

const getLog = (device, id = routine.id) => selectRoutineLog(device.getState(), id);

function goAgain(device, title = goal.title) {
  const copy = { ...goal, id: copyId, title, created_at: group.getNow() };
  return group.commit(device, copyGoal(goal, [routine], copy));
}

function carryOnRoutine(device) {
  const continuation = { log: getLog(device), closingDate: '2027-01-07', targetGoal };
  return group.commit(device, continueRoutine(continuation, group.getNow()));
}

function checkRoutine(device, id = routine.id) {
  return group.commit(device, writeCheck(getLog(device, id), TODAY, true, group.getNow()));
}

function checkNewRoutine(device) {
  checkRoutine(device, device.listRows('routines').find(({ id }) => id !== routine.id).id);
}

function skipToday(device) {
  return group.commit(device, skipDay(getLog(device), TODAY, group.getNow()));
}

function addList(device) {
  const { userId } = device.getState().sync.account;
  const context = { lists: [], userId, now: group.getNow() };
  const { mutations } = createList({ title: 'Home', color: vision.color }, context);
  return group.commit(device, mutations);
}

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [phone, tablet] = group.devices;
  await group.shareRows({ visions: [vision], goals: [goal, targetGoal], routines: [routine] });
});

describe.each([
  ['the phone', [0, 1]],
  ['the tablet', [1, 0]],
])('when %s reconnects first', (_name, order) => {
  describe.each([
    ['Go again', goAgain],
    ['carrying a routine on', carryOnRoutine],
  ])('the Undo of %s', (_action, createRows) => {
    test('keeps what the other device also created and checked', async () => {
      createRows(tablet);
      checkNewRoutine(tablet);
      group.commit(phone, createRows(phone));
      await group.reconnect(order);
      expect(phone.listRows('routine_checks')).toHaveLength(1);
    });

    test('keeps a check that the other device made on the synced routine', async () => {
      const undoMutations = createRows(phone);
      await group.reconnect(order);
      checkNewRoutine(tablet);
      group.commit(phone, undoMutations);
      await group.reconnect(order);
      expect(phone.listRows('routine_checks')).toHaveLength(1);
    });

    test('keeps a check that was pulled between the creation and the Undo', async () => {
      createRows(tablet);
      checkNewRoutine(tablet);
      const undoMutations = createRows(phone);
      await group.reconnect(order);
      group.commit(phone, undoMutations);
      await group.reconnect(order);
      expect(phone.listRows('routine_checks')).toHaveLength(1);
    });

    test('removes a synced creation that nobody worked on', async () => {
      const undoMutations = createRows(phone);
      await group.reconnect(order);
      group.commit(phone, undoMutations);
      await group.reconnect(order);
      expect(phone.listRows('routines')).toMatchObject([{ id: routine.id }]);
    });

    test('removes the creation also the second time', async () => {
      for (let count = 0; count < 2; count += 1) {
        const undoMutations = createRows(phone);
        await group.reconnect(order);
        group.commit(phone, undoMutations);
      }
      await group.reconnect(order);
      expect(phone.listRows('routines')).toMatchObject([{ id: routine.id }]);
    });

    test('on both devices removes both creations', async () => {
      for (const device of group.devices) group.commit(device, createRows(device));
      await group.reconnect(order);
      expect(phone.listRows('routines')).toMatchObject([{ id: routine.id }]);
    });
  });

  test("the Undo of Go again keeps the other device's title", async () => {
    goAgain(tablet, 'Run a marathon');
    group.commit(phone, goAgain(phone, 'Run 10 km'));
    await group.reconnect(order);
    expect(phone.listRows('goals').find(({ id }) => id === copyId).title).toBe('Run a marathon');
  });

  test("the Undo of Go again keeps the other device's later one, once pulled", async () => {
    const undoMutations = goAgain(phone);
    goAgain(tablet);
    await group.reconnect(order);
    group.commit(phone, undoMutations);
    await group.reconnect(order);
    expect(phone.listRows('routines').filter(({ goal_id }) => goal_id === copyId)).toHaveLength(1);
  });

  test('the Undo of Go again keeps a goal that has been edited since', async () => {
    const undoMutations = goAgain(phone);
    group.commit(phone, updateRow('goals', copyId, { title: 'Run 10 km' }));
    group.commit(phone, undoMutations);
    await group.reconnect(order);
    expect(phone.getRow('goals', copyId).title).toBe('Run 10 km');
  });

  describe('a carried-on routine that outlasts its Undo keeps the original ended', () => {
    let undoMutations;

    beforeEach(async () => {
      undoMutations = carryOnRoutine(phone);
      await group.reconnect(order);
      checkNewRoutine(tablet);
    });

    test('if its check had not been pulled', async () => {
      group.commit(phone, undoMutations);
      await group.reconnect(order);
      expect(getLog(tablet).routine.end_date).toBe('2027-01-07');
    });

    test('if its check had been pulled', async () => {
      await group.reconnect(order);
      group.commit(phone, undoMutations);
      await group.reconnect(order);
      expect(getLog(tablet).routine.end_date).toBe('2027-01-07');
    });
  });

  describe('the Undo of Go again, under a vision whose delete later loses,', () => {
    async function undoUnderDeletedVision(undoMutations) {
      group.commit(tablet, deleteRow('visions', vision.id));
      await group.sync(tablet);
      group.commit(phone, undoMutations);
      group.commit(phone, updateRow('visions', vision.id, { title: 'Health' }));
      await group.reconnect(order);
    }

    test('removes a goal that nobody worked on', async () => {
      const undoMutations = goAgain(phone);
      await group.reconnect(order);
      await undoUnderDeletedVision(undoMutations);
      expect(phone.listRows('goals')).toHaveLength(2);
    });

    test("keeps the other device's check", async () => {
      const undoMutations = goAgain(phone);
      await group.reconnect(order);
      checkNewRoutine(tablet);
      await undoUnderDeletedVision(undoMutations);
      expect(phone.listRows('routine_checks')).toHaveLength(1);
    });
  });

  test.each([
    ['check', checkRoutine, 'routine_checks'],
    ['skip', skipToday, 'breaks'],
    ['list', addList, 'todo_lists'],
  ])("the Undo of a new %s keeps the other device's", async (_noun, createRow, table) => {
    createRow(tablet);
    const expectedRows = tablet.listRows(table);
    group.commit(phone, createRow(phone));
    await group.reconnect(order);
    expect(phone.listRows(table)).toEqual(expectedRows);
  });
});

test('a check that follows an Undo stays, even with the same created_at', async () => {
  const mutations = writeCheck(getLog(phone), TODAY, true, group.getNow());
  const undoMutations = group.commit(phone, mutations);
  await group.sync(phone);
  group.commit(phone, undoMutations);
  group.commit(phone, mutations);
  await group.sync(phone, tablet);
  expect(tablet.listRows('routine_checks')).toHaveLength(1);
});
