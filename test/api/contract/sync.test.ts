import { randomUUID } from 'node:crypto';

import { TABLE_NAMES } from '@domain/records/tables';
import { INITIAL_CURSOR } from '@domain/sync/protocol';

import { generateAccount } from '../../../bench/generateAccount';
import { signUpUser } from '../../support/ApiClient';
import { buildDelete, buildEdit, buildLinkedRows, buildPut, getStamp } from '../../support/ops';
import { buildCheck, buildTodo, buildVision } from '../../support/rows';
import { SERVER_VARIANTS } from '../../support/serverVariants';

const NOW_MINUTE = 100;

/** The fields of each table that have no default. */
const REQUIRED_FIELDS = {
  visions: ['title'],
  vision_reviews: ['vision_id', 'date'],
  goals: ['vision_id', 'title', 'start_date', 'deadline'],
  routines: ['goal_id', 'title', 'freq_type', 'start_date'],
  routine_checks: ['routine_id', 'date'],
  events: ['title', 'date', 'start_time', 'end_time'],
  todos: ['title'],
  diary_entries: ['date'],
};

function summarizeChanges(changes) {
  return changes.map(({ op, table }) => `${op} ${table}`).sort();
}

describe.each(SERVER_VARIANTS)('%s', (_name, startServer) => {
  let server, nowMinute, client, user, rows, todo, cursor;

  beforeAll(async () => {
    server = await startServer({ clock: () => Date.parse(getStamp(nowMinute)) });
  });
  beforeEach(async () => {
    nowMinute = NOW_MINUTE;
    ({ client, user } = await signUpUser(server));
    rows = buildLinkedRows(user.id);
    [todo] = rows.todos;
    await client.pushRows(rows);
    ({ cursor } = await client.pullAll());
  });
  afterAll(() => server.close());

  const pullChanges = async () => (await client.pullAll(cursor)).changes;

  describe('push', () => {
    test('stores every field of every table exactly', async () => {
      const other = await signUpUser(server);
      const options = { userId: other.user.id, today: '2020-12-01', seed: 1 };
      const expected = generateAccount('small', options);
      await other.client.pushRows(expected);
      for (const table of TABLE_NAMES.filter((name) => name !== 'users')) {
        expect(await other.client.readRows(table)).toEqual(expected[table]);
      }
    });

    test('gives omitted optional fields their defaults', async () => {
      const other = await signUpUser(server);
      const otherRows = buildLinkedRows(other.user.id);
      for (const [table, fields] of Object.entries(REQUIRED_FIELDS)) {
        const [row] = otherRows[table];
        const payload = Object.fromEntries(
          ['id', 'updated_at', ...fields].map((field) => [field, row[field]]),
        );
        const op = { id: randomUUID(), table, row_id: row.id, op: 'upsert', payload };
        expect((await other.client.push([op])).data).toEqual({ rejected: [] });
        const [storedRow] = await other.client.readRows(table);
        expect(Object.keys(storedRow).sort()).toEqual(Object.keys(row).sort());
      }
    });

    test('ignores user_id and stores a hex color', async () => {
      const vision = buildVision({ color: '#3366FF' });
      await client.push([buildPut('visions', { ...vision, user_id: randomUUID() }, 1)]);
      const [{ payload }] = await pullChanges();
      expect(payload).toEqual({ ...vision, updated_at: getStamp(1) });
    });

    test('lets the undo of an import delete only what that import created', async () => {
      const import_id = randomUUID();
      const todos = [todo, buildTodo()];
      await client.push(todos.map((row) => ({ ...buildPut('todos', row, 1), import_id })));
      await client.push(todos.map((row) => ({ ...buildDelete('todos', row, 2), import_id })));
      expect(await client.readRows('todos')).toEqual([todo]);
    });

    test('changes settings but not the e-mail address', async () => {
      const patch = { week_start: 'sun', review_time: '07:30', email: 'other@example.com' };
      await client.push([buildEdit('users', user, patch, 1)]);
      expect(await client.readRows('users')).toEqual([{ ...user, ...patch, email: user.email }]);
    });

    test('is harmless when replayed', async () => {
      const [entry] = rows.diary_entries;
      const ops = [
        buildEdit('diary_entries', entry, { body: 'First' }, 1),
        buildEdit('diary_entries', { ...entry, body: 'First' }, { body: 'Second' }, 2),
        buildDelete('goals', rows.goals[0], 3),
      ];
      await client.push(ops);
      const expected = await pullChanges();
      await client.push(ops);
      expect(new Set(await pullChanges())).toEqual(new Set(expected));
    });

    test('merges edits of different fields from separate requests', async () => {
      await client.push([buildEdit('todos', todo, { title: 'Renamed' }, 2)]);
      await client.push([buildEdit('todos', todo, { done: true }, 1)]);
      expect(await client.readRows('todos')).toMatchObject([{ title: 'Renamed', done: true }]);
    });

    test('clamps a future stamp, so that a later edit wins', async () => {
      await client.push([buildEdit('todos', todo, { title: 'Future' }, 525_600)]);
      nowMinute += 1;
      await client.push([buildEdit('todos', todo, { title: 'Present' }, nowMinute)]);
      expect(await client.readRows('todos')).toMatchObject([{ title: 'Present' }]);
    });

    test('loses no diary text among concurrent requests', async () => {
      const bodies = Array.from({ length: 20 }, (_, index) => `Device ${index}`);
      await Promise.all(
        bodies.map((body) =>
          client.push([buildEdit('diary_entries', rows.diary_entries[0], { body }, 1)]),
        ),
      );
      const [{ body, other_versions }] = await client.readRows('diary_entries');
      expect([body, ...other_versions].sort()).toEqual(bodies.sort());
    });
  });

  describe('deletes', () => {
    test('leave a tombstone without content', async () => {
      await client.push([buildDelete('todos', todo, 1)]);
      expect(await pullChanges()).toEqual([
        { table: 'todos', row_id: todo.id, op: 'delete', payload: { updated_at: getStamp(1) } },
      ]);
    });

    test('deliver a change for every row that they cascade to', async () => {
      await client.push([
        buildDelete('visions', rows.visions[0], 1),
        buildDelete('events', rows.events[0], 1),
      ]);
      expect(summarizeChanges(await pullChanges())).toEqual([
        'delete breaks',
        'delete events',
        'delete events',
        'delete goal_entries',
        'delete goals',
        'delete routine_checks',
        'delete routine_days',
        'delete routines',
        'delete vision_reviews',
        'delete visions',
        'upsert todos',
      ]);
    });

    test('cascade to a goal that is moved to the deleted vision, and to its rows', async () => {
      const vision = buildVision();
      await client.push([buildPut('visions', vision), buildDelete('visions', vision, 1)]);
      await client.push([buildEdit('goals', rows.goals[0], { vision_id: vision.id }, 2)]);
      expect(summarizeChanges(await pullChanges())).toContain('delete routine_checks');
    });

    test('keep a goal that the same batch moves to a new vision', async () => {
      const vision = buildVision();
      await client.push([
        buildPut('visions', vision),
        buildEdit('goals', rows.goals[0], { vision_id: vision.id }, 1),
        buildDelete('visions', rows.visions[0], 2),
      ]);
      expect(await client.readRows('routine_checks')).toEqual(rows.routine_checks);
    });

    test('cascade to a child that arrives later', async () => {
      await client.push([buildDelete('goals', rows.goals[0], 1)]);
      await client.pushRows({ routine_checks: [buildCheck(rows.routines[0], '2027-01-08')] });
      expect(await client.readRows('routine_checks')).toEqual([]);
    });

    test('are replaced by a newer whole row, as when a routine is checked again', async () => {
      const [check] = rows.routine_checks;
      await client.push([buildDelete('routine_checks', check, 1)]);
      await client.push([buildPut('routine_checks', check, 2)]);
      expect(summarizeChanges(await pullChanges())).toEqual(['upsert routine_checks']);
    });
  });

  describe('pull', () => {
    test("returns only the server's time to a device that is up to date", async () => {
      expect((await client.pull(cursor)).data).toEqual({
        changes: [],
        cursor,
        more: false,
        remaining: 0,
        server_time: getStamp(NOW_MINUTE),
      });
    });

    test('delivers the winner again to a device whose edit lost', async () => {
      await client.push([buildEdit('todos', todo, { title: 'Winner' }, 2)]);
      ({ cursor } = await client.pullAll(cursor));
      await client.push([buildEdit('todos', todo, { title: 'Loser' }, 1)]);
      expect(await pullChanges()).toMatchObject([{ payload: { title: 'Winner' } }]);
    });

    test('misses no row while pushes commit concurrently', async () => {
      // Below the limit of 32 requests at once.
      const todos = Array.from({ length: 30 }, () => buildTodo());
      let isPushing = true;
      const pushes = Promise.all(todos.map((row) => client.pushRows({ todos: [row] }))).finally(
        () => (isPushing = false),
      );
      const changes = [];
      while (isPushing) {
        const page = await client.pullAll(cursor);
        changes.push(...page.changes);
        cursor = page.cursor;
      }
      await pushes;
      changes.push(...(await pullChanges()));
      expect(changes.map(({ row_id }) => row_id).sort()).toEqual(todos.map(({ id }) => id).sort());
    });

    test('skips no row from the cursor that a push returns', async () => {
      const { data } = await client.push([buildPut('todos', buildTodo())], INITIAL_CURSOR);
      expect(await client.pullAll(data.cursor)).toEqual(await client.pullAll());
    });
  });

  describe('stamps', () => {
    const resendTodo = (patch, stamps) =>
      client.push([{ ...buildPut('todos', { ...todo, ...patch }, 3), intent: 'resend', stamps }]);

    beforeEach(() => client.push([buildEdit('todos', todo, { title: 'Buy wool' }, 2)]));

    test('are pulled only with an edited row', async () => {
      const { changes } = await client.pullAll();
      expect(changes.flatMap(({ stamps }) => stamps ?? [])).toEqual([
        { stamp: todo.updated_at, field_stamps: { title: getStamp(2) } },
      ]);
    });

    test('limit a resent copy to the fields that it wrote later', async () => {
      const stamps = { stamp: todo.updated_at, field_stamps: { priority: getStamp(3) } };
      await resendTodo({ priority: 'high' }, stamps);
      const expected = { title: 'Buy wool', priority: 'high' };
      expect(await client.readRows('todos')).toMatchObject([expected]);
    });

    test('from the future do not block a later edit', async () => {
      await resendTodo({ priority: 'high' }, { stamp: getStamp(10 * NOW_MINUTE) });
      await client.push([buildEdit('todos', todo, { priority: 'low' }, 4)]);
      expect(await client.readRows('todos')).toMatchObject([{ priority: 'low' }]);
    });

    test('that are malformed do not lose their copy', async () => {
      await resendTodo({ priority: 'high' }, { stamp: 'yesterday' });
      expect(await client.readRows('todos')).toMatchObject([{ priority: 'high' }]);
    });
  });

  describe('a cursor from another history', () => {
    const expected = { status: 409, data: { error: { code: 'cursor_ahead' } } };

    test('is refused by pull', async () => {
      const other = await signUpUser(server);
      await other.client.pushRows(buildLinkedRows(other.user.id));
      expect(await other.client.pull(cursor)).toMatchObject(expected);
    });

    test('is refused by push, which applies nothing', async () => {
      const other = await signUpUser(server);
      const response = await other.client.push([buildPut('todos', buildTodo())], cursor);
      expect(response).toMatchObject(expected);
      expect(await other.client.readRows('todos')).toEqual([]);
    });
  });
});
