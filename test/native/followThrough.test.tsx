import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressRole } from './support/actions';
import { suspendAppUntil } from './support/phone';
import { renderApp, TODAY } from './support/renderApp';
import { buildRoutineRows } from '../support/routineRows';
import { buildDiaryEntry, buildTodo } from '../support/rows';

test('an absence becomes a break', async () => {
  const app = await renderApp({ rows: buildRoutineRows([{ checks: ['2027-01-01'] }]) });
  await pressButton(/Pick up from here/);
  await pressButton('Start again today');
  expect(app.listRows('breaks')).toMatchObject([
    { start_date: '2027-01-02', end_date: '2027-01-06' },
  ]);
});

test('Welcome back says that late repeating to-dos move to today', async () => {
  const todos = ['Water the plants', 'Feed the fish'].map((title) =>
    buildTodo({ title, due_date: '2027-01-03', rrule: 'FREQ=DAILY' }),
  );
  await renderApp({ rows: { ...buildRoutineRows([{ checks: ['2027-01-01'] }]), todos } });
  await pressButton(/Pick up from here/);
  expect(screen.getByText('Move them to today')).toBeOnTheScreen();
});

test('a dismissed slip stays hidden after a restart', async () => {
  const rows = buildRoutineRows([{}, { title: 'Stretch', checks: ['2027-01-03', '2027-01-06'] }]);
  const app = await renderApp({ rows });
  await screen.findByText('“Easy run” is ready when you are');
  await pressButton('Not now');
  await app.restart();
  expect(screen.queryByText('Not now')).toBeNull();
});

test('the week review adds its line to the diary', async () => {
  const app = await renderApp({ rows: buildRoutineRows([{}]), path: '/week-in-review' });
  await fillField('A line for today’s diary (optional)', 'A wet week.');
  await pressButton('Finish and plan this week');
  expect(app.listRows('diary_entries')).toMatchObject([{ date: TODAY, body: 'A wet week.' }]);
});

test('a line that the week review saves after midnight keeps its date', async () => {
  const app = await renderApp({ rows: buildRoutineRows([{}]), path: '/week-in-review' });
  await fillField('A line for today’s diary (optional)', 'A wet week.');
  await suspendAppUntil('2027-01-08T00:02');
  await pressButton('Finish and plan this week');
  expect(app.listRows('diary_entries')).toMatchObject([{ date: TODAY }]);
});

test('an entry whose only text is another version shows that text', async () => {
  const fields = { date: TODAY, body: '', mood: null, other_versions: ['From the tablet'] };
  await renderApp({ rows: (userId) => ({ diary_entries: [buildDiaryEntry(userId, fields)] }) });
  expect(screen.getByText('From the tablet')).toBeOnTheScreen();
});

test('a mood is saved from Today', async () => {
  const app = await renderApp();
  await pressRole('radio', 'Good');
  expect(app.listRows('diary_entries')).toMatchObject([{ date: TODAY, mood: 4 }]);
});

describe('the double tap guard', () => {
  const FIRST_TOUCH = { pageX: 100, pageY: 300, timestamp: 1000 };

  /** Returns whether the guard captures `touch`. `userEvent` has no capture phase. */
  function startTouch(touch) {
    const [guard] = screen.UNSAFE_root.findAll(
      ({ props }) => props.onStartShouldSetResponderCapture,
    );
    return guard.props.onStartShouldSetResponderCapture({ nativeEvent: touch });
  }

  test.each([
    ['captures a second tap', { timestamp: 1200 }, true],
    ['passes a later tap', { timestamp: 1500 }, false],
    ['passes a tap elsewhere', { timestamp: 1200, pageY: 400 }, false],
  ])('%s on a pushed screen', async (_, touch, expected) => {
    await renderApp();
    startTouch(FIRST_TOUCH);
    await pressButton('Write today');
    expect(startTouch({ ...FIRST_TOUCH, ...touch })).toBe(expected);
  });

  test('passes a second tap on the same screen', async () => {
    await renderApp();
    startTouch(FIRST_TOUCH);
    await pressRole('radio', 'Good');
    expect(startTouch({ ...FIRST_TOUCH, timestamp: 1200 })).toBe(false);
  });
});
