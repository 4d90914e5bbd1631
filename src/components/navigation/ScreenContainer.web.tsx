import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import type { ScreenContainerProps } from './ScreenContainer';
import { useKeyboardFocus } from './useKeyboardFocus';

/**
 * With any other presentation a covered screen gets `display: none`. That discards its layout and
 * scroll offset, and FlashList then measures every row as 0 high and mounts them all.
 */
export const STACK_PRESENTATION = 'transparentModal';

export function useIsScreenHidden(): boolean {
  return !useIsFocused();
}

/** Excludes a hidden screen from layout, paint and the tab order, and keeps its last layout. */
export function ScreenContainer({ children }: ScreenContainerProps) {
  const isFocused = useIsFocused();
  const handleFocus = useKeyboardFocus(isFocused);
  const contentVisibility = isFocused ? 'visible' : 'hidden';
  const containerRef = useRef<HTMLDivElement>(null);

  // A browser lays out a preloaded screen only when it is measured.
  useEffect(() => {
    const timer = setTimeout(() =>
      containerRef.current?.firstElementChild?.getBoundingClientRect(),
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <div ref={containerRef} onFocus={handleFocus} style={{ ...CONTAINER_STYLE, contentVisibility }}>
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
