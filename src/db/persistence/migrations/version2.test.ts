import { compactLog } from '../../../../test/support/deviceStorage';
import { MemoryStorage } from '../../../../test/support/MemoryStorage';
import { SeriesCalendar } from '../../../../test/support/SeriesCalendar';
import { TestDevice } from '../../../../test/support/TestDevice';
import { MANIFEST_KEY } from '../manifest';

/** The entries of `storage` as version 2 wrote them. Spaces keep the length of each chunk. */
function listVersion2Entries(storage) {
  return [...storage.values].map(([key, json]) =>
    key === MANIFEST_KEY
      ? [key, JSON.stringify({ ...JSON.parse(json), version: 2 })]
      : [key, json.replaceAll('"edit_stamps":[],', (text) => ' '.repeat(text.length))],
  );
}

test.each([
  ['the log', async () => {}],
  ['chunks', compactLog],
])('event rows and their ops in %s get edit_stamps', async (_, prepareStore) => {
  const storage = new MemoryStorage();
  const device = await TestDevice.start('', { storage });
  await device.runtime.flushStorage();
  SeriesCalendar.create({}, device.runtime.store).move('02-08', '02-09');
  await prepareStore(device);
  await device.runtime.flushStorage();

  const oldStorage = new MemoryStorage(listVersion2Entries(storage));
  const upgraded = await TestDevice.start('', { storage: oldStorage });

  expect(upgraded.listRows('events')).toEqual(device.listRows('events'));
  expect(upgraded.listUnsentOps()).toEqual(device.listUnsentOps());
});
