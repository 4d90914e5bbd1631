import { selectGoalRoutines, selectRoutineLog } from '@/db/selectors/routines';
import { selectActiveVisions } from '@/db/selectors/visions';
import { copyGoal, getNextCopyId } from '@domain/goals/copyGoal';
import { deleteRow, putRow } from '@domain/records/mutations';
import { skipDay } from '@domain/routines/breaks';
import { addCheck } from '@domain/routines/checks';
import { changeFrequency } from '@domain/routines/frequencyChange';
import { archiveVision } from '@domain/visions/archive';

import { signUpUser } from '../../test/support/ApiClient';
import { buildWeekly } from '../../test/support/routineLogs';
import { buildGoal, buildRoutine, buildVision } from '../../test/support/rows';
import { startMemoryServer } from '../../test/support/server';
import { TestDevice } from '../../test/support/TestDevice';

const TODAY = '2027-01-09';
const NOW = `${TODAY}T09:00:00.000Z`;

const [vision, emptyVision] = [buildVision(), buildVision()];
const goal = buildGoal({ vision_id: vision.id });
const routine = buildRoutine({ goal_id: goal.id, ...buildWeekly(2) });

let server, deviceA, deviceB;

const getLog = (device) => selectRoutineLog(device.getState(), routine.id);

async function startDevice({ email, password }) {
  const device = await TestDevice.start(server.url);
  await device.signIn({ email, password });
  return device;
}

async function syncDevices(devices = [deviceA, deviceB]) {
  for (const device of [...devices, ...devices]) await device.sync();
}

/** Returns the copy and the mutations that undo it. */
function commitCopy(device) {
  const copy = { ...goal, id: getNextCopyId(goal, device.listRows('goals')) };
  const routines = selectGoalRoutines(device.getState(), goal.id);
  return { copy, undoMutations: device.commit(copyGoal(goal, routines, copy)) };
}

function expectCopyCount(count) {
  for (const device of [deviceA, deviceB]) {
    expect(device.listRows('goals')).toHaveLength(count + 1);
    expect(device.listRows('routines')).toHaveLength(count + 1);
  }
}

beforeAll(async () => {
  server = await startMemoryServer();
});

afterAll(() => server.close());

beforeEach(async () => {
  const user = await signUpUser(server);
  await user.client.pushRows({
    visions: [vision, emptyVision],
    goals: [goal],
    routines: [routine],
  });
  [deviceA, deviceB] = [await startDevice(user), await startDevice(user)];
  await syncDevices();
});

describe.each(['A', 'B'])('when device %s reconnects first', (name) => {
  const reconnectDevices = () =>
    syncDevices(name === 'A' ? [deviceA, deviceB] : [deviceB, deviceA]);

  test('two frequency changes leave one routine with one earlier frequency', async () => {
    deviceA.commit(changeFrequency(routine, buildWeekly(3), 'fromNow', TODAY));
    deviceB.commit(changeFrequency(routine, buildWeekly(4), 'fromNow', TODAY));
    await reconnectDevices();

    expect(deviceA.listRows('routines')).toMatchObject([
      { earlier_frequencies: [{ freq_count: 2 }] },
    ]);
    expect(deviceB.listRows('routines')).toEqual(deviceA.listRows('routines'));
  });

  test('a check counts after a concurrent frequency change', async () => {
    deviceA.commit(changeFrequency(routine, buildWeekly(3), 'fromNow', TODAY));
    deviceB.commit(addCheck(getLog(deviceB), TODAY, TODAY, NOW));
    await reconnectDevices();

    expect(getLog(deviceA)).toMatchObject({ routine: { freq_count: 3 }, checkDates: [TODAY] });
  });

  test('two skips of one day leave one break', async () => {
    for (const device of [deviceA, deviceB]) device.commit(skipDay(getLog(device), TODAY, NOW));
    await reconnectDevices();

    expect(deviceA.listRows('breaks')).toHaveLength(1);
  });

  test('two concurrent copies of a goal leave one', async () => {
    commitCopy(deviceA);
    commitCopy(deviceB);
    await reconnectDevices();

    expectCopyCount(1);
  });

  test('a vision is active after an archive and a concurrent new goal', async () => {
    deviceA.commit(archiveVision(emptyVision, []).mutations);
    deviceB.commit([putRow('goals', buildGoal({ vision_id: emptyVision.id }))]);
    await reconnectDevices();

    expect(selectActiveVisions(deviceA.getState())).toHaveLength(2);
  });
});

describe('copying a goal a second time', () => {
  test('adds a second copy', async () => {
    commitCopy(deviceA);
    await syncDevices();
    commitCopy(deviceB);
    await syncDevices();

    expectCopyCount(2);
  });

  test('writes the goal and its routines after an undo', async () => {
    const { undoMutations } = commitCopy(deviceA);
    await syncDevices();
    deviceA.commit(undoMutations);
    commitCopy(deviceA);
    await syncDevices();

    expectCopyCount(1);
  });

  test('writes the goal and its routines after another device deleted the first copy', async () => {
    const { copy } = commitCopy(deviceA);
    await syncDevices();
    deviceB.commit([deleteRow('goals', copy.id)]);
    await syncDevices();
    commitCopy(deviceA);
    await syncDevices();

    expectCopyCount(1);
  });
});
