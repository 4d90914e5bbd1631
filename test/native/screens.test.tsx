import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { commitMutations } from '@/db/commitMutations';
import { selectRows, selectUser } from '@/db/selectors/rows';
import { toLocalDate } from '@domain/dates/instant';
import { putRow } from '@domain/records/mutations';
import { TABLE_NAMES } from '@domain/records/tables';

import { notifeeModule } from './support/notifeeModule';
import { renderApp } from './support/renderApp';
import { buildSampleAccount } from '../../dev/sample/buildSampleAccount';
import { listScreens } from '../support/screens';

const CREDENTIALS = { email: 'user@example.com', password: 'correct horse battery' };

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function renderSampleAccount() {
  const { session, store } = await renderApp();
  await act(() => session.signUp(CREDENTIALS));
  const today = toLocalDate(new Date().toISOString());
  const rows = buildSampleAccount(selectUser(store.getState()).id, today);
  const mutations = TABLE_NAMES.flatMap((table) => rows[table].map((row) => putRow(table, row)));
  await act(async () => store.dispatch(commitMutations(mutations)));
  return rows;
}

test('a new user signs up, plans a routine and checks it off', async () => {
  const { store } = await renderApp();
  await pressButton('Create an account');
  await userEvent.paste(screen.getByLabelText('E-mail'), CREDENTIALS.email);
  await userEvent.paste(screen.getByLabelText('Password'), CREDENTIALS.password);
  await pressButton('Create account');

  await pressButton(/Add your first vision/);
  await userEvent.paste(screen.getByLabelText('Vision title'), 'Sail the Atlantic');
  await pressButton('Continue');
  await userEvent.paste(await screen.findByLabelText('Goal title'), 'Earn a skipper’s licence');
  await pressButton('Continue');
  await userEvent.paste(await screen.findByLabelText('Routine title'), 'Practise knots');
  await pressButton('Start today');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Practise knots' }));

  expect(screen.getByRole('checkbox', { name: 'Practise knots' })).toBeChecked();
  expect(selectRows(store.getState(), 'routine_checks')).toHaveLength(1);
});

test('every screen renders the sample account', async () => {
  const rows = await renderSampleAccount();

  for (const { path, heading } of listScreens(rows)) {
    await act(async () => router.navigate(path));
    expect(await screen.findAllByText(heading)).not.toEqual([]);
    await act(async () => router.canDismiss() && router.dismissAll());
  }
}, 180_000);

test('Settings points to the system settings after a denial', async () => {
  notifeeModule.promptResult = 'denied';
  await renderSampleAccount();
  await act(async () => router.navigate('/settings'));

  expect(await screen.findByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});
