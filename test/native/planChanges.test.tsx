import { answerDialog, pressButton } from './support/actions';
import { renderApp } from './support/renderApp';
import { buildGoal, buildRoutine, buildVision } from '../support/rows';

test('a new deadline extends a routine that ended on the old one', async () => {
  const vision = buildVision();
  const goal = buildGoal({
    vision_id: vision.id,
    start_date: '2020-01-01',
    deadline: '2020-01-31',
  });
  const routine = buildRoutine({
    goal_id: goal.id,
    start_date: goal.start_date,
    end_date: goal.deadline,
  });
  const rows = { visions: [vision], goals: [goal], routines: [routine] };
  const app = await renderApp({ rows, path: '/plan' });
  await pressButton('New deadline');
  await pressButton('In a month');
  await answerDialog(/^Extend routine$/i);

  const [{ deadline }] = app.listRows('goals');
  expect(app.listRows('routines')).toMatchObject([{ end_date: deadline }]);
});
