import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from './support/renderApp';
import { SeriesCalendar } from '../support/SeriesCalendar';

// With a cold cache, the first test also transforms the modules that it loads.
jest.setTimeout(180_000);

test('the editor renames an occurrence and those that follow it', async () => {
  const { session, store } = await renderApp();
  await act(() => session.signUp({ email: 'user@example.com', password: 'correct horse battery' }));
  const calendar = await act(async () => SeriesCalendar.create({}, store));

  await act(async () => router.navigate(`/events/${calendar.rows[0].id}?date=2027-02-15`));
  fireEvent.changeText(screen.getByLabelText('Title'), 'Band');
  await userEvent.press(screen.getByRole('button', { name: 'Save event' }));
  await userEvent.press(await screen.findByText('This and following'));

  await waitFor(() =>
    expect(calendar.listValues('title')).toEqual(['Choir', 'Choir', 'Band', 'Band']),
  );
});
