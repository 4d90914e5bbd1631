import { deleteRow, putRow, updateRow } from '@domain/records/mutations';

import { createClock, DeviceGroup } from './DeviceGroup';
import { restoreBackupAfter } from '../support/databaseFaults';
import { buildLinkedRows } from '../support/ops';
import { buildCheck, buildTodo } from '../support/rows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const clock = createClock();
let server, group, phone, tablet, rows;

beforeAll(async () => {
  // A pull must be later than the revival that its push caused.
  server = await startTestServer({ clock: () => (clock.nowMs += 1) });
});
beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [phone, tablet] = group.devices;
  rows = buildLinkedRows(phone.getUserId());
  await group.shareRows(rows);
});
afterAll(() => server.close());

const getRow = (table) => phone.getRow(table, rows[table][0].id);
const editRow = (device, table, patch) =>
  group.commit(device, updateRow(table, rows[table][0].id, patch));

/** Edits more rows on the phone than it keeps stamps for. */
function editOtherRows() {
  const todos = Array.from({ length: 1100 }, () => buildTodo());
  group.commit(phone, ...todos.map((todo) => putRow('todos', todo)));
  group.commit(phone, ...todos.map(({ id }) => updateRow('todos', id, { priority: 'low' })));
}

/** Restores the server to its state before an unrelated edit from the phone. */
function restoreServer() {
  editRow(phone, 'visions', { title: 'Rest' });
  return restoreBackupAfter(server.database, () => group.sync(phone));
}

describe('after a restore, an edit that the phone never pulled survives its copy', () => {
  test.each([
    ['todos', { title: 'Buy wool' }],
    ['routine_days', { planned: true }],
  ])('of a row of %s whose stamps it has dropped', async (table, patch) => {
    editRow(phone, table, { note: 'Draft' });
    await group.sync(phone, tablet);
    editRow(tablet, table, { note: 'Final', ...patch });
    editRow(phone, table, { note: 'Draft\nWool' });
    editOtherRows();
    await group.sync(phone);
    await restoreServer();

    await group.reconnect([1, 0]);

    expect(getRow(table)).toMatchObject({ note: 'Final\nWool', ...patch });
  });

  test('of a row that it edited again after dropping its stamps', async () => {
    editRow(tablet, 'todos', { priority: 'high' });
    editRow(phone, 'todos', { title: 'Buy wool' });
    editOtherRows();
    await group.sync(phone);
    await restoreServer();
    editRow(phone, 'todos', { note: 'Blue' });

    await group.reconnect([0, 1]);

    expect(getRow('todos')).toMatchObject({ priority: 'high', title: 'Buy wool', note: 'Blue' });
  });

  test('of a row that it edited at the start of a long time offline', async () => {
    await restoreServer();
    editRow(tablet, 'todos', { priority: 'high' });
    editRow(phone, 'todos', { title: 'Buy wool' });
    editOtherRows();

    await group.reconnect([1, 0]);

    expect(getRow('todos')).toMatchObject({ priority: 'high', title: 'Buy wool' });
  });
});

test('a revived routine keeps a title whose stamp was dropped against an older copy', async () => {
  editRow(phone, 'routines', { title: 'Swim' });
  editOtherRows();
  await group.sync(phone);
  group.commit(tablet, deleteRow('routines', rows.routines[0].id));
  group.commit(phone, putRow('routine_checks', buildCheck(rows.routines[0], '2027-01-09')));

  await group.reconnect([1, 0]);

  expect(getRow('routines').title).toBe('Swim');
});
