import { selectGoalLogs } from '@/db/selectors/routines';
import { copyGoal, getNextCopyId } from '@domain/goals/copyGoal';
import { deleteRow } from '@domain/records/mutations';
import { addCheck } from '@domain/routines/checks';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildRoutineRows } from '../support/routineRows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const TODAY = '2027-01-09';

const clock = createClock();
let server;

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

test('a second Go again does not bring back the checks of the deleted first copy', async () => {
  const rows = buildRoutineRows([{}]);
  const [goal] = rows.goals;
  const id = getNextCopyId(goal, []);
  const group = await DeviceGroup.start(server.url, clock, 2);
  const [phone] = group.devices;
  const buildCopy = () =>
    copyGoal(goal, rows.routines, { ...goal, id, created_at: group.getNow() });
  await group.shareRows(rows);

  group.commit(phone, buildCopy());
  const [log] = selectGoalLogs(phone.getState(), id);
  group.commit(phone, addCheck(log, TODAY, TODAY, group.getNow()));
  await group.reconnect([0, 1]);
  group.commit(phone, deleteRow('goals', id));
  group.commit(phone, buildCopy());
  await group.reconnect([0, 1]);

  expect(selectGoalLogs(phone.getState(), id)).toMatchObject([{ checkDates: [] }]);
});

test('Go again on a device that never pulled a deleted copy starts without its checks', async () => {
  const rows = buildRoutineRows([{}]);
  const [goal] = rows.goals;
  const id = getNextCopyId(goal, []);
  const group = await DeviceGroup.start(server.url, clock, 2);
  const [phone, tablet] = group.devices;
  const buildCopy = () =>
    copyGoal(goal, rows.routines, { ...goal, id, created_at: group.getNow() });
  await group.shareRows(rows);

  group.commit(phone, buildCopy());
  const [log] = selectGoalLogs(phone.getState(), id);
  group.commit(phone, addCheck(log, TODAY, TODAY, group.getNow()));
  group.commit(phone, deleteRow('goals', id));
  await group.sync(phone);
  group.commit(tablet, buildCopy());
  await group.reconnect([0, 1]);

  expect(selectGoalLogs(tablet.getState(), id)).toMatchObject([{ checkDates: [] }]);
});

test('the Undo of Go again removes a copy with several routines from every device', async () => {
  const rows = buildRoutineRows([{}, {}]);
  const [goal] = rows.goals;
  const group = await DeviceGroup.start(server.url, clock, 2);
  await group.shareRows(rows);
  const copy = { ...goal, id: getNextCopyId(goal, []), created_at: group.getNow() };

  const undoMutations = group.commit(group.devices[0], copyGoal(goal, rows.routines, copy));
  group.commit(group.devices[0], undoMutations);
  await group.reconnect([0, 1]);

  for (const device of group.devices) expect(device.listRows('goals')).toHaveLength(1);
});
