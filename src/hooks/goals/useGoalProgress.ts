import { selectGoalProgress } from '@/db/selectors/progress';
import { useToday } from '@/shared/clock';
import type { Progress } from '@domain/progress/progress';
import type { Id } from '@domain/records/ids';

import { useAppSelector } from '../store';

export function useGoalProgress(goalId: Id): Progress {
  const today = useToday();
  return useAppSelector((state) => selectGoalProgress(state, goalId, today));
}
