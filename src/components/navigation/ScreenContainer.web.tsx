import { useIsFocused } from 'expo-router';

import type { ScreenContainerProps } from './ScreenContainer';
import { useKeyboardFocus } from './useKeyboardFocus';

/**
 * With any other presentation a covered screen gets `display: none`. That discards its layout and
 * scroll offset, and FlashList then measures every row as 0 high and mounts them all.
 */
export const STACK_PRESENTATION = 'transparentModal';

/**
 * Excludes a hidden screen from paint and the tab order. It stays laid out, because FlashList
 * measures its rows there too, and under `content-visibility` each measurement is a new layout.
 */
export function ScreenContainer({ children }: ScreenContainerProps) {
  const isFocused = useIsFocused();
  const handleFocus = useKeyboardFocus(isFocused);
  const visibility = isFocused ? 'visible' : 'hidden';

  return (
    <div onFocus={handleFocus} style={{ ...CONTAINER_STYLE, visibility }}>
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
