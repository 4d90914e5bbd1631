import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** True if the window shows the first routine only when the content above it is shortened. */
export function useIsSmallWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH && height < MIN_REGULAR_HEIGHT;
}
