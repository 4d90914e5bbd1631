import fc from 'fast-check';

import { editorDraftRemoved, editorDraftSaved } from '@/db/replica/actions';
import { selectSessionStatus } from '@/db/selectors/sync';
import { settingsChanged } from '@/db/settingsSlice';
import { deleteRow, putRow, updateRow } from '@domain/records/mutations';

import { signUpUser } from '../../test/support/ApiClient';
import { compactLog, createSilentCoordinator } from '../../test/support/deviceStorage';
import { buildGoal, buildTodo, buildTodoList, buildVision } from '../../test/support/rows';
import { startMemoryServer } from '../../test/support/server';
import { TestDevice } from '../../test/support/TestDevice';

let server, user, firstTab, secondTab;

async function flushTabs() {
  for (const tab of [firstTab, secondTab, firstTab]) await tab.runtime.flushStorage();
}

beforeAll(async () => {
  server = await startMemoryServer();
});

afterAll(() => server.close());

beforeEach(async () => {
  user = await signUpUser(server);
  const tabCoordinator = createSilentCoordinator();
  firstTab = await TestDevice.start(server.url, { tabCoordinator });
  await firstTab.signIn({ email: user.email, password: user.password });
  const { storage, tokenStore } = firstTab;
  secondTab = await TestDevice.start(server.url, { storage, tabCoordinator, tokenStore });
});

test('rows that two tabs add to one bucket are both stored, with their ops', async () => {
  firstTab.commit([putRow('todos', buildTodo())]);
  secondTab.commit([putRow('todos', buildTodo())]);

  await flushTabs();
  await firstTab.killAndRestart();

  expect(firstTab.listRows('todos')).toHaveLength(2);
  expect(firstTab.listUnsentOps()).toHaveLength(2);
});

test('edits that two tabs make to one row merge, although one moves it to another bucket', async () => {
  const todo = buildTodo();
  firstTab.commit([putRow('todos', todo)]);
  await flushTabs();
  firstTab.commit([
    updateRow('todos', todo.id, { done: true, done_at: '2027-01-08T12:00:00.000Z' }),
  ]);
  secondTab.commit([updateRow('todos', todo.id, { title: 'Renamed' })]);

  await flushTabs();

  expect(firstTab.listRows('todos')).toMatchObject([{ title: 'Renamed', done: true }]);
});

test('the Undo of a delete keeps its restored link when it is replayed on the other tab’s save', async () => {
  const list = buildTodoList();
  const todo = buildTodo({ list_id: list.id });
  firstTab.commit([putRow('todo_lists', list), putRow('todos', todo)]);
  await flushTabs();
  firstTab.commit([putRow('visions', buildVision())]);
  secondTab.commit(secondTab.commit([deleteRow('todo_lists', list.id)]));

  await flushTabs();

  expect(secondTab.getRow('todos', todo.id).list_id).toBe(list.id);
});

test('a delete cascades to a child that the other tab has just stored', async () => {
  const vision = buildVision();
  firstTab.commit([putRow('visions', vision)]);
  await flushTabs();
  firstTab.commit([putRow('goals', buildGoal({ vision_id: vision.id }))]);
  secondTab.commit([deleteRow('visions', vision.id)]);

  await flushTabs();

  expect(firstTab.listRows('goals')).toEqual([]);
});

describe('while the other tab saves', () => {
  function saveDraft(tab, id) {
    const { userId } = tab.getState().sync.account;
    tab.runtime.store.dispatch(editorDraftSaved({ id, userId, changedValues: { body: id } }));
  }

  test('a new draft is stored', async () => {
    saveDraft(firstTab, 'first');
    saveDraft(secondTab, 'second');

    await flushTabs();

    expect(firstTab.getState().sync.editorDrafts).toMatchObject([
      { id: 'first' },
      { id: 'second' },
    ]);
  });

  test('a removed draft stays removed', async () => {
    saveDraft(secondTab, 'second');
    await flushTabs();
    firstTab.commit([putRow('todos', buildTodo())]);
    secondTab.runtime.store.dispatch(editorDraftRemoved('second'));

    await flushTabs();

    expect(firstTab.getState().sync.editorDrafts).toEqual([]);
  });
});

test('an unsaved change survives the other tab’s compaction', async () => {
  firstTab.commit([putRow('todos', buildTodo())]);
  await flushTabs();
  await compactLog(firstTab);
  secondTab.commit([putRow('todos', buildTodo())]);

  await flushTabs();
  await firstTab.killAndRestart();

  expect(firstTab.listRows('todos')).toHaveLength(2);
  expect(firstTab.listUnsentOps()).toHaveLength(2);
});

test('a setting follows to the other tab', async () => {
  firstTab.runtime.store.dispatch(settingsChanged({ themePreference: 'light' }));

  await flushTabs();

  expect(secondTab.getState().settings.themePreference).toBe('light');
});

test('adopting the other tab’s work causes no further write', async () => {
  firstTab.commit([putRow('todos', buildTodo())]);
  await firstTab.runtime.flushStorage();
  firstTab.storage.beforeChange = jest.fn();

  await flushTabs();

  expect(firstTab.storage.beforeChange).not.toHaveBeenCalled();
});

test('signing out signs the other tab out, which stores nothing more of the account', async () => {
  await firstTab.runtime.session.signOut();
  secondTab.commit([putRow('todos', buildTodo())]);

  await flushTabs();

  expect(selectSessionStatus(secondTab.getState())).toBe('signedOut');
  expect(firstTab.storage.findKeys(user.email)).toEqual([]);
});

test('no interleaving of commits, saves and syncs loses a row', async () => {
  const expectedIds = [];
  const actions = {
    add(tab) {
      const todo = buildTodo();
      expectedIds.push(todo.id);
      tab.commit([putRow('todos', todo)]);
    },
    async addElsewhere() {
      const todo = buildTodo();
      expectedIds.push(todo.id);
      await user.client.pushRows({ todos: [todo] });
    },
    save: (tab) => tab.runtime.flushStorage(),
    sync: (tab) => tab.sync(),
    startSync: (tab) => void tab.sync(),
  };
  const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(1)));

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const tabs = [firstTab, secondTab];
    for (const [name, tabIndex] of steps) await actions[name](tabs[tabIndex]);
    await flushTabs();
    for (const tab of tabs) await tab.sync();
    await flushTabs();

    for (const tab of tabs) {
      expect(tab.listRows('todos').map(({ id }) => id)).toEqual(expectedIds.sort());
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 40, endOnFailure: true });
});
