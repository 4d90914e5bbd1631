import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { ListCell } from '@/shared/components/ScreenList';
import { LINGER_DURATION_MS } from '@/shared/lingeringRows';

import {
  answerDialog,
  dragElement,
  fillField,
  openPath,
  pressButton,
  pressRole,
  pressTab,
} from './support/actions';
import { advanceTime, pressAndroidBack, suspendAppUntil, testOnAndroid } from './support/phone';
import { LIST_ROW_HEIGHT } from './support/platformModules';
import { renderApp, TODAY } from './support/renderApp';
import { buildWeekly } from '../support/routineLogs';
import { buildRoutineRows } from '../support/routineRows';
import { buildTodo, buildVision } from '../support/rows';

const TITLES = ['Book a physio', 'Call Sam', 'Pay the rent'];

/** Renders `path` with three to-dos that are due today. */
function renderTodos(path) {
  const todos = TITLES.map((title, index) =>
    buildTodo({
      title,
      due_date: TODAY,
      sort_key: `a${index}`,
      created_at: `2027-01-0${index + 1}T00:00:00.000Z`,
    }),
  );
  return renderApp({ rows: { todos }, path });
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function getCellIndex(element) {
  if (!element) return 0;
  return element.type === ListCell ? element.props.index : getCellIndex(element.parent);
}

/** From top to bottom. */
function listTodoCheckboxes() {
  return screen
    .getAllByRole('checkbox', { name: new RegExp(TITLES.join('|')) })
    .sort((left, right) => getCellIndex(left) - getCellIndex(right));
}

function listCheckboxLabels() {
  return listTodoCheckboxes().map(({ props }) => props.accessibilityLabel);
}

function listDoneTitles(app) {
  return app
    .listRows('todos')
    .filter(({ done }) => done)
    .map(({ title }) => title);
}

describe('a tick', () => {
  test('is written before any timer has run', async () => {
    const app = await renderTodos('/');
    await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: 'Call Sam' })));

    expect(listDoneTitles(app)).toEqual(['Call Sam']);
  });

  test.each(['/', '/todos', '/agenda'])(
    'leaves its row in place for a moment at %s',
    async (path) => {
      await renderTodos(path);
      await pressRole('checkbox', 'Book a physio');

      expect(listCheckboxLabels()).toEqual(TITLES);
      expect(screen.getByRole('checkbox', { name: 'Book a physio' })).toBeChecked();
      await advanceTime(LINGER_DURATION_MS);
      expect(listCheckboxLabels()[0]).toBe('Call Sam');
    },
  );

  test('extends the time for which earlier rows linger', async () => {
    await renderTodos('/todos');
    for (const title of ['Book a physio', 'Call Sam']) {
      await pressRole('checkbox', title);
      await advanceTime(0.6 * LINGER_DURATION_MS);
    }

    expect(listCheckboxLabels()).toEqual(TITLES);
  });

  test('is undone by the second tap of a slow double tap', async () => {
    const app = await renderTodos('/todos');
    await userEvent.press(listTodoCheckboxes()[0]);
    await advanceTime(700);
    await userEvent.press(listTodoCheckboxes()[0]);

    expect(listDoneTitles(app)).toEqual([]);
  });

  test('that meets a quota moves the routine only after the taps have stopped', async () => {
    await renderApp({ rows: buildRoutineRows([buildWeekly(1)]) });
    await pressRole('checkbox', 'Easy run');

    expect(screen.getByLabelText('Due routines')).toHaveTextContent(/1\/1 this week/);
    await advanceTime(LINGER_DURATION_MS);
    expect(screen.getByLabelText('Done this week')).toHaveTextContent(/Easy run/);
  });
});

describe('a swipe on a row', () => {
  test('to the right completes the to-do', async () => {
    const app = await renderTodos('/todos');
    await dragElement(screen.getByText('Call Sam'), { x: 120 });

    expect(listDoneTitles(app)).toEqual(['Call Sam']);
  });

  test('to the left reveals Delete', async () => {
    await renderTodos('/todos');
    await dragElement(screen.getByText('Call Sam'), { x: -120 });
    await pressButton('Delete');

    expect(listCheckboxLabels()).toEqual(['Book a physio', 'Pay the rent']);
  });

  test.each([
    ['is short', { x: 30 }],
    ['the system cancels', { x: 120, isCancelled: true }],
  ])('that %s changes nothing', async (_name, drag) => {
    const app = await renderTodos('/todos');
    await dragElement(screen.getByText('Call Sam'), drag);

    expect(listDoneTitles(app)).toEqual([]);
  });
});

describe('a drag of a row’s handle', () => {
  async function dragFirstRow(options) {
    const app = await renderTodos('/todos');
    await pressButton(/^Sort/);
    await pressRole('radio', /^My order/);
    await dragElement(screen.getByLabelText('Actions for Book a physio'), {
      y: LIST_ROW_HEIGHT,
      ...options,
    });
    return app;
  }

  test('stores the new order', async () => {
    const app = await dragFirstRow();
    await app.restart('/todos');

    expect(listCheckboxLabels()).toEqual(['Call Sam', 'Book a physio', 'Pay the rent']);
  });

  test('that the system cancels restores the order', async () => {
    await dragFirstRow({ isCancelled: true });

    expect(listCheckboxLabels()).toEqual(TITLES);
  });
});

