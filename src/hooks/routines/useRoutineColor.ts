import { selectGoalColor } from '@/db/selectors/goals';
import { useAppSelector } from '@/hooks/store';
import { useTheme } from '@/theme/ThemeProvider';
import type { Routine } from '@domain/records/types';

/** The current theme's color for the vision that `routine` serves. */
export function useRoutineColor(routine: Routine | undefined): string {
  const { visionColors } = useTheme();
  const colorName = useAppSelector((state) => selectGoalColor(state, routine?.goal_id ?? null));
  return visionColors[colorName];
}
