import { useEffect, useEffectEvent } from 'react';

/** Keeps a browser from turning the touch in progress into a scroll, which would cancel it. */
export function useTouchScrollLock(isLocked: boolean): void {
  const handleTouchMove = useEffectEvent((event: TouchEvent) => {
    if (isLocked && event.cancelable) event.preventDefault();
  });

  // A touch is cancelable only if the listener was registered before it started.
  useEffect(() => {
    const listener = (event: TouchEvent) => handleTouchMove(event);
    document.addEventListener('touchmove', listener, { passive: false });
    return () => document.removeEventListener('touchmove', listener);
  }, []);
}
