import { screen, within } from '@testing-library/react-native';

import { updateRow } from '@domain/records/mutations';
import { getContinuationId } from '@domain/routines/lineage';

import { pressButton, pressRole } from './support/actions';
import { renderApp } from './support/renderApp';
import { buildDiaryEntry, buildGoal, buildRoutine, buildTodo, buildVision } from '../support/rows';

const vision = buildVision();
const goal = buildGoal({
  vision_id: vision.id,
  closing_note: 'Lost interest',
  reopened_from: 'abandoned',
});
const nextGoal = buildGoal({ vision_id: vision.id, title: 'Finish a marathon' });
const routine = buildRoutine({ goal_id: goal.id });
const rows = { visions: [vision], goals: [goal, nextGoal], routines: [routine] };

const buildClosedGoal = (status) => buildGoal({ ...goal, status, completed_on: '2027-01-05' });

async function achieveWithContinuation() {
  await pressButton('Mark as achieved');
  await pressButton('Carry on Easy run');
  await pressRole('radio', 'Finish a marathon');
  await pressButton('Save as achieved');
}

test('Undo in the celebration reverts the closing and the continuation', async () => {
  const app = await renderApp({ rows, path: `/goals/${goal.id}` });
  await achieveWithContinuation();
  expect(app.listRows('routines')).toHaveLength(2);
  await pressButton('Undo');

  expect(app.listRows('routines')).toMatchObject([{ id: routine.id }]);
  expect(screen.getByRole('button', { name: 'Mark as achieved' })).toBeOnTheScreen();
});

test('a routine can be carried on again after a synced Undo', async () => {
  const app = await renderApp({ rows, path: `/goals/${goal.id}` });
  await achieveWithContinuation();
  await app.sync();
  await pressButton('Undo');
  await app.sync();
  await achieveWithContinuation();
  await app.sync();
  expect(app.listRows('routines')).toHaveLength(2);
});

test('a routine is not carried on under a goal that was closed meanwhile', async () => {
  const app = await renderApp({ rows, path: `/goals/${goal.id}` });
  await pressButton('Mark as achieved');
  await pressButton('Carry on Easy run');
  await pressRole('radio', 'Finish a marathon');
  await screen.findByText('1 routine carries on');
  const { status, completed_at, completed_on } = buildClosedGoal('abandoned');
  await app.commit([updateRow('goals', nextGoal.id, { status, completed_at, completed_on })]);
  await pressButton('Save as achieved');
  expect(app.listRows('routines')).toHaveLength(1);
});

test("the current year's mood line ends today", async () => {
  await renderApp({
    rows: (userId) => ({
      diary_entries: [buildDiaryEntry(userId, { date: '2027-01-03', mood: 4 })],
    }),
    path: '/year-in-review',
  });
  expect(screen.getByText(/^(7 Jan|Jan 7)$/)).toBeOnTheScreen();
});

test('achieving a goal stores the position of its star', async () => {
  const app = await renderApp({ rows: { ...rows, goals: [goal] }, path: `/goals/${goal.id}` });
  await pressButton('Mark as achieved');
  await pressButton('Save as achieved');
  await app.sync();
  expect(app.listRows('goals')).toMatchObject([
    { status: 'achieved', star_position: [expect.any(Number), expect.any(Number)] },
  ]);
});

describe('a goal that was achieved and reopened', () => {
  const goals = [{ ...goal, closing_note: 'Early mornings', reopened_from: 'achieved' }];
  const openGoal = () => renderApp({ rows: { ...rows, goals }, path: `/goals/${goal.id}` });

  test('keeps its note when it is achieved again', async () => {
    const app = await openGoal();
    await pressButton('Mark as achieved');
    await pressButton('Save as achieved');
    expect(app.listRows('goals')).toMatchObject([
      { status: 'achieved', closing_note: 'Early mornings' },
    ]);
  });
});

