import { useIsFocused } from 'expo-router';

import type { ScreenContainerProps } from './ScreenContainer';
import { useKeyboardFocus } from './useKeyboardFocus';

/**
 * With any other presentation a covered screen gets `display: none`. That discards its layout and
 * scroll offset, and FlashList then measures every row as 0 high and mounts them all.
 */
export const STACK_PRESENTATION = 'transparentModal';

/** Excludes a hidden screen from layout, paint and the tab order, and keeps its last layout. */
export function ScreenContainer({ children }: ScreenContainerProps) {
  const isFocused = useIsFocused();
  const handleFocus = useKeyboardFocus(isFocused);
  const contentVisibility = isFocused ? 'visible' : 'hidden';

  return (
    <div onFocus={handleFocus} style={{ ...CONTAINER_STYLE, contentVisibility }}>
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
