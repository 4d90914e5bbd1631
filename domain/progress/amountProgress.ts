import { getPercent } from './progress';
import { sumAmounts } from '../amounts/amounts';
import { isInRange, type LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';
import type { Goal, GoalEntry, Routine } from '../records/types';
import type { RoutineLog } from '../routines/routineLog';
import { foldText } from '../text/search';
import { compareStrings } from '../text/text';

export type GoalTarget = Pick<Goal, 'target_amount' | 'start_amount' | 'unit' | 'measure'>;

/** A goal entry, or one day's amount of a routine. */
type AmountRecord = {
  id: Id;
  date: LocalDate;
  amount: number;
  note: string | null;
  /** Null for a goal entry. */
  routine: Routine | null;
};

export type AmountHistoryItem = AmountRecord & {
  /** The goal's amount after this item. */
  goalAmount: number;
  /** The difference that this item made to the goal's amount. */
  change: number;
};

export type AmountProgress = {
  amount: number;
  targetAmount: number;
  /** The distance covered from the start. Negative for movement away from the target. */
  coveredAmount: number;
  /** The distance to the target, and 0 once it is reached or passed. */
  remainingAmount: number;
  /** A whole number from 0 to 100, which is 100 only if `remainingAmount` is 0. */
  percent: number;
  /** Oldest first. */
  history: readonly AmountHistoryItem[];
};

/** The target fields of `goal`, or those of a goal without a target. */
export function getGoalTarget(goal?: Partial<GoalTarget>): GoalTarget {
  const { target_amount = null, start_amount = 0, unit = null, measure = 'total' } = goal ?? {};
  return { target_amount, start_amount, unit, measure };
}

/** Ignores case and accents. A blank unit matches nothing. */
export function isSameUnit(left: string | null, right: string | null): boolean {
  const folded = foldText(left?.trim() ?? '');
  return folded !== '' && folded === foldText(right?.trim() ?? '');
}

export function isRoutineCounted(goal: Goal, routine: Routine): boolean {
  return goal.measure === 'total' && isSameUnit(goal.unit, routine.unit);
}

/** In order of creation, which is the same on every device. */
function listEntryRecords(entries: readonly GoalEntry[]): AmountRecord[] {
  return [...entries]
    .sort(
      (left, right) =>
        compareStrings(left.created_at, right.created_at) || compareStrings(left.id, right.id),
    )
    .map(({ id, date, amount, note }) => ({ id, date, amount, note, routine: null }));
}

function listRoutineRecords({ routine, dayRows, activeRange }: RoutineLog): AmountRecord[] {
  return [...dayRows.values()].flatMap(({ id, date, amount, note }) =>
    amount && isInRange(date, activeRange) ? [{ id, date, amount, note, routine }] : [],
  );
}

/** Oldest first. `entries` and `logs` are those of `goal`. */
export function buildAmountHistory(
  goal: Goal,
  entries: readonly GoalEntry[],
  logs: readonly RoutineLog[],
): AmountHistoryItem[] {
  const records = [
    ...logs.filter((log) => isRoutineCounted(goal, log.routine)).flatMap(listRoutineRecords),
    ...listEntryRecords(entries),
  ].sort((left, right) => compareStrings(left.date, right.date));

  let goalAmount = goal.start_amount;
  return records.map((record) => {
    const previousAmount = goalAmount;
    goalAmount = goal.measure === 'total' ? sumAmounts([goalAmount, record.amount]) : record.amount;
    return { ...record, goalAmount, change: sumAmounts([goalAmount, -previousAmount]) };
  });
}

/** Null for a goal without a target. `entries` and `logs` are those of `goal`. */
export function getAmountProgress(
  goal: Goal,
  entries: readonly GoalEntry[],
  logs: readonly RoutineLog[],
): AmountProgress | null {
  const { start_amount: startAmount, target_amount: targetAmount } = goal;
  if (targetAmount === null) return null;

  const history = buildAmountHistory(goal, entries, logs);
  const amount = history.at(-1)?.goalAmount ?? startAmount;
  const measureDistance = (from: number, to: number) =>
    sumAmounts(targetAmount > startAmount ? [to, -from] : [from, -to]);
  const coveredAmount = measureDistance(startAmount, amount);

  return {
    amount,
    targetAmount,
    coveredAmount,
    remainingAmount: Math.max(measureDistance(amount, targetAmount), 0),
    percent:
      getPercent(Math.max(coveredAmount, 0), measureDistance(startAmount, targetAmount)) ?? 0,
    history,
  };
}
