import { useEffect, useRef, type FocusEvent } from 'react';

import { sizes, spacing } from '@/theme/tokens';

/** The height of the tab bar with a floating button above it. */
const COVERED_HEIGHT = sizes.tabBar + sizes.button + spacing.xl;

/**
 * Web only. Returns the `onFocus` handler of a screen, which scrolls the control with the keyboard
 * focus clear of floating bars, and focuses it again when the user comes back to the screen.
 */
export function useKeyboardFocus(isScreenFocused: boolean) {
  const controlRef = useRef<HTMLElement | null>(null);

  useEffect(() => {
    if (!isScreenFocused || !controlRef.current) return;
    // A suspended list is displayed again after this commit.
    const frame = requestAnimationFrame(() => {
      if (document.activeElement === document.body) controlRef.current?.focus();
    });
    return () => cancelAnimationFrame(frame);
  }, [isScreenFocused]);

  return function handleFocus({ target, currentTarget }: FocusEvent<HTMLElement>) {
    // React also bubbles the events of sheets, which are portals.
    if (!currentTarget.contains(target)) return;
    // Text inputs match `:focus-visible` after a tap too.
    controlRef.current = target.matches(':focus-visible:not(input, textarea)') ? target : null;
    controlRef.current?.style.setProperty('scroll-margin-bottom', `${COVERED_HEIGHT}px`);
    controlRef.current?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  };
}
