import { deleteRow, updateRow } from '@domain/records/mutations';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildGoal, buildRoutine, buildTodo, buildVision } from '../support/rows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const todo = buildTodo();
const clock = createClock();
let server, group, phone, tablet, laptop;

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 3);
  [phone, tablet, laptop] = group.devices;
  await group.shareRows({ todos: [todo] });
});
afterAll(() => server.close());

async function syncEdit(device, patch) {
  group.commit(device, updateRow('todos', todo.id, patch));
  await group.sync(device);
}

async function syncDelete(device) {
  group.commit(device, deleteRow('todos', todo.id));
  await group.sync(device);
}

describe.each([
  ['the phone reconnects first', [0, 1, 2]],
  ['the phone reconnects last', [2, 1, 0]],
])('a rename survives two lost deletes, when %s', (_name, order) => {
  const expectedFields = { title: 'Buy socks', note: 'Wool', priority: 'high' };

  test('and only the second reviving copy has it', async () => {
    await syncEdit(phone, { title: 'Buy socks' });
    await group.sync(laptop);
    await syncDelete(phone);
    await syncEdit(tablet, { note: 'Wool' });
    await syncDelete(tablet);
    await syncEdit(laptop, { priority: 'high' });
    await group.reconnect(order);
    expect(phone.getRow('todos', todo.id)).toMatchObject(expectedFields);
  });

  test('and neither reviving copy has it', async () => {
    await syncEdit(phone, { title: 'Buy socks' });
    await syncDelete(phone);
    await syncEdit(tablet, { note: 'Wool' });
    await group.sync(laptop);
    await syncDelete(tablet);
    await syncEdit(laptop, { priority: 'high' });
    await group.reconnect(order);
    expect(phone.getRow('todos', todo.id)).toMatchObject(expectedFields);
  });
});

test("a goal's delete loses to newer work under it while its vision is deleted", async () => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  const routine = buildRoutine({ goal_id: goal.id });
  await group.shareRows({ visions: [vision], goals: [goal], routines: [routine] });
  group.commit(tablet, deleteRow('goals', goal.id));
  group.commit(laptop, updateRow('routines', routine.id, { title: 'Long run' }));
  group.commit(phone, deleteRow('visions', vision.id));
  group.commit(tablet, updateRow('visions', vision.id, { title: 'Health' }));
  await group.reconnect([2, 0, 1]);
  expect(phone.listRows('routines')).toMatchObject([{ title: 'Long run' }]);
});
