import { screen } from '@testing-library/react-native';

import { pressButton } from './support/actions';
import { renderApp } from './support/renderApp';

test('a start after 30 days deletes the log of an import, and keeps its rows', async () => {
  const bytes = new TextEncoder().encode('Title\nOil the gate');
  const file = { name: 'tasks.csv', size: bytes.length, readBytes: async () => bytes };
  const services = { files: { pickFile: async () => file } };
  const app = await renderApp({ path: '/import', services });
  await pressButton('Choose a file');
  await pressButton('Import');
  await screen.findByText('Added 1 to-do.');
  await app.sync();
  expect(app.listRows('import_logs')).toHaveLength(1);

  jest.setSystemTime(new Date('2027-02-08T09:20'));
  await app.restart('/import');

  expect(app.listRows('import_logs')).toEqual([]);
  expect(app.listRows('todos')).toHaveLength(1);
});
