import { deleteRow, updateRow } from '@domain/records/mutations';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildGoal, buildVision } from '../support/rows';
import { SeriesCalendar } from '../support/SeriesCalendar';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const vision = buildVision();
const [formerGoal, newGoal] = [0, 1].map(() => buildGoal({ vision_id: vision.id }));
const clock = createClock();
let server, group, phone, tablet, laptop;

const getCalendar = (device) => new SeriesCalendar(device.runtime.store);

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 3);
  [phone, tablet, laptop] = group.devices;
  SeriesCalendar.create({}, phone.runtime.store);
  await group.shareRows({ visions: [vision], goals: [formerGoal, newGoal] });
});
afterAll(() => server.close());

function editEvent(device, ...parameters) {
  clock.nowMs += 1000;
  getCalendar(device).edit(...parameters);
}

test('an occurrence follows its series’ new goal when the former goal is revived', async () => {
  editEvent(phone, '02-01', 'all', { goal_id: formerGoal.id });
  editEvent(phone, '02-01', 'this', { color: 'teal' });
  group.commit(tablet, deleteRow('goals', formerGoal.id));
  editEvent(laptop, '02-01', 'this', { note: 'Park' });
  editEvent(laptop, '02-08', 'all', { goal_id: newGoal.id });
  group.commit(laptop, updateRow('goals', formerGoal.id, { title: 'Swim a mile' }));
  await group.reconnect([0, 1, 2]);
  expect(getCalendar(phone).listValues('goal_id')[0]).toBe(newGoal.id);
});

test('a revived occurrence does not return to a goal that a deleted one had replaced', async () => {
  editEvent(phone, '02-01', 'this', { goal_id: formerGoal.id });
  editEvent(tablet, '02-01', 'this', { goal_id: newGoal.id });
  group.commit(tablet, deleteRow('goals', newGoal.id));
  getCalendar(tablet).delete('02-01', 'all');
  editEvent(laptop, '02-01', 'all', { color: 'teal' });
  await group.reconnect([0, 1, 2]);
  expect(getCalendar(phone).listValues('goal_id')[0]).toBeNull();
});

test('an occurrence keeps its goal when a device that never saw the link revives it', async () => {
  editEvent(tablet, '02-01', 'this', { note: 'Park' });
  editEvent(phone, '02-01', 'this', { goal_id: newGoal.id });
  editEvent(phone, '02-01', 'this', { title: 'Rehearsal' });
  clock.nowMs += 1000;
  getCalendar(laptop).delete('02-01', 'all');
  await group.sync(phone, laptop);
  editEvent(tablet, '02-01', 'this', { color: 'teal' });
  await group.reconnect([1, 0, 2]);
  expect(getCalendar(phone).listValues('goal_id')[0]).toBe(newGoal.id);
});
