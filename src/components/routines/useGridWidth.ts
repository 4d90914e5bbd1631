import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

/** The inner width of a full-width card. Deriving it from the window avoids a measuring pass. */
export function useGridWidth(): number {
  return Math.min(useWindowDimensions().width, sizes.contentMaxWidth) - 4 * spacing.md;
}
