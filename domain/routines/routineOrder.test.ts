import { compareRoutineOrder, reorderRoutine } from './routineOrder';
import { buildGoal, buildRoutine } from '../../test/support/rows';

const goal = buildGoal();
const buildRoutines = (...titles) => titles.map((title) => buildRoutine({ title }));
const listTitles = (routines) => routines.map(({ title }) => title);

const sortRoutines = (routines) =>
  [...routines].sort((left, right) =>
    compareRoutineOrder({ routine: left, goal }, { routine: right, goal }),
  );

function moveRoutine(routines, fromIndex, toIndex) {
  const mutations = reorderRoutine(routines, fromIndex, toIndex);
  return sortRoutines(
    routines.map((row) => ({ ...row, ...mutations.find(({ id }) => id === row.id)?.patch })),
  );
}

describe('reorderRoutine', () => {
  const placed = moveRoutine(buildRoutines('A', 'B', 'C'), 2, 0);

  test('orders routines that have no sort keys', () => {
    expect(listTitles(placed)).toEqual(['C', 'A', 'B']);
  });

  test('writes only the routines whose position changes', () => {
    expect(reorderRoutine(placed, 1, 2)).toHaveLength(2);
  });

  test('ignores a position outside the list', () => {
    expect(reorderRoutine(placed, 0, -1)).toEqual([]);
  });

  test('leaves a new routine last', () => {
    expect(listTitles(sortRoutines([...buildRoutines('D'), ...placed])).at(-1)).toBe('D');
  });
});
