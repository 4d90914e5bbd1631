import {
  getClosingRange,
  getDefaultNote,
  listStatusEffects,
  listUnendedRoutines,
  validateStartDate,
} from './statusChange';
import { buildGoal, buildRoutine, buildTodo } from '../../test/support/rows';
import { resolveInstant, toLocalDate } from '../dates/instant';
import { deleteRow, updateRow } from '../records/mutations';

const NOW = resolveInstant('2027-02-10', '23:45');
const goal = buildGoal();

describe('getClosingRange', () => {
  test('runs from the start to today', () => {
    expect(getClosingRange(goal, '2027-02-10')).toEqual({ start: '2027-01-01', end: '2027-02-10' });
  });

  test('is today for a goal that has not started', () => {
    expect(getClosingRange(goal, '2026-12-01')).toEqual({ start: '2026-12-01', end: '2026-12-01' });
  });
});

describe('listUnendedRoutines', () => {
  test.each(['active', 'achieved'])(
    'lists the running and scheduled routines of an %s goal',
    (status) => {
      const running = buildRoutine({ end_date: '2027-02-10' });
      const scheduled = buildRoutine({ start_date: '2027-03-01' });
      const ended = buildRoutine({ end_date: '2027-02-09' });
      expect(
        listUnendedRoutines(buildGoal({ status }), [running, scheduled, ended], '2027-02-10'),
      ).toEqual([running, scheduled]);
    },
  );
});

describe('validateStartDate', () => {
  const achieved = buildGoal({ status: 'achieved', completed_on: '2027-02-10' });

  test('refuses a start after the closing day', () => {
    const errors = validateStartDate(achieved, { ...achieved, start_date: '2027-02-11' });
    expect(errors).toEqual({ start_date: expect.stringContaining('on or before') });
  });

  test('accepts a start on the closing day', () => {
    expect(validateStartDate(achieved, { ...achieved, start_date: '2027-02-10' })).toEqual({});
  });
});

describe('listStatusEffects', () => {
  const todo = buildTodo();
  const achieved = { ...goal, status: 'achieved', completed_at: NOW, completed_on: '2027-02-10' };
  const listEffects = (before, after, todoAction = 'keep') =>
    listStatusEffects({ before, after, openTodos: [todo], todoAction }, NOW);

  test.each([
    ['keep', []],
    ['complete', [updateRow('todos', todo.id, { done: true, done_at: NOW })]],
    ['delete', [deleteRow('todos', todo.id)]],
  ])('applies "%s" to the open to-dos of a goal that is closed', (action, expected) => {
    const effects = listEffects(goal, achieved, action);
    expect(effects.filter(({ table }) => table === 'todos')).toEqual(expected);
  });

  test('leaves the to-dos of a goal that stays active', () => {
    expect(listEffects(goal, goal, 'delete')).not.toContainEqual(deleteRow('todos', todo.id));
  });

  test('gives a backdated goal an instant on that date', () => {
    const [{ patch }] = listEffects(goal, { ...achieved, completed_on: '2027-01-20' });
    expect(toLocalDate(patch.completed_at)).toBe('2027-01-20');
  });

  test('moves a future start to the closing day', () => {
    const dates = { start_date: '2027-03-01' };
    expect(listEffects({ ...goal, ...dates }, { ...achieved, ...dates })).toContainEqual(
      updateRow('goals', goal.id, { start_date: '2027-02-10' }),
    );
  });

  test('keeps the instant of a goal that was completed in another time zone', () => {
    const before = { ...achieved, completed_on: '2027-02-11' };
    expect(listEffects(before, { ...before, title: 'Renamed' })).toEqual([]);
  });

  test('keeps the vision of a closed goal on Plan', () => {
    expect(listEffects(goal, achieved)).toEqual([
      updateRow('visions', goal.vision_id, { archived: false }),
    ]);
  });

  test('restores the vision of a reopened goal', () => {
    expect(listEffects(achieved, goal)).toContainEqual(
      updateRow('visions', goal.vision_id, { archived: false }),
    );
  });

  test('records the outcome of a reopened goal', () => {
    expect(listEffects(achieved, goal)).toContainEqual(
      updateRow('goals', goal.id, { reopened_from: 'achieved' }),
    );
  });
});

test.each([
  ['achieved', 'achieved', 'Early mornings'],
  ['abandoned', 'achieved', ''],
  [null, 'achieved', 'Early mornings'],
  [null, 'abandoned', 'Early mornings'],
])(
  'a goal reopened from %s and then %s starts with the note "%s"',
  (reopened_from, status, expected) => {
    const reopened = buildGoal({ closing_note: 'Early mornings', reopened_from });
    expect(getDefaultNote(reopened, status)).toBe(expected);
  },
);
