import { pressRole } from './support/actions';
import { advanceTime } from './support/phone';
import { renderApp, TODAY } from './support/renderApp';
import { buildEvent, buildGoal, buildRoutine, buildTodo, buildVision } from '../support/rows';

const mockRenderedTitles = new Set();

jest.mock('@/shared/components/ListRow', () => {
  const { Profiler } = jest.requireActual('react');
  const { ListRow } = jest.requireActual('@/shared/components/ListRow');
  return {
    ListRow: (props) => (
      <Profiler id="row" onRender={() => mockRenderedTitles.add(props.title)}>
        <ListRow {...props} />
      </Profiler>
    ),
  };
});

/** Includes the push and the reminder plan that follow a tap, and ends before rows move. */
const SETTLE_DURATION_MS = 800;

const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id });
const rows = {
  visions: [vision],
  goals: [goal],
  routines: ['Run', 'Read', 'Swim'].map((title) => buildRoutine({ goal_id: goal.id, title })),
  events: [buildEvent({ date: TODAY })],
  todos: ['Pack', 'Pay', 'Post'].map((title) =>
    buildTodo({ title, due_date: TODAY, goal_id: goal.id }),
  ),
};

test.each([
  ['Read', '/'],
  ['Pay', '/'],
  ['Pay', '/todos'],
])('checking "%s" at %s renders no other row', async (title, path) => {
  await renderApp({ rows, path });
  await advanceTime(SETTLE_DURATION_MS);
  mockRenderedTitles.clear();

  await pressRole('checkbox', title);
  await advanceTime(SETTLE_DURATION_MS);

  expect([...mockRenderedTitles]).toEqual([title]);
});
