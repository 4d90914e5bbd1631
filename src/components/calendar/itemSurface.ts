import type { ViewStyle } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import type { CalendarItem } from '@domain/calendar/items';

const FILL_OPACITY = 0.22;
const OUTLINE_OPACITY = 0.5;

/** In Full and in the week, what can be ticked is outlined, and everything else is filled. */
export function getItemSurfaceStyle({ kind }: CalendarItem, color: string): ViewStyle {
  const outline = { borderWidth: 1, borderColor: applyOpacity(color, OUTLINE_OPACITY) };
  if (kind === 'laterRound') return { ...outline, borderStyle: 'dashed' };
  if (kind === 'todo' || kind === 'session') return outline;
  return { backgroundColor: applyOpacity(color, FILL_OPACITY) };
}
