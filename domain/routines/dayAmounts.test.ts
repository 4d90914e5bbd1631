import { randomUUID } from 'node:crypto';

import { addAmountStep, addCheck, removeAmountStep, removeCheck } from './checks';
import { getAmountShare, getAmountStep, listPeriodTotals, sumDayAmounts } from './dayAmounts';
import { buildLog } from '../../test/support/routineLogs';
import { getRoutineProgress } from '../progress/progress';

const TODAY = '2027-02-04';
const NOW = '2027-02-04T09:00:00.000Z';

const buildWaterLog = (amount, fields = {}) =>
  buildLog({ daily_amount: 8, days: { [TODAY]: { amount, note: 'Hot' } }, ...fields });

const addStep = (log, date = TODAY) =>
  addAmountStep(log, { date, stepId: randomUUID() }, TODAY, NOW);

test.each([
  [8, 1],
  [20, 5],
  [100, 10],
  [10_000, 1000],
  [2.5, 0.5],
  [0.01, 0.01],
])('a daily amount of %d has a step of %d', (dailyAmount, step) => {
  expect(getAmountStep(dailyAmount)).toBe(step);
});

describe('a check of a routine with a daily amount', () => {
  test('raises the amount to the daily amount', () => {
    expect(addCheck(buildWaterLog(5), TODAY, TODAY, NOW)).toMatchObject([
      { table: 'routine_checks' },
      { patch: { amount: 8 } },
    ]);
  });

  test('never lowers the amount', () => {
    expect(addCheck(buildWaterLog(9), TODAY, TODAY, NOW)).toHaveLength(1);
  });

  test('takes the amount with it when removed, and leaves the note', () => {
    const [, { patch }] = removeCheck(buildWaterLog(8, { checks: [TODAY] }), TODAY);
    expect(patch).toEqual({ amount: null, increments: [] });
  });
});

describe('addAmountStep', () => {
  test('makes no check below the daily amount', () => {
    expect(addStep(buildWaterLog(6))).toMatchObject([{ patch: { amount: 7 } }]);
  });

  test('makes the check at the daily amount', () => {
    expect(addStep(buildWaterLog(7))).toMatchObject([{ table: 'routine_checks' }, {}]);
  });

  test('makes no second check above the daily amount', () => {
    const log = buildWaterLog(8, { checks: [TODAY] });
    expect(addStep(log)).toMatchObject([{ patch: { amount: 9 } }]);
  });

  test('rejects a future date', () => {
    expect(addStep(buildWaterLog(1), '2027-02-05')).toEqual([]);
  });
});

describe('removeAmountStep', () => {
  function removeStep(stepCount, fields = {}) {
    const increments = Array.from({ length: stepCount }, () => ({ id: randomUUID(), amount: 1 }));
    const days = { [TODAY]: { amount: stepCount, increments } };
    return removeAmountStep(buildLog({ daily_amount: 8, days, ...fields }), TODAY, NOW);
  }

  test('clears the amount with the only step', () => {
    expect(removeStep(1)).toMatchObject([{ patch: { amount: null, increments: [] } }]);
  });

  test('removes the check that the step made', () => {
    expect(removeStep(8, { checks: [TODAY] })).toMatchObject([
      { kind: 'delete', table: 'routine_checks' },
      { patch: { amount: 7 } },
    ]);
  });

  test('keeps the check at the daily amount', () => {
    expect(removeStep(9, { checks: [TODAY] })).toMatchObject([{ patch: { amount: 8 } }]);
  });

  test('leaves a typed amount unchanged', () => {
    expect(removeAmountStep(buildWaterLog(5), TODAY, NOW)).toEqual([]);
  });
});

test('a partial amount fills its share and leaves progress unchanged', () => {
  const log = buildWaterLog(6, { start_date: TODAY });
  expect(getAmountShare(log, TODAY)).toBe(0.75);
  expect(getRoutineProgress(log, TODAY).percent).toBe(0);
});

describe('totals', () => {
  const log = buildLog({
    start_date: '2027-01-20',
    days: {
      '2027-01-19': { amount: 100 },
      '2027-01-20': { amount: 5 },
      '2027-02-01': { amount: 0.1 },
      '2027-02-02': { amount: 0.2 },
    },
  });
  const listAmounts = (unit) =>
    listPeriodTotals(log, { unit, maxCount: 6 }, TODAY, 'mon').map(({ amount }) => amount);

  test('exclude days before the start', () => {
    expect(sumDayAmounts(log)).toBe(5.3);
  });

  test('are listed by week, newest first', () => {
    expect(listAmounts('week')).toEqual([0.3, 0, 5]);
  });

  test('are listed by month, newest first', () => {
    expect(listAmounts('month')).toEqual([0.3, 5]);
  });
});
