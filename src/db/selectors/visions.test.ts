import { putRow } from '@domain/records/mutations';

import { selectActiveVisions } from './visions';
import { buildGoal, buildVision } from '../../../test/support/rows';
import { commitMutations } from '../commitMutations';
import { createAppStore } from '../store';

test.each([
  ['includes', 'active', 1],
  ['excludes', 'achieved', 0],
])('selectActiveVisions %s an archived vision with an %s goal', (_, status, length) => {
  const store = createAppStore();
  const vision = buildVision({ archived: true });
  const goal = buildGoal({ vision_id: vision.id, status });
  store.dispatch(commitMutations([putRow('visions', vision), putRow('goals', goal)]));

  expect(selectActiveVisions(store.getState())).toHaveLength(length);
});
