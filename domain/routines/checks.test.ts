import { addCheck, checkReachedAmount, removeCheck } from './checks';
import { buildLog } from '../../test/support/routineLogs';
import { deriveId } from '../records/ids';

const TODAY = '2027-02-04';
const NOW = '2027-02-04T09:00:00.000Z';

describe('addCheck', () => {
  test('adds a check whose id derives from the routine and the date', () => {
    const log = buildLog();
    expect(addCheck(log, '2027-02-02', TODAY, NOW)).toMatchObject([
      { kind: 'put', id: deriveId(log.routine.id, '2027-02-02'), row: { date: '2027-02-02' } },
    ]);
  });

  test('rejects a future date', () => {
    expect(addCheck(buildLog(), '2027-02-05', TODAY, NOW)).toEqual([]);
  });

  test('rejects a date before the start of the routine', () => {
    expect(addCheck(buildLog({ start_date: TODAY }), '2027-02-03', TODAY, NOW)).toEqual([]);
  });

  test('leaves an existing check unchanged', () => {
    expect(addCheck(buildLog({ checks: [TODAY] }), TODAY, TODAY, NOW)).toEqual([]);
  });
});

test('removeCheck deletes the row that addCheck wrote', () => {
  const log = buildLog();
  const [{ id }] = addCheck(log, TODAY, TODAY, NOW);

  expect(removeCheck(log, TODAY)).toEqual([{ kind: 'delete', table: 'routine_checks', id }]);
});

test.each([
  [4, 1],
  [5, 1],
  [6, 0],
  [null, 0],
])('with 5 of 8 logged today, a daily amount of %p adds %i checks', (dailyAmount, expected) => {
  const log = buildLog({ daily_amount: 8, days: { [TODAY]: { amount: 5 } } });
  expect(checkReachedAmount(log, dailyAmount, TODAY, NOW)).toHaveLength(expected);
});
