import {
  describeCheckTotals,
  finishReview,
  getMeanMood,
  isReviewDue,
  listGoalWeeks,
  markWeekReviewed,
  sumChecks,
} from './weekReview';
import { buildLog, buildMonthly, buildWeekly } from '../../test/support/routineLogs';
import { buildCheck, buildGoal, buildRoutine } from '../../test/support/rows';
import { listDates } from '../dates/localDate';
import { buildContinuedLog } from '../routines/lineage';

const week = { start: '2027-01-11', end: '2027-01-17' };
const user = { id: 'user', week_start: 'mon', reviewed_week_end: null };

test.each([
  [{ keptCount: 7, plannedCount: 7 }, '7 of 7 kept'],
  [{ keptCount: 7, extraCount: 1, plannedCount: 7 }, '8 done, 7 planned'],
  [{ keptCount: 5, extraCount: 2, plannedCount: 7 }, '5 of 7 kept, 2\u00A0extra'],
  [{ keptCount: 0, extraCount: 2, plannedCount: 0 }, '2 check-offs'],
  [{ keptCount: 0, plannedCount: 0, hasBreak: true }, 'On a break'],
  [{ keptCount: 0, plannedCount: 0, hasBreak: false }, 'Nothing planned'],
])('describeCheckTotals describes %j as "%s"', (totals, expected) => {
  expect(describeCheckTotals({ extraCount: 0, ...totals })).toBe(expected);
});

describe('isReviewDue', () => {
  const listDueDates = (fields) =>
    listDates({ start: '2027-01-13', end: '2027-01-21' }).filter((date) =>
      isReviewDue({ ...user, ...fields }, date),
    );

  test.each([
    ['mon', ['2027-01-17', '2027-01-18']],
    ['sun', ['2027-01-16', '2027-01-17']],
  ])('holds on the last and first day of weeks that start on %s', (week_start, dates) => {
    expect(listDueDates({ week_start })).toEqual(dates);
  });

  test('is false once the week is reviewed', () => {
    expect(listDueDates({ reviewed_week_end: week.end })).toEqual([]);
  });
});

test('listGoalWeeks compares kept with planned for the week and the week before', () => {
  const log = buildLog({ ...buildWeekly(3), checks: ['2027-01-05', '2027-01-11', '2027-01-16'] });
  expect(listGoalWeeks([log], week, '2027-01-18')).toEqual([
    {
      goal: log.goal,
      totals: { keptCount: 2, extraCount: 0, plannedCount: 3, hasBreak: false },
      previousTotals: { keptCount: 1, extraCount: 0, plannedCount: 3, hasBreak: false },
    },
  ]);
});

test('sumChecks does not count one routine’s extra checks as another’s kept ones', () => {
  const checks = listDates({ start: week.start, end: '2027-01-14' });
  const logs = [buildLog({ checks }), buildLog({ ...buildWeekly(1), checks })];
  expect(sumChecks(logs, week, week.end)).toMatchObject({
    keptCount: 5,
    extraCount: 3,
    plannedCount: 8,
  });
});

test('sumChecks plans nothing for break days or future days', () => {
  const log = buildLog({ breaks: [['2027-01-11', '2027-01-12']] });
  expect(sumChecks([log], week, '2027-01-15')).toMatchObject({ plannedCount: 3, hasBreak: true });
});

test.each([
  ['every day', 4, { freq_type: 'daily' }],
  ['5 a week', 3, buildWeekly(5)],
])(
  'a week eased on Friday from %s to 3 a week plans %i after four checks',
  (_name, expected, frequency) => {
    const log = buildLog({
      ...buildWeekly(3),
      earlier_frequencies: [{ ...frequency, end_date: '2027-01-14' }],
      checks: listDates({ start: week.start, end: '2027-01-14' }),
    });
    expect(sumChecks([log], week, week.end).plannedCount).toBe(expected);
  },
);

