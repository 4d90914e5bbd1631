import { getDayStatus, writeRoutineDay } from './routineDays';
import { buildLog, buildWeekdays, buildWeekly } from '../../test/support/routineLogs';
import { deriveId } from '../records/ids';
import { updateRow } from '../records/mutations';

/** A Saturday. */
const TODAY = '2027-01-09';
const YESTERDAY = '2027-01-08';
const NOW = `${TODAY}T09:00:00.000Z`;

describe('getDayStatus', () => {
  const breaks = [[YESTERDAY, null]];

  test.each([
    ['a checked day within a break', 'checked', { breaks, checks: [YESTERDAY] }, YESTERDAY],
    ['an unchecked past due day', 'missed', {}, YESTERDAY],
    ['a future day of an open break', 'break', { breaks }, '2027-06-01'],
    ['a day off', 'rest', buildWeekdays(1), YESTERDAY],
    ['an unchecked past day of a quota', 'rest', buildWeekly(3), YESTERDAY],
    ['an unchecked today', 'future', {}, TODAY],
    ['a day before the start', 'outside', { breaks, start_date: TODAY }, YESTERDAY],
  ])('of %s is %s', (_, status, fields, date) => {
    expect(getDayStatus(buildLog(fields), date, TODAY)).toBe(status);
  });
});

describe('writeRoutineDay', () => {
  const log = buildLog({ days: { [YESTERDAY]: { amount: 3, note: 'Windy' } } });

  test('creates a row with an id derived from the routine and the date', () => {
    expect(writeRoutineDay(log, TODAY, { planned: true }, NOW)).toMatchObject([
      { kind: 'put', id: deriveId(log.routine.id, TODAY), row: { planned: true, note: null } },
    ]);
  });

  test('updates only the given fields of an existing row', () => {
    expect(writeRoutineDay(log, YESTERDAY, { amount: null }, NOW)).toEqual([
      updateRow('routine_days', deriveId(log.routine.id, YESTERDAY), { amount: null }),
    ]);
  });

  test('creates no empty row', () => {
    expect(writeRoutineDay(log, TODAY, { amount: null }, NOW)).toEqual([]);
  });
});
