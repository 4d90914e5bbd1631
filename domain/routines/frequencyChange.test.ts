import { changeFrequency, needsFrequencyScope } from './frequencyChange';
import { buildLog, buildWeekly } from '../../test/support/routineLogs';
import { getRoutineProgress } from '../progress/progress';

/** A Saturday. */
const TODAY = '2027-01-09';

const log = buildLog({
  ...buildWeekly(2),
  start_date: '2026-12-28',
  checks: ['2026-12-28', '2026-12-30', '2027-01-05'],
});

function applyChange({ routine, checkDates }, patch, { scope = 'fromNow', today = TODAY } = {}) {
  const [mutation] = changeFrequency(routine, patch, scope, today);
  return buildLog({ ...routine, ...mutation.patch, checks: checkDates });
}

describe('needsFrequencyScope', () => {
  test('is true for a new frequency on a routine with checks', () => {
    expect(needsFrequencyScope(log, buildWeekly(5), TODAY)).toBe(true);
  });

  test('is false if the frequency is unchanged', () => {
    expect(needsFrequencyScope(log, { title: 'Long run' }, TODAY)).toBe(false);
  });

  test('is false without checks', () => {
    expect(needsFrequencyScope(buildLog(), buildWeekly(5), TODAY)).toBe(false);
  });

  test('is false on the first day of the routine', () => {
    expect(needsFrequencyScope(log, buildWeekly(5), '2026-12-28')).toBe(false);
  });

  test('is false for an ended routine', () => {
    const patch = { ...buildWeekly(5), end_date: '2027-01-08' };
    expect(needsFrequencyScope(log, patch, TODAY)).toBe(false);
  });
});

describe('changeFrequency', () => {
  test('updates the one routine, and ends its previous frequency yesterday', () => {
    expect(changeFrequency(log.routine, buildWeekly(3), 'fromNow', TODAY)).toMatchObject([
      {
        kind: 'update',
        id: log.routine.id,
        patch: { freq_count: 3, earlier_frequencies: [{ freq_count: 2, end_date: '2027-01-08' }] },
      },
    ]);
  });

  test('keeps a routine at 75% when it is made easier', () => {
    const logs = [log, applyChange(log, buildWeekly(1))];
    expect(logs.map((entry) => getRoutineProgress(entry, TODAY).percent)).toEqual([75, 75]);
  });

  test('saves a new start date with the frequency', () => {
    const patch = { ...buildWeekly(3), start_date: '2026-12-21' };
    expect(applyChange(log, patch).routine).toMatchObject(patch);
  });

  test('replaces a change made on the same day', () => {
    expect(applyChange(applyChange(log, buildWeekly(3)), buildWeekly(4)).routine).toMatchObject({
      freq_count: 4,
      earlier_frequencies: [{ freq_count: 2, end_date: '2027-01-08' }],
    });
  });

  test('leaves no earlier frequency after a change that is reverted on the same day', () => {
    const reverted = applyChange(applyChange(log, buildWeekly(3)), buildWeekly(2));
    expect(reverted.routine.earlier_frequencies).toEqual([]);
  });

  test('appends a change made on a later day', () => {
    const first = applyChange(log, buildWeekly(3));
    const second = applyChange(first, buildWeekly(4), { today: '2027-01-10' });
    expect(second.routine.earlier_frequencies).toMatchObject([
      { freq_count: 2, end_date: '2027-01-08' },
      { freq_count: 3, end_date: '2027-01-09' },
    ]);
  });

  test('replaces a change that a device in a later time zone dated tomorrow', () => {
    const first = applyChange(log, buildWeekly(3), { today: '2027-01-10' });
    expect(applyChange(first, buildWeekly(4)).routine.earlier_frequencies).toMatchObject([
      { freq_count: 2, end_date: '2027-01-08' },
    ]);
  });

  test('drops every earlier frequency with the history scope', () => {
    const first = applyChange(log, buildWeekly(3));
    const corrected = applyChange(first, buildWeekly(4), { scope: 'history' });
    expect(corrected.routine.earlier_frequencies).toEqual([]);
  });
});
