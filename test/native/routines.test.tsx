import { screen, waitFor } from '@testing-library/react-native';

import { deleteRow } from '@domain/records/mutations';
import { changeFrequency } from '@domain/routines/frequencyChange';

import { fillField, pressButton, pressRole } from './support/actions';
import { renderApp, TODAY } from './support/renderApp';
import { buildWeekdays, buildWeekly } from '../support/routineLogs';
import {
  buildBreak,
  buildCheck,
  buildGoal,
  buildRoutine,
  buildRoutineDay,
  buildVision,
} from '../support/rows';

const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id });
const water = buildRoutine({ goal_id: goal.id, title: 'Water', daily_amount: 8, unit: 'glasses' });
const run = buildRoutine({ goal_id: goal.id });
const rows = { visions: [vision], goals: [goal], routines: [run, water] };

test('+ on Today writes a step at once', async () => {
  const app = await renderApp({ rows });
  await pressButton('Add 1 to Water');
  expect(app.listRows('routine_days')).toMatchObject([{ amount: 1 }]);
});

test("a day's amount is typed on a decimal keypad", async () => {
  const app = await renderApp({ rows, path: `/routines/${water.id}` });
  await pressButton(/^Tuesday.* 5\b/);
  await fillField('Amount', '8.5');
  expect(screen.getByLabelText('Amount')).toHaveProp('keyboardType', 'decimal-pad');
  await pressButton('Save day');
  expect(app.listRows('routine_checks')).toMatchObject([{ date: '2027-01-05' }]);
});

test("a break is taken from a routine's page", async () => {
  const app = await renderApp({ rows, path: `/routines/${run.id}` });
  await pressButton('Take a break');
  await pressButton('Save break');
  expect(app.listRows('breaks')).toMatchObject([{ routine_id: run.id, end_date: null }]);
});

test('switching Done off and on again keeps the amount of the day', async () => {
  const routine_checks = [buildCheck(water, TODAY)];
  const routine_days = [buildRoutineDay(water, TODAY, { amount: 12 })];
  const path = `/routines/${water.id}?date=${TODAY}`;
  const app = await renderApp({ rows: { ...rows, routine_checks, routine_days }, path });
  await pressRole('switch', /^Done/);
  await pressRole('switch', /^Done/);
  await pressButton('Save day');
  expect(app.listRows('routine_days')).toMatchObject([{ amount: 12 }]);
});

test('Today can end a break from all routines after they are checked', async () => {
  const routine_checks = rows.routines.map((routine) => buildCheck(routine, TODAY));
  const breaks = [buildBreak({ start_date: '2027-01-04' })];
  const app = await renderApp({ rows: { ...rows, routine_checks, breaks } });
  await pressButton('End break: All routines');
  expect(app.listRows('breaks')).toMatchObject([{ end_date: '2027-01-06' }]);
});

test('a break for a routine that was deleted meanwhile says so', async () => {
  const app = await renderApp({ rows, path: '/routines' });
  await pressButton('Actions for Easy run');
  await pressButton('Take a break');
  await screen.findByRole('button', { name: 'Save break' });
  await app.commit([deleteRow('routines', run.id)]);
  await pressButton('Save break');
  expect(screen.getByText('That one has been deleted. Choose another.')).toBeOnTheScreen();
});

test('saving a frequency that another device has just set keeps the earlier one', async () => {
  const routine = buildRoutine({ goal_id: goal.id, ...buildWeekdays(1) });
  const path = `/routines/${routine.id}/edit`;
  const app = await renderApp({ rows: { ...rows, routines: [routine] }, path });
  await pressRole('checkbox', 'Tuesday');
  await app.commit(changeFrequency(routine, { weekdays: [1, 2] }, 'fromNow', TODAY));
  await pressButton('Save routine');
  expect(app.listRows('routines')[0].earlier_frequencies).toMatchObject([{ weekdays: [1] }]);
});

test('an ended routine names the frequency of its last day', async () => {
  const end_date = '2027-01-06';
  const earlier_frequencies = [{ freq_type: 'daily', end_date }];
  const routine = buildRoutine({ ...run, ...buildWeekly(3), end_date, earlier_frequencies });
  await renderApp({ rows: { ...rows, routines: [routine] }, path: '/routines' });
  expect(screen.getByText(/^Every day · until/)).toBeOnTheScreen();
});

test('a routine moves to the top of the order', async () => {
  await renderApp({ rows, path: '/routines/order' });
  await pressButton('Move Water');
  await pressButton('Move to top');
  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /^Move / })[0]).toHaveAccessibleName('Move Water'),
  );
});

test('a goal’s page counts a check-off made before any was expected', async () => {
  const routine = buildRoutine({ goal_id: goal.id, ...buildWeekdays(1), start_date: TODAY });
  const routine_checks = [buildCheck(routine, TODAY)];
  await renderApp({
    rows: { ...rows, routines: [routine], routine_checks },
    path: `/goals/${goal.id}`,
  });
  expect(screen.queryByText('0')).toBeNull();
  expect(screen.getByText('check-off')).toBeOnTheScreen();
});

test('a routine’s weekly totals name an earlier year', async () => {
  const routine = { ...water, start_date: '2026-03-02', end_date: '2026-03-08' };
  await renderApp({ rows: { ...rows, routines: [routine] }, path: `/routines/${water.id}` });
  expect(screen.getByText(/^2 Mar 2026 – 8 Mar 2026$/)).toBeOnTheScreen();
});

test('a routine’s total of one has no plural unit', async () => {
  const routine_days = [buildRoutineDay(water, TODAY, { amount: 1 })];
  await renderApp({ rows: { ...rows, routine_days }, path: `/routines/${water.id}` });
  expect(screen.queryByText('glasses')).toBeNull();
  expect(screen.getByText('glass')).toBeOnTheScreen();
});

test('the week pager names an earlier year', async () => {
  await renderApp({ rows, path: '/routines' });
  await pressButton('Previous week');
  await pressButton('Previous week');
  expect(screen.getByText(/27 Dec 2026$/)).toBeOnTheScreen();
});

test('Info does not count a check-off outside its routine’s dates', async () => {
  const routine = { ...run, start_date: '2027-01-03', end_date: '2027-01-04' };
  const routine_checks = ['02', '03', '04', '05'].map((day) => buildCheck(run, `2027-01-${day}`));
  await renderApp({ rows: { ...rows, routines: [routine], routine_checks }, path: '/info' });
  expect(screen.getByText('2 check-offs along the way')).toBeOnTheScreen();
});

test('Info counts a check-off after its goal’s closing day, as the year does', async () => {
  const goals = [buildGoal({ ...goal, status: 'achieved', completed_on: '2027-01-03' })];
  const routine_checks = ['03', '04'].map((day) => buildCheck(run, `2027-01-${day}`));
  await renderApp({ rows: { ...rows, goals, routine_checks }, path: '/info' });
  expect(screen.getByText('2 check-offs along the way')).toBeOnTheScreen();
});
