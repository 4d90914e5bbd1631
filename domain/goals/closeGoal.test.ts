import { closeGoal, getClosingRange, listUnendedRoutines, settleOpenTodos } from './closeGoal';
import { reopenGoal } from './reopenGoal';
import { buildGoal, buildRoutine, buildTodo } from '../../test/support/rows';
import { resolveInstant, toLocalDate } from '../dates/instant';
import { deleteRow, updateRow } from '../records/mutations';

const NOW = resolveInstant('2027-02-10', '23:45');
const goal = buildGoal();

describe('closeGoal', () => {
  it('writes only the outcome, the completion and the note', () => {
    expect(closeGoal(goal, { outcome: 'achieved', date: '2027-02-10', note: 'Done' }, NOW)).toEqual(
      [
        updateRow('goals', goal.id, {
          status: 'achieved',
          completed_at: NOW,
          completed_on: '2027-02-10',
          closing_note: 'Done',
        }),
      ],
    );
  });

  it('gives a backdated goal an instant on that date', () => {
    const [{ patch }] = closeGoal(
      goal,
      { outcome: 'abandoned', date: '2027-01-20', note: null },
      NOW,
    );
    expect(toLocalDate(patch.completed_at)).toBe('2027-01-20');
  });
});

describe('getClosingRange', () => {
  it('runs from the start to today', () => {
    expect(getClosingRange(goal, '2027-02-10')).toEqual({ start: '2027-01-01', end: '2027-02-10' });
  });

  it('is today for a goal that has not started', () => {
    expect(getClosingRange(goal, '2026-12-01')).toEqual({ start: '2026-12-01', end: '2026-12-01' });
  });
});

describe('listUnendedRoutines', () => {
  it.each(['active', 'achieved'])(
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

describe('settleOpenTodos', () => {
  const todo = buildTodo();

  it.each([
    ['keep', []],
    ['complete', [updateRow('todos', todo.id, { done: true, done_at: NOW })]],
    ['delete', [deleteRow('todos', todo.id)]],
  ])('applies "%s"', (action, expected) => {
    expect(settleOpenTodos([todo], action, NOW)).toEqual(expected);
  });
});

describe('reopenGoal', () => {
  const achieved = buildGoal({ status: 'achieved' });

  it('clears the completion and sets the deadline', () => {
    expect(reopenGoal(achieved, '2028-01-31')).toContainEqual(
      updateRow('goals', achieved.id, {
        status: 'active',
        completed_at: null,
        completed_on: null,
        deadline: '2028-01-31',
      }),
    );
  });

  it('restores the vision', () => {
    expect(reopenGoal(achieved, achieved.deadline)).toContainEqual(
      updateRow('visions', achieved.vision_id, { archived: false }),
    );
  });
});
