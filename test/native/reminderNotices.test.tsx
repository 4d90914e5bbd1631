import { screen } from '@testing-library/react-native';

import { updateRow } from '@domain/records/mutations';

import { openPath, pressButton } from './support/actions';
import { notifeeModule } from './support/notifeeModule';
import { advanceTime, suspendAppUntil, testOnAndroid } from './support/phone';
import { renderApp } from './support/renderApp';
import { buildTodo, buildVision } from '../support/rows';

const PERMISSION_TITLE = /Reminders need your permission/;

const ESTABLISHED_ACCOUNT = { visions: [buildVision()] };

/** A phone whose only reminder was set on another device. */
async function renderSecondPhone(rows = ESTABLISHED_ACCOUNT) {
  const app = await renderApp({ rows });
  const firstPhone = await app.startSecondDevice();
  firstPhone.commit([updateRow('users', app.getUserId(), { review_time: '20:00' })]);
  await firstPhone.sync();
  await app.sync();
  await advanceTime(1000);
  return app;
}

test('Today does not mention the permission while there is no reminder', async () => {
  await renderApp({ rows: ESTABLISHED_ACCOUNT });
  await advanceTime(1000);

  expect(screen.queryByText(PERMISSION_TITLE)).toBeNull();
});

test('a second phone asks on Today, and then delivers', async () => {
  await renderSecondPhone();
  await pressButton('Allow notifications');
  await advanceTime(1000);

  expect(screen.queryByText(PERMISSION_TITLE)).toBeNull();
  expect(notifeeModule.deliverUntil(Date.parse('2027-01-07T20:00'))).toHaveLength(1);
});

test('a second phone asks on the first day of the account', async () => {
  await renderSecondPhone({});

  expect(await screen.findByText(PERMISSION_TITLE)).toBeOnTheScreen();
});

test('a hidden card returns after a week', async () => {
  await renderSecondPhone();
  await pressButton('Hide for a week');
  await suspendAppUntil('2027-01-13T09:00');
  expect(screen.queryByText(PERMISSION_TITLE)).toBeNull();

  await suspendAppUntil('2027-01-14T09:00');
  expect(await screen.findByText(PERMISSION_TITLE)).toBeOnTheScreen();
});

testOnAndroid('Today says when reminders may be late', async () => {
  Object.assign(notifeeModule, { permission: 'granted', allowsExactAlarms: false });
  await renderSecondPhone();

  expect(await screen.findByText('Reminders may arrive late')).toBeOnTheScreen();
});

testOnAndroid('Today says when the channel of the reminders is blocked', async () => {
  Object.assign(notifeeModule, { permission: 'granted', blockedChannelIds: ['reminders'] });
  const app = await renderApp({ rows: ESTABLISHED_ACCOUNT });
  await app.commit([updateRow('users', app.getUserId(), { review_time: '20:00' })]);
  await advanceTime(1000);

  expect(await screen.findByText('Reminders are off on this device')).toBeOnTheScreen();
});

test('a denied permission is explained beside a reminder field', async () => {
  notifeeModule.permission = 'denied';
  const todo = buildTodo({ due_date: '2027-01-08', due_time: '18:00' });
  const app = await renderApp({ rows: { todos: [todo] } });
  await app.commit([updateRow('todos', todo.id, { remind_min: 0 })]);
  await openPath(`/todos/${todo.id}`);

  expect(await screen.findByText(/^Reminders are off on this device\. To get/)).toBeOnTheScreen();
});
