import { createClock, DeviceGroup } from './DeviceGroup';
import { buildException, SeriesCalendar } from '../support/SeriesCalendar';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const SAVED_DATES = ['02-01', '02-08', '02-15', '02-22'];
const clock = createClock();
let server, group, phone, tablet, backup;

const getCalendar = (device) => new SeriesCalendar(device.runtime.store);

async function runOnPhone(action) {
  clock.nowMs += 1000;
  const result = action(group.createImporter(phone));
  await group.reconnect([0, 1]);
  return result;
}

function restoreBackup(options) {
  return runOnPhone((importer) => importer.importFile(backup, options));
}

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [phone, tablet] = group.devices;
  SeriesCalendar.create({}, phone.runtime.store);
  backup = await runOnPhone((importer) => importer.exportFile('backup'));
});
afterAll(() => server.close());

describe.each([
  ['one deleted occurrence', (calendar) => calendar.delete('02-08', 'this')],
  ['deleted following occurrences', (calendar) => calendar.delete('02-08', 'following')],
  ['one moved occurrence', (calendar) => calendar.move('02-08', '02-09', 'this')],
  ['moved following occurrences', (calendar) => calendar.move('02-08', '02-09', 'following')],
])('a series with %s since the backup', (_name, changeSeries) => {
  let changedDates;

  beforeEach(async () => {
    await runOnPhone(() => changeSeries(getCalendar(phone)));
    changedDates = getCalendar(phone).listDates();
  });

  test('is a conflict in the preview', () => {
    const { items } = group.createImporter(phone).planFile(backup);
    expect(items.filter(({ table }) => table === 'events')).toMatchObject([
      { outcome: 'skipped', isConflict: true },
    ]);
  });

  test('keeps its dates by default', async () => {
    await restoreBackup();
    expect(getCalendar(tablet).listDates()).toEqual(changedDates);
  });

  test('takes the dates of the backup if the user prefers the file', async () => {
    await restoreBackup({ prefersFile: true });
    expect(getCalendar(tablet).listDates()).toEqual(SAVED_DATES);
  });

  test('regains its dates when that restore is undone', async () => {
    const { importId } = await restoreBackup({ prefersFile: true });
    await runOnPhone((importer) => importer.undoImport(importId));
    expect(getCalendar(tablet).listDates()).toEqual(changedDates);
  });
});

test('an undone change of an occurrence is no conflict', async () => {
  const inverseMutations = await runOnPhone(() => getCalendar(phone).delete('02-08', 'this'));
  group.commit(phone, inverseMutations);
  const { items } = group.createImporter(phone).planFile(backup);
  expect(items.filter(({ isConflict }) => isConflict)).toEqual([]);
});

describe.each([
  ['stopped repeating', (calendar) => calendar.edit('02-23', 'all', { rrule: null })],
  ['ended earlier', (calendar) => calendar.delete('02-15', 'following')],
])('a series with a moved occurrence that has %s since the backup', (_name, changeSeries) => {
  let changedDates;

  beforeEach(async () => {
    await runOnPhone(() => getCalendar(phone).move('02-22', '02-23', 'this'));
    backup = await runOnPhone((importer) => importer.exportFile('backup'));
    await runOnPhone(() => changeSeries(getCalendar(phone)));
    changedDates = getCalendar(phone).listDates();
  });

  test('keeps its dates by default', async () => {
    await restoreBackup();
    expect(getCalendar(tablet).listDates()).toEqual(changedDates);
  });

  test('regains that occurrence if the user prefers the file', async () => {
    await restoreBackup({ prefersFile: true });
    expect(getCalendar(tablet).listDates()).toEqual(['02-01', '02-08', '02-15', '02-23']);
  });
});

test('an exception that shows as an event of its own survives the file’s version', async () => {
  await runOnPhone(() => getCalendar(phone).edit('02-01', 'all', { rrule: null }));
  backup = await runOnPhone((importer) => importer.exportFile('backup'));
  const [formerSeries] = getCalendar(phone).rows;
  await group.shareRows({ events: [buildException(formerSeries, '2027-02-08')] });
  await restoreBackup({ prefersFile: true });
  expect(getCalendar(tablet).listDates()).toEqual(['02-01', '02-08']);
});
