import { selectAmountProgress } from '@/db/selectors/progress';
import { putRow } from '@domain/records/mutations';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildGoal, buildGoalEntry, buildVision } from '../support/rows';
import { startTestServer } from '../support/server';

// Password hashing would take most of the run time.
jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const clock = createClock();
let server;

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

test('entries that two offline devices log on one day all count', async () => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id, target_amount: 24 });
  const group = await DeviceGroup.start(server.url, clock, 2);
  await group.shareRows({ visions: [vision], goals: [goal] });

  for (const device of group.devices) {
    group.commit(device, putRow('goal_entries', buildGoalEntry({ goal_id: goal.id, amount: 3 })));
  }
  await group.reconnect([0, 1]);

  for (const device of group.devices) {
    expect(selectAmountProgress(device.getState(), goal).amount).toBe(6);
  }
});
