import { putRow, updateRow } from '@domain/records/mutations';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildCalendarText, buildVevent } from '../support/calendarFiles';
import { ImportAccount } from '../support/ImportAccount';
import { buildLinkedRows } from '../support/ops';
import { buildCheck, buildDiaryEntry } from '../support/rows';
import { startTestServer } from '../support/server';
import { buildDaylioText, buildLoopZip } from '../support/trackerFiles';

// Password hashing would take most of the run time.
jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const clock = createClock();
let server, group, deviceA, deviceB;

function buildFile(...lines) {
  return buildCalendarText(buildVevent('SUMMARY:Pottery', 'DTSTART;VALUE=DATE:20270301', ...lines));
}

function getImporter(device) {
  const importer = new ImportAccount({ userId: device.getUserId() });
  importer.store = device.runtime.store;
  return importer;
}

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [deviceA, deviceB] = group.devices;
});
afterEach(() => expect(group.listRejectedOps()).toEqual([]));

describe.each([[[0, 1]], [[1, 0]]])('when devices reconnect in the order %j', (order) => {
  test('an offline import overwrites no edit of the same file’s event', async () => {
    const { events } = getImporter(deviceA).importFile(buildFile());
    group.commit(deviceA, updateRow('events', events[0].id, { title: 'Raku' }));
    clock.nowMs += 1000;
    getImporter(deviceB).importFile(buildFile());
    await group.reconnect(order);

    expect(deviceB.listRows('events')).toMatchObject([{ title: 'Raku' }]);
  });

  test.each([
    ['after', true],
    ['before', false],
  ])(
    'Undo %s a sync leaves only the text that another device wrote that day',
    async (_name, isSynced) => {
      const entry = buildDiaryEntry(deviceB.getUserId(), {
        date: '2026-11-03',
        body: 'Frost.',
        mood: 2,
      });
      group.commit(deviceB, putRow('diary_entries', entry));
      clock.nowMs += 1000;
      const { importId } = getImporter(deviceA).importFile(buildDaylioText([{ note: 'Tea' }]));
      if (isSynced) await group.reconnect(order);
      getImporter(deviceA).undoImport(importId);
      await group.reconnect(order);

      expect(deviceA.listRows('diary_entries')).toMatchObject([
        { body: 'Frost.', mood: 2, other_versions: [] },
      ]);
    },
  );

  test('habits return to the goal that an offline check kept through an Undo', async () => {
    const file = buildLoopZip(
      ['Vocab', 'Gym'].map((name) => ({ name, entries: ['2027-01-05,2,'] })),
    );
    const { importId, routines } = getImporter(deviceA).importFile(file);
    await group.reconnect(order);
    group.commit(deviceB, putRow('routine_checks', buildCheck(routines[0], '2027-01-06')));
    getImporter(deviceA).undoImport(importId);
    await group.reconnect(order);
    getImporter(deviceA).importFile(file);

    expect(deviceA.listRows('goals')).toHaveLength(1);
  });

  test('Undo keeps an event that an offline device has edited', async () => {
    const { importId, events } = getImporter(deviceA).importFile(buildFile());
    await group.reconnect(order);
    group.commit(deviceB, updateRow('events', events[0].id, { note: 'Apron' }));
    clock.nowMs += 1000;
    getImporter(deviceA).undoImport(importId);
    await group.reconnect(order);

    expect(deviceA.listRows('events')).toMatchObject([{ note: 'Apron' }]);
  });
});

test('another device merges a newer file after a restart', async () => {
  const { events } = getImporter(deviceA).importFile(buildFile());
  group.commit(deviceA, updateRow('events', events[0].id, { title: 'Raku' }));
  await group.reconnect([0, 1]);
  await deviceB.restart();

  expect(getImporter(deviceB).importFile(buildFile('LOCATION:Hall')).events).toMatchObject([
    { title: 'Raku', location: 'Hall' },
  ]);
});

test('another device undoes a cancellation, a change and then the first import', async () => {
  const importIds = [buildFile(), buildFile('LOCATION:Hall'), buildFile('STATUS:CANCELLED')].map(
    (file) => getImporter(deviceA).importFile(file).importId,
  );
  await group.reconnect([0, 1]);

  const locations = [];
  for (const importId of importIds.reverse()) {
    getImporter(deviceB).undoImport(importId);
    await group.reconnect([1, 0]);
    locations.push(deviceA.listRows('events').map(({ location }) => location));
  }
  expect(locations).toEqual([['Hall'], [null], []]);
});

test('a restore into another account on the same server leaves the first account alone', async () => {
  await group.shareRows(buildLinkedRows(deviceA.getUserId()));
  const otherGroup = await DeviceGroup.start(server.url, clock, 2);
  const [otherDevice] = otherGroup.devices;
  const { goals } = getImporter(otherDevice).importFile(getImporter(deviceA).exportFile('backup'));
  otherGroup.commit(otherDevice, updateRow('goals', goals[0].id, { title: 'Swim a mile' }));
  await otherGroup.reconnect([0, 1]);
  await group.reconnect([0, 1]);

  expect(otherGroup.listRejectedOps()).toEqual([]);
  expect(deviceA.listRows('goals')).toMatchObject([{ title: 'Finish a half marathon' }]);
});
