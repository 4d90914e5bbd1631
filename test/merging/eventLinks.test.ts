import { deleteRow, updateRow } from '@domain/records/mutations';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildGoal, buildVision } from '../support/rows';
import { SeriesCalendar } from '../support/SeriesCalendar';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const clock = createClock();
let server;

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

test('an occurrence follows its series’ new goal when the former goal is revived', async () => {
  const group = await DeviceGroup.start(server.url, clock, 3);
  const [phone, tablet, laptop] = group.devices;
  const vision = buildVision();
  const [formerGoal, newGoal] = [0, 1].map(() => buildGoal({ vision_id: vision.id }));
  const phoneCalendar = SeriesCalendar.create({}, phone.runtime.store);
  const laptopCalendar = new SeriesCalendar(laptop.runtime.store);
  await group.shareRows({ visions: [vision], goals: [formerGoal, newGoal] });

  phoneCalendar.edit('02-01', 'all', { goal_id: formerGoal.id });
  phoneCalendar.move('02-01', '01-31');
  group.commit(tablet, deleteRow('goals', formerGoal.id));
  laptopCalendar.edit('02-01', 'this', { note: 'Park' });
  laptopCalendar.edit('02-08', 'all', { goal_id: newGoal.id });
  group.commit(laptop, updateRow('goals', formerGoal.id, { title: 'Swim a mile' }));
  await group.reconnect([0, 1, 2]);

  expect(phoneCalendar.listValues('goal_id')).toEqual(Array(4).fill(newGoal.id));
});
