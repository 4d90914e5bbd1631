import { selectGoalColor } from '@/db/selectors/goals';
import { useTheme } from '@/theme/ThemeProvider';
import type { Id } from '@domain/records/ids';

import { useAppSelector } from '../store';

/** The color of the goal's vision in the current theme. */
export function useGoalColor(goalId: Id | null): string {
  const { visionColors } = useTheme();
  return visionColors[useAppSelector((state) => selectGoalColor(state, goalId))];
}
