import { backdateContinuation, continueRoutine } from './continueRoutine';
import { buildLog } from '../../test/support/routineLogs';
import { buildGoal, buildRoutine } from '../../test/support/rows';
import { resolveInstant } from '../dates/instant';
import { updateRow } from '../records/mutations';

const NOW = resolveInstant('2027-01-12', '09:00');
const targetGoal = buildGoal({ deadline: '2028-06-30' });

function listRows(log, table, closingDate = '2027-01-10') {
  return continueRoutine({ log, closingDate, targetGoal }, NOW)
    .filter((mutation) => 'row' in mutation && mutation.table === table)
    .map(({ row }) => row);
}

test('starts under the target goal on the next day', () => {
  expect(listRows(buildLog({ reminder_time: '07:00' }), 'routines')).toMatchObject([
    { goal_id: targetGoal.id, start_date: '2027-01-11', end_date: null, reminder_time: '07:00' },
  ]);
});

test('ends the original on the closing day', () => {
  const log = buildLog();
  expect(continueRoutine({ log, closingDate: '2027-01-10', targetGoal }, NOW)).toContainEqual(
    updateRow('routines', log.routine.id, { end_date: '2027-01-10' }),
  );
});

test('moves a scheduled routine and keeps its dates', () => {
  const dates = { start_date: '2027-03-01', end_date: '2027-04-01' };
  const log = buildLog(dates);
  expect(continueRoutine({ log, closingDate: '2027-01-10', targetGoal }, NOW)).toEqual([
    updateRow('routines', log.routine.id, { ...dates, goal_id: targetGoal.id }),
  ]);
});

test.each([
  ['on the deadline', '2027-12-31', '2028-06-30'],
  ['on the closing day', '2027-01-10', null],
  ['on another day', '2027-05-01', '2027-05-01'],
])('maps an end %s', (_name, end_date, expected) => {
  expect(listRows(buildLog({ end_date }), 'routines')[0].end_date).toBe(expected);
});

test.each(['routine_checks', 'routine_days'])('copies the %s after the closing day', (table) => {
  const days = { '2027-01-10': { amount: 4 }, '2027-01-11': { amount: 5 } };
  const log = buildLog({ checks: Object.keys(days), days });
  const [{ id }] = listRows(log, 'routines');
  expect(listRows(log, table)).toMatchObject([{ routine_id: id, date: '2027-01-11' }]);
});

test('derives the same id for any closing day', () => {
  const log = buildLog();
  expect(listRows(log, 'routines', '2027-01-09')[0].id).toBe(listRows(log, 'routines')[0].id);
});

test('makes a break of the days since the routine ended', () => {
  expect(listRows(buildLog({ end_date: '2027-01-08' }), 'breaks', '2027-01-08')).toMatchObject([
    { start_date: '2027-01-09', end_date: '2027-01-11' },
  ]);
});

describe('backdateContinuation', () => {
  const dates = { start_date: '2027-01-06', end_date: '2027-01-10' };
  const log = buildLog(dates);

  test.each([
    ['an earlier closing day', '2027-01-08', ['2027-01-08', '2027-01-09']],
    ["a closing day before the routine's start", '2027-01-04', ['2027-01-06', '2027-01-07']],
  ])('moves both routines for %s', (_name, closingDate, [end_date, start_date]) => {
    const continuation = buildRoutine({ start_date: '2027-01-11' });
    expect(backdateContinuation(log, continuation, closingDate, NOW)).toEqual([
      updateRow('routines', log.routine.id, { end_date }),
      updateRow('routines', continuation.id, { start_date, earlier_frequencies: [] }),
    ]);
  });

  test('keeps the frequency that the moved days had', () => {
    const earlier_frequencies = [
      { freq_type: 'weekly_n', freq_count: 2, weekdays: null, end_date: '2027-01-09' },
    ];
    const continuation = buildRoutine({ start_date: '2027-01-11' });
    expect(
      backdateContinuation(
        buildLog({ ...dates, earlier_frequencies }),
        continuation,
        '2027-01-07',
        NOW,
      ),
    ).toContainEqual(
      updateRow('routines', continuation.id, { start_date: '2027-01-08', earlier_frequencies }),
    );
  });

  test.each([
    ['a later closing day', '2027-01-11', '2027-01-12'],
    ['a start that the user moved', '2027-01-18', '2027-01-08'],
  ])('changes nothing for %s', (_name, start_date, closingDate) => {
    expect(backdateContinuation(log, buildRoutine({ start_date }), closingDate, NOW)).toEqual([]);
  });
});
