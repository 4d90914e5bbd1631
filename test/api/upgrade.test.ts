import { randomUUID } from 'node:crypto';

import { deriveId } from '@domain/records/ids';
import { API_PATHS, FORMAT_HEADER, FORMAT_VERSION } from '@domain/sync/protocol';

import { ApiClient } from '../support/ApiClient';
import { createTestDatabase } from '../support/database';
import {
  FIRST_USER,
  listRoutinesWithChecks,
  loadReleasedDatabase,
  RELEASED_DEVICE,
  SECOND_USER,
  startUpgradedDevice,
  UPGRADE_TIME_MS,
} from '../support/release';
import { buildCheck } from '../support/rows';
import { startTestServer } from '../support/server';
import { TestDevice } from '../support/TestDevice';

const NOW = new Date(UPGRADE_TIME_MS).toISOString();
const SECOND_RUN = "title = 'Easy run' AND start_date = '2026-12-28'";

const { header, locations } = JSON.parse(RELEASED_DEVICE.storage['waylight/manifest']);
const releasedCursor = header.sync.cursor;
const releasedOps = JSON.parse(
  RELEASED_DEVICE.storage[`waylight/chunk/${locations['queue/0'].id}/0`],
);

let database, server, client, releasedRuns;

async function startUpgradedServer() {
  server = await startTestServer({ database, clock: () => UPGRADE_TIME_MS });
  client = new ApiClient(server, RELEASED_DEVICE.sessionToken.token);
}

async function syncUpgradedDevice() {
  const device = await startUpgradedDevice(server.url);
  expect(await device.sync()).toBe(true);
  return device;
}

async function readServerRows() {
  const device = await TestDevice.start(server.url);
  await device.signIn(FIRST_USER);
  await device.sync();
  return device.getAllRows();
}

async function readServerRuns() {
  return listRoutinesWithChecks(await readServerRows(), 'Easy run');
}

function buildScriptOp(op, table, payload) {
  const row_id = payload.id;
  return { id: randomUUID(), table, row_id, op, payload: { ...payload, updated_at: NOW } };
}

beforeEach(async () => {
  database = await createTestDatabase();
  await loadReleasedDatabase(database);
  releasedRuns = await database.query(
    `SELECT id, goal_id, title, freq_type, freq_count, start_date::text
     FROM routines WHERE title = 'Easy run' ORDER BY start_date`,
  );
});

afterEach(async () => {
  await server.close();
  await database.drop();
});

describe('a device that knew less of a chain than the server', () => {
  let device;

  beforeEach(async () => {
    await startUpgradedServer();
    device = await syncUpgradedDevice();
  });

  test('ends with one routine under the first id, with the checks of both', () => {
    expect(listRoutinesWithChecks(device.getAllRows(), 'Easy run')).toMatchObject([
      {
        id: releasedRuns[0].id,
        freq_count: 3,
        end_date: null,
        earlier_frequencies: [
          { freq_count: 1, end_date: '2026-12-27' },
          { freq_count: 2, end_date: '2027-01-03' },
        ],
        checks: [
          '2026-12-14',
          '2026-12-21',
          '2026-12-28',
          '2027-01-04',
          '2027-01-05',
          '2027-01-06',
        ],
      },
    ]);
  });

  test('sends its own unsent split as one routine', async () => {
    expect(listRoutinesWithChecks(await readServerRows(), 'Stretch')).toMatchObject([
      {
        freq_type: 'weekdays',
        end_date: null,
        earlier_frequencies: [{ freq_type: 'daily', end_date: '2027-01-04' }],
        checks: ['2026-12-28', '2027-01-05', '2027-01-06'],
      },
    ]);
  });

  test('keeps a chain across two goals as separate routines', () => {
    expect(listRoutinesWithChecks(device.getAllRows(), 'Swim')).toMatchObject([
      { checks: ['2026-12-15'] },
      { checks: ['2026-12-29'] },
    ]);
  });

  test('has no further op rejected', () => {
    expect(device.getState().sync.rejectedOps).toHaveLength(1);
  });

  test('holds the same rows as the server', async () => {
    expect(device.getAllRows()).toEqual(await readServerRows());
  });

  test('sends another user’s inactive queue to that user’s joined routine', async () => {
    await device.runtime.session.signOut();
    await device.signIn(SECOND_USER);
    await device.sync();

    expect(listRoutinesWithChecks(device.getAllRows(), 'Practise scales')).toMatchObject([
      { checks: ['2026-12-07', '2026-12-14'] },
    ]);
  });
});

