import { selectRoutineLog } from '@/db/selectors/routines';
import { selectRows } from '@/db/selectors/rows';
import { continueRoutine } from '@domain/goals/continueRoutine';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildGoal, buildRoutine, buildVision } from '../support/rows';
import { startTestServer } from '../support/server';

// Password hashing would take most of the run time.
jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const NOW = '2027-01-07T09:00:00.000Z';

const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id });
const targetGoal = buildGoal({ vision_id: vision.id });
const routine = buildRoutine({ goal_id: goal.id });

const clock = createClock();
let server;

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

test('two devices that continue a routine offline make one routine', async () => {
  const group = await DeviceGroup.start(server.url, clock, 2);
  await group.shareRows({ visions: [vision], goals: [goal, targetGoal], routines: [routine] });
  for (const device of group.devices) {
    const log = selectRoutineLog(device.getState(), routine.id);
    group.commit(device, continueRoutine({ log, closingDate: '2027-01-07', targetGoal }, NOW));
  }
  await group.reconnect([0, 1]);

  for (const device of group.devices) {
    expect(selectRows(device.getState(), 'routines')).toHaveLength(2);
  }
});
