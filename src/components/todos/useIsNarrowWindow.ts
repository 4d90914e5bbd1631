import { useWindowDimensions } from 'react-native';

const MIN_LABELED_ROW_WIDTH = 350;

/** Whether a row of four chips with their full labels would overflow the window. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_LABELED_ROW_WIDTH;
}
