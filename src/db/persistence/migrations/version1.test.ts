import { parseRow } from '@domain/records/validation';

import { createSilentCoordinator } from '../../../../test/support/deviceStorage';
import {
  createReleasedStorage,
  listRoutinesWithChecks,
  RELEASED_DEVICE,
  startUpgradedDevice,
} from '../../../../test/support/release';
import { selectSessionStatus } from '../../selectors/sync';
import { MANIFEST_KEY } from '../manifest';

let device;

function expectCurrentShape(table, row) {
  expect(parseRow(table, row)).toEqual({ ok: true, value: row });
}

beforeEach(async () => {
  device = await startUpgradedDevice('');
});

test('the store opens signed in, with its settings', () => {
  expect(selectSessionStatus(device.getState())).toBe('signedIn');
  expect(device.getState().settings.themePreference).toBe('light');
});

test('every row is kept', () => {
  const counts = Object.entries(device.getAllRows()).map(([table, rows]) => [table, rows.length]);

  expect(Object.fromEntries(counts.filter(([, count]) => count > 0))).toEqual({
    users: 1,
    visions: 1,
    vision_reviews: 1,
    goals: 2,
    routines: 4,
    routine_checks: 10,
    events: 4,
    todos: 4,
    diary_entries: 2,
  });
});

test('every row has the current shape', () => {
  for (const [table, rows] of Object.entries(device.getAllRows())) {
    for (const row of rows) expectCurrentShape(table, row);
  }
});

test('every queued, inactive and rejected upsert has the current shape', () => {
  const { queue, inactiveQueues, rejectedOps } = device.getState().sync;
  const ops = [queue, ...Object.values(inactiveQueues), rejectedOps.map(({ op }) => op)].flat(2);

  const upserts = ops.filter(({ op }) => op === 'upsert');
  expect(upserts).toHaveLength(12);
  for (const { table, payload } of upserts) expectCurrentShape(table, payload);
});

test('a rejected op keeps its text', () => {
  expect(device.getState().sync.rejectedOps).toMatchObject([
    { op: { payload: { body: 'New Year’s Eve, with fireworks.' } } },
  ]);
});

test('sent deletes are kept', () => {
  expect(device.getState().sync.sentDeletes.flat()).toMatchObject([{ table: 'todos' }]);
});

test('a split routine becomes one routine with all its checks', () => {
  expect(listRoutinesWithChecks(device.getAllRows(), 'Stretch')).toMatchObject([
    {
      start_date: '2026-12-28',
      end_date: null,
      freq_type: 'weekdays',
      earlier_frequencies: [{ freq_type: 'daily', end_date: '2027-01-04' }],
      checks: ['2026-12-28', '2027-01-05', '2027-01-06'],
    },
  ]);
});

test('a check of a successor in the unload journal reaches the joined routine', async () => {
  const entry = { value: RELEASED_DEVICE.journalEntry, remove: () => {} };
  const tab = await startUpgradedDevice('', {
    tabCoordinator: createSilentCoordinator(),
    unloadJournal: { onUnload: () => {}, listEntries: () => [entry] },
  });

  expect(listRoutinesWithChecks(tab.getAllRows(), 'Stretch')[0].checks).toContain('2027-01-07');
});

test('an upgrade that is interrupted at any key completes at the next start', async () => {
  for (let changeCount = 0, isInterrupted = true; isInterrupted; changeCount += 1) {
    const storage = createReleasedStorage();
    let remainingCount = changeCount;
    storage.beforeChange = () => {
      if (remainingCount-- <= 0) throw new Error('The process was killed');
    };
    await (await startUpgradedDevice('', { storage })).runtime.flushStorage();
    isInterrupted = remainingCount < 0;
    storage.beforeChange = () => {};

    const restarted = await startUpgradedDevice('', { storage });

    expect(restarted.getAllRows()).toEqual(device.getAllRows());
    expect(restarted.getState().sync).toEqual(device.getState().sync);
  }
});

test('a bucket that was corrupt before the upgrade is pulled again', async () => {
  const storage = createReleasedStorage();
  const { id } = JSON.parse(storage.values.get(MANIFEST_KEY)).locations['records/todos/open'];
  storage.values.delete(`waylight/chunk/${id}/0`);

  const upgraded = await startUpgradedDevice('', { storage });

  expect(upgraded.getState().sync).toMatchObject({ cursor: '', missingRowsCause: 'lostBucket' });
});
