import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressRole } from './support/actions';
import { advanceTime } from './support/phone';
import { renderApp, TODAY } from './support/renderApp';
import { buildEvent, buildGoal, buildRoutine, buildTodo, buildVision } from '../support/rows';

const mockRenderedTitles = new Set();
const mockRenderedChipLabels = new Set();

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

jest.mock('@/shared/components/Chip', () => {
  const { Chip } = jest.requireActual('@/shared/components/Chip');
  return {
    Chip: (props) => {
      mockRenderedChipLabels.add(props.label);
      return <Chip {...props} />;
    },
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

async function renderSettledApp(path) {
  await renderApp({ rows, path });
  await advanceTime(SETTLE_DURATION_MS);
  mockRenderedTitles.clear();
  mockRenderedChipLabels.clear();
}

test.each([
  ['Read', '/'],
  ['Pay', '/'],
  ['Pay', '/todos'],
  ['Read', '/calendar'],
  ['Pay', '/calendar'],
])('checking "%s" at %s renders no other row', async (title, path) => {
  await renderSettledApp(path);

  await pressRole('checkbox', title);
  await advanceTime(SETTLE_DURATION_MS);

  expect([...mockRenderedTitles]).toEqual([title]);
});

test('a tick renders only the chip whose count changes', async () => {
  await renderSettledApp('/todos');

  await pressRole('checkbox', 'Pay');

  expect([...mockRenderedChipLabels]).toEqual(['Today 2']);
});

test('typing a plain title renders no chip', async () => {
  await renderSettledApp('/todos');

  await fillField('New to-do', 'Print');

  expect([...mockRenderedChipLabels]).toEqual([]);
});

test('adding a to-do renders no other row', async () => {
  await renderSettledApp('/todos');

  await fillField('New to-do', 'Print');
  await pressButton('Save to-do');

  expect([...mockRenderedTitles]).toEqual(['Print']);
});

test('turning the month reuses its cells', async () => {
  await renderSettledApp('/calendar');
  const firstCell = screen.getByRole('radio', { name: /28 December/ });

  await pressButton('Next month');

  expect(firstCell).toHaveAccessibleName(/^Monday,? 1 February/);
});
