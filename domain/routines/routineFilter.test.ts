import { filterRoutinesByState } from './routineFilter';
import { buildGoal, buildRoutine } from '../../test/support/rows';

const runningGoal = buildGoal({ title: 'Finish a half marathon' });
const languageGoal = buildGoal({ title: 'Reach B1' });
const entries = [
  [{ title: 'Easy run' }, runningGoal],
  [{ title: 'Café conversation' }, languageGoal],
  [{ title: 'Ended first', end_date: '2027-01-10' }, runningGoal],
  [{ title: 'Ended last', end_date: '2027-01-20' }, runningGoal],
].map(([fields, goal]) => ({ routine: buildRoutine({ ...fields, goal_id: goal.id }), goal }));

function listTitles(state, filter = {}) {
  const groups = filterRoutinesByState(
    entries,
    { terms: [], goalId: null, ...filter },
    '2027-02-04',
  );
  return groups[state].map((routine) => routine.title);
}

describe('filterRoutinesByState', () => {
  test('searches titles without case or accents', () => {
    expect(listTitles('in_progress', { terms: ['cafe'] })).toEqual(['Café conversation']);
  });

  test('searches the title of the goal', () => {
    expect(listTitles('in_progress', { terms: ['marathon'] })).toEqual(['Easy run']);
  });

  test('filters by goal', () => {
    expect(listTitles('in_progress', { goalId: languageGoal.id })).toEqual(['Café conversation']);
  });

  test('orders ended routines latest first', () => {
    expect(listTitles('ended')).toEqual(['Ended last', 'Ended first']);
  });
});
