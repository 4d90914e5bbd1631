import { addCheck, toggleCheck } from './checks';
import { buildLog } from '../../test/support/routineLogs';
import { deriveId } from '../records/ids';

const TODAY = '2027-02-04';
const NOW = '2027-02-04T09:00:00.000Z';

describe('toggleCheck', () => {
  test('adds a check whose id derives from the routine and the date', () => {
    const log = buildLog();
    expect(toggleCheck(log, '2027-02-02', TODAY, NOW)).toMatchObject([
      { kind: 'put', id: deriveId(log.routine.id, '2027-02-02'), row: { date: '2027-02-02' } },
    ]);
  });

  test('removes an existing check', () => {
    const log = buildLog({ checks: [TODAY] });
    expect(toggleCheck(log, TODAY, TODAY, NOW)).toMatchObject([
      { kind: 'delete', id: deriveId(log.routine.id, TODAY) },
    ]);
  });

  test('rejects a future date', () => {
    expect(toggleCheck(buildLog(), '2027-02-05', TODAY, NOW)).toEqual([]);
  });

  test('rejects a date before the start of the routine', () => {
    expect(toggleCheck(buildLog({ start_date: TODAY }), '2027-02-03', TODAY, NOW)).toEqual([]);
  });
});

describe('addCheck', () => {
  test('leaves an existing check unchanged', () => {
    expect(addCheck(buildLog({ checks: [TODAY] }), TODAY, TODAY, NOW)).toEqual([]);
  });
});
