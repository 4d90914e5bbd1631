import { listForeignKeys, TABLE_NAMES } from '@domain/records/tables';

import { signUpUser } from '../../support/ApiClient';
import { buildDelete, buildLinkedRows, buildPut } from '../../support/ops';
import { buildTodo } from '../../support/rows';
import { SERVER_VARIANTS } from '../../support/serverVariants';

/** Later than the creation of any `users` row. */
const FUTURE_MINUTE = 100_000_000;

describe.each(SERVER_VARIANTS)('%s', (_name, startServer) => {
  let server, owner, otherUser, rows;

  beforeAll(async () => {
    server = await startServer();
  });
  beforeEach(async () => {
    [owner, otherUser] = await Promise.all([signUpUser(server), signUpUser(server)]);
    rows = { ...buildLinkedRows(owner.user.id), users: [owner.user] };
  });
  afterAll(() => server.close());

  describe.each(TABLE_NAMES)("another user who has an id in the owner's %s", (table) => {
    test('cannot read the row', async () => {
      await owner.client.pushRows(rows);
      const [row] = rows[table];
      const { data } = await otherUser.client.push([{ ...buildPut(table, row), payload: {} }]);
      expect(data.corrections).toMatchObject([{ op: 'delete' }]);
      expect(await otherUser.client.readRows(table)).not.toContainEqual(row);
    });

    test('cannot change or delete the row', async () => {
      await owner.client.pushRows(rows);
      const { changes, cursor } = await owner.client.pullAll();
      const row = { ...rows[table][0], user_id: owner.user.id };
      await otherUser.client.push([buildPut(table, row, FUTURE_MINUTE)]);
      await otherUser.client.push([buildDelete(table, row, FUTURE_MINUTE)]);
      expect(await owner.client.pullAll()).toMatchObject({ changes, cursor });
    });

    test('cannot occupy the id in advance', async () => {
      const puts = TABLE_NAMES.map((name) => buildPut(name, rows[name][0], FUTURE_MINUTE));
      await otherUser.client.push([...puts, buildDelete(table, rows[table][0], FUTURE_MINUTE)]);
      await owner.client.pushRows(rows);
      expect(await owner.client.readRows(table)).toEqual(rows[table]);
    });
  });

  const childTables = TABLE_NAMES.filter((table) => listForeignKeys(table).length > 0);

  test.each(childTables)("%s cannot attach to another user's row", async (table) => {
    await owner.client.pushRows(rows);
    const { status } = await otherUser.client.push([buildPut(table, rows[table].at(-1))]);
    expect(status).toBe(422);
    expect(await otherUser.client.readRows(table)).toEqual([]);
  });

  test('the owner of a row comes from the token, not from the payload', async () => {
    const todo = buildTodo();
    await otherUser.client.pushRows({ todos: [{ ...todo, user_id: owner.user.id }] });
    expect(await otherUser.client.readRows('todos')).toEqual([todo]);
    expect(await owner.client.readRows('todos')).toEqual([]);
  });
});
