import {
  findDefaultGoal,
  isGoalOutdated,
  listGoalSuggestions,
  VISION_SUGGESTIONS,
} from './suggestions';
import { buildLog } from '../../test/support/routineLogs';
import { listDates } from '../dates/localDate';
import { isDueOn } from '../routines/dueRule';

describe('suggestions', () => {
  test('are routines that are due on their first day, whichever weekday it is', () => {
    const routines = [...VISION_SUGGESTIONS.map(({ title }) => title), 'My own vision']
      .flatMap(listGoalSuggestions)
      .flatMap((goal) => goal.routines);
    for (const date of listDates({ start: '2027-02-01', end: '2027-02-07' })) {
      const logs = routines.map((routine) => buildLog({ ...routine, start_date: date }));
      expect(logs.every((log) => isDueOn(log, date, 'mon'))).toBe(true);
    }
  });

  test('have no default goal for a vision that the user wrote', () => {
    expect(findDefaultGoal('My own vision')).toBeUndefined();
  });
});

describe('isGoalOutdated', () => {
  const [first, second] = VISION_SUGGESTIONS.map(({ title }) => title);
  const suggestedGoal = findDefaultGoal(first).title;

  test.each([
    ['the vision is unchanged', suggestedGoal, first, first, false],
    ['another suggested vision is picked', 'My own goal', first, second, true],
    ['a typed vision replaces the one that suggested the goal', suggestedGoal, first, 'Sail', true],
    ['a typed vision is reworded', 'My own goal', 'Sail the word', 'Sail the world', false],
  ])('when %s', (_, goalTitle, previousTitle, title, expected) => {
    expect(isGoalOutdated(goalTitle, previousTitle, title)).toBe(expected);
  });
});
