import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { selectRows } from '@/db/selectors/rows';

import { renderApp } from './support/renderApp';

// With a cold cache, the test also transforms the modules that it loads.
jest.setTimeout(180_000);

test('quick add saves a typed time range, list and priority', async () => {
  const { session, store } = await renderApp();
  await act(() => session.signUp({ email: 'user@example.com', password: 'correct horse battery' }));
  await act(async () => router.navigate('/todos'));

  fireEvent.changeText(
    await screen.findByLabelText('New to-do'),
    'Draft pitch tomorrow 2-4pm #work p1',
  );
  await userEvent.press(screen.getByRole('button', { name: 'Save to-do' }));

  const [list] = selectRows(store.getState(), 'todo_lists');
  expect(selectRows(store.getState(), 'todos')).toMatchObject([
    {
      title: 'Draft pitch',
      due_time: '14:00',
      duration_min: 120,
      list_id: list.id,
      priority: 'high',
    },
  ]);
});
