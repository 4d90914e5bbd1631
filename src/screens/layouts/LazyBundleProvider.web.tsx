import { useQuery } from '@tanstack/react-query';

import { LazyBundleContext } from '@/shared/createLazyComponent';
import { useIsFirstRender } from '@/shared/useIsFirstRender';

import type { LazyBundleProviderProps } from './LazyBundleProvider';

const RETRY_DELAY_MS = 2000;

/** Fetches the second script once the first screen has rendered, and retries until it arrives. */
export function LazyBundleProvider({ children }: LazyBundleProviderProps) {
  const isFirstRender = useIsFirstRender();
  const { data: lazyBundle } = useQuery({
    queryKey: ['lazyBundle'],
    queryFn: loadLazyBundle,
    enabled: !isFirstRender,
    staleTime: Infinity,
    structuralSharing: false,
    retry: true,
    retryDelay: RETRY_DELAY_MS,
  });
  return <LazyBundleContext value={lazyBundle}>{children}</LazyBundleContext>;
}

function loadLazyBundle() {
  return import('@/lazyBundle');
}
