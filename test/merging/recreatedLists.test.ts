import { deleteRow, updateRow } from '@domain/records/mutations';
import { createList } from '@domain/todos/namedLists';

import { createClock, DeviceGroup } from './DeviceGroup';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const clock = createClock();
let server;

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

test('a new list keeps its name, although its id had a renamed list that its device never pulled', async () => {
  const group = await DeviceGroup.start(server.url, clock, 2);
  const [phone, tablet] = group.devices;
  const buildCreation = () =>
    createList(
      { title: 'Home', color: 'teal' },
      { lists: [], userId: phone.getUserId(), now: group.getNow() },
    );
  await group.sync(phone, tablet);

  const { list, mutations } = buildCreation();
  group.commit(phone, mutations);
  group.commit(phone, updateRow('todo_lists', list.id, { title: 'Old flat' }));
  group.commit(phone, deleteRow('todo_lists', list.id));
  await group.sync(phone);
  group.commit(tablet, buildCreation().mutations);
  await group.reconnect([0, 1]);

  expect(tablet.listRows('todo_lists')).toMatchObject([{ title: 'Home' }]);
});
