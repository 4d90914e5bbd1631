import { act, screen } from '@testing-library/react-native';

import { selectEditorDrafts } from '@/db/selectors/session';
import { updateRow } from '@domain/records/mutations';

import { answerDialog, fillField, pressButton, pressRole } from './support/actions';
import { advanceTime, suspendAppUntil } from './support/phone';
import { appStateModule } from './support/platformModules';
import { renderApp, TODAY } from './support/renderApp';

async function addTodo(text) {
  await fillField('New to-do', text);
  await pressButton('Save to-do');
}

test('quick add saves a typed time range, list and priority', async () => {
  const app = await renderApp({ path: '/todos' });
  await addTodo('Draft pitch tomorrow 2-4pm #work p1');

  const [list] = app.listRows('todo_lists');
  expect(app.listRows('todos')).toMatchObject([
    {
      title: 'Draft pitch',
      due_time: '14:00',
      duration_min: 120,
      list_id: list.id,
      priority: 'high',
    },
  ]);
});

test('the chip of pasted lines counts lists, not lines', async () => {
  await renderApp({ path: '/todos' });
  await fillField('New to-do', 'Milk #shopping\nRice #Shopping\nPitch #work');

  expect(await screen.findByText('2 lists')).toBeTruthy();
});

describe('at midnight', () => {
  const AFTER_MIDNIGHT = '2027-01-08T00:01';

  test('quick add keeps a chosen priority', async () => {
    const app = await renderApp({ path: '/todos' });
    await pressButton('Priority: None');
    await pressRole('radio', 'High');
    await suspendAppUntil(AFTER_MIDNIGHT);
    await addTodo('Call Sam');

    expect(app.listRows('todos')).toMatchObject([{ priority: 'high', due_date: '2027-01-08' }]);
  });

  test('quick add discards a chosen date that has passed', async () => {
    const app = await renderApp({ path: '/todos?view=anytime' });
    await pressButton('Due date: No date');
    await pressButton('Today');
    await suspendAppUntil(AFTER_MIDNIGHT);
    await addTodo('Call Sam');

    expect(app.listRows('todos')).toMatchObject([{ due_date: null }]);
  });

  test('an event whose typed time had passed stays on the next day', async () => {
    const app = await renderApp();
    await pressButton('Add to your day');
    await pressButton('Event');
    await fillField('New event', 'Swim 6am');
    await suspendAppUntil(AFTER_MIDNIGHT);
    await pressButton('Save event');

    expect(app.listRows('events')).toMatchObject([{ date: '2027-01-08', start_time: '06:00' }]);
  });

  test('a diary line keeps the day on which it was begun', async () => {
    const app = await renderApp();
    await pressButton('Add to your day');
    await pressButton('Diary line');
    await fillField('Diary line', 'A long day.');
    await suspendAppUntil(AFTER_MIDNIGHT);
    await pressButton('Add to diary');

    expect(app.listRows('diary_entries')).toMatchObject([{ date: TODAY, body: 'A long day.' }]);
  });
});

test('reopening a round keeps a changed next round, and the toast says so', async () => {
  const app = await renderApp({ path: '/todos' });
  await addTodo('Stretch every day');
  await pressRole('checkbox', 'Stretch');
  await advanceTime(2000);
  const nextRound = app.listRows('todos').find((todo) => !todo.done);
  await app.commit([updateRow('todos', nextRound.id, { priority: 'high' })]);

  await pressRole('checkbox', 'Stretch');

  expect(await screen.findByText(/The next one has changed, so it stays/)).toBeTruthy();
  expect(app.listRows('todos')).toMatchObject([{ done: false }, { done: false }]);
});

describe('unsent text', () => {
  const TYPING_PAUSE_MS = 1000;
  let app;

  const listDrafts = () => selectEditorDrafts(app.runtime.store.getState());

  async function closeAndReopenApp() {
    await act(async () => appStateModule.changeState('background'));
    await app.restart('/todos');
    await act(async () => appStateModule.changeState('active'));
  }

  beforeEach(async () => {
    app = await renderApp({ path: '/todos' });
    await fillField('New to-do', 'Call Sam');
  });

  test('returns after a restart', async () => {
    await closeAndReopenApp();

    expect(await screen.findByLabelText('New to-do')).toHaveTextContent('Call Sam');
  });

  test('returns after a second restart', async () => {
    await closeAndReopenApp();
    await closeAndReopenApp();

    expect(await screen.findByLabelText('New to-do')).toHaveTextContent('Call Sam');
  });

  test('is not stored while the user types', () => {
    expect(listDrafts()).toEqual([]);
  });

  test('is stored at once when the app leaves the foreground', async () => {
    await act(async () => appStateModule.changeState('background'));

    expect(listDrafts()).toMatchObject([{ changedValues: { body: 'Call Sam' } }]);
  });

  test('is one draft however often it changes', async () => {
    await advanceTime(TYPING_PAUSE_MS);
    await fillField('New to-do', 'Call Sam today');
    await advanceTime(TYPING_PAUSE_MS);

    expect(listDrafts()).toMatchObject([{ changedValues: { body: 'Call Sam today' } }]);
  });

  test('is removed as its to-do is saved', async () => {
    await advanceTime(TYPING_PAUSE_MS);
    await pressButton('Save to-do');

    expect(listDrafts()).toEqual([]);
  });

  test('is removed when the user discards it', async () => {
    await advanceTime(TYPING_PAUSE_MS);
    await pressButton('Back');
    await answerDialog('Discard');

    expect(listDrafts()).toEqual([]);
  });

  test('is not stored after a sign-out', async () => {
    await act(() => app.runtime.session.signOut());
    await advanceTime(TYPING_PAUSE_MS);

    expect(app.runtime.store.getState().sync.editorDrafts).toEqual([]);
  });
});