describe('a swipe on the days', () => {
  test.each([
    [-120, 'February'],
    [120, 'December'],
    [-30, 'January'],
  ])('by %d points shows %s', async (x, month) => {
    await renderApp({ path: '/calendar' });
    await dragElement(screen.getByRole('radio', { name: /15 January/ }), { x });

    expect(screen.getByRole('radio', { name: /\b15\b/ })).toHaveAccessibleName(month, {
      exact: false,
    });
  });

  test('turns Today’s week', async () => {
    await renderApp();
    await dragElement(screen.getByLabelText('Day of the week'), { x: -120 });

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/14 January/);
  });
});

describe('Android’s Back', () => {
  testOnAndroid('closes a sheet and stays on the screen', async () => {
    await renderTodos('/todos');
    await pressButton(/^Sort/);
    await pressAndroidBack();

    expect(screen.queryByText('My order')).not.toBeOnTheScreen();
    expect(screen).toHavePathname('/todos');
  });

  testOnAndroid('asks before it discards a sheet’s text', async () => {
    await renderApp();
    await pressButton('Add to-do');
    await fillField('New to-do', 'Call Sam');
    await pressAndroidBack();
    await answerDialog('Discard');

    expect(screen.queryByLabelText('New to-do')).not.toBeOnTheScreen();
  });

  testOnAndroid('cancels an editor’s discard dialog and keeps the text', async () => {
    await renderApp();
    await openPath('/todos/new');
    await fillField('Title', 'Call Sam');
    await pressAndroidBack();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    await pressAndroidBack();
    await advanceTime(1000);

    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call Sam');
  });

  testOnAndroid('ends a selection before it leaves the list', async () => {
    await renderTodos('/');
    await openPath('/todos');
    await userEvent.longPress(screen.getByText('Call Sam'));
    await pressAndroidBack();
    expect(screen).toHavePathname('/todos');
    await pressAndroidBack();

    expect(screen).toHavePathname('/');
  });

  testOnAndroid('returns to the previous tab', async () => {
    await renderApp();
    await pressTab('Plan');
    await pressTab('Info');
    await pressAndroidBack();

    expect(screen).toHavePathname('/plan');
  });
});

describe('midnight', () => {
  const options = { rows: buildRoutineRows([{ checks: [TODAY] }]), now: `${TODAY}T23:59:50` };

  test('a check after a return from the background is for the new day', async () => {
    const app = await renderApp(options);
    await suspendAppUntil('2027-01-08T07:00');
    await pressRole('checkbox', 'Easy run');

    const dates = app.listRows('routine_checks').map(({ date }) => date);
    expect(dates.sort()).toEqual([TODAY, '2027-01-08']);
  });

  test('Today has moved on when it was frozen behind another tab', async () => {
    await renderApp(options);
    await pressTab('Plan');
    await advanceTime(11_000);
    await pressTab('Today');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/8 January/);
    expect(screen.getByRole('checkbox', { name: 'Easy run' })).not.toBeChecked();
  });
});

describe('a double tap on Save', () => {
  /** Both presses reach the same render, as they do while the JavaScript thread is busy. */
  async function doubleTapButton(name) {
    const button = screen.getByRole('button', { name });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
  }

  test.each([
    ['routines', 'Save routine'],
    ['events', 'Save event'],
    ['todos', 'Save to-do'],
  ])('adds one row to %s and goes back one screen', async (table, buttonName) => {
    const app = await renderApp({ rows: buildRoutineRows([]) });
    await openPath('/about');
    await openPath(`/${table}/new`);
    await fillField('Title', 'Only once');
    await doubleTapButton(buttonName);

    expect(app.listRows(table).filter(({ title }) => title === 'Only once')).toHaveLength(1);
    expect(screen).toHavePathname('/about');
  });

  test('adds one goal', async () => {
    const app = await renderApp({ rows: { visions: [buildVision()] }, path: '/goals/new' });
    await fillField('Title', 'Only once');
    await doubleTapButton('Save goal');

    expect(app.listRows('goals')).toHaveLength(1);
  });

  test('adds one vision from its sheet', async () => {
    const app = await renderApp({ path: '/plan' });
    await pressButton('Write your first vision');
    await fillField('Title', 'Only once');
    await doubleTapButton('Save vision');

    expect(app.listRows('visions')).toHaveLength(1);
  });

  test('adds one to-do from quick add', async () => {
    const app = await renderApp({ path: '/todos' });
    await fillField('New to-do', 'Only once');
    await doubleTapButton('Save to-do');

    expect(app.listRows('todos')).toHaveLength(1);
  });
});
