import { getRoutineState } from './routineState';
import { buildGoal, buildRoutine } from '../../test/support/rows';

describe('getRoutineState', () => {
  const routine = buildRoutine({ start_date: '2027-02-02', end_date: '2027-02-05' });

  test.each([
    ['2027-02-01', 'scheduled'],
    ['2027-02-02', 'in_progress'],
    ['2027-02-05', 'in_progress'],
    ['2027-02-06', 'ended'],
  ])('on %s is %s', (today, expected) => {
    expect(getRoutineState(routine, buildGoal(), today)).toBe(expected);
  });

  test('is ended under a completed goal, even before its start', () => {
    expect(getRoutineState(routine, buildGoal({ status: 'achieved' }), '2027-02-01')).toBe('ended');
  });
});
