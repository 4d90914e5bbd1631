import { screen, within } from '@testing-library/react-native';

import {
  answerDialog,
  fillField,
  openPath,
  pressButton,
  pressRole,
  pressTab,
} from './support/actions';
import { notifeeModule } from './support/notifeeModule';
import { advanceTime, setAirplaneMode } from './support/phone';
import { CREDENTIALS, renderApp, renderSignedOutApp, TODAY } from './support/renderApp';
import { buildWeekly } from '../support/routineLogs';
import { buildRoutineRows } from '../support/routineRows';
import { buildDiaryEntry, buildEvent, buildVision } from '../support/rows';

async function submitCredentials(buttonName) {
  await fillField('E-mail', CREDENTIALS.email);
  await fillField('Password', CREDENTIALS.password);
  await pressButton(buttonName);
}

test('1. a new account shows five empty prompts on Today', async () => {
  await renderSignedOutApp();
  await pressButton('Create an account');
  await submitCredentials('Create account');

  for (const name of [
    /first vision/,
    /first routine/,
    /Plan an event/,
    /Add a to-do/,
    /How is your day/,
  ]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

test('2. a new vision appears on Plan and is counted in Info', async () => {
  await renderApp({ path: '/plan' });
  await pressButton('Write your first vision');
  await fillField('Title', 'Run a marathon');
  await pressButton('Save vision');

  expect(screen.getByRole('button', { name: 'Edit vision: Run a marathon' })).toBeOnTheScreen();
  await pressTab('Info');
  expect(screen.getByRole('button', { name: /^Visions/ })).toHaveTextContent(/\D1$/);
});

test('3. a deadline before the start shows an error and saves nothing', async () => {
  const app = await renderApp({ rows: { visions: [buildVision()] }, path: '/goals/new' });
  await fillField('Title', 'Finish a half marathon');
  await pressButton(/^Deadline/);
  for (const month of ['March', 'February', 'January']) {
    await pressButton('Previous month');
    await screen.findByText(`${month} 2027`);
  }
  await pressRole('radio', /^6 January 2027/);
  await pressButton('Save goal');

  expect(screen.getByText('The deadline must be on or after the start date.')).toBeOnTheScreen();
  expect(app.listRows('goals')).toEqual([]);
});

test('4. a weekly routine checked three times shows 3/3 and is not due', async () => {
  const checks = ['2027-01-04', '2027-01-05', '2027-01-06'];
  await renderApp({ rows: buildRoutineRows([{ ...buildWeekly(3), checks }]) });

  expect(screen.getByLabelText('Done this week')).toHaveTextContent(/Easy run.*3\/3 this week/);
  expect(screen.queryByLabelText('Due routines')).not.toBeOnTheScreen();
});

test('5. a second tap removes a check and lowers the count', async () => {
  const app = await renderApp({
    rows: buildRoutineRows([{ ...buildWeekly(3), checks: ['2027-01-04'] }]),
  });
  await pressRole('checkbox', 'Easy run');
  expect(screen.getByText('2/3 this week')).toBeOnTheScreen();
  await pressRole('checkbox', 'Easy run');

  expect(screen.getByText('1/3 this week')).toBeOnTheScreen();
  expect(app.listRows('routine_checks')).toMatchObject([{ date: '2027-01-04' }]);
});

test('6. a routine that starts next week is Scheduled, not In progress', async () => {
  await renderApp({ rows: buildRoutineRows([{ start_date: '2027-01-14' }]), path: '/routines' });

  await pressRole('radio', /^Scheduled/);
  expect(screen.getByText('Easy run')).toBeOnTheScreen();
  await pressRole('radio', /^In progress/);
  expect(screen.queryByText('Easy run')).not.toBeOnTheScreen();
});

test('7. an achieved goal is listed as completed, and its routines as Ended', async () => {
  await renderApp({ rows: buildRoutineRows([{}]), path: '/plan' });
  await pressButton(/^Finish a half marathon/);
  await pressButton('Mark as achieved');
  await pressButton('Save as achieved');
  await pressButton('Done');
  await pressButton('Back');
  await pressButton('Completed goals');

  // The goal's star precedes its row.
  const goalRow = screen.getAllByRole('button', { name: /Finish a half marathon/ }).at(-1);
  expect(goalRow).toHaveTextContent(/Achieved 7 Jan/);
  await openPath('/routines');
  await pressRole('radio', /^Ended/);
  expect(screen.getByText('Easy run')).toBeOnTheScreen();
});

test('8. a 15-minute reminder for 10:00 tomorrow fires at 09:45', async () => {
  const event = buildEvent({ date: '2027-01-08', start_time: '10:00' });
  await renderApp({ rows: { events: [event] }, path: `/events/${event.id}/edit` });
  await pressButton(/^Reminder/);
  await pressRole('radio', '15 min before');
  await pressButton('Save event');
  await advanceTime(1000);

  expect(notifeeModule.deliverUntil(Date.parse('2027-01-08T09:44:59'))).toEqual([]);
  expect(notifeeModule.deliverUntil(Date.parse('2027-01-08T09:45'))).toMatchObject([
    { title: 'Physio appointment', body: 'Today at 10:00' },
  ]);
});

test('9. a to-do added in airplane mode reaches a second device', async () => {
  const app = await renderApp({ path: '/todos' });
  const secondDevice = await app.startSecondDevice();
  await setAirplaneMode(true);
  await fillField('New to-do', 'Buy running socks');
  await pressButton('Save to-do');
  await advanceTime(1000);
  await secondDevice.sync();
  expect(secondDevice.listRows('todos')).toEqual([]);

  await setAirplaneMode(false);
  await secondDevice.sync();
  expect(secondDevice.listRows('todos')).toMatchObject([{ title: 'Buy running socks' }]);
});

test('10. Write today opens the existing entry', async () => {
  const body = 'A bright, cold morning.';
  await renderApp({
    rows: (userId) => ({ diary_entries: [buildDiaryEntry(userId, { date: TODAY, body })] }),
  });
  await pressButton(/Write today/);

  expect(screen.getByLabelText('Diary entry')).toHaveDisplayValue(body);
});

test('11. a day with an event and a diary entry shows two dots', async () => {
  const date = '2027-01-05';
  await renderApp({
    rows: (userId) => ({
      events: [buildEvent({ date })],
      diary_entries: [buildDiaryEntry(userId, { date, mood: 4 })],
    }),
    path: '/calendar',
  });

  const dayCell = screen.getByRole('radio', { name: /day,? 5 January/ });
  expect(within(dayCell).getAllByTestId(/^dot-/)).toHaveLength(2);
});

test('12. a deleted account cannot sign in and leaves no rows', async () => {
  const app = await renderApp({ rows: buildRoutineRows([{}]), path: '/settings' });
  const userId = app.getUserId();
  await pressButton(/^Delete account/);
  await fillField('Password', CREDENTIALS.password);
  await answerDialog('Delete account');
  await submitCredentials('Sign in');

  expect(screen.UNSAFE_getAllByProps({ role: 'alert' }).at(-1)).toHaveTextContent(/password/);
  expect(await app.server.store.getRecords(userId).readSnapshot([])).toBeUndefined();
  expect(app.listRows('routines')).toEqual([]);
});
