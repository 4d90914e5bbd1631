import { useDeferredValue } from 'react';

/**
 * True for a component's first render, which React follows with an interruptible background
 * render. Content that starts off screen can wait for that second render.
 */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}
