import { startTransition, use, useEffect, useState, type ReactNode } from 'react';

import { selectHasAllRows } from '@/db/selectors/sync';
import { useAppSelector } from '@/hooks/store';
import { LazyBundleContext } from '@/shared/createLazyComponent';
import { useHasBeenFocused } from '@/shared/useHasBeenFocused';

type PreloadGateProps = {
  /** Counts from the moment when the rows and the lazy bundle have both loaded. */
  delayMs: number;
  children: ReactNode;
};

/** Renders a tab that has `lazy: false` in an interruptible background render, or when it opens. */
export function PreloadGate({ delayMs, children }: PreloadGateProps) {
  const hasBeenFocused = useHasBeenFocused();
  const hasAllRows = useAppSelector(selectHasAllRows);
  const isBundleLoaded = use(LazyBundleContext) !== undefined;
  const canPreload = hasAllRows && isBundleLoaded && !hasBeenFocused;
  const [isPreloaded, setIsPreloaded] = useState(false);

  useEffect(() => {
    if (!canPreload) return;
    const timer = setTimeout(() => startTransition(() => setIsPreloaded(true)), delayMs);
    return () => clearTimeout(timer);
  }, [canPreload, delayMs]);

  return hasBeenFocused || isPreloaded ? children : null;
}
