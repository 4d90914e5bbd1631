import { screen } from '@testing-library/react-native';

import { pressButton } from './support/actions';
import { renderApp } from './support/renderApp';
import { buildLoopZip } from '../support/trackerFiles';

async function chooseFile(file) {
  const app = await renderApp({
    path: '/import',
    services: { files: { pickFile: async () => file } },
  });
  await pressButton('Choose a file');
  return app;
}

test('a Loop export becomes a routine with its check-offs', async () => {
  const bytes = buildLoopZip([{ name: 'Stretch', entries: ['2027-01-05,YES_MANUAL,'] }]);
  const app = await chooseFile({
    name: 'loop.zip',
    size: bytes.length,
    readBytes: async () => bytes,
  });
  await pressButton('Import');

  expect(await screen.findByText('Added 1 vision, 1 goal and 1 routine.')).toBeOnTheScreen();
  expect(app.listRows('routine_checks')).toMatchObject([{ date: '2027-01-05' }]);
});

test('the result counts what was left out', async () => {
  const bytes = Buffer.from(`Title,Note\nPay rent,\nRead the lease,${'a'.repeat(10_001)}`);
  await chooseFile({ name: 'list.csv', size: bytes.length, readBytes: async () => bytes });
  await pressButton('Import');

  expect(await screen.findByText('Added 1 to-do. Left out 1 to-do.')).toBeOnTheScreen();
});

test('an oversized file is refused unread, and its copy is deleted', async () => {
  const file = { name: 'film.mp4', size: 65_000_000, readBytes: jest.fn(), removeCopy: jest.fn() };
  await chooseFile(file);

  expect(await screen.findByText(/65 MB, and the limit is 64 MB/)).toBeOnTheScreen();
  expect(file.readBytes).not.toHaveBeenCalled();
  expect(file.removeCopy).toHaveBeenCalled();
});

test.each([
  [200, 1],
  [201, 0],
])('a backup of %i MB is read %i times', async (megabytes, readCount) => {
  const readBytes = jest.fn(async () => new Uint8Array());
  await chooseFile({ name: 'backup.json', size: megabytes * 1_000_000, readBytes });
  await screen.findByText(/Nothing was changed/);

  expect(readBytes).toHaveBeenCalledTimes(readCount);
});