test('the closing sheet omits the note of another outcome', async () => {
  await renderApp({ rows, path: `/goals/${goal.id}` });
  await pressButton('Mark as achieved');
  expect(screen.getByLabelText('What made it work?')).toHaveDisplayValue('');
});

test('the note of another outcome can be kept', async () => {
  const app = await renderApp({ rows, path: `/goals/${goal.id}` });
  await pressButton('Mark as achieved');
  await pressButton('Keep that note');
  await pressButton('Save as achieved');
  expect(app.listRows('goals').find(({ id }) => id === goal.id).closing_note).toBe('Lost interest');
});

test('the editor omits the note of another outcome', async () => {
  const goals = [buildClosedGoal('abandoned')];
  await renderApp({ rows: { ...rows, goals }, path: `/goals/${goal.id}/edit` });
  await pressRole('radio', 'Achieved');
  expect(screen.getByLabelText('What made it work?')).toHaveDisplayValue('');
});

test('a finished project is listed with its to-dos', async () => {
  const goals = [buildClosedGoal('achieved')];
  const todos = [1, 2].map(() => buildTodo({ goal_id: goal.id, done: true }));
  await renderApp({ rows: { visions: [vision], goals, todos }, path: '/completed-goals' });
  expect(screen.getByText('2 of 2 to-dos · 5 days')).toBeOnTheScreen();
});

test.each([
  ['leaves out a routine that carries on', null, 2],
  ['copies a routine whose continuation has ended', '2027-01-06', 3],
])('Go again %s', async (_name, end_date, expectedCount) => {
  const continuation = buildRoutine({
    id: getContinuationId(routine),
    goal_id: nextGoal.id,
    start_date: '2027-01-06',
    end_date,
  });
  const goals = [buildClosedGoal('achieved'), nextGoal];
  const routines = [{ ...routine, end_date: '2027-01-05' }, continuation];
  const app = await renderApp({ rows: { ...rows, goals, routines }, path: `/goals/${goal.id}` });
  await pressButton('Go again');
  await pressButton('Start new goal');

  expect(app.listRows('goals')).toHaveLength(3);
  expect(app.listRows('routines')).toHaveLength(expectedCount);
});

test('the editor refuses to run a routine beside its continuation', async () => {
  const fields = { id: getContinuationId(routine), goal_id: nextGoal.id, start_date: '2027-01-06' };
  const routines = [{ ...routine, end_date: '2027-01-05' }, buildRoutine(fields)];
  await renderApp({ rows: { ...rows, routines }, path: `/routines/${routine.id}/edit` });
  await pressButton(/^Clear end date/i);
  await pressButton('Save routine');
  expect(screen.getByText(/carries on under another goal/)).toBeOnTheScreen();
});

test('a story lists the rounds of a to-do that its figure counts', async () => {
  const round = { goal_id: goal.id, done: true, generated_hash: '0123456789ab' };
  const todos = ['2027-01-04', '2027-01-11'].map((due_date) => buildTodo({ ...round, due_date }));
  const goals = [buildClosedGoal('achieved')];
  await renderApp({ rows: { ...rows, goals, todos }, path: `/goals/${goal.id}` });
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  expect(screen.getByText('1 to-do')).toBeOnTheScreen();
});

test('a story’s mood line names an earlier year', async () => {
  const dates = { start_date: '2026-03-02', completed_on: '2026-04-05' };
  const goals = [buildGoal({ ...goal, status: 'achieved', ...dates })];
  await renderApp({
    rows: (userId) => ({
      visions: [vision],
      goals,
      diary_entries: [buildDiaryEntry(userId, { date: '2026-03-04', mood: 4 })],
    }),
    path: `/goals/${goal.id}`,
  });
  const chart = within(screen.getByRole('img', { name: /^Moods:/ }));
  expect(chart.getByText('5 Apr 2026')).toBeOnTheScreen();
});
