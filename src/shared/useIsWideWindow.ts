import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme/tokens';

/** True on tablets, desktop browsers and phones in landscape. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width > sizes.sheetMaxWidth;
}
