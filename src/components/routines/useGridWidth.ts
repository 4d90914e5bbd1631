import { useContentWidth } from '@/shared/useContentWidth';
import { spacing } from '@/theme/tokens';

/** The inner width of a full-width card. */
export function useGridWidth(): number {
  return useContentWidth() - 2 * spacing.md;
}
