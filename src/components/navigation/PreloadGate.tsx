import { useIsFocused } from 'expo-router';
import { startTransition, use, useEffect, useState, type ReactNode } from 'react';

import { selectHasAllRows } from '@/db/selectors/sync';
import { useAppSelector } from '@/hooks/store';
import { LazyBundleContext } from '@/shared/createLazyComponent';
import { IsPreloadingContext } from '@/shared/useIsPreloading';

type PreloadGateProps = {
  /** Counts from the moment when the rows and the lazy bundle have both loaded. */
  delayMs: number;
  children: ReactNode;
};

/** Renders a tab that has `lazy: false` in an interruptible background render, or when it opens. */
export function PreloadGate({ delayMs, children }: PreloadGateProps) {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);

  const hasAllRows = useAppSelector(selectHasAllRows);
  const isBundleLoaded = use(LazyBundleContext) !== undefined;
  const canPreload = hasAllRows && isBundleLoaded && !hasBeenFocused;
  const [isPreloaded, setIsPreloaded] = useState(false);

  useEffect(() => {
    if (!canPreload) return;
    const timer = setTimeout(() => startTransition(() => setIsPreloaded(true)), delayMs);
    return () => clearTimeout(timer);
  }, [canPreload, delayMs]);

  if (!hasBeenFocused && !isPreloaded) return null;
  return <IsPreloadingContext value={!hasBeenFocused}>{children}</IsPreloadingContext>;
}
