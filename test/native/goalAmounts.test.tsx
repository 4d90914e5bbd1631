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

function buildAchievedRows(amount, unit) {
  const vision = buildVision();
  const closing = { status: 'achieved', completed_on: '2027-01-07' };
  const goal = buildGoal({ vision_id: vision.id, target_amount: amount, unit, ...closing });
  const entry = buildGoalEntry({ goal_id: goal.id, date: '2027-01-02', amount });
  return { visions: [vision], goals: [goal], goal_entries: [entry] };
}

test.each([
  [24, null, '24 reached · 7 days'],
  [1, 'books', '1 book · 7 days'],
])(
  'a final amount of %i in the unit %p is labelled on the card',
  async (amount, unit, expected) => {
    await renderApp({ rows: buildAchievedRows(amount, unit), path: '/completed-goals' });
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test.each([
  [24, null, 'reached'],
  [1, 'books', 'book'],
])(
  'a final amount of %i in the unit %p is labelled in the story',
  async (amount, unit, expected) => {
    const rows = buildAchievedRows(amount, unit);
    await renderApp({ rows, path: `/goals/${rows.goals[0].id}` });
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('a first step without a unit is labelled', async () => {
  const rows = buildAchievedRows(2, null);
  await renderApp({ rows, path: `/goals/${rows.goals[0].id}` });
  expect(await screen.findByText('2 Jan · 2 logged')).toBeOnTheScreen();
});
