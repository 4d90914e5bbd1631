import { useEffect, useEffectEvent, useLayoutEffect } from 'react';

/** In order of registration. Only the last one handles an event, as with Android's BackHandler. */
const backListeners = new Set<(event: NavigateEvent) => void>();

/**
 * Cancels the browser's Back and Forward and calls `onBack`, which may `proceed` after all. The
 * router applies them as a reset of its root, which a screen in a nested stack cannot prevent.
 */
export function useBrowserBackHandler(
  isEnabled: boolean,
  onBack: (proceed: () => void) => void,
): void {
  const handleBack = useEffectEvent(onBack);

  // A passive cleanup would let an overlay cancel a Back that follows its removal.
  useLayoutEffect(() => {
    if (!isEnabled || !('navigation' in window)) return;
    const { navigation } = window;

    function handleNavigate(event: NavigateEvent) {
      const isUserTraversal = event.navigationType === 'traverse' && event.userInitiated;
      if (!isUserTraversal || !event.cancelable || [...backListeners].at(-1) !== handleNavigate) {
        return;
      }
      const { key } = event.destination;
      event.preventDefault();
      handleBack(() => navigation.traverseTo(key));
    }

    backListeners.add(handleNavigate);
    navigation.addEventListener('navigate', handleNavigate);
    return () => {
      backListeners.delete(handleNavigate);
      navigation.removeEventListener('navigate', handleNavigate);
    };
  }, [isEnabled]);
}

/** Makes the browser ask before it reloads or closes the page. */
export function useUnloadPrompt(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const preventUnload = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isEnabled]);
}
