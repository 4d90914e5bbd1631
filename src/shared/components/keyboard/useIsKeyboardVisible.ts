import { useKeyboardState } from 'react-native-keyboard-controller';

/** Always false in a browser, whose keyboard resizes the viewport instead of covering it. */
export function useIsKeyboardVisible(): boolean {
  return useKeyboardState((state) => state.isVisible);
}
