import { deleteRow, putRow, updateRow } from '@domain/records/mutations';
import { MAX_PUSH_OPS } from '@domain/sync/protocol';

import { createClock, DeviceGroup } from './DeviceGroup';
import { buildCalendarText, buildVevent } from '../support/calendarFiles';
import { ImportAccount } from '../support/ImportAccount';
import { buildGoal, buildTodo, buildVision } from '../support/rows';
import { startTestServer } from '../support/server';

jest.mock('@node-rs/argon2', () => jest.requireActual('../support/plainPasswords'));

const clock = createClock();
let server, group, phone, tablet;

/** Imports and undoes on `device`, a second after the last step. */
function getImporter(device = phone) {
  clock.nowMs += 1000;
  return group.createImporter(device);
}

const findByTitle = (table, title) => tablet.listRows(table).find((row) => row.title === title);

function editOnTablet(table, title, patch) {
  group.commit(tablet, updateRow(table, findByTitle(table, title).id, patch));
}

beforeAll(async () => {
  server = await startTestServer({ clock: clock.getEpochMs });
});
afterAll(() => server.close());

beforeEach(async () => {
  group = await DeviceGroup.start(server.url, clock, 2);
  [phone, tablet] = group.devices;
});
afterEach(() => expect(group.listRejectedOps()).toEqual([]));

describe.each([
  ['the undoing device', [0, 1]],
  ['the editing device', [1, 0]],
])('when %s reconnects first', (_name, order) => {
  async function importFile(file, options) {
    const { importId } = getImporter().importFile(file, options);
    await group.reconnect(order);
    return importId;
  }

  async function undoImports(...importIds) {
    for (const importId of importIds) getImporter().undoImport(importId);
    await group.reconnect(order);
  }

  describe('the Undo of an import with lists', () => {
    const FILE = 'Title,List\nInvoice,Work\nPitch,Work\nMilk,Shopping';
    let importId, list;

    beforeEach(async () => {
      importId = await importFile(FILE);
      list = findByTitle('todo_lists', 'Work');
    });

    test('keeps a to-do with an offline edit in its list', async () => {
      editOnTablet('todos', 'Invoice', { note: 'By Friday' });
      await undoImports(importId);

      expect(phone.listRows('todos')).toMatchObject([{ note: 'By Friday', list_id: list.id }]);
    });

    test('keeps no other list', async () => {
      editOnTablet('todos', 'Invoice', { note: 'By Friday' });
      await undoImports(importId);

      expect(phone.listRows('todo_lists')).toMatchObject([{ title: 'Work', color: list.color }]);
    });

    test('keeps the list of a to-do that was added offline', async () => {
      group.commit(tablet, putRow('todos', buildTodo({ list_id: list.id })));
      await undoImports(importId);

      expect(phone.listRows('todos')).toMatchObject([{ list_id: list.id }]);
    });

    test('removes a list that the edited to-do has left', async () => {
      editOnTablet('todos', 'Invoice', { list_id: null });
      await undoImports(importId);

      expect(phone.listRows('todo_lists')).toEqual([]);
    });

    test('removes the list of an edited to-do that a user deleted later', async () => {
      editOnTablet('todos', 'Invoice', { note: 'By Friday' });
      group.commit(phone, deleteRow('todos', findByTitle('todos', 'Invoice').id));
      await undoImports(importId);

      expect(phone.listRows('todo_lists')).toEqual([]);
    });

    test('does not bring back a list that a user deleted', async () => {
      group.commit(phone, deleteRow('todo_lists', list.id));
      editOnTablet('todos', 'Invoice', { note: 'By Friday' });
      await undoImports(importId);

      expect(phone.listRows('todo_lists')).toEqual([]);
    });

    test('lets the next import use the list that stayed', async () => {
      editOnTablet('todos', 'Invoice', { note: 'By Friday' });
      await undoImports(importId);
      await importFile(FILE);

      expect(findByTitle('todos', 'Pitch').list_id).toBe(list.id);
    });
  });

  test('the Undo of a restore keeps a to-do with an offline edit under its goal', async () => {
    const vision = buildVision();
    const goal = buildGoal({ vision_id: vision.id });
    const todo = buildTodo({ goal_id: goal.id });
    const source = new ImportAccount().addRows({ visions: [vision], goals: [goal], todos: [todo] });
    const importId = await importFile(source.exportFile('backup'));
    editOnTablet('todos', todo.title, { note: 'By Friday' });
    await undoImports(importId);

    expect(phone.listRows('todos')).toMatchObject([{ goal_id: goal.id }]);
  });

  describe('an Undo that takes several pushes, with nothing edited', () => {
    test('removes its lists', async () => {
      const lines = Array.from({ length: MAX_PUSH_OPS }, (_, index) => `T${index},L${index % 3}`);
      await undoImports(await importFile(['Title,List', ...lines].join('\n')));

      expect(phone.listRows('todo_lists')).toEqual([]);
    });

    test('removes its goals', async () => {
      const vision = buildVision();
      const goal = buildGoal({ vision_id: vision.id });
      const todos = Array.from({ length: MAX_PUSH_OPS }, () => buildTodo({ goal_id: goal.id }));
      const source = new ImportAccount().addRows({ visions: [vision], goals: [goal], todos });
      await undoImports(await importFile(source.exportFile('backup')));

      expect(phone.listRows('goals')).toEqual([]);
    });
  });

  describe('a second import of an event', () => {
    const buildFile = (...lines) =>
      buildCalendarText(buildVevent('SUMMARY:Pottery', 'DTSTART;VALUE=DATE:20270301', ...lines));

    beforeEach(() => importFile(buildFile()));

    test("wins a field over another device's older import", async () => {
      getImporter(tablet).importFile(buildFile('LOCATION:Studio'));
      await importFile(buildFile('LOCATION:Hall'));

      expect(phone.listRows('events')).toMatchObject([{ location: 'Hall' }]);
    });

    test('wins a field over an older import that another device has undone', async () => {
      const { importId } = getImporter(tablet).importFile(buildFile('LOCATION:Studio'));
      getImporter(tablet).undoImport(importId);
      await importFile(buildFile('LOCATION:Hall'));

      expect(phone.listRows('events')).toMatchObject([{ location: 'Hall' }]);
    });

    test('wins a field over an older offline edit', async () => {
      editOnTablet('events', 'Pottery', { location: 'Studio' });
      await importFile(buildFile('LOCATION:Hall'));

      expect(phone.listRows('events')).toMatchObject([{ location: 'Hall' }]);
    });

    test('leaves an offline edit of another field', async () => {
      editOnTablet('events', 'Pottery', { note: 'Apron' });
      await importFile(buildFile('LOCATION:Hall'));

      expect(phone.listRows('events')).toMatchObject([{ note: 'Apron', location: 'Hall' }]);
    });
  });
});
