import { canSkipOn, skipDay, unskipDay } from './breaks';
import { editRoutineDay, getAmountPatch, getCheckPatch, getDayDraft } from './dayDraft';
import { buildLog, buildWeekdays } from '../../test/support/routineLogs';

/** A Thursday. */
const DATE = '2027-02-04';
const NOW = '2027-02-04T09:00:00.000Z';

function editDay(log, patch) {
  const before = getDayDraft(log, DATE);
  return editRoutineDay(log, DATE, { before, after: { ...before, ...patch } }, NOW);
}

describe('editRoutineDay', () => {
  const checkedLog = buildLog({ daily_amount: 8, checks: [DATE], days: { [DATE]: { amount: 8 } } });

  test('writes nothing for an unchanged draft', () => {
    expect(editDay(checkedLog, {})).toEqual([]);
  });

  test('removes the check when the amount falls below the daily amount', () => {
    expect(editDay(checkedLog, getAmountPatch(8, 7.5))).toMatchObject([
      { patch: { amount: 7.5 } },
      { kind: 'delete', table: 'routine_checks' },
    ]);
  });

  test('writes no skip for a draft that was skipped and then checked', () => {
    expect(editDay(buildLog(), { isSkipped: true, isChecked: true })).toMatchObject([
      { table: 'routine_checks' },
    ]);
  });

  test('clears the amount for a zero', () => {
    expect(editDay(checkedLog, getAmountPatch(8, 0))[0].patch.amount).toBeNull();
  });

  test('writes a check, its amount and a note as one new row each', () => {
    const log = buildLog({ daily_amount: 8 });
    expect(editDay(log, { ...getCheckPatch(log.routine, null, true), note: 'Hot' })).toMatchObject([
      { table: 'routine_days', row: { amount: 8, note: 'Hot' } },
      { table: 'routine_checks' },
    ]);
  });

  test('stores no row for a blank note', () => {
    expect(editDay(buildLog(), { note: ' ' })).toEqual([]);
  });

  test('deletes the skip of the day', () => {
    const log = buildLog();
    const [{ row }] = skipDay(log, DATE, NOW);
    expect(editDay({ ...log, breaks: [row] }, { isSkipped: false })).toEqual([
      { kind: 'delete', table: 'breaks', id: row.id },
    ]);
  });
});

test('unskipDay keeps a one-day break from every routine', () => {
  expect(unskipDay(buildLog({ breaks: [[DATE, DATE]] }), DATE)).toEqual([]);
});

test.each([
  ['a due day', {}, true],
  ['a checked day', { checks: [DATE] }, false],
  ['a rest day', buildWeekdays(1), false],
  ['a break day', { breaks: [[DATE, null]] }, false],
])('canSkipOn for %s', (_name, fields, canSkip) => {
  expect(canSkipOn(buildLog(fields), DATE)).toBe(canSkip);
});
