import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { commitMutations } from '@/db/commitMutations';
import { selectRows } from '@/db/selectors/rows';
import { putRow } from '@domain/records/mutations';

import { renderApp } from './support/renderApp';
import { buildGoal, buildRoutine, buildVision } from '../support/rows';

// With a cold cache, the test also transforms the modules that it loads.
jest.setTimeout(180_000);

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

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
  const { session, store } = await renderApp();
  await act(() => session.signUp({ email: 'user@example.com', password: 'correct horse battery' }));
  const mutations = [putRow('visions', vision), putRow('goals', goal), putRow('routines', routine)];
  await act(async () => store.dispatch(commitMutations(mutations)));

  await act(async () => router.navigate('/plan'));
  await pressButton('New deadline');
  await pressButton('In a month');
  await userEvent.press(await screen.findByText(/^Extend routine$/i));

  await screen.findByText(/Deadline moved/);
  const [{ deadline }] = selectRows(store.getState(), 'goals');
  expect(selectRows(store.getState(), 'routines')).toMatchObject([{ end_date: deadline }]);
});
