import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/shared/useBottomInset';
import { spacing } from '@/theme/tokens';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';

import { HEADER_HEIGHT, MIN_FULL_MONTH_HEIGHT, WEEKDAY_ROW_HEIGHT } from './gridMetrics';

/** The height of the weeks of a month that fills the space between the header and the tab bar. */
export function useFullMonthHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  const spaceAbove = useSafeAreaInsets().top + HEADER_HEIGHT + WEEKDAY_ROW_HEIGHT;
  const spaceBelow = useBottomInset() + spacing.ms;
  const minHeight = MIN_FULL_MONTH_HEIGHT * Math.min(fontScale, MAX_GRID_FONT_SCALE);
  return Math.max(height - spaceAbove - spaceBelow, minHeight);
}
