import { randomUUID } from 'node:crypto';

import { changeFrequencyFromNow, needsFrequencyChoice } from './frequencyChange';
import { buildRoutineLog } from './routineLog';
import { buildLog, buildWeekly } from '../../test/support/routineLogs';
import { buildCheck } from '../../test/support/rows';
import { addDays } from '../dates/localDate';
import { getGoalProgress } from '../progress/progress';

/** Three checks in each of the eight weeks from Monday 4 January to Sunday 28 February. */
const perfectLog = buildLog({
  ...buildWeekly(3),
  start_date: '2027-01-04',
  checks: [0, 1, 2, 3, 4, 5, 6, 7].flatMap((week) =>
    [0, 2, 4].map((day) => addDays('2027-01-04', week * 7 + day)),
  ),
});

function stepUp(log, today) {
  const options = { successorId: randomUUID(), today, now: `${today}T09:00:00.000Z` };
  const [update, put, ...checkMutations] = changeFrequencyFromNow(
    log,
    { ...log.routine, ...buildWeekly(5) },
    options,
  );
  return { ended: { ...log.routine, ...update.patch }, successor: put.row, checkMutations };
}

describe('needsFrequencyChoice', () => {
  const needsChoice = (log, fields, today = '2027-03-01') =>
    needsFrequencyChoice(log, { ...log.routine, ...fields }, today);

  test('is true for a new frequency on a routine with checks', () => {
    expect(needsChoice(perfectLog, buildWeekly(5))).toBe(true);
  });

  test('is false if the frequency is unchanged', () => {
    expect(needsChoice(perfectLog, { title: 'Long run' })).toBe(false);
  });

  test('is false without checks', () => {
    expect(needsChoice(buildLog(), buildWeekly(5))).toBe(false);
  });

  test('is false on the first day of the routine', () => {
    expect(needsChoice(perfectLog, buildWeekly(5), '2027-01-04')).toBe(false);
  });

  test('is false for an ended routine', () => {
    expect(needsChoice(perfectLog, { ...buildWeekly(5), end_date: '2027-02-28' })).toBe(false);
  });
});

describe('changeFrequencyFromNow', () => {
  test('ends the routine yesterday and starts its successor today', () => {
    const { ended, successor } = stepUp(perfectLog, '2027-03-01');
    expect(ended).toMatchObject({ freq_count: 3, end_date: '2027-02-28' });
    expect(successor).toMatchObject({
      freq_count: 5,
      start_date: '2027-03-01',
      predecessor_id: ended.id,
    });
  });

  test('keeps eight perfect weeks at 100%', () => {
    const { ended, successor } = stepUp(perfectLog, '2027-02-28');
    const checks = perfectLog.checkDates.map((date) => buildCheck(ended, date));
    const logs = [
      buildRoutineLog(ended, perfectLog.goal, checks),
      buildRoutineLog(successor, perfectLog.goal, []),
    ];
    expect(getGoalProgress(logs, '2027-02-28').percent).toBe(100);
  });

  test("moves today's check to the successor", () => {
    const { successor, checkMutations } = stepUp(
      buildLog({ checks: ['2027-02-04'] }),
      '2027-02-04',
    );
    expect(checkMutations).toMatchObject([
      { kind: 'delete' },
      { kind: 'put', row: { routine_id: successor.id, date: '2027-02-04' } },
    ]);
  });
});
