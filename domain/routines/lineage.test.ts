import { describePeriodCount } from './dueRule';
import { needsFrequencyScope } from './frequencyChange';
import { buildContinuedLog } from './lineage';
import { listRoutineDays } from './routineDays';
import { isSlipping } from './slipping';
import { getCurrentStreak } from './streaks';
import { buildWeekdays, buildWeekly } from '../../test/support/routineLogs';
import { buildBreak, buildCheck, buildGoal, buildRoutine } from '../../test/support/rows';
import { listSlippingLogs } from '../followThrough/slips';
import { listComebacks } from '../goals/comebacks';
import { findNotableStreak } from '../goals/finalFigures';
import { listMilestones } from '../goals/milestones';
import { listRoutineMoves } from '../goals/routineMoves';
import { getGoalProgress } from '../progress/progress';

const toDate = (day) => day && `2027-01-${String(day).padStart(2, '0')}`;

/** The dates are days of January 2027, whose 4th is a Monday. */
function buildRows([start, end], checkedDays, { breaks = [], ...fields } = {}) {
  const routine = buildRoutine({ start_date: toDate(start), end_date: toDate(end), ...fields });
  return {
    routine,
    checks: checkedDays.map((day) => buildCheck(routine, toDate(day))),
    breaks: breaks.map(([first, last]) =>
      buildBreak({ routine_id: routine.id, start_date: toDate(first), end_date: toDate(last) }),
    ),
    dayRows: [],
  };
}

const buildLog = (...lineage) =>
  buildContinuedLog(lineage.at(-1), lineage.slice(0, -1), buildGoal());

test.each([
  ['before its first check', 3, 7, [buildRows([4, 6], [4, 5, 6]), buildRows([7, null], [])]],
  ['before its start', 3, 6, [buildRows([4, 6], [4, 5, 6]), buildRows([7, null], [])]],
  ['after a missed closing day', 1, 7, [buildRows([4, 6], [4, 5]), buildRows([7, null], [7])]],
  [
    'under a third goal',
    3,
    6,
    [buildRows([4, 4], [4]), buildRows([5, 5], [5]), buildRows([6, null], [6])],
  ],
  [
    'across a break of its predecessor',
    2,
    7,
    [buildRows([4, 6], [4], { breaks: [[5, null]] }), buildRows([7, null], [7])],
  ],
  [
    'after that break has ended',
    1,
    8,
    [buildRows([4, 6], [4], { breaks: [[5, 6]] }), buildRows([7, null], [8])],
  ],
  [
    'across a break that another device added to its predecessor',
    2,
    10,
    [buildRows([4, 6], [4], { breaks: [[5, 9]] }), buildRows([7, null], [10])],
  ],
  [
    'with a corrected frequency',
    3,
    7,
    [buildRows([4, 6], [4, 6], buildWeekdays(1, 3)), buildRows([7, null], [7])],
  ],
])('the streak of a continuation %s is %i', (_name, expected, day, lineage) => {
  expect(getCurrentStreak(buildLog(...lineage), toDate(day), 'mon').length).toBe(expected);
});

describe('in the week of the closing day', () => {
  const log = buildLog(
    buildRows([4, 6], [4, 5], buildWeekly(3)),
    buildRows([7, null], [], buildWeekly(3)),
  );

  test('the count includes the checks of the predecessor', () => {
    expect(describePeriodCount(log, toDate(7), toDate(7), 'mon')).toBe('2/3 this week');
  });

  test('those checks are shown and cannot be changed', () => {
    expect(listRoutineDays(log, { start: toDate(5), end: toDate(5) }, toDate(7))).toMatchObject([
      { status: 'checked', canCheck: false },
    ]);
  });

  test('the progress of the new goal excludes them', () => {
    expect(getGoalProgress([log], toDate(7))).toMatchObject({ checkCount: 0, expectedCount: 1 });
  });
});

describe('when the start of a continuation was moved later', () => {
  const log = buildLog(buildRows([4, 6], [4, 5, 6]), buildRows([14, null], []));

  test('it is not slipping on its first day', () => {
    expect(isSlipping(log, toDate(14), 'mon')).toBe(false);
  });

  test('the days in between are not missed', () => {
    const days = listRoutineDays(log, { start: toDate(7), end: toDate(13) }, toDate(14));
    expect(days.map(({ status }) => status)).toEqual(Array(7).fill('break'));
  });
});

test("the order of slipping routines counts a predecessor's misses", () => {
  const otherLog = buildLog(buildRows([4, null], [10]));
  const continuedLog = buildLog(buildRows([4, 13], [4]), buildRows([14, null], []));
  expect(listSlippingLogs([otherLog, continuedLog], toDate(15), 'mon')[0]).toBe(continuedLog);
});

test('a continuation does not follow its goal to an earlier start', () => {
  const goal = buildGoal({ start_date: toDate(7) });
  const log = buildContinuedLog(buildRows([7, null], []), [buildRows([4, 6], [4, 5, 6])], goal);
  expect(listRoutineMoves([log], { ...goal, start_date: toDate(5) }, toDate(7))).toEqual([]);
});

test('a continuation that never lapsed is no comeback for its new goal', () => {
  const lapsedLog = buildLog(buildRows([4, null], [4]));
  const continuedLog = buildLog(buildRows([18, 19], [18, 19]), buildRows([20, null], [20]));
  expect(listComebacks([lapsedLog, continuedLog], 'mon')).toEqual([]);
});

test('a new frequency asks for its scope before the first check of a continuation', () => {
  const log = buildLog(buildRows([4, 8], [8]), buildRows([9, null], []));
  expect(needsFrequencyScope(log, buildWeekdays(1, 3), toDate(11))).toBe(true);
});

describe("the best streak of a continuation's goal", () => {
  const getLength = (log) => findNotableStreak([log], toDate(12), 'mon').length;

  test('includes the days that were carried on', () => {
    expect(getLength(buildLog(buildRows([4, 6], [4, 5, 6]), buildRows([7, 12], [7, 8])))).toBe(5);
  });

  test("follows the first step in the goal's story", () => {
    const goal = buildGoal({ start_date: toDate(7), status: 'achieved', completed_on: toDate(12) });
    const logs = [buildLog(buildRows([4, 6], [4, 5, 6]), buildRows([7, 12], [7, 8]))];
    expect(listMilestones({ goal, logs, entries: [], todos: [] }, [], 'mon')).toMatchObject([
      { kind: 'firstStep', date: toDate(7) },
      { kind: 'bestStreak', date: toDate(7) },
      { kind: 'finish' },
    ]);
  });

  test('is never one that ended under the previous goal', () => {
    expect(getLength(buildLog(buildRows([4, 7], [4, 5, 6]), buildRows([8, 12], [8, 9])))).toBe(2);
  });

  test('is never one whose last week was met under the previous goal', () => {
    const weekly = buildWeekly(1);
    const log = buildLog(buildRows([1, 5], [1, 4], weekly), buildRows([6, 12], [], weekly));
    expect(findNotableStreak([log], toDate(12), 'mon')).toBeNull();
  });
});
