import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from './support/actions';
import { renderApp } from './support/renderApp';
import { buildGoal, buildRoutine, buildVision } from '../support/rows';

const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id });
const water = buildRoutine({ goal_id: goal.id, title: 'Water', daily_amount: 8, unit: 'glasses' });
const run = buildRoutine({ goal_id: goal.id });
const rows = { visions: [vision], goals: [goal], routines: [run, water] };

test('+ on Today writes a step at once', async () => {
  const app = await renderApp({ rows });
  await pressButton('Add 1 to Water');
  expect(app.listRows('routine_days')).toMatchObject([{ amount: 1 }]);
});

test("a day's amount is typed on a decimal keypad", async () => {
  const app = await renderApp({ rows, path: `/routines/${water.id}` });
  await pressButton(/^Tuesday.* 5\b/);
  await fillField('Amount', '8.5');
  expect(screen.getByLabelText('Amount')).toHaveProp('keyboardType', 'decimal-pad');
  await pressButton('Save day');
  expect(app.listRows('routine_checks')).toMatchObject([{ date: '2027-01-05' }]);
});

test("a break is taken from a routine's page", async () => {
  const app = await renderApp({ rows, path: `/routines/${run.id}` });
  await pressButton('Take a break');
  await pressButton('Save break');
  expect(app.listRows('breaks')).toMatchObject([{ routine_id: run.id, end_date: null }]);
});

test('a routine moves to the top of the order', async () => {
  await renderApp({ rows, path: '/routines/order' });
  await pressButton('Move Water');
  await pressButton('Move to top');
  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /^Move / })[0]).toHaveAccessibleName('Move Water'),
  );
});
