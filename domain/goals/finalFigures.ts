import { countDaysSpent, type CompletedGoal } from './completedGoals';
import { sumAmounts } from '../amounts/amounts';
import type { LocalDate, WeekStart } from '../dates/localDate';
import { getAmountProgress, isSameUnit } from '../progress/amountProgress';
import { getGoalProgress, type Progress } from '../progress/progress';
import { getTodoProgress, type TodoProgress } from '../progress/todoProgress';
import type { GoalEntry, Todo } from '../records/types';
import { sumDayAmounts } from '../routines/dayAmounts';
import { getLifetimeLog, listCheckDates, type RoutineLog } from '../routines/routineLog';
import { findLongestStreak, listStreaks, type DatedStreak } from '../routines/streaks';

/** A completed goal with the rows that belong to it. */
export type GoalHistory = {
  goal: CompletedGoal;
  logs: readonly RoutineLog[];
  entries: readonly GoalEntry[];
  todos: readonly Todo[];
};

export type Quantity = { amount: number; unit: string | null };

/** A figure that the goal did not use is null. */
export type FinalFigures = {
  quantity: Quantity | null;
  progress: Progress | null;
  bestStreak: DatedStreak | null;
  todoProgress: TodoProgress | null;
  dayCount: number;
};

const MIN_STREAK_LENGTH = 2;

/** A goal without a target reports its routines' total, in the first unit that has one. */
function getFinalQuantity({ goal, logs, entries }: GoalHistory): Quantity | null {
  const progress = getAmountProgress(goal, entries, logs);
  if (progress) {
    return progress.coveredAmount === 0 ? null : { amount: progress.amount, unit: goal.unit };
  }
  const unit = logs.find((log) => log.routine.unit && sumDayAmounts(log) > 0)?.routine.unit;
  if (!unit) return null;
  const unitLogs = logs.filter((log) => isSameUnit(unit, log.routine.unit));
  return { amount: sumAmounts(unitLogs.map((log) => sumDayAmounts(log))), unit };
}

/**
 * The longest streak up to `date` that holds a check of `logs`, with its days under a previous goal.
 * One day or period alone is not reported.
 */
export function findNotableStreak(
  logs: readonly RoutineLog[],
  date: LocalDate,
  weekStart: WeekStart,
): DatedStreak | null {
  const streaks = logs.flatMap((log) =>
    listStreaks(getLifetimeLog(log), date, weekStart).filter(
      (streak) => listCheckDates(log, streak).length > 0,
    ),
  );
  return findLongestStreak(streaks.filter(({ length }) => length >= MIN_STREAK_LENGTH));
}

/** Omits the rounds that a repeating to-do has generated for days after the goal's completion. */
export function listCountedTodos({ goal, todos }: GoalHistory): Todo[] {
  const isLaterRound = ({ generated_hash, due_date }: Todo) =>
    generated_hash !== null && due_date !== null && due_date > goal.completed_on;
  return todos.filter((todo) => !isLaterRound(todo));
}

/** The figures as of the day on which the goal was completed. */
export function getFinalFigures(history: GoalHistory, weekStart: WeekStart): FinalFigures {
  const progress = getGoalProgress(history.logs, history.goal.completed_on);
  const todoProgress = getTodoProgress(listCountedTodos(history));
  return {
    quantity: getFinalQuantity(history),
    progress: progress.checkCount > 0 ? progress : null,
    bestStreak: findNotableStreak(history.logs, history.goal.completed_on, weekStart),
    todoProgress: todoProgress?.doneCount ? todoProgress : null,
    dayCount: countDaysSpent(history.goal),
  };
}
