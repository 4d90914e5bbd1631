import { selectDraftLogs } from '@/db/selectors/routines';
import { selectWeekStart } from '@/db/selectors/rows';
import type { CompletedGoal } from '@domain/goals/completedGoals';
import { getFinalFigures, type FinalFigures } from '@domain/goals/finalFigures';

import { useAppSelector } from '../store';

/** `goal` may be an unsaved draft, to preview a closing date. */
export function useFinalFigures(goal: CompletedGoal): FinalFigures {
  const logs = useAppSelector((state) => selectDraftLogs(state, goal));
  const weekStart = useAppSelector(selectWeekStart);
  return getFinalFigures(goal, logs, weekStart);
}
