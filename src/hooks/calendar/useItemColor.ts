import { selectItemColor } from '@/db/selectors/calendar';
import { useTheme } from '@/theme/ThemeProvider';
import type { CalendarItem } from '@domain/calendar/items';

import { useAppSelector } from '../store';

/** The color of `selectItemColor` in the current theme. */
export function useItemColor(item: CalendarItem): string {
  const { colors, visionColors } = useTheme();
  const color = useAppSelector((state) => selectItemColor(state, item));
  return color === null ? colors.muted : visionColors[color];
}