describe('a device that joined a chain which the server could not join', () => {
  test('ends with the server’s routines, and its checks count on the successor', async () => {
    await database.query(
      `UPDATE routines SET goal_id = (SELECT id FROM goals WHERE title = 'Cross the lake')
       WHERE title = 'Easy run' AND predecessor_id IS NOT NULL`,
    );
    await startUpgradedServer();

    const device = await syncUpgradedDevice();

    expect(listRoutinesWithChecks(device.getAllRows(), 'Easy run')).toMatchObject([
      { end_date: '2026-12-27', checks: ['2026-12-14', '2026-12-21'] },
      { checks: ['2026-12-28', '2027-01-04', '2027-01-05', '2027-01-06'] },
    ]);
  });

  test('drops a moved check that another device had removed', async () => {
    await database.query(
      `WITH deleted AS (
         DELETE FROM routine_checks
         WHERE date = '2026-12-28' AND routine_id = (SELECT id FROM routines WHERE ${SECOND_RUN})
         RETURNING user_id, id, version, size, 'routine_checks' AS table_name, merge_state
       ) INSERT INTO tombstones SELECT * FROM deleted`,
    );
    await startUpgradedServer();

    const device = await syncUpgradedDevice();

    expect(device.getAllRows()).toEqual(await readServerRows());
  });
});

describe('an op that names a joined successor', () => {
  beforeEach(startUpgradedServer);

  test('checks the joined routine', async () => {
    const check = buildCheck(releasedRuns[2], '2027-01-07');

    await client.push([buildScriptOp('upsert', 'routine_checks', check)]);

    expect((await readServerRuns())[0].checks).toContain('2027-01-07');
  });

  test('unchecks the joined routine', async () => {
    const id = deriveId(releasedRuns[2].id, '2027-01-04');

    await client.push([buildScriptOp('delete', 'routine_checks', { id })]);

    expect((await readServerRuns())[0].checks).not.toContain('2027-01-04');
  });

  test('changes the frequency from the successor’s start', async () => {
    await client.push([buildScriptOp('upsert', 'routines', { ...releasedRuns[2], freq_count: 5 })]);

    expect(await readServerRuns()).toMatchObject([
      {
        start_date: '2026-12-07',
        freq_count: 5,
        earlier_frequencies: [{ freq_count: 1 }, { freq_count: 2 }],
      },
    ]);
  });

  test('ends the joined routine instead of deleting it', async () => {
    await client.push([buildScriptOp('delete', 'routines', { id: releasedRuns[2].id })]);

    expect(await readServerRuns()).toMatchObject([
      { end_date: '2027-01-03', freq_count: 2, earlier_frequencies: [{ freq_count: 1 }] },
    ]);
  });
});

describe('the format version', () => {
  const buildRefusal = (code) => ({ status: 409, data: { error: { code } } });

  beforeEach(startUpgradedServer);

  test('refuses the released app’s pull', async () => {
    expect(await client.pull(releasedCursor)).toMatchObject(buildRefusal('app_outdated'));
  });

  test.each([
    ['its released cursor', async () => releasedCursor],
    ['no cursor yet', async () => ''],
    ['a cursor from this server', async () => (await client.pullAll()).cursor],
  ])('refuses the released app’s push with %s, and applies nothing', async (_, getCursor) => {
    const { changes } = await client.pullAll();

    const response = await client.push(releasedOps, await getCursor());

    expect(response).toMatchObject(buildRefusal('app_outdated'));
    expect((await client.pullAll()).changes).toEqual(changes);
  });

  test.each([
    [FORMAT_VERSION - 1, 'app_outdated'],
    [FORMAT_VERSION + 1, 'server_outdated'],
  ])('%i is answered with %s', async (version, code) => {
    const headers = { [FORMAT_HEADER]: version };

    expect(await client.http.get(API_PATHS.pull, { headers })).toMatchObject(buildRefusal(code));
  });

  test('is the current one for a script that sends none', async () => {
    const { cursor } = await client.pullAll();

    expect(await client.pull(cursor)).toMatchObject({
      status: 200,
      headers: { [FORMAT_HEADER]: `${FORMAT_VERSION}` },
    });
  });
});
