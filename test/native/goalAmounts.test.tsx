import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from './support/actions';
import { renderApp } from './support/renderApp';
import { buildGoal, buildVision } from '../support/rows';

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
