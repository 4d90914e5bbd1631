import { commitMutations } from '@/db/commitMutations';
import { storeMissingPositions } from '@domain/goals/starPositions';
import { deleteRow, updateRow } from '@domain/records/mutations';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildGoal, buildVision } from '../support/rows';
import { startMemoryServer } from '../support/server';

// Password hashing would take most of the run time.
jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id, status: 'achieved' });

const clock = createClock();
let server;

beforeAll(async () => {
  server = await startMemoryServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

/** Resolves to the goals after one device commits `mutation` and another then shows the sky. */
async function mergeWithStoredPosition(mutation, order) {
  const group = await DeviceGroup.start(server.url, clock, 2);
  const [editor, viewer] = group.devices;
  await group.shareRows({ visions: [vision], goals: [goal] });
  group.commit(editor, mutation);
  clock.nowMs += 1000;
  const mutations = storeMissingPositions(viewer.listRows('goals'));
  viewer.runtime.store.dispatch(commitMutations(mutations, { keepStamps: true }));
  await group.reconnect(order);
  expect(group.listRejectedOps()).toEqual([]);
  return viewer.listRows('goals');
}

describe.each([[[0, 1]], [[1, 0]]])('a stored position, synced in the order %j', (order) => {
  test('does not revive a deleted goal', async () => {
    expect(await mergeWithStoredPosition(deleteRow('goals', goal.id), order)).toEqual([]);
  });

  test('merges with an edit', async () => {
    const edit = updateRow('goals', goal.id, { title: 'Run 10 km' });
    expect(await mergeWithStoredPosition(edit, order)).toMatchObject([
      { title: 'Run 10 km', star_position: [expect.any(Number), expect.any(Number)] },
    ]);
  });
});
