import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from './support/actions';
import { renderApp } from './support/renderApp';
import { buildGoal, buildGoalEntry, buildVision } from '../support/rows';

test('an amount logged from Plan moves the goal', async () => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id, target_amount: 24, unit: 'books' });
  const app = await renderApp({ rows: { visions: [vision], goals: [goal] }, path: '/plan' });
  await pressButton(`Log progress: ${goal.title}`);
  await fillField('Amount (books)', '6');
  await pressButton('Save entry');

  expect(await screen.findByText('6 of 24 books')).toBeOnTheScreen();
  expect(app.listRows('goal_entries')).toMatchObject([{ date: '2027-01-07', amount: 6 }]);
});

describe.each([
  ['without a unit', { unit: null, target_amount: 24 }],
  ['of one in a plural unit', { unit: 'books', target_amount: 1 }],
])('a final amount %s', (_name, target) => {
  const vision = buildVision();
  const closing = { status: 'achieved', completed_on: '2027-01-07' };
  const goal = buildGoal({ vision_id: vision.id, ...target, ...closing });
  const entry = buildGoalEntry({ goal_id: goal.id, amount: target.target_amount });
  const rows = { visions: [vision], goals: [goal], goal_entries: [entry] };

  test('is labelled on the goal’s card', async () => {
    await renderApp({ rows, path: '/completed-goals' });
    expect(await screen.findByText(`${entry.amount} reached · 7 days`)).toBeOnTheScreen();
  });

  test('is labelled in the goal’s story', async () => {
    await renderApp({ rows, path: `/goals/${goal.id}` });
    expect(await screen.findByText('reached')).toBeOnTheScreen();
  });
});
