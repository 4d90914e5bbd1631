import { randomUUID } from 'node:crypto';

import { signedOut } from '@/db/replica/actions';
import { selectRows } from '@/db/selectors/rows';

import { commitPlan, planFile } from './fileThunks';
import { TEST_PASSWORD } from '../../../test/support/ApiClient';
import { startTestServer } from '../../../test/support/server';
import { TestDevice } from '../../../test/support/TestDevice';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'UTC' }] }));
jest.mock('@/shared/clock', () => ({ getNow: () => '2027-01-09T12:00:00.000Z' }));

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('an import writes nothing once its user has signed out', async () => {
  const device = await TestDevice.start(server.url);
  await device.signUp({ email: `${randomUUID()}@example.com`, password: TEST_PASSWORD });
  const { store } = device.runtime;
  const file = { name: 'list.csv', bytes: Buffer.from('Title,Due date\nPack,2027-02-01\n') };
  const plan = await store.dispatch(planFile(file, { dateOrder: null, prefersFile: false }, {}));
  const request = { importId: randomUUID(), fileName: file.name, appliesChanges: true };

  const writing = store.dispatch(commitPlan(plan, request, {}));
  store.dispatch(signedOut());
  await writing;

  expect(plan.items).toMatchObject([{ outcome: 'added' }]);
  expect(selectRows(store.getState(), 'todos')).toEqual([]);
});
