import { countDaysSpent, type CompletedGoal } from './completedGoals';
import type { WeekStart } from '../dates/localDate';
import { getGoalProgress, type Progress } from '../progress/progress';
import type { RoutineLog } from '../routines/routineLog';
import { findLongestStreak, getBestStreak, type Streak } from '../routines/streaks';

export type FinalFigures = { progress: Progress; bestStreak: Streak | null; dayCount: number };

/** The figures as of the day on which `goal` was completed. */
export function getFinalFigures(
  goal: CompletedGoal,
  logs: readonly RoutineLog[],
  weekStart: WeekStart,
): FinalFigures {
  return {
    progress: getGoalProgress(logs, goal.completed_on),
    bestStreak: findLongestStreak(
      logs.map((log) => getBestStreak(log, goal.completed_on, weekStart)),
    ),
    dayCount: countDaysSpent(goal),
  };
}