describe('sumChecks for a monthly quota', () => {
  test.each([
    ['nothing once earlier days met it', 1, ['2027-01-05'], 0],
    ['nothing once later days met it', 1, ['2027-01-20'], 0],
    ['the check that met it', 1, ['2027-01-12'], 1],
    ['only what remains of it', 5, listDates({ start: '2027-01-05', end: '2027-01-08' }), 1],
    ['the week’s share while more remains', 10, ['2027-01-05'], 3],
  ])('plans %s', (_name, count, checks, expected) => {
    const log = buildLog({ ...buildMonthly(count), checks });
    expect(sumChecks([log], week, '2027-01-24').plannedCount).toBe(expected);
  });

  test('plans for the unmet month of a week that touches two', () => {
    const log = buildLog({ ...buildMonthly(1), checks: ['2027-03-05'] });
    const range = { start: '2027-03-29', end: '2027-04-04' };
    expect(sumChecks([log], range, range.end).plannedCount).toBe(1);
  });

  test('plans no share of a met month for the next month', () => {
    const checks = listDates({ start: '2027-03-01', end: '2027-03-22' });
    const range = { start: '2027-03-29', end: '2027-04-04' };
    const log = buildLog({ ...buildMonthly(22), checks });
    expect(sumChecks([log], range, range.end).plannedCount).toBe(3);
  });

  test('plans one check for a weekly quota that replaces a met month on Sunday', () => {
    const log = buildLog({
      ...buildWeekly(5),
      earlier_frequencies: [{ ...buildMonthly(6), end_date: '2027-01-16' }],
      checks: listDates({ start: '2027-01-04', end: '2027-01-09' }),
    });
    expect(sumChecks([log], week, week.end).plannedCount).toBe(1);
  });
});

describe('a weekly quota that is carried on in the middle of the week', () => {
  const original = buildLog({ ...buildWeekly(3), end_date: '2027-01-13' });
  const buildRows = (routine) => ({ routine, checks: [], breaks: [], dayRows: [] });
  const continuation = buildContinuedLog(
    buildRows(buildRoutine({ ...buildWeekly(3), start_date: '2027-01-14' })),
    [buildRows(original.routine)],
    buildGoal(),
  );

  test('is planned once in the week’s total', () => {
    expect(sumChecks([original, continuation], week, week.end).plannedCount).toBe(3);
  });

  test('is planned for each goal as its progress expects', () => {
    const goalWeeks = listGoalWeeks([original, continuation], week, week.end);
    expect(goalWeeks.map(({ totals }) => totals.plannedCount)).toEqual([2, 2]);
  });

  test('is not planned for the closed goal once the continuation has met it', () => {
    const { routine, goal } = continuation;
    const dates = listDates({ start: '2027-01-14', end: '2027-01-16' });
    const rows = { ...buildRows(routine), checks: dates.map((date) => buildCheck(routine, date)) };
    const metLog = buildContinuedLog(rows, [buildRows(original.routine)], goal);
    expect(listGoalWeeks([original, metLog], week, week.end)).toMatchObject([{ goal }]);
  });
});

test('getMeanMood ignores entries without a mood', () => {
  expect(getMeanMood([{ mood: 5 }, { mood: null }, { mood: 3 }])).toBe(4);
});

test('markWeekReviewed leaves a week that has days to go', () => {
  expect(markWeekReviewed(user, week, '2027-01-16')).toEqual([]);
});

test.each([
  ['keep', []],
  ['ease', [{ table: 'routines', patch: { freq_type: 'weekly_n', freq_count: 5 } }]],
  ['break', [{ table: 'breaks', row: { start_date: '2027-01-18', end_date: '2027-01-24' } }]],
  ['end', [{ table: 'routines', patch: { end_date: '2027-01-17' } }]],
])('finishReview applies the decision "%s"', (decision, expected) => {
  const decisions = [{ log: buildLog(), decision }];
  const mutations = finishReview(user, week, decisions, '2027-01-18', '2027-01-18T09:00:00Z');
  expect(mutations.filter(({ table }) => table !== 'users')).toMatchObject(expected);
});
