import { randomUUID } from 'node:crypto';

import { toInstant } from '@domain/dates/instant';
import { MS_PER_DAY } from '@domain/dates/units';
import { deleteRow, putRow } from '@domain/records/mutations';

import { accountDeleted, pagePulled, pushCompleted, signedIn, signedOut } from './actions';
import { USER_ID } from '../../../test/support/MergedAccount';
import { buildTodo } from '../../../test/support/rows';
import { TestDevice } from '../../../test/support/TestDevice';

const NOW_MS = Date.parse('2027-01-08T12:00:00Z');
const clock = { getEpochMs: () => NOW_MS };

let device;

const dispatch = (action) => device.runtime.store.dispatch(action);

function listRemovedTitles() {
  return device
    .getState()
    .sync.removedRows.flat()
    .map(({ row }) => row.title);
}

function removeTodos(titles) {
  const todos = titles.map((title) => buildTodo({ title }));
  device.commit(todos.map((todo) => putRow('todos', todo)));
  device.commit(todos.map(({ id }) => deleteRow('todos', id)));
}

async function acknowledgeQueue(elapsedDayCount = 0) {
  const server_time = toInstant(NOW_MS + elapsedDayCount * MS_PER_DAY);
  dispatch(pushCompleted({ request: { ops: device.listUnsentOps() }, response: { rejected: [] } }));
  dispatch(pagePulled({ changes: [], cursor: randomUUID(), more: false, server_time }));
  await device.runtime.flushStorage();
}

async function restartWithoutHistory() {
  device = new TestDevice('', { clock, storage: device.storage });
  await device.runtime.flushStorage();
}

beforeEach(async () => {
  device = await TestDevice.start('', { clock });
  dispatch(signedIn({ user: { id: USER_ID, email: 'user@example.com' }, isNewAccount: true }));
  removeTodos(['Private']);
  await acknowledgeQueue();
});

test.each([
  ['a sign-out', signedOut()],
  ['an account deletion', accountDeleted(USER_ID)],
])('%s removes them from storage', async (_name, action) => {
  expect(device.storage.findKeys('Private')).not.toEqual([]);
  dispatch(action);
  await device.runtime.flushStorage();
  expect(device.storage.findKeys('Private')).toEqual([]);
});

test('they expire after 90 days', async () => {
  await acknowledgeQueue(91);
  expect(listRemovedTitles()).toEqual([]);
});

test('only the latest 5,000 are kept', async () => {
  const titles = Array(5000).fill('Later');
  removeTodos(titles);
  await acknowledgeQueue();
  expect(listRemovedTitles()).toEqual(titles);
});

test('a later delete does not store them again', async () => {
  const keys = device.storage.findKeys('Private');
  removeTodos(['Later']);
  await acknowledgeQueue();
  expect(device.storage.findKeys('Private')).toEqual(keys);
});

test('the first screen does not load them', async () => {
  await restartWithoutHistory();
  expect(listRemovedTitles()).toEqual([]);
});

test('a delete before they are loaded follows them', async () => {
  await restartWithoutHistory();
  removeTodos(['Later']);
  await device.restart();
  expect(listRemovedTitles()).toEqual(['Private', 'Later']);
});
