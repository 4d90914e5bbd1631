import { sumAmounts } from '../amounts/amounts';
import { groupBy } from '../collections';
import { listComebacks, type Comeback } from './comebacks';
import { findNotableStreak, type Quantity } from './finalFigures';
import { getYearRange } from './yearReview';
import { resolveInstant } from '../dates/instant';
import {
  addDays,
  intersectRanges,
  isInRange,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';
import { getAmountProgress, isRoutineCounted } from '../progress/amountProgress';
import type { Id } from '../records/ids';
import type { Goal, GoalEntry, Routine, Todo } from '../records/types';
import { sumDayAmounts } from '../routines/dayAmounts';
import {
  countChecksByDate,
  getLifetimeLog,
  omitPredecessors,
  type RoutineLog,
} from '../routines/routineLog';
import { countStreakDays, type DatedStreak } from '../routines/streaks';

type AccountHistory = {
  goals: readonly Goal[];
  /** They include the checks that an earlier closing day left outside a goal. */
  logs: readonly RoutineLog[];
  entries: readonly GoalEntry[];
  todos: readonly Todo[];
};

/** What a goal or a routine added in the year or, with `initialAmount`, its last measurement. */
export type YearAmount = Quantity & {
  id: Id;
  goalId: Id;
  title: string;
  initialAmount: number | null;
};

export type YearActivity = {
  checkCounts: ReadonlyMap<LocalDate, number>;
  amounts: YearAmount[];
  /** One for each routine, longest first. */
  bestStreaks: (DatedStreak & { routine: Routine })[];
  /** Longest gap first. A return to several goals on one day is one comeback. */
  comebacks: (Comeback & { goal: Goal })[];
  doneTodoCount: number;
};

function listGoalAmounts({ goals, logs, entries }: AccountHistory, range: DateRange): YearAmount[] {
  const entriesByGoal = groupBy(entries, (entry) => entry.goal_id);
  const logsByGoal = groupBy(logs, (log) => log.goal.id);

  return goals.flatMap((goal): YearAmount[] => {
    const { id, title, unit } = goal;
    const progress = getAmountProgress(goal, entriesByGoal.get(id) ?? [], logsByGoal.get(id) ?? []);
    const getAmountOn = (date: LocalDate) =>
      progress?.history.filter((item) => item.date <= date).at(-1)?.goalAmount ?? goal.start_amount;
    const initialAmount = getAmountOn(addDays(range.start, -1));
    const finalAmount = getAmountOn(range.end);
    if (finalAmount === initialAmount) return [];

    const source = { id, goalId: id, title, unit };
    return goal.measure === 'latest'
      ? [{ ...source, initialAmount, amount: finalAmount }]
      : [{ ...source, initialAmount: null, amount: sumAmounts([finalAmount, -initialAmount]) }];
  });
}

/** Omits the routines whose amounts are part of their goal's. */
function listRoutineAmounts({ logs }: AccountHistory, range: DateRange): YearAmount[] {
  return logs
    .filter(({ goal, routine }) => goal.target_amount === null || !isRoutineCounted(goal, routine))
    .map((log) => {
      const { id, goal_id: goalId, title, unit } = log.routine;
      return { id, goalId, title, unit, initialAmount: null, amount: sumDayAmounts(log, range) };
    })
    .filter(({ amount }) => amount > 0);
}

function countDoneTodos({ todos }: AccountHistory, range: DateRange): number {
  const start = resolveInstant(range.start, '00:00');
  const end = resolveInstant(addDays(range.end, 1), '00:00');
  return todos.filter(({ done_at }) => done_at && done_at >= start && done_at < end).length;
}

/** A streak that crosses the year's boundary counts only its part inside the year. */
export function getYearActivity(
  history: AccountHistory,
  year: number,
  today: LocalDate,
  weekStart: WeekStart,
): YearActivity {
  const { goals, logs } = history;
  const range = getYearRange(year);
  const lifetimeLogs = omitPredecessors(logs).map(getLifetimeLog);
  const bestStreaks = lifetimeLogs.flatMap((log) => {
    const yearLog = { ...log, activeRange: intersectRanges(log.activeRange, range) };
    const streak = findNotableStreak([yearLog], today, weekStart);
    return streak ? [{ ...streak, routine: log.routine }] : [];
  });
  const comebacks = goals.flatMap((goal) =>
    listComebacks(
      logs.filter((log) => log.goal.id === goal.id),
      weekStart,
    )
      .filter(({ date }) => isInRange(date, range))
      .map((comeback) => ({ ...comeback, goal })),
  );

  return {
    checkCounts: countChecksByDate(logs, range),
    amounts: [...listGoalAmounts(history, range), ...listRoutineAmounts(history, range)],
    bestStreaks: bestStreaks.sort((left, right) => countStreakDays(right) - countStreakDays(left)),
    comebacks: comebacks
      .sort((left, right) => right.gapDayCount - left.gapDayCount)
      .filter(({ date }, index) => comebacks.findIndex((other) => other.date === date) === index),
    doneTodoCount: countDoneTodos(history, range),
  };
}
