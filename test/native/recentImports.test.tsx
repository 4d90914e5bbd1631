import { screen } from '@testing-library/react-native';

import { pressButton } from './support/actions';
import { renderApp } from './support/renderApp';

async function importTodo() {
  const bytes = new TextEncoder().encode('Title\nOil the gate');
  const file = { name: 'tasks.csv', size: bytes.length, readBytes: async () => bytes };
  const services = { files: { pickFile: async () => file } };
  const app = await renderApp({ path: '/import', services });
  await pressButton('Choose a file');
  await pressButton('Import');
  await screen.findByText('Added 1 to-do.');
  return app;
}

test('an import can be undone after a restart', async () => {
  const app = await importTodo();
  await app.restart('/import');
  await pressButton('Undo tasks.csv');
  await pressButton('Undo import');

  expect(app.listRows('todos')).toEqual([]);
});

test('a start after 30 days deletes the log of an import from the account', async () => {
  const app = await importTodo();
  await app.sync();
  jest.setSystemTime(new Date('2027-02-08T09:20'));
  await app.restart('/import');

  expect(app.listRows('import_logs')).toEqual([]);
  expect(app.listRows('todos')).toHaveLength(1);
});
