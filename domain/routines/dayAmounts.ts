import type { PeriodUnit } from './frequency';
import { findLastActiveDate, type RoutineLog } from './routineLog';
import { sumAmounts } from '../amounts/amounts';
import {
  addDays,
  getMonthRange,
  getWeekRange,
  isInRange,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';
import { deriveId, type Id } from '../records/ids';
import type { RoutineDayRow } from '../records/types';

type AmountFields = Pick<RoutineDayRow, 'amount' | 'increments'>;

type AmountOwner = { routine: { id: Id } };

type PeriodTotal = { period: DateRange; amount: number };

const MAX_STEPS_TO_DAILY_AMOUNT = 12;

/** Far below the schema's limit, so that the lists of several devices fit when they merge. */
const MAX_KEPT_STEP_COUNT = 100;

/** The smallest of 1, 5, 10, 50, … that reaches `dailyAmount` in at most twelve steps. */
export function getAmountStep(dailyAmount: number): number {
  for (let exponent = Number.isInteger(dailyAmount) ? 0 : -2; ; exponent += 1) {
    const step = [Number(`1e${exponent}`), Number(`5e${exponent}`)].find(
      (candidate) => dailyAmount / candidate <= MAX_STEPS_TO_DAILY_AMOUNT,
    );
    if (step !== undefined) return step;
  }
}

export function getDayAmount({ dayRows }: RoutineLog, date: LocalDate): number {
  return dayRows.get(date)?.amount ?? 0;
}

/** 0–1, and 0 for a routine without a daily amount. */
export function getAmountShare(log: RoutineLog, date: LocalDate): number {
  const { daily_amount } = log.routine;
  return daily_amount === null ? 0 : Math.min(getDayAmount(log, date) / daily_amount, 1);
}

/** The same on every device, so that an amount that two devices typed or checked counts once. */
export function getRemainderId({ routine }: AmountOwner): Id {
  return deriveId(routine.id, 'remainder');
}

/** The increments of `date` that were logged as steps. */
export function listSteps(log: RoutineLog, date: LocalDate): RoutineDayRow['increments'] {
  const remainderId = getRemainderId(log);
  return (log.dayRows.get(date)?.increments ?? [])
    .filter(({ id }) => id !== remainderId)
    .slice(-MAX_KEPT_STEP_COUNT);
}

/** Stores `amount` as `steps`, whose sum must not exceed it, and one increment for the remainder. */
export function buildAmountFields(
  log: AmountOwner,
  amount: number | null,
  steps: RoutineDayRow['increments'] = [],
): AmountFields {
  const remainder = sumAmounts([amount ?? 0, ...steps.map((step) => -step.amount)]);
  return {
    amount,
    increments: remainder > 0 ? [{ id: getRemainderId(log), amount: remainder }, ...steps] : steps,
  };
}

/** Like checks, amounts that an edit left outside the routine's dates are not counted. */
export function sumDayAmounts({ dayRows, activeRange }: RoutineLog, range = activeRange): number {
  return sumAmounts(
    [...dayRows.values()]
      .filter(({ date }) => isInRange(date, range) && isInRange(date, activeRange))
      .map(({ amount }) => amount ?? 0),
  );
}

/** The routine's latest weeks or months up to `today`, newest first. */
export function listPeriodTotals(
  log: RoutineLog,
  { unit, maxCount }: { unit: PeriodUnit; maxCount: number },
  today: LocalDate,
  weekStart: WeekStart,
): PeriodTotal[] {
  const totals: PeriodTotal[] = [];
  let date = findLastActiveDate(log, today);
  while (date !== null && date >= log.activeRange.start && totals.length < maxCount) {
    const period = unit === 'month' ? getMonthRange(date) : getWeekRange(date, weekStart);
    totals.push({ period, amount: sumDayAmounts(log, period) });
    date = addDays(period.start, -1);
  }
  return totals;
}
