import { screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { getDayOfMonth } from '@domain/dates/localDate';

import { answerDialog, dragElement, pressButton, pressRole } from './support/actions';
import { renderApp } from './support/renderApp';
import { buildEvent, buildGoal, buildRoutine, buildTodo, buildVision } from '../support/rows';

const TODAY = '2027-01-07';
const TARGET_HEIGHT = 20;
const WINDOW_RECT = { left: 0, right: 390, top: 0, bottom: 844 };

/** The test renderer has no layout, so January's drop targets are stacked by day of the month. */
function getViewRect() {
  const date = this.props.testID?.match(/^drop-target-(2027-01-\d\d)$/)?.[1];
  const top = date ? getDayOfMonth(date) * TARGET_HEIGHT : 0;
  return { ...WINDOW_RECT, top, bottom: top + TARGET_HEIGHT };
}

async function dragToDay(title, dayOfMonth, options = {}) {
  const [element] = await screen.findAllByText(title);
  await dragElement(element, {
    x: 100,
    y: dayOfMonth * TARGET_HEIGHT,
    isLongPress: true,
    ...options,
  });
}

function buildRoutineRows() {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  const routine = buildRoutine({ goal_id: goal.id, freq_type: 'weekly_n', freq_count: 2 });
  return { visions: [vision], goals: [goal], routines: [routine] };
}

function listPlannedDates(app) {
  return app
    .listRows('routine_days')
    .flatMap(({ planned, date }) => (planned ? date : []))
    .sort();
}

beforeEach(() => {
  View.prototype.getBoundingClientRect = getViewRect;
  ScrollView.prototype.getNativeScrollRef = () => ({ getBoundingClientRect: () => WINDOW_RECT });
});

describe('the month', () => {
  test('a to-do moves to the day on which it is dropped', async () => {
    const rows = { todos: [buildTodo({ title: 'Pack', due_date: TODAY })] };
    const app = await renderApp({ rows, path: '/calendar' });

    await dragToDay('Pack', 18);

    expect(app.listRows('todos')).toMatchObject([{ due_date: '2027-01-18' }]);
  });

  test('a drag that the system cancels moves nothing', async () => {
    const app = await renderApp({ rows: { events: [buildEvent()] }, path: '/calendar' });

    await dragToDay('Physio appointment', 18, { isCancelled: true });

    expect(app.listRows('events')).toMatchObject([{ date: TODAY }]);
    expect(screen.queryByTestId('drag-preview', { includeHiddenElements: true })).toBeNull();
  });

  test('a series that is dropped in Full moves with the chosen scope', async () => {
    const rows = { events: [buildEvent({ title: 'Choir', rrule: 'FREQ=WEEKLY' })] };
    const app = await renderApp({ rows, path: '/calendar?view=full' });

    await dragToDay('Choir', 8);
    await answerDialog('All events');

    expect(app.listRows('events')).toMatchObject([{ date: '2027-01-08' }]);
  });
});

describe('the week', () => {
  const path = '/calendar?view=week&date=2027-01-11';

  test('a session is placed by a drag from the tray', async () => {
    const app = await renderApp({ rows: buildRoutineRows(), path });

    await dragToDay('Easy run × 2', 13);

    expect(listPlannedDates(app)).toEqual(['2027-01-13']);
  });

  test('a routine stays selected until its last session is placed', async () => {
    const app = await renderApp({ rows: buildRoutineRows(), path });

    await pressRole('checkbox', 'Place Easy run × 2');
    await pressButton(/^Place on Tuesday/);
    await pressButton(/^Place on Friday/);

    expect(listPlannedDates(app)).toEqual(['2027-01-12', '2027-01-15']);
    expect(screen.queryByRole('button', { name: /^Place on/ })).toBeNull();
  });
});
