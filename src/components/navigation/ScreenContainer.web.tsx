import { useIsFocused } from 'expo-router';

import type { ScreenContainerProps } from './ScreenContainer';
import { useKeyboardFocus } from './useKeyboardFocus';
import { useScrollReplay } from './useScrollReplay';

export function useIsScreenHidden(): boolean {
  return !useIsFocused();
}

/** Excludes a hidden screen from layout, paint and the tab order, and keeps its scroll position. */
export function ScreenContainer({ children }: ScreenContainerProps) {
  const isFocused = useIsFocused();
  const handleFocus = useKeyboardFocus(isFocused);
  const handleScroll = useScrollReplay(isFocused);
  const contentVisibility = isFocused ? 'visible' : 'hidden';
  return (
    <div
      onFocus={handleFocus}
      onScrollCapture={handleScroll}
      style={{ ...CONTAINER_STYLE, contentVisibility }}
    >
      {children}
    </div>
  );
}

const CONTAINER_STYLE = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  contain: 'strict',
} as const;
