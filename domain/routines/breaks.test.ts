import fc from 'fast-check';

import { endBreak, skipDay } from './breaks';
import { groupDayRoutines } from './dayGroups';
import { describePeriodCount, getDayCompletion, getPeriodCount, isDueOn } from './dueRule';
import { countExpectedChecks, getExpectation } from './expectation';
import { buildRoutineLog } from './routineLog';
import { getCurrentStreak } from './streaks';
import { buildLog, buildWeekdays, buildWeekly, DAILY } from '../../test/support/routineLogs';
import { buildBreak } from '../../test/support/rows';
import { getWeekday, listDates } from '../dates/localDate';
import { getRoutineProgress } from '../progress/progress';
import { deleteRow, updateRow } from '../records/mutations';

const NOW = '2027-01-09T09:00:00.000Z';

// 4 January 2027 is a Monday.
const toDate = (day) => `2027-01-${String(day).padStart(2, '0')}`;
const toDates = (...days) => days.map(toDate);

describe('a daily routine with a break from 24 to 30 January', () => {
  const checks = [...listDates({ start: toDate(4), end: toDate(23) }), toDate(31)];
  const log = buildLog({ start_date: toDate(4), checks, breaks: [toDates(24, 30)] });

  test('expects only the other days', () => {
    const expected = { checkCount: 21, expectedCount: 21, percent: 100 };
    expect(getRoutineProgress(log, toDate(31))).toEqual(expected);
  });

  test('keeps its streak without lengthening it', () => {
    expect(getCurrentStreak(log, toDate(31), 'mon').length).toBe(21);
  });

  test('is not due on a break day', () => {
    expect(isDueOn(log, toDate(25), 'mon')).toBe(false);
  });

  test('is outside the ring of a break day', () => {
    expect(getDayCompletion([log], toDate(25), toDate(31), 'mon').totalCount).toBe(0);
  });

  test('targets the days of a week outside the break', () => {
    expect(getPeriodCount(log, toDate(20), 'mon').target).toBe(6);
  });
});

describe('3 a week with a break from 14 to 20 January', () => {
  const log = buildLog({
    ...buildWeekly(3),
    start_date: toDate(4),
    checks: toDates(4, 11, 12, 21, 22),
    breaks: [toDates(14, 20)],
  });

  test('expects the shares of the other days', () => {
    const expected = { checkCount: 5, expectedCount: 6, percent: 83 };
    expect(getRoutineProgress(log, toDate(24))).toEqual(expected);
  });

  test('targets 2 in both weeks of the break', () => {
    expect(toDates(11, 24).map((date) => getPeriodCount(log, date, 'mon').target)).toEqual([2, 2]);
  });
});

describe('a week that a break covers', () => {
  const log = buildLog({ ...buildWeekly(1), checks: toDates(4, 18), breaks: [toDates(11, 17)] });

  test('neither lengthens nor ends the streak', () => {
    expect(getCurrentStreak(log, toDate(19), 'mon').length).toBe(2);
  });

  test('does not list the quota as met', () => {
    expect(groupDayRoutines([log], toDate(12), toDate(12), 'mon').week).toEqual([]);
  });

  test('is described without a count', () => {
    expect(describePeriodCount(log, toDate(12), toDate(12), 'mon')).toBe('on a break this week');
  });
});

test('expected days match a day-by-day model for any breaks, checks and frequency change', () => {
  const date = fc.integer({ min: 1, max: 31 }).map(toDate);
  const breakDates = fc
    .tuple(date, fc.option(date))
    .filter(([start, end]) => end === null || start <= end);
  const range = { start: toDate(1), end: toDate(31) };

  const property = fc.property(
    fc.array(breakDates, { maxLength: 4 }),
    fc.uniqueArray(date),
    date,
    (breaks, checks, end_date) => {
      const earlier_frequencies = [{ ...DAILY, end_date }];
      const log = buildLog({ ...buildWeekdays(1, 4), earlier_frequencies, breaks, checks });
      const isCovered = (day) => breaks.some(([start, end]) => day >= start && day <= (end ?? day));
      const expectedDates = listDates(range)
        .filter((day) => day <= end_date || [1, 4].includes(getWeekday(day)))
        .filter((day) => checks.includes(day) || !isCovered(day));

      expect(listDates(range).filter((day) => getExpectation(log, day) === 'check')).toEqual(
        expectedDates,
      );
      expect(countExpectedChecks(log, range)).toBe(expectedDates.length);
    },
  );
  fc.assert(property, { seed: 1 });
});

describe('skipDay', () => {
  const log = buildLog();
  const [{ row }] = skipDay(log, toDate(9), NOW);
  const addBreak = (breakRow) => buildRoutineLog(log.routine, log.goal, [], [breakRow], []);

  test('writes a break of one day for one routine', () => {
    expect(row).toMatchObject({
      routine_id: log.routine.id,
      start_date: toDate(9),
      end_date: toDate(9),
    });
  });

  test('derives the same id on every device', () => {
    expect(skipDay(log, toDate(9), '2027-01-09T21:00:00.000Z')[0].id).toBe(row.id);
  });

  test('is idempotent', () => {
    expect(skipDay(addBreak(row), toDate(9), NOW)).toEqual([]);
  });

  test('does not overwrite a skip that was moved to other dates', () => {
    const moved = { ...row, start_date: toDate(11), end_date: toDate(12) };
    expect(skipDay(addBreak(moved), toDate(9), NOW)[0].id).not.toBe(row.id);
  });
});

describe('endBreak', () => {
  const row = buildBreak({ start_date: toDate(7) });

  test('ends a running break yesterday', () => {
    expect(endBreak(row, toDate(9))).toEqual([
      updateRow('breaks', row.id, { end_date: toDate(8) }),
    ]);
  });

  test('deletes a break that starts today', () => {
    expect(endBreak(row, toDate(7))).toEqual([deleteRow('breaks', row.id)]);
  });

  test('does not lengthen a past break', () => {
    expect(endBreak({ ...row, end_date: toDate(7) }, toDate(9))).toEqual([]);
  });
});
