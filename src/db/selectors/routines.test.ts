import { putRow } from '@domain/records/mutations';

import { selectGoalProgress } from './progress';
import { selectDayCompletion, selectRoutineLog } from './routines';
import {
  buildBreak,
  buildCheck,
  buildGoal,
  buildRoutine,
  buildRoutineDay,
  buildTodo,
} from '../../../test/support/rows';
import { commitMutations } from '../commitMutations';
import { createAppStore } from '../store';

const TODAY = '2027-02-04';

const goal = buildGoal();
const otherGoal = buildGoal();
const routine = buildRoutine({ goal_id: goal.id });
const otherRoutine = buildRoutine({ goal_id: otherGoal.id });

/** The state before and after `mutations`. */
function applyMutations(...mutations) {
  const store = createAppStore();
  store.dispatch(
    commitMutations([
      ...[goal, otherGoal].map((row) => putRow('goals', row)),
      ...[routine, otherRoutine].map((row) => putRow('routines', row)),
    ]),
  );
  const before = store.getState();
  store.dispatch(commitMutations(mutations));
  return { before, after: store.getState() };
}

describe('after a check', () => {
  const { before, after } = applyMutations(putRow('routine_checks', buildCheck(routine, TODAY)));

  test('the ring of its day counts it', () => {
    expect(selectDayCompletion(after, TODAY, TODAY)).toEqual({ doneCount: 1, totalCount: 2 });
  });

  test.each([
    ['the log of another routine', (state) => selectRoutineLog(state, otherRoutine.id)],
    ['the progress of another goal', (state) => selectGoalProgress(state, otherGoal.id, TODAY)],
    ['the ring of another day', (state) => selectDayCompletion(state, '2027-02-03', TODAY)],
  ])('%s keeps its reference', (_, selectValue) => {
    expect(selectValue(after)).toBe(selectValue(before));
  });
});

describe('selectRoutineLog', () => {
  test.each([
    ['breaks', buildBreak({ routine_id: routine.id })],
    ['routine_days', buildRoutineDay(routine, TODAY, { note: 'Windy' })],
  ])('changes only for the routine of a new row in %s', (table, row) => {
    const { before, after } = applyMutations(putRow(table, row));
    const hasChanged = ({ id }) => selectRoutineLog(after, id) !== selectRoutineLog(before, id);
    expect([routine, otherRoutine].map(hasChanged)).toEqual([true, false]);
  });

  test('joins a break without a routine to every routine', () => {
    const { after } = applyMutations(putRow('breaks', buildBreak()));
    expect(selectDayCompletion(after, TODAY, TODAY).totalCount).toBe(0);
  });

  test('is undefined until the goal of the routine has been pulled', () => {
    const orphan = buildRoutine();
    const { after } = applyMutations(putRow('routines', orphan));
    expect(selectRoutineLog(after, orphan.id)).toBeUndefined();
  });
});

describe('selectGoalProgress', () => {
  test('ignores to-dos', () => {
    const todo = buildTodo({ goal_id: goal.id, done: true });
    const { after } = applyMutations(putRow('todos', todo));
    expect(selectGoalProgress(after, goal.id, TODAY).percent).toBe(0);
  });
});
