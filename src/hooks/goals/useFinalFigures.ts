import { shallowEqual } from 'react-redux';

import { selectLinkedTodos } from '@/db/selectors/goalHistory';
import { selectDraftLogs } from '@/db/selectors/routines';
import { selectBucketRows, selectWeekStart } from '@/db/selectors/rows';
import type { CompletedGoal } from '@domain/goals/completedGoals';
import { getFinalFigures, type FinalFigures, type GoalHistory } from '@domain/goals/finalFigures';

import { useAppSelector } from '../store';

export function useGoalHistory(goal: CompletedGoal): GoalHistory {
  const logs = useAppSelector((state) => selectDraftLogs(state, goal));
  const entries = useAppSelector((state) => selectBucketRows(state, 'goal_entries', goal.id));
  const todos = useAppSelector((state) => selectLinkedTodos(state, goal.id), shallowEqual);
  return { goal, logs, entries, todos };
}

/** `goal` may be an unsaved draft, to preview a closing date. */
export function useFinalFigures(goal: CompletedGoal): FinalFigures {
  const history = useGoalHistory(goal);
  const weekStart = useAppSelector(selectWeekStart);
  return getFinalFigures(history, weekStart);
}
