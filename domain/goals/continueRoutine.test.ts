import { continueRoutine } from './continueRoutine';
import { buildLog } from '../../test/support/routineLogs';
import { buildBreak, buildGoal } from '../../test/support/rows';
import { updateRow } from '../records/mutations';

const NOW = '2027-01-12T09:00:00.000Z';
const targetGoal = buildGoal({ deadline: '2028-06-30' });

function listRows(log, table, closingDate = '2027-01-10') {
  return continueRoutine({ log, closingDate, targetGoal }, NOW)
    .filter((mutation) => mutation.kind === 'insert' && mutation.table === table)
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

test("copies the routine's own unfinished break, and no shared one", () => {
  const log = buildLog();
  const breaks = [buildBreak({ routine_id: log.routine.id, reason: 'Knee' }), buildBreak()];
  expect(listRows({ ...log, breaks }, 'breaks')).toMatchObject([{ reason: 'Knee' }]);
});

test('ends the original of a copied break on the closing day', () => {
  const log = buildLog();
  const row = buildBreak({ routine_id: log.routine.id, start_date: '2027-01-08', end_date: null });
  const continuation = { log: { ...log, breaks: [row] }, closingDate: '2027-01-10', targetGoal };
  expect(continueRoutine(continuation, NOW)).toContainEqual(
    updateRow('breaks', row.id, { end_date: '2027-01-10' }),
  );
});

test('derives the same id for any closing day', () => {
  const log = buildLog();
  expect(listRows(log, 'routines', '2027-01-09')[0].id).toBe(listRows(log, 'routines')[0].id);
});
