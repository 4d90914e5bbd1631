import { selectEventColor } from '@/db/selectors/goals';
import { useTheme } from '@/theme/ThemeProvider';
import type { CalendarEvent } from '@domain/records/types';

import { useAppSelector } from '../store';

/** The color of `selectEventColor` in the current theme. */
export function useEventColor(event: Pick<CalendarEvent, 'color' | 'goal_id'>): string {
  const { visionColors } = useTheme();
  return visionColors[useAppSelector((state) => selectEventColor(state, event))];
}
