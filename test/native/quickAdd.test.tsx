import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { editorDraftRemoved } from '@/db/replica/actions';
import { selectEditorDrafts } from '@/db/selectors/session';
import { updateRow } from '@domain/records/mutations';

import { answerDialog, fillField, openPath, pressButton, pressRole } from './support/actions';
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

  const changeAppState = (state) => act(async () => appStateModule.changeState(state));

  async function closeAndReopenApp(path = '/todos') {
    await changeAppState('background');
    await app.restart(path);
    await changeAppState('active');
  }

  describe('on the to-do list', () => {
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
      await changeAppState('background');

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

    test('leads to its own screen although another covers it', async () => {
      await openPath('/agenda');
      await changeAppState('background');

      expect(listDrafts()).toMatchObject([{ href: { pathname: '/(app)/todos' } }]);
    });

    test('stays dismissed when the app leaves the foreground', async () => {
      await advanceTime(TYPING_PAUSE_MS);
      await act(async () => app.runtime.store.dispatch(editorDraftRemoved(listDrafts()[0].id)));
      await changeAppState('background');

      expect(listDrafts()).toEqual([]);
    });

    test('does not fill a second list that opens over the first', async () => {
      await advanceTime(TYPING_PAUSE_MS);
      await act(async () => router.push('/todos?view=all'));

      expect(screen.getByLabelText('New to-do')).not.toHaveTextContent('Call Sam');
    });

    test('is one draft when it changes after a restart', async () => {
      await closeAndReopenApp();
      await fillField('New to-do', 'Call Sam today');
      await advanceTime(TYPING_PAUSE_MS);

      expect(listDrafts()).toMatchObject([{ changedValues: { body: 'Call Sam today' } }]);
    });
  });

  describe('in a sheet', () => {
    async function openSheet(menuItem) {
      await pressButton('Add to your day');
      await pressButton(menuItem);
    }

    beforeEach(async () => {
      app = await renderApp();
    });

    test.each([
      ['Diary line', 'Diary line', 'Add to diary'],
      ['Event', 'New event', 'Save event'],
    ])('is removed by a save in the background: %s', async (menuItem, fieldLabel, buttonLabel) => {
      await openSheet(menuItem);
      await fillField(fieldLabel, 'Frost on the path');
      await changeAppState('background');
      await pressButton(buttonLabel);
      await advanceTime(TYPING_PAUSE_MS);

      expect(listDrafts()).toEqual([]);
    });

    describe('for a diary line, after a restart on the next day,', () => {
      beforeEach(async () => {
        await openSheet('Diary line');
        await fillField('Diary line', 'A long day.');
        await suspendAppUntil('2027-01-08T08:00');
        await closeAndReopenApp('/');
      });

      test("does not fill that day's sheet", async () => {
        await openSheet('Diary line');

        expect(await screen.findByLabelText('Diary line')).toHaveDisplayValue('');
      });

      test('leads from the Sync page to its own day', async () => {
        await openPath('/sync');
        await pressButton('Go there');
        await openSheet('Diary line');
        await pressButton('Add to diary');

        expect(app.listRows('diary_entries')).toMatchObject([{ date: TODAY, body: 'A long day.' }]);
      });
    });
  });

  test('of the week review is removed by a save in the background', async () => {
    app = await renderApp({ path: '/week-in-review' });
    await fillField(/^A line for today/, 'A steady week.');
    await changeAppState('background');
    await pressButton(/^Finish and plan/);

    expect(listDrafts()).toEqual([]);
  });
});
