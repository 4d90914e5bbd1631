import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

/** The width of a screen's content. Deriving it from the window avoids a measuring pass. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, sizes.contentMaxWidth) - 2 * spacing.md;
}
