import { startTransition, use, useEffect, useState, type ReactNode } from 'react';

import { selectHasAllRows } from '@/db/selectors/sync';
import { useAppSelector } from '@/hooks/store';
import { LazyBundleContext } from '@/shared/createLazyComponent';
import { useHasBeenFocused } from '@/shared/useHasBeenFocused';

/** Leaves the first frames to the visible screen. */
const PRELOAD_DELAY_MS = 300;

type PreloadGateProps = { children: ReactNode };

/** Renders a tab that has `lazy: false` in an interruptible background render, or when it opens. */
export function PreloadGate({ children }: PreloadGateProps) {
  const hasBeenFocused = useHasBeenFocused();
  const hasAllRows = useAppSelector(selectHasAllRows);
  const isBundleLoaded = use(LazyBundleContext) !== undefined;
  const canPreload = hasAllRows && isBundleLoaded && !hasBeenFocused;
  const [isPreloaded, setIsPreloaded] = useState(false);

  useEffect(() => {
    if (!canPreload) return;
    const timer = setTimeout(() => startTransition(() => setIsPreloaded(true)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canPreload]);

  return hasBeenFocused || isPreloaded ? children : null;
}
