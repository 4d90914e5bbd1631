import {
  countOutcomes,
  describeTiming,
  filterCompletedGoals,
  getActualRange,
  listCompletedGoals,
} from './completedGoals';
import { buildGoal, buildVision } from '../../test/support/rows';
import { parseSearchTerms } from '../text/search';

const buildCompletedGoal = (date, fields) =>
  buildGoal({
    status: 'achieved',
    deadline: '2027-03-21',
    completed_on: date,
    completed_at: `${date}T12:00:00.000Z`,
    ...fields,
  });

describe('listCompletedGoals', () => {
  test('lists achieved and abandoned goals, newest first', () => {
    const older = buildCompletedGoal('2027-02-01');
    const newer = buildCompletedGoal('2027-03-01', { status: 'abandoned' });
    expect(listCompletedGoals([older, buildGoal(), newer])).toEqual([newer, older]);
  });
});

describe('filterCompletedGoals', () => {
  const visions = [buildVision({ title: 'Live by the sea' }), buildVision({ title: 'Be fit' })];
  const goals = [
    buildCompletedGoal('2027-02-01', { vision_id: visions[0].id, title: 'Open a Café' }),
    buildCompletedGoal('2027-02-02', {
      vision_id: visions[1].id,
      title: '달리기',
      closing_note: 'Early mornings',
    }),
  ];

  test.each([
    ['cafe', 0],
    ['달리', 1],
    ['MORNING', 1],
    ['sea open', 0],
  ])('finds "%s"', (query, index) => {
    expect(
      filterCompletedGoals(goals, visions, { visionId: null, terms: parseSearchTerms(query) }),
    ).toEqual([goals[index]]);
  });

  test('filters by vision', () => {
    expect(filterCompletedGoals(goals, visions, { visionId: visions[1].id, terms: [] })).toEqual([
      goals[1],
    ]);
  });
});

describe('countOutcomes', () => {
  test('counts each outcome', () => {
    const goals = [
      buildCompletedGoal('2027-03-21'),
      buildCompletedGoal('2027-03-22'),
      buildCompletedGoal('2027-03-01', { status: 'abandoned' }),
    ];
    expect(countOutcomes(goals)).toEqual({ achieved: 2, abandoned: 1 });
  });
});

describe('describeTiming', () => {
  test.each([
    ['2027-03-09', '12 days early'],
    ['2027-03-21', 'Right on time'],
    ['2027-03-22', '1 day after the deadline'],
  ])('for %s reads "%s"', (date, expected) => {
    expect(describeTiming(buildCompletedGoal(date))).toBe(expected);
  });
});

describe('getActualRange', () => {
  test('covers one day for a goal closed before its start', () => {
    expect(getActualRange(buildCompletedGoal('2026-12-20'))).toEqual({
      start: '2026-12-20',
      end: '2026-12-20',
    });
  });
});
