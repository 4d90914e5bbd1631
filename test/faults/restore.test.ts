import { deleteRow, putRow, updateRow } from '@domain/records/mutations';
import { TABLE_NAMES } from '@domain/records/tables';

import { signUpUser } from '../support/ApiClient';
import { restoreBackupAfter } from '../support/databaseFaults';
import { buildLinkedRows, buildPut } from '../support/ops';
import { buildTodo } from '../support/rows';
import { startTestServer } from '../support/server';
import { TestDevice } from '../support/TestDevice';

let server, account, phone, rows;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  account = await signUpUser(server);
  rows = buildLinkedRows(account.user.id);
  phone = await startDevice();
});
afterAll(() => server.close());

function signIn(device) {
  return device.signIn({ email: account.email, password: account.password });
}

async function startDevice() {
  const device = await TestDevice.start(server.url);
  await signIn(device);
  await commitAndSync(device, []);
  return device;
}

async function commitAndSync(device, mutations) {
  device.commit(mutations);
  expect(await device.sync()).toBe(true);
}

function putRows(rowsByTable) {
  return Object.entries(rowsByTable).flatMap(([table, tableRows]) =>
    tableRows.map((row) => putRow(table, row)),
  );
}

/** Syncs `mutations` from the phone, and then restores the database to its state before them. */
function syncAndRestore(mutations) {
  return restoreBackupAfter(server.database, () => commitAndSync(phone, mutations));
}

async function expectServerRows(expected) {
  for (const table of TABLE_NAMES) {
    expect(new Set(await account.client.readRows(table))).toEqual(new Set(expected[table]));
  }
}

test('rows created after the backup return to the server', async () => {
  await syncAndRestore(putRows(rows));
  const expected = phone.getAllRows();
  expect(await account.client.readRows('todos')).toEqual([]);

  await phone.sync();
  expect(phone.getAllRows()).toEqual(expected);
  await expectServerRows(expected);
});

test('edits and deletes made after the backup return to the server', async () => {
  await commitAndSync(phone, putRows(rows));
  await syncAndRestore([
    updateRow('todos', rows.todos[0].id, { title: 'Renamed' }),
    updateRow('diary_entries', rows.diary_entries[0].id, { body: 'A quiet day, then rain' }),
    deleteRow('routines', rows.routines[0].id),
  ]);
  const expected = phone.getAllRows();

  await phone.sync();
  expect(phone.getAllRows()).toEqual(expected);
  await expectServerRows(expected);
});

test('the restore is detected after another device has written past the cursor', async () => {
  await syncAndRestore([putRow('todos', buildTodo())]);
  const tablet = await startDevice();
  await commitAndSync(tablet, putRows({ todos: [buildTodo()] }));
  await commitAndSync(tablet, putRows({ todos: [buildTodo()] }));

  await phone.sync();
  await tablet.sync();
  expect(phone.listRows('todos')).toHaveLength(3);
  expect(tablet.getAllRows()).toEqual(phone.getAllRows());
});

test('a device whose session the restore removed resends its rows after signing in', async () => {
  let tablet;
  await restoreBackupAfter(server.database, async () => {
    tablet = await startDevice();
    await commitAndSync(tablet, putRows(rows));
  });
  const expected = tablet.getAllRows();
  expect(await tablet.sync()).toBe(false);

  await signIn(tablet);
  await tablet.sync();
  await expectServerRows(expected);
});

test('a lost push is detected even if no pull followed it', async () => {
  let { cursor } = await account.client.pullAll();
  await restoreBackupAfter(server.database, async () => {
    ({ cursor } = (await account.client.push([buildPut('todos', buildTodo())], cursor)).data);
  });
  expect((await account.client.pull(cursor)).status).toBe(409);
});
